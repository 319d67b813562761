import { Random } from '../dsp/random.js';
import { foldIntoRange } from './scales.js';

const UP = 1;
const DOWN = -1;

/** Keys that come this soon after the first are one chord. */
const CHORD_SECONDS = 0.03;

/** The arpeggiator as a pattern for the PatternPlayer. It walks the chord, octave by octave. */
export class Arpeggio {
  constructor({ clock, patch, seed, keys }) {
    this.clock = clock;
    this.patch = patch;
    this.keys = keys;
    this.random = new Random(seed);
    // The last note played. Its key may be gone, but still marks the place to go on from.
    this.key = null;
    this.octave = 0;
    this.direction = UP;
    // Where it stood at the newest chord's first key, and the ticks played since.
    this.chordStart = null;
    this.chordTicks = 0;
  }

  get rate() {
    return this.patch.arp.rate;
  }

  begin() {
    this.key = null;
    this.chordStart = null;
  }

  /** A tick may have come in the middle of a chord. Goes to where the whole chord would have led. */
  keyAdded() {
    const { clock, key, octave, direction, chordStart } = this;
    if (!chordStart || clock.frame - chordStart.frame > CHORD_SECONDS * clock.sampleRate) {
      this.chordStart = { frame: clock.frame, place: { key, octave, direction } };
      this.chordTicks = 0;
      return;
    }
    Object.assign(this, chordStart.place);
    for (let tick = 0; tick < this.chordTicks; tick++) this.moveInOrder(this.patch.arp.mode);
  }

  end() {}

  isTied() {
    return false;
  }

  isSameStep() {
    return true;
  }

  fill(_tick, hit) {
    const { mode, gate } = this.patch.arp;
    if (mode === 'random') this.moveAtRandom();
    else this.moveInOrder(mode);
    this.chordTicks++;

    hit.pitch = foldIntoRange(this.key.note + 12 * this.octave);
    hit.velocity = this.key.velocity;
    hit.gate = gate;
    hit.ratchet = 1;
    hit.tie = false;
    hit.expression = this.key.expression;
    return true;
  }

  moveAtRandom() {
    const { chord } = this.keys;
    const place = Math.floor(this.random.unipolar() * chord.length * this.patch.arp.octaves);
    this.key = chord[place % chord.length];
    this.octave = Math.floor(place / chord.length);
  }

  moveInOrder(mode) {
    const bounces = mode === 'upDown' || mode === 'downUp';
    if (!bounces || !this.key) this.direction = mode === 'down' || mode === 'downUp' ? DOWN : UP;
    if (this.moveOn()) return;
    if (bounces) {
      this.direction = -this.direction;
      if (this.moveOn()) return;
    }
    this.key = null;
    this.moveOn();
  }

  /** Moves to the nearest note in the current direction. Returns false at the end. */
  moveOn() {
    const { chord } = this.keys;
    let bestKey = null;
    let bestOctave = 0;
    for (let octave = 0; octave < this.patch.arp.octaves; octave++) {
      for (let index = 0; index < chord.length; index++) {
        const key = chord[index];
        if (this.key && !this.comesAfter(key, octave, this.key, this.octave)) continue;
        if (bestKey && !this.comesAfter(bestKey, bestOctave, key, octave)) continue;
        bestKey = key;
        bestOctave = octave;
      }
    }
    if (!bestKey) return false;
    this.key = bestKey;
    this.octave = bestOctave;
    return true;
  }

  comesAfter(key, octave, otherKey, otherOctave) {
    // The channel parts two keys of one pitch. Their order of pressing would not do, since
    // striking a key again would then repeat its note.
    const withinOctave =
      this.patch.arp.mode === 'asPlayed'
        ? key.order - otherKey.order
        : key.note - otherKey.note || key.channel - otherKey.channel;
    return this.direction * (octave - otherOctave || withinOctave) > 0;
  }
}
