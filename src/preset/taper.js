export function clamp(value, min, max) {
  return value < min ? min : value > max ? max : value;
}

/** Where a logarithmic range starts. Times reach down to 0, and are tapered from 1 ms. */
export function taperFloor(field) {
  return field.min > 0 ? field.min : 1;
}

/**
 * Turns a row's values into positions from 0 to 1, and back. Both are fields, because on the audio
 * thread V8 would allocate for a number that is passed through a call.
 */
export class Taper {
  constructor(field) {
    this.isLogarithmic = field.taper === 'logarithmic';
    this.min = field.min;
    this.max = field.max;
    this.floor = this.isLogarithmic ? taperFloor(field) : field.min;
    this.span = this.isLogarithmic ? Math.log(field.max / this.floor) : field.max - field.min;
    this.position = 0;
    this.value = field.min;
  }

  findPosition() {
    const { value, floor } = this;
    this.position =
      (this.isLogarithmic ? Math.log(Math.max(value, floor) / floor) : value - floor) / this.span;
  }

  findValue() {
    const { position } = this;
    if (position <= 0) this.value = this.min;
    else if (position >= 1) this.value = this.max;
    else if (this.isLogarithmic) this.value = this.floor * Math.exp(position * this.span);
    else this.value = this.floor + position * this.span;
  }
}

/** A value's position in its row's range, from 0 to 1. */
export function toNormalized(field, value) {
  const taper = new Taper(field);
  taper.value = value;
  taper.findPosition();
  return taper.position;
}

export function fromNormalized(field, position) {
  const taper = new Taper(field);
  taper.position = position;
  taper.findValue();
  return field.integer ? Math.round(taper.value) : taper.value;
}
