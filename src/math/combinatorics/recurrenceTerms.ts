import Fraction from 'fraction.js';

import { toFraction } from '../exactFraction';
import { sumFractions } from '../linear/exactMatrix';
import type { ExactPolynomial } from '../polynomial/exactPolynomial';

/** The term (constant + slope·n)·baseⁿ. */
interface Forcing {
  constant: number;
  slope: number;
  base: number;
}

/** aₙ = coefficients[0]·aₙ₋₁ + coefficients[1]·aₙ₋₂ + … + forcing, from a₀, a₁, … */
export interface Recurrence {
  coefficients: number[];
  initialValues: number[];
  forcing: Forcing;
}

export const NO_FORCING: Forcing = { constant: 0, slope: 0, base: 1 };

/** Returns the power of (x − base) that annihilates `forcing` for n ≥ 1. */
export function getForcingOrder({ constant, slope, base }: Forcing): number {
  if (base === 0 || (constant === 0 && slope === 0)) {
    return 0;
  }
  return slope === 0 ? 1 : 2;
}

export function buildCharacteristicPolynomial({ coefficients }: Recurrence): ExactPolynomial {
  return [new Fraction(1), ...coefficients.map((coefficient) => toFraction(coefficient).neg())];
}

/** Continues `initialValues` by the recurrence whose characteristic polynomial is `monic`. */
export function extendSequence(
  monic: ExactPolynomial,
  initialValues: Fraction[],
  termCount: number,
  getForcing?: (n: number) => Fraction,
): Fraction[] {
  const terms = [...initialValues];
  for (let n = terms.length; n < termCount; n += 1) {
    const products = monic
      .slice(1)
      .map((coefficient, index) => coefficient.mul(terms[n - 1 - index]));
    terms.push(
      sumFractions(products)
        .neg()
        .add(getForcing?.(n) ?? 0),
    );
  }
  return terms;
}

export function listExactTerms(recurrence: Recurrence, termCount: number): Fraction[] {
  const { forcing, initialValues } = recurrence;
  const [constant, slope, base] = [forcing.constant, forcing.slope, forcing.base].map(toFraction);
  return extendSequence(
    buildCharacteristicPolynomial(recurrence),
    initialValues.map(toFraction),
    termCount,
    (n) => slope.mul(n).add(constant).mul(base.pow(n)),
  );
}

/** Fast enough for every frame, but rounding can revive a root that cancels exactly. */
export function estimateTerms(
  { coefficients, initialValues, forcing }: Recurrence,
  termCount: number,
): number[] {
  'worklet';
  const terms = initialValues.slice();
  for (let n = terms.length; n < termCount; n += 1) {
    let term = (forcing.constant + forcing.slope * n) * forcing.base ** n;
    for (let lag = 1; lag <= coefficients.length; lag += 1) {
      term += coefficients[lag - 1] * terms[n - lag];
    }
    terms.push(term);
  }
  return terms;
}

/** Multiplies two coefficient lists, and keeps as many entries as `series` has. */
export function multiplySeries(series: Fraction[], factor: Fraction[]): Fraction[] {
  return series.map((_, n) =>
    sumFractions(
      factor.slice(0, n + 1).map((coefficient, index) => coefficient.mul(series[n - index])),
    ),
  );
}

/** Both polynomials are in ascending powers of x. Common factors are not cancelled. */
export function findGeneratingFunction(recurrence: Recurrence): {
  numerator: Fraction[];
  denominator: Fraction[];
} {
  const forcingFactor = [new Fraction(1), toFraction(recurrence.forcing.base).neg()];
  let denominator = buildCharacteristicPolynomial(recurrence);
  for (let power = 0; power < getForcingOrder(recurrence.forcing); power += 1) {
    denominator = multiplySeries([...denominator, new Fraction(0)], forcingFactor);
  }
  const terms = listExactTerms(recurrence, denominator.length - 1);
  return { numerator: multiplySeries(terms, denominator), denominator };
}
