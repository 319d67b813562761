import { ENGINE_CALLS } from '../../../engine/calls.js';
import { createSignal } from '../signal.js';

const events = createSignal();
const statuses = createSignal();
let status = { state: 'running', reason: null };

/**
 * A silent `SynthEngine` for tests. It keeps each call in `calls` as `[name, ...args]`, and
 * `emit` and `setStatus` play the part of the worklet.
 */
export const synthEngine = {
  ...Object.fromEntries(
    [...ENGINE_CALLS, 'prepare', 'start'].map((call) => [
      call,
      (...args) => void synthEngine.calls.push([call, ...args]),
    ])
  ),
  calls: [],
  subscribe: events.subscribe,
  subscribeStatus: statuses.subscribe,
  getStatus: () => status,
  emit: events.emit,
  setStatus(next) {
    status = next;
    statuses.emit(status);
  },
};
