import { Ramps } from '../../dsp/ramps.js';
import { COPY_RATIOS, MOST_COPIES, startPhases } from '../unison.js';
import { LEVEL_FOR_HARMONICS, MOST_HARMONICS } from './tableBank.js';
import { PULSE_NARROWING } from './virtualAnalog.js';

// A phase is a 32-bit integer, so it wraps for free.
const PHASE_CYCLE = 2 ** 32;
const NO_TABLE = new Float32Array(0);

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
    this.copies = 1;
    this.phases = new Int32Array(MOST_COPIES);
    this.increments = new Int32Array(MOST_COPIES);
    this.gain = new Ramps(1);
    this.fractionBits = 20;
    this.firstTable = NO_TABLE;
    this.secondTable = NO_TABLE;
    this.isPulse = false;
    this.framePosition = 0;
    this.firstFrame = 0;
    this.secondFrame = 0;
    // The second table's share, or the pulse's width.
    this.shape = new Ramps(1);
  }

  reset(random) {
    startPhases(this.phases, random);
    this.isAudible = false;
  }

  update(bank, copies, timing, jump) {
    const { gain, hz } = this;
    const wasAudible = this.isAudible;
    this.isAudible = this.level > 0 || (wasAudible && gain.value[0] > 1e-9);
    if (!this.isAudible) return;
    if (!wasAudible) gain.value[0] = 0;
    gain.target[0] = copies === 1 ? this.level : this.level / Math.sqrt(copies);
    gain.aim(timing.framesLeft, jump);

    this.copies = copies;
    for (let copy = 0; copy < copies; copy++)
      this.increments[copy] = hz * COPY_RATIOS[copy] * this.phasePerHz;

    this.isPulse = bank.isPulse;
    if (bank.isPulse) this.aimPulse(timing, !wasAudible);
    else if (timing.onGrid || !wasAudible) this.aimFrames(bank, timing, !wasAudible);

    const harmonics = this.highestHz / (copies === 1 ? hz : hz * COPY_RATIOS[1]);
    const bandLevel =
      LEVEL_FOR_HARMONICS[harmonics < MOST_HARMONICS ? harmonics | 0 : MOST_HARMONICS];
    this.fractionBits = bank.fractionBits;
    this.firstTable = bank.frames[this.firstFrame][bandLevel];
    this.secondTable = bank.frames[this.secondFrame][bandLevel];
  }

  aimPulse(timing, jump) {
    this.firstFrame = 0;
    this.secondFrame = 0;
    this.shape.target[0] = (0.5 - PULSE_NARROWING * this.tablePos) * PHASE_CYCLE;
    this.shape.aim(timing.framesLeft, jump);
  }

  /** Only two frames sound at once, so a long move first stops at a frame, then leaps from it. */
  aimFrames(bank, timing, jump) {
    // The ear follows the first few partials most, so they get most of the travel.
    const wanted =
      (bank.isAdditive ? this.tablePos * this.tablePos : this.tablePos) * (bank.frames.length - 1);
    const from = jump ? wanted : this.framePosition;
    const first = Math.floor(from);
    let second = first;
    if (from > first) second = first + 1;
    else if (wanted > from) second = Math.max(first + 1, Math.floor(wanted));
    else if (wanted < from) second = Math.min(first - 1, Math.ceil(wanted));
    const share =
      second === first ? 0 : Math.max(0, Math.min(1, (wanted - first) / (second - first)));
    const isLeap = Math.abs(second - first) > 1;
    this.shape.value[0] = from - first;
    this.shape.target[0] = isLeap ? 1 : share;
    this.shape.aim(timing.framesLeft, false);
    this.framePosition = isLeap ? second : first + share * (second - first);
    this.firstFrame = first | 0;
    this.secondFrame = second | 0;
  }

  addTo(buffer, frames) {
    for (let copy = 0; copy < this.copies; copy++) {
      if (this.isPulse) this.addPulse(buffer, frames, copy);
      else if (this.firstTable === this.secondTable) this.addOneTable(buffer, frames, copy);
      else this.addBlend(buffer, frames, copy);
    }
  }

  addOneTable(buffer, frames, copy) {
    const { firstTable, fractionBits } = this;
    const increment = this.increments[copy];
    const gainStep = this.gain.step[0];
    let gain = this.gain.value[0];
    let phase = this.phases[copy];
    for (let frame = 0; frame < frames; frame++) {
      buffer[frame] += gain * readTable(firstTable, phase, fractionBits);
      phase = (phase + increment) | 0;
      gain += gainStep;
    }
    this.phases[copy] = phase;
    if (copy === this.copies - 1) this.gain.value[0] = gain;
  }

  addBlend(buffer, frames, copy) {
    const { firstTable, secondTable, fractionBits } = this;
    const increment = this.increments[copy];
    const gainStep = this.gain.step[0];
    const shareStep = this.shape.step[0];
    let gain = this.gain.value[0];
    let share = this.shape.value[0];
    let phase = this.phases[copy];
    for (let frame = 0; frame < frames; frame++) {
      const first = readTable(firstTable, phase, fractionBits);
      const second = readTable(secondTable, phase, fractionBits);
      buffer[frame] += gain * (first + share * (second - first));
      phase = (phase + increment) | 0;
      gain += gainStep;
      share += shareStep;
    }
    this.phases[copy] = phase;
    if (copy < this.copies - 1) return;
    this.gain.value[0] = gain;
    this.shape.value[0] = share;
  }

  addPulse(buffer, frames, copy) {
    const { firstTable, fractionBits } = this;
    const increment = this.increments[copy];
    const gainStep = this.gain.step[0];
    const widthStep = this.shape.step[0];
    let gain = this.gain.value[0];
    let width = this.shape.value[0];
    let phase = this.phases[copy];
    for (let frame = 0; frame < frames; frame++) {
      const shifted = readTable(firstTable, (phase + (width | 0)) | 0, fractionBits);
      buffer[frame] += gain * (readTable(firstTable, phase, fractionBits) - shifted);
      phase = (phase + increment) | 0;
      gain += gainStep;
      width += widthStep;
    }
    this.phases[copy] = phase;
    if (copy < this.copies - 1) return;
    this.gain.value[0] = gain;
    this.shape.value[0] = width;
  }
}

function readTable(table, phase, fractionBits) {
  const index = phase >>> fractionBits;
  const fraction = ((phase << (32 - fractionBits)) >>> 1) * 4.656612873077393e-10;
  const before = table[index];
  return before + fraction * (table[(index + 1) | 0] - before);
}
