import set from 'lodash/set.js';
import { centroidHz, rms, spectrum } from '../src/engine/testing/measure.js';
import { FACTORY_INDEX, loadFactoryPreset } from '../src/preset/factory.js';
import { createEffectSlot, createInitPreset, parsePreset } from '../src/preset/index.js';
import { expect } from './support/fixtures.js';
import { AUDIBLE_LEVEL, findNote, findNotes, findOnsets, noteAmplitude } from './support/listen.js';
import { readStored } from './support/library.js';
import { midi, test, transport } from './support/pluginFixtures.js';

const CUTOFF = 'layers.0.filters.0.cutoff';
const NOW = undefined;

const presetOf = (state) => parsePreset(state).preset;

function patchWith(settings) {
  const patch = createInitPreset();
  for (const [path, value] of Object.entries(settings)) set(patch, path, value);
  return patch;
}

/** Sixteen steps that rise by semitones from note 60, so that a pitch tells its step. */
function risingSequence() {
  const patch = patchWith({ playMode: 'seq', 'layers.0.ampEnv.release': 5 });
  patch.seq.steps.forEach((step, index) => (step.note = 60 + index));
  return patch;
}

/** Each note of a bounce as [the frame at which it leaves silence, its pitch]. */
const heardNotes = (samples) =>
  findNotes(samples, { threshold: 1e-6, gapSeconds: 0.005 }).map(({ frame, note }) => [
    frame,
    note,
  ]);

async function heldBrightnessHz(host) {
  await host.schedule(midi(NOW, 0x90, 60, 100));
  await expect.poll(host.audio.level).toBeGreaterThan(AUDIBLE_LEVEL);
  const samples = await host.audio.capture(0.3);
  await host.schedule(midi(NOW, 0x80, 60, 64));
  await expect.poll(host.audio.level).toBe(0);
  return centroidHz(spectrum(samples));
}

test('bounces follow the host to the sample', async ({ host }) => {
  const note = (frame) => [midi(frame / 48000, 0x90, 69, 100)];
  const reference = await host.bounce(createInitPreset(), note(1024), 0.1);
  // An envelope starts from zero, so the first audible sample comes a fixed moment after the event.
  const lead = heardNotes(reference)[0][0] - 1024;
  const expectNotes = (samples, notes) =>
    expect(heardNotes(samples)).toEqual(notes.map(([frame, pitch]) => [frame + lead, pitch]));
  const keyDown = (time) => midi(time, 0x90, 48, 100);

  await test.step('a note in the middle of a block', async () => {
    expect(lead).toBeLessThanOrEqual(2);
    expectNotes(await host.bounce(createInitPreset(), note(4877), 0.2), [[4877, 69]]);
  });

  await test.step('the tempo', async () => {
    const events = [transport(0.1, { tempo: 100 }), keyDown(0.1)];
    expectNotes(await host.bounce(risingSequence(), events, 0.5), [
      [4800, 60],
      [12000, 61],
      [19200, 62],
    ]);
  });

  await test.step('a start in the middle of a bar waits for the next step', async () => {
    const events = [transport(0.1, { currentBar: 3, currentBarStarted: -0.7 }), keyDown(0.1)];
    expectNotes(await host.bounce(risingSequence(), events, 0.4), [
      [8400, 67],
      [14400, 68],
    ]);
  });

  await test.step('a loop', async () => {
    const events = [transport(0.1), keyDown(0.1), transport(0.475)];
    expectNotes(await host.bounce(risingSequence(), events, 0.7), [
      [4800, 60],
      [10800, 61],
      [16800, 62],
      [22800, 60],
      [28800, 61],
    ]);
  });

  await test.step('an MPE configuration message turns MPE on', async () => {
    const configuration = [
      [101, 0],
      [100, 6],
      [6, 15],
    ].map((bytes) => midi(0, 0xb0, ...bytes));
    const bentNote = [midi(0.01, 0xe1, 0, 80), midi(0.01, 0x91, 60, 100)];
    const pitchAfter = async (events) =>
      findNote(await host.bounce(createInitPreset(), events, 0.2));
    expect(await pitchAfter([...configuration, ...bentNote])).toBe(72);
    expect(await pitchAfter(bentNote)).toBeLessThanOrEqual(61);
  });

  await test.step('twice the same, with chance and reverb', async () => {
    const patch = risingSequence();
    patch.seq.direction = 'random';
    patch.layers[0].noiseLevel = 0.3;
    patch.effects[0] = createEffectSlot('hall');
    const first = await host.bounce(patch, [transport(0), keyDown(0)], 1);
    const second = await host.bounce(patch, [transport(0), keyDown(0)], 1);
    expect(rms(first)).toBeGreaterThan(AUDIBLE_LEVEL);
    expect(second.findIndex((sample, frame) => sample !== first[frame])).toBe(-1);
  });
});

