import {
  additive,
  aged,
  amp,
  analog,
  balance,
  bandPass,
  bbdDelay,
  beside,
  bitcrusher,
  cassette,
  character,
  chiff,
  chorus,
  comb,
  detuned,
  diode,
  dreamCloud,
  filterEnv,
  fixedOp,
  flanger,
  fm,
  formant,
  fromFilterEnv,
  glide,
  globalLfo,
  hall,
  highPass,
  into,
  key,
  ladder,
  layerB,
  legato,
  lowPass,
  modEnv,
  mono,
  multitap,
  noise,
  onlyNoise,
  op,
  pan,
  perNote,
  phaseDistortion,
  phaser,
  pitchEcho,
  plate,
  pluckedString,
  recipe,
  resonator,
  reverseEcho,
  ringMod,
  room,
  rotary,
  saturation,
  second,
  sequence,
  shimmer,
  splitAt,
  stereo,
  struck,
  tapeDelay,
  unison,
  velocity,
  voiceLfo,
  voices,
  wavetable,
  wheel,
} from '../vocabulary/index.js';

// Every line is in C, and a key transposes it: C3 plays it as written.

/** Layer A as a kick drum for steps on C0: fixed in pitch, and far under the split. */
const kickDrum = [
  splitAt(45),
  fm(8, [fixedOp(54, 1), fixedOp(240, 0.5, struck(60))]),
  amp(...struck(420)),
  modEnv(struck(120), { hertz1: 2 }),
  lowPass(3000, { drive: 0.4 }),
  mono(),
];

