import { FACTORY_INDEX } from '../preset/factory.js';
import { createDisk, userRecord } from './testing/disk.js';
import { CUTOFF, openTab, settle } from './testing/tab.js';

let disk;
let tab;

beforeEach(async () => {
  disk = createDisk({ 'preset:dark': userRecord('dark', 'Dark Pad') });
  tab = await openTab(disk);
});

describe('loading', () => {
  test('a dirty patch is replaced only on Discard, which clears its draft', async () => {
    tab.setPatchValue(CUTOFF, 333);
    await tab.leave();
    await tab.requestPreset('dark');
    expect(tab.prompt()).toBe('asking');
    tab.cancelPrompt();
    expect(tab.getPatchValue(CUTOFF)).toBe(333);
    await tab.requestPreset('dark');
    await tab.finishPrompt({ discardEdits: true });
    await settle();
    expect([tab.patch().name, tab.isDirty(), disk.keys('draft')]).toEqual(['Dark Pad', false, []]);
    expect(tab.synthEngine.calls.at(-1)).toEqual(['loadPreset', tab.patch()]);
  });

  test('an edit made while the preset is being read still prompts', async () => {
    const loading = tab.requestPreset('dark');
    tab.setPatchValue(CUTOFF, 333);
    await loading;
    expect([tab.prompt(), tab.getPatchValue(CUTOFF)]).toEqual(['asking', 333]);
  });

  test('a failed save cancels the load that waited for it', async () => {
    tab.setPatchValue(CUTOFF, 333);
    await tab.requestNewPreset();
    tab.chooseToSave();
    disk.fails = (method) => method === 'setItem';
    await tab.save('Mine');
    disk.fails = () => false;
    await tab.save('Mine');
    await tab.finishPrompt({ discardEdits: false });
    expect(tab.patch().name).toBe('Mine');
  });

  test('Discard keeps the patch if the other preset has meanwhile gone', async () => {
    tab.setPatchValue(CUTOFF, 333);
    await tab.requestPreset('dark');
    delete disk.records['preset:dark'];
    await tab.finishPrompt({ discardEdits: true });
    expect([tab.getPatchValue(CUTOFF), tab.toast()]).toEqual([333, 'library.presetGone']);
  });

  test('New is clean, and has a seed of its own each time', async () => {
    await tab.requestNewPreset();
    const seed = tab.getPatchValue('tweaks.seed');
    await tab.requestNewPreset();
    expect(tab.getPatchValue('tweaks.seed')).not.toBe(seed);
    expect([tab.patch().name, tab.isDirty()]).toEqual(['Init', false]);
  });

  test('previous and next wrap, lose no quick tap, and keep to the browser’s filter', async () => {
    await tab.stepPreset(-1);
    expect(tab.patch().id).toBe(FACTORY_INDEX.at(-1).id);
    await Promise.all([1, 1, 1].map(tab.stepPreset));
    expect(tab.patch().id).toBe(FACTORY_INDEX[2].id);
    const pads = FACTORY_INDEX.filter((preset) => preset.category === 'pad');
    tab.setFilter({ category: 'pad' });
    await tab.requestPreset(pads.at(-1).id);
    await tab.stepPreset(1);
    expect(tab.patch().id).toBe(pads[0].id);
  });
});

describe('trying presets', () => {
  const basses = FACTORY_INDEX.filter(({ category }) => category === 'bass');
  const phrases = () => tab.synthEngine.calls.filter(([call]) => call === 'playPhrase');

  test('the arrows leave a list of one', async () => {
    await tab.refreshLibrary();
    await tab.requestPreset('dark');
    await tab.stepPreset(1);
    expect(tab.patch().id).toBe(FACTORY_INDEX[0].id);
    tab.setFilter({ origin: 'factory', query: FACTORY_INDEX[0].name });
    await tab.stepPreset(1);
    expect(tab.patch().id).toBe(FACTORY_INDEX[1].id);
  });

  test('Sound asks nothing, the arrows go on from the one tried, and leaving ends both', async () => {
    tab.useInterfaceStore.setState({ section: 'Browser' });
    tab.setPatchValue('seq.length', 5);
    tab.setFilter({ category: 'bass' });
    tab.choosePart('sound');
    tab.startAuditioning();
    await tab.requestPreset(basses[3].id);
    await tab.stepPreset(1);
    expect([tab.prompt(), tab.getPatchValue('seq.length')]).toEqual([null, 5]);
    expect(tab.usePatchStore.getState().tried.id).toBe(basses[4].id);
    expect(phrases().map(([, notes]) => notes[0].note)).toEqual([48, 36, 36]);

    tab.useInterfaceStore.setState({ section: null });
    expect(phrases().at(-1)).toEqual(['playPhrase', []]);
    await tab.stepPreset(1);
    expect(tab.prompt()).toBe('asking');
    await tab.save('Mine');
    expect(tab.usePatchStore.getState().tried).toBeNull();
  });

  test('a user preset is found by its traits', async () => {
    tab.setPatchValues({
      'layers.0.engine': 'wavetable',
      'layers.0.voiceMode': 'mono',
      [CUTOFF]: 100,
    });
    const { id } = await tab.save('Mine');
    const found = tab.listPresets({
      origin: 'user',
      category: null,
      query: 'dark mono wavetables',
    });
    expect(found.map((preset) => preset.id)).toEqual([id]);
  });
});

