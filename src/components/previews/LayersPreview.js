import KeyZones from '../layers/KeyZones.js';

export default function LayersPreview(size) {
  return <KeyZones {...size} />;
}
