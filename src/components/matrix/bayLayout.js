// Where the patch bay's jacks are: sources on the left, and destinations on the right.
import { ENVELOPES, LFOS } from '../../preset/enumerations.js';
import { distanceBetween } from '../graphs/plot.js';
import { LAYERS } from '../sections/useSelectedLayer.js';

const SOURCE_ROWS = [
  ['velocity', 'releaseVelocity', 'key', 'random'],
  ['modWheel', 'pressure', 'slide', 'bend'],
  ENVELOPES,
  LFOS,
];

// Each is [path, its label's key, the number in that label]. A leading dot means the layer's.
const DESTINATION_ROWS = [
  [
    ['.pitch', 'pitch'],
    ['.osc.0.tablePos', 'position', 1],
    ['.osc.0.level', 'level', 1],
    ['.osc.1.tablePos', 'position', 2],
    ['.osc.1.level', 'level', 2],
  ],
  [
    ['.osc.1.fine', 'fine', 2],
    ['.subLevel', 'sub'],
    ['.noiseLevel', 'noise'],
    ['.fm.operators.1.level', 'fmDepth'],
    ['.voiceLfo.depth', 'lfoDepth'],
  ],
  [
    ['.filters.0.cutoff', 'cutoff', 1],
    ['.filters.0.resonance', 'resonance', 1],
    ['.filters.1.cutoff', 'cutoff', 2],
    ['.volume', 'volume'],
    ['.pan', 'pan'],
  ],
  [
    ['.voiceLfo.rateHz', 'lfoRate'],
    ['morphAmount', 'morph'],
    ['effects.0.mix', 'mix', 1],
    ['effects.1.mix', 'mix', 2],
    ['effects.2.mix', 'mix', 3],
  ],
];

// Cables to all other destinations end at these, which take the sources' spare corner.
const OTHER_LAYER = 'otherLayer';
const MORE = 'more';
const OUTLET_ROWS = { [MORE]: 2, [OTHER_LAYER]: 3 };

const SOURCE_COLUMNS = SOURCE_ROWS[0].length;
const COLUMNS = SOURCE_COLUMNS + DESTINATION_ROWS[0].length;
const LABEL_SHARE = 0.28;
const LABEL_WIDTH_SHARE = 0.7;

/**
 * Every jack with its `cell` and its socket's centre `x`, `y`, for a bay that shows `layer`. A
 * jack's `id` is its source or its destination's path. One that `isOutlet` stands for many.
 */
export function layOutBay(layer, { width, height }) {
  const otherLayer = LAYERS[1 - layer.index];
  const cellWidth = width / COLUMNS;
  const cellHeight = height / SOURCE_ROWS.length;
  const place = (row, column) => ({
    cell: { left: column * cellWidth, top: row * cellHeight, width: cellWidth, height: cellHeight },
    x: (column + 0.5) * cellWidth,
    y: (row + (1 + LABEL_SHARE) / 2) * cellHeight,
  });
  const sources = SOURCE_ROWS.flatMap((ids, row) =>
    ids.map((id, column) => ({
      id,
      isSource: true,
      labelKey: `parameters.source.${id}`,
      ...place(row, column),
    }))
  );
  const destinations = DESTINATION_ROWS.flatMap((entries, row) =>
    entries.map(([path, key, number], column) => ({
      id: path.startsWith('.') ? layer.path + path : path,
      isSource: false,
      layer: path.startsWith('.') ? layer : null,
      labelKey: `modulation.jacks.${key}`,
      labelValues: { number },
      ...place(row, SOURCE_COLUMNS + column),
    }))
  );
  const outlets = Object.entries(OUTLET_ROWS).map(([id, row]) => ({
    id,
    isSource: false,
    isOutlet: true,
    layer: id === OTHER_LAYER ? otherLayer : null,
    labelKey: `modulation.jacks.${id}`,
    labelValues: { letter: otherLayer.letter },
    ...place(row, SOURCE_COLUMNS - 1),
  }));
  const corner = outlets[0].cell;
  return {
    width,
    height,
    otherLayer,
    jacks: [...sources, ...destinations, ...outlets],
    sourcesOutline: `M0 0H${corner.left + cellWidth}V${corner.top}H${corner.left}V${height}H0z`,
    socketRadius: Math.min(cellHeight * 0.26, 22),
  };
}

/** The jack of a source or a destination, or else the outlet that stands for it. */
export function jackFor({ jacks, otherLayer }, id) {
  const find = (wanted) => jacks.find((jack) => jack.id === wanted);
  return find(id) ?? find(id.startsWith(`${otherLayer.path}.`) ? OTHER_LAYER : MORE);
}

/** Whether a point in a jack's cell is on its socket or its label, and not on the plate around them. */
export function isOnJack({ socketRadius }, jack, point) {
  const isOnLabel =
    point.y < jack.y && Math.abs(point.x - jack.x) < (jack.cell.width * LABEL_WIDTH_SHARE) / 2;
  return isOnLabel || distanceBetween(jack, point) <= socketRadius;
}

export function jackAt({ jacks }, { x, y }) {
  const isInside = ({ cell: { left, top, width, height } }) =>
    x >= left && x < left + width && y >= top && y < top + height;
  return jacks.find(isInside) ?? null;
}
