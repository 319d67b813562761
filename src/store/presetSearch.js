import deburr from 'lodash/deburr.js';
import memoize from 'lodash/memoize.js';
import { foldCase, toNameKey } from '../utils/nameKey.js';

/** The preset that has this name or its look-alike, by preference `ownId`'s. Accents count. */
export function findNamesake(presets, name, ownId) {
  const namesakes = presets.filter((preset) => toNameKey(preset.name) === toNameKey(name));
  // Release 1.0.0 let look-alikes be stored, and among those the very name decides.
  const exact = namesakes.filter((preset) => foldCase(preset.name) === foldCase(name));
  const nearest = exact.length > 0 ? exact : namesakes;
  return nearest.find(({ id }) => id === ownId) ?? nearest[0];
}

function foldForSearch(text) {
  // deburr drops the marks that decomposing splits off, and spells out letters such as ø and æ.
  return deburr(foldCase(text.normalize('NFKD'))).replaceAll('ς', 'σ');
}

const foldName = memoize(foldForSearch);

const nameOrder = new Intl.Collator(undefined, { numeric: true });

export const compareNames = (first, second) => nameOrder.compare(first.name, second.name);

/** The presets in a category (null for any) whose names hold every word of the query. */
export function filterPresets(presets, category, query) {
  const words = foldForSearch(query).split(/\s+/);
  return presets.filter(
    (preset) =>
      (category === null || preset.category === category) &&
      words.every((word) => foldName(preset.name).includes(word))
  );
}
