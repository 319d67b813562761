import { HalfBand, OVERSAMPLED } from '../../dsp/halfBand.js';
import { SIGNALS } from '../scratch.js';
import { RATE_COUNT } from './fmBandwidth.js';
import { FmLane } from './fmLane.js';
import { FULL_OUTPUT } from './fmLoop.js';

const signals = SIGNALS;
const oversampled = OVERSAMPLED;

const DC_CUTOFF_HZ = 8;
// How long a half-band filter goes on after its lane has faded out.
const RINGING_FRAMES = 192;

/** One unison copy of the operators: a lane for each rate, and the way down from one to the next. */
export class FmCopy {
  constructor(index, sampleRate) {
    this.index = index;
    this.lanes = Array.from({ length: RATE_COUNT }, (_, octave) => new FmLane(octave));
    this.halfBands = Array.from({ length: RATE_COUNT - 1 }, () => new HalfBand());
    this.topOctave = 0;
    this.ringingFrames = 0;
    this.dcFollowing = (2 * Math.PI * DC_CUTOFF_HZ) / sampleRate;
    this.dcOffset = 0;
  }

  reset(phase) {
    const { lanes, halfBands } = this;
    for (let octave = 0; octave < RATE_COUNT; octave++) lanes[octave].stacks = 0;
    for (let octave = 0; octave < halfBands.length; octave++) halfBands[octave].reset();
    lanes[0].phases.fill(phase);
    lanes[0].history.fill(0);
    this.topOctave = 0;
    this.dcOffset = 0;
  }

  /** Aims a stack in each lane that has it or is due to, once `fm` has chosen its rate. */
  aim(fm, routes, first, timing, jump) {
    const { lanes, index } = this;
    const bit = 1 << first;
    // A note starts in the lowest lane, and moves at once to the one that it needs.
    if (jump) lanes[0].aim(fm, index, routes, first, timing, true);
    let playing = jump ? lanes[0] : lanes[RATE_COUNT - 1];
    for (let octave = 0; octave < RATE_COUNT; octave++)
      if (lanes[octave].stacks & bit) playing = lanes[octave];
    for (let octave = 0; octave < RATE_COUNT; octave++) {
      const lane = lanes[octave];
      if ((lane.stacks & bit) === 0) {
        if (Math.abs(fm.rates.octaves[first] - octave) >= 1) continue;
        lane.join(playing, routes, first);
      }
      lane.aim(fm, index, routes, first, timing, jump);
    }
  }

  /** Once every stack is aimed, finds the rate that rendering must start from. */
  findTopOctave(timing) {
    let octave = RATE_COUNT - 1;
    while (octave > 0 && this.lanes[octave].stacks === 0) octave--;
    if (octave >= this.topOctave || this.ringingFrames <= 0) {
      this.topOctave = octave;
      this.ringingFrames = RINGING_FRAMES;
    } else {
      this.ringingFrames -= timing.framesLeft;
    }
  }

  /** Adds the copy to the voice's signal. */
  render(frames, routes) {
    const { lanes, topOctave } = this;
    oversampled.fill(0, 0, frames << topOctave);
    for (let octave = topOctave; octave > 0; octave--) {
      lanes[octave].render(frames, routes);
      this.halfBands[octave - 1].downsample(frames << (octave - 1));
    }
    lanes[0].render(frames, routes);
    this.addWithoutDc(frames);
  }

  /** A sideband can land on 0 Hz. */
  addWithoutDc(frames) {
    const { dcFollowing } = this;
    const dcKeeping = 1 - dcFollowing;
    const scale = 1 / FULL_OUTPUT;
    let { dcOffset } = this;
    for (let frame = 0; frame < frames; frame++) {
      const sample = scale * oversampled[frame];
      signals[frame] += sample - dcOffset;
      dcOffset = dcKeeping * dcOffset + dcFollowing * sample;
    }
    this.dcOffset = dcOffset;
  }
}
