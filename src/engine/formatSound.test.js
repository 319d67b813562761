import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureStoredPatch, readFixture, STORED_PATCHES } from './testing/formatSound.js';

const TOLERANCE_DB = 1;
const REFERENCE = readFixture('bandLevels');

for (const [name, record] of Object.entries(STORED_PATCHES)) {
  test(`a format 1 ${name} still sounds the same`, () => {
    const measured = measureStoredPatch(record);
    assert.ok(Math.max(...measured.flat()) > -40, 'it is all but silent');
    REFERENCE[name].forEach((levels, window) =>
      levels.forEach((expected, band) => {
        const level = measured[window][band];
        assert.ok(
          Math.abs(level - expected) <= TOLERANCE_DB,
          `band ${band} of window ${window} is at ${level} dB, and was at ${expected} dB`
        );
      })
    );
  });
}
