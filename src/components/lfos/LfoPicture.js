import { countCyclesShown, lfoOutline } from '../../engine/voice/lfoShapes.js';
import { usePatchValue } from '../../store/patchStore.js';
import CyclePicture from '../graphs/CyclePicture.js';
import LfoPlayhead from './LfoPlayhead.js';

const MOST_POINTS = 240;

/** The LFO at `path`, from its start phase and at its depth. */
export default function LfoPicture({ path, hasPlayhead, ...picture }) {
  const shape = usePatchValue(`${path}.shape`);
  const steps = usePatchValue(`${path}.steps`);
  const phase = usePatchValue(`${path}.phase`);
  const depth = usePatchValue(`${path}.depth`);
  const points = Math.min(MOST_POINTS, Math.ceil(picture.width / 2));
  const outline = (lfo) =>
    lfoOutline({ shape, steps, ...lfo }, points).map((sample) => sample * depth);
  const cycleCount = countCyclesShown(shape);
  const startCycles = phase / 360;

  // A random shape shows the very values that its playhead is passing.
  const readings = hasPlayhead && cycleCount > 1 ? [`${path}.cycles`, `${path}.seed`] : [];
  function samplesFor([cycles, seed]) {
    const page = Math.max(0, Math.floor((cycles - startCycles) / cycleCount));
    return outline({ phase: phase + 360 * cycleCount * page, seed });
  }

  return (
    <CyclePicture samples={outline({ phase })} {...{ readings, samplesFor }} {...picture}>
      {hasPlayhead ? <LfoPlayhead {...{ path, startCycles, cycleCount }} {...picture} /> : null}
    </CyclePicture>
  );
}
