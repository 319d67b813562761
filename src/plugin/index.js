import { WebAudioModule } from '@webaudiomodules/sdk';
import descriptor from './descriptor.json';
import { createPanelFrame } from './panelFrame.js';
import { PluginNode } from './pluginNode.js';

/** Twinlayer as a Web Audio Module 2.0. */
export default class TwinlayerModule extends WebAudioModule {
  // The SDK makes its id from the clock, which two instances made together would share.
  #instanceId = `${descriptor.identifier}-${crypto.randomUUID()}`;
  #panel = null;

  get descriptor() {
    return descriptor;
  }

  get instanceId() {
    return this.#instanceId;
  }

  async createAudioNode(state) {
    const node = await PluginNode.create(this);
    await node.setState(state);
    return node;
  }

  // The SDK's own does not hand the state on.
  async initialize(state) {
    if (this._audioNode) await this._audioNode.setState(state);
    else this.audioNode = await this.createAudioNode(state);
    return super.initialize();
  }

  /** An instance has one panel, so that two can never disagree about the patch. */
  async createGui() {
    this.#panel ??= createPanelFrame(this.audioNode.instrument);
    return this.#panel;
  }

  destroyGui() {
    this.#panel?.remove();
  }
}
