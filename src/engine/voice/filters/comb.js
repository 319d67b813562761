import { add, complex, divide } from '../../dsp/complex.js';
import { Ramp } from '../../dsp/ramp.js';
import { SIGNALS } from '../scratch.js';

const signals = SIGNALS;

const LOWEST_HZ = 20;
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
    this.delay = new Ramp();
    this.feedback = new Ramp();
    this.inputGain = new Ramp();
  }

  reset() {
    this.line.fill(0);
  }

  update({ cutoffHz, resonance }, timing, jump) {
    const loss = 0.5 * Math.exp(-LOSS_RANGE_NEPERS * resonance);
    this.delay.target = this.sampleRate / cutoffHz;
    this.feedback.target = 1 - loss;
    this.inputGain.target = 0.8 * Math.sqrt(loss);
    this.delay.aim(timing, jump);
    this.feedback.aim(timing, jump);
    this.inputGain.aim(timing, jump);
  }

  process(from, to) {
    const { line } = this;
    const mask = line.length - 1;
    const delayStep = this.delay.step;
    const feedbackStep = this.feedback.step;
    const inputStep = this.inputGain.step;
    let delay = this.delay.value;
    let feedback = this.feedback.value;
    let inputGain = this.inputGain.value;
    let { writeIndex } = this;
    for (let frame = from | 0; frame < to; frame++) {
      const wholeFrames = delay | 0;
      const newer = line[(writeIndex - wholeFrames) & mask];
      const older = line[(writeIndex - wholeFrames - 1) & mask];
      let sample =
        inputGain * signals[frame] + feedback * (newer + (delay - wholeFrames) * (older - newer));
      const excess = Math.abs(sample) - KNEE;
      if (excess > 0) sample *= (KNEE + excess / (1 + excess)) / (KNEE + excess);
      line[writeIndex] = sample;
      signals[frame] = sample;
      writeIndex = (writeIndex + 1) & mask;
      delay += delayStep;
      feedback += feedbackStep;
      inputGain += inputStep;
    }
    this.delay.value = delay;
    this.feedback.value = feedback;
    this.inputGain.value = inputGain;
    this.writeIndex = writeIndex;
  }

  response(hz) {
    const [delay, feedback, inputGain] = [this.delay, this.feedback, this.inputGain].map(
      (ramp) => ramp.target
    );
    const radiansPerFrame = (2 * Math.PI * hz) / this.sampleRate;
    const tap = (frames, gain) =>
      complex(
        gain * Math.cos(radiansPerFrame * frames),
        -gain * Math.sin(radiansPerFrame * frames)
      );
    // Reading between two samples dulls the loop, so the highest teeth are the shortest.
    const wholeFrames = Math.floor(delay);
    const share = delay - wholeFrames;
    const taps = [
      tap(wholeFrames, feedback * (share - 1)),
      tap(wholeFrames + 1, -feedback * share),
    ];
    return divide(complex(inputGain), taps.reduce(add, complex(1)));
  }
}
