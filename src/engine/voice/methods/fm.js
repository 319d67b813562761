import { Envelope } from '../envelope.js';
import { valueIndexOf } from '../valueIndices.js';
import { MOST_COPIES, startPhase } from '../unison.js';
import { RateChooser, REFERENCE_HZ } from './fmBandwidth.js';
import { FmCopy } from './fmCopy.js';
import { DEPTH_PER_RADIAN } from './fmLoop.js';
import { OPERATOR_COUNT, OPERATOR_HZ, OPERATOR_LEVELS } from './fmRouting.js';
import { PHASE_CYCLE } from './phase.js';

const operatorHz = OPERATOR_HZ;
const levels = OPERATOR_LEVELS;

// Over the sum of two samples: a saw at 60%, and breaking into noise at the top.
const FULL_FEEDBACK_RADIANS = 0.7 * Math.PI;
// The feedback doesn't ramp, so under longer ramps it may step by no more than twice this.
const SLOW_FEEDBACK_RADIANS = 0.001;
const FEEDBACK_INDEX = valueIndexOf('fm.feedback');

const PATHS = Array.from({ length: OPERATOR_COUNT }, (_, index) => `fm.operators.${index}`);
const RATIO_INDICES = PATHS.map((path) => valueIndexOf(`${path}.ratio`));
const FIXED_HZ_INDICES = PATHS.map((path) => valueIndexOf(`${path}.fixedHz`));
const LEVEL_INDICES = PATHS.map((path) => valueIndexOf(`${path}.level`));

/**
 * Up to six operators in Osc 1's place. The voice sets `hz` and `level`, then calls `update`. Each
 * stack of operators is oversampled only while its sidebands would fold back into hearing.
 */
export class FmOscillator {
  constructor(sampleRate, copyRatios) {
    this.copyRatios = copyRatios;
    this.envelopes = PATHS.map((path) => new Envelope(`${path}.env`, sampleRate));
    this.rates = new RateChooser(sampleRate);
    this.copies = Array.from({ length: MOST_COPIES }, (_, copy) => new FmCopy(copy, sampleRate));
    this.phasePerHz = PHASE_CYCLE / sampleRate;
    this.nyquistHz = sampleRate / 2;
    this.feedbackRadians = 0;
    this.feedbackDepth = 0;
    this.isSlow = false;
    this.hz = 440;
    this.level = 0;
  }

  reset(random) {
    for (let copy = 0; copy < MOST_COPIES; copy++)
      this.copies[copy].reset(startPhase(copy, random));
  }

  update(structure, values, timing, jump) {
    const { routes, copies } = structure;
    const { rates } = this;
    if (jump) this.findCymbals(routes, values);
    this.followSettings(structure, values, timing.rampFrames);
    rates.update(this, routes, timing, jump);
    if (rates.hasMoved) this.isSlow = false;
    for (let copy = 0; copy < copies; copy++) this.copies[copy].aim(this, routes, timing, jump);
  }

  findCymbals(routes, values) {
    for (let index = 0; index < routes.length; index++) {
      operatorHz[index] = routes[index].isFixed
        ? values[FIXED_HZ_INDICES[index]]
        : REFERENCE_HZ * values[RATIO_INDICES[index]];
      levels[index] = values[LEVEL_INDICES[index]];
    }
    this.feedbackRadians = FULL_FEEDBACK_RADIANS * values[FEEDBACK_INDEX];
    this.rates.findCymbals(this, routes);
  }

  followSettings({ routes, carrierGain }, values, frames) {
    const { envelopes } = this;
    let isSlow = true;
    for (let index = 0; index < routes.length; index++) {
      const isFixed = routes[index].isFixed === true;
      const isCarrier = routes[index].isCarrier === true;
      const envelope = envelopes[index];
      envelope.advance(values, frames);
      if (!envelope.isSlow) isSlow = false;
      const hz = isFixed ? values[FIXED_HZ_INDICES[index]] : this.hz * values[RATIO_INDICES[index]];
      const level = hz < this.nyquistHz ? values[LEVEL_INDICES[index]] * envelope.level : 0;
      operatorHz[index] = hz;
      levels[index] = isCarrier ? level * this.level * carrierGain : level;
    }
    const radians =
      FULL_FEEDBACK_RADIANS * values[FEEDBACK_INDEX] * envelopes[routes.length - 1].level;
    this.isSlow = isSlow && Math.abs(radians - this.feedbackRadians) < SLOW_FEEDBACK_RADIANS;
    this.feedbackRadians = radians;
    this.feedbackDepth = (0.5 * DEPTH_PER_RADIAN * radians) | 0;
  }

  renderCopy(frames, { routes }, copy) {
    this.copies[copy].render(frames, routes);
  }
}
