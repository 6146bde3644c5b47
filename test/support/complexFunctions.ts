import { abs, add, compile, complex, divide, multiply, pow, subtract } from 'mathjs';

import { integrateOverCircle } from './numerics';

/** Compiles a mathjs `expression` in the variable z to a function. */
export function compileComplexFunction(expression) {
  const compiledExpression = compile(expression);
  return (z) => compiledExpression.evaluate({ z });
}

/** Sums the residues of `f` inside a circle, by numerical integration round it. */
export function sumResidues(f, center, radius, nodeCount) {
  return divide(integrateOverCircle(f, center, radius, nodeCount), complex(0, 2 * Math.PI));
}

/** Returns the coefficient of z^`exponent` in the Laurent series of `f` valid at |z| = `radius`. */
export function computeLaurentCoefficient(f, exponent, radius, nodeCount) {
  return sumResidues((z) => multiply(f(z), pow(z, -exponent - 1)), 0, radius, nodeCount);
}

/** Compares the real and imaginary difference quotients of `f` at the mathjs complex number `z`. */
export function satisfiesCauchyRiemann(f, z) {
  const [realQuotient, imaginaryQuotient] = [complex(1e-6, 0), complex(0, 1e-6)].map((step) =>
    divide(subtract(f(add(z, step)), f(z)), step),
  );
  return abs(subtract(realQuotient, imaginaryQuotient)) < 1e-4;
}
