import { Taper } from '../../preset/taper.js';

/**
 * An effect's parameters by their catalog names, in real units: `settings.feedback.value`. Each
 * number is a plain field, since V8 boxes one that goes through a getter or a computed name.
 */
export function createSettings(rows) {
  const tapers = rows.map((row) => [row.name, new Taper(row)]);
  // `haveChanged` says that some value differs from the last period's.
  return Object.fromEntries([['haveChanged', true], ...tapers]);
}
