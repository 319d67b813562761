import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';

import { STAGES } from '../../engine/voice/envelope.js';
import { PARAMETERS } from '../../preset/parameters.js';
import { clamp, fromNormalized, toNormalized } from '../../preset/taper.js';
import { distanceBetween } from '../graphs/plot.js';

const TIME = PARAMETERS.get('layers.0.ampEnv.attack');

// Shares of the width. Each timed stage keeps a sliver, so that its handle never hides another.
const SLIVER_SHARE = 0.03;
const TRAVEL_SHARE = 0.26;
const SUSTAIN_SHARE = 1 - 3 * (SLIVER_SHARE + TRAVEL_SHARE);

const CURVE_POINTS = 16;
const SIXTY_DECIBELS_DOWN = 0.001;

function plotArea({ width, height }, inset) {
  return { width: width - 2 * inset, height: height - 2 * inset };
}

/** Decay and release are exponential, and come within 60 dB of their target in their time. */
function fall(from, to) {
  return range(1, CURVE_POINTS + 1).map((index) => {
    const progress = (index / CURVE_POINTS) ** 2;
    return {
      x: from.x + (to.x - from.x) * progress,
      y: to.y + (from.y - to.y) * SIXTY_DECIBELS_DOWN ** progress,
    };
  });
}

/** An envelope's outline and its three handles. A stage's width follows its knob's position. */
export function layOutEnvelope(envelope, size, inset) {
  const area = plotArea(size, inset);
  const widthOf = (ms) => area.width * (SLIVER_SHARE + TRAVEL_SHARE * toNormalized(TIME, ms));
  const start = { x: inset, y: inset + area.height };
  const attack = { x: start.x + widthOf(envelope.attack), y: inset };
  const decay = {
    x: attack.x + widthOf(envelope.decay),
    y: start.y - envelope.sustain * area.height,
  };
  const keyUp = { x: decay.x + area.width * SUSTAIN_SHARE, y: decay.y };
  const release = { x: keyUp.x + widthOf(envelope.release), y: start.y };
  return {
    points: [start, attack, ...fall(attack, decay), keyUp, ...fall(keyUp, release)],
    handles: { attack, decay, release },
    keyUp,
    floorY: start.y,
  };
}

/** How far through its time an exponential fall is, with `share` of the way still to go. */
const fallProgress = (share) =>
  clamp(Math.log(Math.max(share, SIXTY_DECIBELS_DOWN)) / Math.log(SIXTY_DECIBELS_DOWN), 0, 1);

/** Where on an envelope's `layout` a voice is. It is always at the height of its true `level`. */
export function locateOnEnvelope({ points, handles, keyUp, floorY }, { sustain }, stage, level) {
  const { attack, decay, release } = handles;
  const along = (from, to, progress) => ({
    x: from.x + (to.x - from.x) * progress,
    y: floorY + (attack.y - floorY) * level,
  });
  if (stage === STAGES.attack) return along(points[0], attack, level);
  // With no sustain, a release starts from wherever the decay had got to.
  if (stage === STAGES.release) return along(keyUp, release, fallProgress(level / (sustain || 1)));
  if (level - sustain < SIXTY_DECIBELS_DOWN) return along(decay, keyUp, 0.5);
  return along(attack, decay, fallProgress((level - sustain) / (1 - sustain)));
}

export function nearestStage(handles, point) {
  return minBy(Object.keys(handles), (stage) => distanceBetween(handles[stage], point));
}

/** What moving a stage's handle changes: its time, and for the decay also the sustain level. */
export function dragStage(envelope, stage, movement, size, inset) {
  const area = plotArea(size, inset);
  const position = toNormalized(TIME, envelope[stage]) + movement.x / (area.width * TRAVEL_SHARE);
  const time = { [stage]: movement.x === 0 ? envelope[stage] : fromNormalized(TIME, position) };
  if (stage !== 'decay') return time;
  return { ...time, sustain: clamp(envelope.sustain - movement.y / area.height, 0, 1) };
}
