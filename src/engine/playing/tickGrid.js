/** Where a pattern's ticks fall, in beats. Odd ticks are late by `swing` of a division. */
export class TickGrid {
  constructor() {
    this.originBeat = 0;
    this.divisionBeats = 0.25;
    this.swing = 0.0;
  }

  startOf(tick) {
    return this.originBeat + (tick + (tick & 1) * this.swing) * this.divisionBeats;
  }

  /** The first tick that starts at or after `beat`. */
  firstFrom(beat) {
    let tick = Math.floor((beat - this.originBeat) / this.divisionBeats) - 1;
    while (this.startOf(tick) < beat) tick++;
    return tick;
  }

  nearestTo(beat) {
    const after = this.firstFrom(beat);
    return this.startOf(after) - beat < beat - this.startOf(after - 1) ? after : after - 1;
  }

  /** Shifts the whole grid so that `tick` starts at `beat`. */
  pin(tick, beat) {
    this.originBeat += beat - this.startOf(tick);
  }
}
