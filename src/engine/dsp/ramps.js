/**
 * Values that move in straight lines from one control point to the next. Write `target`, call
 * `aim`, and add `step` to `value` at each frame. Typed arrays keep V8 from boxing the numbers.
 */
export class Ramps {
  constructor(count) {
    this.value = new Float64Array(count);
    this.step = new Float64Array(count);
    this.target = new Float64Array(count);
  }

  /** Reaches the targets after `frames`, or at once if `jump`. */
  aim(frames, jump) {
    const { value, step, target } = this;
    const perFrame = 1 / frames;
    for (let index = 0; index < value.length; index++) {
      const distance = target[index] - value[index];
      // Landing exactly lets a loop see that a level is zero, and skip its work.
      if (jump || Math.abs(distance) < 1e-12) {
        value[index] = target[index];
        step[index] = 0;
      } else {
        step[index] = distance * perFrame;
      }
    }
  }
}
