import LfoPicture from '../lfos/LfoPicture.js';
import { useSelectedLayer } from '../sections/useSelectedLayer.js';

export default function LfosPreview(size) {
  const { path, accent } = useSelectedLayer();
  return <LfoPicture path={`${path}.voiceLfo`} color={accent} {...size} />;
}
