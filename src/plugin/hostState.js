// What a host keeps in its project: a Preset, and under one more key whatever else the instance
// needs to come back as it was.
import attempt from 'lodash/attempt.js';
import * as v from 'valibot';
import { PLAYING_SETTINGS, WHEEL } from '../engine/playing/inputs.js';
import { TEMPO } from '../preset/parameters.js';
import { fieldSchema, parsePreset, readRecord } from '../preset/schema.js';

// A part that can't be read costs no other part, and least of all the sound.
const ifValid = (schema) => v.fallback(v.optional(schema), undefined);

const { mpeEnabled, mpeBendRange } = PLAYING_SETTINGS.children;

const instanceSchema = v.fallback(
  v.object({
    baseline: v.optional(v.unknown()),
    tempo: ifValid(fieldSchema(TEMPO)),
    modWheel: ifValid(fieldSchema(WHEEL)),
    liveMorph: ifValid(v.nullable(fieldSchema(WHEEL))),
    setup: ifValid(
      v.partial(
        v.object({ mpeEnabled: fieldSchema(mpeEnabled), mpeBendRange: fieldSchema(mpeBendRange) })
      )
    ),
  }),
  {}
);

export function writeHostState(session) {
  const { patch, baseline, tempo, modWheel, liveMorph, setup } = session.snapshot();
  const mpe = {
    mpeEnabled: setup.mpeEnabled ?? mpeEnabled.initial,
    mpeBendRange: setup.mpeBendRange ?? mpeBendRange.initial,
  };
  // A copy, since the host may change it.
  return JSON.parse(
    JSON.stringify({ ...patch, instance: { baseline, tempo, modWheel, liveMorph, setup: mpe } })
  );
}

/** Takes a state, or its JSON, into the session and returns its notices. Throws a `PresetError`. */
export function restoreHostState(session, state) {
  const { preset, notices } = parsePreset(state);
  const { instance } = typeof state === 'string' ? readRecord(state) : state;
  const {
    baseline = preset,
    tempo,
    modWheel,
    liveMorph,
    setup,
  } = v.parse(instanceSchema, instance);
  session.load(preset, attempt(parsePreset, baseline).preset ?? null);
  session.clearHistory();
  const { isTempoExternal } = session.performanceStore.getState();
  if (tempo !== undefined && !isTempoExternal) session.perform('setTempo', tempo);
  if (setup !== undefined) session.perform('configure', setup);
  if (modWheel !== undefined) session.perform('setModWheel', modWheel);
  if (liveMorph !== undefined) session.perform('restoreMorph', liveMorph);
  return notices;
}
