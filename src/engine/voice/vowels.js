const formants = (frequencies, gains) =>
  frequencies.map((hz, index) => ({ hz, gain: gains[index] }));

/** The first three formants of u, o, a, e and i, in that order: from dark to bright. */
export const VOWELS = [
  formants([320, 720, 2500], [1, 0.35, 0.06]),
  formants([470, 840, 2600], [1, 0.6, 0.1]),
  formants([750, 1180, 2650], [1, 0.7, 0.22]),
  formants([480, 1850, 2650], [1, 0.55, 0.35]),
  formants([290, 2250, 3050], [1, 0.5, 0.4]),
];
