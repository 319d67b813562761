// The real engine, set up to play an export's job: `{ patch, tempo, passes }`, and as they stand in
// the live one, `modWheel`, `liveMorph` and the line's `transposition`.
import { createEngine } from '../../engine/index.js';
import { homeKey } from '../../engine/playing/scales.js';
import { measureLoop } from './loopLength.js';

export const SAMPLE_RATE = 48000;

export const framesOf = (seconds) => Math.round(seconds * SAMPLE_RATE);

/** Its dice repeat with the loop, and are the same for every file made from the job. */
export function createLoopEngine(job, onEvent) {
  const { patch, tempo, modWheel = 0, liveMorph = null } = job;
  const engine = createEngine({
    sampleRate: SAMPLE_RATE,
    loopTicks: measureLoop(job).ticks,
    onEvent,
  });
  engine.loadPreset(patch);
  engine.setTransport({ playing: false, bpm: tempo });
  engine.setModWheel(modWheel);
  engine.restoreMorph(liveMorph);
  return engine;
}

/** Starts the line so that its first step comes after `leadFrames`. */
export function startLine(engine, { patch, tempo, transposition = 0 }, leadFrames) {
  engine.setTransport({
    playing: true,
    beat: (-leadFrames / SAMPLE_RATE) * (tempo / 60),
    bpm: tempo,
  });
  engine.setPlaying(true);
  if (transposition !== 0) engine.noteOn(null, homeKey(patch.seq.root) + transposition, 100, 1);
}

const PIECE_FRAMES = 12000;

/** Renders `frames`, and yields each piece as `{ start, left, right }`. The next overwrites it. */
export function* renderPieces(engine, frames) {
  const sides = [0, 1].map(() => new Float32Array(PIECE_FRAMES));
  for (let start = 0; start < frames; start += PIECE_FRAMES) {
    const [left, right] = sides.map((side) => side.subarray(0, frames - start));
    engine.render(left, right);
    yield { start, left, right };
  }
}
