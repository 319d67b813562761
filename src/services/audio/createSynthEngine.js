import { PERFORMANCE_CALLS } from '../../engine/calls.js';
import { createSession } from '../../session/createSession.js';
import { createSignal } from '../../utils/signal.js';

const isLive = ({ state }) => state === 'running' || state === 'interrupted';

/**
 * The `SynthEngine` interface over a host, which is the place where the engine runs. A host takes
 * `{ call, args }` through `send`, and reports `{ event }` and `{ status }` through `subscribe`.
 * Every call goes through `session`, which owns the patch and outlives the host's engines.
 */
export function createSynthEngine(host) {
  const events = createSignal();
  const statuses = createSignal();
  let status = { state: 'off', reason: null };
  const session = createSession((call, ...args) => isLive(status) && host.send({ call, args }));

  function changeStatus(next) {
    const isFreshEngine = isLive(next) && !isLive(status);
    status = next;
    if (isFreshEngine) session.restoreEngine();
    statuses.emit(status);
  }

  host.subscribe((report) => {
    if (report.status) changeStatus(report.status);
    if (report.event) {
      session.applyEvent(report.event);
      events.emit(report.event);
    }
  });

  const performer = (call) => [call, (...args) => session.perform(call, ...args)];

  return {
    ...Object.fromEntries(PERFORMANCE_CALLS.map(performer)),
    setParam: (path, value) => session.edit({ [path]: value }),
    loadPreset: session.load,
    session,
    prepare: () => host.prepare?.(),
    start: () => host.start(),
    subscribe: events.subscribe,
    subscribeStatus: statuses.subscribe,
    getStatus: () => status,
  };
}
