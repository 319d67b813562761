import { CONTROL_FRAMES } from '../../dsp/rates.js';
import { silence } from './buffers.js';
import { PeriodRamp } from './periodRamp.js';

/**
 * A read head that plays one stretch of a delay line at its own speed, fading in and out.
 * Set `startFrames`, `speed` (negative is backwards), `periods` and `fadePeriods`, then start().
 */
export class Grain {
  /** Grains that overlap `inPhase` fade to a constant amplitude, others to a constant power. */
  constructor(inPhase, level = 1) {
    this.inPhase = inPhase;
    this.level = level;
    this.frames = new PeriodRamp();
    this.gain = new PeriodRamp();
    this.startFrames = 0;
    this.speed = 1;
    this.periods = 0;
    this.fadePeriods = 1;
    this.age = 0;
    this.isSounding = false;
  }

  start() {
    this.age = 0;
    this.frames.end = this.startFrames;
    this.gain.end = 0;
  }

  control() {
    this.isSounding = this.age < this.periods;
    if (!this.isSounding) return;
    this.age++;
    const edge = Math.min(this.age, this.periods - this.age) / this.fadePeriods;
    const fade = edge < 1 ? Math.sin(0.5 * Math.PI * edge) : 1;
    this.gain.target = this.level * (this.inPhase ? fade * fade : fade);
    this.frames.target = this.frames.end + (1 - this.speed) * CONTROL_FRAMES;
    this.gain.advance(false);
    this.frames.advance(false);
  }

  addTo(line, output, from, to) {
    if (this.isSounding) line.addTo(output, this.frames, this.gain, from, to);
  }
}

/** Replaces `output` with what `grains` play from `line`. */
export function sumGrains(grains, line, output, from, to) {
  silence(output, from, to);
  for (let index = 0; index < grains.length; index++) grains[index].addTo(line, output, from, to);
}
