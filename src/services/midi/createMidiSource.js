import { CLOCK_TYPES, decodeMidi } from '../../engine/midi/decodeMidi.js';

const REFUSALS = ['NotAllowedError', 'SecurityError'];

/**
 * The app's `MidiSource`, over any provider of the Web MIDI API.
 *
 * `onEvent` gets the events of `decodeMidi`, and deviceRemoved, for the engine.
 * `onStatus` gets `{ access, inputs? }`, where `inputs` lists the connected `{ id, name }`.
 */
export function createMidiSource({ requestAccess, onEvent, onStatus }) {
  const ports = new Map();
  let disabledIds = [];
  let passesClock = false;
  let hasAsked = false;

  const releaseNotes = (deviceId) => onEvent({ type: 'deviceRemoved', deviceId });

  function listenTo(port) {
    ports.set(port.id, port);
    // The iOS provider has the time under its name from an earlier draft of Web MIDI.
    port.onmidimessage = ({ data, timeStamp, receivedTime = timeStamp }) => {
      const event = disabledIds.includes(port.id) ? null : decodeMidi(data, port.id, receivedTime);
      if (event && (passesClock || !CLOCK_TYPES.has(event.type))) onEvent(event);
    };
  }

  function drop(port) {
    ports.delete(port.id);
    // The iOS provider makes a new port at each reconnection, and would deliver to both.
    port.onmidimessage = null;
    releaseNotes(port.id);
  }

  function scan(access) {
    const connected = [...access.inputs.values()].filter((port) => port.state !== 'disconnected');
    for (const port of [...ports.values()]) if (!connected.includes(port)) drop(port);
    for (const port of connected) if (!ports.has(port.id)) listenTo(port);
    onStatus({ access: 'granted', inputs: connected.map(({ id, name }) => ({ id, name })) });
  }

  return {
    /** Asks for access, which may prompt the user. After a refusal it can be called again. */
    async connect() {
      if (hasAsked) return;
      hasAsked = true;
      onStatus({ access: 'asking' });
      try {
        const access = await requestAccess();
        access.onstatechange = () => scan(access);
        scan(access);
      } catch (error) {
        hasAsked = false;
        onStatus({ access: REFUSALS.includes(error?.name) ? 'refused' : 'failed' });
      }
    },

    /** An input that is switched off lets go of its notes, as if it had been unplugged. */
    setDisabledInputs(ids) {
      for (const id of ids) if (ports.has(id) && !disabledIds.includes(id)) releaseNotes(id);
      disabledIds = ids;
    },

    /** Many devices send pulses all the time, which are dropped here unless they are wanted. */
    setClockEnabled(on) {
      passesClock = on;
    },
  };
}
