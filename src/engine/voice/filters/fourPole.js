import { complex, divide, polynomial } from '../../dsp/complex.js';
import { SIGNALS } from '../scratch.js';
import { FeedbackLoop } from './feedbackLoop.js';
import { TwoPole } from './twoPole.js';

const signals = SIGNALS;

/**
 * Four one-pole stages inside a zero-delay feedback loop, wired as a `circuit`, which has:
 *   chain            its stages' input over their output, as a polynomial in u = 1 + s
 *   oscillatingGain  the feedback at which it rings by itself
 *   bassMakeUp       the share given back of the bass that resonance takes away
 *   cornerRatio      the stages' corner, over the frequency at which it rings
 *
 * The closed loop is run as its two pairs of poles, one that rings and one that is damped. That
 * has the same response as solving the stages at each sample, in half the time.
 */
export class FourPoleFilter {
  constructor(sampleRate, circuit) {
    this.radiansPerHz = Math.PI / sampleRate;
    this.circuit = circuit;
    this.loop = new FeedbackLoop(circuit.oscillatingGain);
    this.warped = 1;
    this.targetWarped = 1;
    this.factoredGain = -1;
    this.inputGain = 1;
    this.ringing = new TwoPole();
    this.damped = new TwoPole();
    // Each pair's frequency, over the stages' corner.
    this.ringingRatio = 1;
    this.dampedRatio = 1;
  }

  reset() {
    this.ringing.reset();
    this.damped.reset();
    this.loop.reset();
  }

  update(settings) {
    const { circuit, loop } = this;
    this.targetWarped = circuit.cornerRatio * Math.tan(settings.cutoffHz * this.radiansPerHz);
    loop.update(this, settings);
    this.ringing.band += loop.kick;
    if (loop.gain !== this.factoredGain) this.factor();
  }

  /** Splits the chain plus the feedback into (u² − spread u + product)(u² + spread u + product). */
  factor() {
    const { chain, bassMakeUp } = this.circuit;
    const { gain } = this.loop;
    const product = Math.sqrt((chain.constant + gain) / chain.quartic);
    const spread = Math.sqrt(2 * product - chain.quadratic / chain.quartic);
    this.ringingRatio = Math.sqrt(1 - spread + product);
    this.dampedRatio = Math.sqrt(1 + spread + product);
    this.ringing.damping = (2 - spread) / this.ringingRatio;
    this.damped.damping = (2 + spread) / this.dampedRatio;
    this.inputGain = (1 + bassMakeUp * gain) / (1 + gain);
    this.factoredGain = gain;
  }

  retune({ share }) {
    const { ringing, damped } = this;
    this.warped += share * (this.targetWarped - this.warped);
    ringing.warped = this.warped * this.ringingRatio;
    damped.warped = this.warped * this.dampedRatio;
    ringing.design();
    damped.design();
  }

  process(from, to) {
    const { ringing, damped, loop } = this;
    const { bandKeep: keep1, coupling: coupling1, lowFollow: follow1 } = ringing;
    const { bandKeep: keep2, coupling: coupling2, lowFollow: follow2 } = damped;
    // Each pair passes on the sum of two states, which is twice their mean.
    const inputGain = 0.25 * this.inputGain;
    let { band: band1, low: low1 } = ringing;
    let { band: band2, low: low2 } = damped;
    let { energy } = loop;
    for (let frame = from; frame < to; frame++) {
      const error1 = inputGain * signals[frame] - low1;
      const next1 = low1 + coupling1 * band1 + follow1 * error1;
      band1 = keep1 * band1 + coupling1 * error1;
      const error2 = low1 + next1 - low2;
      const next2 = low2 + coupling2 * band2 + follow2 * error2;
      band2 = keep2 * band2 + coupling2 * error2;
      const output = low2 + next2;
      signals[frame] = output;
      energy += output * output;
      low1 = next1;
      low2 = next2;
    }
    ringing.band = band1;
    ringing.low = low1;
    damped.band = band2;
    damped.low = low2;
    loop.energy = energy;
    loop.frames += to - from;
  }

  response(hz) {
    const { bassMakeUp, chain } = this.circuit;
    const { gain } = this.loop;
    const u = complex(1, Math.tan(hz * this.radiansPerHz) / this.warped);
    const closedLoop = [chain.quartic, 0, chain.quadratic, 0, chain.constant + gain];
    return divide(complex(1 + bassMakeUp * gain), polynomial(closedLoop, u));
  }
}
