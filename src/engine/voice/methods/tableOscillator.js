import { Ramp } from '../../dsp/ramp.js';
import { SIGNALS } from '../scratch.js';
import { MOST_COPIES, startPhase } from '../unison.js';
import { PHASE_CYCLE } from './phase.js';
import { LEVEL_FOR_HARMONICS, MOST_HARMONICS, TABLES } from './tableBank.js';
import { PULSE_NARROWING } from './virtualAnalog.js';

const signals = SIGNALS;
const tables = TABLES;
const phaseCycle = PHASE_CYCLE;

// The analog tables have 2¹² samples. `renderSteadyAnalog` has this number written in, for speed.
const ANALOG_FRACTION_BITS = 20;
// A change of table ticks faintly. Going back to a richer one only two semitones past its limit
// keeps vibrato from crossing that limit at every swing.
const LEVEL_MARGIN = 2 ** (2 / 12);

/**
 * Plays a bank of band-limited tables: one table, a blend of two frames, or a pulse.
 * The voice sets `hz`, `level` and `tablePos`, then calls `update`. Each loop interpolates for
 * itself, because V8 allocates at every sample whenever it declines to inline a helper.
 */
export class TableOscillator {
  constructor(sampleRate, copyRatios) {
    this.copyRatios = copyRatios;
    this.phasePerHz = PHASE_CYCLE / sampleRate;
    // A harmonic may pass the Nyquist frequency as long as it folds back above 20 kHz.
    this.highestHz = Math.min(28000, Math.max(sampleRate / 2, sampleRate - 20000));
    this.hz = 440;
    this.level = 0;
    this.tablePos = 0;
    this.isAudible = false;
    this.isPulse = false;
    this.isSteadyAnalog = false;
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
    this.tunedRatio = 1;
    this.bandLevel = 0;
    this.shapedPos = -1;
  }

  reset(random) {
    for (let copy = 0; copy < MOST_COPIES; copy++) this.phases[copy] = startPhase(copy, random);
    this.isAudible = false;
    this.isSteadyAnalog = false;
  }

  update(bank, copies, timing, jump) {
    const { gain } = this;
    const wakes = !this.isAudible;
    this.isAudible = this.level > 0 || (!wakes && gain.value > 1e-9);
    this.isSteadyAnalog = false;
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

    const retunes = wakes || this.hz !== this.tunedHz || this.copyRatios[1] !== this.tunedRatio;
    const reshapes =
      wakes || (timing.onGrid && (this.tablePos !== this.shapedPos || this.shape.step !== 0));
    if (retunes) this.tune(wakes);
    if (reshapes) {
      this.shapedPos = this.tablePos;
      if (this.isPulse) this.aimPulse(timing, wakes);
      else this.aimFrames(bank, timing, wakes);
    } else if (this.shape.step !== 0) {
      // A restrike moves the next control point.
      this.shape.aim(timing, false);
    }
    if (retunes || reshapes) {
      this.firstTable = bank.frames[this.firstFrame][this.bandLevel];
      this.secondTable = bank.frames[this.secondFrame][this.bandLevel];
    }
    this.isSteadyAnalog =
      !this.isPulse &&
      this.fractionBits === ANALOG_FRACTION_BITS &&
      this.firstTable === this.secondTable &&
      gain.step === 0;
  }

  tune(jump) {
    const { hz, copies, copyRatios } = this;
    this.tunedHz = hz;
    this.tunedRatio = copyRatios[1];
    for (let copy = 0; copy < copies; copy++)
      this.increments[copy] = hz * copyRatios[copy] * this.phasePerHz;
    const harmonics = this.highestHz / (copies === 1 ? hz : hz * copyRatios[1]);
    const richest = LEVEL_FOR_HARMONICS[Math.min(harmonics, MOST_HARMONICS) | 0];
    const withMargin = LEVEL_FOR_HARMONICS[Math.min(harmonics / LEVEL_MARGIN, MOST_HARMONICS) | 0];
    if (jump || richest < this.bandLevel || withMargin > this.bandLevel) this.bandLevel = richest;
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

  /** Nothing is on its way anywhere, so `update` has no work until a setting changes. */
  get isSettled() {
    return (
      !this.isAudible ||
      (this.level > 0 &&
        this.gain.step === 0 &&
        this.shape.step === 0 &&
        this.shapedPos === this.tablePos)
    );
  }

  render(frames, copy) {
    if (this.isPulse) this.renderPulse(frames, copy);
    else if (this.isSteadyAnalog) this.renderSteadyAnalog(frames, copy);
    else this.renderBlend(frames, copy);
  }

  /** The commonest case by far: one analog table at a steady level. */
  renderSteadyAnalog(frames, copy) {
    const firstTable = this.firstTable | 0;
    const increment = this.increments[copy];
    const gain = this.gain.value;
    const slopeGain = gain * this.fractionScale;
    let phase = this.phases[copy];
    for (let frame = 0; frame < frames; frame++) {
      const index = (firstTable + (phase >>> 20)) | 0;
      const before = tables[index];
      signals[frame] +=
        gain * before + slopeGain * (phase & 0xfffff) * (tables[(index + 1) | 0] - before);
      phase = (phase + increment) | 0;
    }
    this.phases[copy] = phase;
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
      const inFirst = (firstTable + index) | 0;
      const inSecond = (secondTable + index) | 0;
      const first = tables[inFirst] + fraction * (tables[(inFirst + 1) | 0] - tables[inFirst]);
      const second = tables[inSecond] + fraction * (tables[(inSecond + 1) | 0] - tables[inSecond]);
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
      const shifted = (phase + ((width * phaseCycle) | 0)) | 0;
      const index = (firstTable + (phase >>> fractionBits)) | 0;
      const shiftedIndex = (firstTable + (shifted >>> fractionBits)) | 0;
      const rise = (phase & fractionMask) * (tables[(index + 1) | 0] - tables[index]);
      const shiftedRise =
        (shifted & fractionMask) * (tables[(shiftedIndex + 1) | 0] - tables[shiftedIndex]);
      signals[frame] +=
        gain * (tables[index] - tables[shiftedIndex] + (rise - shiftedRise) * fractionScale);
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
