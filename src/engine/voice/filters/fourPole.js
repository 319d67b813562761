import { add, complex, divide, polynomial } from '../../dsp/complex.js';
import { Ramp } from '../../dsp/ramp.js';
import { SIGNALS } from '../scratch.js';
import { FeedbackLoop } from './feedbackLoop.js';
import { TwoPole } from './twoPole.js';

const signals = SIGNALS;

// A cutoff that moves by less than this share can step there, with its buzz 80 dB down.
const LARGEST_STEP = 0.002;
// Half of the excess feedback has given way at this output power.
const KNEE_POWER = 2 / 3;
// The output's square is smoothed twice, first at this speed, as its top ripple would fold back.
const SQUARE_FOLLOWING = 1 / 6;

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
    const steps = jump || (isNear && !refactors && !loop.isNeeded);
    this.isSteady = steps && !loop.isNeeded;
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
    if (this.isSteady) this.processSteady(from, to);
    else this.processMoving(from, to);
  }

  /** The commonest case, with no ramps and no outer loop, in half the time. */
  processSteady(from, to) {
    const { ringing, damped } = this;
    const keep1 = ringing.bandKeep.value;
    const coupling1 = ringing.coupling.value;
    const follow1 = ringing.lowFollow.value;
    const keep2 = damped.bandKeep.value;
    const coupling2 = damped.coupling.value;
    const follow2 = damped.lowFollow.value;
    // Each pair passes on the sum of two states, which is twice their mean.
    const inputGain = 0.25 * this.inputGain.value;
    let { band: band1, low: low1 } = ringing;
    let { band: band2, low: low2 } = damped;
    for (let frame = from | 0; frame < to; frame++) {
      const error1 = inputGain * signals[frame] - low1;
      const next1 = low1 + coupling1 * band1 + follow1 * error1;
      band1 = keep1 * band1 + coupling1 * error1;
      const error2 = low1 + next1 - low2;
      const next2 = low2 + coupling2 * band2 + follow2 * error2;
      band2 = keep2 * band2 + coupling2 * error2;
      signals[frame] = low2 + next2;
      low1 = next1;
      low2 = next2;
    }
    ringing.band = band1;
    ringing.low = low1;
    damped.band = band2;
    damped.low = low2;
  }

  processMoving(from, to) {
    const { ringing, damped, loop } = this;
    const isLooped = loop.isNeeded === true;
    const { bassFollowing, powerFollowing } = loop;
    const { bassMakeUp } = this.circuit;
    const perLostBass = 1 / (1 - bassMakeUp);
    const keepStep1 = ringing.bandKeep.step;
    const couplingStep1 = ringing.coupling.step;
    const followStep1 = ringing.lowFollow.step;
    const keepStep2 = damped.bandKeep.step;
    const couplingStep2 = damped.coupling.step;
    const followStep2 = damped.lowFollow.step;
    const inputStep = this.inputGain.step;
    let keep1 = ringing.bandKeep.value;
    let coupling1 = ringing.coupling.value;
    let follow1 = ringing.lowFollow.value;
    let keep2 = damped.bandKeep.value;
    let coupling2 = damped.coupling.value;
    let follow2 = damped.lowFollow.value;
    let inputGain = this.inputGain.value;
    let { band: band1, low: low1 } = ringing;
    let { band: band2, low: low2 } = damped;
    for (let frame = from | 0; frame < to; frame++) {
      let input = inputGain * signals[frame];
      if (isLooped) {
        const { excess, squelch, square, power, bass } = loop;
        const extra = (excess.value * KNEE_POWER) / (KNEE_POWER + power);
        const bassGain = squelch.value * ((1 - inputGain) * perLostBass + extra);
        const loopGain = extra - bassGain * bassFollowing;
        input -= bassGain * (1 - bassFollowing) * bass;
        // The output is coasting + through × input, which lets the loop be solved with no delay.
        const coasting1 = (2 - follow1) * low1 + coupling1 * band1;
        const coasting = (2 - follow2) * low2 + coupling2 * band2 + follow2 * coasting1;
        const through = 0.25 * follow1 * follow2;
        const wanted = bassMakeUp * signals[frame];
        const shortfall = (wanted - coasting - through * input) * (1 / (1 + through * loopGain));
        input += loopGain * shortfall;
        loop.bass = bass + 2 * bassFollowing * (shortfall - bass);
        const output = wanted - shortfall;
        loop.square = square + SQUARE_FOLLOWING * (output * output - square);
        loop.power = power + powerFollowing * (square - power);
        excess.value += excess.step;
        squelch.value += squelch.step;
      }
      const error1 = 0.25 * input - low1;
      const next1 = low1 + coupling1 * band1 + follow1 * error1;
      band1 = keep1 * band1 + coupling1 * error1;
      const error2 = low1 + next1 - low2;
      const next2 = low2 + coupling2 * band2 + follow2 * error2;
      band2 = keep2 * band2 + coupling2 * error2;
      signals[frame] = low2 + next2;
      low1 = next1;
      low2 = next2;
      keep1 += keepStep1;
      coupling1 += couplingStep1;
      follow1 += followStep1;
      keep2 += keepStep2;
      coupling2 += couplingStep2;
      follow2 += followStep2;
      inputGain += inputStep;
    }
    ringing.bandKeep.value = keep1;
    ringing.coupling.value = coupling1;
    ringing.lowFollow.value = follow1;
    damped.bandKeep.value = keep2;
    damped.coupling.value = coupling2;
    damped.lowFollow.value = follow2;
    this.inputGain.value = inputGain;
    ringing.band = band1;
    ringing.low = low1;
    damped.band = band2;
    damped.low = low2;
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
