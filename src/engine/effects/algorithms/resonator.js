import { mixInto, silence } from '../parts/buffers.js';
import { Comb } from '../parts/comb.js';
import { Damping, DECAY_EXPONENT } from '../parts/decay.js';
import { MIN_DELAY_FRAMES } from '../parts/delayLine.js';
import { Governor } from '../parts/governor.js';
import { createHighPass, createLowPass } from '../parts/stereoFilter.js';

// The root, the interval, and each of them an octave up.
const OCTAVES = [0, 0, 1, 1];
const INTERVALS = [0, 1, 0, 1];
const LEFT_GAINS = [0.8, 0.45, 0.2, 0.7];
const RIGHT_GAINS = [0.65, 0.8, 0.7, 0.2];

/** At the Tone frequency, a string dies away this many times faster again than its Decay. */
const TREBLE_LOSS = 3;
const MAX_POWER_RATIO = 0.9;

/** Four tuned strings that ring in sympathy with whatever is played. */
export class Resonator {
  constructor(context) {
    this.sampleRate = context.sampleRate;
    this.strings = OCTAVES.map(() => new Comb(context, 32));
    this.damping = new Damping(context);
    this.tone = createLowPass(context, 0, 0.6);
    this.lowCut = createHighPass(context, 25);
    // A held note at a string's own pitch would otherwise build up by 20 dB or more.
    this.governor = new Governor(context, MAX_POWER_RATIO);
    this.excitation = context.createBuffer();
    this.ringing = context.createBuffer();
  }

  control(settings) {
    if (settings.haveChanged) this.tune(settings);
    this.governor.control();
  }

  tune(settings) {
    const { damping, sampleRate } = this;
    const decayFrames = 0.001 * settings.decay.value * sampleRate;
    this.governor.decayMs = settings.decay.value;
    this.tone.hz = 1.5 * settings.tone.value;
    damping.hz = settings.tone.value;
    for (let index = 0; index < OCTAVES.length; index++) {
      const string = this.strings[index];
      const note =
        settings.pitch.value + 12 * OCTAVES[index] + settings.interval.value * INTERVALS[index];
      const periodFrames = sampleRate / (440 * Math.exp((Math.LN2 / 12) * (note - 69)));
      const exponent = (DECAY_EXPONENT * periodFrames) / decayFrames;
      damping.exponent = TREBLE_LOSS * exponent;
      damping.tune();
      // The damping filter's own delay would make the string flat.
      const { pole } = damping;
      const angle = (2 * Math.PI) / periodFrames;
      const filterFrames = Math.atan2(pole * Math.sin(angle), 1 - pole * Math.cos(angle)) / angle;
      string.frames.target = Math.max(MIN_DELAY_FRAMES, periodFrames - filterFrames);
      string.feedback.target = Math.exp(exponent);
      string.pole = pole;
      string.control();
    }
  }

  process(left, right, from, to) {
    const { excitation, ringing, strings } = this;
    this.governor.listen(left, right, from, to);
    this.lowCut.process(left, right, from, to);
    this.tone.process(left, right, from, to);
    for (let i = from; i < to; i++) excitation[i] = 0.5 * (left[i] + right[i]);
    silence(left, from, to);
    silence(right, from, to);
    for (let index = 0; index < strings.length; index++) {
      strings[index].process(excitation, ringing, from, to);
      const leftGain = LEFT_GAINS[index];
      const rightGain = RIGHT_GAINS[index];
      // Between its partials a string's echo opposes the input. With the strike added, it doesn't.
      mixInto(excitation, ringing, strings[index].inputGain, from, to);
      for (let i = from; i < to; i++) {
        left[i] += leftGain * ringing[i];
        right[i] += rightGain * ringing[i];
      }
    }
    this.governor.restrain(left, right, from, to);
  }
}
