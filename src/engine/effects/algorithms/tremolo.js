import { amplify } from '../parts/buffers.js';
import { Lfo } from '../parts/lfo.js';

/** Even the squarest edge takes about this long, so that it never clicks. */
const EDGE_SECONDS = 0.004;
const MAX_STEEPNESS = 24;

/** A pulsing level, from a sine to a soft square. At a spread of 180° it pans from side to side. */
export class Tremolo {
  static mixesLinearly = true;

  constructor(context) {
    this.lfo = new Lfo(context);
    this.gains = [context.createRamp(), context.createRamp()];
  }

  control(settings) {
    const { lfo } = this;
    lfo.hz = settings[0];
    const swing = 0.5 * settings[1];
    const shape = settings[2];
    const spread = settings[3] * (Math.PI / 180);
    lfo.advance();

    const steepest = Math.min(MAX_STEEPNESS, 1 / (Math.PI * lfo.hz * EDGE_SECONDS));
    const steepness = 1 + shape * shape * (steepest - 1);
    const middle = 1 - swing;
    const meanSquare = middle * middle + (swing * swing * steepness) / (steepness + 1);
    for (let side = 0; side < 2; side++) {
      const sine = Math.cos(lfo.phase + side * spread);
      const wave = (steepness * sine) / Math.sqrt(1 + (steepness * steepness - 1) * sine * sine);
      this.gains[side].target = (middle + swing * wave) / Math.sqrt(meanSquare);
    }
  }

  process(left, right, from, to) {
    amplify(left, this.gains[0], from, to);
    amplify(right, this.gains[1], from, to);
  }
}
