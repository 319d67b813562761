import { initialValue } from './fields.js';
import { PATCH_FIELDS } from './parameters.js';

export const SCHEMA_VERSION = 1;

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
    ...initialValue(PATCH_FIELDS),
  };
}
