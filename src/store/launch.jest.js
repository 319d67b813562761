import mapValues from 'lodash/mapValues.js';
import { FACTORY_INDEX } from '../preset/factory.js';
import draft from '../preset/fixtures/format-1/draft.json';
import hostState from '../preset/fixtures/format-1/hostState.json';
import preset from '../preset/fixtures/format-1/preset.json';
import settings from '../preset/fixtures/format-1/settings.json';
import { parsePreset } from '../preset/schema.js';
import { createSignal } from '../services/audio/signal.js';
import { createDisk, userRecord } from './testing/disk.js';
import { CUTOFF, openTab, settle } from './testing/tab.js';

const migrated = (record) => parsePreset(record).preset;
const diskOf = (records) => createDisk(mapValues(records, (value) => JSON.stringify(value)));

test('settings and a preset of format 1 open whole, and no other preset is read', async () => {
  const disk = diskOf({ settings, [`preset:${preset.id}`]: preset });
  disk.records['preset:other'] = userRecord('other', 'Other');
  const tab = await openTab(disk);
  expect(tab.useSettingsStore.getState()).toEqual(settings);
  expect([tab.patch(), tab.isDirty()]).toEqual([migrated(preset), false]);
  expect(tab.synthEngine.calls).toEqual([
    ['configure', { midiChannel: 3, mpeEnabled: true, mpeBendRange: 24, velocityCurve: 'soft' }],
    ['setTempo', 126.25],
    ['loadPreset', migrated(preset)],
  ]);
  expect(disk.reads).not.toContain('preset:other');
});

test('a draft of format 1 comes back whole and dirty, and still updates its preset', async () => {
  const disk = diskOf({ draft, [`preset:${preset.id}`]: preset });
  const tab = await openTab(disk);
  expect([tab.patch(), tab.isDirty()]).toEqual([migrated(draft.patch), true]);
  expect(await tab.save(preset.name)).toEqual({ outcome: 'saved', id: preset.id });
  await settle();
  expect(disk.keys('draft')).toEqual([]);
});

test.each(['{"patch":', 'null', '[]', JSON.stringify('x'.repeat(1_000_000))])(
  'damaged settings and a damaged draft do not block the launch (%#)',
  async (text) => {
    const tab = await openTab(createDisk({ settings: text, draft: text }));
    expect([tab.patch().id, tab.isDirty()]).toEqual([FACTORY_INDEX[0].id, false]);
  }
);

test('one bad setting costs no other, and an unreadable last preset is reported', async () => {
  const stored = { tempo: 'fast', tourDone: true, lastPresetId: 'bad', toString: 1 };
  const tab = await openTab(diskOf({ settings: stored, 'preset:bad': {} }));
  expect(tab.useSettingsStore.getState()).toMatchObject({ tempo: 120, tourDone: true });
  expect([tab.patch().id, tab.toast()]).toEqual([FACTORY_INDEX[0].id, 'library.unreadable']);
});

test('with no storage at all the app launches, and warns that edits are not kept', async () => {
  const tab = await openTab(Object.assign(createDisk(), { fails: () => true }));
  expect(tab.useInterfaceStore.getState().launched).toBe(true);
  tab.setPatchValue(CUTOFF, 333);
  await tab.leave();
  expect(tab.toast()).toBe('library.draftNotStored');
});

test('the draft is written within a second, even during an endless drag', async () => {
  jest.useFakeTimers();
  const disk = createDisk();
  const tab = await openTab(disk);
  const original = tab.getPatchValue(CUTOFF);
  for (let step = 0; step < 9; step++) {
    tab.setPatchValue(CUTOFF, 101 + step);
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(disk.read('draft').patch.layers[0].filters[0].cutoff).toBeLessThan(110);
  tab.setPatchValue(CUTOFF, original);
  await jest.advanceTimersByTimeAsync(1000);
  expect(disk.keys('draft')).toEqual([]);
  jest.useRealTimers();
});

test('no tab wipes another’s draft: both come back, the newest first', async () => {
  const disk = createDisk();
  const [first, second, idle] = [await openTab(disk), await openTab(disk), await openTab(disk)];
  for (const [tab, cutoff] of [
    [first, 111],
    [second, 222],
    [first, 333],
  ]) {
    tab.setPatchValue(CUTOFF, cutoff);
    await tab.leave();
  }
  idle.setPatchValue(CUTOFF, 444);
  await idle.save('Third');
  await idle.requestNewPreset();
  for (const cutoff of [333, 222]) {
    const relaunched = await openTab(disk);
    expect([relaunched.getPatchValue(CUTOFF), relaunched.isDirty()]).toEqual([cutoff, true]);
    await relaunched.save(`Kept ${cutoff}`);
    await settle();
  }
  expect(disk.keys('draft')).toEqual([]);
});

test('tabs that close at the same instant both keep their drafts', async () => {
  const disk = createDisk();
  const tabs = [await openTab(disk), await openTab(disk)];
  for (const [index, tab] of tabs.entries()) {
    tab.setPatchValue(CUTOFF, 111 * (index + 1));
    await tab.leave();
  }
  const before = { ...disk.records };
  await Promise.all(tabs.map((tab) => tab.leave()));
  expect(disk.keys('draft')).toHaveLength(2);
  expect(disk.records).toEqual(before);
});

test('a draft that a second tab has restored and discarded is stored again by the first', async () => {
  const disk = createDisk();
  const first = await openTab(disk);
  first.setPatchValue(CUTOFF, 111);
  await first.leave();
  const second = await openTab(disk);
  await second.requestNewPreset();
  await second.finishPrompt({ discardEdits: true });
  await settle();
  expect(disk.keys('draft')).toEqual([]);
  await first.leave();
  expect((await openTab(disk)).getPatchValue(CUTOFF)).toBe(111);
});

test('a tab stores only the settings that it changed', async () => {
  const disk = createDisk();
  const [first, second] = [await openTab(disk), await openTab(disk)];
  await first.updateSettings({ tempo: 99, mpeEnabled: true });
  await second.updateSettings({ tempo: 120, midiChannel: 3 });
  expect(disk.read('settings')).toEqual({ tempo: 120, mpeEnabled: true, midiChannel: 3 });
});

test('a plug-in has its own keys and no draft, and takes the host’s state unasked', async () => {
  const pluginHost = { subscribeNotices: createSignal().subscribe };
  const disk = diskOf({ draft, settings, 'preset:standalone': preset });
  const standalone = { ...disk.records };
  const tab = await openTab(disk, { pluginHost });
  expect(tab.synthEngine.calls).toEqual([]);

  const { id } = await tab.save(preset.name);
  expect(tab.library().userPresets).toHaveLength(1);
  tab.setPatchValue(CUTOFF, 333);
  await tab.updateSettings({ tempo: 99 });
  await tab.leave();
  expect(disk.records).toEqual({ ...standalone, [`twinlayer:preset:${id}`]: expect.any(String) });

  await tab.requestNewPreset();
  tab.loadPatch(migrated(hostState));
  expect([tab.patch(), tab.isDirty(), tab.prompt()]).toEqual([migrated(hostState), false, null]);
});
