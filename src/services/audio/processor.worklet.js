import { warmUp } from '../../engine/index.js';
import { createMessageEngine } from './messageEngine.js';

class TwinlayerProcessor extends AudioWorkletProcessor {
  constructor({ processorOptions: { seed } }) {
    super();
    // Cold code misses deadlines, and nothing is audible yet.
    Array.from(warmUp(sampleRate));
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
