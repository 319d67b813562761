const TURN = 2 * Math.PI;

/** A phase, in radians, that turns at `hz`. It advances once per control period. */
export class Lfo {
  constructor(context, hz = 1, phase = 0) {
    this.radiansPerHz = TURN * context.periodSeconds;
    this.hz = hz;
    this.phase = phase;
  }

  advance() {
    const phase = this.phase + this.hz * this.radiansPerHz;
    this.phase = phase >= TURN ? phase - TURN : phase;
  }
}
