import { OVERSAMPLED } from '../../dsp/halfBand.js';
import { SIGNALS } from '../scratch.js';

const signals = SIGNALS;
const doubled = OVERSAMPLED;

const EDGE_HZ = 17000;
const HIGHEST_EDGE_SHARE = 0.386;
// A four-pole elliptic low-pass whose edge is at 1, with 0.1 dB of ripple. At 44.1 and 48 kHz it
// is 35 dB down from 20 kHz.
const WIDE_SECTION = { zero: 4.10551885, pole: 0.88986777, damping: 1.53623106 };
const SHARP_SECTION = { zero: 1.8271407, pole: 1.13061454, damping: 0.34843771 };

/** A biquad by the bilinear transform. Its numerator is `outer`, `inner`, `outer`. */
function designSection({ zero, pole, damping }, warpedEdge) {
  const zeroSquared = (zero * warpedEdge) ** 2;
  const poleSquared = (pole * warpedEdge) ** 2;
  const width = damping * pole * warpedEdge;
  const scale = 1 / (1 + width + poleSquared);
  const gain = (scale * poleSquared) / zeroSquared;
  return {
    outer: gain * (zeroSquared + 1),
    inner: gain * 2 * (zeroSquared - 1),
    back: scale * 2 * (poleSquared - 1),
    furtherBack: scale * (1 - width + poleSquared),
    next: 0,
    afterNext: 0,
  };
}

/**
 * Oscillators leave aliases above 20 kHz, where nobody hears them until a drive mixes them down
 * among the harmonics. This takes them out first.
 */
export class BandLimit {
  constructor(sampleRate) {
    const warpedEdge = Math.tan(Math.PI * Math.min(EDGE_HZ / sampleRate, HIGHEST_EDGE_SHARE));
    this.wide = designSection(WIDE_SECTION, warpedEdge);
    this.sharp = designSection(SHARP_SECTION, warpedEdge);
  }

  reset() {
    this.wide.next = this.wide.afterNext = this.sharp.next = this.sharp.afterNext = 0;
  }

  /** Filters the voice's signal into `OVERSAMPLED`, each frame twice, ready to be interpolated. */
  process(frames) {
    const { wide, sharp } = this;
    const { outer: outer1, inner: inner1, back: back1, furtherBack: furtherBack1 } = wide;
    const { outer: outer2, inner: inner2, back: back2, furtherBack: furtherBack2 } = sharp;
    let { next: next1, afterNext: afterNext1 } = wide;
    let { next: next2, afterNext: afterNext2 } = sharp;
    for (let frame = 0; frame < frames; frame++) {
      const input = signals[frame];
      const middle = outer1 * input + next1;
      const output = outer2 * middle + next2;
      next1 = inner1 * input + afterNext1 - back1 * middle;
      next2 = inner2 * middle + afterNext2 - back2 * output;
      afterNext1 = outer1 * input - furtherBack1 * middle;
      afterNext2 = outer2 * middle - furtherBack2 * output;
      doubled[2 * frame] = output;
      doubled[2 * frame + 1] = output;
    }
    wide.next = next1;
    wide.afterNext = afterNext1;
    sharp.next = next2;
    sharp.afterNext = afterNext2;
  }
}
