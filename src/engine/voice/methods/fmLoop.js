// FM's inner loops. They read a lane's `state` and add carriers to `OVERSAMPLED`. The lane moves
// its operators on afterwards. Phases and modulation are 2³² to a cycle, and gains are integers too.
import { FULL_INDEX_RADIANS } from '../../../preset/fmLinks.js';
import { OVERSAMPLED } from '../../dsp/halfBand.js';
import { OPERATOR_COUNT } from './fmRouting.js';
import { PHASE_CYCLE } from './phase.js';

const output = OVERSAMPLED;

/**
 * Where things lie in a lane's state, which is one array because V8 checks each one that a function
 * touches: four numbers for each operator, then for each stream of feedback its last sample and
 * the sum of its last two.
 */
export const STATE_OFFSETS = {
  PHASE: 0,
  INCREMENT: OPERATOR_COUNT,
  GAIN: 2 * OPERATOR_COUNT,
  STEP: 3 * OPERATOR_COUNT,
  HISTORY: 4 * OPERATOR_COUNT,
};
const { PHASE, INCREMENT, GAIN, STEP, HISTORY } = STATE_OFFSETS;

const SINE_PEAK = 2 ** 15 - 1;
// Long enough to read without interpolation: its spurs are 84 dB down. In integers, the feedback
// gets from one sample to the next in less than half the time.
const SINE = Int16Array.from({ length: 2 ** 14 }, (_, index) =>
  Math.round(SINE_PEAK * Math.sin((2 * Math.PI * (index + 0.5)) / 2 ** 14))
);
const SINE_SHIFT = 18;
// The bits of a modulator's gain that only serve to ramp it finely.
const GAIN_SHIFT = 12;
// A power of two, so that a ramp in floating point is as exact as one in integers.
const CARRIER_SCALE = 2 ** -45;

/** What the sine is multiplied by to move a phase by up to one radian. */
export const DEPTH_PER_RADIAN = PHASE_CYCLE / (2 * Math.PI * SINE_PEAK);
/** The gain of an operator at full level. Such a carrier peaks at 1. */
export const FULL_GAIN = FULL_INDEX_RADIANS * DEPTH_PER_RADIAN * 2 ** GAIN_SHIFT;

// A row for each modulator's output, and one that stays empty.
const ROW_LENGTH = OVERSAMPLED.length;
const rows = new Int32Array((OPERATOR_COUNT + 1) * ROW_LENGTH);
export const EMPTY_ROW = OPERATOR_COUNT;

export function addRow(from, to, length) {
  const source = from * ROW_LENGTH;
  const target = to * ROW_LENGTH;
  for (let at = 0; at < length; at++) rows[(target + at) | 0] += rows[(source + at) | 0];
}

/** A modulator, itself modulated by `row`, into the row of its own index. */
export function renderModulator(state, index, row, length) {
  const source = row * ROW_LENGTH;
  const target = index * ROW_LENGTH;
  const increment = state[INCREMENT + index];
  const step = state[STEP + index];
  let phase = state[PHASE + index];
  let gain = state[GAIN + index];
  for (let at = 0; at < length; at++) {
    const wave = SINE[(phase + rows[(source + at) | 0]) >>> SINE_SHIFT];
    rows[(target + at) | 0] = Math.imul(gain >> GAIN_SHIFT, wave);
    phase = (phase + increment) | 0;
    gain = (gain + step) | 0;
  }
}

export function renderCarrier(state, index, row, length) {
  const source = row * ROW_LENGTH;
  const increment = state[INCREMENT + index];
  const step = CARRIER_SCALE * state[STEP + index];
  let phase = state[PHASE + index];
  let gain = CARRIER_SCALE * state[GAIN + index];
  for (let at = 0; at < length; at++) {
    output[at] += gain * SINE[(phase + rows[(source + at) | 0]) >>> SINE_SHIFT];
    phase = (phase + increment) | 0;
    gain += step;
  }
}

