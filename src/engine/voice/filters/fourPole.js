import { complex, divide, polynomial } from '../../dsp/complex.js';
import { SIGNALS } from '../scratch.js';
import { FeedbackLoop } from './feedbackLoop.js';

const signals = SIGNALS;
// One sample's step as a matrix: a column for each state, and a last one for the input.
const matrix = new Float64Array(20);

/**
 * Four one-pole stages inside a zero-delay feedback loop, wired as a `circuit`, which has:
 *   oscillatingGain  the feedback at which it rings by itself
 *   bassMakeUp       the share given back of the bass that resonance takes away
 *   cornerRatio      the stages' corner, over the frequency at which it rings
 *   denominator      its response with no feedback: the coefficients of s⁴ down to s
 *   couple(filter)   sets what stage n puts out: `keeps[n]` of its state, `follows[n]` of the
 *                    stage before it, and `loads[n]` of what the stage after it carries back
 */
export class FourPoleFilter {
  constructor(sampleRate, circuit) {
    this.radiansPerHz = Math.PI / sampleRate;
    this.circuit = circuit;
    this.loop = new FeedbackLoop(circuit.oscillatingGain);
    this.warped = 1;
    this.fromWarped = 1;
    this.toWarped = 1;
    this.keeps = new Float64Array(4);
    this.follows = new Float64Array(4);
    this.loads = new Float64Array(3);
    this.states = new Float64Array(4);
  }

  reset() {
    this.states.fill(0);
    this.loop.reset();
  }

  update(settings) {
    const { circuit, loop } = this;
    this.fromWarped = this.warped;
    this.toWarped = circuit.cornerRatio * Math.tan(settings.cutoffHz * this.radiansPerHz);
    this.warped = this.toWarped;
    loop.update(this, settings);
    this.states[0] += loop.kick;
  }

  retune({ shareLeft }) {
    this.warped = this.toWarped + (this.fromWarped - this.toWarped) * shareLeft;
    this.circuit.couple(this);
  }

  /** Solving the loop once per block, as a matrix, leaves each sample few steps from the next. */
  solve() {
    const { keeps, follows, loads } = this;
    const { gain } = this.loop;
    const follow2 = follows[1];
    const follow3 = follows[2];
    const follow4 = follows[3];
    const through1 = follows[0];
    const through2 = through1 * follow2;
    const through3 = through2 * follow3;
    const through4 = through3 * follow4;
    const solved = 1 / (1 + gain * through4);
    for (let column = 0; column < 5; column++) {
      const carried4 = column === 3 ? keeps[3] : 0;
      const carried3 = column === 2 ? keeps[2] : loads[2] * carried4;
      const carried2 = column === 1 ? keeps[1] : loads[1] * carried3;
      // What each stage would put out with no input, from which the loop is solved.
      const free1 = column === 0 ? keeps[0] : loads[0] * carried2;
      const free2 = follow2 * free1 + carried2;
      const free3 = follow3 * free2 + carried3;
      const free4 = follow4 * free3 + carried4;
      const input = solved * (column === 4 ? 1 + this.circuit.bassMakeUp * gain : -gain * free4);
      matrix[4 * column] = 2 * (through1 * input + free1);
      matrix[4 * column + 1] = 2 * (through2 * input + free2);
      matrix[4 * column + 2] = 2 * (through3 * input + free3);
      matrix[4 * column + 3] = 2 * (through4 * input + free4);
      if (column < 4) matrix[5 * column] -= 1;
    }
  }

  process(from, to) {
    this.solve();
    const { states, loop } = this;
    const firstTo1 = matrix[0];
    const firstTo2 = matrix[1];
    const firstTo3 = matrix[2];
    const firstTo4 = matrix[3];
    const secondTo1 = matrix[4];
    const secondTo2 = matrix[5];
    const secondTo3 = matrix[6];
    const secondTo4 = matrix[7];
    const thirdTo1 = matrix[8];
    const thirdTo2 = matrix[9];
    const thirdTo3 = matrix[10];
    const thirdTo4 = matrix[11];
    const fourthTo1 = matrix[12];
    const fourthTo2 = matrix[13];
    const fourthTo3 = matrix[14];
    const fourthTo4 = matrix[15];
    const inputTo1 = matrix[16];
    const inputTo2 = matrix[17];
    const inputTo3 = matrix[18];
    const inputTo4 = matrix[19];
    let first = states[0];
    let second = states[1];
    let third = states[2];
    let fourth = states[3];
    let { energy } = loop;
    for (let frame = from; frame < to; frame++) {
      const sample = signals[frame];
      const next1 =
        inputTo1 * sample +
        firstTo1 * first +
        secondTo1 * second +
        (thirdTo1 * third + fourthTo1 * fourth);
      const next2 =
        inputTo2 * sample +
        firstTo2 * first +
        secondTo2 * second +
        (thirdTo2 * third + fourthTo2 * fourth);
      const next3 =
        inputTo3 * sample +
        firstTo3 * first +
        secondTo3 * second +
        (thirdTo3 * third + fourthTo3 * fourth);
      const next4 =
        inputTo4 * sample +
        firstTo4 * first +
        secondTo4 * second +
        (thirdTo4 * third + fourthTo4 * fourth);
      const output = 0.5 * (fourth + next4);
      signals[frame] = output;
      energy += output * output;
      first = next1;
      second = next2;
      third = next3;
      fourth = next4;
    }
    states[0] = first;
    states[1] = second;
    states[2] = third;
    states[3] = fourth;
    loop.energy = energy;
    loop.frames += to - from;
  }

  response(hz) {
    const { bassMakeUp, denominator } = this.circuit;
    const { gain } = this.loop;
    const s = complex(0, Math.tan(hz * this.radiansPerHz) / this.warped);
    return divide(complex(1 + bassMakeUp * gain), polynomial([...denominator, 1 + gain], s));
  }
}