export default [
  recipe(
    'Acid Corridor',
    character('acid', 'gritty', 'sliding'),
    sequence('minor', 'C2! C2 C3 ~C2 . Eb2 C2! ~Bb2 | C2 . G2! ~Ab2 ~G2 C2 Eb3! ~C3'),
    analog('saw'),
    diode(420, { resonance: 0.82, drive: 0.3, sweep: 2.7 }),
    amp(1, 2000, 0.7, 25),
    filterEnv(1, 600, 0, 80),
    mono(),
    globalLfo('triangle', '4/1', { cutoff: 0.8 }),
    velocity({ cutoff: 2.6 }),
    wheel({ cutoff: 2 }),
    saturation(0.7, { drive: 18 }),
    tapeDelay(0.16, { feedback: 0.3 })
  ),
  recipe(
    'Berlin Night Train',
    character('vintage', 'echoing', 'sweeping'),
    sequence('minor', 'C3! G3 C4 G3, Eb3 G3 Bb3*2?60 G3, | C3! G3 D4 G3, Eb4 C4 G3*3?40 Bb2', {
      gate: 0.45,
    }),
    analog('saw'),
    second('pulse', { fine: 6, level: 0.5 }),
    ladder(520, { resonance: 0.45, sweep: 2.8, track: 0.5 }),
    amp(1, 700, 0.2, 160),
    filterEnv(1, 380, 0, 200),
    globalLfo('sine', '4/1', { cutoff: 1, filterDecay: 0.6 }),
    velocity({ cutoff: 1.8 }),
    wheel({ cutoff: 2 }),
    tapeDelay(0.33, { feedback: 0.5 }),
    hall(0.18),
    aged({ tolerance: 0.25 })
  ),
  recipe(
    'Mirrorball Octaves',
    character('funky', 'punchy', 'vintage'),
    sequence('dorian', 'C2! C2, C3 C3, C2 C2, C3 C3, | Eb2! Eb2, Eb3 Eb3, F2 F2, F3 G2'),
    analog('saw'),
    second('saw', { fine: 8, level: 0.55 }),
    lowPass(650, { resonance: 0.25, sweep: 3 }),
    amp(1, 400, 0.3, 50),
    filterEnv(1, 260, 0, 80),
    velocity({ cutoff: 1.6 }),
    wheel({ cutoff: 1.8, resonance: 0.25 }),
    bbdDelay(0.18, { time: 125, feedback: 0.1 }),
    stereo(1)
  ),
  // Eighth-note bass through four chords; layer B smears each root into a pad of fifths.
  recipe(
    'Midnight Highway',
    character('vintage', 'fat', 'warm'),
    sequence(
      'minor',
      'C2! C2 C2 C2 C2! C2 C2 G2 | Ab1! Ab1 Ab1 Ab1 Ab1! Ab1 Ab1 Eb2 | Eb2! Eb2 Eb2 Eb2 Eb2! Eb2 Eb2 Bb2 | Bb1! Bb1 Bb1 Bb1 Bb1! Bb1 D2 Bb2*2',
      { rate: '1/8', gate: 0.7 }
    ),
    analog('saw'),
    second('pulse', { octave: 1, shape: 0.3, fine: 7, level: 0.55 }),
    ladder(800, { drive: 0.3, sweep: 2.6 }),
    amp(2, 900, 0.5, 110),
    filterEnv(1, 650, 0.1, 150),
    velocity({ cutoff: 1.5 }),
    wheel({ cutoff: 2 }),
    layerB(
      analog('saw', { octave: 2 }),
      second('saw', { octave: 2, semi: 7, fine: 4, level: 0.5 }),
      lowPass(1500),
      amp(300, 500, 1, 1100),
      voices(4),
      wheel({ cutoff: 1.3 }),
      balance(-15)
    ),
    chorus(0.45),
    plate(0.14, { decay: 1600, lowCut: 400 })
  ),
  // Twelve steps against a four-beat bar, with an echo that interlocks with them.
  recipe(
    'Wooden Lattice',
    character('wooden', 'pure', 'echoing'),
    sequence('majorPentatonic', 'C4! G4 . A4 E4, G4 D5! . A4 G4, E5?70 D4'),
    fm(7, [op(1, 1), op(4, 0.07, struck(120)), op(3.99, 0.4, struck(300))]),
    amp(1, 750, 0, 650),
    key({ pan: 1 }),
    velocity({ op2: 0.08, op3: 0.45 }),
    wheel({ op2: 0.2, decay: 1 }),
    tapeDelay(0.3, { time: 375, feedback: 0.2, wow: 0, tone: 9000 }),
    room(0.2, { decay: 1000 })
  ),
  recipe(
    'Seven Sisters',
    character('glassy', 'dreamy', 'echoing'),
    sequence('lydian', 'C4! G4 B4 F#4, D5 E4?75 A4', { rate: '1/8', gate: 0.6 }),
    wavetable('glass', { shape: 0.4 }),
    second('basic', { shape: 0.33, octave: -1, level: 0.4 }),
    amp(2, 1800, 0, 1500),
    modEnv(struck(500), { shape: 0.45 }),
    perNote({ pan: 0.6 }),
    velocity({ shape: 0.4 }),
    wheel({ shape: 0.45, shape2: 0.35 }),
    multitap(0.28, { time: 750 }),
    shimmer(0.25, { decay: 4000 })
  ),
  recipe(
    'Funk Errand',
    character('funky', 'rubbery', 'sliding'),
    sequence(
      'dorian',
      "C2!_ - . C3' . Bb2, C3' . | Eb2! ~F2 . F2,' G2 . Bb1 ~C2 | C2! . C2,' C3!' . G2 Bb2 ~A2 | . F2 Eb2,?70 F2 ~G2 . Bb2*2?60 G2,",
      { swing: 0.18 }
    ),
    analog('pulse', { shape: 0.25 }),
    second('saw', { level: 0.6 }),
    ladder(380, { resonance: 0.6, drive: 0.3, sweep: 3 }),
    amp(1, 700, 0.7, 35),
    filterEnv(14, 420, 0.15, 60),
    mono(),
    velocity({ cutoff: 2 }),
    wheel({ cutoff: 1.6 }),
    room(0.08, { decay: 350 })
  ),
  recipe(
    'Dune Caravan',
    character('nasal', 'plucked', 'sliding'),
    sequence('phrygian', 'C4! - Db4 ~C4 Bb3 C4 . Eb4*2 | ~F4 Eb4, Db4! - C4*3?50 Bb3,', {
      gate: 0.7,
    }),
    phaseDistortion('saw', { shape: 0.5 }),
    detuned(7),
    bandPass(1100, { resonance: 0.15, sweep: 1.2 }),
    amp(1, 1400, 0.1, 260),
    filterEnv(1, 400, 0, 200),
    fromFilterEnv({ shape: 0.4 }),
    velocity({ shape: 0.4 }),
    wheel({ cutoff: 1.3, resonance: 0.3 }),
    resonator(0.2, { pitch: 48, decay: 2200 }),
    hall(0.22)
  ),
  recipe(
    'Powdered Wig',
    character('plucked', 'thin', 'buzzy'),
    sequence(
      'harmonicMinor',
      'C4! G3 Eb4 G3 D4 G3 F4 G3 | Eb4! G3 G4 G3 F4 Eb4 D4 C4 | Ab4! C4 F4 C4 G4 C4 Eb4 C4 | F4! Ab3 D4 Ab3 B3 G3 D4*2 B3',
      { gate: 0.6 }
    ),
    analog('pulse', { shape: 0.7 }),
    second('saw', { octave: 1, level: 0.35 }),
    highPass(350),
    into(ladder(3400, { sweep: 1.5 })),
    amp(1, 1100, 0.1, 130),
    filterEnv(1, 500, 0, 200),
    velocity({ cutoff2: 1.5 }),
    wheel({ cutoff2: -1.8, resonance2: 0.45 }),
    room(0.25, { decay: 1300 })
  ),
  recipe(
    'Boss Level',
    character('chiptune', 'playful', 'hard'),
    sequence('harmonicMinor', 'C3! C4 G3 C3 Eb4*2 C3 D4 B3 | Ab2! Ab3 Eb3 C4*3 G2! G3 B3*2 D4*4', {
      gate: 0.75,
    }),
    analog('pulse', { shape: 0.5 }),
    second('triangle', { octave: -1, level: 0.7 }),
    amp(1, 250, 0.5, 12),
    mono(),
    globalLfo([-1, 0, 0.6, 0], '1/1', { shape: 0.45 }),
    velocity({ shape: 0.3 }),
    wheel({ 'bitcrusher.rate': -2.3 }),
    bitcrusher(1, { bits: 5, rate: 20000 })
  ),
  // Random order and thinning odds: it never plays the same bar twice.
  recipe(
    'Rain on Tiles',
    character('pure', 'soft', 'echoing'),
    sequence('minorPentatonic', 'C5 Eb5?85 G4 F5,?75 Bb4 G5,*2?70 C6,?60 C4!', {
      direction: 'random',
      gate: 0.3,
    }),
    phaseDistortion('resonant', { shape: 0.08 }),
    amp(1, 420, 0, 420),
    modEnv(struck(110), { shape: 0.3, pitch: -1 }),
    perNote({ pan: 0.8, decay: 0.7 }),
    velocity({ shape: 0.09 }),
    wheel({ shape: 0.35 }),
    multitap(0.3, { time: 690, skew: 0.4 }),
    hall(0.3, { decay: 3200 })
  ),
  recipe(
    'Pendulum Stair',
    character('plucked', 'soft', 'spacious'),
    sequence('major', 'C3! G3 C4 D4 E4 G4 B4, D5, E5!', { direction: 'pingPong', gate: 0.8 }),
    additive('full', { shape: 0.35 }),
    lowPass(900, { sweep: 2, track: 0.8 }),
    amp(2, 1600, 0, 1200),
    filterEnv(1, 450, 0, 450),
    key({ pan: 1 }),
    velocity({ cutoff: 1.4 }),
    wheel({ cutoff: 1.8 }),
    chorus(0.3),
    hall(0.28)
  ),
  recipe(
    'Backwards Glance',
    character('reedy', 'dreamy', 'echoing'),
    sequence('dorian', 'C4 D4, Eb4 G4 ~A4 Bb4, D5! - G4, F4', {
      direction: 'reverse',
      rate: '1/8',
      gate: 0.9,
    }),
    wavetable('reed', { shape: 0.2 }),
    lowPass(700, { sweep: 2.2, resonance: 0.2 }),
    amp(190, 300, 1, 45),
    filterEnv(230, 300, 1, 60),
    velocity({ cutoff: 1.4 }),
    wheel({ shape: 0.7, cutoff: 0.8 }),
    reverseEcho(0.4, { time: 500 }),
    plate(0.22, { decay: 2600 })
  ),
  recipe(
    'Dream Dissolve',
    character('dreamy', 'glassy', 'spacious'),
    sequence('wholeTone', 'C4 D4 E4 F#4 G#4 A#4 C5! D5, E5, F#5,?70 G#5,?50', {
      direction: 'pingPong',
      rate: '1/16T',
      gate: 0.9,
    }),
    fm(1, [op(1, 1), op(2, 0.09, struck(700))]),
    amp(3, 1500, 0, 1500),
    globalLfo('sine', 0.3, { pan: 0.6, op2: 0.04 }),
    velocity({ op2: 0.09 }),
    wheel({ op2: 0.2 }),
    dreamCloud(0.45, { decay: 5000, tone: 8000 })
  ),
  recipe(
    'Back Alley Shuffle',
    character('organ', 'gritty', 'vintage'),
    sequence('blues', 'C2! C2, Eb2 C2, F2 ~F#2 G2! Bb2, | C3! Bb2, G2 F#2, ~F2 Eb2, C2 G1,?80', {
      rate: '1/8',
      swing: 0.33,
      gate: 0.8,
    }),
    additive('organ', { shape: 0.63 }),
    second('organ', { octave: 1, semi: 7, level: 0.3 }),
    chiff(0.25, 0.6, 20),
    amp(2, 700, 0.55, 40),
    mono(),
    velocity({ shape: 0.34 }),
    wheel({ shape: 0.26, 'rotary.speed': 2.8 }),
    rotary(1, { speed: 0.9, drive: 0.5 }),
    room(0.14)
  ),
  // Splits turn one line into two players: low steps go to layer A and high ones to layer B.
  recipe(
    'Four on the Floor',
    character('drum', 'punchy', 'hollow'),
    sequence('minor', 'C0! . C4 C4, C0! . C4 Eb4, | C0! . C4 C4, C0! G4?60 Bb4 C4*2?50', {
      gate: 0.6,
    }),

    kickDrum,
    balance(2),
    layerB(
      fm(1, [op(1, 1), op(2, 0.24, struck(450))], { octave: -2 }),
      amp(1, 500, 0.2, 60),
      velocity({ op2: 0.24 }),
      wheel({ op2: 0.3, feedback: 0.4 })
    ),
    room(0.1, { decay: 500 })
  ),
  recipe(
    'Kitchen Drummer',
    character('drum', 'noisy', 'lofi'),
    sequence(
      'chromatic',
      "C0! C7, C7' C7,?60 C4! C7, C7' C0 | C7, C7,*2?50 C0! C7, C4! C7,?70 C7*3?60 C4,?50",
      { swing: 0.14 }
    ),

    kickDrum,
    layerB(
      onlyNoise(0.9),
      bandPass(1500, { track: 0.8, resonance: 0.15, drive: 0.4 }),
      amp(...struck(380)),
      key({ decay: -3, release: -3 }),
      velocity({ cutoff: 0.6 }),
      wheel({ decay: 1.6, release: 1.6 }),
      balance(2)
    ),
    room(0.16, { decay: 600 }),
    cassette(1, { wow: 0.1, drive: 0.5, tone: 12000, age: 0.05 })
  ),
  recipe(
    'Call and Answer',
    character('funky', 'playful', 'punchy'),
    sequence(
      'mixolydian',
      'C2! . G4 E4, C2 Bb4 . G4, | Bb1! . F4 D4, Bb1 C5 ~D5 . | F2! . A4 F4, F2 C5 . A4, | G2! . Bb4*2 G4, G1 E4 ~F4 ~E4',
      { swing: 0.1 }
    ),
    splitAt(55),
    analog('saw'),
    ladder(420, { sweep: 2.4, drive: 0.3 }),
    amp(1, 900, 0.4, 260),
    filterEnv(1, 450, 0, 200),
    mono(),
    velocity({ cutoff: 1.2 }),
    wheel({ cutoff: 1.5 }),
    balance(3),
    layerB(
      phaseDistortion('square', { shape: 0.3 }),
      amp(1, 800, 0.2, 260),
      modEnv(struck(350), { shape: 0.5 }),
      velocity({ shape: 0.35 }),
      wheel({ shape: 0.45 }),
      pan(0.2),
      balance(-3)
    ),
    bbdDelay(0.2, { time: 375 })
  ),
  recipe(
    'Ratchet Works',
    character('metallic', 'hard', 'digital'),
    sequence('phrygian', 'C3! C3*2 C3, Db3*3 C3 C4*4?70 C3, G3*2 | C3! Bb2*3?60 C3, Eb3*2 Db3*4', {
      rate: '1/8',
      gate: 0.4,
    }),
    wavetable('metallic', { shape: 0.35 }),
    second('basic', { shape: 0.66, level: 0.5 }),
    ladder(1300, { resonance: 0.4, sweep: 2.6 }),
    amp(1, 330, 0, 120),
    filterEnv(1, 170, 0, 120),
    perNote({ shape: 0.25 }),
    velocity({ cutoff: 1.6 }),
    wheel({ cutoff: 1.6, decay: 1 }),
    flanger(0.3, { rate: 0.13 }),
    room(0.2, { decay: 900 })
  ),
  recipe(
    'Forest Gallop',
    character('punchy', 'hard', 'deep'),
    sequence('phrygian', 'C2! . C2 C2 C2! . C2 C2 | C2! . C2 Db2 C2! . Eb2?70 C3', { gate: 0.65 }),
    analog('saw'),
    lowPass(260, { sweep: 4.6, resonance: 0.1 }),
    amp(1, 330, 0.25, 14),
    filterEnv(1, 200, 0, 40),
    mono(),
    velocity({ cutoff: 1 }),
    wheel({ cutoff: 1.6, resonance: 0.45 }),
    saturation(0.3, { drive: 12 })
  ),
  // Osc 2 and layer B add the third, fifth and octave, so each step is a minor chord.
  recipe(
    'Dub Chamber',
    character('echoing', 'spacious', 'lofi'),
    sequence('minor', 'C3! . . . . C3,?70 . . | . . C3 . . . F3,?50 .'),
    analog('saw'),
    second('saw', { semi: 7, level: 0.7 }),
    bandPass(650, { resonance: 0.3, sweep: 1.6 }),
    amp(3, 800, 0, 500),
    filterEnv(1, 260, 0, 260),
    globalLfo('sine', '4/1', { cutoff: 0.7 }),
    velocity({ cutoff: 1.2 }),
    wheel({ cutoff: 1.5 }),
    layerB(
      analog('saw', { octave: 1, semi: 3 }),
      second('pulse', { octave: 1, level: 0.5 }),
      lowPass(800, { sweep: 1.7 }),
      amp(3, 700, 0, 450),
      filterEnv(1, 220, 0, 220),
      wheel({ cutoff: 1.5 }),
      balance(-5)
    ),
    tapeDelay(0.45, { feedback: 0.68, tone: 2400, wow: 0.4 }),
    hall(0.3, { decay: 3600 }),
    aged({ wear: 0.2 })
  ),
  recipe(
    'Robot Gossip',
    character('vocal', 'digital', 'playful'),
    sequence('minorPentatonic', 'C3! C3 Eb3 ~C3 . G3 F3,*2 C3 | Bb2! ~C3 . C4 ~Bb3 G3,?70 F3', {
      gate: 0.8,
    }),
    analog('saw'),
    second('pulse', { octave: -1, shape: 0.6, level: 0.4 }),
    formant(700, { resonance: 0.6, sweep: 1 }),
    amp(3, 400, 0.8, 40),
    filterEnv(40, 300, 0, 80),
    mono(),
    perNote({ cutoff: 2 }),
    velocity({ cutoff: 1.5 }),
    wheel({ 'bitcrusher.mix': 0.8 }),
    bitcrusher(0.15, { bits: 8, rate: 2600 }),
    room(0.12)
  ),
  recipe(
    'Five Lanterns',
    character('glassy', 'metallic', 'echoing'),
    sequence('majorPentatonic', 'C5! G4 A4?80 E5, D5', { rate: '1/8D', gate: 0.5 }),
    fm(3, [op(1, 1), op(3.5, 0.1, struck(1600)), op(0.5, 0.45), op(1, 0.05)]),
    amp(1, 3200, 0, 3000),
    perNote({ pan: 0.6 }),
    velocity({ op2: 0.11 }),
    wheel({ op2: 0.17, op4: 0.15 }),
    tapeDelay(0.3, { time: 500, feedback: 0.4 }),
    plate(0.22, { decay: 3000 })
  ),
  recipe(
    'Jig at the Crossroads',
    character('reedy', 'playful'),
    sequence(
      'mixolydian',
      'C5! G4 G4, E5 C5 C5, | Bb4! F4 F4, D5 C5 Bb4, | C5! G4 G4, E5 F5 G5 | F5! D5 Bb4, C5!*2 - .',
      { rate: '1/8T', gate: 0.85 }
    ),
    wavetable('reed', { shape: 0.7 }),
    detuned(9),
    lowPass(3600),
    amp(9, 300, 0.8, 50),
    velocity({ cutoff: 1.5 }),
    wheel({ sub: 0.5, cutoff: 0.7 }),
    room(0.22, { decay: 800 })
  ),
  // One unbroken note that slides; layer B follows it more slowly.
  recipe(
    'Slow Orbit',
    character('sliding', 'dreamy', 'spacious', 'wide'),
    sequence('lydian', 'C3! - ~G3 - ~F#3 ~D4 - ~B3 | ~E4 - ~A3?80', { rate: '1/4', gate: 1 }),
    analog('saw'),
    unison(),
    ladder(900, { resonance: 0.4, track: 0.6 }),
    amp(250, 1000, 1, 1500),
    glide(280),
    globalLfo('sine', '2/1', { cutoff: 0.9 }),
    velocity({ cutoff: 1.2 }),
    wheel({ cutoff: 2 }),
    layerB(
      wavetable('glass', { octave: 1, shape: 0.4 }),
      amp(60, 1000, 1, 1500),
      glide(700),
      voiceLfo('sine', 0.4, { pan: 0.6, shape: 0.3 }),
      balance(-13)
    ),
    pitchEcho(0.25, { time: 750, shift: 12 }),
    hall(0.4, { decay: 5000 })
  ),
  recipe(
    'Mainframe',
    character('digital', 'playful', 'cold'),
    sequence('chromatic', "C5 F#5' A4 Eb6,' G5*2 B4 E6,?60 Db5' Ab5*3?70 D6, F4! Bb5", {
      direction: 'random',
      gate: 0.4,
    }),
    phaseDistortion('square', { shape: 0.3 }),
    amp(1, 200, 0.6, 20),
    perNote({ shape: 0.3, pan: 0.8 }),
    velocity({ shape: 0.3 }),
    wheel({ 'ringMod.mix': 0.6 }),
    ringMod(0.15, { frequency: 620 }),
    bbdDelay(0.2, { time: 94, feedback: 0.35 })
  ),
  recipe(
    'Hands in the Air',
    character('wide', 'fat', 'buzzy', 'echoing'),
    sequence(
      'minor',
      'C4! . C4 Eb4! . C4 G4! . | C4 Ab4! . G4 Eb4! . D4 Eb4, | Bb3! . Bb3 D4! . Bb3 F4! . | Bb3 G4! . F4 D4! . Eb4*2 D4,',
      { gate: 0.7 }
    ),
    analog('saw'),
    second('saw', { octave: 1, fine: 8, level: 0.6 }),
    unison(),
    lowPass(2000, { sweep: 2.6 }),
    into(highPass(200)),
    amp(1, 600, 0.5, 220),
    filterEnv(1, 500, 0.1, 250),
    velocity({ cutoff: 1.3 }),
    wheel({ cutoff: -2.3 }),
    layerB(
      analog('pulse', { octave: -1, shape: 0.2 }),
      ladder(700, { sweep: 2 }),
      amp(1, 500, 0.4, 90),
      filterEnv(1, 300, 0, 100),
      balance(-5)
    ),
    tapeDelay(0.28, { wow: 0.05, tone: 8000 }),
    hall(0.25, { tone: 9000 })
  ),
  recipe(
    'Two-Step Organ',
    character('organ', 'hollow', 'funky'),
    sequence('dorian', 'C3! . . C3, . . Eb3! - | . G2 . Bb2! . C3, F3?70 ~Eb3', {
      swing: 0.28,
      gate: 0.7,
    }),
    fm(8, [
      op(0.5, 0.8),
      op(1, 0.7),
      op(1.5, 0.8, struck(1200)),
      op(3, 0.7, [1, 700, 0.3, 100]),
      op(2, 0.55),
    ]),
    amp(1, 900, 0.3, 70),
    velocity({ op4: 0.45 }),
    wheel({ feedback: 0.6, op4: 0.5 }),
    plate(0.12, { decay: 900, lowCut: 300 })
  ),
  recipe(
    'Porch Roll',
    character('guitar', 'plucked', 'playful'),
    sequence('majorPentatonic', 'C3! E4 G4 C4 E4, G4 D4! G4, | G2! D4 ~E4 G4 C4, A4 G4 E4,?80', {
      gate: 0.95,
      swing: 0.08,
    }),
    pluckedString({ pickMs: 30, scrape: 0.6, resonance: 0.82 }),
    into(lowPass(2000, { sweep: 1.8, drive: 0.55 })),
    amp(1, 1000, 1, 700),
    filterEnv(1, 700, 0, 700),
    key({ pan: 0.8 }),
    velocity({ cutoff2: 1.8 }),
    wheel({ resonance: -0.35, cutoff2: -0.8 }),
    room(0.2)
  ),
  recipe(
    'Steel Mill',
    character('metallic', 'hard', 'gritty'),
    sequence('phrygian', "C2! C2' C3' C2 Db2! C2' C2*2 G2 | C2! C2' Bb2' C2 Eb2! Db2*2?70", {
      gate: 0.55,
    }),
    fm(
      4,
      [
        op(1, 1),
        op(1, 0.3, struck(600)),
        op(2, 0.6),
        op(3.02, 0.3, struck(400)),
        op(7.1, 0.2, struck(200)),
      ],
      { feedback: 0.6 }
    ),
    amp(1, 500, 0.3, 40),
    mono(),
    velocity({ op2: 0.25, op4: 0.3 }),
    wheel({ op5: 0.35, op2: 0.2 }),
    saturation(0.7, { drive: 21, tone: 6500 }),
    room(0.22, { decay: 450, early: 1 }),
    aged({ sag: 0.3 })
  ),
  recipe(
    'Lullaby Wheel',
    character('glassy', 'soft', 'lofi'),
    sequence(
      'major',
      'E5! G4, C5 D5! G4, B4 | C5! E4, A4 B4! E4, G4 | A4! C4, F4 G4! C4, E5 | F5! D5, B4 C5! - -',
      { rate: '1/8', gate: 0.6 }
    ),
    wavetable('glass', { shape: 0.12, octave: 1 }),
    amp(1, 2000, 0, 1900),
    modEnv(struck(260), { shape: 0.5 }),
    velocity({ shape: 0.14 }),
    wheel({ shape: 0.5, 'cassette.wow': 0.4 }),
    room(0.25, { decay: 1200 }),
    cassette(1, { wow: 0.35, tone: 9000, age: 0.15 }),
    aged({ tolerance: 0.35 })
  ),
  recipe(
    'Eleven Steps Down',
    character('digital', 'sweeping', 'echoing'),
    sequence('dorian', 'C2! G2 Bb2, C3 Eb3, F3 G3! A3, Bb3?80 D4, Eb4*2', {
      direction: 'reverse',
      gate: 0.55,
    }),
    wavetable('digital', { shape: 0.25 }),
    lowPass(1500, { resonance: 0.3, sweep: 2, track: 0.4 }),
    amp(1, 600, 0.15, 150),
    filterEnv(1, 350, 0, 150),
    globalLfo('triangle', '2/1', { shape: 0.24 }),
    velocity({ cutoff: 1.8 }),
    wheel({ shape: 0.5 }),
    phaser(0.35),
    tapeDelay(0.22, { time: 250 })
  ),
  recipe(
    'Slide Rule',
    character('acid', 'sliding', 'hollow'),
    sequence('blues', 'C3! ~Eb3 ~C3 . G3 ~F#3 ~F3 Eb3, | C3! ~C4 ~Bb3 . G3*2 ~Bb3 ~G2', {
      gate: 0.7,
      swing: 0.12,
    }),
    analog('pulse'),
    diode(900, { resonance: 0.74, sweep: 2, track: 0.4 }),
    amp(2, 1500, 0.8, 30),
    filterEnv(1, 1100, 0, 80),
    legato(85),
    velocity({ cutoff: 2 }),
    wheel({ cutoff: 1.8 }),
    phaser(0.4, { rate: 0.2 }),
    bbdDelay(0.25, { time: 375 })
  ),
  recipe(
    'Heartbeat Monitor',
    character('deep', 'eerie', 'spacious'),
    sequence('minor', "C2! C2, . . G5,' . . . | C2! C2, . . Ab5,' . Eb5,'?40 .", { gate: 0.8 }),
    splitAt(60),
    additive('full', { shape: 0.39 }),
    ladder(300, { sweep: 2, drive: 0.3 }),
    amp(4, 620, 0, 450),
    filterEnv(2, 260, 0, 260),
    velocity({ cutoff: 1 }),
    wheel({ cutoff: 2 }),
    layerB(
      additive('odd', { shape: 0.1 }),
      amp(2, 700, 0, 700),
      wheel({ shape: 0.36 }),
      balance(-4)
    ),
    hall(0.3, { decay: 3800, tone: 4000 })
  ),
  recipe(
    'Chase Strings',
    character('strings', 'punchy', 'wide'),
    sequence(
      'harmonicMinor',
      'C3! C3, C3, Eb3! C3, C3, G3! C3, | C3, Ab3! C3, C3, G3! F3, Eb3 B2',
      { gate: 0.45 }
    ),
    analog('saw'),
    second('saw', { octave: -1, fine: 5, level: 0.5 }),
    unison(),
    noise(0.08, 0.7),
    comb(310, { resonance: 0.15 }),
    into(lowPass(2300, { sweep: 1 })),
    amp(12, 330, 0.3, 170),
    filterEnv(8, 220, 0, 150),
    velocity({ cutoff2: 1.8 }),
    wheel({ cutoff2: 1.4 }),
    hall(0.3, { decay: 2000 })
  ),
  recipe(
    'Bronze Cycle',
    character('metallic', 'deep'),
    sequence(
      'phrygian',
      'C3! G4, Ab4 G4, Eb4 Db4, Eb4 G4, | G3 Ab4, C5 Ab4, G4 Eb4,*2?60 Db4 C4,',
      { gate: 0.6 }
    ),
    splitAt(58),
    fm(1, [op(1, 1), op(1.41, 0.1, [120, 4000, 0, 4000])]),
    amp(4, 5000, 0, 4500),
    velocity({ op2: 0.1 }),
    layerB(
      fm(3, [op(1, 1), op(2.76, 0.1, struck(500)), op(1.015, 0.7), op(5.2, 0.05, struck(250))]),
      amp(1, 1300, 0, 900),
      key({ pan: 1 }),
      velocity({ op2: 0.11 }),
      wheel({ op2: 0.22, op4: 0.15 })
    ),
    room(0.26, { decay: 1500 })
  ),
  recipe(
    'Triplet Growl',
    character('growling', 'vocal', 'gritty'),
    sequence('minorPentatonic', 'C2! - - C2*2 C2*2 Eb2 | F2! - ~Eb2 C2*3 G2?70 ~Bb1', {
      rate: '1/8T',
      gate: 0.9,
    }),
    phaseDistortion('resonant', { shape: 0.25 }),
    second('square', { shape: 0.6, level: 0.6 }),
    formant(400, { resonance: 0.3, sweep: 2.2, drive: 0.5 }),
    beside(lowPass(220)),
    amp(3, 500, 1, 35),
    filterEnv(110, 500, 0.1, 60),
    fromFilterEnv({ shape: 0.4 }),
    mono(),
    velocity({ cutoff: 1.3 }),
    wheel({ cutoff: 1.6, shape: 0.3 }),
    saturation(0.6, { drive: 18 })
  ),
  recipe(
    'Firefly Field',
    character('dreamy', 'pure', 'echoing'),
    sequence('lydian', 'C5 E5,?85 G5 B5,?75 D6,?70 F#5?80 A4 E4 G4!', {
      direction: 'random',
      rate: '1/8',
      gate: 0.9,
    }),
    additive('organ', { shape: 0.32 }),
    amp(70, 1100, 0, 1000),
    voiceLfo('sine', 9, { volume: 3 }),
    perNote({ pan: 0.9, lfoRate: 0.5 }),
    velocity({ shape: 0.21 }),
    wheel({ shape: 0.43 }),
    pitchEcho(0.25, { time: 375, shift: 7, feedback: 0.3 }),
    dreamCloud(0.35, { decay: 5000 })
  ),
  recipe(
    'Tape Head Nod',
    character('lofi', 'piano', 'warm'),
    sequence(
      'dorian',
      'C2! . . G3, Eb4 . Bb3 . | . C2, D4 . F4,?70 ~G4 . . | F2! . . A3, Eb4 . C4 . | . G1 Bb3 . D4*2?50 . G3, .',
      { swing: 0.3, gate: 0.9 }
    ),
    splitAt(50),
    analog('triangle', { shape: 0.3 }),
    lowPass(500, { drive: 0.4 }),
    amp(3, 2000, 0.3, 700),
    mono(),
    wheel({ cutoff: 1.3 }),
    layerB(
      fm(1, [op(1, 1), op(1, 0.13, struck(1800))]),
      amp(2, 3000, 0, 1100),
      velocity({ op2: 0.14 }),
      wheel({ op2: 0.16 }),
      balance(-1)
    ),
    room(0.2),
    cassette(1, { wow: 0.6, tone: 3800, age: 0.4 }),
    aged({ wear: 0.3 })
  ),
  recipe(
    'Sonar Sweep',
    character('metallic', 'sweeping', 'echoing'),
    sequence('wholeTone', "C3! F#3' C4' D3, G#3*2 E4'?70", { direction: 'pingPong', gate: 0.35 }),
    analog('saw'),
    noise(0.3, 0.8),
    comb(523.25, { resonance: 0.6, track: 1 }),
    into(bandPass(1500, { resonance: 0.45, sweep: 1 })),
    amp(1, 450, 0, 300),
    filterEnv(1, 200, 0, 200),
    globalLfo('sine', '2/1', { cutoff2: 1.3, pan: 0.5 }),
    velocity({ cutoff2: 1 }),
    wheel({ resonance2: -0.4, decay: 1.3, release: 1.3 }),
    multitap(0.3, { time: 500, feedback: 0.45 })
  ),
];
