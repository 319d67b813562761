import { HALF_BAND_DELAY_FRAMES } from '../../dsp/halfBand.js';
import {
  addRow,
  EMPTY_ROW,
  FULL_GAIN,
  STATE_OFFSETS,
  renderCarrier,
  renderFeedback,
  renderFeedbackPair,
  renderModulator,
  renderPair,
  renderTwoStreams,
} from './fmLoop.js';
import { OPERATOR_HZ, OPERATOR_LEVELS } from './fmRouting.js';

const { PHASE, INCREMENT, GAIN, STEP, HISTORY } = STATE_OFFSETS;
const fullGain = FULL_GAIN;
const operatorHz = OPERATOR_HZ;
const levels = OPERATOR_LEVELS;

// 108 dB down. A ramp in whole steps ends this near its target, not on it.
const FADED_GAIN = Math.round(4e-6 * FULL_GAIN);

/** The operators of one unison copy at one rate, `octave`s above the sample rate. */
export class FmLane {
  constructor(octave) {
    this.octave = octave;
    this.perSample = 1 / (1 << octave);
    // It runs ahead by the time that its way down to the sample rate takes, so all lanes line up.
    this.leadFrames = 2 * HALF_BAND_DELAY_FRAMES * (1 - this.perSample);
    this.state = new Int32Array(HISTORY + (2 << octave));
    this.feedbackDepth = 0;
    // A bit for each stack that it plays, by the index of the stack's first operator.
    this.stacks = 0;
  }

  /** Takes every stack, with all operators at one phase. */
  start(phase) {
    this.state.fill(0);
    this.state.fill(phase, PHASE, INCREMENT);
    this.stacks = -1;
  }

  /** Sets its stacks on their way to their share of `fm`'s levels, and drops any that has faded. */
  aim(fm, copy, routes, timing, jump) {
    const { state, perSample } = this;
    const { octaves } = fm.rates;
    const phasePerHz = fm.phasePerHz * perSample;
    const detunedPerHz = phasePerHz * fm.copyRatios[copy];
    const perStep = timing.perFrame * perSample;
    let stacks = 0;
    for (let first = 0; first < routes.length; first = routes[first].stackTop + 1) {
      if ((this.stacks & (1 << first)) === 0) continue;
      const distance = Math.abs(octaves[first] - this.octave);
      const share = distance < 1 ? 1 - distance : 0;
      if (share > 0) stacks |= 1 << first;
      for (let index = routes[first].stackTop; index >= first; index--) {
        const isFixed = routes[index].isFixed === true;
        const isCarrier = routes[index].isCarrier === true;
        const target = (fullGain * levels[index] * (isCarrier ? share : 1)) | 0;
        if (jump === true) state[GAIN + index] = target;
        const gain = state[GAIN + index];
        state[STEP + index] = (target - gain) * perStep;
        state[INCREMENT + index] = operatorHz[index] * (isFixed ? phasePerHz : detunedPerHz);
        if (isCarrier && gain > FADED_GAIN) stacks |= 1 << first;
      }
    }
    this.stacks = stacks;
    this.feedbackDepth = fm.feedbackDepth;
  }

  /** Picks up a stack where another lane has it, with its carriers silent. */
  join(other, routes, first) {
    const { state } = this;
    const leadSamples = (this.leadFrames - other.leadFrames) / other.perSample;
    const top = routes[first].stackTop;
    for (let index = first; index <= top; index++) {
      state[PHASE + index] =
        other.state[PHASE + index] + leadSamples * other.state[INCREMENT + index];
      state[GAIN + index] = routes[index].isCarrier ? 0 : other.state[GAIN + index];
    }
    for (let at = HISTORY; top === routes.length - 1 && at < state.length; at++)
      state[at] = other.state[HISTORY + ((at - HISTORY) & 1)];
    this.stacks |= 1 << first;
  }

  render(frames, routes) {
    const { state } = this;
    const length = frames << this.octave;
    for (let first = 0; first < routes.length; first = routes[first].stackTop + 1) {
      if ((this.stacks & (1 << first)) === 0) continue;
      this.renderStack(routes, first, length);
      for (let index = routes[first].stackTop; index >= first; index--) {
        state[PHASE + index] += Math.imul(state[INCREMENT + index], length);
        state[GAIN + index] += Math.imul(state[STEP + index], length);
      }
    }
  }

  renderStack(routes, first, length) {
    const { state, octave } = this;
    const top = routes[first].stackTop;
    const height = top - first + 1;
    const feedsBack = top === routes.length - 1 && this.feedbackDepth !== 0;
    if (height === 2) {
      if (!feedsBack) renderPair(state, top, length);
      else if (octave === 0) renderFeedbackPair(this, top, length);
      else
        for (let stream = 0; stream < octave; stream++) renderTwoStreams(this, top, stream, length);
      return;
    }
    for (let stream = 0; feedsBack && stream < 1 << octave; stream++)
      renderFeedback(this, top, height, stream, length);
    for (let index = feedsBack ? top - 1 : top; index >= first; index--) {
      const { modulators, isCarrier } = routes[index];
      const row = modulators.length > 0 ? modulators[0] : EMPTY_ROW;
      for (let order = 1; order < modulators.length; order++)
        addRow(modulators[order], row, length);
      if (isCarrier) renderCarrier(state, index, row, length);
      else renderModulator(state, index, row, length);
    }
  }
}
