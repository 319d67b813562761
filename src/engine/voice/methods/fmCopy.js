import { HalfBand, OVERSAMPLED } from '../../dsp/halfBand.js';
import { NEAR_SILENCE, SIGNALS } from '../scratch.js';
import { RATE_COUNT } from './fmBandwidth.js';
import { FmLane } from './fmLane.js';

const signals = SIGNALS;
const oversampled = OVERSAMPLED;

const DC_CUTOFF_HZ = 8;
// How long a half-band filter goes on after its lane has faded out.
const RINGING_FRAMES = 192;

/** Four at a time, this is three times as fast as `fill`. */
function clear(length) {
  const nearSilence = NEAR_SILENCE;
  for (let at = 0; at < length; at += 4) {
    oversampled[at] = nearSilence;
    oversampled[at | 1] = nearSilence;
    oversampled[at | 2] = nearSilence;
    oversampled[at | 3] = nearSilence;
  }
}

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
    this.lastSample = 0;
  }

  reset(phase) {
    const { lanes, halfBands } = this;
    for (let octave = 1; octave < RATE_COUNT; octave++) lanes[octave].stacks = 0;
    for (let octave = 0; octave < halfBands.length; octave++) halfBands[octave].reset();
    lanes[0].start(phase);
    this.topOctave = 0;
    this.dcOffset = 0;
    this.lastSample = 0;
  }

  /** Follows `fm`, once it has worked out its operators and chosen their rates. */
  aim(fm, routes, timing, jump) {
    const { lanes, index } = this;
    // A note starts in the lowest lane, and moves at once to those that it needs.
    if (jump) lanes[0].aim(fm, index, routes, timing, true);
    if (jump || fm.rates.hasMoved) this.joinLanes(fm.rates.octaves, routes);
    let octave = 0;
    for (let lane = 0; lane < RATE_COUNT; lane++) {
      if (lanes[lane].stacks === 0) continue;
      lanes[lane].aim(fm, index, routes, timing, jump);
      octave = lane;
    }
    if (octave >= this.topOctave || this.ringingFrames <= 0) {
      this.topOctave = octave;
      this.ringingFrames = RINGING_FRAMES;
    } else {
      this.ringingFrames -= timing.rampFrames;
    }
  }

  /** Brings each stack into the lanes that it is moving toward. */
  joinLanes(octaves, routes) {
    const { lanes } = this;
    for (let first = 0; first < routes.length; first = routes[first].stackTop + 1) {
      let playing = RATE_COUNT - 1;
      while (playing > 0 && (lanes[playing].stacks & (1 << first)) === 0) playing--;
      for (let octave = 0; octave < RATE_COUNT; octave++) {
        if ((lanes[octave].stacks & (1 << first)) === 0 && Math.abs(octaves[first] - octave) < 1)
          lanes[octave].join(lanes[playing], routes, first);
      }
    }
  }

  /** Adds the copy to the voice's signal. */
  render(frames, routes) {
    const { lanes, topOctave } = this;
    clear(frames << topOctave);
    for (let octave = topOctave; octave > 0; octave--) {
      lanes[octave].render(frames, routes);
      this.halfBands[octave - 1].downsample(frames << (octave - 1));
    }
    lanes[0].render(frames, routes);
    this.addWithoutDc(frames);
  }

  /** A sideband can land on 0 Hz. Following the output a sample late halves the loop's wait. */
  addWithoutDc(frames) {
    const { dcFollowing } = this;
    let { dcOffset, lastSample } = this;
    for (let frame = 0; frame < frames; frame++) {
      const sample = oversampled[frame] - dcOffset;
      signals[frame] += sample;
      dcOffset += dcFollowing * lastSample;
      lastSample = sample;
    }
    this.dcOffset = dcOffset;
    this.lastSample = lastSample;
  }
}
