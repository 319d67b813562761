/**
 * Runs in the page before the app. Whatever is connected to the speakers is also connected to a
 * recorder, and the events that any worklet posts are kept. Chunks carry their frame number, so
 * a busy page loses nothing.
 */
export function installTap(sampleRate) {
  const CHUNK_FRAMES = 1024;
  const recorderSource = `registerProcessor('test-tap', class extends AudioWorkletProcessor {
    filled = 0;
    process([input]) {
      if (this.filled === 0) {
        const channels = [0, 1].map(() => new Float32Array(${CHUNK_FRAMES}));
        // Chromium sometimes reports a stale currentFrame, so the count never goes back to it.
        const frame = Math.max(currentFrame, this.chunk ? this.chunk.frame + ${CHUNK_FRAMES} : 0);
        this.chunk = { frame, channels };
      }
      input.forEach((samples, side) => this.chunk.channels[side].set(samples, this.filled));
      this.filled = (this.filled + 128) % ${CHUNK_FRAMES};
      if (this.filled === 0) this.port.postMessage(this.chunk);
      return true;
    }
  });`;

  const tap = (window.audioTap = { context: null, chunks: [], events: [] });
  const { connect } = AudioNode.prototype;
  const PlainWorkletNode = AudioWorkletNode;
  let recorder;

  async function createRecorder(context) {
    const url = URL.createObjectURL(new Blob([recorderSource], { type: 'text/javascript' }));
    await context.audioWorklet.addModule(url);
    const node = new PlainWorkletNode(context, 'test-tap', {
      channelCount: 2,
      channelCountMode: 'explicit',
    });
    node.port.onmessage = ({ data }) => context === tap.context && tap.chunks.push(data);
    connect.call(node, context.destination);
    return node;
  }

  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super({ sampleRate, ...options });
      Object.assign(tap, { context: this, chunks: [] });
      recorder = createRecorder(this);
    }
  };

  window.AudioWorkletNode = class extends PlainWorkletNode {
    constructor(...args) {
      super(...args);
      this.port.addEventListener('message', ({ data }) => tap.events.push(...(data.events ?? [])));
    }
  };

  AudioNode.prototype.connect = function connectAndTap(target, ...rest) {
    if (target === tap.context?.destination) recorder.then((node) => connect.call(this, node));
    return connect.call(this, target, ...rest);
  };

  tap.hasRecorded = (frame) => tap.chunks.at(-1)?.frame + CHUNK_FRAMES >= frame;

  /** One channel's samples from `start`, as base64. */
  tap.read = (side, start, frames) => {
    const samples = new Float32Array(frames);
    for (const { frame, channels } of tap.chunks) {
      if (frame + CHUNK_FRAMES <= start || frame >= start + frames) continue;
      const part = channels[side].subarray(Math.max(0, start - frame), start + frames - frame);
      samples.set(part, Math.max(0, frame - start));
    }
    return tap.toBase64(samples);
  };

  tap.toBase64 = (samples) =>
    new Promise((resolve) => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result.split(',')[1]);
      reader.readAsDataURL(new Blob([samples]));
    });
}
