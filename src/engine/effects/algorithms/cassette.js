import { NOISE_SCALE, nextNoiseState } from '../../dsp/random.js';
import { whiteNoiseGain } from '../../dsp/rates.js';
import { amplify, mixInto } from '../parts/buffers.js';
import { MIN_DELAY_FRAMES } from '../parts/delayLine.js';
import { Governor } from '../parts/governor.js';
import { Saturator } from '../parts/saturator.js';
import { StereoDelay } from '../parts/stereoDelay.js';
import { createHighPass, createLowPass } from '../parts/stereoFilter.js';
import { MAX_WOBBLE_MS, TapeWobble } from '../parts/tapeWobble.js';
import { Wander } from '../parts/wander.js';

const HISS_LEVEL = 0.016;
/** The hiss stays 20 dB under the playing, and so dies away with it. */
const HISS_POWER_RATIO = 0.01;
const HEAD_BUMP_HZ = 45;

/** A worn cassette: wow and flutter, soft clipping, a narrow band, and with Age, hiss and dropouts. */
export class Cassette {
  static mixesLinearly = true;

  constructor(context) {
    this.context = context;
    this.saturator = new Saturator(context);
    this.tape = new StereoDelay(context, 2 * MAX_WOBBLE_MS + 1);
    this.wobble = new TapeWobble(context);
    this.contact = new Wander(context, 6);
    this.contactGain = context.createRamp();
    // The same hiss per hertz at any sample rate, so its whole power grows with the rate.
    const noiseGain = whiteNoiseGain(context.sampleRate);
    this.governor = new Governor(context, HISS_POWER_RATIO * noiseGain ** 2);
    this.hissLeft = context.createBuffer();
    this.hissRight = context.createBuffer();
    this.hissGain = context.createRamp();
    this.noise = Int32Array.of(context.random.state);
    this.noiseScale = HISS_LEVEL * NOISE_SCALE * noiseGain;
    this.tone = createLowPass(context);
    this.headBump = createHighPass(context, HEAD_BUMP_HZ, 1);
  }

  control(settings) {
    const wow = settings.wow.value;
    const age = settings.age.value;
    this.saturator.drive = 1 + 15 * settings.drive.value * settings.drive.value;
    this.saturator.control();
    this.governor.control();
    this.wobble.advance();
    this.contact.advance();

    const lateMs = wow * (MAX_WOBBLE_MS + this.wobble.offsetMs);
    this.tape.leftFrames.target = MIN_DELAY_FRAMES + lateMs * this.context.framesPerMs;
    this.tape.rightFrames.target = this.tape.leftFrames.target;

    // Where the tape lifts off the head, it loses treble along with level.
    const lift = 0.5 + 0.5 * this.contact.value;
    const dropout = age * lift * lift;
    this.contactGain.target = 1 + 0.2 * age - 0.7 * dropout;
    this.tone.hz = settings.tone.value * (1 - 0.6 * dropout);
    this.hissGain.target = age * Math.sqrt(age);
  }

  process(left, right, from, to) {
    const { hissLeft, hissRight, noiseScale } = this;
    let noise = this.noise[0];
    for (let i = from; i < to; i++) {
      noise = nextNoiseState(noise);
      hissLeft[i] = noise * noiseScale;
      noise = nextNoiseState(noise);
      hissRight[i] = noise * noiseScale;
    }
    this.noise[0] = noise;
    this.governor.listen(left, right, from, to);
    this.governor.restrain(hissLeft, hissRight, from, to);

    this.saturator.process(left, right, from, to);
    this.tape.process(left, right, from, to);
    amplify(left, this.contactGain, from, to);
    amplify(right, this.contactGain, from, to);
    mixInto(hissLeft, left, this.hissGain, from, to);
    mixInto(hissRight, right, this.hissGain, from, to);
    this.tone.process(left, right, from, to);
    this.headBump.process(left, right, from, to);
  }
}
