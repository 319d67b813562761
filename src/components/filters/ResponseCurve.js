import { usePatchValue } from '../../store/patchStore.js';
import GraphHandle, { HANDLE_INSET } from '../graphs/GraphHandle.js';
import { LiveSvg } from '../graphs/liveShapes';
import { filterHandles } from './responseGeometry.js';
import ResponseGrid from './ResponseGrid.js';
import ResponseTrace from './ResponseTrace.js';

/** What a layer's filters do together, with a handle for each that is on. */
export default function ResponseCurve({ layerPath, accent, ...size }) {
  const filters = usePatchValue(`${layerPath}.filters`);
  const handles = filterHandles(filters, size, HANDLE_INSET);
  return (
    <LiveSvg {...size}>
      <ResponseGrid {...size} />
      <ResponseTrace
        {...{ layerPath, size }}
        color={accent}
        inset={HANDLE_INSET}
        testID="live-response"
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
