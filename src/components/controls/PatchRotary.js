import Rotary from './Rotary.js';
import usePatchControl from './usePatchControl.js';

export default function PatchRotary({ path, ...props }) {
  return <Rotary path={path} {...usePatchControl(path)} {...props} />;
}
