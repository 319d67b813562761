import { coerceValue } from '../preset/coerce.js';
import { createInitPreset } from '../preset/initialPreset.js';
import { PARAMETERS, PATCH_FIELDS } from '../preset/parameters.js';
import { bindPlayingCalls } from './calls.js';
import { MidiReceiver } from './midi/midiReceiver.js';
import { finish } from './finish.js';
import { Mixer } from './mixer/mixer.js';
import { writePath, writePreset } from './patchWriter.js';
import { Performer } from './playing/performer.js';
import { DisplayReport } from './report/displayReport.js';
import { buildTables } from './voice/methods/tableBank.js';
import { MIX_LEFT, MIX_RIGHT } from './voice/scratch.js';

const LIVE_MORPH = { ...PARAMETERS.get('morphAmount'), nullable: true };

const mixLeft = MIX_LEFT;
const mixRight = MIX_RIGHT;

class Engine {
  constructor({ sampleRate, seed, loopTicks, onEvent }) {
    const emit = onEvent ? (event) => onEvent({ ...event, frame: this.frame }) : null;
    this.frame = 0;
    this.patch = createInitPreset();
    this.mixer = new Mixer({ sampleRate, seed, patch: this.patch, emit });
    this.report = new DisplayReport(this.mixer);
    this.performer = new Performer({
      sampleRate,
      seed,
      loopTicks,
      patch: this.patch,
      mixer: this.mixer,
      emit,
    });
  }

  render(left, right) {
    const { mixer, performer } = this;

    for (let start = 0; start < left.length;) {
      const frames = performer.fireDueEvents(
        Math.min(left.length - start, mixer.timing.framesLeft)
      );
      if (!mixer.render(frames, performer.clock)) {
        left.fill(0, start, start + frames);
        right.fill(0, start, start + frames);
      } else if (frames === mixLeft.length) {
        left.set(mixLeft, start);
        right.set(mixRight, start);
      } else {
        for (let frame = 0; frame < frames; frame++) {
          left[start + frame] = mixLeft[frame];
          right[start + frame] = mixRight[frame];
        }
      }
      performer.advance(frames);
      this.frame += frames;
      start += frames;
    }
    if (this.report.isWatched) this.report.follow(left, right);
  }
}

/** An engine's `calls`, and its `layers`, which so far make each voice only when it is needed. */
export function assembleEngine({ sampleRate, seed = 1, loopTicks = null, onEvent } = {}) {
  if (!(sampleRate >= 8000 && sampleRate <= 384000)) {
    throw new RangeError(`sampleRate must be from 8000 to 384000, not ${sampleRate}`);
  }
  const engine = new Engine({ sampleRate, seed: seed | 0, loopTicks, onEvent });
  const { patch, mixer, performer } = engine;
  const midi = new MidiReceiver({ performer, patch, controls: mixer.controls, emit: mixer.emit });

  const calls = {
    ...bindPlayingCalls(performer, midi),
    setParam(path, value) {
      const stored = writePath(patch, path, value);
      if (stored === undefined) return;
      mixer.patchChanged(path, stored);
      performer.patchChanged(path);
    },
    setParams(valuesByPath) {
      for (const path in valuesByPath) calls.setParam(path, valuesByPath[path]);
    },
    getPatch: () => coerceValue(PATCH_FIELDS, patch, patch),
    loadPreset(preset) {
      if (!Array.isArray(preset?.layers)) return;
      writePreset(patch, preset);
      mixer.presetLoaded();
      performer.presetLoaded();
    },
    silence() {
      performer.silence();
      mixer.silence();
    },
    resume() {
      mixer.resume();
      performer.resume();
    },
    restoreMorph(wanted) {
      const position = coerceValue(LIVE_MORPH, wanted, null);
      mixer.controls.morph = position ?? -1;
      mixer.emit?.({ type: 'morph', position });
    },
    watch: (names) => engine.report.watch(names),
    restore(snapshot) {
      if (!snapshot) return;
      calls.loadPreset(snapshot.patch);
      calls.configure(snapshot.setup);
      calls.setTempo(snapshot.tempo);
      calls.setModWheel(snapshot.modWheel);
      calls.restoreMorph(snapshot.liveMorph);
      calls.setLearning(snapshot.learning);
      if (snapshot.silenced) calls.silence();
      calls.restorePerformance(snapshot);
      calls.setRecording(snapshot.recording);
      calls.setRecordCursor(snapshot.recordCursor);
      calls.watch(snapshot.watched);
    },
    render: engine.render.bind(engine),
  };
  return { calls, layers: mixer.layers };
}

/** createEngine in small steps, for an audio thread that has other work. */
export function* buildEngine(options) {
  // Built now, as making tables or voices on their first use would interrupt the sound.
  yield* buildTables();
  const { calls, layers } = assembleEngine(options);
  for (const layer of layers) yield* layer.fillPool();
  return calls;
}

/** The synthesizer. docs/developers/engine.md lists its calls and events. */
export const createEngine = (options) => finish(buildEngine(options));
