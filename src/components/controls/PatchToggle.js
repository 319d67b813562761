import LedToggle from './LedToggle.js';
import usePatchControl from './usePatchControl.js';

export default function PatchToggle({ path, ...props }) {
  const { field, ...control } = usePatchControl(path);
  return <LedToggle {...control} {...props} />;
}
