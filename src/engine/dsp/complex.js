// Just enough complex arithmetic to write the filters' transfer functions for the displays.

export const complex = (real, imaginary = 0) => ({ real, imaginary });

export const add = (a, b) => complex(a.real + b.real, a.imaginary + b.imaginary);

export const multiply = (a, b) =>
  complex(a.real * b.real - a.imaginary * b.imaginary, a.real * b.imaginary + a.imaginary * b.real);

export function divide(a, b) {
  const power = b.real ** 2 + b.imaginary ** 2;
  return multiply(a, complex(b.real / power, -b.imaginary / power));
}

/** A polynomial in `s`, with its highest power's coefficient first. */
export const polynomial = (coefficients, s) =>
  coefficients.reduce(
    (sum, coefficient) => add(multiply(sum, s), complex(coefficient)),
    complex(0)
  );
