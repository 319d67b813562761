import isEqual from 'lodash/isEqual.js';
import { FACTORY_INDEX, loadFactoryPreset } from '../preset/factory.js';
import { createSynthEngine } from '../services/audio/createSynthEngine.js';
import { createSignal } from '../utils/signal.js';
import { restoreHostState, writeHostState } from './hostState.js';

function describeRefusal({ code, field }) {
  if (code === 'tooLarge') return { key: 'audio.plugin.tooLarge' };
  if (field) return { key: 'audio.plugin.invalidField', values: { field } };
  return { key: 'audio.plugin.notAPreset' };
}

/**
 * One instance's session and notices. They live here because the panel's frame starts afresh each
 * time that the host opens or moves it. `send` takes `{ call, args }` to the engine.
 */
export function createInstrument(send) {
  const reports = createSignal();
  const notices = createSignal();
  const synthEngine = createSynthEngine({ send, subscribe: reports.subscribe });
  const { session } = synthEngine;
  let unseenNotice = null;

  function notify(notice) {
    unseenNotice = notice;
    notices.emit();
  }

  session.load(loadFactoryPreset(FACTORY_INDEX[0].id));
  session.clearHistory();
  reports.emit({ status: { state: 'running', reason: null } });

  return {
    synthEngine,
    /** Where the panel was left, which it keeps here for its next opening. */
    view: {},
    receiveEvent: (event) => reports.emit({ event }),
    getState: () => writeHostState(session),

    /** What cannot be read leaves the patch as it is. */
    setState(state) {
      // Many hosts pass an empty object when nothing was saved.
      if (isEqual(state ?? {}, {})) return;
      try {
        const isNewer = restoreHostState(session, state).length > 0;
        notify(isNewer ? { key: 'audio.plugin.newerVersion' } : null);
      } catch (error) {
        notify(describeRefusal(error));
      }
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
