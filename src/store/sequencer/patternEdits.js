// Edits of a whole pattern. Each takes a sequence and returns a new one.
import { wrap } from '../../engine/playing/scales.js';
import { initialValue } from '../../preset/fields.js';
import { PARAMETERS } from '../../preset/parameters.js';
import { PAGE_STEPS, onPage, pageOf } from './pages.js';

export const INITIAL_STEP = initialValue(PARAMETERS.get('seq.steps.0'));
const REST_STEP = { ...INITIAL_STEP, note: null };

export const isRest = (step) => step.note === null && !step.tie;

const mapSteps = (sequence, transform) => ({ ...sequence, steps: sequence.steps.map(transform) });

/** Moves the loop `offset` steps later, wrapping at its length. Hidden steps stay in place. */
export function rotated(sequence, offset) {
  const { steps, length } = sequence;
  return mapSteps(sequence, (step, index) =>
    index < length ? steps[wrap(index - offset, length)] : step
  );
}

/** Copies `page` over the other page, and doubles a loop of exactly one page. */
export function withPageCopied(sequence, page) {
  const copied = mapSteps(sequence, (step, index) =>
    pageOf(index) === page ? step : sequence.steps[onPage(index, page)]
  );
  const firstPageIsWholeLoop = page === 0 && sequence.length === PAGE_STEPS;
  return firstPageIsWholeLoop ? { ...copied, length: 2 * PAGE_STEPS } : copied;
}

export const cleared = (sequence) => mapSteps(sequence, () => REST_STEP);
