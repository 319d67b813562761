import minBy from 'lodash/minBy.js';
import { useTranslation } from 'react-i18next';

import { usePatchValue } from '../../store/patchStore.js';
import GraphHandle, { HANDLE_INSET } from '../graphs/GraphHandle.js';
import GraphNotice from '../graphs/GraphNotice.js';
import GraphSurface from '../graphs/GraphSurface.js';
import { LiveSvg } from '../graphs/liveShapes';
import { distanceBetween } from '../graphs/plot.js';
import { setDraggedValues } from '../graphs/setDraggedValues.js';
import Trace from '../graphs/Trace.js';
import { dragFilter, handlePoint, responsePoints } from './responseGeometry.js';
import ResponseGrid from './ResponseGrid.js';

/** What a layer's filters do together. A drag anywhere moves the nearest filter's handle. */
export default function ResponseGraph({ layerPath, accent, width, height }) {
  const { t } = useTranslation();
  const filters = usePatchValue(`${layerPath}.filters`);
  const routing = usePatchValue(`${layerPath}.filterRouting`);
  const size = { width, height };
  const handles = filters
    .map((filter, index) => ({ filter, index, ...handlePoint(filter, size, HANDLE_INSET) }))
    .filter(({ filter }) => filter.enabled);

  return (
    <>
      <GraphSurface
        label={t('sound.filters.curve')}
        testID="filter-graph"
        onGrab={(point) => minBy(handles, (handle) => distanceBetween(handle, point)) ?? null}
        onMove={({ filter, index }, movement) =>
          setDraggedValues(
            `${layerPath}.filters.${index}`,
            dragFilter(filter, movement, size, HANDLE_INSET)
          )
        }
      >
        <LiveSvg width={width} height={height}>
          <ResponseGrid {...size} />
          <Trace
            points={responsePoints(filters, routing, size, HANDLE_INSET)}
            color={accent}
            baselineY={height}
          />
          {/* Where they coincide the first is picked up, so it is drawn on top. */}
          {[...handles].reverse().map(({ index, x, y }) => (
            <GraphHandle
              key={index}
              {...{ x, y }}
              color={accent}
              label={index + 1}
              testID={`filter-handle-${index}`}
            />
          ))}
        </LiveSvg>
      </GraphSurface>
      {handles.length === 0 && <GraphNotice>{t('sound.filters.bypassed')}</GraphNotice>}
    </>
  );
}
