import { rms, SAMPLE_RATE } from '../../src/engine/testing/measure.js';
import { installTap } from './tapScript.js';

export const samplesFromBase64 = (text) =>
  new Float32Array(Uint8Array.from(Buffer.from(text, 'base64')).buffer);

/** Records all that the page sends to the speakers, at 48 kHz. Call it before the page loads. */
export async function attachAudioTap(page) {
  await page.addInitScript(installTap, SAMPLE_RATE);
  return listenToTap(page);
}

/** Reads the recording of a page in which `installTap` runs. */
export function listenToTap(page) {
  /** The frame being rendered now, to pass to `read` later. */
  const mark = () =>
    page.evaluate(() => {
      const { currentTime, sampleRate } = window.audioTap.context;
      return Math.round(currentTime * sampleRate);
    });

  /** Waits until `seconds` from `startFrame` are recorded, and returns one side: 0 is the left. */
  async function read(startFrame, seconds, side = 0) {
    const frames = Math.round(seconds * SAMPLE_RATE);
    await page.waitForFunction((end) => window.audioTap.hasRecorded(end), startFrame + frames, {
      polling: 20,
      timeout: 20_000 + 2000 * seconds,
    });
    const range = [side, startFrame, frames];
    return samplesFromBase64(await page.evaluate((args) => window.audioTap.read(...args), range));
  }

  const capture = async (seconds, side) => read(await mark(), seconds, side);

  return {
    mark,
    read,
    capture,
    /** The RMS level of the next moment: for `expect.poll`. */
    level: async (seconds = 0.1) => rms(await capture(seconds)),
    /** The engine's events so far, or those of one type. */
    events: (type) =>
      page.evaluate(
        (wanted) => window.audioTap.events.filter((event) => !wanted || event.type === wanted),
        type
      ),
    clearEvents: () => page.evaluate(() => void (window.audioTap.events = [])),
    underruns: () => page.evaluate(() => window.audioTap.context.playbackStats.underrunEvents),
  };
}
