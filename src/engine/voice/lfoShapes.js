// Each shape sets `lfo.raw`, from −1 to 1, given `lfo.cycle` (a count) and `lfo.fraction` (0–1).
// They read and write fields because V8 allocates for a number passed through such a call.

/** The same cycle always gives the same value, so a synced LFO repeats with the host's loop. */
function hashCycle(cycle, seed) {
  let bits = Math.imul(cycle ^ seed, 0x9e3779b1) + seed;
  bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
  return Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35) >> 8;
}

const HASH_SCALE = 2 ** -23;

export const LFO_SHAPERS = {
  sine(lfo) {
    lfo.raw = Math.sin(2 * Math.PI * lfo.fraction);
  },
  triangle(lfo) {
    const fromTrough = lfo.fraction < 0.75 ? lfo.fraction + 0.25 : lfo.fraction - 0.75;
    lfo.raw = 1 - Math.abs(4 * fromTrough - 2);
  },
  saw(lfo) {
    lfo.raw = 2 * lfo.fraction - 1;
  },
  square(lfo) {
    lfo.raw = lfo.fraction < 0.5 ? 1 : -1;
  },
  sampleHold(lfo) {
    lfo.raw = hashCycle(lfo.cycle, lfo.seed) * HASH_SCALE;
  },
  smoothRandom(lfo) {
    const from = hashCycle(lfo.cycle, lfo.seed);
    const to = hashCycle(lfo.cycle + 1, lfo.seed);
    const eased = lfo.fraction * lfo.fraction * (3 - 2 * lfo.fraction);
    lfo.raw = (from + (to - from) * eased) * HASH_SCALE;
  },
  stepped(lfo, steps) {
    lfo.raw = steps[Math.min(steps.length - 1, Math.floor(lfo.fraction * steps.length))];
  },
};

const RANDOM_CYCLES_SHOWN = 8;

/** How many cycles the picture of a shape holds. */
export const countCyclesShown = (shape) =>
  shape === 'sampleHold' || shape === 'smoothRandom' ? RANDOM_CYCLES_SHOWN : 1;

/** A picture of a preset's LFO: one cycle from its start phase, or several of a random shape. */
export function lfoOutline({ shape, steps, phase, seed = 7 }, points) {
  const cycles = countCyclesShown(shape);
  return Array.from({ length: points }, (_, point) => {
    const position = (cycles * point) / points + phase / 360;
    const probe = { cycle: Math.floor(position), fraction: position % 1, seed, raw: 0 };
    LFO_SHAPERS[shape](probe, steps);
    return probe.raw;
  });
}
