import { Meter } from './meter.js';
import { createReader } from './readers.js';

const REPORTS_PER_SECOND = 30;
// Finer than any display draws. It keeps a report short, and lets a value that is settling end.
const STEPS_PER_UNIT = 1000;

/** Emits the readings that displays watch, at most 30 times a second and only when one has changed. */
export class DisplayReport {
  constructor(mixer) {
    this.mixer = mixer;
    this.periodFrames = Math.ceil(mixer.timing.sampleRate / REPORTS_PER_SECOND);
    this.meter = new Meter();
    this.readings = [];
    this.isWatched = false;
    this.frames = 0;
    this.isBlank = true;
    this.isOutdated = false;
  }

  watch(names) {
    if (!Array.isArray(names) || this.mixer.emit === null) return;
    if (!this.isWatched) this.meter = new Meter();
    this.readings = names
      .filter((name) => typeof name === 'string')
      .map((name) => ({ name, read: createReader(name, this.mixer, this.meter), value: null }));
    this.isWatched = this.readings.length > 0;
    // The last report may still be on show, and only another can clear it.
    this.isOutdated = !this.isBlank;
  }

  /** Call this with each block that is rendered, while `isWatched`. */
  follow(left, right) {
    const { mixer, meter } = this;
    if (!mixer.isSilent) meter.listen(left, right);
    this.frames += left.length;
    if (this.frames < this.periodFrames) return;
    meter.advance(this.frames / mixer.timing.sampleRate);
    this.frames = 0;
    if (this.takeReadings() || this.isOutdated) this.emitReadings();
  }

  /** True if any has changed. */
  takeReadings() {
    let hasChanged = false;
    for (let index = 0; index < this.readings.length; index++) {
      const reading = this.readings[index];
      const exact = reading.read();
      const value = exact === null ? null : Math.round(exact * STEPS_PER_UNIT) / STEPS_PER_UNIT;
      if (value !== reading.value) hasChanged = true;
      reading.value = value;
    }
    return hasChanged;
  }

  emitReadings() {
    const present = this.readings.filter(({ value }) => value !== null);
    this.isBlank = present.length === 0;
    this.isOutdated = false;
    const readings = Object.fromEntries(present.map(({ name, value }) => [name, value]));
    this.mixer.emit({ type: 'display', readings });
  }
}
