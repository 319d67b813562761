import { silence } from './buffers.js';
import { MAX_DELAY_STEP } from './stereoDelay.js';

/** An extra read head on a delay line. Aim `frames` and `gain` in control(). */
export class Tap {
  constructor(context, line) {
    this.line = line;
    this.frames = context.createRamp(MAX_DELAY_STEP);
    this.gain = context.createRamp();
  }
}

/** Replaces `output` with the sum of `taps`. */
export function sumTaps(taps, output, from, to) {
  silence(output, from, to);
  for (let index = 0; index < taps.length; index++) {
    const tap = taps[index];
    tap.line.addTo(output, tap.frames, tap.gain, from, to);
  }
}
