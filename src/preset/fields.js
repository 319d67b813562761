// The kinds of row that the parameter table is made of.

/** A number that a knob sweeps. `taper` is 'linear' or 'logarithmic'. */
export function continuous(min, max, initial, unit, options) {
  return {
    kind: 'number',
    min,
    max,
    initial,
    unit,
    taper: 'linear',
    integer: false,
    modulatable: true,
    ...options,
  };
}

export function logarithmic(min, max, initial, unit, options) {
  return continuous(min, max, initial, unit, { taper: 'logarithmic', ...options });
}

export function whole(min, max, initial, unit, options) {
  return continuous(min, max, initial, unit, { integer: true, modulatable: false, ...options });
}

export function choice(options, initial = options[0]) {
  return { kind: 'choice', options, initial };
}

export function toggle(initial) {
  return { ...choice([false, true], initial), kind: 'toggle' };
}

/** A list of numbers whose length can change. */
export function series(item, minLength, maxLength, initial) {
  return { kind: 'series', item, minLength, maxLength, initial };
}

export function group(children) {
  return { kind: 'group', children };
}

export function list(length, makeItem) {
  return { kind: 'list', children: Array.from({ length }, (_, index) => makeItem(index)) };
}

/** Maps a group's or a list's children into an object or an array. */
export function mapChildren(field, transform) {
  if (field.kind === 'list') return field.children.map(transform);
  return Object.fromEntries(
    Object.entries(field.children).map(([key, child]) => [key, transform(child, key)])
  );
}

/** Every field under `field`, branches included, as [dotted path, field]. */
export function flattenFields(field, prefix = '') {
  return Object.entries(field.children ?? {}).flatMap(([key, child]) => [
    [prefix + key, child],
    ...flattenFields(child, `${prefix}${key}.`),
  ]);
}

export function initialValue(field) {
  if (field.children) return mapChildren(field, initialValue);
  return field.kind === 'series' ? [...field.initial] : field.initial;
}
