import Fraction from 'fraction.js';

import { getModulus, subtractComplex, type Complex } from '../complex/complexNumber';
import { toFraction } from '../exactFraction';
import type { PolynomialRoot } from '../polynomial/polynomialRoots';
import { clampValue } from '../scalars';
import { toExactMatrix } from './exactMatrix';
import { computeDeterminant, computeRank } from './linearSystems';
import { computeNorm, scaleVector, transposeMatrix, type Matrix } from './realMatrix';
import { decomposeSingularValues } from './singularValues';

/** Only a value with all the digits of a double, such as √2, has a numerator this large. */
const MIN_ROUNDED_NUMERATOR = 1e13;
const RELATIVE_RANK_TOLERANCE = 1e-13;
/** Rounding splits a triple eigenvalue by about the cube root of the machine epsilon. */
const RELATIVE_SPLIT_TOLERANCE = 2e-5;

function hasRoundedEntry(matrix: Matrix): boolean {
  return matrix.flat().some((entry) => toFraction(entry).n >= MIN_ROUNDED_NUMERATOR);
}

function normalizeRows(matrix: Matrix): Matrix {
  return matrix.map((row) => scaleVector(row, 1 / (computeNorm(row) || 1)));
}

/** The exact rank, unless a rounded entry such as √2 could hide a dependence between rows. */
export function findIntendedRank(matrix: Matrix): number {
  if (!hasRoundedEntry(matrix)) {
    return computeRank(toExactMatrix(matrix));
  }
  // Rounding error is relative to each entry, so a small row or column must not count as 0.
  const equilibrated = normalizeRows(transposeMatrix(normalizeRows(matrix)));
  const { values } = decomposeSingularValues(equilibrated);
  return values.filter((value) => value > RELATIVE_RANK_TOLERANCE * values[0]).length;
}

/** The exact determinant, or 0 if only a rounded entry keeps it from being 0. */
export function computeIntendedDeterminant(matrix: Matrix): Fraction {
  const isSingular = findIntendedRank(matrix) < matrix.length;
  return isSingular ? new Fraction(0) : computeDeterminant(toExactMatrix(matrix));
}

/** Sets each of `eigenvalues` to 0 if only a rounded entry keeps it from being 0. */
export function findIntendedEigenvalues(
  matrix: Matrix,
  eigenvalues: PolynomialRoot[],
): PolynomialRoot[] {
  if (!hasRoundedEntry(matrix) || findIntendedRank(matrix) === matrix.length) {
    return eigenvalues;
  }
  // Rounding splits a repeated 0 into values of about equal modulus, far above the rank tolerance.
  const norm = computeNorm(matrix.flat());
  const splitRadius = 2 * Math.min(...eigenvalues.map(getModulus));
  const tolerance = clampValue(
    splitRadius,
    RELATIVE_RANK_TOLERANCE * norm,
    RELATIVE_SPLIT_TOLERANCE * norm,
  );
  return eigenvalues.map((eigenvalue) =>
    getModulus(eigenvalue) < tolerance ? { ...eigenvalue, re: 0, im: 0 } : eigenvalue,
  );
}

/** True if rounding the entries could have split one eigenvalue into two of `eigenvalues`. */
export function mayHideRepeatedEigenvalue(matrix: Matrix, eigenvalues: Complex[]): boolean {
  const tolerance = RELATIVE_SPLIT_TOLERANCE * computeNorm(matrix.flat());
  const distances = eigenvalues.flatMap((first, index) =>
    eigenvalues.slice(index + 1).map((second) => getModulus(subtractComplex(first, second))),
  );
  return Math.min(...distances) < tolerance && hasRoundedEntry(matrix);
}
