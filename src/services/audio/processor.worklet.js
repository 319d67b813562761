import { finish } from '../../engine/finish.js';
import { warmUp } from '../../engine/index.js';
import { createMessageEngine } from './messageEngine.js';

// Cold code misses deadlines. Here the warm-up need not wait for the busy page to make the node.
finish(warmUp(sampleRate));

class TwinlayerProcessor extends AudioWorkletProcessor {
  constructor({ processorOptions: { seed } }) {
    super();
    this.synth = createMessageEngine({ sampleRate, seed, port: this.port });
    this.port.onmessage = ({ data }) => this.synth.receive(data);
    this.port.postMessage({ ready: true });
  }

  process(inputs, outputs) {
    this.synth.engine.render(outputs[0][0], outputs[0][1]);
    this.synth.postEvents();
    return true;
  }
}

registerProcessor('twinlayer', TwinlayerProcessor);
