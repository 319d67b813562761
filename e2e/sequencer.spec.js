import { expect, test } from './support/fixtures.js';
import { launchWith, relaunch, saveAs } from './support/library.js';
import { AUDIBLE_LEVEL, findNotes, noteAmplitude, SILENT_LEVEL } from './support/listen.js';
import {
  hearNextPass,
  hearSteps,
  openSequencer,
  startPlaying,
  stepFramesAt,
} from './support/sequencerLine.js';
import { typeValue } from './support/typeValue.js';

const BROWSER_WINDOWS = [
  { width: 844, height: 300 },
  { width: 667, height: 331 },
];

const notesOf = (steps) => steps.map((step) => step?.note ?? null);
const attacksOf = (steps) => steps.map((step) => step?.attacks ?? 0);

const lanePoint = (app, lane, index, y) => app.pointOf(`seq.steps.${index}.${lane}`, { y });
const tapLane = (app, lane, index, y) => app.tap(`seq.steps.${index}.${lane}`, { y });

async function playKey(app, note) {
  const lift = await app.holdKeys([note]);
  await lift();
}

test('acceptance 8: Sequencer', async ({ app }) => {
  const tempo = 300;
  await openSequencer(app, tempo);
  await app.tap('begin-seq');
  await typeValue(app, 'seq.length', '32');
  await app.tap('page-1');
  await app.tap('lane-tab-probability');
  await tapLane(app, 'probability', 20, 0.98);

  const startFrame = await startPlaying(app);
  const steps = await hearSteps(app, { startFrame, count: 4 * 32, tempo });
  expect(attacksOf(steps)).toEqual(steps.map((_, tick) => (tick % 32 === 20 ? 0 : 1)));
  expect(steps.filter((step) => step === null)).toHaveLength(4);
});

test('acceptance 9: Hold with arp', async ({ app }) => {
  await openSequencer(app, 120);
  await app.tap('playMode-arp');
  await app.tap('hold');
  const lift = await app.holdKeys([60, 64, 67]);
  await lift();

  const following = { 60: 64, 64: 67, 67: 60 };
  const heard = findNotes(await app.audio.capture(1.3)).map(({ note }) => note);
  expect(heard.length).toBeGreaterThanOrEqual(9);
  expect(heard.slice(2)).toEqual(heard.slice(1, -1).map((note) => following[note]));

  await app.tap('hold');
  await expect.poll(() => app.audio.level(0.3)).toBeLessThan(SILENT_LEVEL);
});

test('a line is programmed by touch, edited as it runs, saved and heard again', async ({ app }) => {
  const tempo = 150;
  await openSequencer(app, tempo);
  await app.tap('playMode-seq');

  // One flick along the top of the lane, with a single sample between its ends.
  const [left, right] = [
    await lanePoint(app, 'note', 0, 0.02),
    await lanePoint(app, 'note', 15, 0.02),
  ];
  await app.drag(left, right, { steps: 1 });
  for (const [index, note] of [
    [1, 67],
    [3, 72],
    [9, 63],
  ]) {
    const pad = await app.down(`step-${index}`);
    await playKey(app, note);
    await pad.up();
  }
  await app.dragBy('step-12', 0, -33, { steps: 6 });
  await app.tap('step-4');
  await app.tap('step-rest');
  await app.tap('lane-tab-velocity');
  await tapLane(app, 'velocity', 8, 0.02);
  await app.tap('lane-tab-gate');
  await tapLane(app, 'gate', 3, 0.02);
  await tapLane(app, 'gate', 3, 0.2);
  await app.tap('lane-tab-probability');
  await tapLane(app, 'probability', 6, 0.98);
  await app.tap('lane-tab-ratchet');
  await tapLane(app, 'ratchet', 14, 0.6);
  await app.tap('lane-tab-tie');
  await tapLane(app, 'tie', 3, 0.5);

  const expectLine = (steps) => {
    // prettier-ignore
    expect(notesOf(steps)).toEqual([60, 67, 60, 72, null, 60, null, 60, 60, 63, 60, 60, 62, 60, 60, 60]);
    expect(attacksOf(steps)).toEqual([1, 1, 1, 0, 0, 1, 0, 1, 1, 1, 1, 1, 1, 1, 2, 1]);
    expect(steps[0].gate).toBeCloseTo(0.5, 1);
    expect(steps[2].gate).toBeGreaterThan(0.95);
    expect(steps[3].gate).toBeCloseTo(0.85, 1);
    expect(steps[8].level / steps[7].level).toBeGreaterThan(1.2);
  };
  const startFrame = await startPlaying(app);
  expectLine(await hearSteps(app, { startFrame, count: 16, tempo }));

  // Each pass is still read from the first one's start, so a hiccup would show.
  await app.tap('lane-tab-ratchet');
  await app.drag(await lanePoint(app, 'ratchet', 9, 0.4), await lanePoint(app, 'ratchet', 12, 0.4));
  const edited = await hearNextPass(app, { startFrame, tempo });
  expect(attacksOf(edited).slice(8, 14)).toEqual([1, 3, 3, 3, 3, 1]);
  await app.tap('undo');
  expectLine(await hearNextPass(app, { startFrame, tempo }));

  await saveAs(app, 'Acid');
  await relaunch(app);
  await expect(app.page.getByTestId('preset-name')).toHaveText('Acid');
  expectLine(await hearSteps(app, { startFrame: await startPlaying(app), count: 16, tempo }));
});

