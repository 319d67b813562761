import { CONTROL_FRAMES } from '../dsp/rates.js';
import { EffectSlot } from './effectSlot.js';
import { SLOT_CONTROLS } from './slotControls.js';

const SLOT_COUNT = 3;

/** The three effect slots, in series. */
export class EffectRack {
  /** `timing` gives synced effects the clock, as TempoSync describes. */
  constructor({ sampleRate, seed = 1, timing }) {
    /** The matrix's offsets: for each slot, its mix and then its four parameters. */
    this.modulation = new Float64Array(SLOT_COUNT * SLOT_CONTROLS);
    this.slots = Array.from({ length: SLOT_COUNT }, (_, index) => {
      const offsets = this.modulation.subarray(index * SLOT_CONTROLS, (index + 1) * SLOT_CONTROLS);
      return new EffectSlot(sampleRate, seed + index, offsets, timing);
    });
    /** No tail is left, so the rack need not run until there is input again. */
    this.isSilent = true;
  }

  /** Follows an edit. With `immediate`, for a silent engine, nothing is faded or smoothed. */
  setSlots(effects, immediate) {
    for (let index = 0; index < SLOT_COUNT; index++) {
      const slot = this.slots[index];
      slot.set(effects[index]);
      if (immediate) slot.settle();
    }
    if (!immediate) this.isSilent = false;
  }

  /** Fades out every effect with its tail, even one that stays, and starts `effects` clean. */
  restart(effects) {
    this.setSlots(effects, false);
    for (let index = 0; index < SLOT_COUNT; index++) this.slots[index].mustRestart = true;
  }

  /** Fades out every tail as fast as a stolen voice, and then starts the same effects clean. */
  cut() {
    for (let index = 0; index < SLOT_COUNT; index++) this.slots[index].cut();
  }

  /** Drops all tails at once. */
  clear() {
    for (let index = 0; index < SLOT_COUNT; index++) {
      this.slots[index].mustRestart = true;
      this.slots[index].settle();
    }
    this.isSilent = true;
  }

  /** To be called every CONTROL_FRAMES frames. */
  control() {
    let isSilent = true;
    for (let index = 0; index < SLOT_COUNT; index++) {
      const slot = this.slots[index];
      slot.control();
      if (!slot.isSilent) isSilent = false;
    }
    this.isSilent = isSilent;
  }

  /** Works in place on the first `frames` samples, which lie between two calls to control(). */
  process(left, right, frames) {
    for (let index = 0; index < SLOT_COUNT; index++) {
      const slot = this.slots[index];
      let done = 0;
      while (done < frames && slot.effect !== null) {
        // An engine that wakes between two grid points has skipped a control().
        if (slot.cursor === CONTROL_FRAMES || slot.mustJump) slot.control();
        else done += slot.process(left, right, done, frames);
      }
    }
  }
}
