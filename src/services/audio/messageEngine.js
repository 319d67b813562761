import { ENGINE_CALLS, NOTE_EVENTS } from '../../engine/calls.js';
import { buildEngine } from '../../engine/engine.js';
import { finish } from '../../engine/finish.js';

// Nothing on the panel waits for note events, and each message costs the page frame time.
const LONGEST_WAIT_BLOCKS = 64;

/** Each of these gives a position, so only the newest in a batch is worth sending. */
const CONTINUOUS_EVENTS = new Set(['controller', 'morph', 'tempo']);

const BLOCK_FRAMES = 128;
const BATCHES_PER_SECOND = 60;

/**
 * An engine on the audio thread, driven by messages, whose events leave by `port` in batches. However
 * fast MIDI comes, it causes no more batches than the screen has frames. It is built in steps.
 */
export function* buildMessageEngine({ sampleRate, seed, port }) {
  const shortestWaitBlocks = Math.round(sampleRate / BATCHES_PER_SECOND / BLOCK_FRAMES);
  const events = [];
  let isUrgent = false;
  let waitedBlocks = 0;

  function onEvent(event) {
    if (CONTINUOUS_EVENTS.has(event.type)) {
      const outdated = events.findIndex(({ type }) => type === event.type);
      if (outdated >= 0) events.splice(outdated, 1);
    }
    events.push(event);
    isUrgent ||= !NOTE_EVENTS.has(event.type);
  }

  const engine = yield* buildEngine({ sampleRate, seed, onEvent });

  function flush() {
    if (events.length === 0) return;
    port.postMessage({ events });
    events.length = 0;
    isUrgent = false;
    waitedBlocks = 0;
  }

  return {
    engine,
    flush,
    report: onEvent,
    /** Call this after each block. */
    postEvents() {
      if (waitedBlocks < LONGEST_WAIT_BLOCKS) waitedBlocks += 1;
      if (waitedBlocks >= (isUrgent ? shortestWaitBlocks : LONGEST_WAIT_BLOCKS)) flush();
    },
    receive({ call, args }) {
      if (!ENGINE_CALLS.includes(call)) return;
      engine[call](...args);
      // The panel is answered at once, since a paused context renders no blocks.
      if (isUrgent && call !== 'handleMidi') flush();
    },
  };
}

export const createMessageEngine = (options) => finish(buildMessageEngine(options));
