import { DIVISION_BEATS } from '../../preset/enumerations.js';
import { LFO_SHAPERS } from './lfoShapes.js';
import { valueIndexOf } from './valueIndices.js';

// Rounds the edges of stepped shapes over about a millisecond, so that they don't click.
const EDGE_SMOOTHING = 0.7;

/** What an LFO needs from its part of the preset, in the form that `Lfo` reads quickly. */
export function describeLfo({ shape, steps, sync, syncDivision, retrigger }) {
  return {
    shaper: LFO_SHAPERS[shape],
    steps: Float64Array.from(steps),
    // Swing delays every second bar of the stepped shape, and every second cycle of the others.
    stepsPerCycle: shape === 'stepped' ? steps.length : 1,
    cyclesPerBeat: sync && syncDivision ? 1 / DIVISION_BEATS[syncDivision] : 0,
    // The layer keeps this up with the pattern's.
    swing: 0,
    retrigger,
  };
}

export class Lfo {
  constructor(path, seed) {
    this.rateIndex = valueIndexOf(`${path}.rateHz`);
    this.phaseIndex = valueIndexOf(`${path}.phase`);
    this.seed = seed;
    this.cyclesRun = 0;
    this.cycle = 0;
    this.fraction = 0;
    this.raw = 0;
    this.value = 0;
  }

  advance(description, values, timing, frames) {
    const { cyclesPerBeat } = description;
    if (cyclesPerBeat === 0) {
      this.cyclesRun += (values[this.rateIndex] * frames) / timing.sampleRate;
    } else if (description.retrigger) {
      this.cyclesRun += timing.beatsPerFrame * frames * cyclesPerBeat;
    } else {
      this.cyclesRun = timing.beat * cyclesPerBeat;
    }
  }

  /** Works out `value` for the point that `advance` has reached. */
  shape(description, values, jump) {
    const { swing, stepsPerCycle } = description;
    let position = this.cyclesRun;
    if (swing > 0) {
      const pairStart = 2 * Math.floor((position * stepsPerCycle) / 2);
      const inPair = position * stepsPerCycle - pairStart;
      const straightened =
        inPair < 1 + swing ? inPair / (1 + swing) : 1 + (inPair - 1 - swing) / (1 - swing);
      position = (pairStart + straightened) / stepsPerCycle;
    }
    position += values[this.phaseIndex] / 360;
    const cycle = Math.floor(position);
    this.cycle = cycle & 0xfffffff;
    this.fraction = position - cycle;
    description.shaper(this, description.steps);
    const distance = this.raw - this.value;
    this.value =
      jump || Math.abs(distance) < 1e-9 ? this.raw : this.value + distance * EDGE_SMOOTHING;
  }
}
