import cloneDeep from 'lodash/cloneDeep.js';
import { FACTORY_INDEX, loadFactoryPreset } from '../preset/factory.js';
import { parsePreset } from '../preset/schema.js';
import { createSignal } from '../services/audio/signal.js';

// A panel that opens later is told the newest event of each of these types.
const LASTING_EVENTS = ['tempo', 'configured', 'performance', 'controller', 'morph'];

function describeRefusal({ code, field }) {
  if (code === 'tooLarge') return { key: 'audio.plugin.tooLarge' };
  if (field) return { key: 'audio.plugin.invalidField', values: { field } };
  return { key: 'audio.plugin.notAPreset' };
}

/**
 * One instance's patch and notices. They live here because the panel's frame starts afresh each
 * time that the host opens or moves it. `send` takes `{ call, args }` to the engine.
 */
export function createInstrument(send) {
  const events = createSignal();
  const restores = createSignal();
  const notices = createSignal();
  const lastingEvents = new Map();
  let session;
  let unseenNotice = null;

  const getSession = () => cloneDeep(session);

  function load(patch) {
    session = { patch, baseline: patch };
    send({ call: 'loadPreset', args: [patch] });
    restores.emit(getSession());
  }

  function notify(notice) {
    unseenNotice = notice;
    notices.emit();
  }

  load(loadFactoryPreset(FACTORY_INDEX[0].id));

  return {
    send,
    getSession,
    keepSession: (reported) => void (session = reported),
    subscribeRestores: restores.subscribe,
    subscribeEvents: events.subscribe,
    getLastingEvents: () => [...lastingEvents.values()],

    receiveEvent(event) {
      if (LASTING_EVENTS.includes(event.type)) lastingEvents.set(event.type, event);
      events.emit(event);
    },

    /** Takes the host's state. What cannot be read leaves the patch as it is. */
    restore(state) {
      let parsed;
      try {
        parsed = parsePreset(state);
      } catch (error) {
        notify(describeRefusal(error));
        return;
      }
      load(parsed.preset);
      notify(parsed.notices.length > 0 ? { key: 'audio.plugin.newerVersion' } : null);
    },

    /** Each notice is shown once, and waits for a panel if none is open. */
    subscribeNotices(show) {
      function showUnseen() {
        if (unseenNotice) show(unseenNotice.key, unseenNotice.values);
        unseenNotice = null;
      }
      showUnseen();
      return notices.subscribe(showUnseen);
    },
  };
}
