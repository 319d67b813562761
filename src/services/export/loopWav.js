// The loop is recorded from an engine that has been playing it for as long as its tail lasts. So its
// start holds the tail of its end, through the same voices, effects and limiter as when played live.
import wavefile from 'wavefile';
import { createLoopEngine, framesOf, renderPieces, SAMPLE_RATE, startLine } from './loopEngine.js';
import { measureLoop } from './loopLength.js';

const FULL_SCALE = 2 ** 23 - 1;

// Oscillators, LFOs and noise don't repeat with the loop. So over this time its end fades into what
// led up to its start, which leaves the first attack whole.
const SEAM_FRAMES = framesOf(0.02);

const TAIL_FLOOR = 10 ** (-60 / 20);
const LONGEST_TAIL_FRAMES = framesOf(30);
// Longer than any gap between echoes.
const QUIET_FRAMES = framesOf(2.5);
const PROBE_FRAMES = framesOf(0.25);

const peakOf = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

/** How long one note takes to fall by 60 dB, its effects included. */
function measureTailFrames(job) {
  const engine = createLoopEngine(job);
  const note = job.patch.seq.steps.find((step) => step.note !== null)?.note ?? 60;
  let peak = 0;
  let loudUntil = 0;
  for (const layer of [0, 1]) engine.noteOn(layer, note, 127, 1);
  for (const { start, left, right } of renderPieces(engine, LONGEST_TAIL_FRAMES)) {
    const end = start + left.length;
    const level = Math.max(peakOf(left), peakOf(right));
    peak = Math.max(peak, level);
    if (level > peak * TAIL_FLOOR) loudUntil = end;
    if (end - loudUntil >= QUIET_FRAMES) break;
    if (end >= PROBE_FRAMES) engine.stopAll();
  }
  return loudUntil;
}

/** Yields its progress from 0 to 1, and returns a WAV file's bytes. */
export function* renderWav(job) {
  const frames = framesOf(measureLoop(job).seconds);
  // A whole pass, so that a note tied across the loop's end has begun.
  const passFrames = Math.min(Math.ceil(frames / job.passes), LONGEST_TAIL_FRAMES);
  const leadFrames = Math.max(measureTailFrames(job), passFrames, SEAM_FRAMES);
  const seamFrames = Math.min(SEAM_FRAMES, frames >> 1);
  const engine = createLoopEngine(job);
  startLine(engine, job, leadFrames);

  // Both sides in turn, from the start of the seam that leads in.
  const samples = new Int32Array(2 * (seamFrames + frames));
  for (const { start, left, right } of renderPieces(engine, leadFrames + frames)) {
    const offset = start - leadFrames + seamFrames;
    for (let frame = Math.max(0, -offset); frame < left.length; frame++) {
      samples[2 * (offset + frame)] = Math.round(left[frame] * FULL_SCALE);
      samples[2 * (offset + frame) + 1] = Math.round(right[frame] * FULL_SCALE);
    }
    yield start / (leadFrames + frames);
  }
  for (let index = 0; index < 2 * seamFrames; index++) {
    const share = Math.sin(((Math.PI / 2) * ((index >> 1) + 1)) / seamFrames) ** 2;
    const end = 2 * frames + index;
    samples[end] += Math.round(share * (samples[index] - samples[end]));
  }

  // eslint-disable-next-line import/no-named-as-default-member -- Node finds no names in its `main`.
  const wav = new wavefile.WaveFile();
  wav.fromScratch(2, SAMPLE_RATE, '24', samples.subarray(2 * seamFrames));
  return wav.toBuffer();
}
