import { NOTE_EVENTS } from '../../engine/calls.js';

const HEARD_EVENTS = new Set(['step', 'display']);

// With PulseAudio, Firefox 153 freezes the tab for good if `outputLatency` is first read while a
// block is being rendered. It is never asked there, and is taken to have its usual 12 to 29 ms.
const FIREFOX_ON_LINUX = /X11.*Firefox/;
const USUAL_LATENCY_SECONDS = 0.02;

function outputLatencySeconds(context, userAgent) {
  if (FIREFOX_ON_LINUX.test(userAgent)) return USUAL_LATENCY_SECONDS;
  return (context.baseLatency ?? 0) + (context.outputLatency ?? 0);
}

/**
 * Returns the receiver of a worklet's event batches. It holds back the sequencer's steps and the
 * displays' reports until they are heard, and tells the engine when the latency changes, as it does
 * with new headphones.
 */
export function relayHeardEvents(context, { send, emit, userAgent = navigator.userAgent }) {
  const waiting = [];
  let toldSeconds = 0;
  return (events) => {
    const seconds = outputLatencySeconds(context, userAgent);
    if (Math.abs(seconds - toldSeconds) > 0.002) {
      toldSeconds = seconds;
      send({ call: 'setOutputLatency', args: [seconds] });
    }
    for (const event of events) {
      if (HEARD_EVENTS.has(event.type)) {
        // The queue keeps them in order even if the latency falls between two.
        waiting.push(event);
        setTimeout(() => emit(waiting.shift()), seconds * 1000);
      } else if (!NOTE_EVENTS.has(event.type)) {
        emit(event);
      }
    }
  };
}
