import { createDragPreset, DRAG_TEMPO, DRAGS } from '../bench/drags.js';
import { expect, test } from './support/fixtures.js';
import { installRenderLog } from './support/renderLog.js';
import { startWithPreset } from './support/storedPreset.js';

// What may render beside the control itself.
const DISPLAYS = {
  'layers.0.filters.0.cutoff': ['filter-graph'],
  'layers.0.osc.0.tablePos': ['picture'],
  'layers.0.ampEnv.decay': ['envelope-graph', 'select-ampEnv'],
  'layers.0.voiceLfo.phase': ['picture', 'select-voiceLfo'],
  'effects.0.params.1': [],
  'matrix.0.amount': [],
  'seq.swing': [],
  'lane-note': ['seq.steps.8.note', 'step-8', 'step-value', 'step-value-value', 'value-bubble'],
};

test('a drag renders only its control and that control’s displays', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.addInitScript(installRenderLog);
  await startWithPreset(page, createDragPreset(), { tempo: DRAG_TEMPO });
  await app.launch({ skipTour: false });
  await app.tap('play');
  const takeRenders = () => page.evaluate(() => window.takeRenders());

  for (const [control, displays] of Object.entries(DISPLAYS)) {
    const { kind, taps } = DRAGS.find((drag) => drag.control === control);
    // Where the playhead is on show, it renders too. The Jest tests count that.
    if (control === 'seq.swing') await app.tap('play');
    for (const button of taps) await app.tap(button);
    if (kind === 'lane') await app.tap('page-0');
    await expect(page.getByTestId('tile-layers')).toBeHidden();

    // The first moves light the control and mark the patch as edited.
    const finger = await app.down(control, { x: 0.53 });
    const [dx, dy] = kind === 'fader' ? [-15, 0] : [0, -15];
    await finger.moveBy(dx, dy, { steps: 2 });
    await takeRenders();
    await finger.moveBy(dx, dy, { steps: 2 });
    const rendered = await takeRenders();
    await finger.up();

    const isOwn = (part) => part.startsWith(control);
    expect
      .soft(
        rendered.filter((part) => !isOwn(part)),
        control
      )
      .toEqual(displays);
    expect.soft(rendered, control).not.toEqual([]);
    await app.tap('back');
  }
});
