const DIMENSIONS = ['bend', 'pressure', 'timbre'];

/** The morph's sources that come to rest with their device. The others stay where they were left. */
const RESTING_SOURCES = ['pressure', 'cc:74'];

/** Writes the controls that act on every note. The device that moved one last owns it. */
export class GlobalControllers {
  constructor({ patch, controls, emit }) {
    this.patch = patch;
    this.controls = controls;
    this.emit = emit;
    this.owners = { bend: null, pressure: null, timbre: null, morph: null };
  }

  /** `dimension` is bend, pressure or timbre. */
  set(dimension, value, device) {
    this.owners[dimension] = device;
    this.controls[dimension] = value;
    this.scaleBend();
  }

  scaleBend() {
    this.controls.bendSemitones = this.controls.bend * (this.owners.bend?.bendRange ?? 0);
  }

  /** Returns to rest whatever `device` moved last. */
  release(device) {
    for (const dimension of DIMENSIONS) {
      if (this.owners[dimension] === device) this.set(dimension, 0, null);
    }
    if (this.owners.morph !== device || this.controls.morph < 0) return;
    for (const source of RESTING_SOURCES) this.moveMorph(source, 0);
  }

  setModWheel(value) {
    this.controls.modWheel = value;
    this.moveMorph('modWheel', value);
    this.moveMorph('cc:1', value);
  }

  moveMorph(source, value, device = null) {
    if (this.patch.morphSource !== source) return;
    this.owners.morph = device;
    if (this.controls.morph === value) return;
    this.controls.morph = value;
    this.emit?.({ type: 'morph', position: value });
  }
}
