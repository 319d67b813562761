import * as fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep.js';
import pickBy from 'lodash/pickBy.js';
import range from 'lodash/range.js';
import set from 'lodash/set.js';
import { FACTORY_INDEX } from '../preset/factory.js';
import { createDisk, userRecord } from './testing/disk.js';
import { CUTOFF, openTab } from './testing/tab.js';

let disk;
let tab;

beforeEach(async () => {
  disk = createDisk({
    'preset:dark': userRecord('dark', 'Dark Pad'),
    'preset:bass': userRecord('bass', 'Bass one'),
  });
  tab = await openTab(disk);
});

const fileOf = (contents, name = 'file.json') => ({
  name,
  byteCount: contents.length,
  readBytes: async () => new TextEncoder().encode(contents),
});
const backupOf = (texts) => fileOf(`{"presets":[${texts}]}`);
const starsOf = (each) => [...each.useStarStore.getState().stars];
const presetsOnDisk = () => pickBy(disk.records, (_, key) => key.startsWith('preset:'));

async function importFiles(...files) {
  await tab.importFiles(files);
  return tab.useTransferStore.getState().report;
}

test('two tabs keep each other’s stars, and a star that can’t be stored goes out', async () => {
  const other = await openTab(disk);
  const factoryId = FACTORY_INDEX[0].id;
  await tab.toggleStar('dark');
  await Promise.all([factoryId, 'bass', 'bass'].map(other.toggleStar));
  expect([starsOf(other), other.isDirty()]).toEqual([['dark', factoryId], false]);
  await tab.deletePreset('dark');
  expect(disk.read('stars')).toEqual([factoryId]);

  disk.fails = (method) => method === 'setItem';
  const starring = tab.toggleStar('bass');
  expect(starsOf(tab)).toEqual([factoryId, 'bass']);
  await starring;
  expect([starsOf(tab), tab.toast()]).toEqual([[factoryId], 'library.starNotStored']);
});

test('a renamed preset keeps its edits in every tab that has it, and saves unasked', async () => {
  const other = await openTab(disk);
  const before = disk.read('preset:dark');
  for (const each of [tab, other]) {
    await each.requestPreset('dark');
    each.setPatchValue(CUTOFF, 333);
  }
  const renamed = { name: 'Night', category: 'texture' };
  expect(await tab.renamePreset('dark', renamed)).toEqual({ outcome: 'saved', id: 'dark' });
  expect(disk.read('preset:dark')).toEqual({
    ...before,
    ...renamed,
    updatedAt: expect.any(String),
  });
  await other.followOtherTab();
  for (const each of [tab, other]) {
    expect([each.patch().name, each.getPatchValue(CUTOFF), each.isDirty()]).toEqual([
      'Night',
      333,
      true,
    ]);
  }
  other.setPatchValue(CUTOFF, 444);
  expect(await other.save('Night')).toEqual({ outcome: 'saved', id: 'dark' });

  // A rename does not hide that change from this tab.
  await tab.renamePreset('dark', { name: 'Dusk', category: 'pad' });
  expect([tab.patch().name, (await tab.save('Dusk')).reason]).toEqual(['Dusk', 'changedElsewhere']);
});

test('renaming collides as saving does, and costs a newer version’s record nothing', async () => {
  const newer = { schemaVersion: 9, category: 'drone', macros: [1] };
  disk.records['preset:new'] = userRecord('new', 'Future', newer);
  const request = { name: 'bass  one', category: 'lead' };
  const collision = { outcome: 'collision', reason: 'nameTaken', id: 'bass', name: 'Bass one' };
  expect(await tab.renamePreset('new', request)).toEqual(collision);
  expect(await tab.save('Bass\u200b one')).toEqual(collision);
  expect((await tab.renamePreset('new', { name: ' ' })).reason).toBe('empty');
  expect((await tab.renamePreset('gone', request)).reason).toBe('presetGone');
  await tab.renamePreset('new', { ...request, overwriteId: 'bass' });
  expect(disk.keys('preset:')).toEqual(['preset:dark', 'preset:new']);
  expect(disk.read('preset:new')).toMatchObject({ ...newer, name: 'bass  one' });
});

test('look-alikes that are already stored each open and update', async () => {
  disk.records['preset:twin'] = userRecord('twin', 'Bass  one');
  for (const id of ['bass', 'twin']) {
    await tab.requestPreset(id);
    expect(await tab.save(tab.patch().name)).toEqual({ outcome: 'saved', id });
  }
});

test('a save reads no other preset again', async () => {
  await tab.refreshLibrary();
  disk.reads = [];
  const { id } = await tab.save('Mine');
  expect(new Set(disk.reads.filter((key) => key.startsWith('preset:')))).toEqual(
    new Set([`preset:${id}`])
  );
});