/** The commonest stack, a carrier under the modulator `top`, in two thirds of the time. */
export function renderPair(state, top, length) {
  const increment = state[INCREMENT + top - 1];
  const step = CARRIER_SCALE * state[STEP + top - 1];
  const topIncrement = state[INCREMENT + top];
  const topStep = state[STEP + top];
  let phase = state[PHASE + top - 1];
  let gain = CARRIER_SCALE * state[GAIN + top - 1];
  let topPhase = state[PHASE + top];
  let topGain = state[GAIN + top];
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
 * The `top` operator with its feedback: into its row, or heard if its stack's `height` is 1.
 *
 * It feeds back the sum of two samples, which keeps it from ringing at the Nyquist frequency. They
 * are one and two frames old at every rate, or the tone would change with the rate. So the samples
 * of an oversampled frame never meet: each belongs to a `stream` of its own.
 */
export function renderFeedback({ state, octave, feedbackDepth }, top, height, stream, length) {
  const depth = feedbackDepth | 0;
  const stride = 1 << octave;
  const target = top * ROW_LENGTH;
  const increment = state[INCREMENT + top] << octave;
  const step = state[STEP + top] << octave;
  const scale = height === 1 ? CARRIER_SCALE : 0;
  let phase = (state[PHASE + top] + Math.imul(stream, state[INCREMENT + top])) | 0;
  let gain = state[GAIN + top];
  let last = state[HISTORY + 2 * stream];
  let sum = state[HISTORY + 2 * stream + 1];
  for (let at = stream | 0; at < length; at = (at + stride) | 0) {
    const wave = SINE[(phase + Math.imul(depth, sum)) >>> SINE_SHIFT];
    sum = (last + wave) | 0;
    last = wave;
    if (scale > 0) output[at] += scale * gain * wave;
    else rows[(target + at) | 0] = Math.imul(gain >> GAIN_SHIFT, wave);
    phase = (phase + increment) | 0;
    gain = (gain + step) | 0;
  }
  state[HISTORY + 2 * stream] = last;
  state[HISTORY + 2 * stream + 1] = sum;
}

/** Feedback mostly waits on itself, so a pair's carrier is rendered in that time for nothing. */
export function renderFeedbackPair({ state, feedbackDepth }, top, length) {
  const depth = feedbackDepth | 0;
  const increment = state[INCREMENT + top - 1];
  const step = CARRIER_SCALE * state[STEP + top - 1];
  const topIncrement = state[INCREMENT + top];
  const topStep = state[STEP + top];
  let last = state[HISTORY];
  let sum = state[HISTORY + 1];
  let phase = state[PHASE + top - 1];
  let gain = CARRIER_SCALE * state[GAIN + top - 1];
  let topPhase = state[PHASE + top];
  let topGain = state[GAIN + top];
  for (let at = 0; at < length; at++) {
    const wave = SINE[(topPhase + Math.imul(depth, sum)) >>> SINE_SHIFT];
    sum = (last + wave) | 0;
    last = wave;
    output[at] += gain * SINE[(phase + Math.imul(topGain >> GAIN_SHIFT, wave)) >>> SINE_SHIFT];
    phase = (phase + increment) | 0;
    gain += step;
    topPhase = (topPhase + topIncrement) | 0;
    topGain = (topGain + topStep) | 0;
  }
  state[HISTORY] = last;
  state[HISTORY + 1] = sum;
}

/** An oversampled pair's `stream` and the one half a frame later: each runs while the other waits. */
export function renderTwoStreams({ state, octave, feedbackDepth }, top, stream, length) {
  const depth = feedbackDepth | 0;
  const stride = 1 << (octave - 1);
  const early = HISTORY + 2 * stream;
  const late = early + 2 * stride;
  const increment = Math.imul(stride, state[INCREMENT + top - 1]);
  const step = CARRIER_SCALE * stride * state[STEP + top - 1];
  const topIncrement = Math.imul(stride, state[INCREMENT + top]);
  const topStep = Math.imul(stride, state[STEP + top]);
  let phase = (state[PHASE + top - 1] + Math.imul(stream, state[INCREMENT + top - 1])) | 0;
  let gain = CARRIER_SCALE * state[GAIN + top - 1];
  let topPhase = (state[PHASE + top] + Math.imul(stream, state[INCREMENT + top])) | 0;
  let topGain = state[GAIN + top];
  // The two streams' samples alternate, so the second and fourth are those of the stream in turn.
  let newest = state[late];
  let second = state[early];
  let third = (state[late + 1] - newest) | 0;
  let fourth = (state[early + 1] - second) | 0;
  for (let at = stream | 0; at < length; at = (at + stride) | 0) {
    const wave = SINE[(topPhase + Math.imul(depth, (second + fourth) | 0)) >>> SINE_SHIFT];
    fourth = third;
    third = second;
    second = newest;
    newest = wave;
    output[at] += gain * SINE[(phase + Math.imul(topGain >> GAIN_SHIFT, wave)) >>> SINE_SHIFT];
    phase = (phase + increment) | 0;
    gain += step;
    topPhase = (topPhase + topIncrement) | 0;
    topGain = (topGain + topStep) | 0;
  }
  state[early] = second;
  state[early + 1] = second + fourth;
  state[late] = newest;
  state[late + 1] = newest + third;
}