test('a bass line runs on A under keys on B, and comes back at its tempo', async ({ app }) => {
  const tempo = 150;
  const bass = [48, 55, 51, 53];
  const line = [...bass, ...bass];
  const RIGHT = 1;
  // The line is heard on the left, and the keys on the right.
  await openSequencer(app, tempo, ({ layers, seq }) => {
    [layers[0].pan, layers[1].pan] = [-1, 1];
    seq.length = bass.length;
    bass.forEach((note, index) => (seq.steps[index].note = note));
  });
  await app.tap('playMode-seq');
  await app.tap('pattern-settings');
  await app.tap('patternLayer-a');
  await expect(app.page.getByTestId('key-67')).toHaveAccessibleName('G4, plays layer B');

  const startFrame = await startPlaying(app);
  for (const notes of [[60, 64, 67], [71], [69]]) {
    const lift = await app.holdKeys(notes);
    await expect
      .poll(async () => {
        const keys = await app.audio.capture(0.3, RIGHT);
        return Math.min(...notes.map((note) => noteAmplitude(keys, note)));
      })
      .toBeGreaterThan(AUDIBLE_LEVEL);
    await lift();
  }
  const count = Math.ceil(((await app.audio.mark()) - startFrame) / stepFramesAt(tempo)) + 1;
  const played = notesOf(await hearSteps(app, { startFrame, count, tempo }));
  expect(played).toEqual(played.map((_, tick) => bass[tick % bass.length]));

  await saveAs(app, 'Duet');
  await app.tap('play');
  await app.page.getByTestId('tempo').press('End');
  await expect(app.page.getByTestId('tempo')).toContainText('300');
  await relaunch(app);
  await expect(app.page.getByTestId('tempo')).toContainText(String(tempo));
  const again = await hearSteps(app, { startFrame: await startPlaying(app), count: 8, tempo });
  expect([notesOf(again), attacksOf(again)]).toEqual([line, line.map(() => 1)]);
});

test('every mode fits a phone browser’s window, in Spanish too', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await launchWith(app, { settings: { tourDone: true, language: 'es' } });
  await app.tap('tile-sequencer');
  // The controls that leave the screen's frame, and the texts that are cut short.
  const findMisfits = () =>
    page.getByTestId('screen-Sequencer').evaluate((screen) => {
      const frame = screen.getBoundingClientRect();
      const isOutside = (part) => {
        const { right, bottom } = part.getBoundingClientRect();
        return right > frame.right + 0.5 || bottom > frame.bottom + 0.5;
      };
      const isCut = (part) => part.scrollWidth > part.clientWidth;
      return [
        ...[...screen.querySelectorAll('[tabindex]')].filter(isOutside),
        ...[...screen.querySelectorAll('[dir=auto]')].filter(isCut),
      ].map((part) => part.ariaLabel ?? part.textContent);
    });
  for (const button of [
    'playMode-off',
    'playMode-arp',
    'playMode-seq',
    'record-step',
    'pattern-settings',
  ]) {
    await app.tap(button);
    for (const size of BROWSER_WINDOWS) {
      await page.setViewportSize(size);
      await expect.poll(findMisfits, { message: `${button}, ${size.width}` }).toEqual([]);
    }
  }
  await app.tap('pattern-settings');
  const [hint, lane] = await Promise.all(
    ['editor-hint', 'lane-note'].map((id) => page.getByTestId(id).boundingBox())
  );
  expect(hint.y + hint.height).toBeLessThanOrEqual(lane.y);
  expect(lane.height).toBeGreaterThan(75);
});

