import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createInitPreset } from '../../preset/index.js';
import { LANES, rowAt } from './lanes.js';
import { noteWindowFor } from './noteWindow.js';

const SEEDED = { seed: 3, numRuns: 200 };

/** A pattern whose steps hold `notes`, and after those their own index. */
function pattern(fields, notes = []) {
  const { seq } = createInitPreset();
  const steps = seq.steps.map((step, index) => ({ ...step, note: notes[index] ?? index }));
  return { ...seq, steps, ...fields };
}

test('the note lane has one row for each degree, and a stroke stops at its ends', () => {
  const rows = LANES.note.rowsIn({ scale: 'minorPentatonic', root: 9 }, { low: 45, high: 57 });
  assert.deepEqual(rows, [45, 48, 50, 52, 55, 57]);
  assert.deepEqual([rowAt(rows, -1), rowAt(rows, 0.5), rowAt(rows, 2)], [45, 52, 57]);
});

test('the note lane spans two octaves or more, and holds every note of the loop', () => {
  const holdsNotes = (notes, root) => {
    const sequence = pattern({ length: notes.length, root }, notes);
    const rows = LANES.note.rowsIn(sequence, noteWindowFor(sequence));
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

test('the note lane shrinks again once a far note is back', () => {
  const tall = noteWindowFor(pattern({ length: 2 }, [48, 108]));
  assert.deepEqual([tall.low, tall.high], [48, 108]);
  const back = noteWindowFor(pattern({ length: 2 }, [48, 50]), tall);
  assert.deepEqual([back.low, back.high], [36, 60]);
});

test('a nudge from a typed value lands on the next row', () => {
  assert.deepEqual([LANES.gate.moved(0.33, 1), LANES.gate.moved(0.33, -1)], [0.35, 0.3]);
  assert.deepEqual([LANES.ratchet.moved(4, 1), LANES.tie.moved(false, Infinity)], [4, true]);
});
