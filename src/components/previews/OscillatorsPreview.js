import OscillatorPicture from '../oscillators/OscillatorPicture.js';
import { useSelectedLayer } from '../sections/useSelectedLayer.js';

export default function OscillatorsPreview(size) {
  const { path, accent } = useSelectedLayer();
  return <OscillatorPicture layerPath={path} index={0} color={accent} {...size} />;
}
