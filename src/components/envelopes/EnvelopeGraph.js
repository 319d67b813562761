import { useTranslation } from 'react-i18next';

import { getPatchValue } from '../../store/patchStore.js';
import { HANDLE_INSET } from '../graphs/GraphHandle.js';
import GraphSurface from '../graphs/GraphSurface.js';
import { setDraggedValues } from '../graphs/setDraggedValues.js';
import EnvelopeCurve from './EnvelopeCurve.js';
import { dragStage, layOutEnvelope, nearestStage } from './envelopeGeometry.js';

/** The envelope at `path`. A drag anywhere moves the nearest handle. */
export default function EnvelopeGraph({ path, accent, width, height }) {
  const { t } = useTranslation();
  const size = { width, height };
  const grab = (point) => {
    const envelope = getPatchValue(path);
    const { handles } = layOutEnvelope(envelope, size, HANDLE_INSET);
    return { envelope, stage: nearestStage(handles, point) };
  };

  return (
    <GraphSurface
      label={t('sound.envelopes.graph')}
      testID="envelope-graph"
      onGrab={grab}
      onMove={({ envelope, stage }, movement) =>
        setDraggedValues(path, dragStage(envelope, stage, movement, size, HANDLE_INSET))
      }
    >
      <EnvelopeCurve {...{ path, accent }} {...size} />
    </GraphSurface>
  );
}
