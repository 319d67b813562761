import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import * as v from 'valibot';
import { create } from 'zustand';
import { LANGUAGES } from '../constants/translations/index.js';
import { PLAYING_SETTINGS } from '../engine/playing/inputs.js';
import { choice, toggle } from '../preset/fields.js';
import { TEMPO } from '../preset/parameters.js';
import { fieldSchema } from '../preset/schema.js';
import { synthEngine } from '../services/audio/synthEngine.js';
import { pluginHost } from '../services/pluginHost';
import { readSettingsRecord, writeSettingsRecord } from '../services/storage/settingsRecord.js';
import { deviceLanguage, i18n } from '../services/translation.js';
import { showToast } from './interfaceStore.js';

/** The settings that a control can show, as rows like those of the parameter table. */
export const SETTINGS_FIELDS = {
  ...PLAYING_SETTINGS.children,
  tourDone: toggle(false),
  homeScreenHintShown: toggle(false),
  language: choice(LANGUAGES, deviceLanguage),
  tempo: TEMPO,
};

const SCHEMAS = {
  ...mapValues(SETTINGS_FIELDS, fieldSchema),
  midiInputs: v.array(v.looseObject({ id: v.string(), enabled: v.boolean() })),
  lastPresetId: v.nullable(v.string()),
};

const ENGINE_SETTINGS = Object.keys(PLAYING_SETTINGS.children);

// In a plug-in these belong to one instance and its host, not to the storage that all share.
const HOSTED_SETTINGS = [...ENGINE_SETTINGS, 'tempo', 'lastPresetId'];

export const useSettingsStore = create(() => ({
  ...mapValues(SETTINGS_FIELDS, 'initial'),
  midiInputs: [],
  lastPresetId: null,
  // A plug-in's session is older than its panel.
  ...synthEngine.session.performanceStore.getState().setup,
}));

/** The changes that a failed write left behind, which the next write takes along. */
let unwritten = {};

const isValid = (value, name) => Object.hasOwn(SCHEMAS, name) && v.is(SCHEMAS[name], value);

const isStored = (_, name) => !(pluginHost && HOSTED_SETTINGS.includes(name));

function apply(changes) {
  if ('language' in changes) i18n.changeLanguage(changes.language);
  useSettingsStore.setState(changes);
  const configuration = pick(changes, ENGINE_SETTINGS);
  if (!isEmpty(configuration)) synthEngine.configure(configuration);
  if ('tempo' in changes) synthEngine.setTempo(changes.tempo);
}

async function persist(changes) {
  const names = Object.keys({ ...unwritten, ...changes });
  try {
    await writeSettingsRecord(pick(useSettingsStore.getState(), names));
    unwritten = {};
  } catch {
    if (isEmpty(unwritten)) showToast('library.settingsNotStored');
    unwritten = { ...unwritten, ...changes };
  }
}

/** Applies and stores the valid fields of `partial`. Never rejects. */
export async function updateSettings(partial) {
  const current = useSettingsStore.getState();
  const valid = pickBy(partial, isValid);
  apply(pickBy(valid, (value, name) => !isEqual(value, current[name])));
  // Unchanged values are stored too, since another tab may have stored different ones.
  const stored = pickBy(valid, isStored);
  if (!isEmpty(stored)) await persist(stored);
}

/** A field that cannot be read keeps its default, and costs no other field its value. */
export async function restoreSettings() {
  const record = await readSettingsRecord().catch(() => ({}));
  apply(pickBy(pickBy(record, isValid), isStored));
}

// The session has the tempo and MIDI setup in force, which a preset, a controller or a host can set too.
synthEngine.session.performanceStore.subscribe(({ tempo, isTempoExternal, setup }, before) => {
  const changes = {
    ...(setup !== before.setup && setup),
    ...(tempo !== before.tempo && !isTempoExternal && { tempo }),
  };
  const settings = useSettingsStore.getState();
  const news = pickBy(changes, (value, name) => value !== settings[name]);
  if (isEmpty(news)) return;
  useSettingsStore.setState(news);
  updateSettings(news);
});
