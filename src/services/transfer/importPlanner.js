// Decides what becomes of each preset that is imported. Nothing that is stored is ever replaced.
import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import isString from 'lodash/isString.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { cleanName, MAX_NAME_LENGTH, parsePreset, readRecord } from '../../preset/schema.js';
import { toNameKey } from '../../utils/nameKey.js';
import { createRecordId } from '../storage/recordId.js';

// `instance` is what a plug-in's state adds to a preset.
const NOT_CONTENTS = ['id', 'name', 'origin', 'createdAt', 'updatedAt', 'instance'];

// An id becomes part of a key, which not every store can hold with any character in it.
const USABLE_ID = /^[\w.-]+$/;

// One number of each length, since a longer number leaves less room for the name.
const SAMPLE_NUMBERS = [2, 10, 100, 1000, 10_000];

function numberName(name, number) {
  const suffix = ` ${number}`;
  return (
    [...name]
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .join('')
      .trimEnd() + suffix
  );
}

/** The same for all the numbered copies of one name. */
const toSeriesKey = (name) => toNameKey(name).replace(/ \d+$/, ' \0');

/** `record` is the preset in its own format, as it is to be stored. Throws a `PresetError`. */
function inspect(entry) {
  const { preset, notices } = parsePreset(entry);
  const given = isString(entry) ? readRecord(entry) : entry;
  // A newer version's fields are unknown here, so they are all kept, and all count.
  const isNewer = notices.length > 0;
  return {
    preset,
    record: isNewer ? omit(given, 'instance') : pick(given, Object.keys(preset)),
    contents: JSON.stringify(omit(isNewer ? given : preset, NOT_CONTENTS)),
  };
}

function describeFault(entry, { code = 'notPreset', field }) {
  const name = isString(entry?.name) ? cleanName(entry.name.slice(0, MAX_NAME_LENGTH)) : '';
  return { fault: code === 'invalidField' && !field ? 'notPreset' : code, field, name };
}

/** `reservedIds` are those that no user preset may have. */
export function createImportPlanner(reservedIds) {
  const takenIds = new Set(reservedIds);
  const takenNames = new Set();
  const nextNumbers = new Map();

  /** By contents, then by the key of its name or its series, the id of a preset that has them. */
  const twins = new Map();

  function remember(id, name, contents) {
    takenIds.add(id);
    takenNames.add(toNameKey(name));
    if (!twins.has(contents)) twins.set(contents, new Map());
    twins.get(contents).set(toSeriesKey(name), id).set(toNameKey(name), id);
  }

  function findTwinId(name, contents) {
    // Under a taken name, an earlier import brought it in with a number.
    const numbers = takenNames.has(toNameKey(name)) ? SAMPLE_NUMBERS : [];
    const keys = [toNameKey(name), ...numbers.map((each) => toSeriesKey(numberName(name, each)))];
    return keys.map((key) => twins.get(contents)?.get(key)).find(Boolean);
  }

  function findFreeName(name) {
    if (!takenNames.has(toNameKey(name))) return name;
    let number = nextNumbers.get(name) ?? 2;
    while (takenNames.has(toNameKey(numberName(name, number)))) number += 1;
    nextNumbers.set(name, number);
    return numberName(name, number);
  }

  return {
    /** Takes note of a record that is in storage, readable or not. */
    addStored({ id, text }) {
      takenIds.add(id);
      const stored = attempt(inspect, text);
      if (!isError(stored)) remember(id, stored.preset.name, stored.contents);
    },

    /**
     * `{ fault, field, name }` for an entry that can't be read. Otherwise `{ given, id }`, the
     * preset in the file and its id here, and the `record` to store unless it is here already.
     */
    plan(entry) {
      const inspected = attempt(inspect, entry);
      if (isError(inspected)) return describeFault(entry, inspected);
      const { preset, record, contents } = inspected;
      const given = pick(preset, ['id', 'name']);
      const twinId = findTwinId(preset.name, contents);
      if (twinId) return { given, id: twinId };
      const keepsId =
        preset.origin === 'user' && USABLE_ID.test(given.id) && !takenIds.has(given.id);
      const id = keepsId ? given.id : createRecordId();
      const name = findFreeName(preset.name);
      remember(id, name, contents);
      return { given, id, record: { ...record, id, name, origin: 'user' } };
    },
  };
}
