import { lfoOutline } from '../../engine/voice/lfoShapes.js';
import { usePatchValue } from '../../store/patchStore.js';
import CyclePicture from '../graphs/CyclePicture.js';

const MOST_POINTS = 240;

/** The LFO at `path`, from its start phase and at its depth. */
export default function LfoPicture({ path, ...picture }) {
  const shape = usePatchValue(`${path}.shape`);
  const steps = usePatchValue(`${path}.steps`);
  const phase = usePatchValue(`${path}.phase`);
  const depth = usePatchValue(`${path}.depth`);
  const points = Math.min(MOST_POINTS, Math.ceil(picture.width / 2));
  const samples = lfoOutline({ shape, steps, phase }, points).map((sample) => sample * depth);
  return <CyclePicture samples={samples} {...picture} />;
}
