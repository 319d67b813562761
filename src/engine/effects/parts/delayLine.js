/** Cubic Hermite interpolation at a positive `position`. It reaches two samples ahead. */
export function readCubic(samples, mask, position) {
  const whole = position | 0;
  const fraction = position - whole;
  const before = samples[(whole - 1) & mask];
  const here = samples[whole & mask];
  const next = samples[(whole + 1) & mask];
  const after = samples[(whole + 2) & mask];
  const slope = 0.5 * (next - before);
  const cubic = 1.5 * (here - next) + 0.5 * (after - before);
  const square = next - here - slope - cubic;
  return ((cubic * fraction + square) * fraction + slope) * fraction + here;
}

/** The shortest delay that readCubic() can serve. */
export const MIN_DELAY_FRAMES = 3;

/**
 * One channel of delay. Delays are PeriodRamps, in frames. A line that is read before it is written, as
 * in a feedback loop, needs a delay of a control period plus MIN_DELAY_FRAMES.
 */
export class DelayLine {
  constructor(context, maxMs) {
    this.context = context;
    this.samples = context.lendMemory(maxMs);
    this.mask = this.samples.length - 1;
  }

  /** Where frame 0 of this period is written, one lap on so that earlier positions stay positive. */
  origin() {
    return (this.context.frame & this.mask) + this.mask + 1;
  }

  write(input, from, to) {
    const { samples, mask } = this;
    const origin = this.origin();
    for (let i = from; i < to; i++) samples[(origin + i) & mask] = input[i];
  }

  read(output, delay, from, to) {
    const { samples, mask } = this;
    const start = this.origin() - delay.start;
    const speed = 1 - delay.step;
    if (speed === 1 && start === (start | 0)) {
      const whole = start | 0;
      for (let i = from; i < to; i++) output[i] = samples[(whole + i) & mask];
      return;
    }
    for (let i = from; i < to; i++) output[i] = readCubic(samples, mask, start + speed * i);
  }

  /** Like read(), but scaled by a PeriodRamp and added to `output`. */
  addTo(output, delay, gain, from, to) {
    const { samples, mask } = this;
    const start = this.origin() - delay.start;
    const speed = 1 - delay.step;
    const { start: gainStart, step: gainStep } = gain;
    if (speed === 1 && start === (start | 0)) {
      const whole = start | 0;
      for (let i = from; i < to; i++) {
        output[i] += (gainStart + gainStep * i) * samples[(whole + i) & mask];
      }
      return;
    }
    for (let i = from; i < to; i++) {
      output[i] += (gainStart + gainStep * i) * readCubic(samples, mask, start + speed * i);
    }
  }
}
