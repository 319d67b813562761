import { slotOf } from '../slots.js';
import { COPY_RATIOS, startPhases } from '../unison.js';
import { FmOperator } from './fmOperator.js';
import { SIGNALS } from '../scratch.js';

const signals = SIGNALS;

const PHASE_CYCLE = 2 ** 32;
// An index of 4π radians is two cycles.
const FULL_INDEX = 2 * PHASE_CYCLE;
// About 2.2 radians over the sum of two samples: a saw at 60%, and breaking into noise at the top.
const FULL_FEEDBACK = 0.175 * PHASE_CYCLE;
const FEEDBACK_SLOT = slotOf('fm.feedback');
const DC_CUTOFF_HZ = 8;

/** Up to six operators in Osc 1's place. The voice sets `hz` and `level`, then calls `update`. */
export class FmOscillator {
  constructor(sampleRate) {
    this.operators = Array.from({ length: 6 }, (_, index) => new FmOperator(index, sampleRate));
    this.phasePerHz = PHASE_CYCLE / sampleRate;
    this.nyquistHz = sampleRate / 2;
    this.dcFollowing = (2 * Math.PI * DC_CUTOFF_HZ) / sampleRate;
    this.dcOffset = 0;
    this.hz = 440;
    this.level = 0;
  }

  reset(random) {
    this.dcOffset = 0;
    const { operators } = this;
    startPhases(operators[0].phases, random);
    for (let index = 0; index < operators.length; index++) {
      operators[index].history.fill(0);
      operators[index].phases.set(operators[0].phases);
    }
  }

  update(structure, values, timing, jump) {
    const { routes, copies } = structure;
    const frames = timing.framesLeft;
    const carrierGain = this.level * structure.carrierGain;
    for (let order = 0; order < routes.length; order++) {
      const route = routes[order];
      const operator = this.operators[route.index];
      operator.envelope.advance(values, frames);
      const hz = route.isFixed
        ? values[operator.fixedHzSlot]
        : this.hz * values[operator.ratioSlot];
      for (let copy = 0; copy < copies; copy++) {
        operator.increments[copy] = hz * (route.isFixed ? 1 : COPY_RATIOS[copy]) * this.phasePerHz;
      }
      const level = hz < this.nyquistHz ? values[operator.levelSlot] * operator.envelope.level : 0;
      const gain = level * (route.isCarrier ? carrierGain : FULL_INDEX);
      if (jump) operator.gain = gain;
      operator.gainStep = (gain - operator.gain) * timing.perFrame;
    }
    const highest = this.operators[routes[0].index];
    highest.feedback = FULL_FEEDBACK * values[FEEDBACK_SLOT] * highest.envelope.level;
  }

  /** Must be the first to write to the voice's lane, as it also takes out the DC that FM makes. */
  render(frames, structure) {
    const { routes, copies } = structure;
    for (let copy = 0; copy < copies; copy++) {
      const isLastCopy = copy === copies - 1;
      for (let order = 0; order < routes.length; order++) {
        const route = routes[order];
        const operator = this.operators[route.index];

        if (order === 0 && operator.feedback > 0)
          operator.renderWithFeedback(route, frames, copy, isLastCopy);
        else operator.render(route, frames, copy, isLastCopy);
      }
    }
    this.removeDc(frames);
  }

  removeDc(frames) {
    const { dcFollowing } = this;
    const keeping = 1 - dcFollowing;
    let { dcOffset } = this;
    for (let frame = 0; frame < frames; frame++) {
      const sample = signals[frame];
      signals[frame] = sample - dcOffset;
      dcOffset = dcOffset * keeping + sample * dcFollowing;
    }
    this.dcOffset = dcOffset;
  }
}
