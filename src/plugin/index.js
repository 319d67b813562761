import { WebAudioModule } from '@webaudiomodules/sdk';
import isEqual from 'lodash/isEqual.js';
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

  createAudioNode() {
    return PluginNode.create(this);
  }

  async initialize(state) {
    await super.initialize();
    // Many hosts pass an empty object for "no state".
    if (!isEqual(state ?? {}, {})) await this.audioNode.setState(state);
    return this;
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
