import { waveOutline } from '../../engine/voice/methods/outline.js';
import { effectiveWave } from '../../preset/enumerations.js';
import { usePatchValue } from '../../store/patchStore.js';
import CyclePicture from '../graphs/CyclePicture.js';
import { useMovingPaths } from '../readings/useModulation.js';

const POINTS = 160;

/** One cycle of an oscillator's wave. Under FM only Osc 2 has one, and it is virtual analog. */
export default function WavePicture({ layerPath, index, ...picture }) {
  const engine = usePatchValue(`${layerPath}.engine`);
  const wave = usePatchValue(`${layerPath}.osc.${index}.wave`);
  const positionPath = `${layerPath}.osc.${index}.tablePos`;
  const position = usePatchValue(positionPath);
  const readings = useMovingPaths([positionPath]);
  const method = engine === 'fm' ? 'va' : engine;
  const samplesFor = ([shown]) => waveOutline(method, effectiveWave(method, wave), shown, POINTS);
  return (
    <CyclePicture samples={samplesFor([position])} {...{ readings, samplesFor }} {...picture} />
  );
}
