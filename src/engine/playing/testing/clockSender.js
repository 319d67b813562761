import { Random } from '../../dsp/random.js';
import { decodeMidi } from '../../index.js';
import { createBarePerformer } from './barePerformer.js';
import { sequenceOf } from './score.js';

export const START = [0xfa];
export const CONTINUE = [0xfb];
export const STOP = [0xfc];
export const PULSE = [0xf8];

const FRAMES_PER_MS = 48;
const BLOCK_FRAMES = 128;

/**
 * A drum machine on a bare performer with a sixteen-step line. Each pulse is late by up to
 * `jitterMs`, and then waits for the next block, as it would in a worklet. With `stamped`, it
 * carries the time before that wait.
 */
export function createClockSender({
  jitterMs = 0,
  seed = 1,
  stamped = false,
  playMode = 'seq',
} = {}) {
  const bare = createBarePerformer({ playMode, seq: sequenceOf(Array(16).fill(48)) });
  const { performer, events } = bare;
  const random = new Random(seed);
  const pulseTimesMs = [];
  let nextMs = 100;
  let stalledUntilMs = 0;
  performer.configure({ midiClock: true });

  function runUntil(ms) {
    const frame = BLOCK_FRAMES * Math.ceil((ms * FRAMES_PER_MS) / BLOCK_FRAMES);
    if (frame > performer.clock.frame) bare.run(frame - performer.clock.frame);
  }
  const send = (bytes, deviceId = 'drums', timeMs = undefined) =>
    performer.handleMidi(decodeMidi(bytes, deviceId, timeMs));
  const ofType = (wanted) =>
    events
      .filter(({ type, step }) => type === wanted && step !== null)
      .map((event) => ({ ...event, ms: event.frame / FRAMES_PER_MS }));

  return {
    ...bare,
    send,
    ofType,
    pulseTimesMs,
    steps: () => ofType('step').map(({ step }) => step),
    /** `tempo` is in BPM, or gives it for the share of these beats that has gone by. */
    pulse(beats, tempo, afterEach) {
      for (let count = 0; count < 24 * beats; count++) {
        const lateMs = nextMs + jitterMs * random.unipolar();
        runUntil(Math.max(lateMs, stalledUntilMs));
        send(PULSE, 'drums', stamped ? lateMs + 123456 : undefined);
        afterEach?.();
        pulseTimesMs.push(nextMs);
        nextMs += 2500 / (typeof tempo === 'number' ? tempo : tempo(count / (24 * beats)));
      }
    },
    /** The page is busy: pulses are held up, and come in a bunch. */
    stall: (ms) => (stalledUntilMs = nextMs + ms),
    pause: (ms) => runUntil((nextMs += ms) - 1),
  };
}
