import { CONTROL_FRAMES } from '../../dsp/rates.js';
import { copy, mixInto } from '../parts/buffers.js';
import { Diffuser } from '../parts/diffuser.js';
import { FeedbackNetwork } from '../parts/feedbackNetwork.js';
import { Grain, sumGrains } from '../parts/grain.js';
import { StereoDelay } from '../parts/stereoDelay.js';
import { createHighPass, createLowPass } from '../parts/stereoFilter.js';

const GRAINS_PER_SIDE = 3;
const GRAIN_LEVEL = 0.75;
const NEAREST_MS = 15;
/** How many grain lengths back a grain may start. */
const SCATTER = 1.5;
const MAX_DETUNE = 0.016;
const REVERSED_SHARE = 0.35;
const LONGEST_PATH_MS = 190;
const MAX_SWAY_MS = 1.8;

/** Scatters the sound into detuned and reversed grains, then melts them in a vast, drifting tail. */
export class DreamCloud {
  constructor(context) {
    this.context = context;
    this.tone = createLowPass(context, 0, 0.6);
    this.lowCut = createHighPass(context, 70);
    this.recording = new StereoDelay(context, 2300);
    this.grains = Array.from({ length: 2 * GRAINS_PER_SIDE }, () => new Grain(false, GRAIN_LEVEL));
    this.leftGrains = this.grains.slice(0, GRAINS_PER_SIDE);
    this.rightGrains = this.grains.slice(GRAINS_PER_SIDE);
    this.diffuser = new Diffuser(context, [13.7, 41.3], [17.3, 37.1], 0.6);
    this.network = new FeedbackNetwork(context, LONGEST_PATH_MS, MAX_SWAY_MS);
    this.cloudLeft = context.createBuffer();
    this.cloudRight = context.createBuffer();
    this.cloudGain = context.createRamp();
    this.cloudGain.target = 0.55;
  }

  control(settings) {
    const { network, grains } = this;
    network.decayMs = settings.decay.value;
    network.dampingHz = settings.tone.value;
    network.swayMs = MAX_SWAY_MS * (0.25 + 0.75 * settings.drift.value);
    network.control();
    this.tone.hz = 1.2 * settings.tone.value;
    for (let index = 0; index < grains.length; index++) {
      if (grains[index].age >= grains[index].periods) this.scatter(grains[index], settings);
      grains[index].control();
    }
  }

  scatter(grain, settings) {
    const { random, framesPerMs } = this.context;
    const grainFrames = settings.grain.value * framesPerMs;
    const drift = settings.drift.value;
    const direction = random.unipolar() < REVERSED_SHARE ? -1 : 1;
    grain.fadePeriods = Math.ceil((grainFrames * (0.5 + 0.15 * random.bipolar())) / CONTROL_FRAMES);
    grain.periods = 2 * grain.fadePeriods;
    grain.speed = direction * (1 + MAX_DETUNE * drift * random.bipolar());
    grain.startFrames = NEAREST_MS * framesPerMs + SCATTER * grainFrames * random.unipolar();
    grain.start();
  }

  process(left, right, from, to) {
    const { cloudLeft, cloudRight, recording } = this;
    this.lowCut.process(left, right, from, to);
    this.tone.process(left, right, from, to);
    recording.write(left, right, from, to);
    sumGrains(this.leftGrains, recording.left, left, from, to);
    sumGrains(this.rightGrains, recording.right, right, from, to);
    this.diffuser.process(left, right, from, to);
    copy(left, cloudLeft, from, to);
    copy(right, cloudRight, from, to);
    this.network.process(left, right, from, to);
    mixInto(cloudLeft, left, this.cloudGain, from, to);
    mixInto(cloudRight, right, this.cloudGain, from, to);
  }
}
