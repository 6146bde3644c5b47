import { toNumber } from '@/math/bigQuotient';
import { getModulus, subtractComplex, type Complex } from '@/math/complex/complexNumber';
import { parseExpression } from '@/math/expression/parseExpression';
import { InputError } from '@/math/InputError';
import { mergePoles } from '@/math/laplace/partialFractions';
import { toRationalFunction } from '@/math/laplace/rationalFunction';
import type { ExactPolynomial } from '@/math/polynomial/exactPolynomial';
import { findPolynomialRoots } from '@/math/polynomial/polynomialRoots';
import { listIndices } from '@/math/scalars';
import { computeMean } from '@/math/statistics/leastSquares';
import { formatPower } from '@/math/unicodeScripts';

import { formatTerms } from '../../parts/formatSum';
import {
  IMPROPER_MESSAGE,
  listPoles,
  MAX_POLE_COUNT,
  POLE_LIMIT_MESSAGE,
  type Transform,
} from './transformProblem';

/** Rounding an irrational coefficient splits a double root by less than this share of its size. */
const SPLIT_TOLERANCE = 3e-7;

/** Lists the roots with their repeats, so that s² + 2√2·s + 2 has −√2 twice. */
function listRoots(polynomial: ExactPolynomial): Complex[] {
  const roots = findPolynomialRoots(polynomial).flatMap((root) =>
    listIndices(root.multiplicity).map(() => root),
  );
  return roots.map((root) => {
    const tolerance = SPLIT_TOLERANCE * getModulus(root);
    const cluster = roots.filter((other) => getModulus(subtractComplex(other, root)) <= tolerance);
    return {
      re: computeMean(cluster.map(({ re }) => re)),
      im: computeMean(cluster.map(({ im }) => im)),
    };
  });
}

/** Writes the quotient over a monic denominator that is given by its poles. */
export function factorDenominator(
  numerator: ExactPolynomial,
  denominator: ExactPolynomial,
): Transform {
  const upperRoots = listRoots(denominator).filter(({ im }) => im >= 0);
  return {
    numerator: numerator.map((coefficient) => toNumber(coefficient.div(denominator[0]))),
    poles: upperRoots.map(({ re, im }) => (im === 0 ? { re } : { re, im })),
  };
}

/** Throws an InputError unless `source` is a proper rational function of s. */
export function parseTransform(source: string): Transform {
  const { numerator, denominator } = toRationalFunction(parseExpression(source, ['s']), 's');
  if (numerator.length === 0) {
    throw new InputError('F(s) = 0 has no poles to show');
  }
  if (numerator.length >= denominator.length) {
    throw new InputError(IMPROPER_MESSAGE);
  }
  if (denominator.length - 1 > MAX_POLE_COUNT) {
    throw new InputError(POLE_LIMIT_MESSAGE);
  }
  return factorDenominator(numerator, denominator);
}

/** Brackets the polynomial if it has several terms. */
function formatPolynomial(coefficients: number[], significantDigits: number): string {
  const terms = coefficients.map((coefficient, index) => ({
    coefficient,
    factor: formatPower('s', coefficients.length - 1 - index),
  }));
  const text = formatTerms(terms, significantDigits);
  return coefficients.filter((coefficient) => coefficient !== 0).length > 1 ? `(${text})` : text;
}

function listFactorCoefficients({ re, im }: Complex): number[] {
  return im === 0 ? [1, -re] : [1, -2 * re, re * re + im * im];
}

export function formatTransform(transform: Transform, significantDigits: number): string {
  const upperPoles = mergePoles(listPoles(transform)).filter(({ im }) => im >= 0);
  const factors = upperPoles.map((pole) =>
    formatPower(
      formatPolynomial(listFactorCoefficients(pole), significantDigits),
      pole.multiplicity,
    ),
  );
  const denominator = factors.length === 1 ? factors[0] : `(${factors.join('')})`;
  return `${formatPolynomial(transform.numerator, significantDigits)}/${denominator}`;
}
