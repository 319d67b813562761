import { amplify, mixInto } from '../parts/buffers.js';
import { Diffuser } from '../parts/diffuser.js';
import { FeedbackNetwork } from '../parts/feedbackNetwork.js';
import { StereoDelay } from '../parts/stereoDelay.js';
import { createLowPass } from '../parts/stereoFilter.js';
import { sumTaps, Tap } from '../parts/tap.js';

const LONGEST_PATH_MS = 97;
const SWAY_MS = 0.35;
const SMALLEST_SCALE = 0.3;

// When each wall's reflection reaches each ear in the largest room, and how strongly.
const REFLECTIONS_MS = [
  [7.9, 14.3, 22.1, 27.7, 37.9, 46.3, 57.1],
  [10.1, 16.7, 19.9, 31.3, 35.3, 49.7, 54.1],
];
const REFLECTION_GAINS = [
  [0.55, -0.46, 0.41, 0.35, -0.3, 0.25, -0.2],
  [0.55, 0.46, -0.41, 0.35, -0.3, -0.25, 0.2],
];

/** A small space: distinct reflections from its walls, ahead of a short, close tail. */
export class Room {
  constructor(context) {
    this.framesPerMs = context.framesPerMs;
    this.tone = createLowPass(context, 0, 0.6);
    this.walls = new StereoDelay(context, 58);
    const lines = [this.walls.left, this.walls.right];
    // Every second reflection comes from across the room.
    this.reflections = REFLECTION_GAINS.map((gains, side) =>
      gains.map((gain, index) => {
        const tap = new Tap(context, lines[(side + index) % 2]);
        tap.gain.target = gain;
        return tap;
      })
    );
    this.diffuser = new Diffuser(context, [1.9, 5.3], [2.3, 4.7], 0.6);
    this.network = new FeedbackNetwork(context, LONGEST_PATH_MS, SWAY_MS);
    this.earlyLeft = context.createBuffer();
    this.earlyRight = context.createBuffer();
    this.earlyGain = context.createRamp();
    this.tailGain = context.createRamp();
  }

  control(settings) {
    const { network } = this;
    const early = settings.early.value;
    network.decayMs = settings.decay.value;
    network.scale = SMALLEST_SCALE + (1 - SMALLEST_SCALE) * settings.size.value;
    network.dampingHz = settings.tone.value;
    network.control();
    this.tone.hz = 1.5 * settings.tone.value;
    this.earlyGain.target = Math.sin(0.4 * Math.PI * early);
    this.tailGain.target = Math.cos(0.4 * Math.PI * early);
    for (let side = 0; side < 2; side++) {
      const taps = this.reflections[side];
      for (let index = 0; index < taps.length; index++) {
        const delayMs = REFLECTIONS_MS[side][index] * network.scale;
        taps[index].frames.target = Math.round(delayMs * this.framesPerMs);
      }
    }
  }

  process(left, right, from, to) {
    const { earlyLeft, earlyRight } = this;
    this.tone.process(left, right, from, to);
    this.walls.write(left, right, from, to);
    sumTaps(this.reflections[0], earlyLeft, from, to);
    sumTaps(this.reflections[1], earlyRight, from, to);
    this.diffuser.process(left, right, from, to);
    this.network.process(left, right, from, to);
    amplify(left, this.tailGain, from, to);
    amplify(right, this.tailGain, from, to);
    mixInto(earlyLeft, left, this.earlyGain, from, to);
    mixInto(earlyRight, right, this.earlyGain, from, to);
  }
}
