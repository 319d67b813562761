import { ENGINE_CALLS } from '../../engine/calls.js';
import { createEngineMemory } from './engineMemory.js';
import { createSignal } from './signal.js';

const isLive = ({ state }) => state === 'running' || state === 'interrupted';

/**
 * The `SynthEngine` interface over a host, which is the place where the engine runs. A host takes
 * `{ call, args }` through `send`, and reports `{ event }` and `{ status }` through `subscribe`.
 */
export function createSynthEngine(host) {
  const memory = createEngineMemory();
  const events = createSignal();
  const statuses = createSignal();
  let status = host.initialStatus ?? { state: 'off', reason: null };

  function changeStatus(next) {
    const isFreshEngine = isLive(next) && !isLive(status);
    status = next;
    if (isFreshEngine) memory.replay().forEach(host.send);
    statuses.emit(status);
  }

  host.subscribe((report) => {
    if (report.status) changeStatus(report.status);
    if (report.event) {
      memory.rememberEvent(report.event);
      events.emit(report.event);
    }
  });

  const sender =
    (call) =>
    (...args) => {
      if (isLive(status)) host.send({ call, args });
      memory.rememberCall({ call, args });
    };

  return {
    ...Object.fromEntries(ENGINE_CALLS.map((call) => [call, sender(call)])),
    prepare: () => host.prepare?.(),
    start: () => host.start(),
    subscribe: events.subscribe,
    subscribeStatus: statuses.subscribe,
    getStatus: () => status,
  };
}
