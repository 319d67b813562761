import { CONTROL_FRAMES } from '../../dsp/rates.js';
import { DECAY_EXPONENT } from './decay.js';
import { MIN_DELAY_FRAMES } from './delayLine.js';
import { ReverbBranch } from './reverbBranch.js';

// No two lengths are in a simple ratio, so that the resonances spread evenly.
const LINE_SHARES = [0.331, 0.409, 0.467, 0.563, 0.641, 0.757, 0.863, 1];
const ALL_PASS_SHARES = [0.173, 0.097, 0.151, 0.071, 0.131, 0.083, 0.113, 0.059];
const SWAY_HZ = [0.53, 0.71, 0.37, 0.89, 0.61, 0.43, 0.97, 0.79];
const ALL_PASS_GAIN = 0.6;
/** Longer paths would make a short decay fall in steps. */
const LONGEST_PATH_PER_DECAY = 0.18;
const HADAMARD_SCALE = Math.sqrt(1 / 8);

// Scratch for the branches' outputs. As constants, V8 needn't check them at every sample.
const outputs = LINE_SHARES.map(() => new Float64Array(CONTROL_FRAMES));
const [b0, b1, b2, b3, b4, b5, b6, b7] = outputs;

/**
 * A reverb tail: eight branches that all feed each other through a Hadamard matrix.
 * Set `decayMs`, `dampingHz`, `scale` (up to 1, of the lengths) and `swayMs`, then call control().
 */
export class FeedbackNetwork {
  constructor(context, longestMs, maxSwayMs) {
    this.framesPerMs = context.framesPerMs;
    this.longestFrames = longestMs * context.framesPerMs;
    const swayRoomMs = 1.1 * maxSwayMs;
    // The branches are read a whole period before they are written, even the shortest at full sway.
    this.leastPathFrames =
      (CONTROL_FRAMES + MIN_DELAY_FRAMES + swayRoomMs * context.framesPerMs) / LINE_SHARES[0];
    this.branches = LINE_SHARES.map(
      (share, index) =>
        new ReverbBranch(
          context,
          share * longestMs + swayRoomMs,
          ALL_PASS_SHARES[index] * longestMs,
          index % 2 === 0 ? ALL_PASS_GAIN : -ALL_PASS_GAIN,
          SWAY_HZ[index],
          outputs[index]
        )
    );
    this.inputGain = context.createRamp();
    this.outputGain = context.createRamp();

    this.decayMs = 0;
    this.dampingHz = 0;
    this.scale = 1;
    this.swayMs = maxSwayMs;
    this.tunedDecayMs = 0;
    this.tunedDampingHz = 0;
    this.tunedScale = 0;
  }

  control() {
    const { branches } = this;
    const isTuned =
      this.decayMs === this.tunedDecayMs &&
      this.dampingHz === this.tunedDampingHz &&
      this.scale === this.tunedScale;
    if (!isTuned) this.tune();
    for (let index = 0; index < branches.length; index++) {
      branches[index].swayFrames = this.swayMs * this.framesPerMs;
      branches[index].control();
    }
  }

  tune() {
    const { branches } = this;
    this.tunedDecayMs = this.decayMs;
    this.tunedDampingHz = this.dampingHz;
    this.tunedScale = this.scale;
    const exponentPerFrame = DECAY_EXPONENT / (this.decayMs * this.framesPerMs);
    const longestFrames = Math.min(
      this.longestFrames,
      LONGEST_PATH_PER_DECAY * this.decayMs * this.framesPerMs
    );
    const pathFrames = Math.max(this.leastPathFrames, longestFrames * this.scale);
    let keptPower = 0;
    for (let index = 0; index < branches.length; index++) {
      const branch = branches[index];
      branch.frames = LINE_SHARES[index] * pathFrames;
      branch.tune(this);
      keptPower += Math.exp(2 * exponentPerFrame * (branch.frames + branch.allPass.frames)) / 8;
    }
    // A held sound builds up to its own loudness, whatever the decay.
    this.inputGain.target = Math.sqrt(1 - keptPower);
    this.outputGain.target = 1 / Math.sqrt(keptPower);
  }

  /** Replaces the input with the tail. */
  process(left, right, from, to) {
    const { branches } = this;
    for (let index = 0; index < branches.length; index++) branches[index].read(from, to);

    const { start: gainStart, step: gainStep } = this.inputGain;
    const { start: levelStart, step: levelStep } = this.outputGain;
    for (let i = from; i < to; i++) {
      const sum01 = b0[i] + b1[i];
      const gap01 = b0[i] - b1[i];
      const sum23 = b2[i] + b3[i];
      const gap23 = b2[i] - b3[i];
      const sum45 = b4[i] + b5[i];
      const gap45 = b4[i] - b5[i];
      const sum67 = b6[i] + b7[i];
      const gap67 = b6[i] - b7[i];
      const low0 = HADAMARD_SCALE * (sum01 + sum23);
      const low1 = HADAMARD_SCALE * (gap01 + gap23);
      const low2 = HADAMARD_SCALE * (sum01 - sum23);
      const low3 = HADAMARD_SCALE * (gap01 - gap23);
      const high0 = HADAMARD_SCALE * (sum45 + sum67);
      const high1 = HADAMARD_SCALE * (gap45 + gap67);
      const high2 = HADAMARD_SCALE * (sum45 - sum67);
      const high3 = HADAMARD_SCALE * (gap45 - gap67);

      const gain = gainStart + gainStep * i;
      const inLeft = gain * left[i];
      const inRight = gain * right[i];
      // Two rows of the matrix are uncorrelated, and each hears every branch.
      const level = levelStart + levelStep * i;
      left[i] = level * (low1 - high1);
      right[i] = level * (low2 + high2);
      // The rows are rotated by three, so that no branch's own echo keeps its sign and place.
      b3[i] = low0 + high0 + inLeft;
      b4[i] = low1 + high1 - inLeft;
      b5[i] = low2 + high2 + inRight;
      b6[i] = low3 + high3 - inRight;
      b7[i] = low0 - high0 + inLeft;
      b0[i] = low1 - high1 + inLeft;
      b1[i] = low2 - high2 + inRight;
      b2[i] = low3 - high3 + inRight;
    }

    for (let index = 0; index < branches.length; index++) {
      branches[index].line.write(outputs[index], from, to);
    }
  }
}
