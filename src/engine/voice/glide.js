import { valueIndexOf } from './valueIndices.js';

const GLIDE_INDEX = valueIndexOf('glide');
// A sequencer's slide must be heard as one, even on a layer that doesn't glide.
const DEFAULT_SLIDE_MS = 60;

/** Moves `note` to a new pitch in a straight line, in the same time whatever the interval. */
export class Glide {
  constructor(sampleRate) {
    this.msPerFrame = 1000 / sampleRate;
    this.note = 60;
    this.fromNote = 60;
    this.toNote = 60;
    this.progress = 1;
    this.isSlide = false;
  }

  jumpTo(note) {
    this.note = note;
    this.toNote = note;
    this.progress = 1;
  }

  moveTo(note, isSlide) {
    this.fromNote = this.note;
    this.toNote = note;
    this.progress = 0;
    this.isSlide = isSlide;
  }

  advance(values, frames) {
    const timeMs =
      values[GLIDE_INDEX] === 0 && this.isSlide ? DEFAULT_SLIDE_MS : values[GLIDE_INDEX];
    this.progress =
      timeMs > 0 ? Math.min(1, this.progress + (frames * this.msPerFrame) / timeMs) : 1;
    this.note = this.toNote + (this.fromNote - this.toNote) * (1 - this.progress);
  }
}
