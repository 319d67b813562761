import { HALF_BAND_DELAY_FRAMES } from '../../dsp/halfBand.js';
import {
  addRow,
  EMPTY_ROW,
  FEEDBACK_ROW,
  FULL_GAIN,
  renderFeedback,
  renderOperator,
  renderPair,
} from './fmLoop.js';
import { OPERATOR_COUNT } from './fmRouting.js';

// 120 dB down. A ramp in whole steps ends this near its target, not on it.
const FADED_GAIN = 1e-6 * FULL_GAIN;

/** The operators of one unison copy at one rate, `octave`s above the sample rate. */
export class FmLane {
  constructor(octave) {
    this.octave = octave;
    this.perSample = 1 / (1 << octave);
    // It runs ahead by the time that its way down to the sample rate takes, so all lanes line up.
    this.leadFrames = 2 * HALF_BAND_DELAY_FRAMES * (1 - this.perSample);
    this.phases = new Int32Array(OPERATOR_COUNT);
    this.increments = new Int32Array(OPERATOR_COUNT);
    this.gains = new Int32Array(OPERATOR_COUNT);
    this.steps = new Int32Array(OPERATOR_COUNT);
    this.feedbackDepth = 0;
    this.passCount = Math.max(1, (1 << octave) >> 1);
    // The top operator's last four samples in each pass.
    this.history = new Int32Array(4 * this.passCount);
    // A bit for each stack that it plays, by the index of the stack's first operator.
    this.stacks = 0;
  }

  /** Sets the stack that starts at `first` on its way to its share of `fm`'s levels. */
  aim(fm, copy, routes, first, timing, jump) {
    const { increments, gains, steps, perSample } = this;
    const { frequenciesHz, levels } = fm;
    const share = Math.max(0, 1 - Math.abs(fm.rates.octaves[first] - this.octave));
    const phasePerHz = fm.phasePerHz * perSample;
    const detunedPerHz = phasePerHz * fm.copyRatios[copy];
    const perStep = timing.perFrame * perSample;
    let isHeard = share > 0;
    for (let index = routes[first].stackTop; index >= first; index--) {
      const { isFixed, isCarrier } = routes[index];
      increments[index] = frequenciesHz[index] * (isFixed ? phasePerHz : detunedPerHz);
      const gain = FULL_GAIN * levels[index] * (isCarrier ? share : 1);
      if (jump) gains[index] = gain;
      steps[index] = (gain - gains[index]) * perStep;
      if (isCarrier && gains[index] > FADED_GAIN) isHeard = true;
    }
    this.feedbackDepth = fm.feedbackDepth;
    this.stacks = isHeard ? this.stacks | (1 << first) : this.stacks & ~(1 << first);
  }

  /** Picks up a stack where another lane has it, with its carriers silent. */
  join(other, routes, first) {
    const leadSamples = (this.leadFrames - other.leadFrames) / other.perSample;
    const top = routes[first].stackTop;
    for (let index = first; index <= top; index++) {
      this.phases[index] = other.phases[index] + leadSamples * other.increments[index];
      this.gains[index] = routes[index].isCarrier ? 0 : other.gains[index];
    }
    if (top === routes.length - 1) this.history.fill(other.history[0]);
  }

  render(frames, routes) {
    const { phases, increments, gains, steps } = this;
    const length = frames << this.octave;
    for (let first = 0; first < routes.length; first = routes[first].stackTop + 1) {
      if ((this.stacks & (1 << first)) === 0) continue;
      this.renderStack(routes, first, length);
      for (let index = routes[first].stackTop; index >= first; index--) {
        phases[index] += Math.imul(increments[index], length);
        gains[index] += Math.imul(steps[index], length);
      }
    }
  }

  renderStack(routes, first, length) {
    const top = routes[first].stackTop;
    const isPair = top === first + 1;
    const feedsBack = top === routes.length - 1 && this.feedbackDepth !== 0;
    if (feedsBack) {
      for (let pass = 0; pass < this.passCount; pass++)
        renderFeedback(this, top, isPair, pass, length);
    } else if (isPair) {
      renderPair(this, first, length);
    }
    if (isPair) return;
    for (let index = top; index >= first; index--) {
      const { modulators, isCarrier } = routes[index];
      let row = feedsBack && index === top ? FEEDBACK_ROW : EMPTY_ROW;
      if (modulators.length > 0) row = modulators[0];
      for (let order = 1; order < modulators.length; order++)
        addRow(modulators[order], row, length);
      renderOperator(this, index, isCarrier, row, length);
    }
  }
}
