import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SCALES } from '../../preset/enumerations.js';
import { isInScale, moveByDegrees, soundingPitch } from './scales.js';

const C_MAJOR = { scale: 'major', root: 0 };

test('a pitch snaps to the nearest note of every scale and root, and a tie goes down', () => {
  for (const scale of Object.keys(SCALES)) {
    for (let root = 0; root < 12; root++) {
      const members = [36, 48, 60, 72].flatMap((c) => SCALES[scale].map((step) => c + root + step));
      for (let note = 54; note < 66; note++) {
        const byDistance = (a, b) => Math.abs(a - note) - Math.abs(b - note) || a - b;
        assert.equal(soundingPitch(note, { scale, root }), members.toSorted(byDistance)[0]);
      }
    }
  }
});

test('a pitch out of range moves by octaves into it, after snapping', () => {
  assert.equal(soundingPitch(127, C_MAJOR, 3), 117);
  assert.equal(soundingPitch(127, C_MAJOR, 72), 127);
  assert.equal(soundingPitch(0, C_MAJOR, -2), 9);
  assert.equal(soundingPitch(0, C_MAJOR, -48), 0);
});

test('moving by degrees walks the scale and stops at the ends', () => {
  assert.deepEqual(
    [-2, -1, 0, 1, 2, 3, 7].map((degrees) => moveByDegrees(48, degrees, C_MAJOR)),
    [45, 47, 48, 50, 52, 53, 60]
  );
  assert.equal(moveByDegrees(49, 1, C_MAJOR), 50);
  assert.equal(moveByDegrees(3, -40, C_MAJOR), 0);
  const wholeTone = { scale: 'wholeTone', root: 0 };
  assert.equal(moveByDegrees(120, 40, wholeTone), 126);
  assert.equal(isInScale(127, wholeTone), false);
});
