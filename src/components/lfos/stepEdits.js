import { PARAMETERS } from '../../preset/parameters.js';
import { clamp } from '../../preset/taper.js';
import { roundValue } from '../../utils/valueText.js';

export const STEPS = PARAMETERS.get('layers.0.voiceLfo.steps');

/** More steps repeat the pattern, so that a new bar is never an invisible zero. */
export function resizeSteps(steps, count) {
  return Array.from({ length: count }, (_, index) => steps[index % steps.length]);
}

/** The step under a point of the editor, and the value at that height. */
export function stepAt(point, count, { width, height }, inset) {
  return {
    index: clamp(Math.floor((point.x / width) * count), 0, count - 1),
    value: (height / 2 - point.y) / (height / 2 - inset),
  };
}

/** Draws a line across the steps, so that a quick stroke skips none. */
export function paintSteps(steps, from, to) {
  return steps.map((value, index) => {
    const progress = from.index === to.index ? 1 : (index - from.index) / (to.index - from.index);
    const isCrossed = index === to.index || (progress > 0 && progress < 1);
    return isCrossed
      ? roundValue(STEPS.item, from.value + (to.value - from.value) * progress)
      : value;
  });
}
