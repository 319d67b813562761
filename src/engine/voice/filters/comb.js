import { complex, divide } from '../../dsp/complex.js';
import { Ramps } from '../../dsp/ramps.js';

const LOWEST_HZ = 20;
const DELAY = 0;
const FEEDBACK = 1;
const INPUT = 2;
// Feedback runs from 0.5 to 0.995.
const LOSS_RANGE_NEPERS = Math.log(100);
// A note in tune with the comb builds up. Past this level the loop starts to give.
const KNEE = 2;

/** A delay of one cycle of the cutoff, fed back: it rings at that pitch and at its harmonics. */
export class CombFilter {
  constructor(sampleRate) {
    this.sampleRate = sampleRate;
    this.line = new Float32Array(2 ** Math.ceil(Math.log2(sampleRate / LOWEST_HZ + 2)));
    this.writeIndex = 0;
    this.coefficients = new Ramps(3);
  }

  reset() {
    this.line.fill(0);
  }

  update({ cutoffHz, resonance }, frames, jump) {
    const { target } = this.coefficients;
    const loss = 0.5 * Math.exp(-LOSS_RANGE_NEPERS * resonance);
    target[DELAY] = this.sampleRate / cutoffHz;
    target[FEEDBACK] = 1 - loss;
    target[INPUT] = 0.8 * Math.sqrt(loss);
    this.coefficients.aim(frames, jump);
  }

  process(buffer, frames) {
    const { line } = this;
    const { value, step } = this.coefficients;
    const mask = line.length - 1;
    const delayStep = step[DELAY];
    const feedbackStep = step[FEEDBACK];
    const inputStep = step[INPUT];
    let delay = value[DELAY];
    let feedback = value[FEEDBACK];
    let inputGain = value[INPUT];
    let { writeIndex } = this;
    for (let frame = 0; frame < frames; frame++) {
      const wholeFrames = delay | 0;
      const newer = line[(writeIndex - wholeFrames) & mask];
      const older = line[(writeIndex - wholeFrames - 1) & mask];
      let sample =
        inputGain * buffer[frame] + feedback * (newer + (delay - wholeFrames) * (older - newer));
      const excess = Math.abs(sample) - KNEE;
      if (excess > 0) sample *= (KNEE + excess / (1 + excess)) / (KNEE + excess);
      line[writeIndex] = sample;
      buffer[frame] = sample;
      writeIndex = (writeIndex + 1) & mask;
      delay += delayStep;
      feedback += feedbackStep;
      inputGain += inputStep;
    }
    value[DELAY] = delay;
    value[FEEDBACK] = feedback;
    value[INPUT] = inputGain;
    this.writeIndex = writeIndex;
  }

  response(hz) {
    const [delay, feedback, inputGain] = this.coefficients.target;
    const angle = (2 * Math.PI * hz * delay) / this.sampleRate;
    return divide(
      complex(inputGain),
      complex(1 - feedback * Math.cos(angle), feedback * Math.sin(angle))
    );
  }
}
