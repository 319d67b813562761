import { CONTROL_FRAMES } from '../../dsp/rates.js';
import { mixInto, silence } from './buffers.js';
import { ReadHead } from './readHead.js';

const fadingSound = new Float64Array(CONTROL_FRAMES);

/** An extra read head on a delay line. Aim `frames` and `gain` in control(). */
export class Tap {
  constructor(context, line) {
    this.head = new ReadHead(context, line);
    this.frames = this.head.frames;
    this.gain = context.createRamp();
  }
}

/** Replaces `output` with the sum of `taps`. */
export function sumTaps(taps, output, from, to) {
  silence(output, from, to);
  for (let index = 0; index < taps.length; index++) {
    const { head, frames, gain } = taps[index];
    if (head.sync.isFading) {
      head.read(fadingSound, from, to);
      mixInto(fadingSound, output, gain, from, to);
    } else {
      head.line.addTo(output, frames, gain, from, to);
    }
  }
}
