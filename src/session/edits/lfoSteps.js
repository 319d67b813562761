import { PARAMETERS } from '../../preset/parameters.js';
import { roundValue } from '../../utils/valueText.js';
import { readPath } from '../patchValues.js';

export const LFO_STEPS = PARAMETERS.get('layers.0.voiceLfo.steps');

/**
 * The `edits` that leave `count` bars at `path`. `setAside` holds all the bars that there have been,
 * so that those taken away come back. Past them the pattern repeats, as a zero would be invisible.
 */
export function resizeLfoSteps(patch, path, count, setAside = []) {
  const steps = readPath(patch, path);
  const all = [...steps, ...setAside.slice(steps.length)];
  const resized = Array.from({ length: count }, (_, index) => all[index % all.length]);
  return { edits: { [path]: resized }, setAside: all };
}

/** The bars after each `{ column, value }` has been set. */
export function paintLfoSteps(steps, painted) {
  const next = [...steps];
  for (const { column, value } of painted) next[column] = roundValue(LFO_STEPS.item, value);
  return next;
}
