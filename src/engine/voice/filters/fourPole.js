import { add, complex, divide, polynomial } from '../../dsp/complex.js';
import { Ramp } from '../../dsp/ramp.js';
import { FeedbackLoop } from './feedbackLoop.js';
import { processMoving, processPlain, processSquelched } from './fourPoleLoops.js';
import { LARGEST_STEP, TwoPole } from './twoPole.js';

/**
 * Four one-pole stages inside a zero-delay feedback loop, wired as a `circuit`, which has:
 *   chain            its stages' input over their output, as a polynomial in u = 1 + s
 *   oscillatingGain  the feedback at which it rings by itself
 *   bassMakeUp       the share given back of the bass that resonance takes away
 *   cornerRatio      the stages' corner, over the frequency at which it rings
 *   squelches        whether its feedback has the high-pass that `squelch` brings in
 *
 * The stages are fed with input + feedback × (bassMakeUp × input − output). With the plain part of
 * the feedback, they are run as two pairs of poles, one that rings and one that is damped. That has
 * the same response as solving the stages at each sample, in half the time.
 */
export class FourPoleFilter {
  constructor(sampleRate, circuit) {
    this.radiansPerHz = Math.PI / sampleRate;
    this.circuit = circuit;
    this.loop = new FeedbackLoop(sampleRate, circuit);
    this.warped = 1;
    this.factoredGain = -1;
    this.isSteady = false;
    this.inputGain = new Ramp();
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

  update(settings, timing, jump) {
    const { loop, ringing, damped } = this;
    const warped = this.circuit.cornerRatio * Math.tan(settings.cutoffHz * this.radiansPerHz);
    const isNear = !jump && timing.onGrid && Math.abs(warped - this.warped) < LARGEST_STEP * warped;
    this.warped = warped;
    loop.update(this, settings, timing, jump);
    const refactors = loop.linearGain !== this.factoredGain;
    if (refactors) this.factor();
    const steps = jump || (isNear && !refactors && loop.isSteady);
    this.isSteady = steps && loop.isSteady;
    ringing.band += loop.kick;
    ringing.warped = warped * this.ringingRatio;
    damped.warped = warped * this.dampedRatio;
    ringing.aim(timing, steps);
    damped.aim(timing, steps);
    this.inputGain.aim(timing, steps);
  }

  /** Splits the chain plus the feedback into (u² − spread u + product)(u² + spread u + product). */
  factor() {
    const { chain, bassMakeUp } = this.circuit;
    const gain = this.loop.linearGain;
    const product = Math.sqrt((chain.constant + gain) / chain.quartic);
    const spread = Math.sqrt(2 * product - chain.quadratic / chain.quartic);
    this.ringingRatio = Math.sqrt(1 - spread + product);
    this.dampedRatio = Math.sqrt(1 + spread + product);
    this.ringing.damping = (2 - spread) / this.ringingRatio;
    this.damped.damping = (2 + spread) / this.dampedRatio;
    this.inputGain.target = (1 + bassMakeUp * gain) / (1 + gain);
    this.factoredGain = gain;
  }

  process(from, to) {
    if (!this.isSteady) processMoving(this, from, to);
    else if (this.loop.isNeeded) processSquelched(this, from, to);
    else processPlain(this, from, to);
  }

  response(hz) {
    const { bassMakeUp, chain } = this.circuit;
    const warpedProbe = Math.tan(hz * this.radiansPerHz);
    const feedback = this.loop.response(warpedProbe);
    const u = complex(1, warpedProbe / this.warped);
    const stages = polynomial([chain.quartic, 0, chain.quadratic, 0, chain.constant], u);
    return divide(polynomial([bassMakeUp, 1], feedback), add(stages, feedback));
  }
}
