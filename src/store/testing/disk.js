import { Mutex } from 'async-mutex';
import { createInitPreset } from '../../preset/initialPreset.js';

/** A stored user preset, with any top-level `fields` changed. */
export const userRecord = (id, name, fields) =>
  JSON.stringify({ ...createInitPreset(), id, name, origin: 'user', ...fields });

/**
 * Storage that several tabs can share. `records` is its contents. A call fails when
 * `fails(method, key)` says so, and a write when it would pass `capacity` characters.
 */
export function createDisk(records = {}) {
  const disk = {
    records,
    capacity: Infinity,
    fails: () => false,
    reads: [],
    claims: {},
    lock: new Mutex(),
  };

  const call =
    (method, perform) =>
    async (key, ...rest) => {
      await Promise.resolve();
      if (disk.fails(method, key)) throw new Error(`${method} failed`);
      return perform(key, ...rest);
    };

  disk.asyncStorage = {
    getAllKeys: call('getAllKeys', () => Object.keys(disk.records)),
    getItem: call('getItem', (key) => {
      disk.reads.push(key);
      return disk.records[key] ?? null;
    }),
    removeItem: call('removeItem', (key) => delete disk.records[key]),
    setItem: call('setItem', (key, text) => {
      const size = Object.values({ ...disk.records, [key]: text }).join('').length;
      if (size > disk.capacity) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      disk.records[key] = text;
    }),
  };

  disk.read = (key) => JSON.parse(disk.records[key] ?? null);
  disk.keys = (start) => Object.keys(disk.records).filter((key) => key.startsWith(start));
  disk.size = () => Object.values(disk.records).join('').length;
  return disk;
}
