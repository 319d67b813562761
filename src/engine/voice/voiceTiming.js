import { CONTROL_FRAMES } from '../dsp/rates.js';

// 85 ms at 48 kHz. By then a period more or less makes no difference to an envelope.
const OWN_PERIODS = 64;
const LONGEST_RAMP_FRAMES = 16 * CONTROL_FRAMES;

/**
 * A voice's control grid. It starts on the strike's own frame, so that a note sounds the same
 * wherever it falls. That cuts each stretch of the shared grid in two, which is dearer, so once
 * the attack is over, one short period brings the voice onto the shared grid.
 */
export class VoiceTiming {
  constructor(sampleRate) {
    this.sampleRate = sampleRate;
    // The frames until the voice's next control point, and the clock's position there.
    this.framesLeft = 0;
    this.beat = 0;
    this.beatsPerFrame = 0;
    // How much further ahead the last `plan` looked than the one before it.
    this.newFrames = 0;
    this.onGrid = true;
    this.onSharedGrid = true;
    this.isStruck = false;
    this.ownPeriods = 0;
    // The length of the ramps that were last aimed, and how far they pass the next control point.
    this.rampFrames = CONTROL_FRAMES;
    this.perFrame = 1 / CONTROL_FRAMES;
    this.framesAhead = 0;
  }

  get hasJoinedSharedGrid() {
    return this.onSharedGrid && this.ownPeriods === 0;
  }

  get canRampLonger() {
    return this.rampFrames < LONGEST_RAMP_FRAMES;
  }

  reset() {
    this.framesLeft = 0;
    this.framesAhead = 0;
    this.onGrid = true;
  }

  strike() {
    this.isStruck = true;
    this.ownPeriods = OWN_PERIODS;
  }

  joinSharedGrid() {
    this.ownPeriods = 0;
  }

  /** Finds the next control point, for an update `from` frames into a stretch of `shared`. */
  plan(shared, from) {
    const plannedFrames = this.framesLeft;
    if (this.isStruck || (this.onGrid && this.ownPeriods > 0)) {
      this.framesLeft = CONTROL_FRAMES;
      this.ownPeriods--;
    } else if (this.onGrid) {
      this.framesLeft = shared.framesLeft - from;
    }
    this.newFrames = this.framesLeft - plannedFrames;
    this.onSharedGrid = this.onGrid && shared.onGrid && from === 0;
    this.beatsPerFrame = shared.beatsPerFrame;
    // Anywhere else, the shared position is rounded by how the blocks were cut.
    if (this.isStruck || this.onSharedGrid)
      this.beat = shared.beat + (this.framesLeft - shared.framesLeft) * this.beatsPerFrame;
    else this.beat += this.newFrames * this.beatsPerFrame;
    this.isStruck = false;
  }

  planRamps(frames) {
    this.rampFrames = frames;
    this.perFrame = 1 / frames;
    this.framesAhead = frames - this.framesLeft;
  }

  advance(frames) {
    this.framesLeft -= frames;
    this.onGrid = this.framesLeft === 0;
  }
}
