// All operators run in one loop, written out so that their state stays in registers. That is twice
// as fast as a loop for each, mostly because the others run while the feedback waits on itself.
import { SIGNALS } from '../scratch.js';
import { ROLES } from './fmRouting.js';

const signals = SIGNALS;
const { carrier, modulatesNext, modulatesFirst } = ROLES;

export const SINE_PEAK = 2 ** 15 - 1;

// Long enough to read without interpolation: its spurs are 84 dB down. In integers, the feedback
// gets from one sample to the next in less than half the time.
const SINE = Int16Array.from({ length: 2 ** 14 }, (_, index) =>
  Math.round(SINE_PEAK * Math.sin((2 * Math.PI * (index + 0.5)) / 2 ** 14))
);
const SINE_SHIFT = 18;

/** Adds one unison copy of `fm` to the voice. Phases and modulation are 2³² to a cycle. */
export function renderOperators(fm, routes, frames, copy, isLastCopy) {
  const { gains, gainSteps, dcFollowing } = fm;
  const feedback = fm.feedback | 0;
  const { phases, increments, memory } = copy;
  const top = routes.length - 1;
  const roleTop = routes[top].role;
  const role5 = top > 4 ? routes[4].role : -1;
  const role4 = top > 3 ? routes[3].role : -1;
  const role3 = top > 2 ? routes[2].role : -1;
  const role2 = top > 1 ? routes[1].role : -1;
  const incrementTop = increments[top];
  const increment5 = increments[4];
  const increment4 = increments[3];
  const increment3 = increments[2];
  const increment2 = increments[1];
  const increment1 = increments[0];
  const stepTop = gainSteps[top];
  const step5 = gainSteps[4];
  const step4 = gainSteps[3];
  const step3 = gainSteps[2];
  const step2 = gainSteps[1];
  const step1 = gainSteps[0];
  let phaseTop = phases[top];
  let phase5 = phases[4];
  let phase4 = phases[3];
  let phase3 = phases[2];
  let phase2 = phases[1];
  let phase1 = phases[0];
  let gainTop = gains[top];
  let gain5 = gains[4];
  let gain4 = gains[3];
  let gain3 = gains[2];
  let gain2 = gains[1];
  let gain1 = gains[0];
  let last = memory[0] | 0;
  let beforeLast = memory[1] | 0;
  let dcOffset = memory[2];
  for (let frame = 0; frame < frames; frame++) {
    // Feeding back two samples keeps the loop from ringing at the Nyquist frequency.
    const fedBack = Math.imul(feedback, (last + beforeLast) | 0);
    beforeLast = last;
    last = SINE[(phaseTop + fedBack) >>> SINE_SHIFT];
    let sum = 0;
    let forNext = 0;
    let forFirst = 0;
    if (roleTop === modulatesNext) forNext = (gainTop * last) | 0;
    else if (roleTop === modulatesFirst) forFirst = (gainTop * last) | 0;
    else sum = gainTop * last;
    phaseTop = (phaseTop + incrementTop) | 0;
    gainTop += stepTop;
    if (role5 >= 0) {
      const output = gain5 * SINE[(phase5 + forNext) >>> SINE_SHIFT];
      if (role5 === carrier || role5 === modulatesFirst) forNext = 0;
      if (role5 === modulatesNext) forNext = output | 0;
      else if (role5 === modulatesFirst) forFirst = (forFirst + (output | 0)) | 0;
      else sum += output;
      phase5 = (phase5 + increment5) | 0;
      gain5 += step5;
    }
    if (role4 >= 0) {
      const output = gain4 * SINE[(phase4 + forNext) >>> SINE_SHIFT];
      if (role4 === carrier) forNext = 0;
      if (role4 === modulatesNext) forNext = output | 0;
      else sum += output;
      phase4 = (phase4 + increment4) | 0;
      gain4 += step4;
    }
    if (role3 >= 0) {
      const output = gain3 * SINE[(phase3 + forNext) >>> SINE_SHIFT];
      if (role3 === carrier || role3 === modulatesFirst) forNext = 0;
      if (role3 === modulatesNext) forNext = output | 0;
      else if (role3 === modulatesFirst) forFirst = (forFirst + (output | 0)) | 0;
      else sum += output;
      phase3 = (phase3 + increment3) | 0;
      gain3 += step3;
    }
    if (role2 >= 0) {
      const output = gain2 * SINE[(phase2 + forNext) >>> SINE_SHIFT];
      if (role2 === carrier) forNext = 0;
      if (role2 === modulatesNext) forNext = output | 0;
      else sum += output;
      phase2 = (phase2 + increment2) | 0;
      gain2 += step2;
    }
    sum += gain1 * SINE[(phase1 + forNext + forFirst) >>> SINE_SHIFT];
    phase1 = (phase1 + increment1) | 0;
    gain1 += step1;
    // A sideband can land on 0 Hz.
    sum -= dcOffset;
    dcOffset += sum * dcFollowing;
    signals[frame] += sum;
  }
  memory[0] = last;
  memory[1] = beforeLast;
  memory[2] = dcOffset;
  // The top operator is stored last, as it may be any of the others but the first.
  phases[0] = phase1;
  phases[1] = phase2;
  phases[2] = phase3;
  phases[3] = phase4;
  phases[4] = phase5;
  phases[top] = phaseTop;
  if (!isLastCopy) return;
  gains[0] = gain1;
  gains[1] = gain2;
  gains[2] = gain3;
  gains[3] = gain4;
  gains[4] = gain5;
  gains[top] = gainTop;
}
