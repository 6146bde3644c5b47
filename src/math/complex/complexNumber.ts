export interface Complex {
  re: number;
  im: number;
}

export function createComplex(re: number, im = 0): Complex {
  'worklet';
  return { re, im };
}

export function createFromPolar(modulus: number, argument: number): Complex {
  'worklet';
  return { re: modulus * Math.cos(argument), im: modulus * Math.sin(argument) };
}

export function getModulus(z: Complex): number {
  'worklet';
  return Math.hypot(z.re, z.im);
}

/** Returns the principal argument, in (−π, π]. An imaginary part of −0 counts as 0. */
export function getArgument(z: Complex): number {
  'worklet';
  return Math.atan2(z.im === 0 ? 0 : z.im, z.re);
}

export function isFiniteComplex(z: Complex): boolean {
  'worklet';
  return Number.isFinite(z.re) && Number.isFinite(z.im);
}

export function conjugateComplex(z: Complex): Complex {
  'worklet';
  return { re: z.re, im: -z.im };
}

export function scaleComplex(z: Complex, factor: number): Complex {
  'worklet';
  return { re: z.re * factor, im: z.im * factor };
}

export function addComplex(left: Complex, right: Complex): Complex {
  'worklet';
  return { re: left.re + right.re, im: left.im + right.im };
}

export function subtractComplex(left: Complex, right: Complex): Complex {
  'worklet';
  return { re: left.re - right.re, im: left.im - right.im };
}

export function multiplyComplex(left: Complex, right: Complex): Complex {
  'worklet';
  return {
    re: left.re * right.re - left.im * right.im,
    im: left.re * right.im + left.im * right.re,
  };
}

/** Both parts of the result are NaN if `divisor` is 0. */
export function divideComplex(dividend: Complex, divisor: Complex): Complex {
  'worklet';
  // Normalizing `divisor` keeps its squared modulus from overflowing or underflowing.
  const scale = Math.abs(divisor.re) + Math.abs(divisor.im);
  const re = divisor.re / scale;
  const im = divisor.im / scale;
  const denominator = re * divisor.re + im * divisor.im;
  return {
    re: (dividend.re * re + dividend.im * im) / denominator,
    im: (dividend.im * re - dividend.re * im) / denominator,
  };
}

/** Uses repeated squaring, so that i² is exactly −1. `exponent` may be negative. */
export function raiseToIntegerPower(base: Complex, exponent: number): Complex {
  'worklet';
  let power = { re: 1, im: 0 };
  let square = base;
  let remaining = Math.abs(exponent);
  while (remaining > 0) {
    const bit = remaining % 2;
    remaining = (remaining - bit) / 2;
    power = bit === 1 ? multiplyComplex(power, square) : power;
    square = remaining > 0 ? multiplyComplex(square, square) : square;
  }
  return exponent < 0 ? divideComplex(createComplex(1), power) : power;
}
