// An elliptic half-band low-pass as two chains of two all-passes: 70 dB down from 0.3 of the
// higher rate, with about one frame of delay.
const EVEN_FIRST = 0.07986642623635751;
const EVEN_SECOND = 0.5453236510711322;
const ODD_FIRST = 0.28382934487410993;
const ODD_SECOND = 0.8344118914807379;

/** Doubles or halves one channel's rate. `from` and `to` count frames at the lower rate. */
export class HalfBand {
  constructor() {
    this.states = new Float64Array(4);
  }

  upsample(input, output, from, to) {
    for (let i = from; i < to; i++) {
      output[2 * i] = input[i];
      output[2 * i + 1] = input[i];
    }
    this.filterPairs(output, 0, from, to);
  }

  /** Uses up `input`. */
  downsample(input, output, from, to) {
    this.filterPairs(input, 1, from, to);
    for (let i = from; i < to; i++) output[i] = 0.5 * (input[2 * i] + input[2 * i + 1]);
  }

  filterPairs(buffer, evenOffset, from, to) {
    const { states } = this;
    const oddOffset = 1 - evenOffset;
    let evenFirst = states[0];
    let evenSecond = states[1];
    let oddFirst = states[2];
    let oddSecond = states[3];
    for (let i = 2 * from; i < 2 * to; i += 2) {
      const even = buffer[i + evenOffset];
      const odd = buffer[i + oddOffset];
      const evenMiddle = EVEN_FIRST * even + evenFirst;
      const oddMiddle = ODD_FIRST * odd + oddFirst;
      const evenOut = EVEN_SECOND * evenMiddle + evenSecond;
      const oddOut = ODD_SECOND * oddMiddle + oddSecond;
      evenFirst = even - EVEN_FIRST * evenMiddle;
      oddFirst = odd - ODD_FIRST * oddMiddle;
      evenSecond = evenMiddle - EVEN_SECOND * evenOut;
      oddSecond = oddMiddle - ODD_SECOND * oddOut;
      buffer[i + evenOffset] = evenOut;
      buffer[i + oddOffset] = oddOut;
    }
    states[0] = evenFirst;
    states[1] = evenSecond;
    states[2] = oddFirst;
    states[3] = oddSecond;
  }
}
