import Rotary from './Rotary.js';
import usePatchControl from './usePatchControl.js';

export default function PatchRotary({ path, ...props }) {
  return <Rotary {...usePatchControl(path)} {...props} />;
}
