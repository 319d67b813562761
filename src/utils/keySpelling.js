// Whether a key writes a black note as a sharp or as a flat. Notes are placed on the line of
// fifths, where F is −1, C is 0 and B is 5: all below those are flats, and all above are sharps.
import meanBy from 'lodash/meanBy.js';
import memoize from 'lodash/memoize.js';
import minBy from 'lodash/minBy.js';
import { SCALES } from '../preset/enumerations.js';
import { isBlackKey, PITCH_CLASS_NAMES } from './noteNames.js';

const MIDDLE_OF_NATURALS = 2;
// A little under 1, so that of two equally remote keys the one with the plainer root wins.
const SCALE_WEIGHT = 0.9;

// Each interval's distance from the root in fifths, as a minor or major second, third and so on.
const INTERVAL_FIFTHS = [0, -5, 2, -3, 4, -1, 6, 1, -4, 3, -2, 5];
// The blue note is a lowered fifth, and the whole-tone scale has a raised fifth and sixth.
const ALTERED_FIFTHS = { blues: { 6: -6 }, wholeTone: { 8: 8, 10: 10 } };

const flatName = (pitchClass) => `${PITCH_CLASS_NAMES[pitchClass + 1]}♭`;

function spell({ scale, root }) {
  if (scale === 'chromatic') return PITCH_CLASS_NAMES;
  const fifthsOf = (interval) => ALTERED_FIFTHS[scale]?.[interval] ?? INTERVAL_FIFTHS[interval];
  const lean = SCALE_WEIGHT * meanBy(SCALES[scale], fifthsOf);
  const place = ((7 * root + 1) % 12) - 1;
  const rootPlace = minBy(isBlackKey(root) ? [place, place - 12] : [place], (candidate) =>
    Math.abs(candidate + lean - MIDDLE_OF_NATURALS)
  );
  return PITCH_CLASS_NAMES.map((name, pitchClass) => {
    const isLow = rootPlace + fifthsOf((pitchClass - root + 12) % 12) < MIDDLE_OF_NATURALS;
    return isBlackKey(pitchClass) && isLow ? flatName(pitchClass) : name;
  });
}

/** The names of the twelve pitch classes in the key `{ scale, root }`. White keys keep theirs. */
export const spellingOf = memoize(spell, ({ scale, root }) => `${scale} ${root}`);
