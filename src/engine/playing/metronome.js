import { wrap } from './scales.js';

const BEATS_PER_BAR = 4;

/** The click of real-time recording: each beat of the pattern's grid, with an accent on the bar. */
export class Metronome {
  constructor({ clock, grid, mixer }) {
    this.clock = clock;
    this.grid = grid;
    this.mixer = mixer;
    this.running = false;
    this.originBeat = 0;
    this.nextBeat = 0;
    this.clickFrame = -Infinity;
    this.dueFrame = Infinity;
  }

  /** `moved` says that the clock has been put somewhere else since the last call. */
  follow(running, moved) {
    // A change of rate shifts the grid along the clock.
    if (moved || !this.running || this.originBeat !== this.grid.originBeat) {
      this.originBeat = this.grid.originBeat;
      this.nextBeat = Math.ceil(this.clock.earliestDueBeat() - this.originBeat);
    }
    this.running = running;
    this.dueFrame = running ? this.clock.frameAt(this.originBeat + this.nextBeat) : Infinity;
  }

  click() {
    const { clock } = this;
    // A host's loop can bring back the beat that has only just clicked.
    if (clock.frame - this.clickFrame > clock.graceFrames) {
      this.mixer.click(wrap(this.nextBeat, BEATS_PER_BAR) === 0);
    }
    this.clickFrame = clock.frame;
    this.dueFrame = clock.frameAt(this.originBeat + ++this.nextBeat);
  }
}
