// Icons on Glyph's 24 × 24 grid.

export const STEP_GLYPHS = {
  tie: 'M3 10c4 6 14 6 18 0',
  slideUp: 'M2 17h5l9-10h6',
  slideDown: 'M2 7h5l9 10h6',
};

export const DIRECTION_GLYPHS = {
  forward: 'M4 12h15M14 7l5 5-5 5',
  reverse: 'M20 12H5M10 7l-5 5 5 5',
  pingPong: 'M4 8h15M15.5 4.5L19 8l-3.5 3.5M20 16H5M8.5 12.5L5 16l3.5 3.5',
  random: 'M3 7h4l8 10h5M3 17h4l8-10h5M18 4.5L20.5 7 18 9.5M18 14.5l2.5 2.5-2.5 2.5',
};
