import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { toFileName } from './fileName.js';

test('a name keeps what a file system allows', () => {
  for (const [name, expected] of [
    ['Marée Haute', 'Marée Haute.json'],
    ['低音 🎹', '低音 🎹.json'],
    ['../AC/DC: "live"?', '_AC_DC_ _live__.json'],
    ['F# 100%', 'F_ 100_.json'],
    ['gpj\u202e.exe', 'gpj.exe.json'],
    ['CON', '_.json'],
    ['...', 'Twinlayer.json'],
  ]) {
    assert.equal(toFileName(name, 'json'), expected);
  }
});

test('any name gives one visible file of at most 255 bytes', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'./\\ :\0', '\ud800', '\u202e', 'nul'),
    fc.string({ unit: 'binary', maxLength: 1 })
  );
  const check = (name) => {
    const fileName = toFileName(name, 'wav');
    assert.match(fileName, /^[^.\s][^/\\:*?"<>|\p{Cc}]*\.wav$/u);
    assert.ok(fileName.isWellFormed() && Buffer.byteLength(fileName) <= 255);
  };
  fc.assert(fc.property(fc.string({ unit, maxLength: 40 }), check), { seed: 1, numRuns: 2000 });
});
