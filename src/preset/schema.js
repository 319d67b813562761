import * as v from 'valibot';
import { CATEGORIES } from './enumerations.js';
import { choice, initialValue, mapChildren } from './fields.js';
import { migratePreset, SCHEMA_VERSION } from './migrate.js';
import { PATCH_FIELDS, TEMPO } from './parameters.js';

export const MAX_NAME_LENGTH = 40;
export const MAX_RECORD_BYTES = 1_000_000;

/** `code` is 'tooLarge', 'notJson' or 'invalidField'; `field` is the dotted path at fault. */
export class PresetError extends Error {
  constructor(code, message, field = null) {
    super(message);
    this.name = 'PresetError';
    this.code = code;
    this.field = field;
  }
}

function valueSchema(field) {
  switch (field.kind) {
    case 'group':
      return v.object(mapChildren(field, fieldSchema));
    case 'list':
      return v.strictTuple(mapChildren(field, fieldSchema));
    case 'series':
      return v.pipe(
        v.array(fieldSchema(field.item)),
        v.minLength(field.minLength),
        v.maxLength(field.maxLength)
      );
    case 'number':
      return v.pipe(
        v.number(),
        v.minValue(field.min),
        v.maxValue(field.max),
        ...(field.integer ? [v.integer()] : [])
      );
    default:
      return v.picklist(field.options, ({ received }) => `${received} is not one of its values`);
  }
}

/** The schema of one row, or one branch, of the parameter table. */
export function fieldSchema(field) {
  return field.nullable ? v.nullable(valueSchema(field)) : valueSchema(field);
}

/** A newer version may have values, and longer lists, that are unknown here. */
function forgivingSchema(field) {
  if (field.kind === 'group') return v.object(mapChildren(field, forgivingSchema));
  if (field.kind === 'list') return v.tuple(mapChildren(field, forgivingSchema));
  return v.fallback(fieldSchema(field), () => initialValue(field));
}

/** One trimmed line. Pasted tabs, line breaks and no-break spaces become the spaces they look like. */
export function cleanName(name) {
  return name
    .replace(/[\p{Cc}\u00a0]/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** What is wrong with a cleaned name: 'empty', 'tooLong' or null. */
export function findNameFault(name) {
  // Zero-width characters alone would make a blank row in the browser.
  if (/^[\s\p{Cf}]*$/u.test(name)) return 'empty';
  return [...name].length > MAX_NAME_LENGTH ? 'tooLong' : null;
}

const timestamp = v.pipe(v.string(), v.isoTimestamp());

const describePreset = (schemaOf) =>
  v.object({
    schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
    id: v.pipe(v.string(), v.nonEmpty(), v.maxLength(200)),
    name: v.pipe(
      v.string(),
      v.transform(cleanName),
      v.check((name) => !findNameFault(name), `must be 1–${MAX_NAME_LENGTH} characters`)
    ),
    category: schemaOf(choice(CATEGORIES, 'lead')),
    origin: v.picklist(['factory', 'user']),
    createdAt: timestamp,
    updatedAt: timestamp,
    tempo: schemaOf({ ...TEMPO, nullable: true, initial: null }),
    ...mapChildren(PATCH_FIELDS, schemaOf),
  });

const presetSchema = describePreset(fieldSchema);
const newerPresetSchema = describePreset(forgivingSchema);

const sizeSchema = v.pipe(v.string(), v.maxLength(MAX_RECORD_BYTES), v.maxBytes(MAX_RECORD_BYTES));

/** Reads stored JSON text, refusing an oversized record before parsing it. */
export function readRecord(text) {
  if (!v.safeParse(sizeSchema, text, { abortEarly: true }).success) {
    throw new PresetError('tooLarge', 'The preset is larger than 1 MB');
  }
  try {
    // Trimming also drops the byte order mark that Windows editors add.
    return JSON.parse(text.trim());
  } catch (error) {
    throw new PresetError('notJson', `The preset is not JSON: ${error.message}`);
  }
}

function toText(value) {
  if (typeof value === 'string') return value;
  try {
    return JSON.stringify(value) ?? 'null';
  } catch (error) {
    throw new PresetError('notJson', `The preset is not JSON: ${error.message}`);
  }
}

/** Validates a preset or its JSON. Returns a fresh copy in today's format, or throws. */
export function parsePreset(value) {
  const record = migratePreset(readRecord(toText(value)));
  const isNewer = record?.schemaVersion > SCHEMA_VERSION;
  const result = v.safeParse(isNewer ? newerPresetSchema : presetSchema, record, {
    abortEarly: true,
  });
  if (!result.success) {
    const [issue] = result.issues;
    const field = v.getDotPath(issue);
    throw new PresetError('invalidField', `${field ?? 'preset'}: ${issue.message}`, field);
  }
  const notices = [];
  if (isNewer) {
    notices.push({
      code: 'newerVersion',
      message: 'This preset was made by a newer version. Settings unknown here were dropped.',
    });
  }
  return { preset: { ...result.output, schemaVersion: SCHEMA_VERSION }, notices };
}
