import { usePatchValue } from '../../store/patchStore.js';
import GraphHandle, { HANDLE_INSET } from '../graphs/GraphHandle.js';
import { LiveSvg } from '../graphs/liveShapes';
import Trace from '../graphs/Trace.js';
import { filterHandles, responsePoints } from './responseGeometry.js';
import ResponseGrid from './ResponseGrid.js';

/** What a layer's filters do together, with a handle for each that is on. */
export default function ResponseCurve({ layerPath, accent, ...size }) {
  const filters = usePatchValue(`${layerPath}.filters`);
  const routing = usePatchValue(`${layerPath}.filterRouting`);
  const handles = filterHandles(filters, size, HANDLE_INSET);
  return (
    <LiveSvg {...size}>
      <ResponseGrid {...size} />
      <Trace
        points={responsePoints(filters, routing, size, HANDLE_INSET)}
        color={accent}
        baselineY={size.height}
      />
      {handles.map(({ index, x, y }) => (
        <GraphHandle
          key={index}
          {...{ x, y }}
          color={accent}
          label={index + 1}
          testID={`filter-handle-${index}`}
        />
      ))}
    </LiveSvg>
  );
}
