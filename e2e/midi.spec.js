import { createInitPreset } from '../src/preset/index.js';
import { expect, test as base } from './support/fixtures.js';
import { loadInitialPatch } from './support/library.js';
import { AUDIBLE_LEVEL, findNote, noteAmplitude } from './support/listen.js';
import { attachMidi } from './support/midi.js';
import { startWithPreset } from './support/storedPreset.js';

const test = base.extend({
  midi: async ({ page }, provide) => provide(await attachMidi(page)),
});

/** Loads the initial patch, with a controller plugged in, and returns to the main panel. */
async function startWithController(app, midi) {
  await midi.allow();
  await app.launch();
  await midi.plug('keys', 'Stage Keys');
  await loadInitialPatch(app);
}

const expectSilence = (app) => expect.poll(app.audio.level).toBe(0);

async function expectNote(app, note) {
  await expect.poll(app.audio.level).toBeGreaterThan(AUDIBLE_LEVEL);
  await expect.poll(async () => findNote(await app.audio.capture(0.2))).toBe(note);
}

test('acceptance 11: MIDI unplug', async ({ app, page, midi }) => {
  const row = page.getByTestId('midi-input-keys');
  const toggle = page.getByTestId('midi-input-keys-enabled');
  await startWithController(app, midi);
  await app.tap('settings');
  await midi.send('keys', [0xb0, 64, 127], [0x90, 60, 100], [0x90, 64, 100], [0x90, 67, 100]);
  await expect.poll(app.audio.level).toBeGreaterThan(AUDIBLE_LEVEL);
  const chord = await app.audio.capture(0.4);
  for (const note of [60, 64, 67]) expect(noteAmplitude(chord, note)).toBeGreaterThan(0.02);

  await midi.unplug('keys');
  await expect(page.getByTestId('toast')).toContainText('Stage Keys was disconnected');
  await expectSilence(app);
  await expect(row).toContainText('Disconnected');
  await expect(toggle).not.toBeChecked();
  await expect(toggle).toBeDisabled();

  await midi.plug('keys', 'Stage Keys');
  await midi.send('keys', [0x90, 69, 100]);
  await expectNote(app, 69);

  await app.tap(toggle);
  await expectSilence(app);
  await app.relaunch();
  await midi.plug('keys', 'Stage Keys');
  await app.tap('settings');
  await expect(row).toContainText('Connected');
  await expect(toggle).not.toBeChecked();
  await midi.send('keys', [0x90, 69, 100]);
  await app.tap('key-60');
  await expect
    .poll(async () => (await app.audio.events('key')).map(({ note }) => note))
    .toEqual([60, 60]);
});

test('the pedal, the channel filter and MPE bend are heard', async ({ app, page, midi }) => {
  await startWithController(app, midi);
  await app.tap('settings');
  await midi.send('keys', [0xf8], [0x90], [0xb0, 64, 127], [0x90, 62, 100], [0x80, 62, 64]);
  await app.audio.capture(0.3);
  await expectNote(app, 62);
  await midi.send('keys', [0xb0, 64, 0]);
  await expectSilence(app);

  await app.tap('midiChannel');
  await app.tap('midiChannel-3');
  await expect(page.getByTestId('midiChannel')).toContainText('3');
  await midi.send('keys', [0x90, 50, 127], [0x92, 65, 40]);
  await expectNote(app, 65);
  await midi.send('keys', [0x82, 65, 64]);
  await expectSilence(app);

  await app.tap('mpeEnabled');
  await expect(page.getByTestId('mpeEnabled')).toBeChecked();
  await midi.send('keys', [0xe1, 0x2b, 0x49], [0xe0, 0x7f, 0x7f], [0x91, 60, 100]);
  await expectNote(app, 69);
  await midi.send('keys', [0xb1, 101, 0], [0xb1, 100, 0], [0xb1, 6, 12], [0xe1, 0, 0]);
  await expectNote(app, 50);
  await expect(page.getByTestId('mpeBendRange-value')).toContainText('12');
});

