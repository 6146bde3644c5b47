import type Fraction from 'fraction.js';

import { toNumber } from '../bigQuotient';
import { toFraction } from '../exactFraction';
import { addDenoised } from '../expression/denoisedArithmetic';
import { ZERO } from '../optimize/exactValues';
import { trimLeadingZeros, type ExactPolynomial } from '../polynomial/exactPolynomial';
import type { InterpolationNode } from './interpolants';

export interface ExactInterpolant {
  /** `differences[k][i]` is f[xᵢ, …, xᵢ₊ₖ], so `differences[k][0]` is Newton's coefficient aₖ. */
  differences: Fraction[][];
  polynomial: ExactPolynomial;
}

function buildDifferenceTable(xs: Fraction[], ys: Fraction[]): Fraction[][] {
  const differences = [ys];
  for (let order = 1; order < xs.length; order += 1) {
    const previous = differences[order - 1];
    const column = previous.slice(1).map((difference, index) => {
      const span = xs[index + order].sub(xs[index]);
      // A node such as π/3 is rounded, which must not raise the degree.
      const isRoundingError = addDenoised(toNumber(difference), -toNumber(previous[index])) === 0;
      return isRoundingError ? ZERO : difference.sub(previous[index]).div(span);
    });
    differences.push(column);
  }
  return differences;
}

/** Expands a₀ + (x − x₀)(a₁ + (x − x₁)(…)) from the innermost bracket outwards. */
function expandNewtonForm(xs: Fraction[], differences: Fraction[][]): ExactPolynomial {
  let polynomial: ExactPolynomial = [];
  for (let order = xs.length - 1; order >= 0; order -= 1) {
    const inner = polynomial;
    polynomial = [...inner, differences[order][0]].map((coefficient, index) =>
      index === 0 ? coefficient : coefficient.sub(inner[index - 1].mul(xs[order])),
    );
  }
  return trimLeadingZeros(polynomial);
}

export function interpolateExactly(nodes: InterpolationNode[]): ExactInterpolant {
  const xs = nodes.map((node) => toFraction(node.x));
  const ys = nodes.map((node) => toFraction(node.y));
  const differences = buildDifferenceTable(xs, ys);
  return { differences, polynomial: expandNewtonForm(xs, differences) };
}
