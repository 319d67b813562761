// A drawing for each effect: a line from x = 0 to 1, with heights from −1 to 1.

const { abs, cos, exp, floor, PI, round, sin, tanh } = Math;

const wave = (cycles) => sin(2 * PI * cycles);
const hump = (x, center, width) => exp(-(((x - center) / width) ** 2));
const rough = (x) => 0.6 * wave(23 * x) + 0.4 * wave(37.3 * x);
const tail = (x, start, rate) => (x < start ? 0 : exp(-rate * (x - start)));
const bursts = (x, starts, kept, cycles = 30) =>
  starts.reduce((sum, start, index) => sum + kept ** index * hump(x, start, 0.035), 0) *
  wave(cycles * x);

export const EMBLEMS = {
  empty: () => 0,
  chorus: (x) => 0.5 * (wave(7 * x) + wave(9 * x)),
  ensemble: (x) => (wave(9 * x) + wave(11 * x + 0.2) + wave(14 * x + 0.6)) / 3,
  flanger: (x) => 2 * abs(wave(0.25 + 0.5 * x + 3 * x ** 3)) - 1,
  phaser: (x) => 0.8 - 1.8 * (hump(x, 0.22, 0.05) + hump(x, 0.5, 0.05) + hump(x, 0.78, 0.05)),
  rotary: (x) => wave(11 * x + 0.5 * wave(2 * x)) * (0.7 + 0.3 * cos(4 * PI * x)),
  tremolo: (x) => wave(21 * x) * (0.55 - 0.45 * cos(6 * PI * x)),
  ringMod: (x) => wave(17 * x) * wave(2 * x),
  stereo: (x) => wave(12 * x) * (0.1 + 0.9 * x),
  tapeDelay: (x) => bursts(x, [0.08, 0.36, 0.64, 0.92], 0.62),
  bbdDelay: (x) => bursts(x, [0.08, 0.25, 0.42, 0.59, 0.76, 0.93], 0.7, 30 - 11 * x),
  multitap: (x) => bursts(x, [0.08, 0.42, 0.64, 0.8, 0.92], 0.82),
  reverseEcho: (x) => wave(27 * x) * ((3 * x) % 1) ** 2 * 0.72 ** floor(3 * x),
  pitchEcho: (x) => bursts(x, [0.1, 0.37, 0.64, 0.91], 0.78, 14 + 16 * x),
  hall: (x) => rough(x) * tanh(9 * x) * 1.4 * exp(-2.4 * x),
  plate: (x) => rough(1.3 * x) * tail(x, 0.02, 2.8),
  room: (x) => bursts(x, [0.06, 0.18], 0.7) + 0.55 * rough(x) * tail(x, 0.26, 5),
  shimmer: (x) => wave(6 * x + 17 * x * x) * tanh(12 * x) * exp(-0.9 * x),
  dreamCloud: (x) => rough(x) * (0.7 * hump(x, 0.3, 0.17) + hump(x, 0.66, 0.22)),
  cassette: (x) => 0.85 * tanh(1.6 * wave(4 * x + 0.2 * wave(x))) + 0.1 * rough(x),
  bitcrusher: (x) => round(3 * wave(floor(24 * x) / 12)) / 3,
  saturation: (x) => tanh(4 * wave(3 * x)),
  resonator: (x) => wave(13 * x) * tail(x, 0, 2.2),
};
