import {
  additive,
  aged,
  amp,
  analog,
  balance,
  bandPass,
  bbdDelay,
  beside,
  cassette,
  character,
  chiff,
  comb,
  detuned,
  dreamCloud,
  filterEnv,
  fixedOp,
  fm,
  fromFilterEnv,
  globalLfo,
  hall,
  highPass,
  into,
  key,
  ladder,
  layerB,
  lowPass,
  modEnv,
  multitap,
  onlyNoise,
  op,
  perNote,
  phaseDistortion,
  phaser,
  plate,
  recipe,
  resonator,
  ringMod,
  room,
  second,
  shimmer,
  struck,
  tapeDelay,
  tremolo,
  velocity,
  voiceLfo,
  wavetable,
  wheel,
} from '../vocabulary/index.js';

export default [
  // The 3.5 ratio puts sidebands between the harmonics: the classic FM bell, here an octave up.
  recipe(
    'Frost Chime',
    character('glassy', 'cold', 'metallic'),
    fm(
      3,
      [
        op(1, 1),
        op(3.5, 0.14, struck(3800)),
        op(2.002, 0.4, struck(3000)),
        op(7, 0.06, struck(1200)),
      ],
      { octave: 1 }
    ),
    amp(1, 5200, 0, 4200),
    key({ pan: 0.8, op2: -0.1 }),
    velocity({ op2: 0.14 }),
    wheel({ op2: 0.16, op4: 0.1 }),
    plate(0.28, { decay: 3200 })
  ),
  recipe(
    'Orchestra Tubes',
    character('metallic', 'hard', 'spacious'),
    fm(3, [
      op(1, 1),
      op(3.5, 0.135, struck(8000)),
      op(1.003, 0.8),
      op(3.51, 0.1, struck(6000)),
      fixedOp(340, 0.5, struck(160)),
      op(2, 0.25, struck(100)),
    ]),
    lowPass(6500),
    amp(1, 8500, 0, 5500),
    velocity({ op2: 0.12, op4: 0.1 }),
    wheel({ cutoff: -2.4, decay: -1.5 }),
    hall(0.28, { decay: 3200 })
  ),
  // A cast bell's own partials: hum, prime, minor third, fifth, nominal and twelfth.
  recipe(
    'Village Steeple',
    character('metallic', 'deep', 'spacious'),
    fm(
      8,
      [
        op(0.5, 0.55),
        op(1, 0.7, struck(9000)),
        op(1.19, 0.55, struck(6500)),
        op(1.5, 0.2, struck(3500)),
        op(2, 1, struck(5500)),
        op(3.01, 0.6, struck(2800)),
      ],
      { feedback: 0.4 }
    ),
    chiff(0.3, 0.6, 35),
    amp(1, 11000, 0, 6500),
    voiceLfo('sine', 1.3, { op2: 0.2 }),
    velocity({ op6: 0.6, op5: 0.5 }),
    wheel({ feedback: 0.4, op6: 0.4, op4: 0.6 }),
    hall(0.28, { decay: 3500, preDelay: 90 })
  ),
  // A steel tooth, and the wooden case humming an octave under it.
  recipe(
    'Music Box',
    character('glassy', 'thin', 'playful'),
    fm(
      7,
      [
        op(1, 1),
        op(6.27, 0.04, struck(500)),
        op(6.27, 0.3, struck(900)),
        op(17.5, 0.15, struck(200)),
      ],
      { octave: 2 }
    ),
    chiff(0.12, 0.9, 12),
    amp(1, 2400, 0, 2200),
    velocity({ op3: 0.35 }),
    wheel({ op2: 0.15, 'cassette.wow': 0.6 }),
    layerB(wavetable('glass', { octave: 1, shape: 0.1 }), amp(2, 3400, 0, 3000), balance(-9)),
    cassette(0.9, { wow: 0.15, drive: 0.1, tone: 15000, age: 0 }),
    room(0.2, { decay: 450, size: 0.15 }),
    aged({ tolerance: 0.4 })
  ),
  recipe(
    'Sugar Celesta',
    character('glassy', 'soft', 'dreamy'),
    wavetable('glass', { shape: 0.2, octave: 1 }),
    second('basic', { octave: 1, level: 0.5 }),
    chiff(0.15, 0.3, 30),
    amp(2, 2900, 0, 900),
    filterEnv(1, 420, 0, 420),
    fromFilterEnv({ shape: 0.25 }),
    velocity({ shape: 0.22 }),
    wheel({ shape: 0.55 }),
    key({ pan: 0.7, decay: -1 }),
    hall(0.26, { decay: 2000 })
  ),
  // A free bar rings at 2.76, 5.4 and 8.93 times its fundamental.
  recipe(
    'Parade Glockenspiel',
    character('metallic', 'hard', 'pure'),
    fm(
      8,
      [
        op(1, 1),
        op(2.76, 0.5, struck(1700)),
        op(5.4, 0.4, struck(800)),
        op(8.93, 0.25, struck(300)),
      ],
      { octave: 2 }
    ),
    amp(1, 3800, 0, 3200),
    velocity({ op2: 0.5, op3: 0.45 }),
    wheel({ op2: 0.5, decay: -2 }),
    key({ pan: 0.8 }),
    plate(0.2, { decay: 1600 })
  ),
  recipe(
    'Motor Vibes',
    character('soft', 'pulsing', 'warm'),
    fm(7, [
      op(1, 1),
      op(4, 0.045, struck(900)),
      op(4, 0.3, struck(2400)),
      op(10, 0.12, struck(450)),
    ]),
    amp(2, 7500, 0, 700),
    velocity({ op3: 0.35, op4: 0.14 }),
    wheel({ 'tremolo.rate': 0.9, op3: 0.4 }),
    tremolo(1, { rate: 4.4, depth: 0.55, spread: 40 }),
    room(0.22, { decay: 1200 })
  ),
  // Gamelan instruments come in pairs, tuned apart so that they beat.
  recipe(
    'Bronze Court',
    character('metallic', 'pulsing'),
    fm(3, [op(1, 1), op(2.41, 0.13, struck(1500)), op(1.018, 0.7), op(4.76, 0.08, struck(700))]),
    amp(1, 4600, 0, 2600),
    velocity({ op2: 0.13, op4: 0.08 }),
    wheel({ op2: 0.2, decay: -1 }),
    key({ pan: -0.7 }),
    room(0.28, { decay: 1700, size: 0.9 })
  ),
  recipe(
    'Singing Bowl',
    character('pure', 'metallic', 'evolving'),
    fm(8, [
      op(1, 1),
      op(1.006, 0.6),
      op(2.71, 0.5, [60, 14000, 0, 6000]),
      op(2.725, 0.35, [60, 12000, 0, 6000]),
      op(5.15, 0.22, struck(6000)),
      op(8.2, 0.08, struck(2500)),
    ]),
    amp(14, 16000, 0, 6000),
    voiceLfo('sine', 0.35, { pan: 0.5 }),
    velocity({ op5: 0.25, op6: 0.1 }),
    wheel({ op5: 0.5, op6: 0.4, attack: 4 }),
    hall(0.22, { decay: 4000 })
  ),
  // The shimmer of a gong arrives after the blow.
  recipe(
    'Temple Gong',
    character('metallic', 'deep', 'evolving'),
    fm(
      2,
      [
        op(1, 1),
        op(1.41, 0.18, [500, 9000, 0, 6000]),
        op(2.37, 0.16, [1100, 7000, 0, 5000]),
        op(2, 0.5),
        op(3.17, 0.14, [250, 5000, 0, 4000]),
        op(0.73, 0.2),
      ],
      { octave: -1, feedback: 0.3 }
    ),
    amp(3, 10000, 0, 6000),
    modEnv(struck(1500), { pitch: 0.35 }),
    velocity({ op2: 0.16, op5: 0.14 }),
    wheel({ op3: 0.25, op5: 0.2 }),
    layerB(
      onlyNoise(0.8),
      comb(310, { resonance: 0.6, track: 0.5 }),
      into(bandPass(2600, { resonance: 0.1 })),
      amp(700, 6000, 0, 4500),
      velocity({ cutoff2: 1 }),
      balance(-13)
    ),
    hall(0.3, { decay: 4200, size: 1 })
  ),
  recipe(
    'Harbour Pan',
    character('metallic', 'drum', 'playful'),
    additive('full', { shape: 0.19 }),
    second('full', { octave: 1, fine: 9, shape: 0.1, level: 0.55 }),
    lowPass(900, { sweep: 1.8, track: 1, drive: 0.35 }),
    amp(4, 1500, 0, 1100),
    filterEnv(30, 700, 0, 600),
    modEnv(struck(90), { pitch: 0.6 }),
    velocity({ cutoff: 1.2 }),
    wheel({ shape: 0.18, cutoff: 1.2 }),
    ringMod(0.1, { frequency: 1130 }),
    room(0.24, { decay: 1000 })
  ),
  // A handpan: a soft thump, and then the octave and twelfth bloom.
  recipe(
    'Moon Drum',
    character('soft', 'warm', 'drum'),
    additive('full', { shape: 0.17 }),
    chiff(0.5, 0.05, 60),
    ladder(520, { sweep: 1.5, track: 0.9 }),
    amp(3, 3800, 0, 3200),
    filterEnv(1, 1500, 0, 1500),
    perNote({ pan: 0.4 }),
    velocity({ cutoff: 1.4 }),
    wheel({ cutoff: 1.4, shape: 0.13 }),
    layerB(
      analog('sine', { octave: 1, semi: 7 }),
      second('sine', { octave: 1, fine: 5, level: 0.8 }),
      amp(45, 3000, 0, 2600),
      balance(-12)
    ),
    resonator(0.18, { pitch: 60, decay: 1800, tone: 2500 }),
    hall(0.2, { decay: 2200 })
  ),
  // One key sets a handful of small rods swinging.
  recipe(
    'Porch Chimes',
    character('metallic', 'glassy', 'echoing'),
    fm(7, [op(1, 1), op(2.76, 0.07), op(2.25, 0.5), op(3, 0.4), op(3.37, 0.35)], { octave: 1 }),
    amp(1, 4200, 0, 3800),
    voiceLfo('saw', 4.7, { volume: -6 }),
    globalLfo('sampleHold', 4.7, { op3: 0.5, op4: -0.4, pan: 0.6 }),
    perNote({ lfoRate: 0.6 }),
    velocity({ op2: 0.08 }),
    wheel({ op2: 0.14, lfoRate: 1 }),
    multitap(0.35, { time: 830, skew: -0.4 }),
    plate(0.25, { decay: 2800 })
  ),
  recipe(
    'Wet Crystal',
    character('glassy', 'pure', 'dreamy'),
    wavetable('glass', { shape: 0.02, octave: 1 }),
    second('glass', { shape: 0.4, octave: 1, fine: 5, level: 0.2 }),
    amp(130, 6000, 0.35, 2600),
    voiceLfo('sine', 2.3, { volume: 2, pan: 0.3 }),
    perNote({ lfoRate: 0.5 }),
    velocity({ attack: -3, level2: 0.22 }),
    wheel({ shape: 0.5 }),
    shimmer(0.28, { decay: 4000, shimmer: 0.35 })
  ),
  recipe(
    'Toy Piano',
    character('piano', 'playful', 'thin'),
    phaseDistortion('resonant', { shape: 0.36, octave: 1 }),
    second('square', { octave: 1, shape: 0.05, level: 0.7 }),
    chiff(0.45, 0.4, 35),
    highPass(420),
    into(lowPass(5500)),
    amp(1, 1700, 0, 900),
    filterEnv(1, 600, 0, 500),
    fromFilterEnv({ shape: 0.15 }),
    velocity({ shape: 0.25 }),
    wheel({ 'ringMod.mix': 0.4 }),
    ringMod(0.15, { frequency: 1870 }),
    room(0.2, { decay: 350, size: 0.2 }),
    aged({ tolerance: 0.8 })
  ),
  recipe(
    'Ring of Iron',
    character('metallic', 'eerie', 'echoing'),
    analog('triangle'),
    second('pulse', { octave: 1, semi: 7, level: 0.3 }),
    lowPass(1600, { sweep: 2, track: 0.6 }),
    amp(1, 4200, 0, 3000),
    filterEnv(1, 2500, 0, 2500),
    velocity({ cutoff: 1.8 }),
    wheel({ 'ringMod.frequency': 1 }),
    ringMod(0.5, { frequency: 784, spread: 40 }),
    tapeDelay(0.25, { time: 440 }),
    hall(0.2)
  ),
  recipe(
    'Clockwork Carillon',
    character('metallic', 'digital', 'echoing'),
    wavetable('metallic', { shape: 0.1 }),
    second('metallic', { octave: 1, shape: 0.3, fine: 6, level: 0.4 }),
    lowPass(2200, { sweep: 2.4, track: 0.5 }),
    amp(1, 4800, 0, 3600),
    filterEnv(1, 2400, 0, 2400),
    velocity({ cutoff: 1.8 }),
    wheel({ shape: 0.6, cutoff: 1 }),
    multitap(0.25, { sync: '1/2', feedback: 0.2 }),
    hall(0.25, { decay: 2800 })
  ),
  // Two ladders just into oscillation, set ringing by a puff of saw.
  recipe(
    'Pinged Circuit',
    character('pure', 'vintage', 'echoing'),
    analog('saw', { level: 0 }),
    modEnv([8, 260, 0, 260], { level: 1 }),
    ladder(523.25, { resonance: 0.97, track: 1 }),
    beside(ladder(1569.75, { resonance: 0.95, track: 1 })),
    amp(3, 3200, 0, 2200),
    velocity({ resonance2: 0.04 }),
    wheel({ cutoff2: 0.82 }),
    bbdDelay(0.3, { time: 300, feedback: 0.5, depth: 0.4 }),
    plate(0.15)
  ),
  recipe(
    'Winter Halo',
    character('cold', 'dreamy', 'spacious'),
    phaseDistortion('square', { shape: 0.12, octave: 1 }),
    second('resonant', { shape: 0.62, octave: 1, fine: 4, level: 0.3 }),
    amp(1, 3200, 0, 3000),
    modEnv(struck(900), { shape: 0.4, level2: 0.3 }),
    velocity({ shape2: 0.4 }),
    wheel({ shape: 0.5 }),
    layerB(
      additive('organ', { shape: 0.39 }),
      detuned(7),
      amp(1300, 2000, 0.8, 2500),
      balance(-15)
    ),
    shimmer(0.4, { decay: 6000, shimmer: 0.7 })
  ),
  recipe(
    'Sunken Belfry',
    character('eerie', 'deep', 'spacious'),
    fm(6, [
      op(1, 1),
      op(3.4, 0.1, struck(6000)),
      op(2, 0.5, struck(6000)),
      op(2.99, 0.3, struck(4000)),
      op(0.5, 0.5),
      op(4.82, 0.05, struck(3000)),
    ]),
    lowPass(1100, { resonance: 0.3 }),
    amp(5, 7500, 0, 4800),
    globalLfo('sine', 1.9, { pitch: 0.14, cutoff: 0.5 }),
    velocity({ cutoff: 1.5 }),
    wheel({ cutoff: 2 }),
    phaser(0.4, { rate: 0.3, center: 600 }),
    dreamCloud(0.4, { decay: 6000, tone: 2500 })
  ),
];
