import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import uniqWith from 'lodash/uniqWith.js';
import { FACTORY_INDEX } from '../preset/factory.js';
import draft from '../preset/fixtures/format-1/draft.json';
import hostState from '../preset/fixtures/format-1/hostState.json';
import preset from '../preset/fixtures/format-1/preset.json';
import settings from '../preset/fixtures/format-1/settings.json';
import draft2 from '../preset/fixtures/format-2/draft.json';
import preset2 from '../preset/fixtures/format-2/preset.json';
import settings2 from '../preset/fixtures/format-2/settings.json';
import { parsePreset } from '../preset/schema.js';
import { createSignal } from '../utils/signal.js';
import { createDisk, userRecord } from './testing/disk.js';
import { CUTOFF, openTab, settle } from './testing/tab.js';

const migrated = (record) => parsePreset(record).preset;
const diskOf = (records) => createDisk(mapValues(records, (value) => JSON.stringify(value)));

describe.each([
  [1, { settings, preset, draft }],
  [2, { settings: settings2, preset: preset2, draft: draft2 }],
])('what format %d stored', (_, stored) => {
  const presetKey = `preset:${stored.preset.id}`;

  test('settings and a preset open whole, and nothing else is read or rewritten', async () => {
    const disk = diskOf({ settings: stored.settings, [presetKey]: stored.preset });
    disk.records['preset:other'] = userRecord('other', 'Other');
    const before = { ...disk.records };
    const tab = await openTab(disk);
    expect(tab.useSettingsStore.getState()).toMatchObject(stored.settings);
    expect([tab.patch(), tab.isDirty()]).toEqual([migrated(stored.preset), false]);
    expect(tab.synthEngine.calls[0]).toEqual([
      'configure',
      expect.objectContaining({
        midiChannel: 3,
        mpeEnabled: true,
        mpeBendRange: 24,
        velocityCurve: 'soft',
      }),
    ]);
    expect(uniqWith(tab.synthEngine.calls.slice(1), isEqual)).toEqual([
      ['setTempo', stored.settings.tempo],
      ['loadPreset', migrated(stored.preset)],
    ]);
    expect(disk.reads).not.toContain('preset:other');
    await tab.refreshLibrary();
    await tab.leave();
    expect(disk.records).toEqual(before);
  });

  test('a draft comes back whole and dirty, and still updates its preset', async () => {
    const disk = diskOf({ draft: stored.draft, [presetKey]: stored.preset });
    const tab = await openTab(disk);
    expect([tab.patch(), tab.isDirty()]).toEqual([migrated(stored.draft.patch), true]);
    await tab.leave();
    expect(disk.keys('draft').map(disk.read)).toEqual([stored.draft]);
    expect(await tab.save(stored.preset.name)).toEqual({ outcome: 'saved', id: stored.preset.id });
    await settle();
    expect(disk.keys('draft')).toEqual([]);
  });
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
