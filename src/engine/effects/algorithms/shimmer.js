import { copy, mixInto } from '../parts/buffers.js';
import { Diffuser } from '../parts/diffuser.js';
import { FeedbackNetwork } from '../parts/feedbackNetwork.js';
import { Governor } from '../parts/governor.js';
import { PitchShifter } from '../parts/pitchShifter.js';
import { createHighPass, createLowPass } from '../parts/stereoFilter.js';

const LONGEST_PATH_MS = 173;
const SWAY_MS = 0.6;
const SHIFT_DELAY_MS = 120;
const MAX_RETURN = 1.4;

/** A reverb whose tail is shifted in pitch and fed back in, so that octaves bloom out of it. */
export class Shimmer {
  constructor(context) {
    this.sampleRate = context.sampleRate;
    this.tone = createLowPass(context, 0, 0.6);
    this.lowCut = createHighPass(context, 70);
    this.diffuser = new Diffuser(context, [7.1, 17.9, 29.3], [8.9, 15.1, 33.7], 0.65);
    this.network = new FeedbackNetwork(context, LONGEST_PATH_MS, SWAY_MS);
    this.shifter = new PitchShifter(context, 2 * SHIFT_DELAY_MS);
    this.shifter.delayFrames = SHIFT_DELAY_MS * context.framesPerMs;
    this.aliasFilter = createLowPass(context);
    // With no shift to carry it away, the returned sound would build up for ever.
    this.governor = new Governor(context, 1);
    this.returnGain = context.createRamp();
    this.returnLeft = context.createBuffer();
    this.returnRight = context.createBuffer();
  }

  control(settings) {
    const { network, shifter, governor } = this;
    network.decayMs = settings.decay.value;
    governor.decayMs = settings.decay.value;
    this.returnGain.target = MAX_RETURN * settings.shimmer.value;
    network.dampingHz = settings.tone.value;
    this.tone.hz = 1.2 * settings.tone.value;
    shifter.ratio = Math.exp((Math.LN2 / 12) * settings.shift.value);
    this.aliasFilter.hz = (0.25 * this.sampleRate) / Math.max(1, shifter.ratio);
    network.control();
    shifter.control();
    governor.control();
  }

  process(left, right, from, to) {
    const { returnLeft, returnRight, governor } = this;
    governor.listen(left, right, from, to);
    this.shifter.read(returnLeft, returnRight, from, to);
    governor.restrain(returnLeft, returnRight, from, to);
    mixInto(returnLeft, right, this.returnGain, from, to);
    mixInto(returnRight, left, this.returnGain, from, to);

    this.lowCut.process(left, right, from, to);
    this.tone.process(left, right, from, to);
    this.diffuser.process(left, right, from, to);
    this.network.process(left, right, from, to);

    copy(left, returnLeft, from, to);
    copy(right, returnRight, from, to);
    this.aliasFilter.process(returnLeft, returnRight, from, to);
    this.shifter.write(returnLeft, returnRight, from, to);
  }
}
