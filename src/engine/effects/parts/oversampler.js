import { CONTROL_FRAMES } from '../../dsp/rates.js';
import { HalfBand } from './halfBand.js';

export const OVERSAMPLING = 4;

/** Takes one channel up to four times the rate, in `samples`, and back. */
export class Oversampler {
  constructor() {
    this.doubled = new Float64Array(2 * CONTROL_FRAMES);
    this.samples = new Float64Array(OVERSAMPLING * CONTROL_FRAMES);
    this.firstUp = new HalfBand();
    this.secondUp = new HalfBand();
    this.firstDown = new HalfBand();
    this.secondDown = new HalfBand();
  }

  read(input, from, to) {
    this.firstUp.upsample(input, this.doubled, from, to);
    this.secondUp.upsample(this.doubled, this.samples, 2 * from, 2 * to);
  }

  write(output, from, to) {
    this.firstDown.downsample(this.samples, this.doubled, 2 * from, 2 * to);
    this.secondDown.downsample(this.doubled, output, from, to);
  }
}
