import {
  addComplex,
  createComplex,
  divideComplex,
  getModulus,
  multiplyComplex,
  subtractComplex,
  type Complex,
} from '../complex/complexNumber';
import type { PolynomialRoot } from '../polynomial/polynomialRoots';

/** The term coefficient/(s − pole)^order. A complex pole also stands for its conjugate term. */
export interface PartialFraction {
  pole: Complex;
  order: number;
  coefficient: Complex;
}

const RELATIVE_TOLERANCE = 1e-13;

export function mergePoles(poles: Complex[]): PolynomialRoot[] {
  'worklet';
  const merged: PolynomialRoot[] = [];
  for (const pole of poles) {
    const tolerance = RELATIVE_TOLERANCE * getModulus(pole);
    const match = merged.find((other) => getModulus(subtractComplex(other, pole)) <= tolerance);
    if (match) {
      match.multiplicity += 1;
    } else {
      merged.push({ re: pole.re, im: pole.im, multiplicity: 1 });
    }
  }
  return merged;
}

/** Lists the Taylor coefficients of `numerator` about `pole`, one per unit of multiplicity. */
function expandNumerator(numerator: number[], pole: PolynomialRoot): Complex[] {
  'worklet';
  const series = new Array<Complex>(pole.multiplicity).fill(createComplex(0));
  const magnitudes = new Array<number>(pole.multiplicity).fill(0);
  for (const coefficient of numerator) {
    for (let power = pole.multiplicity - 1; power >= 0; power -= 1) {
      const addend = power === 0 ? createComplex(coefficient) : series[power - 1];
      series[power] = addComplex(multiplyComplex(series[power], pole), addend);
      magnitudes[power] = magnitudes[power] * getModulus(pole) + getModulus(addend);
    }
  }
  // A zero must cancel a pole exactly, or rounding error would grow with that pole's mode.
  return series.map((term, power) =>
    getModulus(term) <= RELATIVE_TOLERANCE * magnitudes[power] ? createComplex(0) : term,
  );
}

/** Divides a power series in u by (u + `offset`). */
function divideSeries(series: Complex[], offset: Complex): Complex[] {
  'worklet';
  let previousTerm = createComplex(0);
  return series.map((term) => {
    const difference = subtractComplex(term, previousTerm);
    const isRoundingError = getModulus(difference) <= RELATIVE_TOLERANCE * getModulus(term);
    previousTerm = isRoundingError ? createComplex(0) : divideComplex(difference, offset);
    return previousTerm;
  });
}

/**
 * Expands numerator(s)/Π(s − pole), omitting zero terms. `numerator` runs from the highest power
 * down and has the lower degree. `poles` lists conjugates and repeats.
 */
export function expandPartialFractions(numerator: number[], poles: Complex[]): PartialFraction[] {
  'worklet';
  const distinctPoles = mergePoles(poles);
  const upperPoles = distinctPoles.filter((pole) => pole.im >= 0);
  return upperPoles.flatMap((pole) => {
    let series = expandNumerator(numerator, pole);
    for (const other of distinctPoles) {
      const repeatCount = other === pole ? 0 : other.multiplicity;
      for (let repeat = 0; repeat < repeatCount; repeat += 1) {
        series = divideSeries(series, subtractComplex(pole, other));
      }
    }
    return series
      .reverse()
      .map((coefficient, index) => ({ pole, order: index + 1, coefficient }))
      .filter(({ coefficient }) => getModulus(coefficient) !== 0);
  });
}
