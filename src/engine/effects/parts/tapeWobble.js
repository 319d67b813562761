import { Lfo } from './lfo.js';
import { Wander } from './wander.js';

const WOW_MS = 2.4;
const DRIFT_MS = 1.5;
const FLUTTER_MS = 0.1;

export const MAX_WOBBLE_MS = WOW_MS + DRIFT_MS + FLUTTER_MS;

/** How far a worn tape runs early or late: the reel's wow, the capstan's flutter, and chance. */
export class TapeWobble {
  constructor(context) {
    this.wow = new Lfo(context, 0.55);
    this.flutter = new Lfo(context, 7.3);
    this.drift = new Wander(context, 1.7);
    this.offsetMs = 0;
  }

  advance() {
    this.wow.advance();
    this.flutter.advance();
    this.drift.advance();
    this.offsetMs =
      WOW_MS * Math.sin(this.wow.phase) +
      FLUTTER_MS * Math.sin(this.flutter.phase) +
      DRIFT_MS * this.drift.value;
  }
}
