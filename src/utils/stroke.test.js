import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { columnAt, Stroke } from './stroke.js';

const SURFACE = { width: 160, count: 16 };

test('a stroke of any speed crosses every column between its ends, and none outside', () => {
  const point = fc.record({ x: fc.integer({ min: -50, max: 210 }), y: fc.nat(100) });
  const leavesNoGap = (from, to) => {
    const crossed = new Stroke(SURFACE, from).extendTo(to);
    assert.deepEqual(crossed.at(-1), { column: columnAt(to.x, SURFACE), y: to.y });
    crossed.forEach(({ column, y }, place) => {
      const before = crossed[place - 1]?.column ?? columnAt(from.x, SURFACE);
      assert.ok(Math.abs(column - before) <= 1 && column >= 0 && column < SURFACE.count);
      assert.ok((y - from.y) * (y - to.y) <= 0);
    });
  };
  fc.assert(fc.property(point, point, leavesNoGap), { seed: 3, numRuns: 200 });
});

test('the column that a stroke leaves keeps its value', () => {
  const stroke = new Stroke(SURFACE, { x: 5, y: 0 });
  assert.deepEqual(stroke.extendTo({ x: 25, y: 10 }), [
    { column: 1, y: 5 },
    { column: 2, y: 10 },
  ]);
});
