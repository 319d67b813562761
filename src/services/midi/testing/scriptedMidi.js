/**
 * A scripted Web MIDI provider. It uses nothing outside itself, so that a browser test can inject
 * its source into a page. Set `refusal` to the name of the error that a request should fail with.
 */
export function createScriptedMidi() {
  const access = { inputs: new Map(), onstatechange: null };
  const ports = new Map();
  const script = {
    refusal: null,
    requests: 0,
    async requestMIDIAccess() {
      script.requests += 1;
      if (script.refusal) throw Object.assign(new Error('No access'), { name: script.refusal });
      return access;
    },
    plug(id, name) {
      const port = Object.assign(ports.get(id) ?? { id, name, type: 'input' }, {
        state: 'connected',
      });
      ports.set(id, port);
      access.inputs.set(id, port);
      access.onstatechange?.({ port });
    },
    unplug(id) {
      const port = Object.assign(ports.get(id), { state: 'disconnected' });
      access.inputs.delete(id);
      access.onstatechange?.({ port });
    },
    send(id, ...messages) {
      for (const bytes of messages) script.sendAt(id, bytes, performance.now());
    },
    sendAt(id, bytes, timeStamp) {
      ports.get(id).onmidimessage?.({ data: Uint8Array.from(bytes), timeStamp });
    },
  };
  return script;
}