test('live, the panel shows the host’s tempo and no note sticks when the host stops', async ({
  host,
  page,
}) => {
  await expect(host.panel.getByText(FACTORY_INDEX[0].name)).toBeVisible();
  for (const hidden of ['power', 'tour-skip'])
    await expect(host.panel.getByTestId(hidden)).toHaveCount(0);

  await host.setState(risingSequence());
  await host.schedule(
    transport(0, { tempo: 150 }),
    midi(1000, 0x80, 48, 64),
    midi(NOW, 0x90, 48, 100)
  );
  await expect.poll(host.audio.level).toBeGreaterThan(AUDIBLE_LEVEL);
  const onsets = findOnsets(await host.audio.capture(0.6));
  expect(Math.abs(onsets[4] - onsets[1] - 3 * 4800)).toBeLessThan(100);
  await expect(host.panel.getByText(/^150/)).toBeVisible();

  await host.clearEvents();
  await expect.poll(() => host.audio.level(0.3)).toBe(0);

  await page.getByRole('button', { name: 'Start loop' }).click();
  await expect.poll(host.audio.level).toBeGreaterThan(AUDIBLE_LEVEL);
});

test('state holds the panel’s edits, and is restored with the panel open or closed', async ({
  host,
  page,
  touch,
}) => {
  const { panel } = host;
  const cutoffReadout = panel.getByTestId(`${CUTOFF}-value`);
  const bright = patchWith({ name: 'Bright' });
  await host.setState(bright);
  const brightHz = await heldBrightnessHz(host);

  await touch.tap(panel.getByTestId('tile-filters'));
  await touch.tap(cutoffReadout);
  await panel.getByTestId('value-input').fill('300');
  await touch.tap(panel.getByTestId('value-confirm'));
  await expect(cutoffReadout).toContainText('300');
  const dark = await host.getState();
  expect(presetOf(dark)).toEqual(parsePreset(patchWith({ name: 'Bright', [CUTOFF]: 300 })).preset);

  await test.step('open, over unsaved edits, with no prompt', async () => {
    await host.setState(bright);
    await expect(cutoffReadout).toContainText('20');
    expect(await heldBrightnessHz(host)).toBeCloseTo(brightHz, -1);
  });

  await test.step('closing releases the panel’s keys', async () => {
    await touch.down(panel.getByTestId('key-60'));
    await expect.poll(host.audio.level).toBeGreaterThan(AUDIBLE_LEVEL);
    await page.getByRole('button', { name: 'Close panel' }).dispatchEvent('click');
    await expect.poll(host.audio.level).toBe(0);
    await touch.cancel();
  });

  await test.step('closed, then reopened', async () => {
    await host.setState(JSON.stringify(dark));
    expect(await heldBrightnessHz(host)).toBeLessThan(0.6 * brightHz);
    await page.getByRole('button', { name: 'Open panel' }).click();
    await expect(cutoffReadout).toContainText('300');
    expect(await host.getState()).toEqual(dark);
  });
});

