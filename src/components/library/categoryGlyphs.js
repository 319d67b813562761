/** For each category, a sketch of a typical sound, on the 24 × 24 icon grid. */
export const CATEGORY_GLYPHS = {
  bass: 'M2 12V6h10v12h10v-6',
  lead: 'M2 18L12 6v12L22 6v12',
  pad: 'M2 18c4 0 4-11 8-11h4c4 0 4 11 8 11',
  keys: 'M3 6h18v12H3zM9 6v12M15 6v12',
  pluck: 'M3 18L5 5c1 9 5 13 16 13',
  bell: 'M4 17h16c-2-2-2.5-3-2.5-7a5.5 5.5 0 0 0-11 0c0 4-.5 5-2.5 7zM11 20h2',
  percussion: 'M2 12h3l2-8 3 16 2.5-12 2 7 1.5-3h6',
  sequence: 'M4 19v-6M9.3 19V6M14.7 19v-9M20 19v-4',
  arp: 'M3 18h3M8 14h3M13 10h3M18 6h3',
  texture: 'M2 9c3-5 5 5 8 0s5 5 8 0l4-1M2 16c3-5 5 5 8 0s5 5 8 0l4-1',
  expressive: 'M2 17h4c5 0 3-9 7-9 2 0 1.5 4 3 4s1.5-6 3-6 1.5 4 3 4',
};
