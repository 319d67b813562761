import { amplify } from '../parts/buffers.js';
import { Lfo } from '../parts/lfo.js';

/** Even the squarest edge takes about this long, so that it never clicks. */
const EDGE_SECONDS = 0.004;
const MAX_STEEPNESS = 24;
const TURN = 2 * Math.PI;
/** A beat further than this from the expected phase has jumped: a start, a seek or a new division. */
const JUMP_RADIANS = 0.02;
const CATCH_UP_SECONDS = 0.01;

/** A pulsing level, from a sine to a soft square. At a spread of 180° it pans from side to side. */
export class Tremolo {
  static mixesLinearly = true;

  constructor(context) {
    this.context = context;
    this.lfo = new Lfo(context);
    this.gains = [context.createRamp(), context.createRamp()];
    /** What a jump of the beat would have made each gain step by. It dies away. */
    this.leftovers = new Float64Array(2);
    this.leftoverKept = Math.exp(-context.periodSeconds / CATCH_UP_SECONDS);
  }

  control(settings) {
    const { lfo, gains, leftovers } = this;
    if (!this.context.sync.isOn) {
      lfo.hz = settings.rate.value;
      lfo.advance();
      this.aimGains(settings);
      return;
    }
    const hasJumped = this.followBeat();
    this.aimGains(settings);
    for (let side = 0; side < 2; side++) {
      const gain = gains[side];
      if (hasJumped) leftovers[side] = gain.end - gain.target;
      else if (Math.abs(leftovers[side]) < 1e-9) leftovers[side] = 0;
      else leftovers[side] *= this.leftoverKept;
      gain.target += leftovers[side];
    }
  }

  /** Opens each pulse on the beat. Returns whether that takes a jump that could be heard. */
  followBeat() {
    const { lfo, context } = this;
    const { beats, timing, isLeaping, isFading } = context.sync;
    lfo.hz = (timing.beatsPerFrame * context.sampleRate) / beats;
    lfo.advance();
    const turns = timing.beat / beats - 0.25;
    const phase = TURN * (turns - Math.floor(turns));
    const gap = Math.abs(phase - lfo.phase);
    lfo.phase = phase;
    const isAfterSilence = isLeaping && !isFading;
    return !isAfterSilence && gap > JUMP_RADIANS && gap < TURN - JUMP_RADIANS;
  }

  aimGains(settings) {
    const { lfo } = this;
    const depth = settings.depth.value;
    const shape = settings.shape.value;
    const swing = 0.5 * depth;
    const spread = settings.spread.value * (Math.PI / 180);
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
