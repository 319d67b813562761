import { palette } from '../../constants/theme.js';

export const isJoined = (step) => step.kind === 'hold' || step.kind === 'slide';

/** Teal for a step that takes over the note before it, grey for one that is not heard. */
export function stepColor(step) {
  if (!step.isInLoop || step.kind === 'rest' || step.probability === 0) return palette.textMuted;
  return isJoined(step) ? palette.teal : palette.violet;
}

/** How brightly a step is lit, from 0 to 1. The curve makes an accent stand out from 90. */
export const brightness = (step) => ((step.keptVelocity ?? step.velocity) / 127) ** 3;
