import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SCALES } from '../preset/enumerations.js';
import { PARAMETERS } from '../preset/parameters.js';
import { spellingOf } from './keySpelling.js';
import { noteName } from './noteNames.js';
import { readValue } from './valueText.js';

const KEYS = [
  ['minor', 0, 'C D E♭ F G A♭ B♭'],
  ['major', 5, 'F G A B♭ C D E'],
  ['major', 4, 'E F# G# A B C# D#'],
  ['major', 1, 'D♭ E♭ F G♭ A♭ B♭ C'],
  ['minor', 1, 'C# D# E F# G# A B'],
  ['minorPentatonic', 3, 'E♭ G♭ A♭ B♭ D♭'],
  ['majorPentatonic', 6, 'F# G# A# C# D#'],
  ['harmonicMinor', 7, 'G A B♭ C D E♭ F#'],
  ['phrygian', 0, 'C D♭ E♭ F G A♭ B♭'],
  ['lydian', 0, 'C D E F# G A B'],
  ['blues', 9, 'A C D E♭ E G'],
  ['wholeTone', 0, 'C D E F# G# A#'],
  ['chromatic', 0, 'C C# D D# E F F# G G# A A# B'],
];

test('a key spells its notes as a score would', () => {
  for (const [scale, root, written] of KEYS) {
    const names = spellingOf({ scale, root });
    assert.equal(SCALES[scale].map((interval) => names[(root + interval) % 12]).join(' '), written);
  }
});

test('every note of every key can be typed back as it is shown', () => {
  const field = PARAMETERS.get('seq.steps.0.note');
  for (const scale of Object.keys(SCALES)) {
    for (let root = 0; root < 12; root++) {
      for (let note = 0; note < 24; note++) {
        assert.equal(readValue(field, noteName(note, spellingOf({ scale, root }))).value, note);
      }
    }
  }
});
