import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createInitPreset } from '../../preset/index.js';
import { withValues } from '../patchValues.js';
import { clearingEdits, isRest, pageCopyEdits, rotationEdits } from './steps.js';

/** The sequence that an edit leaves of one whose steps hold their own index as their note. */
function edited(fields, editsOf, choice) {
  const patch = createInitPreset();
  Object.assign(patch.seq, fields).steps.forEach((step, index) => (step.note = index));
  return withValues(patch, editsOf(patch, choice)).seq;
}

test('rotating wraps at the length and leaves the hidden steps', () => {
  const notesAfter = (offset) =>
    edited({ length: 3 }, rotationEdits, offset)
      .steps.slice(0, 5)
      .map((step) => step.note);
  assert.deepEqual(notesAfter(1), [2, 0, 1, 3, 4]);
  assert.deepEqual(notesAfter(-1), [1, 2, 0, 3, 4]);
});

test('copying a page doubles a loop of one page, and no other', () => {
  const doubled = edited({ length: 16 }, pageCopyEdits, 0);
  assert.equal(doubled.length, 32);
  assert.deepEqual(doubled.steps.slice(16), doubled.steps.slice(0, 16));
  const back = edited({ length: 20 }, pageCopyEdits, 1);
  assert.deepEqual([back.length, back.steps[0].note, back.steps[16].note], [20, 16, 16]);
});

test('clearing rests every step and keeps the settings', () => {
  const { steps, scale, length } = edited({ scale: 'blues', length: 7 }, clearingEdits);
  assert.deepEqual([steps.every(isRest), scale, length], [true, 'blues', 7]);
});
