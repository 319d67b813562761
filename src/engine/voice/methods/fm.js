import { Envelope } from '../envelope.js';
import { slotOf } from '../slots.js';
import { MOST_COPIES, startPhase } from '../unison.js';
import { RateChooser } from './fmBandwidth.js';
import { FmCopy } from './fmCopy.js';
import { DEPTH_PER_RADIAN } from './fmLoop.js';
import { OPERATOR_COUNT } from './fmRouting.js';
import { PHASE_CYCLE } from './phase.js';

// Over the sum of two samples: a saw at 60%, and breaking into noise at the top.
const FULL_FEEDBACK_RADIANS = 0.7 * Math.PI;
const FEEDBACK_SLOT = slotOf('fm.feedback');

const PATHS = Array.from({ length: OPERATOR_COUNT }, (_, index) => `fm.operators.${index}`);
const RATIO_SLOTS = PATHS.map((path) => slotOf(`${path}.ratio`));
const FIXED_HZ_SLOTS = PATHS.map((path) => slotOf(`${path}.fixedHz`));
const LEVEL_SLOTS = PATHS.map((path) => slotOf(`${path}.level`));

/**
 * Up to six operators in Osc 1's place. The voice sets `hz` and `level`, then calls `update`. Each
 * stack of operators is oversampled only while its sidebands would fold back into hearing.
 */
export class FmOscillator {
  constructor(sampleRate, copyRatios) {
    this.copyRatios = copyRatios;
    this.envelopes = PATHS.map((path) => new Envelope(`${path}.env`, sampleRate));
    this.frequenciesHz = new Float64Array(OPERATOR_COUNT);
    this.levels = new Float64Array(OPERATOR_COUNT);
    this.rates = new RateChooser(sampleRate);
    this.copies = Array.from({ length: MOST_COPIES }, (_, copy) => new FmCopy(copy, sampleRate));
    this.phasePerHz = PHASE_CYCLE / sampleRate;
    this.nyquistHz = sampleRate / 2;
    this.feedbackRadians = 0;
    this.feedbackDepth = 0;
    this.hz = 440;
    this.level = 0;
  }

  reset(random) {
    for (let copy = 0; copy < MOST_COPIES; copy++)
      this.copies[copy].reset(startPhase(copy, random));
  }

  update(structure, values, timing, jump) {
    const { routes, copies } = structure;
    this.followSettings(structure, values, timing);
    for (let first = 0; first < routes.length; first = routes[first].stackTop + 1) {
      this.rates.update(this, routes, first, timing, jump);
      for (let copy = 0; copy < copies; copy++)
        this.copies[copy].aim(this, routes, first, timing, jump);
    }
    for (let copy = 0; copy < copies; copy++) this.copies[copy].findTopOctave(timing);
  }

  followSettings({ routes, carrierGain }, values, timing) {
    const { envelopes, frequenciesHz, levels } = this;
    for (let index = 0; index < routes.length; index++) {
      const { isFixed, isCarrier } = routes[index];
      envelopes[index].advance(values, timing.framesLeft);
      const hz = isFixed ? values[FIXED_HZ_SLOTS[index]] : this.hz * values[RATIO_SLOTS[index]];
      const level = hz < this.nyquistHz ? values[LEVEL_SLOTS[index]] * envelopes[index].level : 0;
      frequenciesHz[index] = hz;
      levels[index] = isCarrier ? level * this.level * carrierGain : level;
    }
    this.feedbackRadians =
      FULL_FEEDBACK_RADIANS * values[FEEDBACK_SLOT] * envelopes[routes.length - 1].level;
    this.feedbackDepth = (0.5 * DEPTH_PER_RADIAN * this.feedbackRadians) | 0;
  }

  renderCopy(frames, { routes }, copy) {
    this.copies[copy].render(frames, routes);
  }
}
