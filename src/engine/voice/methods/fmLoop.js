// FM's inner loops. They read a lane's operators and leave them as they were, and add carriers to
// `OVERSAMPLED`. Phases and modulation are 2³² to a cycle, and gains are integers too.
import { OVERSAMPLED } from '../../dsp/halfBand.js';
import { FULL_INDEX_RADIANS, OPERATOR_COUNT } from './fmRouting.js';
import { PHASE_CYCLE } from './phase.js';

const output = OVERSAMPLED;

const SINE_PEAK = 2 ** 15 - 1;
// Long enough to read without interpolation: its spurs are 84 dB down. In integers, the feedback
// gets from one sample to the next in less than half the time.
const SINE = Int16Array.from({ length: 2 ** 14 }, (_, index) =>
  Math.round(SINE_PEAK * Math.sin((2 * Math.PI * (index + 0.5)) / 2 ** 14))
);
const SINE_SHIFT = 18;
// The bits of a gain that only serve to ramp it finely.
const GAIN_SHIFT = 12;

/** What the sine is multiplied by to move a phase by up to one radian. */
export const DEPTH_PER_RADIAN = PHASE_CYCLE / (2 * Math.PI * SINE_PEAK);
/** The gain of an operator at full level, and how large such a carrier comes out. */
export const FULL_GAIN = FULL_INDEX_RADIANS * DEPTH_PER_RADIAN * 2 ** GAIN_SHIFT;
export const FULL_OUTPUT = FULL_GAIN * SINE_PEAK;

// A row for each modulator's output, then one for the feedback and one that stays empty.
const ROW_LENGTH = OVERSAMPLED.length;
const rows = new Int32Array((OPERATOR_COUNT + 2) * ROW_LENGTH);
export const FEEDBACK_ROW = OPERATOR_COUNT;
export const EMPTY_ROW = OPERATOR_COUNT + 1;

export function addRow(from, to, length) {
  const source = from * ROW_LENGTH;
  const target = to * ROW_LENGTH;
  for (let at = 0; at < length; at++) rows[(target + at) | 0] += rows[(source + at) | 0];
}

/** One operator, modulated by `row`. A modulator's output goes to the row of its own index. */
export function renderOperator(lane, index, isCarrier, row, length) {
  const source = row * ROW_LENGTH;
  const target = index * ROW_LENGTH;
  const increment = lane.increments[index];
  const step = lane.steps[index];
  let phase = lane.phases[index];
  let gain = lane.gains[index];
  for (let at = 0; at < length; at++) {
    const wave = SINE[(phase + rows[(source + at) | 0]) >>> SINE_SHIFT];
    if (isCarrier) output[at] += gain * wave;
    else rows[(target + at) | 0] = Math.imul(gain >> GAIN_SHIFT, wave);
    phase = (phase + increment) | 0;
    gain = (gain + step) | 0;
  }
}

/** The commonest stack, a carrier under one modulator, in two thirds of the time. */
export function renderPair({ phases, increments, gains, steps }, carrier, length) {
  const increment = increments[carrier];
  const step = steps[carrier];
  const topIncrement = increments[carrier + 1];
  const topStep = steps[carrier + 1];
  let phase = phases[carrier];
  let gain = gains[carrier];
  let topPhase = phases[carrier + 1];
  let topGain = gains[carrier + 1];
  for (let at = 0; at < length; at++) {
    const modulation = Math.imul(topGain >> GAIN_SHIFT, SINE[topPhase >>> SINE_SHIFT]);
    output[at] += gain * SINE[(phase + modulation) >>> SINE_SHIFT];
    phase = (phase + increment) | 0;
    gain += step;
    topPhase = (topPhase + topIncrement) | 0;
    topGain = (topGain + topStep) | 0;
  }
}

/**
 * Runs the `top` operator's feedback, into `FEEDBACK_ROW`. The loop mostly waits on itself, so the
 * carrier of a pair is rendered in that time instead.
 *
 * It feeds back the sum of two samples, which keeps it from ringing at the Nyquist frequency. They
 * are one and two frames old at every rate, or the tone would change with it. So at four times the
 * rate even and odd samples never meet, and each takes a `pass` of its own.
 */
export function renderFeedback(lane, top, isPair, pass, length) {
  const { phases, increments, gains, steps, history } = lane;
  const depth = lane.feedbackDepth | 0;
  const stride = lane.passCount | 0;
  const isOversampled = lane.octave > 0;
  const target = FEEDBACK_ROW * ROW_LENGTH;
  const increment = Math.imul(stride, increments[top - 1]);
  const step = Math.imul(stride, steps[top - 1]);
  const topIncrement = Math.imul(stride, increments[top]);
  const topStep = Math.imul(stride, steps[top]);
  let phase = (phases[top - 1] + Math.imul(pass, increments[top - 1])) | 0;
  let gain = gains[top - 1] + Math.imul(pass, steps[top - 1]);
  let topPhase = (phases[top] + Math.imul(pass, increments[top])) | 0;
  let topGain = (gains[top] + Math.imul(pass, steps[top])) | 0;
  let newest = history[4 * pass];
  let second = history[4 * pass + 1];
  let third = history[4 * pass + 2];
  let fourth = history[4 * pass + 3];
  for (let at = pass; at < length; at = (at + stride) | 0) {
    const fedBack = Math.imul(depth, (second + (isOversampled ? fourth : newest)) | 0);
    fourth = third;
    third = second;
    second = newest;
    newest = SINE[(topPhase + fedBack) >>> SINE_SHIFT];
    if (isPair)
      output[at] += gain * SINE[(phase + Math.imul(topGain >> GAIN_SHIFT, newest)) >>> SINE_SHIFT];
    else rows[(target + at) | 0] = fedBack;
    phase = (phase + increment) | 0;
    gain += step;
    topPhase = (topPhase + topIncrement) | 0;
    topGain = (topGain + topStep) | 0;
  }
  history[4 * pass] = newest;
  history[4 * pass + 1] = second;
  history[4 * pass + 2] = third;
  history[4 * pass + 3] = fourth;
}
