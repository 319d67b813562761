import ValueSlider from './ValueSlider.js';
import usePatchControl from './usePatchControl.js';

export default function PatchSlider({ path, ...props }) {
  return <ValueSlider {...usePatchControl(path)} {...props} />;
}
