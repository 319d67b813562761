import { Taper } from '../../preset/taper.js';
import { CONTROL_FRAMES } from '../dsp/rates.js';
import { SETTING_NAMES, Settings } from './settings.js';

export const SLOT_CONTROLS = 5;
export const MIX = 0;

const SMOOTHING_SECONDS = 0.01;
const SETTLED = 1e-6;
const TIME = SETTING_NAMES.indexOf('time');

/** A slot's mix and four parameters: stored value plus modulation, smoothed, in real units. */
export class SlotControls {
  constructor(sampleRate, offsets) {
    this.offsets = offsets;
    this.smoothing = 1 - Math.exp(-CONTROL_FRAMES / (SMOOTHING_SECONDS * sampleRate));
    this.stored = new Float64Array(SLOT_CONTROLS);
    this.positions = new Float64Array(SLOT_CONTROLS);
    this.settings = new Settings();

    this.places = new Uint8Array(SLOT_CONTROLS);
    this.tapers = new Array(SLOT_CONTROLS).fill(null);
    this.isWhole = new Uint8Array(SLOT_CONTROLS);
  }

  store(slot) {
    this.stored[MIX] = slot.mix;
    this.stored.set(slot.params, 1);
  }

  useRows(rows) {
    for (let index = 1; index < SLOT_CONTROLS; index++) {
      const row = rows[index - 1];
      this.places[index] = SETTING_NAMES.indexOf(row.name);
      this.tapers[index] = new Taper(row);
      this.isWhole[index] = Number(row.integer);
    }
  }

  update(jump) {
    const { settings } = this;
    settings.haveChanged = false;
    for (let index = 0; index < SLOT_CONTROLS; index++) {
      const taper = this.tapers[index];
      const sum = this.stored[index] + this.offsets[index];
      let target = sum > 0 ? Math.min(sum, 1) : 0;
      // Rounding before smoothing makes a stepped parameter move smoothly between its steps.
      if (this.isWhole[index] === 1) target = Math.round(target * taper.span) / taper.span;

      const gap = target - this.positions[index];
      if (gap === 0 && !jump) continue;
      const position =
        jump || Math.abs(gap) < SETTLED ? target : this.positions[index] + gap * this.smoothing;
      this.positions[index] = position;
      if (index === MIX) continue;
      settings.haveChanged = true;
      taper.position = position;
      taper.findValue();
      settings.values[this.places[index]] = taper.value;
    }
  }

  /** A synced echo's time is the division's, whatever its knob and cables say. */
  followSync(sync) {
    this.settings.values[TIME] = sync.ms;
  }
}
