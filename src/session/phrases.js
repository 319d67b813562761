// What the browser plays to let a preset be heard.

const VELOCITY = 100;

/** `hits` are `[notes, start, length]`, counted in units of `unitSeconds`. */
const phrase = (unitSeconds, hits) =>
  hits.flatMap(([notes, start, length]) =>
    [notes].flat().map((note) => ({
      note,
      velocity: VELOCITY,
      startSeconds: start * unitSeconds,
      seconds: length * unitSeconds,
    }))
  );

const CHORD = [48, 60, 64, 67];

// prettier-ignore
const BASS_LINE = phrase(0.125, [[36, 0, 2.5], [36, 3, 0.8], [48, 4, 1.5], [43, 6, 1.5], [46, 8, 1.5], [36, 10, 5]]);
// The overlaps let a legato sound glide.
// prettier-ignore
const MELODY = phrase(0.125, [[60, 0, 2.1], [63, 2, 2.1], [67, 4, 1.5], [70, 6, 2.1], [72, 8, 8]]);
// prettier-ignore
const BROKEN_CHORD = phrase(0.2, [[55, 0, 1.8], [60, 1, 1.8], [64, 2, 1.8], [67, 3, 1.8], [72, 4, 5]]);
const HELD_CHORD = phrase(3, [[CHORD, 0, 1]]);

// prettier-ignore
const PHRASES = {
  bass: BASS_LINE,
  lead: MELODY,
  pad: HELD_CHORD,
  keys: phrase(0.25, [[CHORD, 0, 2.5], [[53, 60, 65, 69], 3, 0.7], [CHORD, 4, 4]]),
  pluck: BROKEN_CHORD,
  bell: phrase(0.4, [[72, 0, 2], [67, 1, 2], [60, 2, 4]]),
  percussion: phrase(0.125, [[48, 0, 2], [60, 4, 1], [48, 7, 0.8], [48, 8, 2], [60, 12, 2]]),
  sequence: BASS_LINE,
  arp: BROKEN_CHORD,
  texture: phrase(4, [[[48, 60], 0, 1]]),
  expressive: MELODY,
};

/** Whether the patch's sequence or arpeggio sounds on `layer`. */
function carriesLine({ playMode, patternLayer, layerMode, splitNote, seq }, layer) {
  if (playMode === 'off') return false;
  if (layer === null) return true;
  if (patternLayer !== 'both') return patternLayer === 'ab'[layer];
  if (layerMode === 'stack') return true;
  const steps = playMode === 'seq' ? seq.steps.slice(0, seq.length) : HELD_CHORD;
  return steps.some(({ note }) => note !== null && Number(note >= splitNote) === layer);
}

/**
 * The arguments of the engine's `playPhrase` for a sound of `category`, which has gone into `layer`
 * of the patch, or into all of it if that is null. A sound that has a line is heard on that line.
 */
export function choosePhrase(patch, category, layer) {
  if (carriesLine(patch, layer)) return [HELD_CHORD, 'pattern'];
  const isHeardWithOther = patch.playMode === 'off' && patch.layerMode === 'stack';
  return [PHRASES[category], isHeardWithOther ? null : layer];
}
