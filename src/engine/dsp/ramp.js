/**
 * A value that moves in a straight line from one control point to the next. Set `target`, call
 * `aim`, and add `step` to `value` at each frame.
 */
export class Ramp {
  constructor() {
    this.value = 0;
    this.step = 0;
    this.target = 0;
  }

  /** Reaches the target at the next control point, or at once if `jump`. */
  aim(timing, jump) {
    const distance = this.target - this.value;
    // Landing exactly lets a loop see that a level is zero, and skip its work.
    if (jump || Math.abs(distance) < 1e-12) {
      this.value = this.target;
      this.step = 0;
    } else {
      this.step = distance * timing.perFrame;
    }
  }
}
