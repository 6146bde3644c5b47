import type { FunctionName } from './expressionTree';

const MAX_ROOT_DEGREE = 99;

/** Like Math.pow, but an odd root of a negative `base` is real: (-27)^(1/3) is -3. */
export function raiseToPower(base: number, exponent: number): number {
  'worklet';
  if (base >= 0 || (base < 0 && exponent % 1 === 0)) {
    return base ** exponent;
  }
  for (let degree = 3; base < 0 && degree <= MAX_ROOT_DEGREE; degree += 1) {
    const numerator = Math.round(exponent * degree);
    if (Math.abs(exponent * degree - numerator) < 1e-12) {
      const sign = numerator % 2 === 0 ? 1 : -1;
      return degree % 2 === 1 ? sign * (-base) ** exponent : NaN;
    }
  }
  return NaN;
}

// A switch, because a captured table of Math functions cannot be copied to the UI thread.
export function getRealFunction(name: FunctionName): (x: number) => number {
  'worklet';
  switch (name) {
    case 'ln':
      return Math.log;
    case 'log':
      return Math.log10;
    default:
      return Math[name];
  }
}
