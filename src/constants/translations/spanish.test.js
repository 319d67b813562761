import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const FOLDER = new URL('./es/', import.meta.url);

const textsOf = (branch) =>
  typeof branch === 'string' ? [branch] : Object.values(branch).flatMap(textsOf);

test('Spanish has its own words for Off and Hold, and calls a rest Silencio', () => {
  const read = (name) => JSON.parse(readFileSync(new URL(name, FOLDER), 'utf8'));
  const english = textsOf(readdirSync(FOLDER).map(read)).filter((text) =>
    /\b(off|hold)\b/i.test(text)
  );
  assert.deepEqual(english, []);
  assert.equal(read('sequencer.json').rest, 'Silencio');
});
