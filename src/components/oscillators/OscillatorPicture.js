import { usePatchValue } from '../../store/patchStore.js';
import AlgorithmDiagram from './AlgorithmDiagram.js';
import WavePicture from './WavePicture.js';

/** An oscillator's wave, or the FM operators where they take its place. */
export default function OscillatorPicture({ index, ...picture }) {
  const isFm = usePatchValue(`${picture.layerPath}.engine`) === 'fm';
  if (isFm && index === 0) return <AlgorithmDiagram {...picture} />;
  return <WavePicture index={index} {...picture} />;
}
