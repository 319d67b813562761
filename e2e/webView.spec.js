import config from '../playwright.config.js';
import {
  amplitudeAt,
  centsBetween,
  decibels,
  noteHz,
  spectrum,
} from '../src/engine/testing/measure.js';
import { createInitPreset } from '../src/preset/index.js';
import { expect, test } from './support/fixtures.js';
import { loadInitialPatch } from './support/library.js';
import { AUDIBLE_LEVEL, findNotes, findOnsets, findPitchHz } from './support/listen.js';
import { connectPhone } from './support/phone.js';

// What `mediaPlaybackRequiresUserAction={false}` does in the WebView.
const { launchOptions } = config.use;
const args = [...launchOptions.args, '--autoplay-policy=no-user-gesture-required'];
test.use({ launchOptions: { ...launchOptions, args } });

async function steadyNote(audio) {
  await expect.poll(audio.level).toBeGreaterThan(AUDIBLE_LEVEL);
  return audio.capture(0.5);
}

const harmonicLevels = (samples) =>
  [1, 2, 3, 5, 8, 13, 21].map((order) =>
    decibels(amplitudeAt(spectrum(samples), order * noteHz(60)))
  );

function playShortNotes(synth, playMode) {
  synth.setParam('playMode', playMode);
  synth.setParam('layers.0.ampEnv.release', 5);
}

test('the WebView page makes the same sound as the web app', async ({ app, page, guard }) => {
  await app.launch();
  await loadInitialPatch(app);
  const lift = await app.holdKeys([60]);
  const inBrowser = harmonicLevels(await steadyNote(app.audio));
  const [{ velocity }] = await app.audio.events('noteOn');
  await lift();

  const { synth } = await connectPhone({ page, guard });
  synth.noteOn(null, 60, velocity, 1);
  const samples = await steadyNote(app.audio);
  expect(Math.abs(centsBetween(findPitchHz(samples), noteHz(60)))).toBeLessThan(0.5);
  harmonicLevels(samples).forEach((level, index) => expect(level).toBeCloseTo(inBrowser[index], 1));
});

test('a latched pattern goes on after the WebView is remounted', async ({ page, guard, audio }) => {
  const { synth, remount } = await connectPhone({ page, guard }, 'document');
  playShortNotes(synth, 'arp');
  synth.setTempo(150);
  synth.setHold(true);
  for (const note of [60, 67]) synth.noteOn(null, note, 100, 1);
  for (const note of [60, 67]) synth.noteOff(null, note, 64, 1);
  await steadyNote(audio);

  await remount();
  const notes = findNotes(await steadyNote(audio));
  expect(new Set(notes.map(({ note }) => note))).toEqual(new Set([60, 67]));
  expect(Math.abs(notes[2].frame - notes[0].frame - 9600)).toBeLessThan(100);

  synth.setHold(false);
  await expect.poll(audio.level).toBe(0);
});

test('a preset name that looks like code stays text', async ({ page, guard, audio }) => {
  const { synth, remount } = await connectPhone({ page, guard });
  await page.addInitScript(() => {
    window.addEventListener(
      'message',
      ({ data }) => (window.name ||= JSON.parse(data).args[0].patch.name)
    );
  });
  const name = `</script>"');self.ran=1;//\u2028\\\`\${1}🎹`;
  synth.loadPreset({ ...createInitPreset(), name });
  await remount();
  expect(await page.evaluate(() => [window.name, window.ran])).toEqual([name, undefined]);
  synth.noteOn(null, 69, 100, 1);
  expect(findPitchHz(await steadyNote(audio))).toBeCloseTo(440, 0);
});

test('an interruption forgets held keys, and Play goes on', async ({ page, guard, audio }) => {
  const { synth } = await connectPhone({ page, guard });
  async function interrupt() {
    await page.evaluate(() => window.audioTap.context.suspend());
    await expect.poll(() => synth.getStatus().state).toBe('interrupted');
    await page.evaluate(() => window.audioTap.context.resume());
    await expect.poll(() => synth.getStatus().state).toBe('running');
  }
  synth.noteOn(null, 60, 100, 1);
  await steadyNote(audio);
  await interrupt();
  await expect.poll(audio.level).toBe(0);

  playShortNotes(synth, 'seq');
  synth.setPlaying(true);
  await steadyNote(audio);
  await interrupt();
  expect(findNotes(await steadyNote(audio)).length).toBeGreaterThanOrEqual(3);
});

test.describe('on Android', () => {
  test.use({ userAgent: 'Mozilla/5.0 (Linux; Android 15; wv) Chrome/140.0.0.0 Mobile' });

  test('the sound pauses while the audio focus is lost', async ({ page, guard, audio }) => {
    await page.addInitScript(() => {
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function playAndKeep() {
        return play.call(this).then(() => (window.loop = this));
      };
    });
    const { synth } = await connectPhone({ page, guard }, 'document');
    synth.setHold(true);
    synth.noteOn(null, 60, 100, 1);
    await steadyNote(audio);

    // Chromium asks for lasting focus for an unmuted element that plays over five seconds.
    await page.waitForFunction(() => window.loop?.duration > 5 && !window.loop.muted);
    await page.evaluate(() => window.loop.pause());
    await expect.poll(() => synth.getStatus().state).toBe('interrupted');
    await page.evaluate(() => void window.loop.play());
    await expect.poll(() => synth.getStatus().state).toBe('running');
    await steadyNote(audio);
  });
});

test('blocking the page for 500 ms moves no note', async ({ page, guard, audio }) => {
  const { synth } = await connectPhone({ page, guard });
  playShortNotes(synth, 'seq');
  synth.setPlaying(true);
  await steadyNote(audio);

  const [start, end] = await page.evaluate(() => {
    const { context } = window.audioTap;
    const before = context.currentTime;
    const until = performance.now() + 500;
    while (performance.now() < until);
    return [before, context.currentTime].map((seconds) => Math.round(seconds * context.sampleRate));
  });
  expect(end - start, 'audio went on meanwhile').toBeGreaterThan(6000);

  const onsets = findOnsets(await audio.read(start - 12000, 1.25));
  const starts = (await audio.events('noteOn')).map(({ frame }) => frame);
  const gaps = (frames) => frames.slice(1).map((frame, index) => frame - frames[index]);
  expect(new Set(gaps(starts))).toEqual(new Set([6000]));
  expect(onsets.length).toBeGreaterThanOrEqual(9);
  for (const gap of gaps(onsets)) expect(Math.abs(gap - 6000)).toBeLessThan(48);
});
