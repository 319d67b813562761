// Icons on a 24 × 24 grid.

const circle = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const STAR = 'M12 3l2.8 5.9 6.2.8-4.6 4.5 1.2 6.3L12 17.4l-5.6 3.1 1.2-6.3L3 9.7l6.2-.8z';

export const FILLED_GLYPHS = {
  starred: STAR,
  play: 'M8 5.5v13l10.5-6.5z',
  stop: 'M7 7h10v10H7z',
  grip: [6, 12, 18].map((y) => circle(9, y, 0.5) + circle(15, y, 0.5)).join(''),
};

export const OUTLINE_GLYPHS = {
  left: 'M15 5l-7 7 7 7',
  right: 'M9 5l7 7-7 7',
  down: 'M5 9l7 7 7-7',
  back: 'M20 12H5M11 5.5L4.5 12l6.5 6.5',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  close: 'M6 6l12 12M18 6L6 18',
  search: `${circle(10.5, 10.5, 6)}M15 15l5 5`,
  list: 'M9 6h11M9 12h11M9 18h11M4 6h1M4 12h1M4 18h1',
  save: 'M5 4h11.5L20 7.5V19a1 1 0 0 1-1 1H5a1 1 0 0 1-1-1V5a1 1 0 0 1 1-1zM8 4v4.5h7M8 20v-6.5h8V20',
  trash: 'M4 7h16M9 7V4h6v3M6.5 7l1 13h9l1-13M10.5 11v5M13.5 11v5',
  star: STAR,
  pencil: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  speaker: 'M3 9.5h4L12 5v14l-5-4.5H3zM15.5 9a4.5 4.5 0 0 1 0 6M18.5 6a8.5 8.5 0 0 1 0 12',
  undo: 'M8.5 4.5L4 9l4.5 4.5M4 9h10.5a5.25 5.25 0 0 1 0 10.5H10',
  redo: 'M15.5 4.5L20 9l-4.5 4.5M20 9H9.5a5.25 5.25 0 0 0 0 10.5H14',
  copy: 'M9 9h11v11H9zM5 15H4V4h11v1',
  download: 'M12 3.5V15M7.5 10.5L12 15l4.5-4.5M4.5 16v4h15v-4',
  share: 'M12 15V3.5M7.5 8L12 3.5 16.5 8M4.5 13v7h15v-7',
  receive: 'M12 3.5V15M7.5 10.5L12 15l4.5-4.5M4.5 13v7h15v-7',
  archive: 'M3.5 4.5h17v4h-17zM5 8.5V20h14V8.5M10 12.5h4',
  sliders: 'M4 7h9M17 7h3M4 17h3M11 17h9M15 4v6M9 14v6',
  settings: `${circle(12, 12, 2.6)}M10.3 3h3.4l.6 2.7 2 1.2 2.6-.9 1.8 3-2.1 1.9v2.2l2.1 1.9-1.8 3-2.6-.9-2 1.2-.6 2.7h-3.4l-.6-2.7-2-1.2-2.6.9-1.8-3 2.1-1.9v-2.2L3.3 9l1.8-3 2.6.9 2-1.2z`,
  turn: 'M4 12h16a1 1 0 0 1 1 1v7a1 1 0 0 1-1 1H4a1 1 0 0 1-1-1v-7a1 1 0 0 1 1-1zM7 4h3a7 7 0 0 1 6.5 4.5M13.5 7.5l3 1 1-3',
  warning: 'M12 4l9 16H3zM12 10v4.5M12 17.2v.1',
};
