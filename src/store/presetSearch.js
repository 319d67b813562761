import deburr from 'lodash/deburr.js';
import memoize from 'lodash/memoize.js';

/** Going through upper case also matches ß with ss, and a final sigma with the other one. */
const foldCase = (text) => text.toUpperCase().toLowerCase();

/** Whether two cleaned names collide. Case is ignored, accents are not. */
export const isSameName = (first, second) => foldCase(first) === foldCase(second);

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
