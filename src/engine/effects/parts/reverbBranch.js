import { Damping, DECAY_EXPONENT } from './decay.js';
import { DelayLine } from './delayLine.js';
import { AllPass } from './diffuser.js';

/** In frames per frame: a change of size bends the tail by less than a semitone. */
const MAX_LENGTH_STEP = 0.04;

/**
 * One leg of a reverb's loop: a delay whose length sways, so that no resonance can settle and ring,
 * then the losses of that much travel, then an all-pass that multiplies the echoes.
 */
export class ReverbBranch {
  constructor(context, maxMs, allPassMs, allPassGain, swayHz, output = context.createBuffer()) {
    this.framesPerMs = context.framesPerMs;
    this.line = new DelayLine(context, maxMs);
    this.length = context.createRamp(MAX_LENGTH_STEP);
    this.allPass = new AllPass(context, allPassMs, allPassGain);
    this.output = output;

    this.frames = 0;
    this.swayFrames = 0;
    this.swayStep = 2 * Math.PI * swayHz * context.periodSeconds;
    const phase = Math.PI * context.random.bipolar();
    this.sine = Math.sin(phase);
    this.cosine = Math.cos(phase);

    this.gain = 0;
    this.damping = new Damping(context);
    this.lowPassed = 0;
  }

  /** Sets the losses from a reverb's `decayMs` and `dampingHz`. */
  tune(reverb) {
    const exponentPerFrame = DECAY_EXPONENT / (reverb.decayMs * this.framesPerMs);
    this.allPass.retention = Math.exp(exponentPerFrame * this.allPass.frames);
    this.damping.exponent = exponentPerFrame * (this.frames + this.allPass.frames);
    this.damping.hz = reverb.dampingHz;
    this.damping.tune();
    this.gain = Math.exp(exponentPerFrame * this.frames) * (1 - this.damping.pole);
  }

  control() {
    this.sine += this.swayStep * this.cosine;
    this.cosine -= this.swayStep * this.sine;
    this.length.target = this.frames + this.swayFrames * this.sine;
  }

  /** Fills `output`. Linear interpolation will do, as its loss of treble is like that of air. */
  read(from, to) {
    const { samples, mask } = this.line;
    const { output, gain } = this;
    const { pole } = this.damping;
    const start = this.line.origin() - this.length.start;
    const speed = 1 - this.length.step;
    let lowPassed = this.lowPassed;
    for (let i = from; i < to; i++) {
      const position = start + speed * i;
      const whole = position | 0;
      const here = samples[whole & mask];
      const delayed = here + (position - whole) * (samples[(whole + 1) & mask] - here);
      lowPassed = gain * delayed + pole * lowPassed;
      output[i] = lowPassed;
    }
    this.lowPassed = lowPassed;
    this.allPass.process(output, from, to);
  }
}
