import ValueStepper from './ValueStepper.js';
import usePatchControl from './usePatchControl.js';

export default function PatchStepper({ path, ...props }) {
  return <ValueStepper {...usePatchControl(path)} {...props} />;
}
