import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { measureStoredPatch } from './testing/formatSound.js';

const TOLERANCE_DB = 1;

const readFixture = (name) =>
  JSON.parse(readFileSync(new URL(`../preset/fixtures/format-1/${name}.json`, import.meta.url)));

const STORED_PATCHES = {
  preset: readFixture('preset'),
  draft: readFixture('draft').patch,
  hostState: readFixture('hostState'),
};

function assertSameSound(measured, reference) {
  assert.ok(Math.max(...measured.flat()) > -40, 'it is all but silent');
  reference.forEach((levels, window) =>
    levels.forEach((expected, band) => {
      const level = measured[window][band];
      assert.ok(
        Math.abs(level - expected) <= TOLERANCE_DB,
        `band ${band} of window ${window} is at ${level} dB, and was at ${expected} dB`
      );
    })
  );
}

for (const [name, reference] of Object.entries(readFixture('bandLevels'))) {
  test(`a format 1 ${name} still sounds the same`, () => {
    assertSameSound(measureStoredPatch(STORED_PATCHES[name]), reference);
  });
}

// `plain` strips the stored preset down to one oscillator, so that each part is heard alone.
const { plain, parts } = readFixture('partLevels');

for (const [name, { edits, levels }] of Object.entries(parts)) {
  test(`format 1's ${name} still sounds the same`, () => {
    assertSameSound(measureStoredPatch(STORED_PATCHES.preset, { ...plain, ...edits }), levels);
  });
}
