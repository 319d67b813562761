export const MOST_COPIES = 3;

const SPREAD = 2 ** (12 / 1200);

/** The frequency of each unison copy, relative to the note. Without unison, only the first plays. */
export const COPY_RATIOS = Float64Array.of(1, SPREAD, 1 / SPREAD);

/** The first copy always starts at zero, for an even attack. The others start anywhere. */
export const startPhase = (copy, random) => (copy === 0 ? 0 : (random.bipolar() * 2 ** 31) | 0);
