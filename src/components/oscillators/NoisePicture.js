import { Random } from '../../engine/dsp/random.js';
import { usePatchValue } from '../../store/patchStore.js';
import CyclePicture from '../graphs/CyclePicture.js';

const POINTS = 160;
// How far the darkest noise moves toward each new random value. White noise goes all the way.
const DARKEST_FOLLOWING = 0.04;

/** A stretch of noise, smoother the darker its colour. */
export default function NoisePicture({ layerPath, ...picture }) {
  const following = DARKEST_FOLLOWING ** (1 - usePatchValue(`${layerPath}.noiseColor`));
  return <CyclePicture samples={outlineNoise(following)} {...picture} />;
}

function outlineNoise(following) {
  const random = new Random(1);
  let level = 0;
  const samples = Array.from({ length: POINTS }, () => {
    level += (random.bipolar() - level) * following;
    return level;
  });
  const peak = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => sample / peak);
}