test('a controller moves the morph', async ({ app, midi }) => {
  await startWithController(app, midi);
  await app.tap('tile-layers');
  await app.tap('morphSource');
  await app.tap('morphSource-cc');
  await expect(app.page.getByTestId('morph-controller-value')).toHaveText('16');
  await midi.send('keys', [0x90, 60, 100]);
  await expectNote(app, 60);
  // Layer B is off, so the far end of the morph is silence.
  await midi.send('keys', [0xb0, 16, 127]);
  await expect.poll(app.audio.level).toBeLessThan(AUDIBLE_LEVEL / 50);
  await midi.send('keys', [0xb0, 16, 0]);
  await expectNote(app, 60);
});

test('the line follows a drum machine once the switch is on, and then a tapped tempo', async ({
  app,
  page,
  midi,
}) => {
  const [tempo, play] = ['tempo', 'play'].map((id) => page.getByTestId(id));
  const steps = async () => (await app.audio.events('step')).map(({ step }) => step);
  await startWithPreset(page, {
    ...createInitPreset(),
    id: 'line',
    origin: 'user',
    playMode: 'seq',
  });
  await midi.allow();
  await app.launch({ skipTour: false });
  await midi.plug('drums', 'Drums');
  await midi.send('drums', [0xfa], [0xf8]);
  await app.tap('settings');
  await expect(tempo).toHaveText('120BPM');

  await app.tap('midiClock');
  await expect(page.getByTestId('midiClock')).toBeChecked();
  const stopClock = await midi.startClock('drums', 180);
  await expect(tempo).toHaveText('180Ext');
  await expect(play).toHaveAccessibleName('Stop');
  await app.tap('tempo');
  await expect(page.getByTestId('toast')).toContainText('follows MIDI clock');
  await expect.poll(async () => (await steps()).length).toBeGreaterThan(16);
  await stopClock();
  await expect(play).toHaveAccessibleName('Play');
  const played = (await steps()).filter((step) => step !== null);
  expect(played).toEqual(played.map((_, tick) => tick % 16));

  await midi.unplug('drums');
  await expect(tempo).toHaveText('180BPM');
  await app.tap('tempo');
  // The page's clock is held, so that a slow machine can't change what is tapped.
  for (const nowMs of [0, 480, 945, 1423]) {
    await page.evaluate((held) => (performance.now = () => held), 1e6 + nowMs);
    await app.tap('tap-tempo');
  }
  await expect(page.getByTestId('value-input')).toHaveValue('126.5 BPM');
  await expect(tempo).toHaveText('126.5BPM');
});

test('access is asked for only on request, and a refusal is explained', async ({
  app,
  page,
  midi,
}) => {
  const notice = page.getByTestId('midi-notice');
  await app.launch();
  await app.tap('settings');
  await expect(notice).toContainText('will ask for permission');
  expect(await midi.requests()).toBe(0);

  await midi.refuseWith('NotAllowedError');
  await app.tap('midi-connect');
  await expect(notice).toContainText('MIDI access was refused');
  const lift = await app.holdKeys([60]);
  await expect.poll(app.audio.level).toBeGreaterThan(AUDIBLE_LEVEL);
  await lift();

  await midi.refuseWith(null);
  await app.tap('midi-connect');
  await expect(notice).toContainText('No controller found');
});

test('a browser with no MIDI says so, in a language that is remembered', async ({ app, page }) => {
  const notice = page.getByTestId('midi-notice');
  await page.addInitScript(() => delete Navigator.prototype.requestMIDIAccess);
  await app.launch();
  await app.tap('settings');
  await expect(notice).toContainText('This browser has no MIDI');
  await app.tap('language-es');
  await expect(notice).toContainText('Este navegador no tiene MIDI');
  await app.relaunch();
  await expect(page.getByTestId('tile-filters')).toContainText('Filtros');
});
