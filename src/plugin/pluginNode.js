/* global PROCESSOR_SOURCE -- the bundled processor, put here by the build */
import { WamNode } from '@webaudiomodules/sdk';
import { addWorkletSource } from '../services/audio/addWorkletSource.js';
import { relayHeardEvents } from '../services/audio/heardEvents.js';
import { createInstrument } from './instrument.js';

const modulesByContext = new WeakMap();

async function addModules(context, moduleId) {
  await WamNode.addModules(context, moduleId);
  await addWorkletSource(context, PROCESSOR_SOURCE);
}

/** The node that a host connects, schedules events on, and asks for state. */
export class PluginNode extends WamNode {
  /** The `resolve` of each question that the audio thread has yet to answer. */
  #unanswered = new Set();

  static async create(module) {
    const { audioContext: context, moduleId } = module;
    if (!modulesByContext.has(context))
      modulesByContext.set(context, addModules(context, moduleId));
    await modulesByContext.get(context);
    const node = new PluginNode(module);
    await node._initialize();
    const isLive = !(context instanceof OfflineAudioContext);
    const prepare = () => node.#ask('prepare', { isLive, isHeard: context.state === 'running' });
    while (!(await prepare()));
    node.#connectInstrument();
    return node;
  }

  constructor(module) {
    // The input is unused, but hosts connect one to every plug-in.
    super(module, { numberOfInputs: 1, numberOfOutputs: 1, outputChannelCount: [2] });
    this.context.addEventListener('statechange', this.#followContext);
  }

  /** The instrument sends its first patch at once, so it waits for the engine. */
  #connectInstrument() {
    const send = (message) => this.port.postMessage(message);
    this.instrument = createInstrument(send);
    const relay = relayHeardEvents(this.context, { send, emit: this.instrument.receiveEvent });
    this.port.addEventListener('message', ({ data }) => data.events && relay(data.events));
  }

  #followContext = () => this.context.state === 'closed' && this.#stopWaiting();

  /** No answer comes once the node is destroyed or its context has closed. */
  #stopWaiting() {
    this.context.removeEventListener('statechange', this.#followContext);
    for (const resolve of this.#unanswered) resolve(true);
    this.#unanswered.clear();
  }

  destroy() {
    super.destroy();
    this.#stopWaiting();
  }

  #ask(question, content) {
    const id = this._generateMessageId();
    return new Promise((resolve) => {
      this.#unanswered.add(resolve);
      this._pendingResponses[id] = (answer) => this.#unanswered.delete(resolve) && resolve(answer);
      this.port.postMessage({ id, question, content });
    });
  }

  /** Resolves once the audio thread has taken everything sent so far. */
  async #catchUp() {
    if (!this._destroyed && this.context.state !== 'closed') await this.#ask('catchUp');
  }

  async getState() {
    await this.#catchUp();
    return this.instrument.getState();
  }

  async setState(state) {
    this.instrument.setState(state);
    await this.#catchUp();
  }
}
