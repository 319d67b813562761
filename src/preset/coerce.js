import { mapChildren } from './fields.js';
import { clamp } from './taper.js';

const isNumber = (value) => typeof value === 'number' && !Number.isNaN(value);

/**
 * The nearest valid value for a field, as a fresh copy. Numbers are clamped, and whatever is
 * missing or of the wrong kind keeps its `current` value.
 */
export function coerceValue(field, value, current) {
  if (field.children) return coerceBranch(field, value, current);
  if (field.kind === 'series') return coerceSeries(field, value, current);
  if (field.options) {
    // The table's own string: V8 drops compiled code that meets a copy, as a message carries.
    const index = field.options.indexOf(value);
    return index < 0 ? current : field.options[index];
  }
  if (value === null && field.nullable) return null;
  if (!isNumber(value)) return current;
  return clamp(field.integer ? Math.round(value) : value, field.min, field.max);
}

// These stand apart because a function that holds a closure allocates at every call.
function coerceBranch(field, value, current) {
  return mapChildren(field, (child, key) => coerceValue(child, value?.[key], current[key]));
}

function coerceSeries(field, value, current) {
  const usable = Array.isArray(value) && value.length >= field.minLength;
  return Array.from((usable ? value : current).slice(0, field.maxLength), (item, index) =>
    coerceValue(field.item, item, current[index] ?? field.item.initial)
  );
}
