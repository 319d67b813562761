import { FACTORY_INDEX } from '../preset/factory.js';
import { createDisk, userRecord } from './testing/disk.js';
import { CUTOFF, openTab, settle } from './testing/tab.js';

let disk;
let tab;

beforeEach(async () => {
  disk = createDisk({ 'preset:dark': userRecord('dark', 'Dark Pad') });
  tab = await openTab(disk);
  await tab.requestPreset('dark');
});

async function edit(editing, cutoff) {
  editing.setPatchValue(CUTOFF, cutoff);
  await editing.leave();
}

const soundOf = (each) => [each.getPatchValue(CUTOFF), each.isDirty()];

test('the draft is written within a second, even during an endless drag', async () => {
  tab.kill();
  jest.useFakeTimers();
  tab = await openTab(disk);
  const original = tab.getPatchValue(CUTOFF);
  for (let step = 0; step < 9; step++) {
    tab.setPatchValue(CUTOFF, 101 + step);
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(disk.read(disk.keys('draft')[0]).patch.layers[0].filters[0].cutoff).toBeLessThan(110);
  tab.setPatchValue(CUTOFF, original);
  await jest.advanceTimersByTimeAsync(1000);
  expect(disk.keys('draft')).toEqual([]);
  jest.useRealTimers();
});

test('a killed tab’s edit comes back, whatever later tabs did, and the newest first', async () => {
  await edit(tab, 111);
  const [editing, saving] = [await openTab(disk), await openTab(disk)];
  expect(editing.isDirty()).toBe(false);
  await edit(editing, 222);
  await edit(saving, 333);
  await saving.save('Third');
  await saving.requestNewPreset();
  [tab, editing].forEach((each) => each.kill());
  for (const cutoff of [222, 111]) {
    const relaunched = await openTab(disk);
    expect([...soundOf(relaunched), relaunched.toast()]).toEqual([
      cutoff,
      true,
      'library.draftRestored',
    ]);
    await relaunched.save(`Kept ${cutoff}`);
    await settle();
  }
  expect(disk.keys('draft')).toEqual([]);
});

test('a reloaded tab keeps its own preset, and its own edit', async () => {
  const other = await openTab(disk);
  await other.requestPreset(FACTORY_INDEX[5].id);
  tab = await tab.reload();
  expect(tab.patch().id).toBe('dark');
  await edit(tab, 111);
  await edit(other, 222);
  other.kill();
  expect(soundOf(await tab.reload())).toEqual([111, true]);
});

test('the room that a deleted preset leaves goes to the save, not to the draft', async () => {
  const padding = 'x'.repeat(12_000);
  disk.records['preset:old'] = userRecord('old', 'Old', { padding });
  disk.capacity = disk.size();
  await edit(tab, 111);
  expect((await tab.save('Mine')).reason).toBe('storageFull');
  await tab.deletePreset('old');
  await edit(tab, 222);
  expect(disk.keys('draft')).toHaveLength(1);
  expect((await tab.save('Mine')).outcome).toBe('saved');
  expect(soundOf(await tab.reload())).toEqual([222, false]);
});

test('a draft that has missed edits comes back, but not as the latest', async () => {
  await edit(tab, 111);
  disk.capacity = disk.size();
  await edit(tab, 12_345.5);
  expect(tab.toast()).toBe('library.draftNotStored');
  tab = await tab.reload();
  expect([...soundOf(tab), tab.toast()]).toEqual([111, true, 'library.draftBehind']);
});

test('a damaged draft and a deleted preset are each reported at one launch', async () => {
  disk.records.draft = '{"patch":';
  tab = await tab.reload();
  expect([tab.patch().id, tab.toast()]).toEqual(['dark', 'library.draftDamaged']);
  tab = await tab.reload();
  expect(tab.toast()).toBeUndefined();

  delete disk.records['preset:dark'];
  tab = await tab.reload();
  expect(tab.toast()).toBe('library.presetGone');
  expect([(await tab.reload()).toast(), (await openTab(disk)).toast()]).toEqual([
    undefined,
    undefined,
  ]);
});

test('after a kill just after an update, the preset is simply saved, and saves again', async () => {
  await edit(tab, 111);
  tab.setPatchValue(CUTOFF, 222);
  let isKilled = false;
  disk.fails = (method, key) => {
    if (isKilled) return true;
    isKilled = method === 'setItem' && key === 'preset:dark';
    return false;
  };
  await tab.save('Dark Pad');
  await settle();
  tab.kill();
  expect(disk.keys('draft')).toHaveLength(1);

  disk.fails = () => false;
  tab = await openTab(disk);
  expect([...soundOf(tab), tab.toast(), disk.keys('draft')]).toEqual([222, false, undefined, []]);
  tab.setPatchValue(CUTOFF, 333);
  expect(await tab.save('Dark Pad')).toEqual({ outcome: 'saved', id: 'dark' });
});
