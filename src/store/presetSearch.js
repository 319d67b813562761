import deburr from 'lodash/deburr.js';
import memoize from 'lodash/memoize.js';
import { i18n } from '../services/translation.js';
import { foldCase, toNameKey } from '../utils/nameKey.js';

/** The preset that has this name or its look-alike, by preference `ownId`'s. Accents count. */
export function findNamesake(presets, name, ownId) {
  const namesakes = presets.filter((preset) => toNameKey(preset.name) === toNameKey(name));
  // Release 1.0.0 let look-alikes be stored, and among those the very name decides.
  const exact = namesakes.filter((preset) => foldCase(preset.name) === foldCase(name));
  const nearest = exact.length > 0 ? exact : namesakes;
  return nearest.find(({ id }) => id === ownId) ?? nearest[0];
}

const nameOrder = new Intl.Collator(undefined, { numeric: true });

export const compareNames = (first, second) => nameOrder.compare(first.name, second.name);

function foldForSearch(text) {
  // deburr drops the marks that decomposing splits off, and spells out letters such as ø and æ.
  return deburr(foldCase(text.normalize('NFKD'))).replaceAll('ς', 'σ');
}

/** Text with a space around each word, both as written ("lo-fi") and cut at its punctuation. */
const toSearchText = memoize((text) => {
  const folded = foldForSearch(text);
  return ` ${folded} ${folded.replace(/[^\p{L}\p{N}]+/gu, ' ')} `;
});

const keysOfTag = (tag) =>
  ['library.traits', 'character', 'effects.algorithms', 'library.categories'].map(
    (branch) => `${branch}.${tag}`
  );

/** For a language, the function that gives a category's, trait's or character word's search text. */
const tagTextsIn = memoize((language) =>
  memoize((tag) =>
    toSearchText(['en', language].map((lng) => i18n.t(keysOfTag(tag), { lng })).join(' '))
  )
);

const listTags = ({ tone, words = [], traits = [] }) => [tone, ...words, ...traits].filter(Boolean);

/**
 * The test of whether a search text has a word that begins with `word`, or is its singular in
 * English or Spanish. A singular must be the whole word, or "bass" would find "Basement".
 */
function matcherOf(word) {
  const singulars = [/s$/, /es$/].map((ending) => word.replace(ending, ''));
  const needles = [
    ` ${word}`,
    ...singulars.filter(({ length }) => length > 1).map((stem) => ` ${stem} `),
  ];
  return (text) => needles.some((needle) => text.includes(needle));
}

/**
 * The presets that match every word of `query`. Those with more of the words in their names come
 * first, then those of a category that is named: "pluck" means plucks before plucked basses. Those
 * that have a word only inside a longer one, as "Harp" has "arp", come last.
 */
export function searchPresets(presets, query) {
  const words = foldForSearch(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  if (words.length === 0) return presets;
  const textOfTag = tagTextsIn(i18n.language);
  const scorers = words.map((word) => {
    const matches = matcherOf(word);
    const matchesTag = memoize((tag) => matches(textOfTag(tag)));
    return (preset) => {
      const name = toSearchText(preset.name);
      if (matches(name)) return 1;
      if (preset.category && matchesTag(preset.category)) return 0.5;
      if (listTags(preset).some((tag) => matchesTag(tag))) return 0;
      return name.includes(word) ? -1 : -Infinity;
    };
  });
  return presets
    .map((preset) => ({ preset, score: scorers.reduce((sum, score) => sum + score(preset), 0) }))
    .filter(({ score }) => score > -Infinity)
    .sort((first, second) => second.score - first.score)
    .map(({ preset }) => preset);
}
