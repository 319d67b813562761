import { continuous } from '../../preset/fields.js';
import { VELOCITY, addressOf, orDefault } from './inputs.js';
import { MAX_KEYS } from './keys.js';

const DEVICE_ID = Symbol('phrase');
const SECONDS = continuous(0, 10, 0, 'seconds');

const isOwn = (key) => key.deviceId === DEVICE_ID;

/** A few keys that the engine presses and lets go by itself, so that a preset can be heard. */
export class Phrase {
  constructor({ clock, keys }) {
    this.clock = clock;
    this.keys = keys;
    this.role = null;
    // What is still to come, as `{ frame, address, velocity }`. A null velocity lets the key go.
    this.moves = [];
    this.dueFrame = Infinity;
  }

  get drivesPattern() {
    return this.moves.length > 0 && this.role.drivesPattern;
  }

  /** Each of `notes` is `{ note, velocity, startSeconds, seconds }`, and is pressed in `role`. */
  start(notes, role) {
    const { frame, sampleRate } = this.clock;
    const toFrames = (seconds) => Math.round(orDefault(SECONDS, seconds) * sampleRate);
    this.role = role;
    this.moves = notes
      .slice(0, MAX_KEYS)
      .flatMap((entry) => {
        const address = addressOf(DEVICE_ID, null, entry?.note);
        if (!address) return [];
        const startFrame = frame + toFrames(entry.startSeconds);
        return [
          { frame: startFrame, address, velocity: orDefault(VELOCITY, entry.velocity) },
          { frame: startFrame + toFrames(entry.seconds), address, velocity: null },
        ];
      })
      .sort((first, second) => first.frame - second.frame);
    this.dueFrame = this.moves[0]?.frame ?? Infinity;
  }

  /** Keys are removed rather than lifted, which a pedal would sustain. */
  fireDueEvents() {
    while (this.dueFrame <= this.clock.frame) {
      const { address, velocity } = this.moves.shift();
      this.keys.removeWhere((key) => isOwn(key) && key.note === address.note);
      if (velocity !== null) this.keys.pressInRole(address, velocity, this.role);
      this.dueFrame = this.moves[0]?.frame ?? Infinity;
    }
  }

  /** Returns whether a phrase was playing. */
  end() {
    if (this.moves.length === 0) return false;
    this.keys.removeWhere(isOwn);
    this.moves = [];
    this.dueFrame = Infinity;
    return true;
  }
}
