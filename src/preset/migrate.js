// Brings a record of any earlier format up to today's. The record has not been checked yet, so
// each step passes over whatever is not of the expected shape, and leaves it to the schema.

const change = (record, changes) =>
  typeof record === 'object' && record !== null ? { ...record, ...changes(record) } : record;

const changeEach = (records, changes) =>
  Array.isArray(records) ? records.map((record) => change(record, changes)) : records;

/** Each new field takes the value that keeps the sound. Format 1 also let three be absent. */
const fromFormat1 = (preset) => ({
  tempo: null,
  patternLayer: 'both',
  layers: changeEach(preset.layers, ({ filters }) => ({
    unisonDetune: 12,
    unisonWidth: 0,
    filters: changeEach(filters, ({ enabled = true, mode = 'lp' }) => ({
      enabled,
      mode,
      squelch: 0,
    })),
  })),
  effects: changeEach(preset.effects, () => ({ sync: null })),
  tweaks: change(preset.tweaks, ({ seed = 1 }) => ({ seed })),
});

/** The step at index N gives the fields that change from format N + 1 to the next. */
const MIGRATIONS = [fromFormat1];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

/** A preset with today's fields. It keeps its `schemaVersion`, and the original is not changed. */
export function migratePreset(preset) {
  const format = preset?.schemaVersion > 1 ? preset.schemaVersion : 1;
  return MIGRATIONS.slice(format - 1).reduce(change, preset);
}
