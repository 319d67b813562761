import { assembleEngine } from './engine.js';
import {
  brightFmPatch,
  everydayPatch,
  ExercisePatches,
  ROUNDS_FOR_EFFECTS,
} from './exercisePatches.js';
import { decodeMidi } from './midi/decodeMidi.js';
import { buildTables } from './voice/methods/tableBank.js';

const WIDEST_SHARE = 0.7;
// Code is compiled as it first runs, so the early rounds meet it a little at a time.
const SHARE_PER_ROUND = 0.1;
const [LOW_NOTE, HIGH_NOTE] = [45, 100];

const [NOTE_ON, CONTROL_CHANGE, PRESSURE, PITCH_BEND] = [0x90, 0xb0, 0xd0, 0xe0];
const [MOD_WHEEL, TIMBRE] = [1, 74];

// Each new engine loosens the types that V8 has noted since the last, which discards compiled code.
// So there are several, and the one that will play finds nothing left to loosen.
const NEW_ENGINE_ROUNDS = [0, 3, 10];

// Between them: pairs, a tree, and feedback on a modulator and on a carrier.
const FM_ALGORITHMS = [3, 5, 7];

const CHORD_BLOCKS = 2;
const CHORD_ROUNDS = 14;
const EVERYDAY_EFFECTS = ['chorus', 'tapeDelay', 'hall'];
const CHORD = Array.from({ length: 16 }, (_, index) => 36 + 3 * index);

// An odd length puts events between two control points, and whole periods run too.
const BLOCK_FRAMES = 91;
const LONG_BLOCKS = 56;
const FM_BLOCKS = 12;

class Exercise {
  constructor(sampleRate) {
    this.options = { sampleRate, onEvent: () => {} };
    this.patches = new ExercisePatches();
    this.left = new Float32Array(BLOCK_FRAMES);
    this.right = new Float32Array(BLOCK_FRAMES);
    this.engine = null;
  }

  *replaceEngine() {
    this.engine = assembleEngine(this.options).calls;
    yield;
  }

  *play(blocks) {
    for (let block = 0; block < blocks; block++) yield this.engine.render(this.left, this.right);
  }

  *load(share) {
    const patch = this.patches.next(share);
    yield;
    yield this.engine.loadPreset(patch);
    yield* this.play(1);
  }

  /** What only a long, loud sound reaches, such as the limiter's release and long ramps. */
  *playLong() {
    const { engine } = this;
    yield engine.loadPreset(everydayPatch());
    yield engine.setParam('layers.0.volume', 12);
    for (const note of [LOW_NOTE, HIGH_NOTE]) yield engine.noteOn(null, note, 127, 1);
    yield* this.play(LONG_BLOCKS);
    yield engine.setModWheel(0.5);
    yield* this.play(2);
    yield engine.stopAll();
  }

  /** Chance seldom draws a stack bright enough to be oversampled. These cross rates as they rise. */
  *playFm() {
    const { engine } = this;
    for (const algorithm of FM_ALGORITHMS) {
      yield engine.loadPreset(brightFmPatch(algorithm));
      for (const note of [LOW_NOTE, HIGH_NOTE]) yield engine.noteOn(null, note, 127, 1);
      yield* this.play(FM_BLOCKS);
      yield engine.stopAll();
    }
  }

  /** Every path must run early, or V8 compiles without it, and starts again on meeting it. */
  *playWidely(round) {
    const { engine } = this;
    const share = Math.min(WIDEST_SHARE, round * SHARE_PER_ROUND);
    const sendMidi = (...bytes) => engine.handleMidi(decodeMidi(bytes, 'warmUp'));
    yield* this.load(share);
    yield engine.noteOn(null, HIGH_NOTE, 127, 1);
    yield* this.play(4);
    yield sendMidi(NOTE_ON, LOW_NOTE, 127);
    yield* this.play(4);

    for (const [path, value] of this.patches.turnKnobs(share / 3)) engine.setParam(path, value);
    yield engine.setTempo(200.5 + round);
    sendMidi(PITCH_BEND, 1, 64 + round);
    sendMidi(PRESSURE, round);
    yield sendMidi(CONTROL_CHANGE, round % 2 ? MOD_WHEEL : TIMBRE, round);
    yield* this.play(3);

    yield sendMidi(NOTE_ON, LOW_NOTE, 0);
    if (round % 2 === 0) yield engine.noteOff(null, HIGH_NOTE, 64, 1);
    yield* this.play(3);
  }

  /** Makes the common paths hot: full chords, held through loads. A new path would undo that. */
  *playChord() {
    yield this.engine.loadPreset(everydayPatch(EVERYDAY_EFFECTS));
    for (const note of CHORD) yield this.engine.noteOn(null, note, 127, 1);
    yield* this.play(CHORD_BLOCKS);
  }
}

/**
 * Runs the engine's code on scratch engines, because cold code misses deadlines. Each `next()` does
 * a small piece. Make the engine that will play afterwards, or V8 has to rebuild each of its objects
 * on first use, in the shape that the warm-up has settled on.
 */
export function* warmUp(sampleRate) {
  yield* buildTables();
  const exercise = new Exercise(sampleRate);
  for (let round = 0; round < ROUNDS_FOR_EFFECTS; round++) {
    if (NEW_ENGINE_ROUNDS.includes(round)) yield* exercise.replaceEngine();
    yield* exercise.playWidely(round);
    if (round === 1) yield* exercise.playFm();
  }
  yield* exercise.replaceEngine();
  // Last, or V8 would forget what it noted on these rare paths when it loosens the objects’ types.
  yield* exercise.playLong();
  for (let round = 0; round < CHORD_ROUNDS; round++) yield* exercise.playChord();
}
