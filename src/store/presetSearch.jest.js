import { FACTORY_INDEX, loadFactoryPreset } from '../preset/factory.js';
import { i18n } from '../services/translation.js';
import { searchPresets } from './presetSearch.js';

const search = (query) => searchPresets(FACTORY_INDEX, query);
const namesOf = (presets) => presets.map(({ name }) => name);
const layersOf = ({ id }) => loadFactoryPreset(id).layers.filter(({ enabled }) => enabled);

const isA = (category, name) => (preset) =>
  preset.category === category || preset.name.toLowerCase().includes(name ?? category);
const isWarm = ({ name, words }) => words.includes('warm') || name.includes('Warm');
const isDark = ({ tone }) => tone === 'dark';
const isFm = (preset) => layersOf(preset).some(({ engine }) => engine === 'fm');

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['en', 'warm pad', [isA('pad'), isWarm]],
  ['en', 'lead', [isA('lead')]],
  ['en', 'dark bass', [isA('bass'), isDark]],
  ['en', 'fm bell', [isA('bell'), isFm]],
  ['en', 'Basses, dark', [isA('bass'), isDark]],
  ['es', 'bajo', [(preset) => preset.category === 'bass']],
  ['es', 'pads calidos', [isA('pad'), (preset) => preset.words.includes('warm')]],
  ['es', 'dark bass', [isA('bass'), isDark]],
])('in %s, "%s" finds the presets that fit', async (language, query, tests) => {
  await i18n.changeLanguage(language);
  const fitting = FACTORY_INDEX.filter((preset) => tests.every((fits) => fits(preset)));
  expect(fitting.length).toBeGreaterThan(2);
  expect(namesOf(search(query)).sort()).toEqual(namesOf(fitting).sort());
});

test('every preset is found by each of its traits, and by no key of a translation', () => {
  const has = (query, fits) =>
    expect(namesOf(search(query))).toEqual(
      expect.arrayContaining(namesOf(FACTORY_INDEX.filter(({ id }) => fits(loadFactoryPreset(id)))))
    );
  has('unison', ({ layers }) => layers[0].unison !== 'off');
  has('split', ({ layerMode }) => layerMode === 'split');
  has('reverb', ({ effects }) => effects.some(({ algorithm, mix }) => algorithm === 'hall' && mix));
  expect(search('categories')).toEqual([]);
});

test('a name that has the word comes first, and one that merely contains it last', () => {
  expect(namesOf(search('warm pad'))[0]).toBe('Warm Blanket');
  const arps = search('arp');
  expect([arps[0].category, arps.at(-1).name]).toEqual(['arp', 'Aeolian Harp']);
});

test('a category’s own presets come before those whose character only resembles it', () => {
  const found = search('pluck').filter(({ name }) => !name.includes('Pluck'));
  const plucks = found.filter(({ category }) => category === 'pluck');
  expect(found.length).toBeGreaterThan(plucks.length);
  expect(found.slice(0, plucks.length)).toEqual(plucks);
});

test('search ignores case, accents and word order, and takes its text literally', () => {
  const presets = ['Marée Haute', 'Søvn', 'ΟΔΟΣ ΜΊΑ', 'a.c (1)'].map((name) => ({ name }));
  const find = (query) => namesOf(searchPresets(presets, query));
  expect(find(' haute MAREE')).toEqual(['Marée Haute']);
  expect(find('sóvn')).toEqual(['Søvn']);
  expect(find('μια οδοσ')).toEqual(['ΟΔΟΣ ΜΊΑ']);
  expect(find('.c (')).toEqual(['a.c (1)']);
});
