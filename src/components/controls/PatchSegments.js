import SegmentedChoice from './SegmentedChoice.js';
import usePatchControl from './usePatchControl.js';

/** Offers `options`, or else all of the field's own, each named by `labelOf(value)`. */
export default function PatchSegments({ path, labelOf = String, options, ...props }) {
  const { field, ...control } = usePatchControl(path);
  const offered = options ?? field.options.map((value) => ({ value, label: labelOf(value) }));
  return <SegmentedChoice {...control} options={offered} {...props} />;
}
