/** Each step's texts are `tour.steps.<name>`, and its `targets` are names given to tourTarget. */
export const TOUR_STEPS = [
  { name: 'welcome', targets: [] },
  { name: 'keyboard', targets: ['keyboard'], isPlayable: true },
  { name: 'presets', targets: ['presets'] },
  { name: 'layers', targets: ['layers'] },
  { name: 'sound', targets: ['tile-oscillators', 'tile-filters'] },
  { name: 'motion', targets: ['tile-envelopes', 'tile-lfos'] },
  { name: 'matrix', targets: ['tile-matrix'] },
  { name: 'sequencer', targets: ['tile-sequencer'] },
  { name: 'transport', targets: ['transport'] },
  { name: 'effects', targets: ['tile-effects', 'tile-tweaks'] },
  { name: 'save', targets: ['save'] },
];
