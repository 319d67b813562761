import { isSetupEvent } from '../../engine/midi/midiDevice.js';
import { gatherFloods } from './gatherFloods.js';

/** Several controllers' whole setup, on all their channels. */
const MAX_WAITING_EVENTS = 1024;

/**
 * Returns a receiver that hands MIDI events to a `SynthEngine`. A controller announces MPE and its
 * bend ranges once, as it connects, so those events wait if there is no engine yet to hear them.
 */
export function feedEngine(synthEngine) {
  const waiting = [];
  const send = gatherFloods((events) => synthEngine.handleMidi(events));
  const isListening = () => ['running', 'interrupted'].includes(synthEngine.getStatus().state);

  synthEngine.subscribeStatus(() => {
    if (isListening() && waiting.length > 0) synthEngine.handleMidi(waiting.splice(0));
  });

  return (event) => {
    if (isListening()) send(event);
    else if (isSetupEvent(event) && waiting.push(event) > MAX_WAITING_EVENTS) waiting.shift();
  };
}
