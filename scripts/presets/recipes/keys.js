import {
  additive,
  aged,
  amp,
  analog,
  balance,
  bbdDelay,
  bitcrusher,
  cassette,
  chiff,
  chorus,
  detuned,
  filterEnv,
  fm,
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
  op,
  pan,
  phaseDistortion,
  phaser,
  plate,
  recipe,
  room,
  rotary,
  saturation,
  second,
  splitAt,
  struck,
  sub,
  tapeDelay,
  tremolo,
  velocity,
  voiceLfo,
  wavetable,
  wheel,
  wheelVibrato,
} from '../vocabulary/index.js';

export default [
  // A warm analog poly with a tine on top: it speaks at once, then settles into a glow.
  recipe(
    'First Light',
    analog('saw'),
    detuned(7),
    ladder(1100, { resonance: 0.18, sweep: 2.6, track: 0.6 }),
    amp(3, 4500, 0.42, 650),
    filterEnv(2, 1900, 0.18, 700),
    velocity({ cutoff: 1.6 }),
    wheel({ cutoff: 2, resonance: 0.2 }),
    globalLfo('sine', 0.23, { cutoff: 0.2 }),
    layerB(
      fm(3, [
        op(1, 1),
        op(1, 0.13, struck(3500)),
        op(2, 0.55, struck(2600)),
        op(10, 0.06, struck(700)),
      ]),
      amp(1, 5000, 0, 800),
      velocity({ op2: 0.1, op4: 0.06 }),
      key({ op4: -0.06 }),
      balance(-2)
    ),
    chorus(0.35, { rate: 0.5, depth: 0.4 }),
    tapeDelay(0.17, { feedback: 0.35, tone: 3800, wow: 0.15 }),
    hall(0.22, { decay: 2600 })
  ),
  // Three pairs: the body, a detuned copy of it, and the tine's ping at the 14th harmonic.
  recipe(
    'Velvet Tines',
    fm(3, [
      op(1, 1),
      op(1, 0.15, [1, 6000, 0.35, 600]),
      op(1, 0.45, struck(4000)),
      op(14, 0.05, struck(1000)),
      op(1.003, 0.6),
      op(1, 0.1, [1, 9000, 0.4, 600]),
    ]),
    amp(1, 9000, 0, 260),
    velocity({ op2: 0.15, op4: 0.06 }),
    key({ op2: -0.08, decay: -1 }),
    wheel({ 'tremolo.depth': 0.6, op6: 0.12 }),
    tremolo(1, { rate: 4.2, depth: 0.2, spread: 180 }),
    room(0.16, { decay: 900 })
  ),
  recipe(
    'Chapel Drawbars',
    additive('organ', { shape: 0.67 }),
    second('organ', { octave: 1, shape: 0.32, level: 0.35 }),
    chiff(0.25, 0.7, 25),
    amp(4, 100, 1, 50),
    velocity({ shape: 0.21 }),
    wheel({ 'rotary.speed': 3, shape: 0.2 }),
    rotary(1, { speed: 0.8, drive: 0.15 }),
    room(0.22, { decay: 1300, size: 0.8 })
  ),
  // A reed piano: hollow when touched, barking when hit.
  recipe(
    'Roadhouse Reed',
    wavetable('reed', { shape: 0.3 }),
    lowPass(1300, { drive: 0.35, sweep: 1.4, track: 0.7 }),
    amp(1, 5500, 0, 110),
    filterEnv(1, 1600, 0, 200),
    velocity({ shape: 0.35, cutoff: 1.6 }),
    wheel({ 'tremolo.depth': 0.55, drive: 0.4 }),
    tremolo(1, { rate: 5.6, depth: 0.3 }),
    room(0.12, { decay: 500 })
  ),
  // A narrow pulse through a pickup's band: the wheel is a wah pedal.
  recipe(
    'Funk Lever',
    analog('pulse', { shape: 0.8 }),
    second('pulse', { shape: 0.55, octave: 1, level: 0.3 }),
    lowPass(2200, { resonance: 0.3, sweep: 1.6, track: 0.5 }),
    into(highPass(320)),
    amp(1, 3200, 0, 35),
    filterEnv(1, 450, 0, 60),
    velocity({ cutoff: 2 }),
    wheel({ cutoff: -1.2, resonance: 0.22 }),
    phaser(0.35, { rate: 0.7 }),
    room(0.1, { decay: 350 })
  ),
  // Two ranks of quills, an octave apart.
  recipe(
    'Quill and Ivory',
    analog('pulse', { shape: 0.72 }),
    second('saw', { octave: 1, fine: 3, level: 0.45 }),
    highPass(420, { track: 0.5 }),
    into(lowPass(5000, { sweep: 1.5, track: 0.3 })),
    amp(1, 4200, 0, 220),
    filterEnv(1, 2500, 0, 300),
    velocity({ cutoff2: 1 }),
    key({ decay: -1 }),
    wheel({ cutoff2: -2.2, decay: -1.2 }),
    room(0.24, { decay: 1100, size: 0.7 })
  ),
  // A hammer's thud and a quick first decay; layer B is the slow aftersound of the strings.
  recipe(
    'Felt Upright',
    additive('full', { shape: 0.45 }),
    detuned(1.5),
    chiff(0.5, 0.1, 60),
    lowPass(520, { sweep: 1.8, track: 0.75 }),
    amp(2, 7500, 0, 320),
    filterEnv(1, 3000, 0, 400),
    velocity({ cutoff: 1.8 }),
    key({ decay: -1.4, pan: 0.5 }),
    wheel({ cutoff: 1.6 }),
    layerB(
      additive('full', { octave: 1, fine: 3, shape: 0.25 }),
      lowPass(1300, { sweep: 1, track: 0.6 }),
      amp(12, 11000, 0, 380),
      filterEnv(1, 2500, 0, 400),
      velocity({ cutoff: 1.2 }),
      key({ decay: -1.4 }),
      balance(-14)
    ),
    room(0.25, { decay: 1000, tone: 3500 }),
    aged({ tolerance: 0.15 })
  ),
  // A hard dance piano, doubled an octave up so that it cuts through.
  recipe(
    'Warehouse Piano',
    fm(5, [
      op(1, 1),
      op(1, 0.15, struck(9000)),
      op(3, 0.09, struck(5000)),
      op(1, 0.1, struck(3000)),
      op(7.01, 0.045, struck(1800)),
    ]),
    second('saw', { fine: 4, level: 0.25 }),
    lowPass(3200, { sweep: 1.5, track: 0.5 }),
    into(highPass(150)),
    amp(1, 6000, 0, 240),
    filterEnv(1, 2000, 0, 300),
    velocity({ op2: 0.1, op3: 0.08, cutoff: 1 }),
    wheel({ op5: 0.12, 'plate.mix': 0.2 }),
    layerB(
      wavetable('reed', { octave: 1, shape: 0.5, fine: -4 }),
      lowPass(2400, { sweep: 1.5 }),
      amp(1, 3800, 0, 200),
      filterEnv(1, 900, 0, 200),
      velocity({ cutoff: 2 }),
      pan(0.25),
      balance(-11)
    ),
    chorus(0.25, { rate: 0.3, depth: 0.25 }),
    plate(0.2, { decay: 1500 })
  ),
  // The third-harmonic percussion of a jazz organ, over its three lowest drawbars.
  recipe(
    'Smoky Lounge',
    fm(8, [op(1, 1), op(0.5, 0.6), op(1.5, 0.55), op(3, 0.9, struck(900))]),
    chiff(0.2, 0.6, 18),
    amp(2, 100, 1, 30),
    velocity({ op4: 0.9 }),
    wheel({ 'rotary.speed': 3.1, 'rotary.drive': 0.4 }),
    rotary(1, { speed: 0.75, drive: 0.3, depth: 0.6 }),
    room(0.12, { decay: 600 })
  ),
  recipe(
    'Revival Tent',
    additive('organ', { shape: 0.97 }),
    second('organ', { octave: -1, shape: 0.71, level: 0.45 }),
    ladder(7000, { drive: 0.4 }),
    amp(3, 100, 1, 60),
    velocity({ cutoff: 1.5 }),
    wheel({ 'rotary.speed': -2.8, cutoff: -1.3 }),
    rotary(1, { speed: 6.6, drive: 0.55, depth: 0.8 }),
    plate(0.14, { decay: 1200 }),
    aged({ sag: 0.25 })
  ),
  // A transistor combo organ, with its fast, shallow vibrato.
  recipe(
    'Garage Combo',
    analog('pulse', { shape: 0.15 }),
    second('pulse', { octave: 2, shape: 0.4, level: 0.35 }),
    highPass(380, { resonance: 0.2 }),
    into(lowPass(4200, { resonance: 0.25 })),
    amp(2, 100, 1, 25),
    globalLfo('sine', 6.6, { pitch: 0.14 }),
    velocity({ level2: 0.35 }),
    wheel({ level2: 0.5, cutoff: 1.5 }),
    plate(0.15, { decay: 900, lowCut: 400 }),
    aged({ tolerance: 0.25 })
  ),
  // Principal and mixture ranks; the wheel draws the reeds.
  recipe(
    'Cathedral Plenum',
    additive('organ', { shape: 0.84 }),
    second('full', { octave: 1, semi: 7, shape: 0.45, level: 0.22 }),
    lowPass(7000),
    amp(45, 300, 1, 380),
    velocity({ level2: 0.25 }),
    layerB(
      additive('full', { octave: -1, shape: 0.35 }),
      second('odd', { octave: 2, fine: 3, shape: 0.3, level: 0.4 }),
      amp(80, 300, 1, 450),
      wheel({ shape: 0.55, shape2: 0.3 }),
      balance(-5)
    ),
    hall(0.42, { decay: 5200, size: 1, preDelay: 45 })
  ),
  recipe(
    'Stopped Flute',
    additive('odd', { shape: 0.16 }),
    second('full', { octave: 1, shape: 0, level: 0.18 }),
    chiff(0.55, 0.55, 160),
    lowPass(1300, { resonance: 0.1, track: 0.9 }),
    amp(28, 400, 0.9, 170),
    velocity({ shape: 0.15, cutoff: 0.8 }),
    wheel({ level2: 0.55, globalDepth: 1 }),
    globalLfo('sine', 5.2, { volume: 2.5 }, { depth: 0 }),
    hall(0.25, { decay: 2000, size: 0.6 })
  ),
  // Two free reeds, tuned apart for the musette's beat. The wheel opens the bassoon reed under them.
  recipe(
    'Left Bank Musette',
    wavetable('reed', { shape: 0.75 }),
    detuned(13),
    lowPass(3800, { track: 0.4 }),
    into(highPass(240)),
    amp(35, 300, 0.9, 90),
    velocity({ cutoff: 1.2 }),
    wheel({ cutoff: 0.8 }),
    globalLfo('smoothRandom', 0.9, { volume: 1 }),
    layerB(
      wavetable('reed', { octave: -1, shape: 0.5 }),
      lowPass(1400),
      amp(55, 300, 0.9, 110),
      wheel({ volume: 10, cutoff: 1 }),
      balance(-13)
    ),
    room(0.18, { decay: 650 })
  ),
  recipe(
    'Parlour Harmonium',
    phaseDistortion('square', { shape: 0.7 }),
    second('saw', { octave: -1, fine: 4, shape: 0.75, level: 0.45 }),
    noise(0.05, 0.3),
    lowPass(1700, { resonance: 0.15, track: 0.3 }),
    amp(110, 500, 0.85, 140),
    globalLfo('sine', 0.7, { volume: 1.3, cutoff: 0.2 }),
    velocity({ cutoff: 1.2, attack: -1 }),
    wheel({ cutoff: 1.5 }),
    room(0.25, { decay: 800, tone: 4000 }),
    aged({ tolerance: 0.35, sag: 0.4 })
  ),
  // A tape-replay flute: every note starts a little flat, and the reel wobbles.
  recipe(
    'Tape Loop Flutes',
    wavetable('basic', { shape: 0.4 }),
    noise(0.1, 0.5),
    lowPass(1700, { resonance: 0.3, track: 0.7 }),
    into(highPass(130)),
    amp(45, 600, 0.85, 130),
    modEnv(struck(260), { pitch: -0.35, noise: 0.25 }),
    voiceLfo('sine', 5.1, { volume: 1.4, pitch: 0.06 }),
    velocity({ shape: 0.16 }),
    wheel({ shape: 0.26, cutoff: 0.8 }),
    cassette(1, { wow: 0.55, tone: 5000, age: 0.2 }),
    plate(0.16, { decay: 1400 }),
    aged({ tolerance: 0.4, wear: 0.15 })
  ),
  // The filter overshoots, as a brass section's attack does.
  recipe(
    'Stadium Brass',
    analog('saw'),
    detuned(10),
    lowPass(1000, { resonance: 0.12, sweep: 3, track: 0.5, drive: 0.15 }),
    amp(12, 500, 0.9, 220),
    filterEnv(55, 1500, 0.5, 300),
    modEnv(struck(220), { fine2: -45 }),
    velocity({ cutoff: 1.5 }),
    wheelVibrato(5.6, 22),
    wheel({ cutoff: 1.2 }),
    layerB(
      analog('pulse', { octave: -1, shape: 0.35 }),
      ladder(600, { sweep: 2.4, track: 0.5 }),
      amp(25, 500, 0.9, 220),
      filterEnv(90, 1400, 0.45, 300),
      velocity({ cutoff: 1.2 }),
      balance(-7)
    ),
    chorus(0.3, { rate: 0.7 }),
    plate(0.2, { decay: 1800 }),
    aged({ tolerance: 0.25 })
  ),
  recipe(
    'Sunday Poly',
    analog('pulse', { shape: 0.4 }),
    sub(0.3),
    ladder(1000, { resonance: 0.3, sweep: 1.8, track: 0.6 }),
    amp(4, 2500, 0.6, 420),
    filterEnv(3, 1400, 0.1, 500),
    voiceLfo('triangle', 0.9, { shape: 0.28 }),
    velocity({ cutoff: 1.4 }),
    wheel({ cutoff: 2.2 }),
    chorus(0.5, { rate: 0.5, depth: 0.6, delay: 6 })
  ),
  // A resonant phase-distortion sweep gives each chord a wet "dow".
  recipe(
    'Plastic Soul',
    phaseDistortion('resonant', { shape: 0.14 }),
    second('saw', { shape: 0.35, fine: 5, level: 0.5 }),
    amp(2, 4000, 0.25, 200),
    modEnv([2, 1300, 0, 300], { shape: 0.42, shape2: 0.4 }),
    velocity({ shape: 0.15 }),
    wheel({ shape: 0.35 }),
    chorus(0.35),
    bbdDelay(0.14, { feedback: 0.25 })
  ),
  recipe(
    'Pocket Keyboard',
    phaseDistortion('square', { shape: 0.6 }),
    second('square', { octave: 2, shape: 0.2, level: 0.2 }),
    highPass(330),
    amp(1, 3600, 0, 380),
    modEnv(struck(1200), { shape: 0.3 }),
    velocity({ shape: 0.4 }),
    wheel({ 'bitcrusher.rate': -1.7, level2: 0.4 }),
    bitcrusher(0.6, { bits: 9, rate: 11000, tone: 7000 }),
    room(0.1, { decay: 300, size: 0.2 })
  ),
  recipe(
    'Crystal Ballad',
    fm(6, [
      op(1, 1),
      op(1, 0.1, struck(7000)),
      op(1.004, 0.5),
      op(2, 0.35, struck(5000)),
      op(4, 0.25, struck(3000)),
      op(11, 0.09, struck(2400)),
    ]),
    amp(1, 8000, 0, 600),
    velocity({ op6: 0.09, op2: 0.08 }),
    key({ op6: -0.08 }),
    layerB(
      analog('saw'),
      detuned(9),
      lowPass(800, { track: 0.5 }),
      amp(900, 2000, 1, 900),
      wheel({ cutoff: 2, volume: 5 }),
      balance(-15)
    ),
    chorus(0.45, { rate: 0.8 }),
    hall(0.28, { decay: 3200, tone: 9000 })
  ),
  recipe(
    'Study Break',
    fm(1, [op(1, 1), op(1, 0.12, [1, 3500, 0.35, 400]), op(5, 0.05, struck(300))]),
    chiff(0.2, 0.1, 50),
    lowPass(1500, { track: 0.3 }),
    amp(4, 6000, 0, 200),
    globalLfo('sine', 0.55, { pitch: 0.09 }),
    velocity({ op2: 0.1 }),
    wheel({ op2: 0.14, cutoff: 1 }),
    room(0.2, { tone: 2500 }),
    cassette(1, { wow: 0.6, drive: 0.45, tone: 3200, age: 0.35 }),
    aged({ wear: 0.3 })
  ),
  recipe(
    'Glasshouse Keys',
    wavetable('glass', { shape: 0.3 }),
    second('basic', { shape: 0.2, level: 0.5 }),
    amp(2, 5500, 0.12, 900),
    modEnv(struck(2200), { shape: 0.55 }),
    velocity({ shape: 0.35 }),
    key({ pan: 0.6 }),
    wheel({ shape: 0.4, shape2: 0.4 }),
    multitap(0.2, { time: 500, feedback: 0.2 }),
    plate(0.24, { decay: 2400 })
  ),
  // A short organ chord with a dub echo behind it.
  recipe(
    'Basement Stab',
    fm(7, [
      op(1, 1),
      op(2, 0.08, struck(500)),
      op(3, 0.6, struck(1100)),
      op(2, 0.5),
      op(6, 0.3, struck(300)),
    ]),
    amp(1, 900, 0.3, 90),
    velocity({ op2: 0.09, op5: 0.3 }),
    wheel({ op2: 0.22 }),
    saturation(0.4, { drive: 10 }),
    tapeDelay(0.22, { time: 375, feedback: 0.4, tone: 2500 })
  ),
  // Three splits, each with a bass for the left hand below G3.
  recipe(
    'Corner Trio',
    splitAt(55),
    analog('triangle', { octave: -1 }),
    second('saw', { octave: -1, level: 0.35 }),
    ladder(380, { sweep: 2, track: 0.4 }),
    amp(3, 3200, 0, 90),
    filterEnv(1, 500, 0, 100),
    mono(),
    velocity({ cutoff: 1.2 }),
    balance(-1),
    layerB(
      fm(3, [op(1, 1), op(1, 0.13, [1, 4000, 0.3, 400]), op(4, 0.3, struck(1500)), op(1, 0.05)]),
      amp(1, 6500, 0, 300),
      velocity({ op2: 0.11 }),
      wheel({ op2: 0.14, op3: 0.4 })
    ),
    room(0.2, { decay: 800 })
  ),
  recipe(
    'Pedals and Swell',
    splitAt(55),
    additive('organ', { octave: -1, shape: 0.55 }),
    amp(12, 300, 1, 160),
    mono(),
    velocity({ shape: 0.35 }),
    layerB(
      additive('odd', { shape: 0.45 }),
      second('organ', { octave: 1, shape: 0.6, level: 0.5 }),
      lowPass(2200, { track: 0.5 }),
      amp(20, 300, 1, 140),
      globalLfo('sine', 6.2, { volume: 2, pitch: 0.1 }),
      velocity({ cutoff: 1 }),
      wheel({ cutoff: 2 }),
      balance(-3)
    ),
    hall(0.28, { decay: 2300 })
  ),
  recipe(
    'Night Bus',
    splitAt(55),
    analog('saw', { octave: -1 }),
    second('pulse', { octave: -1, fine: 5, level: 0.5 }),
    ladder(420, { resonance: 0.25, sweep: 2 }),
    amp(2, 800, 0.8, 90),
    filterEnv(1, 700, 0.1, 100),
    legato(40),
    velocity({ cutoff: 1.2 }),
    wheel({ cutoff: 1.5 }),
    layerB(
      phaseDistortion('saw', { shape: 0.4 }),
      detuned(8),
      amp(3, 3000, 0.3, 500),
      modEnv(struck(1400), { shape: 0.45 }),
      velocity({ shape: 0.3 }),
      wheel({ shape: 0.4 }),
      balance(0)
    ),
    phaser(0.3, { rate: 0.25, center: 1400 }),
    bbdDelay(0.16, { time: 375 })
  ),
  // Three strings to a note, none of them agreeing, and tacks in the hammers.
  recipe(
    'Saloon Tacks',
    additive('full', { shape: 0.65 }),
    detuned(12),
    chiff(0.6, 0.9, 25),
    lowPass(1900, { sweep: 2, track: 0.6 }),
    into(highPass(260, { resonance: 0.25 })),
    amp(1, 3600, 0, 160),
    filterEnv(1, 900, 0, 200),
    velocity({ cutoff: 1.8 }),
    key({ decay: -1 }),
    wheel({ fine2: 25, cutoff: 1.2 }),
    room(0.22, { decay: 600, early: 0.8 }),
    aged({ tolerance: 0.35 })
  ),
];
