import Fraction from 'fraction.js';

/** Coefficients from the highest power down: [1, 0, −2] is x² − 2. The zero polynomial is []. */
export type ExactPolynomial = Fraction[];

interface PolynomialDivision {
  quotient: ExactPolynomial;
  remainder: ExactPolynomial;
}

interface SquareFreeFactor {
  /** Monic, with simple roots only. */
  factor: ExactPolynomial;
  multiplicity: number;
}

export function trimLeadingZeros(polynomial: ExactPolynomial): ExactPolynomial {
  const leadingIndex = polynomial.findIndex((coefficient) => !coefficient.equals(0));
  return leadingIndex < 0 ? [] : polynomial.slice(leadingIndex);
}

export function evaluatePolynomial(polynomial: ExactPolynomial, x: Fraction): Fraction {
  return polynomial.reduce((value, coefficient) => value.mul(x).add(coefficient), new Fraction(0));
}

export function differentiatePolynomial(polynomial: ExactPolynomial): ExactPolynomial {
  const degree = polynomial.length - 1;
  return polynomial.slice(0, -1).map((coefficient, index) => coefficient.mul(degree - index));
}

/** The leading coefficient of `divisor` must be non-zero. */
export function dividePolynomials(
  dividend: ExactPolynomial,
  divisor: ExactPolynomial,
): PolynomialDivision {
  const quotient: ExactPolynomial = [];
  const remainder = [...dividend];
  while (remainder.length >= divisor.length) {
    const term = remainder[0].div(divisor[0]);
    for (let index = 1; index < divisor.length; index += 1) {
      remainder[index] = remainder[index].sub(term.mul(divisor[index]));
    }
    quotient.push(term);
    remainder.shift();
  }
  return { quotient, remainder: trimLeadingZeros(remainder) };
}

function makeMonic(polynomial: ExactPolynomial): ExactPolynomial {
  return polynomial.map((coefficient) => coefficient.div(polynomial[0]));
}

function findGreatestCommonDivisor(
  first: ExactPolynomial,
  second: ExactPolynomial,
): ExactPolynomial {
  return second.length === 0
    ? makeMonic(first)
    : findGreatestCommonDivisor(second, dividePolynomials(first, second).remainder);
}

/** Groups the roots of `polynomial` by multiplicity (Musser's algorithm). A constant gives []. */
export function factorSquareFree(polynomial: ExactPolynomial): SquareFreeFactor[] {
  const monic = makeMonic(trimLeadingZeros(polynomial));
  if (monic.length <= 1) {
    return [];
  }
  const factors: SquareFreeFactor[] = [];
  let repeatedPart = findGreatestCommonDivisor(monic, differentiatePolynomial(monic));
  // Has one simple root for each root of `polynomial` of at least the current multiplicity.
  let distinctPart = dividePolynomials(monic, repeatedPart).quotient;
  for (let multiplicity = 1; distinctPart.length > 1; multiplicity += 1) {
    const nextDistinctPart = findGreatestCommonDivisor(distinctPart, repeatedPart);
    const factor = dividePolynomials(distinctPart, nextDistinctPart).quotient;
    if (factor.length > 1) {
      factors.push({ factor, multiplicity });
    }
    repeatedPart = dividePolynomials(repeatedPart, nextDistinctPart).quotient;
    distinctPart = nextDistinctPart;
  }
  return factors;
}
