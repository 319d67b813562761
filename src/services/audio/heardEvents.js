import { NOTE_EVENTS } from '../../engine/calls.js';

const outputLatencySeconds = (context) => (context.baseLatency ?? 0) + (context.outputLatency ?? 0);

/**
 * Returns the receiver of a worklet's event batches. It holds back the sequencer's steps until
 * they are heard, and tells the engine when the latency changes, as it does with new headphones.
 */
export function relayHeardEvents(context, { send, emit }) {
  const waitingSteps = [];
  let toldSeconds = 0;
  return (events) => {
    const seconds = outputLatencySeconds(context);
    if (Math.abs(seconds - toldSeconds) > 0.002) {
      toldSeconds = seconds;
      send({ call: 'setOutputLatency', args: [seconds] });
    }
    for (const event of events) {
      if (event.type === 'step') {
        // The queue keeps steps in order even if the latency falls between two of them.
        waitingSteps.push(event);
        setTimeout(() => emit(waitingSteps.shift()), seconds * 1000);
      } else if (!NOTE_EVENTS.has(event.type)) {
        emit(event);
      }
    }
  };
}
