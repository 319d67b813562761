import { RELEASE_VELOCITY } from './inputs.js';
import { keyRole, patternLayerOf, plainRole } from './keyRole.js';
import { soundingPitch } from './scales.js';

/** In place of the id of one of the mixer's notes. */
export const NO_NOTE = -1;

/** Far more than hands can play: it only bounds what a flood of note-ons can cost. */
export const MAX_KEYS = 256;

export const createExpression = () => ({ bendSemitones: 0, bend: 0, pressure: 0, timbre: 0 });

/**
 * Every key that is down, latched by Hold or kept by a pedal, oldest first, and the note that each
 * has started. A key's address is `{ deviceId, channel, note, layer }`. After any change,
 * `followPatch` and `voice` bring roles, latches and notes up to date.
 */
export class Keys {
  constructor({ patch, mixer, emit }) {
    this.patch = patch;
    this.mixer = mixer;
    this.emit = emit;
    this.all = [];
    // The keys that drive the pattern.
    this.chord = [];
    this.hold = false;
    // For each device with a pedal down, one bit for each channel that has it down.
    this.pedals = new Map();
    this.pressCount = 0;
  }

  find({ deviceId, channel, note, layer }) {
    return this.all.find(
      (key) =>
        key.note === note &&
        key.channel === channel &&
        key.deviceId === deviceId &&
        key.layer === layer
    );
  }

  press(address, velocity, expression, isRecorded) {
    const earlier = this.find(address);
    if (earlier) {
      this.endNote(earlier, true);
      this.remove(earlier);
    }
    const key = this.add(address, velocity, expression, isRecorded);
    if (key.role.latches && !this.all.some((other) => other.down && other.role.latches)) {
      for (const other of this.all) other.latched = false;
    }
    key.down = true;
    this.reportKey(key);
    return key;
  }

  /** Presses a key that has `role` whatever the patch says, and leaves the latches alone. */
  pressInRole(address, velocity, role) {
    const key = this.add(address, velocity, createExpression(), false);
    this.reportKey(Object.assign(key, { role, keepsRole: true, down: true }));
  }

  /** Returns the key, if it was down. */
  lift(address, releaseVelocity = RELEASE_VELOCITY.initial) {
    const key = this.find(address);
    if (!key?.down) return null;
    key.releaseVelocity = releaseVelocity;
    this.raise(key);
    if (key.noteId !== NO_NOTE) this.mixer.liftNote(key.noteId);
    return key;
  }

  /** Latches a key that nobody is pressing. */
  latch(address, velocity) {
    if (!this.find(address)) this.add(address, velocity, createExpression(), false).latched = true;
  }

  setPedal(deviceId, channel, down) {
    const others = (this.pedals.get(deviceId) ?? 0) & ~(1 << channel);
    if (down || others) this.pedals.set(deviceId, others | (down << channel));
    else this.pedals.delete(deviceId);
  }

  liftWhere(matches) {
    for (const key of this.all.filter(matches)) this.lift(key);
  }

  removeWhere(matches) {
    for (const key of this.all.filter(matches)) this.remove(key);
  }

  /** Gives each key the role that the patch has for it, and lets go of those that nothing keeps. */
  followPatch() {
    for (const key of this.all) {
      if (!key.keepsRole) key.role = keyRole(this.patch, key.note);
      key.latched = this.hold && key.role.latches && (key.latched || key.down);
    }
    const isSustained = (key) => this.pedals.size > 0 && key.layer === null;
    this.removeWhere((key) => !key.down && !key.latched && !isSustained(key));
    this.chord = this.all.filter((key) => key.role.drivesPattern);
  }

  /** Starts and ends notes so that each key sounds where its role says. */
  voice(isSilenced) {
    for (const key of this.all) {
      const sounds = key.role.plays && !isSilenced;
      if (!sounds || key.noteLayer !== key.role.layer) this.endNote(key);
      if (sounds && key.noteId === NO_NOTE) this.startNote(key);
    }
  }

  add({ deviceId, channel, note, layer }, velocity, expression, isRecorded) {
    if (this.all.length === MAX_KEYS) this.remove(this.all.find((key) => !key.down) ?? this.all[0]);
    const { patch } = this;
    const keepsRole = isRecorded || layer !== null;
    const key = {
      deviceId,
      channel,
      note,
      layer,
      // A recorded key sounds as its step will: in the scale, and on the pattern's layer.
      pitch: isRecorded ? soundingPitch(note, patch.seq) : note,
      role: keepsRole ? plainRole(layer ?? patternLayerOf(patch)) : keyRole(patch, note),
      keepsRole,
      velocity,
      releaseVelocity: RELEASE_VELOCITY.initial,
      expression,
      order: this.pressCount++,
      down: false,
      latched: false,
      noteId: NO_NOTE,
      noteLayer: null,
    };
    this.all.push(key);
    return key;
  }

  remove(key) {
    this.raise(key);
    this.endNote(key);
    this.all.splice(this.all.indexOf(key), 1);
  }

  raise(key) {
    if (!key.down) return;
    key.down = false;
    const isStillDown = (other) => other.down && other.note === key.note && other.layer === null;
    if (!this.all.some(isStillDown)) this.reportKey(key);
  }

  reportKey({ note, down, layer }) {
    if (layer === null) this.emit?.({ type: 'key', note, down });
  }

  startNote(key) {
    key.noteLayer = key.role.layer;
    key.noteId = this.mixer.startNote(key.noteLayer, key.pitch, key.velocity, key.expression);
    if (!key.down) this.mixer.liftNote(key.noteId);
  }

  endNote(key, isRestruck = false) {
    if (key.noteId !== NO_NOTE) this.mixer.releaseNote(key.noteId, key.releaseVelocity, isRestruck);
    key.noteId = NO_NOTE;
  }
}
