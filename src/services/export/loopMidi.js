// The notes come from the engine's own events, so the rules of the sequencer are written once.
import { writeMidi } from 'midi-file';
import { createInitPreset } from '../../preset/initialPreset.js';
import { createLoopEngine, framesOf, renderPieces, SAMPLE_RATE, startLine } from './loopEngine.js';
import { measureLoop } from './loopLength.js';

const TICKS_PER_BEAT = 960;
/** A synthesizer in legato mode slides when a note begins before the last one ends. */
const SLIDE_OVERLAP_TICKS = TICKS_PER_BEAT / 64;

/** Yields its progress, and returns each note as `{ note, velocity, startTick, endTick }`. */
function* collectNotes(job, endTick) {
  const notes = [];
  const tickAt = (frame) => Math.round((frame / SAMPLE_RATE) * (job.tempo / 60) * TICKS_PER_BEAT);

  function takeEvent({ type, note, velocity, frame }) {
    const tick = tickAt(frame);
    if (type === 'noteOff') notes.at(-1).endTick = tick;
    if (type === 'slide') notes.at(-1).endTick = tick + SLIDE_OVERLAP_TICKS;
    if (type === 'slide' || type === 'noteOn')
      notes.push({ note, velocity, startTick: tick, endTick });
  }

  // On the initial sound, each note of the line is one event, whatever the patch's layers do.
  const patch = { ...createInitPreset(), playMode: 'seq', seq: job.patch.seq };
  const engine = createLoopEngine({ ...job, patch }, takeEvent);
  startLine(engine, job, 0);
  const frames = framesOf(measureLoop(job).seconds);
  for (const { start } of renderPieces(engine, frames)) yield start / frames;
  return notes.filter(({ startTick }) => startTick < endTick);
}

/** MIDI has one of each pitch at a time, so a note ends before its pitch comes again. */
function listNoteEvents(notes, loopEndTick) {
  const nextStarts = new Map();
  return [...notes]
    .reverse()
    .flatMap(({ note: noteNumber, velocity, startTick, endTick }) => {
      const end = Math.min(
        Math.max(endTick, startTick + 1),
        nextStarts.get(noteNumber) ?? loopEndTick
      );
      nextStarts.set(noteNumber, startTick);
      return [
        { tick: end, type: 'noteOff', channel: 0, noteNumber, velocity: 64 },
        { tick: startTick, type: 'noteOn', channel: 0, noteNumber, velocity },
      ];
    })
    .reverse();
}

// The library writes one byte for each character.
const asUtf8 = (text) => String.fromCharCode(...new TextEncoder().encode(text));

/** Yields its progress from 0 to 1, and returns a Standard MIDI File's bytes. */
export function* renderMidi(job) {
  const endTick = Math.round(measureLoop(job).beats * TICKS_PER_BEAT);
  const notes = yield* collectNotes(job, endTick);
  const events = [
    { tick: 0, type: 'trackName', text: asUtf8(job.patch.name) },
    { tick: 0, type: 'setTempo', microsecondsPerBeat: Math.round(60e6 / job.tempo) },
    ...listNoteEvents(notes, endTick),
    { tick: endTick, type: 'endOfTrack' },
  ].sort((first, second) => first.tick - second.tick);
  const track = events.map((event, index) => ({
    ...event,
    deltaTime: event.tick - (events[index - 1]?.tick ?? 0),
  }));
  return Uint8Array.from(
    writeMidi({ header: { format: 0, ticksPerBeat: TICKS_PER_BEAT }, tracks: [track] })
  );
}
