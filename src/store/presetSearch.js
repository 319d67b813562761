import deburr from 'lodash/deburr.js';
import memoize from 'lodash/memoize.js';

/** Going through upper case also matches ß with ss, and a final sigma with the other one. */
const foldCase = (text) => text.toUpperCase().toLowerCase();

/** The preset that has this cleaned name, by preference `ownId`'s. Case is ignored, accents are not. */
export function findNamesake(presets, name, ownId) {
  const namesakes = presets.filter((preset) => foldCase(preset.name) === foldCase(name));
  return namesakes.find(({ id }) => id === ownId) ?? namesakes[0];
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
