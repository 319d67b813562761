import EnvelopePicture from '../envelopes/EnvelopePicture.js';
import { useSelectedLayer } from '../sections/useSelectedLayer.js';

export default function EnvelopesPreview(size) {
  const { path, accent } = useSelectedLayer();
  return <EnvelopePicture path={`${path}.ampEnv`} color={accent} {...size} />;
}