test('a large library is listed from its outline, and then from its records', async () => {
  for (const index of range(100))
    disk.records[`preset:${index}`] = userRecord('copy', `Sound ${index}`);
  await tab.refreshLibrary();
  delete disk.records['preset:dark'];
  disk.records['preset:bass'] = '{';
  tab = await tab.reload();
  disk.reads = [];
  const shown = [];
  tab.useLibraryStore.subscribe(({ userPresets }) =>
    shown.push([userPresets.length, disk.reads.includes('preset:0')])
  );
  await tab.refreshLibrary();
  expect(shown).toEqual([
    [101, false],
    [100, true],
  ]);
});

test('an import that fills storage says how far it got, and can be run again', async () => {
  const texts = range(5).map((index) =>
    userRecord(`id-${index}`, 'Dark Pad', { splitNote: index })
  );
  const backup = backupOf([userRecord('bad', 'Bad', { splitNote: 400 }), ...texts]);
  disk.capacity = disk.size() + 2.5 * texts[0].length;
  expect(await importFiles(backup)).toMatchObject({ addedCount: 2, stoppedBy: 'storageFull' });
  disk.capacity = Infinity;
  expect(await importFiles(backup)).toEqual({
    addedCount: 3,
    skippedCount: 2,
    renamed: [4, 5, 6].map((number) => ({ from: 'Dark Pad', to: `Dark Pad ${number}` })),
    unreadable: [{ file: 'file.json', name: 'Bad', fault: 'invalidField', field: 'splitNote' }],
    stoppedBy: null,
  });
});

test('unreadable records travel untouched, and only those still unreadable are deleted', async () => {
  Object.assign(disk.records, {
    'preset:cut': '{"name":"Cu',
    'preset:busy': userRecord('busy', 'Busy'),
  });
  await tab.exportBackup();
  disk.records['preset:late'] = userRecord('late', 'Late');
  disk.fails = (_, key) => key === 'preset:late';
  await tab.refreshLibrary();
  await tab.exportUnreadable();
  expect(tab.toast()).toBe('library.export.leftOut');
  for (const { contents } of tab.savedFiles) {
    expect(JSON.parse(contents).unreadable).toEqual([{ id: 'cut', text: '{"name":"Cu' }]);
  }
  disk.fails = () => false;
  await tab.deleteUnreadable(tab.library().unreadableIds);
  expect([disk.keys('preset:').length, disk.records['preset:cut']]).toEqual([4, undefined]);
});

test('an exported preset has its unsaved edits, and a factory one comes back as the user’s', async () => {
  tab.setPatchValue(CUTOFF, 333);
  await tab.exportPreset();
  await importFiles(fileOf(tab.savedFiles[0].contents));
  const { id } = tab.library().userPresets.find(({ name }) => name === FACTORY_INDEX[0].name);
  expect(id).not.toBe(FACTORY_INDEX[0].id);
  expect(disk.read(`preset:${id}`).layers).toEqual(tab.patch().layers);
});

test('no import changes a stored record, or adds anything the second time', async () => {
  const original = disk.read('preset:dark');
  const change = (path, ...values) => fc.tuple(fc.constant(path), fc.constantFrom(...values));
  const anyChange = fc.oneof(
    change('id', 'bass', 'cut', 'fresh', '__proto__', 'a:b', FACTORY_INDEX[0].id),
    change('name', 'Bass  one', 'Dark Pad 2', 'dark pad', 'x'.repeat(40)),
    change('splitNote', 1, 2, 3),
    change('schemaVersion', 1, 3),
    fc.tuple(
      fc.constantFrom('id', 'name', 'origin', 'layers', 'seq.steps.3'),
      fc.jsonValue({ maxDepth: 1 })
    )
  );
  const anyEntry = fc
    .array(anyChange, { minLength: 1, maxLength: 3 })
    .map((changes) =>
      JSON.stringify(changes.reduce((entry, each) => set(entry, ...each), cloneDeep(original)))
    );
  const anyFile = fc.oneof(
    anyEntry.map((text) => fileOf(text)),
    fc.tuple(anyEntry, fc.nat(9000)).map(([text, end]) => fileOf(text.slice(0, end))),
    fc.array(fc.oneof(anyEntry, anyEntry, fc.json({ maxDepth: 1 })), { maxLength: 5 }).map(backupOf)
  );
  const start = { ...disk.records, 'preset:cut': '{' };
  let addedCount = 0;

  async function run(files) {
    disk.records = { ...start };
    const report = await importFiles(...files);
    expect([report.stoppedBy, tab.library().unreadableIds]).toEqual([null, ['cut']]);
    expect(disk.keys('preset:')).toHaveLength(3 + report.addedCount);
    expect(disk.records).toMatchObject(start);
    const imported = presetsOnDisk();
    await importFiles(...files);
    expect(presetsOnDisk()).toEqual(imported);
    addedCount += report.addedCount;
  }

  await fc.assert(fc.asyncProperty(fc.array(anyFile, { minLength: 2, maxLength: 4 }), run), {
    seed: 1,
    numRuns: 40,
  });
  expect(addedCount).toBeGreaterThan(30);
});
