import { complex, divide, polynomial } from '../../dsp/complex.js';
import { FeedbackLoop } from './feedbackLoop.js';
import { SIGNALS } from '../scratch.js';

const signals = SIGNALS;

const BASS_MAKE_UP = 0.55;

/**
 * The diode ladder of acid basslines. Its four stages are not buffered, so each loads the one
 * before it. That spreads the poles: a gentle slope that starts early, and a rubbery resonance.
 */
export class DiodeFilter {
  constructor(sampleRate) {
    this.radiansPerHz = Math.PI / sampleRate;
    this.warped = 1;
    this.loop = new FeedbackLoop(17);
    // The share of its own state that each stage keeps.
    this.keeps = new Float64Array(4);
    this.feedback = 0;
    this.inputGain = 0;
    this.states = new Float64Array(4);
  }

  reset() {
    this.states.fill(0);
    this.loop.reset();
  }

  /** The coefficients only describe a stable ladder as a set, so they step and are not ramped. */
  update(settings) {
    const { loop, keeps } = this;
    // This ladder rings half an octave below its stages' corner, so they are tuned that far up.
    const warped = Math.SQRT2 * Math.tan(settings.cutoffHz * this.radiansPerHz);
    const half = warped / 2;
    this.warped = warped;
    loop.update(this, settings);
    this.states[0] += 4 * loop.kick;
    keeps[3] = 1 / (1 + warped);
    keeps[2] = 1 / (1 + warped - half * half * keeps[3]);
    keeps[1] = 1 / (1 + warped - half * half * keeps[2]);
    keeps[0] = 1 / (1 + warped - warped * half * keeps[1]);
    const through = warped * half * half * half * keeps[0] * keeps[1] * keeps[2] * keeps[3];
    const solved = 1 / (1 + loop.gain * through);
    this.feedback = loop.gain * solved;
    this.inputGain = (1 + BASS_MAKE_UP * loop.gain) * solved;
  }

  process(frames) {
    const { states, keeps, feedback, inputGain } = this;
    const half = this.warped / 2;
    const keep1 = keeps[0];
    const keep2 = keeps[1];
    const keep3 = keeps[2];
    const keep4 = keeps[3];
    const follow1 = 2 * half * keep1;
    const follow2 = half * keep2;
    const follow3 = half * keep3;
    const follow4 = half * keep4;

    const through2 = follow2 * follow1;
    const through3 = follow3 * through2;
    const through4 = follow4 * through3;
    let state1 = states[0];
    let state2 = states[1];
    let state3 = states[2];
    let state4 = states[3];
    let { energy } = this.loop;
    for (let frame = 0; frame < frames; frame++) {
      // Each stage's load is carried back up the ladder, and the outputs then follow down it.
      const load4 = keep4 * state4;
      const load3 = keep3 * state3 + follow3 * load4;
      const load2 = keep2 * state2 + follow2 * load3;
      const free1 = keep1 * state1 + follow1 * load2;
      const free2 = follow2 * free1 + load2;
      const free3 = follow3 * free2 + load3;
      const free4 = follow4 * free3 + load4;
      const input = inputGain * signals[frame] - feedback * free4;
      const output = through4 * input + free4;
      state1 = 2 * follow1 * input + (free1 + free1 - state1);
      state2 = 2 * through2 * input + (free2 + free2 - state2);
      state3 = 2 * through3 * input + (free3 + free3 - state3);
      state4 = 2 * through4 * input + (free4 + free4 - state4);
      signals[frame] = output;
      energy += output * output;
    }
    states[0] = state1;
    states[1] = state2;
    states[2] = state3;
    states[3] = state4;
    this.loop.energy = energy;
    this.loop.frames += frames;
  }

  response(hz) {
    const { gain } = this.loop;
    const s = complex(0, Math.tan(hz * this.radiansPerHz) / this.warped);
    return divide(complex(1 + BASS_MAKE_UP * gain), polynomial([8, 32, 40, 16, 1 + gain], s));
  }
}
