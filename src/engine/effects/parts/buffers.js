// Plain loops: at these lengths they beat the typed arrays' own methods, and make no views.

export function silence(buffer, from, to) {
  for (let i = from; i < to; i++) buffer[i] = 0;
}

export function copy(source, target, from, to) {
  for (let i = from; i < to; i++) target[i] = source[i];
}

/** Multiplies `buffer` by a PeriodRamp. */
export function amplify(buffer, gain, from, to) {
  const { start, step } = gain;
  for (let i = from; i < to; i++) buffer[i] *= start + step * i;
}

/** Adds `source`, multiplied by a PeriodRamp, to `target`. */
export function mixInto(source, target, gain, from, to) {
  const { start, step } = gain;
  for (let i = from; i < to; i++) target[i] += (start + step * i) * source[i];
}