test('a newer state opens with a notice, and a bad one is refused with a notice', async ({
  host,
  page,
}) => {
  const kept = patchWith({ name: 'Kept', [CUTOFF]: 900 });
  await page.getByRole('button', { name: 'Close panel' }).click();
  await host.setState({ ...kept, schemaVersion: 3, hologram: true });
  await page.getByRole('button', { name: 'Open panel' }).click();
  await expect(host.panel.getByText('saved by a newer Twinlayer')).toBeVisible();

  for (const [state, notice] of [
    ['<garbage>', 'not a Twinlayer preset'],
    [patchWith({ splitNote: 'high' }), 'splitNote is missing or wrong'],
    [patchWith({ padding: 'x'.repeat(1_000_000) }), 'over 1 MB'],
  ]) {
    await host.setState(state);
    await expect(host.panel.getByText(notice)).toBeVisible();
    expect(presetOf(await host.getState())).toEqual(kept);
  }
});

test('two instances share a user library, and no patch, draft or style', async ({
  host,
  page,
  touch,
}) => {
  const { panel } = host;
  const secondPanel = page.frameLocator('body > iframe');
  const octaveUp = patchWith({ name: 'Octave up', 'layers.0.osc.0.octave': 1 });
  await page.evaluate(async (state) => {
    const { Plugin, groupId, context } = window.host;
    window.second = await Plugin.createInstance(groupId, context, state);
    window.second.audioNode.connect(context.destination);
    document.body.append(await window.second.createGui());
  }, octaveUp);
  await host.setState(patchWith({ name: 'Plain' }));

  await host.schedule(midi(NOW, 0x90, 60, 100));
  await page.evaluate(
    (event) => window.second.audioNode.scheduleEvents(event),
    midi(NOW, 0x90, 55, 100)
  );
  await expect
    .poll(async () => {
      const samples = await host.audio.capture(0.4);
      return [55, 60, 67].map((note) => noteAmplitude(samples, note) > 0.01);
    })
    .toEqual([false, true, true]);

  await touch.tap(panel.getByTestId('save'));
  await panel.getByTestId('save-name').fill('From the host');
  await touch.tap(panel.getByTestId('save-confirm'));
  await expect.poll(host.getState).toMatchObject({ name: 'From the host', origin: 'user' });
  const secondState = () => page.evaluate(() => window.second.audioNode.getState()).then(presetOf);
  expect(await secondState()).toEqual(octaveUp);

  await touch.tap(secondPanel.getByTestId('browse'));
  await touch.tap(secondPanel.getByText(FACTORY_INDEX[1].name));
  await expect.poll(secondState).toEqual(loadFactoryPreset(FACTORY_INDEX[1].id));
  await touch.tap(secondPanel.getByText('User', { exact: true }));
  await touch.tap(secondPanel.getByText('From the host'));
  await expect.poll(secondState).toEqual(presetOf(await host.getState()));

  const keys = [
    ...Object.keys(await readStored(page, '')),
    ...(await page.evaluate(() => Object.keys(localStorage))),
  ];
  const styleCount = await page.evaluate(
    () => document.styleSheets.length + document.adoptedStyleSheets.length
  );
  expect(keys.filter((key) => !key.startsWith('twinlayer:') || key.includes('draft'))).toEqual([]);
  expect(styleCount, 'only the host page’s own').toBe(1);
});

test('a node takes its first state, and answers even as it is destroyed', async ({
  host,
  page,
}) => {
  const first = patchWith({ name: 'First', [CUTOFF]: 700 });
  const state = await page.evaluate(async (initialState) => {
    const { Plugin, groupId, context } = window.host;
    const node = await new Plugin(groupId, context).createAudioNode(initialState);
    const asked = node.getState();
    node.destroy();
    return asked;
  }, first);
  expect(presetOf(state)).toEqual(first);
  expect((await host.getState()).name, 'the other instance').toBe(FACTORY_INDEX[0].name);
});