test('step recording writes notes, a rest, a tie and a slide, each one undo', async ({ app }) => {
  const tempo = 100;
  await openSequencer(app, tempo);
  await app.tap('playMode-seq');
  await app.tap('record-step');
  const expectCursor = (index) => expect(app.page.getByTestId(`step-${index}`)).toBeChecked();
  await playKey(app, 60);
  await expectCursor(1);
  await app.tap('record-rest');
  await playKey(app, 64);
  await expectCursor(3);
  await app.tap('record-tie');
  const lift = await app.holdKeys([67, 69]);
  await lift();
  await expectCursor(6);
  await app.tap('record-step');

  const steps = await hearSteps(app, { startFrame: await startPlaying(app), count: 6, tempo });
  expect(notesOf(steps)).toEqual([60, null, 64, 64, 67, 69]);
  expect(attacksOf(steps)).toEqual([1, 0, 1, 0, 1, 0]);

  await app.tap('sequencer-undo');
  await expect(app.page.getByTestId('step-5')).toHaveText('C3');
  await expect(app.page.getByTestId('step-4')).toHaveText('G4');
});

test('real-time recording puts a note where it was played, as long as it was', async ({ app }) => {
  const tempo = 150;
  const stepFrames = stepFramesAt(tempo);
  const pads = app.page.getByTestId('pads');
  await openSequencer(app, tempo);
  await app.tap('playMode-seq');
  await app.tap('record-realtime');
  await expect(pads).toHaveText('');
  const lift = await app.holdKeys([65]);
  await app.audio.capture(0.25);
  await lift();
  await expect(pads).toContainText('F4F4');
  await app.tap('play');
  await expect(app.page.getByTestId('record-realtime')).not.toBeChecked();

  const [[firstTick], [pressed], [released]] = await Promise.all(
    ['step', 'noteOn', 'noteOff'].map(app.audio.events)
  );
  const labels = await pads
    .getByRole('radio')
    .evaluateAll((all) => all.map((pad) => pad.ariaLabel));
  const written = labels.findIndex((label) => /\d, F4/.test(label));
  const stepsLate = (((pressed.frame - firstTick.frame) / stepFrames - written + 24) % 16) - 8;
  // Half a step either way, and up to another step of output latency.
  expect(stepsLate).toBeGreaterThan(-0.51);
  expect(stepsLate).toBeLessThan(1.5);

  const steps = await hearSteps(app, { startFrame: await startPlaying(app), count: 16, tempo });
  const sounding = steps.filter(Boolean);
  const heardSteps = sounding.reduce((sum, step) => sum + step.gate, 0);
  expect(new Set(notesOf(sounding))).toEqual(new Set([65]));
  expect(attacksOf(steps).filter(Boolean)).toEqual([1]);
  expect(Math.abs(heardSteps - (released.frame - pressed.frame) / stepFrames)).toBeLessThan(0.5);
});

test('two thumbs, a mouse and a keyboard all edit the smallest screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 667, height: 375 });
  await openSequencer(app, 120);
  await app.tap('play');
  const pad = (index) => page.getByTestId(`step-${index}`);
  const column = (index) => page.getByTestId(`seq.steps.${index}.note`);
  for (const id of ['playMode', 'pattern-settings', 'step-15', 'lane-note', 'lane-tab', 'redo']) {
    await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
  }

  const leftThumb = await app.down(await lanePoint(app, 'note', 0, 0.02));
  const rightThumb = await app.down(await lanePoint(app, 'note', 15, 0.98));
  await leftThumb.moveTo(await lanePoint(app, 'note', 2, 0.02), { steps: 1 });
  await expect(page.getByTestId('value-bubble')).toHaveText('C4');
  await leftThumb.up();
  await rightThumb.moveTo(await lanePoint(app, 'note', 13, 0.98), { steps: 1 });
  await rightThumb.up();
  await expect(page.getByTestId('pads')).toHaveText(/^(C4){3}(C3){10}(C2){3}$/);
  await app.tap('undo');
  await expect(page.getByTestId('pads')).toHaveText('C3'.repeat(16));

  await column(5).click({ position: { x: 20, y: 3 } });
  await expect(pad(5)).toHaveText('C4');
  await column(5).press('Enter');
  await column(5).press('ArrowDown');
  await expect(pad(5)).toHaveText('B3');
  await pad(7).press('Enter');
  await expect(pad(7)).toBeChecked();
  await typeValue(app, 'step-value', 'eb2');
  await expect(pad(7)).toHaveAccessibleName('Step 8, D#2, Velocity 90, Gate 50%');
});
