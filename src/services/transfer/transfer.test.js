import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createInitPreset, parsePreset } from '../../preset/index.js';
import { toNameKey } from '../../utils/nameKey.js';
import { createImportPlanner } from './importPlanner.js';
import { MAX_FILE_BYTES, readPresetFile, writeBackups } from './presetFiles.js';

const fixture = (path) =>
  JSON.parse(readFileSync(new URL(`../../preset/fixtures/${path}.json`, import.meta.url), 'utf8'));

const userPreset = (id, name, fields) => ({
  ...createInitPreset(),
  id,
  name,
  origin: 'user',
  ...fields,
});

function read(contents) {
  const bytes = Buffer.from(contents);
  return readPresetFile({ byteCount: bytes.length, readBytes: async () => bytes });
}

/** Imports into `library`, which is changed, and returns the names that were added. */
function importInto(library, entries) {
  const planner = createImportPlanner(['factory-id']);
  for (const record of library) planner.addStored({ id: record.id, text: JSON.stringify(record) });
  const added = entries.flatMap((entry) => planner.plan(entry).record ?? []);
  library.push(...added);
  return added.map(({ name }) => name);
}

test('a file reads the same however an editor has saved it', async () => {
  const preset = fixture('format-1/preset');
  const pretty = JSON.stringify(preset, null, '\t').replaceAll('\n', '\r\n');
  const utf16 = Buffer.from(`\ufeff${pretty}`, 'utf16le');
  for (const contents of [`\ufeff${pretty}\r\n`, utf16, Buffer.from(utf16).swap16()]) {
    assert.deepEqual(await read(contents), { entries: [preset], stars: [] });
  }
});

test('any other file is refused with its cause, and a huge one unread', async () => {
  const text = JSON.stringify(fixture('format-1/preset'));
  for (const [contents, fault] of [
    [' \n', 'empty'],
    [text.slice(0, 900), 'notJson'],
    [Buffer.from(text, 'latin1'), 'notText'],
    ['Dear diary', 'notPreset'],
    ['{\\rtf1\\ansi}', 'notPreset'],
    ['{"name":"a package"}', 'notPreset'],
    ['null', 'notPreset'],
    ['{"presets":[{"name":"of another app"}]}', 'notPreset'],
    [`{"twinlayerBackup":1,"presets":[${Array(30_000).fill(0)}]}`, 'notPreset'],
  ]) {
    assert.deepEqual(await read(contents), { fault });
  }
  const huge = { byteCount: MAX_FILE_BYTES + 1, readBytes: assert.fail };
  assert.deepEqual(await readPresetFile(huge), { fault: 'fileTooLarge' });
  const folder = { byteCount: 0, readBytes: () => Promise.reject(new Error('EISDIR')) };
  assert.deepEqual(await readPresetFile(folder), { fault: 'notOpened' });
});

test('a library too large for one backup goes into several that can be imported', async () => {
  const presets = Array(52).fill(JSON.stringify({ padding: 'x'.repeat(990_000) }));
  const parts = await Promise.all(
    writeBackups({ presets, stars: ['a'], unreadable: [] }).map(read)
  );
  assert.deepEqual(
    parts.map(({ entries, stars }) => [entries.length, stars]),
    [
      [40, ['a']],
      [12, ['a']],
    ]
  );
});

test('a record comes in as it was: in format 1, or with a newer version’s fields', () => {
  const old = fixture('format-1/preset');
  const newer = userPreset('newer', 'Newer', { schemaVersion: 9, category: 'drone', macros: [1] });
  const library = [];
  importInto(library, [old, { ...newer, instance: {} }]);
  assert.deepEqual(library, [old, newer]);
  assert.deepEqual(importInto(library, [parsePreset(old).preset, newer]), []);
  assert.deepEqual(importInto(library, [{ ...newer, macros: [2] }]), ['Newer 2']);
});

test('a different preset under a taken name gets a number, once', () => {
  const long = 'L'.repeat(40);
  const library = [userPreset('a', 'Bass'), userPreset('b', 'Bass 2'), userPreset('c', long)];
  const entries = [
    userPreset('a', 'bass', { splitNote: 1 }),
    userPreset('x', 'Bass', { splitNote: 2 }),
    userPreset('y', 'Bass 3', { splitNote: 3 }),
    userPreset('z', long, { splitNote: 1 }),
  ];
  assert.deepEqual(importInto(library, entries), [
    'bass 3',
    'Bass 4',
    'Bass 3 2',
    `${'L'.repeat(38)} 2`,
  ]);
  assert.deepEqual(importInto(library, entries), []);
  // Also once a lower number has become free.
  library.splice(1, 1);
  assert.deepEqual(importInto(library, entries), []);
});

test('one sound under two names is two presets, and no id is used twice', () => {
  const library = [];
  const entries = [
    userPreset('a', 'Pad 2'),
    userPreset('a', 'Pad'),
    userPreset('factory-id', 'Own'),
    userPreset('\0', 'Odd'),
  ];
  assert.deepEqual(importInto(library, entries), ['Pad 2', 'Pad', 'Own', 'Odd']);
  assert.equal(new Set([...library.map(({ id }) => id), 'factory-id', '\0']).size, 6);
});

test('names that look alike have one key, and others have not', () => {
  for (const name of [
    'Bass  one',
    'Bass\u200b one',
    'BASS\u2003one\ufe0f',
    '\u200b Bass o\u00adne',
  ]) {
    assert.equal(toNameKey(name), toNameKey('Bass one'));
  }
  for (const name of ['Bassone', 'Báss one'])
    assert.notEqual(toNameKey(name), toNameKey('Bass one'));
});
