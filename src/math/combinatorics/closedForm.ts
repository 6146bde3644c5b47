import Fraction from 'fraction.js';

import { toNumber } from '../bigQuotient';
import {
  addComplex,
  createComplex,
  divideComplex,
  multiplyComplex,
  type Complex,
} from '../complex/complexNumber';
import { toFraction } from '../exactFraction';
import { createExactIdentity } from '../linear/exactMatrix';
import { solveLinearSystem } from '../linear/linearSystems';
import {
  differentiatePolynomial,
  dividePolynomials,
  type ExactPolynomial,
} from '../polynomial/exactPolynomial';
import { findPolynomialRoots, recoverRationalRoot } from '../polynomial/polynomialRoots';
import { listIndices } from '../scalars';
import {
  buildCharacteristicPolynomial,
  extendSequence,
  getForcingOrder,
  listExactTerms,
  multiplySeries,
  type Recurrence,
} from './recurrenceTerms';

/** coefficient·n^power·rootⁿ */
export interface RationalTerm {
  coefficient: Fraction;
  power: number;
  root: Fraction;
}

/** coefficient·rootⁿ. A complex root and its conjugate each have a term. */
export interface IrrationalTerm {
  coefficient: Complex;
  root: Complex;
}

interface Factorization {
  /** A repeated root is listed once per repeat. */
  rationalRoots: Fraction[];
  /** Monic. With degree at most 3 and no rational root, it has only simple roots. */
  irrationalFactor: ExactPolynomial;
}

/** aₙ is the sum of all terms for n ≥ `firstIndex`. No term has a zero coefficient. */
export interface ClosedForm extends Factorization {
  rationalTerms: RationalTerm[];
  irrationalTerms: IrrationalTerm[];
  firstIndex: number;
}

function extractRationalRoots(monic: ExactPolynomial): Factorization {
  const rationalRoots = findPolynomialRoots(monic).flatMap((root) => {
    const exactRoot = recoverRationalRoot(monic, root);
    return exactRoot ? new Array<Fraction>(root.multiplicity).fill(exactRoot) : [];
  });
  const irrationalFactor = rationalRoots.reduce(
    (factor, root) => dividePolynomials(factor, [new Fraction(1), root.neg()]).quotient,
    monic,
  );
  return { rationalRoots, irrationalFactor };
}

function evaluateAtComplex(polynomial: ExactPolynomial, z: Complex): Complex {
  return polynomial.reduce(
    (value, coefficient) =>
      addComplex(multiplyComplex(value, z), createComplex(toNumber(coefficient))),
    createComplex(0),
  );
}

/** Splits the sequence with characteristic polynomial `factor` by partial fractions. */
function listIrrationalTerms(factor: ExactPolynomial, initialValues: Fraction[]): IrrationalTerm[] {
  if (initialValues.every((value) => value.equals(0))) {
    return [];
  }
  const numerator = multiplySeries(initialValues, factor);
  const derivative = differentiatePolynomial(factor);
  return findPolynomialRoots(factor).map((root) => ({
    root,
    coefficient: divideComplex(
      evaluateAtComplex(numerator, root),
      evaluateAtComplex(derivative, root),
    ),
  }));
}

/**
 * Fits the first terms, in exact fractions, to n^power·rootⁿ for each rational root and to a basis
 * of the sequences of the irrational factor. A root that cancels is therefore always detected.
 * `recurrence` must be of order 3 or less.
 */
export function findClosedForm(recurrence: Recurrence): ClosedForm {
  const factorization = extractRationalRoots(buildCharacteristicPolynomial(recurrence));
  const { rationalRoots, irrationalFactor } = factorization;
  const { forcing } = recurrence;
  const nonZeroRoots = rationalRoots.filter((root) => !root.equals(0));
  const roots = nonZeroRoots.concat(
    new Array<Fraction>(getForcingOrder(forcing)).fill(toFraction(forcing.base)),
  );
  const modes = roots.map((root, index) => ({
    root,
    power: roots.slice(0, index).filter((earlierRoot) => earlierRoot.equals(root)).length,
  }));

  // Each zero root leaves one initial value out of all later terms.
  const firstIndex = rationalRoots.length - nonZeroRoots.length;
  const irrationalCount = irrationalFactor.length - 1;
  const termCount = firstIndex + modes.length + irrationalCount;
  const basisSequences = createExactIdentity(irrationalCount).map((initialValues) =>
    extendSequence(irrationalFactor, initialValues, termCount),
  );
  const matrix = listIndices(termCount)
    .slice(firstIndex)
    .map((n) => [
      ...modes.map(({ root, power }) => root.pow(n).mul(n ** power)),
      ...basisSequences.map((sequence) => sequence[n]),
    ]);
  const terms = listExactTerms(recurrence, termCount).slice(firstIndex);
  const weights = matrix.length > 0 ? (solveLinearSystem(matrix, terms).particular ?? []) : [];
  return {
    ...factorization,
    rationalTerms: modes
      .map((mode, index) => ({ ...mode, coefficient: weights[index] }))
      .filter(({ coefficient }) => !coefficient.equals(0)),
    irrationalTerms: listIrrationalTerms(irrationalFactor, weights.slice(modes.length)),
    firstIndex,
  };
}
