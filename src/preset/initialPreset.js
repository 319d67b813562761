import { initialValue } from './fields.js';
import { SCHEMA_VERSION } from './migrate.js';
import { PATCH_FIELDS } from './parameters.js';

const EPOCH = '2027-01-01T00:00:00.000Z';

/** One saw through an open filter: what New loads, and what a new engine plays. */
export function createInitPreset() {
  return {
    schemaVersion: SCHEMA_VERSION,
    id: 'init',
    name: 'Init',
    category: 'lead',
    origin: 'factory',
    createdAt: EPOCH,
    updatedAt: EPOCH,
    tempo: null,
    ...initialValue(PATCH_FIELDS),
  };
}
