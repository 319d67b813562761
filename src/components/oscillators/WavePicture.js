import { waveOutline } from '../../engine/voice/methods/outline.js';
import { effectiveWave } from '../../preset/enumerations.js';
import { usePatchValue } from '../../store/patchStore.js';
import CyclePicture from '../graphs/CyclePicture.js';

const POINTS = 160;

/** One cycle of an oscillator's wave. Under FM only Osc 2 has one, and it is virtual analog. */
export default function WavePicture({ layerPath, index, ...picture }) {
  const engine = usePatchValue(`${layerPath}.engine`);
  const wave = usePatchValue(`${layerPath}.osc.${index}.wave`);
  const position = usePatchValue(`${layerPath}.osc.${index}.tablePos`);
  const method = engine === 'fm' ? 'va' : engine;
  const samples = waveOutline(method, effectiveWave(method, wave), position, POINTS);
  return <CyclePicture samples={samples} {...picture} />;
}
