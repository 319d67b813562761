// Where the patch bay's jacks are: sources on the left, and destinations on the right.

const SOURCE_ROWS = [
  ['velocity', 'releaseVelocity', 'key', 'random'],
  ['modWheel', 'pressure', 'slide', 'bend'],
  ['ampEnv', 'filterEnv', 'modEnv'],
  ['voiceLfo', 'globalLfo'],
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

const SOURCE_COLUMNS = SOURCE_ROWS[0].length;
const COLUMNS = SOURCE_COLUMNS + DESTINATION_ROWS[0].length;
const LABEL_SHARE = 0.28;

/**
 * Every jack with its `cell` and its socket's centre `x`, `y`, for a bay that shows the layer at
 * `layerPath`. A jack's `id` is its source or its destination's path.
 */
export function layOutBay(layerPath, { width, height }) {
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
      id: path.startsWith('.') ? layerPath + path : path,
      isSource: false,
      isOfLayer: path.startsWith('.'),
      labelKey: `modulation.jacks.${key}`,
      number,
      ...place(row, SOURCE_COLUMNS + column),
    }))
  );
  return {
    width,
    height,
    jacks: [...sources, ...destinations],
    sourcesWidth: SOURCE_COLUMNS * cellWidth,
    socketRadius: Math.min(cellHeight * 0.26, 22),
  };
}

export function jackAt({ jacks }, { x, y }) {
  const isInside = ({ cell: { left, top, width, height } }) =>
    x >= left && x < left + width && y >= top && y < top + height;
  return jacks.find(isInside) ?? null;
}
