import { compile } from 'mathjs';

export const VORTEX = ['-y/(x^2+y^2)', 'x/(x^2+y^2)'];
export const INVERSE_SQUARE = ['x', 'y', 'z'].map((name) => `${name}/(x^2+y^2+z^2)^1.5`);

/** Compiles `source` with mathjs, independently of the app's parser. */
export function compileFormula(source) {
  const formula = compile(source);
  return (x, y, z = 0) => formula.evaluate({ x, y, z });
}
