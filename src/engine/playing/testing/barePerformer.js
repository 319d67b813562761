import { createInitPreset } from '../../../preset/index.js';
import { bindPlayingCalls } from '../../calls.js';
import { MidiReceiver } from '../../midi/midiReceiver.js';
import { Performer } from '../performer.js';

/**
 * A performer over a mixer that only lists what it is asked to do, so that hours can be played in
 * moments. `log` holds `{ type, frame, id, note }`, and `open` the ids that have not been released.
 */
export function createBarePerformer(changes, { sampleRate = 48000, seed = 1 } = {}) {
  const patch = { ...createInitPreset(), ...structuredClone(changes) };
  const log = [];
  const events = [];
  const open = new Set();
  let frame = 0;
  let nextId = 0;

  function requireOpen(id) {
    if (!open.has(id)) throw new Error(`note ${id} is not sounding`);
  }

  const mixer = {
    controls: { bendSemitones: 0, bend: 0, pressure: 0, timbre: 0, modWheel: 0, morph: -1 },
    startNote(_layer, note, velocity, expression) {
      open.add(nextId);
      log.push({ type: 'noteOn', frame, id: nextId, note, velocity, expression });
      return nextId++;
    },
    slideNote(id, note) {
      requireOpen(id);
      log.push({ type: 'slide', frame, id, note });
    },
    releaseNote(id, velocity) {
      requireOpen(id);
      open.delete(id);
      log.push({ type: 'noteOff', frame, id, velocity });
    },
    liftNote: requireOpen,
    cutAll() {},
    click: (accented) => log.push({ type: 'click', frame, accented }),
  };
  const emit = (event) => events.push({ ...event, frame });
  const performer = new Performer({ sampleRate, seed, patch, mixer, emit });
  const midi = new MidiReceiver({ performer, patch, controls: mixer.controls, emit });
  // So that a test can make every playing call on the one object.
  Object.assign(performer, { midi }, bindPlayingCalls(performer, midi));

  function run(frames, blockFrames = frames) {
    for (const end = frame + frames; frame < end;) {
      const span = performer.fireDueEvents(Math.min(end - frame, blockFrames));
      if (!(span >= 1)) throw new Error(`the performer asked for ${span} frames`);
      performer.advance(span);
      frame += span;
    }
  }

  return { performer, patch, controls: mixer.controls, log, events, open, run };
}
