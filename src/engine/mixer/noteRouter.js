import { VoiceAssigner } from './voiceAssigner.js';

/** Keeps the notes that are on, and sends each to its layers by the split. */
export class NoteRouter {
  constructor(patch, layers, emit) {
    this.patch = patch;
    this.assigners = layers.map((layer) => new VoiceAssigner(layer, emit));
    // The first `count` are on, oldest first. The rest wait to be used again.
    this.notes = [];
    this.count = 0;
    this.nextId = 0;
    this.wasEnabled = [true, true];
  }

  start(requestedLayer, pitch, velocity, expression) {
    if (this.count === this.notes.length) {
      this.notes.push({
        id: 0,
        requestedLayer,
        pitch,
        velocity,
        expression,
        isLifted: false,
        inLayer: [false, false],
      });
    }
    const note = this.notes[this.count++];
    this.nextId = (this.nextId + 1) & 0xfffffff;
    note.id = this.nextId;
    note.requestedLayer = requestedLayer;
    note.pitch = pitch;
    note.velocity = velocity;
    note.expression = expression;
    note.isLifted = false;
    for (let layer = 0; layer < 2; layer++) {
      note.inLayer[layer] = this.belongs(note, layer);
      if (note.inLayer[layer]) this.assigners[layer].start(note);
    }
    return note.id;
  }

  slide(id, pitch) {
    const note = this.find(id);
    if (note === null) return;
    note.pitch = pitch;
    for (let layer = 0; layer < 2; layer++) this.assigners[layer].slide(note);
  }

  lift(id) {
    const note = this.find(id);
    if (note !== null) note.isLifted = true;
  }

  release(id, releaseVelocity, isRestruck) {
    const { notes } = this;
    const note = this.find(id);
    if (note === null) return;
    this.count--;
    for (let index = notes.indexOf(note); index < this.count; index++)
      notes[index] = notes[index + 1];
    notes[this.count] = note;
    for (let layer = 0; layer < 2; layer++)
      this.assigners[layer].release(note, releaseVelocity, this.newestKeyDown(layer), isRestruck);
  }

  /** After an edit: a layer gives up the voices that it may no longer play, or joins in again. */
  enforceLimits() {
    for (let layer = 0; layer < 2; layer++) {
      const assigner = this.assigners[layer];
      const { enabled, voiceLimit } = assigner.layer.settings;
      assigner.stealDownTo(enabled ? voiceLimit : 0);
      if (enabled !== this.wasEnabled[layer]) this.voiceNotes(layer);
    }
  }

  /** After a change of preset: the notes that are on carry on, in the new preset's layers. */
  carryOver() {
    this.assigners.forEach((assigner, layer) => {
      const belonging = this.notesOn().filter((note) => this.belongs(note, layer));
      assigner.restartVoices((id) => belonging.find((note) => note.id === id));
      this.voiceNotes(layer);
    });
  }

  /** Starts the newest of a layer's notes that have no voice, as far as there is room. */
  voiceNotes(layer) {
    const assigner = this.assigners[layer];
    const { enabled, voiceLimit } = assigner.layer.settings;
    const notes = this.notesOn();
    this.wasEnabled[layer] = enabled;
    for (const note of notes) note.inLayer[layer] = this.belongs(note, layer);
    const unvoiced = notes.filter((note) => note.inLayer[layer] && !assigner.findHolder(note));
    const room = voiceLimit - assigner.countPlaying();
    for (const note of unvoiced.slice(Math.max(0, unvoiced.length - room))) assigner.start(note);
  }

  notesOn() {
    return this.notes.slice(0, this.count);
  }

  endAll() {
    this.count = 0;
    for (const assigner of this.assigners) assigner.stealDownTo(0);
  }

  belongs(note, layer) {
    const { layers, layerMode, splitNote } = this.patch;
    if (!layers[layer].enabled) return false;
    if (note.requestedLayer !== null) return note.requestedLayer === layer;
    return layerMode === 'stack' || (note.pitch < splitNote ? 0 : 1) === layer;
  }

  find(id) {
    for (let index = this.count - 1; index >= 0; index--)
      if (this.notes[index].id === id) return this.notes[index];
    return null;
  }

  newestKeyDown(layer) {
    for (let index = this.count - 1; index >= 0; index--) {
      const note = this.notes[index];
      if (note.inLayer[layer] && !note.isLifted) return note;
    }
    return null;
  }
}
