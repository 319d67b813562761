// Hold, Play and the latched keys as JSON, so that a fresh engine can take over from a lost one.
import { VELOCITY, addressOf, orDefault } from './inputs.js';
import { MAX_KEYS } from './keys.js';

/** Emits `performance` when that state has changed, and `pattern` when one starts or stops. */
export class PerformanceReporter {
  constructor({ keys, emit }) {
    this.keys = keys;
    this.emit = emit;
    this.hold = false;
    this.playing = false;
    this.latchedKeys = [];
    this.running = false;
  }

  report(playing, running) {
    if (!this.emit) return;
    if (running !== this.running) this.emit({ type: 'pattern', running });
    this.running = running;
    const { hold, all } = this.keys;
    const latchedKeys = all.filter((key) => key.latched);
    const sameKeys =
      latchedKeys.length === this.latchedKeys.length &&
      latchedKeys.every((key, index) => key === this.latchedKeys[index]);
    if (sameKeys && hold === this.hold && playing === this.playing) return;

    Object.assign(this, { hold, playing, latchedKeys });
    const latched = latchedKeys.map(({ deviceId, channel, note, velocity }) => ({
      deviceId,
      channel,
      note,
      velocity,
    }));
    this.emit({ type: 'performance', state: { hold, playing, latched } });
  }
}

/** Replaces the latched keys with those of a reported state. */
export function restoreLatches(keys, latched) {
  keys.removeWhere((key) => key.latched && !key.down);
  if (!Array.isArray(latched)) return;
  for (const entry of latched.slice(0, MAX_KEYS)) {
    const address = addressOf(entry?.deviceId, null, entry?.note, entry?.channel);
    if (address) keys.latch(address, orDefault(VELOCITY, entry.velocity));
  }
}
