import { ENGINE_CALLS } from '../../engine/calls.js';
import { createEngine } from '../../engine/index.js';

/** An engine on the audio thread, driven by messages, whose events leave by `port` in batches. */
export function createMessageEngine({ sampleRate, seed, port }) {
  const events = [];
  const engine = createEngine({ sampleRate, seed, onEvent: (event) => events.push(event) });

  function postEvents() {
    if (events.length === 0) return;
    port.postMessage({ events });
    events.length = 0;
  }

  return {
    engine,
    postEvents,
    receive({ call, args }) {
      if (!ENGINE_CALLS.includes(call)) return;
      engine[call](...args);
      postEvents();
    },
  };
}