describe('saving', () => {
  test('its own name updates a preset, and another name makes a new one', async () => {
    await tab.requestPreset('dark');
    tab.setPatchValue(CUTOFF, 800);
    expect(await tab.save(' DARK PAD ')).toEqual({ outcome: 'saved', id: 'dark' });
    tab.setPatchValue(CUTOFF, 900);
    const { id } = await tab.save('Darker');
    const cutoffOf = (key) => disk.read(key).layers[0].filters[0].cutoff;
    expect([cutoffOf('preset:dark'), cutoffOf(`preset:${id}`)]).toEqual([800, 900]);
    expect([tab.isDirty(), disk.read('settings').lastPresetId]).toEqual([false, id]);
  });

  test('the list turns to a saved preset, unless another is waiting to be loaded', async () => {
    const basses = { origin: 'factory', category: 'bass', query: '' };
    tab.setFilter(basses);
    tab.setPatchValue(CUTOFF, 333);
    await tab.requestPreset('dark');
    await tab.save('On the way');
    expect(tab.library().filter).toEqual(basses);
    tab.cancelPrompt();
    await tab.save('Mine');
    expect(tab.library().filter).toEqual({ origin: 'user', category: null, query: '' });
  });

  test('a taken name collides whatever its case, and Overwrite keeps the id', async () => {
    const { createdAt } = disk.read('preset:dark');
    const collision = { outcome: 'collision', reason: 'nameTaken', id: 'dark', name: 'Dark Pad' };
    expect(await tab.save('dark pad')).toEqual(collision);
    await tab.save('dark pad', { overwriteId: 'dark' });
    expect(disk.keys('preset:')).toEqual(['preset:dark']);
    expect(disk.read('preset:dark')).toMatchObject({ id: 'dark', name: 'dark pad', createdAt });
  });

  test('what another tab saved or changed collides too', async () => {
    const other = await openTab(disk);
    await Promise.all([tab.requestPreset('dark'), other.requestPreset('dark')]);
    other.setPatchValue(CUTOFF, 500);
    await other.save('Dark Pad');
    await other.save('Straße');
    expect((await tab.save('Dark Pad')).reason).toBe('changedElsewhere');
    expect((await tab.save('STRASSE')).reason).toBe('nameTaken');
  });

  test('a newer version’s preset opens with a notice, and is not saved over unasked', async () => {
    disk.records['preset:new'] = userRecord('new', 'Future', { schemaVersion: 3, macros: [1] });
    await tab.requestPreset('new');
    expect(tab.toast()).toBe('library.notices.newerVersion');
    expect((await tab.save('Future')).reason).toBe('newerVersion');
  });

  test('a bad name, full storage or a failed read saves nothing, and says which', async () => {
    tab.setPatchValue(CUTOFF, 333);
    expect((await tab.save('  ')).reason).toBe('empty');
    expect((await tab.save('x'.repeat(41))).reason).toBe('tooLong');
    disk.capacity = 10_000;
    expect((await tab.save('Mine')).reason).toBe('storageFull');
    disk.fails = (method) => method === 'getAllKeys';
    expect((await tab.save('Mine')).reason).toBe('writeFailed');
    expect([tab.isDirty(), disk.keys('preset:')]).toEqual([true, ['preset:dark']]);
  });

  test('an edit made during the write stays, and is dirty', async () => {
    disk.fails = (method, key) => {
      if (method === 'setItem' && key.startsWith('preset:')) tab.setPatchValue(CUTOFF, 333);
    };
    await tab.save('Mine');
    expect([tab.patch().name, tab.getPatchValue(CUTOFF), tab.isDirty()]).toEqual([
      'Mine',
      333,
      true,
    ]);
  });
});

describe('the library', () => {
  test('deleting the loaded preset, here or in another tab, leaves its sound unsaved', async () => {
    const other = await openTab(disk);
    await Promise.all([tab.requestPreset('dark'), other.requestPreset('dark')]);
    await tab.deletePreset('dark');
    await other.refreshLibrary();
    for (const each of [tab, other]) {
      expect([each.patch().name, each.isDirty()]).toEqual(['Dark Pad', true]);
      expect(each.library().userPresets).toEqual([]);
    }
  });

  test('unreadable records are counted and left untouched', async () => {
    const damaged = {
      'preset:cut': userRecord('cut', 'Cut').slice(0, 500),
      'preset:empty': '',
      'preset:wrong': userRecord('wrong', 'Wrong', { splitNote: 400 }),
      'preset:huge': userRecord('huge', 'Huge', { padding: 'x'.repeat(1_000_000) }),
      'preset:locked': userRecord('locked', 'Locked'),
    };
    Object.assign(disk.records, damaged);
    disk.fails = (_, key) => key === 'preset:locked';
    expect((await tab.save('Wrong')).outcome).toBe('saved');
    expect([tab.library().unreadableIds.length, tab.library().oversizedCount]).toEqual([5, 1]);
    expect(tab.library().userPresets.map(({ name }) => name)).toEqual(['Dark Pad', 'Wrong']);
    expect(disk.records).toMatchObject(damaged);
  });

  test('a record copied to another key is not saved over its original', async () => {
    disk.records['preset:copy'] = userRecord('dark', 'Copy');
    await tab.requestPreset('copy');
    await tab.save('Copy');
    expect(disk.read('preset:dark').name).toBe('Dark Pad');
  });
});
