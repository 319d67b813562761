import { Ramp } from '../../dsp/ramp.js';
import { SIGNALS } from '../scratch.js';
import { COPY_RATIOS, MOST_COPIES, startPhases } from '../unison.js';
import { LEVEL_FOR_HARMONICS, MOST_HARMONICS, TABLES } from './tableBank.js';
import { PULSE_NARROWING } from './virtualAnalog.js';

const signals = SIGNALS;
const tables = TABLES;

// A phase is a 32-bit integer, so it wraps for free.
const PHASE_CYCLE = 2 ** 32;

/** `fraction` runs from 0 to 1 between a sample and the next. */
const interpolate = (index, fraction) =>
  tables[index] + fraction * (tables[(index + 1) | 0] - tables[index]);

/**
 * Plays a bank of band-limited tables: one table, a blend of two frames, or a pulse.
 * The voice sets `hz`, `level` and `tablePos`, then calls `update`.
 */
export class TableOscillator {
  constructor(sampleRate) {
    this.phasePerHz = PHASE_CYCLE / sampleRate;
    // A harmonic may pass the Nyquist frequency as long as it folds back above 20 kHz.
    this.highestHz = Math.min(28000, Math.max(sampleRate / 2, sampleRate - 20000));
    this.hz = 440;
    this.level = 0;
    this.tablePos = 0;
    this.isAudible = false;
    this.isPulse = false;
    this.copies = 1;
    this.phases = new Int32Array(MOST_COPIES);
    this.increments = new Int32Array(MOST_COPIES);
    this.gain = new Ramp();
    // The second table's share, or the pulse's width.
    this.shape = new Ramp();
    this.fractionBits = 20;
    this.fractionScale = 2 ** -20;
    this.framePosition = 0;
    this.firstFrame = 0;
    this.secondFrame = 0;
    this.firstTable = 0;
    this.secondTable = 0;
    // What was last worked out, as most oscillators stand still most of the time.
    this.tunedHz = -1;
    this.bandLevel = 0;
    this.shapedPos = -1;
  }

  reset(random) {
    startPhases(this.phases, random);
    this.isAudible = false;
  }

  update(bank, copies, timing, jump) {
    const { gain } = this;
    const wakes = !this.isAudible;
    this.isAudible = this.level > 0 || (!wakes && gain.value > 1e-9);
    if (!this.isAudible) return;
    if (wakes) {
      gain.value = 0;
      this.copies = copies;
      this.isPulse = bank.isPulse;
      this.fractionBits = bank.fractionBits;
      this.fractionScale = 1 / (1 << bank.fractionBits);
    }
    gain.target = copies === 1 ? this.level : this.level / Math.sqrt(copies);
    gain.aim(timing, jump);

    const retunes = wakes || this.hz !== this.tunedHz;
    const reshapes =
      wakes || (timing.onGrid && (this.tablePos !== this.shapedPos || this.shape.step !== 0));
    if (retunes) this.tune();
    if (reshapes) {
      this.shapedPos = this.tablePos;
      if (this.isPulse) this.aimPulse(timing, wakes);
      else this.aimFrames(bank, timing, wakes);
    }
    if (retunes || reshapes) {
      this.firstTable = bank.frames[this.firstFrame][this.bandLevel];
      this.secondTable = bank.frames[this.secondFrame][this.bandLevel];
    }
  }

  tune() {
    const { hz, copies } = this;
    this.tunedHz = hz;
    for (let copy = 0; copy < copies; copy++)
      this.increments[copy] = hz * COPY_RATIOS[copy] * this.phasePerHz;
    const harmonics = this.highestHz / (copies === 1 ? hz : hz * COPY_RATIOS[1]);
    this.bandLevel =
      LEVEL_FOR_HARMONICS[harmonics < MOST_HARMONICS ? harmonics | 0 : MOST_HARMONICS];
  }

  aimPulse(timing, jump) {
    this.firstFrame = 0;
    this.secondFrame = 0;
    this.shape.target = 0.5 - PULSE_NARROWING * this.tablePos;
    this.shape.aim(timing, jump);
  }

