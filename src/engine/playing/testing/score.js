// Writes patterns, and reads what an engine played, in the short forms that the tests use.
import assert from 'node:assert/strict';
import { createInitPreset } from '../../../preset/index.js';
import { decodeMidi } from '../../index.js';
import { createRig } from '../../testing/rig.js';

/** At 48 kHz, 120 BPM and 1/16. */
export const TICK = 6000;
export const BEAT = 4 * TICK;

const VERBS = { noteOn: 'on', noteOff: 'off', slide: 'slide' };

/** A sequence. Each step is a note, null for a rest, or the fields that differ from the initial. */
export function sequenceOf(steps, settings) {
  const { seq } = createInitPreset();
  steps.forEach((step, index) =>
    Object.assign(seq.steps[index], typeof step === 'object' && step ? step : { note: step })
  );
  return { ...seq, length: steps.length, ...settings };
}

/** A rig that also takes MIDI bytes and reads its events back. */
export function createPlayingRig(settings, options) {
  const rig = createRig(settings, options);
  const ofType = (type) => rig.events.filter((event) => event.type === type);
  return {
    ...rig,
    ofType,
    midiFrom: (deviceId, ...messages) =>
      messages.forEach((bytes) => rig.engine.handleMidi(decodeMidi(bytes, deviceId))),
    press: (...notes) => notes.forEach((note) => rig.engine.noteOn(null, note, 100, 1)),
    lift: (...notes) => notes.forEach((note) => rig.engine.noteOff(null, note, 64, 1)),
    /** Such as 'on 48 @0, off 48 @3000'. */
    score: () =>
      rig.events
        .filter(({ type }) => type in VERBS)
        .map(({ type, note, frame }) => `${VERBS[type]} ${note} @${frame}`)
        .join(', '),
    notes: () => ofType('noteOn').map((event) => event.note),
    onsets: () => ofType('noteOn').map((event) => event.frame),
    sounding: () => soundingNotes(rig.events),
  };
}

export const createSequenceRig = (steps, settings, options) =>
  createPlayingRig({ playMode: 'seq', seq: sequenceOf(steps, settings) }, options);

/** Presses Play and renders `frames`. */
export function playSequence(steps, frames, settings) {
  const rig = createSequenceRig(steps, settings);
  rig.engine.setPlaying(true);
  rig.playFrames(frames);
  return rig;
}

/** The pitches left on after `events`, ascending. Fails on a note-off that nothing started. */
function soundingNotes(events) {
  const open = [];
  for (const { type, layer, note } of events) {
    if (type === 'noteOn') open.push({ layer, note });
    if (type === 'slide') open.findLast((other) => other.layer === layer).note = note;
    if (type !== 'noteOff') continue;
    const index = open.findIndex((other) => other.layer === layer && other.note === note);
    assert.ok(index >= 0, `note ${note} ended without having started`);
    open.splice(index, 1);
  }
  return open.map(({ note }) => note).sort((low, high) => low - high);
}
