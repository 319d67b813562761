import { mixInto } from '../parts/buffers.js';
import { DECAY_EXPONENT } from '../parts/decay.js';
import { Diffuser } from '../parts/diffuser.js';
import { ReverbBranch } from '../parts/reverbBranch.js';
import { ReverbInput } from '../parts/reverbInput.js';
import { sumTaps, Tap } from '../parts/tap.js';

// The ring, in order. The left input enters the first leg and the right input the third.
const LEGS = [
  { delayMs: 113.3, allPassMs: 45.7, gain: 0.55, swayHz: 0.71 },
  { delayMs: 94.1, allPassMs: 23.3, gain: -0.68, swayHz: 1.09 },
  { delayMs: 106.7, allPassMs: 66.1, gain: 0.55, swayHz: 0.93 },
  { delayMs: 80.3, allPassMs: 17.1, gain: -0.68, swayHz: 0.59 },
];
const DIFFUSERS_MS = [
  [1.1, 4.7, 3.1, 13.7, 8.9],
  [1.3, 5.3, 2.9, 12.1, 7.7],
];
const SWAY_MS = 0.55;
const LEG_MS = LEGS.reduce((sum, leg) => sum + leg.delayMs + leg.allPassMs, 0) / LEGS.length;

// Each side's pickups, as [leg, milliseconds along it, sign].
// prettier-ignore
const PICKUPS = [
  [[2, 4.1, 1], [0, 29.9, -1], [2, 58.7, 1], [0, 87.1, 1], [3, 9.7, -1], [1, 37.3, -1], [3, 63.1, 1]],
  [[0, 5.9, 1], [2, 24.7, -1], [0, 52.3, 1], [2, 81.1, -1], [1, 6.7, 1], [3, 33.7, -1], [1, 71.9, 1]],
];

/**
 * A steel plate: bright and dense at once, with no early echoes. It is one long ring of delays and
 * all-passes, the figure of eight that Dattorro described, with pickups all the way round.
 */
export class Plate {
  constructor(context) {
    this.input = new ReverbInput(context);
    this.diffuser = new Diffuser(context, ...DIFFUSERS_MS, 0.66);
    this.legs = LEGS.map(({ delayMs, allPassMs, gain, swayHz }) => {
      const leg = new ReverbBranch(context, delayMs + 2 * SWAY_MS, allPassMs, gain, swayHz);
      leg.frames = delayMs * context.framesPerMs;
      leg.swayFrames = SWAY_MS * context.framesPerMs;
      return leg;
    });
    this.pickups = PICKUPS.map((side) =>
      side.map(([leg, alongMs]) => {
        const tap = new Tap(context, this.legs[leg].line);
        tap.frames.target = Math.round(alongMs * context.framesPerMs);
        return tap;
      })
    );
    this.inputGain = context.createRamp();
    this.decayMs = 0;
    this.dampingHz = 0;
  }

  control(settings) {
    const { input, legs } = this;
    input.lowCut.hz = settings.lowCut.value;
    input.highCut.hz = 1.5 * settings.tone.value;
    input.preDelayMs = settings.preDelay.value;
    input.control();
    if (settings.decay.value !== this.decayMs || settings.tone.value !== this.dampingHz) {
      this.decayMs = settings.decay.value;
      this.dampingHz = settings.tone.value;
      this.tune();
    }
    for (let index = 0; index < legs.length; index++) legs[index].control();
  }

  tune() {
    for (let index = 0; index < LEGS.length; index++) this.legs[index].tune(this);
    const exponentPerMs = DECAY_EXPONENT / this.decayMs;
    let heardPower = 0;
    for (let side = 0; side < 2; side++) {
      for (let index = 0; index < PICKUPS[side].length; index++) {
        const pickup = PICKUPS[side][index];
        // A leg takes its losses at its end, so a pickup makes up for those along the way.
        this.pickups[side][index].gain.target = pickup[2] * Math.exp(exponentPerMs * pickup[1]);
        heardPower += 0.5 * Math.exp(2 * exponentPerMs * ((pickup[0] & 1) * LEG_MS + pickup[1]));
      }
    }
    // A held sound builds up to its own loudness, whatever the decay.
    this.inputGain.target = Math.sqrt((1 - Math.exp(4 * exponentPerMs * LEG_MS)) / heardPower);
  }

  process(left, right, from, to) {
    const { legs } = this;
    this.input.process(left, right, from, to);
    this.diffuser.process(left, right, from, to);
    for (let index = 0; index < legs.length; index++) legs[index].read(from, to);
    mixInto(left, legs[3].output, this.inputGain, from, to);
    mixInto(right, legs[1].output, this.inputGain, from, to);
    for (let index = 0; index < legs.length; index++) {
      legs[(index + 1) % legs.length].line.write(legs[index].output, from, to);
    }
    sumTaps(this.pickups[0], left, from, to);
    sumTaps(this.pickups[1], right, from, to);
  }
}