  /** Only two frames sound at once, so a long move first stops at a frame, then leaps from it. */
  aimFrames(bank, timing, jump) {
    const { shape } = this;
    // The ear follows the first few partials most, so they get most of the travel.
    const wanted =
      (bank.isAdditive ? this.tablePos * this.tablePos : this.tablePos) * (bank.frames.length - 1);
    const from = jump ? wanted : this.framePosition;
    const first = from | 0;
    let second = first;
    if (from > first) second = first + 1;
    else if (wanted > from) second = Math.max(first + 1, wanted | 0);
    else if (wanted < from) second = Math.min(first - 1, Math.ceil(wanted) | 0);
    const distance = second - first;
    const share = distance === 0 ? 0 : (wanted - first) / distance;
    const arrives = share >= 0 && share <= 1 && Math.abs(distance) <= 1;
    shape.value = from - first;
    shape.target = arrives ? share : share < 0 ? 0 : 1;
    shape.aim(timing, false);
    this.framePosition = arrives ? wanted : share < 0 ? first : second;
    if (!arrives) this.shapedPos = -1;
    this.firstFrame = first;
    this.secondFrame = second;
  }

  render(frames) {
    for (let copy = 0; copy < this.copies; copy++) {
      if (this.isPulse) this.renderPulse(frames, copy);
      else if (this.firstTable === this.secondTable) this.renderOneTable(frames, copy);
      else this.renderBlend(frames, copy);
    }
  }

  renderOneTable(frames, copy) {
    const { firstTable, fractionBits, fractionScale } = this;
    const fractionMask = (1 << fractionBits) - 1;
    const increment = this.increments[copy];
    const gainStep = this.gain.step;
    let gain = this.gain.value;
    let phase = this.phases[copy];
    for (let frame = 0; frame < frames; frame++) {
      const index = (firstTable + (phase >>> fractionBits)) | 0;
      signals[frame] += gain * interpolate(index, (phase & fractionMask) * fractionScale);
      phase = (phase + increment) | 0;
      gain += gainStep;
    }
    this.phases[copy] = phase;
    if (copy === this.copies - 1) this.gain.value = gain;
  }

  renderBlend(frames, copy) {
    const { firstTable, secondTable, fractionBits, fractionScale } = this;
    const fractionMask = (1 << fractionBits) - 1;
    const increment = this.increments[copy];
    const gainStep = this.gain.step;
    const shareStep = this.shape.step;
    let gain = this.gain.value;
    let share = this.shape.value;
    let phase = this.phases[copy];
    for (let frame = 0; frame < frames; frame++) {
      const index = phase >>> fractionBits;
      const fraction = (phase & fractionMask) * fractionScale;
      const first = interpolate((firstTable + index) | 0, fraction);
      const second = interpolate((secondTable + index) | 0, fraction);
      signals[frame] += gain * (first + share * (second - first));
      phase = (phase + increment) | 0;
      gain += gainStep;
      share += shareStep;
    }
    this.phases[copy] = phase;
    if (copy < this.copies - 1) return;
    this.gain.value = gain;
    this.shape.value = share;
  }

  renderPulse(frames, copy) {
    const { firstTable, fractionBits, fractionScale } = this;
    const fractionMask = (1 << fractionBits) - 1;
    const increment = this.increments[copy];
    const gainStep = this.gain.step;
    const widthStep = this.shape.step;
    let gain = this.gain.value;
    let width = this.shape.value;
    let phase = this.phases[copy];
    for (let frame = 0; frame < frames; frame++) {
      const shifted = (phase + ((width * PHASE_CYCLE) | 0)) | 0;
      const first = interpolate(
        (firstTable + (phase >>> fractionBits)) | 0,
        (phase & fractionMask) * fractionScale
      );
      const second = interpolate(
        (firstTable + (shifted >>> fractionBits)) | 0,
        (shifted & fractionMask) * fractionScale
      );
      signals[frame] += gain * (first - second);
      phase = (phase + increment) | 0;
      gain += gainStep;
      width += widthStep;
    }
    this.phases[copy] = phase;
    if (copy < this.copies - 1) return;
    this.gain.value = gain;
    this.shape.value = width;
  }
}
