import { EFFECT_CATALOG } from '../../preset/effectCatalog.js';

const ROWS = Object.values(EFFECT_CATALOG).flatMap(({ params }) => params);

/** Every name that the catalog gives a parameter, in the order of a Settings' `values`. */
export const SETTING_NAMES = [...new Set(ROWS.map(({ name }) => name))];

/**
 * An effect's parameters by their catalog names, in real units: `settings.feedback`. The names are
 * getters over one array, since writing a property by a computed name would box each number.
 */
export class Settings {
  constructor() {
    this.values = new Float64Array(SETTING_NAMES.length);
    /** Some value differs from the last period's. */
    this.haveChanged = true;
  }
}

SETTING_NAMES.forEach((name, index) =>
  Object.defineProperty(Settings.prototype, name, {
    get() {
      return this.values[index];
    },
  })
);
