import { Envelope } from '../envelope.js';
import { slotOf } from '../slots.js';
import { MOST_COPIES, startPhase } from '../unison.js';
import { renderOperators, SINE_PEAK } from './fmLoop.js';
import { PHASE_CYCLE } from './phase.js';

const OPERATOR_COUNT = 6;
// An index of 4π radians is two cycles.
const FULL_INDEX = (2 * PHASE_CYCLE) / SINE_PEAK;
// About 2.2 radians over the sum of two samples: a saw at 60%, and breaking into noise at the top.
const FULL_FEEDBACK = (0.175 * PHASE_CYCLE) / SINE_PEAK;
const FEEDBACK_SLOT = slotOf('fm.feedback');
const DC_CUTOFF_HZ = 8;

const PATHS = Array.from({ length: OPERATOR_COUNT }, (_, index) => `fm.operators.${index}`);
const RATIO_SLOTS = PATHS.map((path) => slotOf(`${path}.ratio`));
const FIXED_HZ_SLOTS = PATHS.map((path) => slotOf(`${path}.fixedHz`));
const LEVEL_SLOTS = PATHS.map((path) => slotOf(`${path}.level`));

/** Up to six operators in Osc 1's place. The voice sets `hz` and `level`, then calls `update`. */
export class FmOscillator {
  constructor(sampleRate, copyRatios) {
    this.copyRatios = copyRatios;
    this.envelopes = PATHS.map((path) => new Envelope(`${path}.env`, sampleRate));
    this.gains = new Float64Array(OPERATOR_COUNT);
    this.gainSteps = new Float64Array(OPERATOR_COUNT);
    this.copies = Array.from({ length: MOST_COPIES }, () => ({
      phases: new Int32Array(OPERATOR_COUNT),
      increments: new Int32Array(OPERATOR_COUNT),
      // The last two samples of the feedback, and the DC offset.
      memory: new Float64Array(3),
    }));
    this.phasePerHz = PHASE_CYCLE / sampleRate;
    this.nyquistHz = sampleRate / 2;
    this.dcFollowing = (2 * Math.PI * DC_CUTOFF_HZ) / sampleRate;
    this.feedback = 0;
    this.hz = 440;
    this.level = 0;
  }

  reset(random) {
    for (let copy = 0; copy < MOST_COPIES; copy++) {
      this.copies[copy].phases.fill(startPhase(copy, random));
      this.copies[copy].memory.fill(0);
    }
  }

  update(structure, values, timing, jump) {
    const { routes, copies } = structure;
    const { envelopes, gains, gainSteps } = this;
    const carrierGain = (this.level * structure.carrierGain) / SINE_PEAK;
    for (let index = 0; index < routes.length; index++) {
      const { isFixed, isCarrier } = routes[index];
      envelopes[index].advance(values, timing.framesLeft);
      const hz = isFixed ? values[FIXED_HZ_SLOTS[index]] : this.hz * values[RATIO_SLOTS[index]];
      for (let copy = 0; copy < copies; copy++) {
        this.copies[copy].increments[index] =
          hz * (isFixed ? 1 : this.copyRatios[copy]) * this.phasePerHz;
      }
      const level = hz < this.nyquistHz ? values[LEVEL_SLOTS[index]] * envelopes[index].level : 0;
      const gain = level * (isCarrier ? carrierGain : FULL_INDEX);
      if (jump) gains[index] = gain;
      gainSteps[index] = (gain - gains[index]) * timing.perFrame;
    }
    this.feedback = FULL_FEEDBACK * values[FEEDBACK_SLOT] * envelopes[routes.length - 1].level;
  }

  renderCopy(frames, { routes, copies }, copy) {
    renderOperators(this, routes, frames, this.copies[copy], copy === copies - 1);
  }
}
