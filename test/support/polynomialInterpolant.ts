import { lusolve } from 'mathjs';

import { sumBy } from './enumeration';

/** Solves the Vandermonde system. Coefficients are in order of increasing power. */
export function findInterpolantCoefficients(nodes, values) {
  const vandermondeMatrix = nodes.map((node) => nodes.map((_, power) => node ** power));
  return lusolve(vandermondeMatrix, values).flat();
}

/** Returns the polynomial function of least degree that takes `values` at `nodes`. */
export function createInterpolant(nodes, values) {
  const coefficients = findInterpolantCoefficients(nodes, values);
  return (x) => sumBy(coefficients, (coefficient, power) => coefficient * x ** power);
}
