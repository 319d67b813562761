import { renderMidi } from './loopMidi.js';
import { renderWav } from './loopWav.js';

const RENDERERS = { wav: renderWav, midi: renderMidi };
const REPORT_MILLISECONDS = 100;

self.onmessage = ({ data: job }) => {
  const rendering = RENDERERS[job.format](job);
  let reportedAt = 0;
  for (;;) {
    const { done, value } = rendering.next();
    if (done) return self.postMessage({ bytes: value }, [value.buffer]);
    if (Date.now() - reportedAt < REPORT_MILLISECONDS) continue;
    reportedAt = Date.now();
    self.postMessage({ progress: value });
  }
};
