/** The level, about that of two notes, whose loudness stays the same at any drive. */
const NOMINAL_LEVEL = 0.17;

/**
 * The soft clip x / √(1 + x²). Each sample is the curve's mean since the last one (antiderivative
 * anti-aliasing). Set `drive`, `bias` and `trim`, then call control().
 */
export class Saturator {
  constructor(context, oversampling = 1) {
    this.context = context;
    this.oversampling = oversampling;
    this.drive = 1;
    this.bias = 0;
    this.trim = 1;
    this.inputGain = context.createRamp();
    this.inputOffset = context.createRamp();
    this.outputOffset = context.createRamp();
    this.outputGain = context.createRamp();
    this.previous = new Float64Array(2);
  }

  control() {
    const { drive, bias } = this;
    const flattening = 1 + bias * bias;
    const level = drive * NOMINAL_LEVEL;
    this.inputGain.target = drive;
    this.inputOffset.target = bias;
    this.outputOffset.target = bias / Math.sqrt(flattening);
    this.outputGain.target = (this.trim * Math.sqrt(flattening + level * level)) / drive;
    if (this.context.jump) {
      this.previous[0] = bias;
      this.previous[1] = bias;
    }
  }

  /** `from` and `to` count frames at the engine's rate, also in oversampled buffers. */
  process(left, right, from, to) {
    const { oversampling, previous } = this;
    const { start: gainStart, step: gainStep } = this.inputGain;
    const { start: biasStart, step: biasStep } = this.inputOffset;
    const { start: restStart, step: restStep } = this.outputOffset;
    const { start: makeUpStart, step: makeUpStep } = this.outputGain;
    const frameShare = 1 / oversampling;
    let lastLeft = previous[0];
    let lastRight = previous[1];
    let lastRootLeft = Math.sqrt(1 + lastLeft * lastLeft);
    let lastRootRight = Math.sqrt(1 + lastRight * lastRight);
    for (let i = from * oversampling; i < to * oversampling; i++) {
      const frame = i * frameShare;
      const gain = gainStart + gainStep * frame;
      const bias = biasStart + biasStep * frame;
      const rest = restStart + restStep * frame;
      const makeUp = makeUpStart + makeUpStep * frame;
      const drivenLeft = gain * left[i] + bias;
      const drivenRight = gain * right[i] + bias;
      const rootLeft = Math.sqrt(1 + drivenLeft * drivenLeft);
      const rootRight = Math.sqrt(1 + drivenRight * drivenRight);
      // The difference quotient of √(1 + x²), in a form that never divides by zero.
      left[i] = makeUp * ((drivenLeft + lastLeft) / (rootLeft + lastRootLeft) - rest);
      right[i] = makeUp * ((drivenRight + lastRight) / (rootRight + lastRootRight) - rest);
      lastLeft = drivenLeft;
      lastRight = drivenRight;
      lastRootLeft = rootLeft;
      lastRootRight = rootRight;
    }
    previous[0] = lastLeft;
    previous[1] = lastRight;
  }
}
