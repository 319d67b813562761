import { EFFECT_CATALOG } from '../../preset/effectCatalog.js';
import { fitBeats, SYNC_LEEWAY } from '../../preset/syncedTime.js';
import { CONTROL_FRAMES } from '../dsp/rates.js';
import { PeriodRamp } from './parts/periodRamp.js';

/** The longest time that an echo is ever asked for. */
export const longestTimeMs = (algorithm) => EFFECT_CATALOG[algorithm].synced.max * SYNC_LEEWAY;

/** A new tempo is taken once the beat is this far from the old one's. Jitter never adds up to it. */
const DRIFT_SECONDS = 0.01;
const CROSSFADE_SECONDS = 0.04;

/**
 * A slot's division, as a time. The time is never smoothed, since that would bend the echoes' pitch: it
 * stands still, or leaps, and each read head then crossfades from where it was.
 */
export class TempoSync {
  /** `timing` has the clock's `beatsPerFrame`, and its `beat` at the end of this control period. */
  constructor(sampleRate, timing) {
    this.timing = timing;
    this.framesPerMs = sampleRate / 1000;
    this.driftLimitFrames = DRIFT_SECONDS * sampleRate;
    this.fadeStep = CONTROL_FRAMES / (CROSSFADE_SECONDS * sampleRate);

    /** This holds for the whole life of an effect. */
    this.isOn = false;
    this.row = null;
    this.wantedBeats = 0;
    this.takenBeats = 0;
    this.takenBeatsPerFrame = 0;
    this.driftFrames = 0;
    /** The division, halved or doubled until it fits. */
    this.beats = 0;
    this.ms = 0;

    this.isLeaping = false;
    this.isFading = false;
    this.progress = 1;
    this.newShare = new PeriodRamp();
  }

  /** `row` is the parameter that the division stands in for, or null to run free. */
  start(row) {
    this.row = row;
    this.isOn = row !== null;
    this.isLeaping = false;
    this.isFading = false;
  }

  /** With `jump`, there is no sound to fade from. An effect that `isLeaving` keeps its time. */
  control(jump, isLeaving) {
    this.driftFrames += CONTROL_FRAMES * (this.timing.beatsPerFrame / this.takenBeatsPerFrame - 1);
    const isStale =
      this.wantedBeats !== this.takenBeats || Math.abs(this.driftFrames) > this.driftLimitFrames;
    this.isLeaping = !isLeaving && (jump || (isStale && this.progress === 1));
    if (this.isLeaping) {
      this.takeTempo();
      this.progress = jump ? 1 : 0;
    }
    this.isFading = this.progress < 1;
    const progress = Math.min(1, this.progress + this.fadeStep);
    this.progress = progress;
    if (this.isLeaping) this.newShare.end = 0;
    this.newShare.target = progress * progress * (3 - 2 * progress);
    this.newShare.advance(jump);
  }

  takeTempo() {
    this.takenBeats = this.wantedBeats;
    this.takenBeatsPerFrame = this.timing.beatsPerFrame;
    this.driftFrames = 0;
    const msPerBeat = 1 / (this.takenBeatsPerFrame * this.framesPerMs);
    this.beats = fitBeats(this.row, this.takenBeats, msPerBeat);
    this.ms = this.beats * msPerBeat;
  }

  /** While `isFading`: blends what a head reads at its `former` time into its `output`. */
  crossfade(former, output, from, to) {
    const { start, step } = this.newShare;
    for (let i = from; i < to; i++) {
      output[i] = former[i] + (start + step * i) * (output[i] - former[i]);
    }
  }
}
