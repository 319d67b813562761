/** Makes one DSP object carry on exactly as another of its class would, with no new objects. */
export function copyState(target, source) {
  for (const name in source) {
    const value = source[name];
    const held = target[name];
    if (value === held) continue;
    if (ArrayBuffer.isView(value)) held.set(value);
    else if (typeof value === 'object') copyState(held, value);
    else target[name] = value;
  }
}
