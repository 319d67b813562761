import { EFFECT_CATALOG } from '../../preset/effectCatalog.js';
import { CONTROL_FRAMES } from '../dsp/rates.js';
import { createSettings } from './settings.js';

export const SLOT_CONTROLS = 5;
export const MIX = 0;

const SMOOTHING_SECONDS = 0.01;
const SETTLED = 1e-6;

/** A slot's mix and four parameters: stored value plus modulation, smoothed, in real units. */
export class SlotControls {
  constructor(sampleRate, offsets) {
    this.offsets = offsets;
    this.smoothing = 1 - Math.exp(-CONTROL_FRAMES / (SMOOTHING_SECONDS * sampleRate));
    this.stored = new Float64Array(SLOT_CONTROLS);
    this.positions = new Float64Array(SLOT_CONTROLS);
    // Kept for every effect, as V8 discards compiled code once the last object of a shape is gone.
    this.settingsByAlgorithm = new Map(
      Object.entries(EFFECT_CATALOG).map(([name, { params }]) => [name, createSettings(params)])
    );
    this.settings = null;
    this.time = null;
    this.tapers = new Array(SLOT_CONTROLS).fill(null);
    this.isWhole = new Uint8Array(SLOT_CONTROLS);
  }

  store(slot) {
    this.stored[MIX] = slot.mix;
    this.stored.set(slot.params, 1);
  }

  useAlgorithm(algorithm) {
    this.settings = this.settingsByAlgorithm.get(algorithm);
    this.time = this.settings.time ?? null;
    for (let index = 1; index < SLOT_CONTROLS; index++) {
      const row = EFFECT_CATALOG[algorithm].params[index - 1];
      this.tapers[index] = this.settings[row.name];
      this.isWhole[index] = Number(row.integer);
    }
  }

  update(jump) {
    let haveChanged = false;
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
      haveChanged = true;
      taper.position = position;
      taper.findValue();
    }
    this.settings.haveChanged = haveChanged;
  }

  /** A synced echo's time is the division's, whatever its knob and cables say. */
  followSync(sync) {
    if (this.time !== null) this.time.value = sync.ms;
  }
}
