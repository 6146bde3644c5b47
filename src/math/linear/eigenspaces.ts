import Fraction from 'fraction.js';

import { toNumber } from '../bigQuotient';
import {
  createComplex,
  divideComplex,
  getModulus,
  subtractComplex,
  type Complex,
} from '../complex/complexNumber';
import { factorSquareFree, type ExactPolynomial } from '../polynomial/exactPolynomial';
import {
  findPolynomialRoots,
  recoverRationalRoot,
  type PolynomialRoot,
} from '../polynomial/polynomialRoots';
import { findComplexNullSpace } from './complexNullSpace';
import {
  computeTrace,
  createExactIdentity,
  multiplyExactMatrices,
  shiftDiagonal,
  type ExactMatrix,
  type ExactVector,
} from './exactMatrix';
import { computeRank, findNullSpace } from './linearSystems';

/** Plain data. The length of `basis` is the geometric multiplicity. */
export interface Eigenspace {
  eigenvalue: PolynomialRoot;
  /** Each vector has small integer entries where it can, and otherwise a largest entry of 1. */
  basis: Complex[][];
}

const MAX_INTEGER_ENTRY = 999;

/** Computes det(λI − A) by the Faddeev–LeVerrier recurrence. */
export function computeCharacteristicPolynomial(matrix: ExactMatrix): ExactPolynomial {
  const coefficients = [new Fraction(1)];
  let partialSum = createExactIdentity(matrix.length);
  for (let order = 1; order <= matrix.length; order += 1) {
    const product = multiplyExactMatrices(matrix, partialSum);
    const coefficient = computeTrace(product).div(-order);
    coefficients.push(coefficient);
    partialSum = shiftDiagonal(product, coefficient);
  }
  return coefficients;
}

export function findEigenvalues(matrix: ExactMatrix): PolynomialRoot[] {
  return findPolynomialRoots(computeCharacteristicPolynomial(matrix));
}

function scaleLargestEntryToOne(vector: Complex[]): Complex[] {
  const moduli = vector.map(getModulus);
  const largestEntry = vector[moduli.indexOf(Math.max(...moduli))];
  return vector.map((entry) => divideComplex(entry, largestEntry));
}

function simplifyExactVector(vector: ExactVector): Complex[] {
  const nonZeroEntries = vector.filter((entry) => !entry.equals(0));
  const commonDivisor = nonZeroEntries.reduce((divisor, entry) => divisor.gcd(entry)).abs();
  const signedDivisor = commonDivisor.mul(Number(nonZeroEntries[0].s));
  const integers = vector.map((entry) => createComplex(toNumber(entry.div(signedDivisor))));
  const isSmall = integers.every(({ re }) => Math.abs(re) <= MAX_INTEGER_ENTRY);
  return isSmall ? integers : scaleLargestEntryToOne(integers);
}

/**
 * Finds the geometric multiplicity of an irrational eigenvalue. Up to size 4, a repeated one has an
 * irreducible square-free factor q, whose roots share the nullity of q(A) equally.
 */
function countEigenvectors(
  matrix: ExactMatrix,
  polynomial: ExactPolynomial,
  multiplicity: number,
): number {
  if (multiplicity === 1) {
    return 1;
  }
  const [{ factor }] = factorSquareFree(polynomial).filter(
    (candidate) => candidate.multiplicity === multiplicity,
  );
  let factorAtMatrix = createExactIdentity(matrix.length);
  for (const coefficient of factor.slice(1)) {
    factorAtMatrix = shiftDiagonal(multiplyExactMatrices(factorAtMatrix, matrix), coefficient);
  }
  const nullity = matrix.length - computeRank(factorAtMatrix);
  return Math.floor(nullity / (factor.length - 1));
}

function findBasis(
  matrix: ExactMatrix,
  polynomial: ExactPolynomial,
  eigenvalue: PolynomialRoot,
): Complex[][] {
  const exactEigenvalue = recoverRationalRoot(polynomial, eigenvalue);
  if (exactEigenvalue) {
    return findNullSpace(shiftDiagonal(matrix, exactEigenvalue.neg())).map(simplifyExactVector);
  }
  const shifted = matrix.map((row) => row.map((entry) => createComplex(toNumber(entry))));
  shifted.forEach((row, index) => {
    row[index] = subtractComplex(row[index], eigenvalue);
  });
  const dimension = countEigenvectors(matrix, polynomial, eigenvalue.multiplicity);
  return findComplexNullSpace(shifted, dimension).map(scaleLargestEntryToOne);
}

/** Lists one eigenspace for each root of the characteristic `polynomial`, of degree at most 4. */
export function findEigenspaces(matrix: ExactMatrix, polynomial: ExactPolynomial): Eigenspace[] {
  return findPolynomialRoots(polynomial).map((eigenvalue) => ({
    eigenvalue,
    basis: findBasis(matrix, polynomial, eigenvalue),
  }));
}
