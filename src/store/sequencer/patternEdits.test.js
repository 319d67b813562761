import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createInitPreset } from '../../preset/index.js';
import { laneRows, nudgedValue, rowAt } from './lanes.js';
import { noteWindowFor } from './noteWindow.js';
import { cleared, isRest, rotated, withPageCopied } from './patternEdits.js';
import { crossedColumns } from './stroke.js';

const SEEDED = { seed: 3, numRuns: 200 };

/** A pattern whose steps hold `notes`, and after those their own index. */
function pattern(fields, notes = []) {
  const { seq } = createInitPreset();
  const steps = seq.steps.map((step, index) => ({ ...step, note: notes[index] ?? index }));
  return { ...seq, steps, ...fields };
}

const notesOf = (sequence) => sequence.steps.map((step) => step.note);

test('rotating wraps at the length and leaves the hidden steps', () => {
  assert.deepEqual(notesOf(rotated(pattern({ length: 3 }), 1)).slice(0, 5), [2, 0, 1, 3, 4]);
  assert.deepEqual(notesOf(rotated(pattern({ length: 3 }), -1)).slice(0, 5), [1, 2, 0, 3, 4]);
});

test('copying a page doubles a loop of one page, and no other', () => {
  const doubled = withPageCopied(pattern({ length: 16 }), 0);
  assert.equal(doubled.length, 32);
  assert.deepEqual(doubled.steps.slice(16), doubled.steps.slice(0, 16));
  const back = withPageCopied(pattern({ length: 20 }), 1);
  assert.deepEqual([back.length, back.steps[0].note, back.steps[16].note], [20, 16, 16]);
});

test('clearing rests every step and keeps the settings', () => {
  const { steps, scale, length } = cleared(pattern({ scale: 'blues', length: 7 }));
  assert.deepEqual([steps.every(isRest), scale, length], [true, 'blues', 7]);
});

test('a stroke of any speed crosses every column between its ends', () => {
  const point = fc.record({ column: fc.nat(15), level: fc.nat(100) });
  const leavesNoGap = (from, to) => {
    const crossed = crossedColumns(from, to);
    assert.deepEqual({ ...crossed.at(-1) }, { ...to });
    crossed.forEach(({ column, level }, place) => {
      assert.ok(Math.abs(column - (crossed[place - 1] ?? from).column) <= 1);
      assert.ok((level - from.level) * (level - to.level) <= 0);
    });
  };
  fc.assert(fc.property(point, point, leavesNoGap), SEEDED);
});

test('the note lane has one row for each degree, and a stroke stops at its ends', () => {
  const rows = laneRows('note', { scale: 'minorPentatonic', root: 9 }, { low: 45, high: 57 });
  assert.deepEqual(rows, [45, 48, 50, 52, 55, 57]);
  assert.deepEqual([rowAt(rows, -1), rowAt(rows, 0.5), rowAt(rows, 2)], [45, 52, 57]);
});

test('the note lane spans two octaves or more, and holds every note of the loop', () => {
  const holdsNotes = (notes, root) => {
    const sequence = pattern({ length: notes.length, root }, notes);
    const rows = laneRows('note', sequence, noteWindowFor(sequence));
    assert.ok(rows.length >= 13 && notes.every((note) => rows.includes(note)));
    assert.ok(noteWindowFor(sequence).high - noteWindowFor(sequence).low >= 24);
  };
  const notes = fc.array(fc.nat(127), { minLength: 1, maxLength: 32 });
  fc.assert(fc.property(notes, fc.nat(11), holdsNotes), SEEDED);
});

test('the note lane stays still while the notes fit', () => {
  const window = noteWindowFor(pattern({ length: 1 }, [48]));
  assert.deepEqual([window.low, window.high], [36, 60]);
  assert.equal(noteWindowFor(pattern({ length: 1 }, [60]), window), window);
  assert.equal(noteWindowFor(pattern({ length: 1 }, [61]), window).high, 72);
});

test('a nudge from a typed value lands on the next row', () => {
  assert.deepEqual([nudgedValue('gate', 0.33, 1), nudgedValue('gate', 0.33, -1)], [0.35, 0.3]);
  assert.deepEqual([nudgedValue('ratchet', 4, 1), nudgedValue('tie', false, Infinity)], [4, true]);
});
