/** A smooth random `value` from −1 to 1, with about `hz` turning points a second. */
export class Wander {
  constructor(context, hz) {
    this.random = context.random;
    this.step = hz * context.periodSeconds;
    this.progress = 0;
    this.origin = 0;
    this.goal = context.random.bipolar();
    this.value = 0;
  }

  advance() {
    this.progress += this.step;
    if (this.progress >= 1) {
      this.progress -= 1;
      this.origin = this.goal;
      this.goal = this.random.bipolar();
    }
    const eased = this.progress * this.progress * (3 - 2 * this.progress);
    this.value = this.origin + (this.goal - this.origin) * eased;
  }
}
