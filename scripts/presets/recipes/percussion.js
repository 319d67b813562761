import {
  additive,
  amp,
  analog,
  balance,
  bandPass,
  bbdDelay,
  bitcrusher,
  chiff,
  filterEnv,
  fm,
  fromFilterEnv,
  hall,
  highPass,
  into,
  key,
  ladder,
  layerB,
  lowPass,
  modEnv,
  mono,
  multitap,
  noise,
  onlyNoise,
  op,
  phaseDistortion,
  plate,
  recipe,
  room,
  saturation,
  second,
  splitAt,
  stereo,
  struck,
  tapeDelay,
  velocity,
  voiceLfo,
  wavetable,
  wheel,
} from '../vocabulary/index.js';

// A drum rings on after its key lifts, so its decay and its release are the same.
const hit = (ms) => amp(...struck(ms));

export default [
  // A falling sine for the chest, and the beater's knock for small speakers.
  recipe(
    'Club Kick',
    analog('sine', { octave: -2, semi: -3, level: 1 }),
    hit(750),
    modEnv(struck(150), { pitch: 24 }),
    lowPass(7000, { drive: 0.4 }),
    mono(),
    velocity({ drive: 0.4, cutoff: 2 }),
    wheel({ drive: 0.5, decay: 1, release: 1 }),
    layerB(
      analog('pulse', { semi: 5 }),
      noise(0.6, 0.85),
      bandPass(1300, { sweep: 1.5 }),
      hit(70),
      filterEnv(...struck(25)),
      mono(),
      balance(-3)
    ),
    room(0.07, { decay: 400 })
  ),
  recipe(
    'Long Boom',
    analog('sine', { octave: -2, semi: -5, level: 1 }),
    hit(3200),
    modEnv(struck(70), { pitch: 17 }),
    mono(),
    velocity({ decay: 1, release: 1 }),
    wheel({ 'saturation.drive': 10 }),
    layerB(
      analog('triangle', { semi: -5, shape: 0.5 }),
      hit(900),
      modEnv(struck(70), { pitch: 17 }),
      mono(),
      balance(-9)
    ),
    saturation(0.8, { drive: 25, bias: 0.55, tone: 2600, output: 2 })
  ),
  // Two tuned heads and the rattle of the wires.
  recipe(
    'Machine Snare',
    analog('triangle', { semi: -6 }),
    second('sine', { semi: 4, level: 0.45 }),
    hit(300),
    mono(),
    modEnv(struck(60), { pitch: 7 }),
    layerB(
      onlyNoise(0.95),
      highPass(1300),
      into(lowPass(7000)),
      hit(480),
      mono(),
      velocity({ cutoff2: 1.5, decay: 0.8, release: 0.8 }),
      wheel({ cutoff: 1.2, decay: 1.2, release: 1.2 }),
      balance(-1)
    ),
    plate(0.14, { decay: 900 })
  ),
  recipe(
    'Arena Snare',
    analog('triangle', { semi: -9 }),
    noise(0.85, 0.7),
    lowPass(3200, { sweep: 1.6, drive: 0.5 }),
    hit(520),
    mono(),
    filterEnv(1, 300, 0, 300),
    modEnv(struck(110), { pitch: 9 }),
    velocity({ cutoff: 1.5 }),
    wheel({ noiseColor: 0.3, cutoff: 1.3, level: -0.5 }),
    plate(0.45, { decay: 2600, preDelay: 18 }),
    saturation(0.4, { drive: 16 })
  ),
  // A falling saw chops the first 40 ms into several hands.
  recipe(
    'Crowd Clap',
    onlyNoise(0.7),
    bandPass(1150, { resonance: 0.3, drive: 0.5 }),
    amp(1, 480, 0, 480),
    mono(),
    voiceLfo('saw', 50, { volume: -9 }, { depth: 0 }),
    modEnv(struck(220), { lfoDepth: 1 }),
    velocity({ cutoff: 0.7 }),
    wheel({ cutoff: 1 }),
    multitap(0.3, { time: 80, feedback: 0 }),
    room(0.3, { decay: 1300 })
  ),
  // Clashing ratios make the metal, and a high-pass keeps only its sizzle.
  recipe(
    'Tight Hat',
    fm(3, [op(7.3, 1), op(10.4, 0.6), op(11.9, 1), op(16.1, 0.5)], { feedback: 0.8 }),
    noise(0.3, 1),
    highPass(7000, { resonance: 0.2 }),
    hit(220),
    mono(),
    velocity({ decay: 1.2, release: 1.2, cutoff: -0.4 }),
    wheel({ decay: 1.6, release: 1.6 }),
    bbdDelay(0.2, { time: 250, feedback: 0.3, depth: 0 }),
    room(0.12, { decay: 500, tone: 14000 })
  ),
  recipe(
    'Sizzle Crash',
    fm(2, [op(3.1, 1), op(4.47, 0.5), op(6.83, 0.45), op(5.39, 1), op(7.71, 0.55), op(1.93, 0.5)], {
      feedback: 0.9,
    }),
    noise(0.35, 1),
    highPass(3200, { sweep: -1.5 }),
    into(lowPass(7500, { sweep: 1.3 })),
    hit(3600),
    mono(),
    filterEnv(1, 1800, 0, 1800),
    velocity({ cutoff2: 1.2 }),
    wheel({ cutoff: 1.2, attack: 8 }),
    stereo(1),
    plate(0.2)
  ),
  recipe(
    'Disco Tom',
    analog('triangle', { octave: -1 }),
    noise(0.1, 0.6),
    lowPass(1400, { sweep: 2 }),
    hit(1200),
    mono(),
    filterEnv(1, 90, 0, 90),
    modEnv(struck(1300), { pitch: 13 }),
    key({ pan: 1 }),
    velocity({ cutoff: 2 }),
    wheel({ noise: 0.5, cutoff: 1 }),
    room(0.22, { decay: 900 })
  ),
  recipe(
    'Thunder Taiko',
    fm(
      7,
      [
        op(1, 1),
        op(1.59, 0.2, struck(300)),
        op(1.59, 0.5, struck(700)),
        op(2.14, 0.4, struck(500)),
        op(2.65, 0.3, struck(350)),
      ],
      { octave: -2, semi: 3 }
    ),
    noise(0, 0.25),
    hit(1500),
    mono(),
    modEnv(struck(170), { pitch: 4, noise: 0.7 }),
    velocity({ op2: 0.22 }),
    wheel({ noiseColor: 0.5, op2: 0.3 }),
    layerB(
      onlyNoise(0.6),
      bandPass(620, { resonance: 0.4, drive: 0.4 }),
      hit(330),
      mono(),
      velocity({ cutoff: 1 }),
      balance(-1)
    ),
    hall(0.36, { decay: 2800, tone: 3000 })
  ),
  recipe(
    'Hand Conga',
    phaseDistortion('saw', { shape: 0.05, semi: -2 }),
    second('saw', { semi: 6, fine: 20, level: 0.2 }),
    noise(0, 0.6),
    hit(480),
    mono(),
    modEnv(struck(38), { pitch: 4, shape: 0.6, noise: 0.45 }),
    velocity({ level2: 0.24 }),
    wheel({ decay: -1.3, release: -1.3, shape: 0.5 }),
    room(0.2, { decay: 600 }),
    tapeDelay(0.16, { time: 375, feedback: 0.25 })
  ),
  // Two squares a little under a fifth apart.
  recipe(
    'Tin Cowbell',
    analog('pulse', { octave: 1, semi: 1 }),
    second('pulse', { octave: 1, semi: 8, fine: -30, level: 0.8 }),
    bandPass(1000, { resonance: 0.3, sweep: 1 }),
    hit(900),
    mono(),
    filterEnv(1, 110, 0, 110),
    fromFilterEnv({ volume: 8 }),
    velocity({ cutoff: 1 }),
    wheel({ cutoff: 1.4 }),
    plate(0.16, { decay: 1200 })
  ),
  recipe(
    'Dub Rim',
    wavetable('metallic', { shape: 0.05, semi: 9 }),
    chiff(0.5, 0.8, 12),
    highPass(400, { drive: 0.6 }),
    hit(95),
    mono(),
    velocity({ shape: 0.06, cutoff: -1 }),
    wheel({ shape: 0.6, 'tapeDelay.tone': 1.3 }),
    tapeDelay(0.42, { time: 375, feedback: 0.62, tone: 2800, wow: 0.5 }),
    plate(0.16, { decay: 1600 })
  ),
  recipe(
    'Temple Block',
    additive('odd', { octave: 1, semi: 7, shape: 0.1 }),
    chiff(0.5, 0.6, 10),
    bandPass(800, { resonance: 0.35, track: 1 }),
    hit(190),
    mono(),
    filterEnv(1, 25, 0, 25),
    fromFilterEnv({ pitch: 2, shape: 0.36 }),
    velocity({ resonance: -0.4 }),
    wheel({ decay: 1.6, release: 1.6, shape: 0.23 }),
    hall(0.28, { decay: 2200, preDelay: 40 })
  ),
  // It keeps shaking, in sixteenths, for as long as the key is down.
  recipe(
    'Seed Shaker',
    onlyNoise(1),
    bandPass(6200, { resonance: 0.3 }),
    into(highPass(3000)),
    amp(12, 400, 1, 130),
    mono(),
    voiceLfo(
      [1, 0, -0.8, -1, 0.1, -0.5, -1, -1, 0.6, -0.2, -0.9, -1, 0.3, -0.3, -0.8, -0.4],
      '1/4',
      { volume: 13, cutoff: 0.25 }
    ),
    velocity({ cutoff: 0.7 }),
    wheel({ cutoff: -1.2, cutoff2: -1.2 }),
    room(0.14, { decay: 400, tone: 12000 })
  ),
  recipe(
    'Ray Gun',
    analog('saw', { level: 0.15 }),
    ladder(150, { resonance: 1, sweep: 5.8, track: 0.6 }),
    hit(520),
    filterEnv(1, 420, 0, 420),
    velocity({ filterDecay: 1 }),
    wheel({ filterDecay: 1.5, decay: 1, release: 1 }),
    mono(),
    tapeDelay(0.3, { time: 250, feedback: 0.4 })
  ),
  // A kit on two halves of the keyboard: a kick below C4 and a snare from there up.
  recipe(
    'Pocket Kit',
    splitAt(60),
    analog('triangle', { octave: -1, semi: -3, level: 1 }),
    hit(380),
    modEnv(struck(110), { pitch: 22 }),
    mono(),
    wheel({ decay: 1, release: 1 }),
    balance(-5),
    layerB(
      analog('pulse', { semi: -3, level: 0.4 }),
      noise(1, 0.7),
      bandPass(1700, { track: 1, sweep: -1.5, drive: 0.6 }),
      hit(420),
      mono(),
      filterEnv(1, 80, 0, 80),
      modEnv(struck(50), { pitch: 12 }),
      velocity({ cutoff: 1 }),
      wheel({ decay: 1.5, release: 1.5 })
    ),
    saturation(0.7, { drive: 14, output: 4 }),
    bitcrusher(0.8, { bits: 6, rate: 7000 }),
    multitap(0.12, { time: 250, feedback: 0.1 })
  ),
];
