/** Each step's texts are `tour.steps.<name>`, and its `targets` are names given to tourTarget. */
export const TOUR_STEPS = [
  { name: 'welcome', targets: [] },
  { name: 'keyboard', targets: ['keys'], isPlayable: true },
  { name: 'presets', targets: ['presets'] },
  { name: 'layers', targets: ['layers'] },
  { name: 'sound', targets: ['tile-oscillators', 'tile-filters'] },
  { name: 'matrix', targets: ['tile-matrix'] },
  { name: 'sequencer', targets: ['tile-sequencer'] },
  { name: 'transport', targets: ['transport'] },
  { name: 'effects', targets: ['tile-effects', 'tile-tweaks'] },
  { name: 'undo', targets: ['history'] },
  { name: 'save', targets: ['save'] },
];
