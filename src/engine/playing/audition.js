import { RELEASE_VELOCITY } from './inputs.js';

const AUDITION_SECONDS = 0.18;

/** One brief note at a time, which lets the editor sound a step while the pattern is stopped. */
export class Audition {
  constructor({ clock, mixer }) {
    this.clock = clock;
    this.mixer = mixer;
    this.noteId = null;
    this.dueFrame = Infinity;
  }

  start(layer, pitch, velocity) {
    this.end();
    this.noteId = this.mixer.startNote(layer, pitch, velocity, null);
    this.dueFrame = this.clock.frame + Math.round(AUDITION_SECONDS * this.clock.sampleRate);
  }

  end() {
    if (this.noteId !== null) this.mixer.releaseNote(this.noteId, RELEASE_VELOCITY.initial);
    this.noteId = null;
    this.dueFrame = Infinity;
  }
}
