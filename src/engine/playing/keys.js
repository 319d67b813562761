import { RELEASE_VELOCITY } from './inputs.js';

const NO_NOTE = -1;

/** Far more than hands can play: it only bounds what a flood of note-ons can cost. */
export const MAX_KEYS = 256;

export const createExpression = () => ({ bendSemitones: 0, bend: 0, pressure: 0, slide: 0 });

/**
 * Every key that is down, latched by Hold or kept by a pedal, oldest first, and the note that each
 * has started. A key's address is `{ deviceId, channel, note, layer }`.
 */
export class Keys {
  constructor({ sound, emit }) {
    this.sound = sound;
    this.emit = emit;
    this.all = [];
    // The keys that Hold latches and patterns follow: not those sent to one layer, or recorded.
    this.chord = [];
    this.hold = false;
    this.pedalDown = false;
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

  press(address, velocity, expression, inChord) {
    const earlier = this.find(address);
    if (earlier) this.remove(earlier);
    if (inChord && !this.chord.some((key) => key.down)) this.unlatch();
    const key = this.add(address, velocity, expression, inChord);
    key.down = true;
    this.reportKey(key);
    return key;
  }

  /** Returns the key, if it was down. */
  lift(address, releaseVelocity) {
    const key = this.find(address);
    if (!key?.down) return null;
    key.releaseVelocity = releaseVelocity;
    this.raise(key);
    if (!this.isKept(key)) this.remove(key);
    else if (key.noteId !== NO_NOTE) this.sound.liftNote(key.noteId);
    return key;
  }

  /** Latches a key that nobody is pressing. */
  latch(address, velocity) {
    if (this.hold && !this.find(address)) this.add(address, velocity, createExpression(), true);
  }

  unlatch() {
    for (const key of this.chord) key.latched = false;
    this.removeUnkept();
  }

  setHold(on) {
    if (on === this.hold) return;
    this.hold = on;
    if (!on) this.unlatch();
    else for (const key of this.chord) key.latched = true;
  }

  setPedal(down) {
    this.pedalDown = down;
    this.removeUnkept();
  }

  liftAll() {
    for (const key of [...this.all]) this.lift(key, RELEASE_VELOCITY.initial);
  }

  removeWhere(matches) {
    for (const key of this.all.filter(matches)) this.remove(key);
  }

  /** Starts and ends notes so that the chord sounds or not. Other keys always sound. */
  voice(chordSounds) {
    for (const key of this.all) {
      if (key.inChord && !chordSounds) this.endNote(key);
      else if (key.noteId === NO_NOTE) this.startNote(key);
    }
  }

  add({ deviceId, channel, note, layer }, velocity, expression, inChord) {
    if (this.all.length === MAX_KEYS) this.remove(this.all.find((key) => !key.down) ?? this.all[0]);
    const key = {
      deviceId,
      channel,
      note,
      layer,
      velocity,
      releaseVelocity: RELEASE_VELOCITY.initial,
      expression,
      order: this.pressCount++,
      inChord,
      down: false,
      latched: inChord && this.hold,
      noteId: NO_NOTE,
    };
    this.all.push(key);
    if (inChord) this.chord.push(key);
    return key;
  }

  remove(key) {
    this.raise(key);
    this.endNote(key);
    this.all.splice(this.all.indexOf(key), 1);
    if (key.inChord) this.chord.splice(this.chord.indexOf(key), 1);
  }

  isKept(key) {
    return key.down || key.latched || (this.pedalDown && key.layer === null);
  }

  removeUnkept() {
    this.removeWhere((key) => !this.isKept(key));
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
    key.noteId = this.sound.startNote(key.layer, key.note, key.velocity, key.expression);
    if (!key.down) this.sound.liftNote(key.noteId);
  }

  endNote(key) {
    if (key.noteId !== NO_NOTE) this.sound.releaseNote(key.noteId, key.releaseVelocity);
    key.noteId = NO_NOTE;
  }
}
