import { CONTROL_FRAMES } from '../../dsp/rates.js';
import { PeriodRamp } from './periodRamp.js';

/** In frames per frame. A new delay time is reached by bending the pitch, as on tape. */
export const MAX_DELAY_STEP = 0.5;

const formerSound = new Float64Array(CONTROL_FRAMES);

/** Reads a delay line. Aim `frames` in control(). When a synced time leaps, it crossfades. */
export class ReadHead {
  constructor(context, line) {
    this.sync = context.sync;
    this.line = line;
    this.frames = context.createRamp(MAX_DELAY_STEP);
    this.formerFrames = new PeriodRamp();
    context.heads.push(this);
  }

  leap() {
    this.formerFrames.start = this.frames.end;
    this.frames.end = this.frames.target;
  }

  read(output, from, to) {
    this.line.read(output, this.frames, from, to);
    if (!this.sync.isFading) return;
    this.line.read(formerSound, this.formerFrames, from, to);
    this.sync.crossfade(formerSound, output, from, to);
  }
}
