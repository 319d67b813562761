import { taperFloor } from '../../preset/taper.js';
import { CONTROL_FRAMES } from '../dsp/rates.js';

export const SLOT_CONTROLS = 5;

const SMOOTHING_SECONDS = 0.01;
const SETTLED = 1e-6;

/** A slot's mix and four parameters: stored value plus modulation, smoothed, in real units. */
export class SlotControls {
  constructor(sampleRate, offsets) {
    this.offsets = offsets;
    this.smoothing = 1 - Math.exp(-CONTROL_FRAMES / (SMOOTHING_SECONDS * sampleRate));
    this.stored = new Float64Array(SLOT_CONTROLS);
    this.positions = new Float64Array(SLOT_CONTROLS);
    this.values = new Float64Array(SLOT_CONTROLS);
    /** The four parameters alone, in the catalog's order. */
    this.settings = this.values.subarray(1);

    // The rows are unpacked, as fromNormalized() would box a number at each modulated step.
    this.floors = new Float64Array(SLOT_CONTROLS);
    this.spans = new Float64Array(SLOT_CONTROLS).fill(1);
    this.isLogarithmic = new Uint8Array(SLOT_CONTROLS);
    this.isWhole = new Uint8Array(SLOT_CONTROLS);
  }

  store(slot) {
    this.stored[0] = slot.mix;
    this.stored.set(slot.params, 1);
  }

  useRows(rows) {
    for (let index = 1; index < SLOT_CONTROLS; index++) {
      const row = rows[index - 1];
      const isLogarithmic = row.taper === 'logarithmic';
      const floor = isLogarithmic ? taperFloor(row) : row.min;
      this.floors[index] = floor;
      this.spans[index] = isLogarithmic ? Math.log(row.max / floor) : row.max - floor;
      this.isLogarithmic[index] = Number(isLogarithmic);
      this.isWhole[index] = Number(row.integer);
    }
  }

  update(jump) {
    for (let index = 0; index < SLOT_CONTROLS; index++) {
      const span = this.spans[index];
      const sum = this.stored[index] + this.offsets[index];
      let target = sum > 0 ? Math.min(sum, 1) : 0;
      // Rounding before smoothing makes a stepped parameter glide between its steps.
      if (this.isWhole[index] === 1) target = Math.round(target * span) / span;

      const gap = target - this.positions[index];
      if (gap === 0 && !jump) continue;
      const position =
        jump || Math.abs(gap) < SETTLED ? target : this.positions[index] + gap * this.smoothing;
      this.positions[index] = position;
      this.values[index] =
        this.isLogarithmic[index] === 1
          ? this.floors[index] * Math.exp(position * span)
          : this.floors[index] + position * span;
    }
  }
}
