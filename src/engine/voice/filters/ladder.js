import { complex, divide, polynomial } from '../../dsp/complex.js';
import { Ramp } from '../../dsp/ramp.js';
import { FeedbackLoop } from './feedbackLoop.js';
import { SIGNALS } from '../scratch.js';

const signals = SIGNALS;

// Resonance thins a ladder's bass. This much of the loss is given back.
const BASS_MAKE_UP = 0.5;

/** The transistor ladder: four buffered one-pole stages in a zero-delay feedback loop. */
export class LadderFilter {
  constructor(sampleRate) {
    this.radiansPerHz = Math.PI / sampleRate;
    this.warped = 1;
    this.loop = new FeedbackLoop(4);
    this.follow = new Ramp();
    this.feedback = new Ramp();
    this.inputGain = new Ramp();
    this.states = new Float64Array(4);
  }

  reset() {
    this.states.fill(0);
    this.loop.reset();
  }

  update(settings, timing, jump) {
    const { loop } = this;
    this.warped = Math.tan(settings.cutoffHz * this.radiansPerHz);
    loop.update(this, settings);
    this.states[0] += loop.kick;
    const follow = this.warped / (1 + this.warped);
    const solved = 1 / (1 + loop.gain * follow * follow * follow * follow);
    this.follow.target = follow;
    this.feedback.target = loop.gain * solved;
    this.inputGain.target = (1 + BASS_MAKE_UP * loop.gain) * solved;
    this.follow.aim(timing, jump);
    this.feedback.aim(timing, jump);
    this.inputGain.aim(timing, jump);
  }

  process(frames) {
    const { states } = this;
    const followStep = this.follow.step;
    const feedbackStep = this.feedback.step;
    const inputStep = this.inputGain.step;
    let follow = this.follow.value;
    let feedback = this.feedback.value;
    let inputGain = this.inputGain.value;
    let state1 = states[0];
    let state2 = states[1];
    let state3 = states[2];
    let state4 = states[3];
    let { energy } = this.loop;
    for (let frame = 0; frame < frames; frame++) {
      // What each stage would put out with no input, from which the loop is solved.
      const keep = 1 - follow;
      const follow2 = follow * follow;
      const free1 = keep * state1;
      const free2 = follow * free1 + keep * state2;
      const own3 = keep * state3;
      const free3 = follow * free2 + own3;
      const free4 = follow2 * free2 + (follow * own3 + keep * state4);
      const input = inputGain * signals[frame] - feedback * free4;
      const output = follow2 * follow2 * input + free4;
      const twice = input + input;
      state1 = follow * twice + (free1 + free1 - state1);
      state2 = follow2 * twice + (free2 + free2 - state2);
      state3 = follow2 * follow * twice + (free3 + free3 - state3);
      state4 = output + output - state4;
      signals[frame] = output;
      energy += output * output;
      follow += followStep;
      feedback += feedbackStep;
      inputGain += inputStep;
    }
    this.follow.value = follow;
    this.feedback.value = feedback;
    this.inputGain.value = inputGain;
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
    return divide(complex(1 + BASS_MAKE_UP * gain), polynomial([1, 4, 6, 4, 1 + gain], s));
  }
}
