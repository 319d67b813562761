import minBy from 'lodash/minBy.js';
import { useTranslation } from 'react-i18next';

import { getPatchValue, usePatchStore } from '../../store/patchStore.js';
import { HANDLE_INSET } from '../graphs/GraphHandle.js';
import GraphNotice from '../graphs/GraphNotice.js';
import GraphSurface from '../graphs/GraphSurface.js';
import { distanceBetween } from '../graphs/plot.js';
import { setDraggedValues } from '../graphs/setDraggedValues.js';
import ResponseCurve from './ResponseCurve.js';
import { dragFilter, filterHandles } from './responseGeometry.js';

/** A layer's response curve. A drag anywhere moves the nearest filter's handle. */
export default function ResponseGraph({ layerPath, accent, width, height }) {
  const { t } = useTranslation();
  const path = `${layerPath}.filters`;
  const isBypassed = usePatchStore(() => !getPatchValue(path).some((filter) => filter.enabled));
  const size = { width, height };
  const grab = (point) => {
    const handles = filterHandles(getPatchValue(path), size, HANDLE_INSET);
    return minBy(handles, (handle) => distanceBetween(handle, point)) ?? null;
  };

  return (
    <>
      <GraphSurface
        label={t('sound.filters.curve')}
        testID="filter-graph"
        onGrab={grab}
        onMove={({ filter, index }, movement) =>
          setDraggedValues(`${path}.${index}`, dragFilter(filter, movement, size, HANDLE_INSET))
        }
      >
        <ResponseCurve {...{ layerPath, accent }} {...size} />
      </GraphSurface>
      {isBypassed && <GraphNotice>{t('sound.filters.bypassed')}</GraphNotice>}
    </>
  );
}
