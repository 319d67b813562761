// Hands the engine's display report to the pictures on show. It stays out of React and zustand,
// since nothing may render 30 times a second. docs/developers/engine.md lists the readings.
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import throttle from 'lodash/throttle.js';
import { AccessibilityInfo, AppState } from 'react-native';
import { synthEngine } from '../services/audio/synthEngine.js';

// Longer than the gap between two reports, which redraw an edited picture anyway.
const EDIT_WAIT_MS = 60;
// A frame that has already taken this long, as in a drag on a slow phone, has no time to spare.
const BUSY_FRAME_MS = 6;
const LONGEST_PAUSE_MS = 100;
/** A lamp is a warning and no animation, so it is kept under reduced motion. */
const STILL_READINGS = ['limiting'];

const displays = new Set();
let readings = {};
let prefersStillness = false;
let isInBackground = false;
let isFrameRequested = false;
let drawnAtMs = -Infinity;

function draw(frameStartMs) {
  isFrameRequested = false;
  const nowMs = performance.now();
  const isBusy = nowMs - frameStartMs > BUSY_FRAME_MS;
  if (isBusy && nowMs - drawnAtMs < LONGEST_PAUSE_MS) return drawInNextFrame();
  drawnAtMs = nowMs;
  drawEdited.cancel();
  for (const display of displays) {
    const values = display.names.map((name) => readings[name]);
    const hasChanged = values.some((value, index) => value !== display.values[index]);
    if (hasChanged || display.isEdited) display.show(values);
    display.values = values;
    display.isEdited = false;
  }
}

function drawInNextFrame() {
  if (!isFrameRequested) requestAnimationFrame(draw);
  isFrameRequested = true;
}

const drawEdited = throttle(drawInNextFrame, EDIT_WAIT_MS, { leading: false });

function takeReadings(next) {
  if (isEqual(next, readings)) return;
  readings = next;
  drawInNextFrame();
}

function tellEngine() {
  const names = [...new Set([...displays].flatMap((display) => display.names))].filter(
    (name) => !isInBackground && (!prefersStillness || STILL_READINGS.includes(name))
  );
  if (isEqual(names, synthEngine.session.performanceStore.getState().watched)) return;
  synthEngine.watch(names);
  takeReadings(pick(readings, names));
}

// A view's pictures come and go together, and so make one call.
const tellEngineSoon = () => Promise.resolve().then(tellEngine);

/**
 * Calls `show(values)` when any of the named readings changes. A reading that has no number, as
 * while nothing sounds, is undefined. `redraw` is for a picture that has itself changed.
 */
export function watchReadings(names, show) {
  const display = { names, show, values: names.map((name) => readings[name]), isEdited: false };
  displays.add(display);
  show(display.values);
  tellEngineSoon();
  return {
    redraw() {
      if (display.values.every((value) => value === undefined)) return;
      display.isEdited = true;
      drawEdited();
    },
    stop() {
      displays.delete(display);
      tellEngineSoon();
    },
  };
}

synthEngine.subscribe((event) => {
  if (event.type !== 'display' || synthEngine.getStatus().state !== 'running') return;
  // A report may have been on its way when the watching ended.
  const { watched } = synthEngine.session.performanceStore.getState();
  readings = Object.fromEntries(
    Object.entries(event.readings).filter(([name]) => watched.includes(name))
  );
  drawInNextFrame();
});

// An engine that is lost or paused sends no last report.
synthEngine.subscribeStatus(() => takeReadings({}));

function followMotionSetting(isReduced) {
  prefersStillness = isReduced;
  tellEngine();
}

AccessibilityInfo.isReduceMotionEnabled().then(followMotionSetting);
AccessibilityInfo.addEventListener('reduceMotionChanged', followMotionSetting);

AppState.addEventListener('change', (state) => {
  isInBackground = state === 'background';
  tellEngine();
});
