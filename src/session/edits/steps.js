// Edits of a sequence's steps. Each returns the paths that change, with their values.
import { initialValue } from '../../preset/fields.js';
import { PARAMETERS } from '../../preset/parameters.js';
import { PAGE_STEPS, onPage, pageOf } from '../../utils/stepPages.js';

export const INITIAL_STEP = initialValue(PARAMETERS.get('seq.steps.0'));

export const REST = { note: null, tie: false };

export const isRest = (step) => step.note === null && !step.tie;

/** The note that a step has, else the last one before it, else the root. */
export function nearestNote({ seq }, index) {
  const earlier = seq.steps.slice(0, index + 1).findLast((step) => step.note !== null);
  return earlier?.note ?? INITIAL_STEP.note + seq.root;
}

/** Writes `[index, value]` pairs into one property of the steps. */
export const laneEdits = (lane, pairs) =>
  Object.fromEntries(pairs.map(([index, value]) => [`seq.steps.${index}.${lane}`, value]));

/** Moves the loop `offset` steps later, wrapping at its length. Hidden steps stay in place. */
export function rotationEdits({ seq: { steps, length } }, offset) {
  const loop = steps.slice(0, length);
  return {
    'seq.steps': steps.map((step, index) =>
      index < length ? loop.at((index - offset) % length) : step
    ),
  };
}

/** Copies `page` over the other page, and doubles a loop of exactly one page. */
export function pageCopyEdits({ seq: { steps, length } }, page) {
  const isWholeLoop = page === 0 && length === PAGE_STEPS;
  return {
    'seq.steps': steps.map((step, index) =>
      pageOf(index) === page ? step : steps[onPage(index, page)]
    ),
    ...(isWholeLoop && { 'seq.length': 2 * PAGE_STEPS }),
  };
}

export const clearingEdits = ({ seq }) => ({
  'seq.steps': seq.steps.map(() => ({ ...INITIAL_STEP, ...REST })),
});
