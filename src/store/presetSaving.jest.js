import * as fc from 'fast-check';
import omit from 'lodash/omit.js';
import pickBy from 'lodash/pickBy.js';
import { createDisk } from './testing/disk.js';
import { CUTOFF, openTab, settle } from './testing/tab.js';

const CORRUPT = { 'preset:corrupt': '{"name":"Alpha","lay' };

const anyStep = fc.record({
  tabIndex: fc.nat(1),
  action: fc.constantFrom('save', 'save', 'overwrite', 'delete', 'load', 'new', 'relaunch'),
  name: fc.constantFrom('Alpha', 'ALPHA ', 'Beta', 'Gamma', ''),
  pick: fc.nat(3),
  cutoff: fc.integer({ min: 20, max: 20000 }),
  // Storage fails from this call of the step onward, as when the app is killed part-way.
  diesAtCall: fc.option(fc.nat(10), { freq: 2, nil: Infinity }),
  isFull: fc.constantFrom(false, false, false, false, true),
});

const presetsOn = (disk) => pickBy(disk.records, (_, key) => key.startsWith('preset:'));

/** Performs a step, and returns the key that the user has agreed to change, if any. */
async function perform(tab, disk, { action, name, pick, cutoff }) {
  const keys = Object.keys(omit(presetsOn(disk), Object.keys(CORRUPT)));
  const pickedId = keys[pick % keys.length]?.replace('preset:', '') ?? 'missing';
  if (action === 'relaunch') return void (await tab.launch());
  if (action === 'delete') {
    await tab.deletePreset(pickedId);
    return disk.records[`preset:${pickedId}`] ? undefined : `preset:${pickedId}`;
  }
  if (action === 'load' || action === 'new') {
    await (action === 'new' ? tab.requestNewPreset() : tab.requestPreset(pickedId));
    return void (await tab.finishPrompt({ discardEdits: true }));
  }

  tab.setPatchValue(CUTOFF, cutoff);
  const { patch, baseline } = tab.usePatchStore.getState();
  const before = presetsOn(disk);
  let result = await tab.save(name);
  const overwrites = result.outcome === 'collision' && action === 'overwrite';
  if (overwrites) result = await tab.save(name, { overwriteId: result.id });
  if (result.outcome !== 'saved') return void expect(tab.patch()).toBe(patch);

  const key = `preset:${result.id}`;
  // Unasked, a save replaces nothing but the very record that this tab loaded.
  if (before[key] && !overwrites) expect(before[key]).toBe(JSON.stringify(baseline));
  expect(disk.read(key).name).toBe(name.trim());
  expect(JSON.stringify(disk.read(key).layers)).toBe(JSON.stringify(patch.layers));
  return key;
}

test('no order of saves, deletes and failures in two tabs loses or changes a preset', async () => {
  const disk = createDisk();
  const tabs = [await openTab(disk), await openTab(disk)];
  const outcomes = { changed: 0, unchanged: 0 };

  async function run(steps) {
    Object.assign(disk, { records: { ...CORRUPT }, fails: () => false, capacity: Infinity });
    for (const tab of tabs) await tab.launch();
    for (const step of steps) {
      let calls = 0;
      disk.fails = () => calls++ >= step.diesAtCall;
      disk.capacity = step.isFull ? disk.size() : Infinity;
      const before = presetsOn(disk);
      const agreedKey = await perform(tabs[step.tabIndex], disk, step);
      await settle();
      expect(omit(presetsOn(disk), [agreedKey])).toEqual(omit(before, [agreedKey]));
      outcomes[agreedKey ? 'changed' : 'unchanged'] += 1;
    }
  }

  const anySteps = fc.array(anyStep, { minLength: 10, maxLength: 20 });
  await fc.assert(fc.asyncProperty(anySteps, run), { seed: 1, numRuns: 25 });
  expect(Math.min(outcomes.changed, outcomes.unchanged)).toBeGreaterThan(50);
});
