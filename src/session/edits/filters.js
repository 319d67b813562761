import { readPath } from '../patchValues.js';

// Above this, little of a note is left to filter.
const OPEN_FROM_HZ = 16000;
const MIDDLE_HZ = 1000;

export const isWideOpen = ({ cutoff }) => cutoff >= OPEN_FROM_HZ;

export const isLowPass = ({ type, mode }) =>
  type === 'svf' ? mode === 'lp' : type === 'ladder' || type === 'diode';

/** Choosing a filter's `type` or `mode`. Left wide open, a high-pass would be silence. */
export function filterKindEdit(patch, path, choice) {
  const filter = readPath(patch, path);
  const needsCutoff =
    isLowPass(filter) && isWideOpen(filter) && !isLowPass({ ...filter, ...choice });
  return { [path]: { ...choice, ...(needsCutoff && { cutoff: MIDDLE_HZ }) } };
}
