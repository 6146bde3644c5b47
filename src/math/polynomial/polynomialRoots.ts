import type Fraction from 'fraction.js';

import { toNumber } from '../bigQuotient';
import {
  conjugateComplex,
  createComplex,
  getModulus,
  type Complex,
} from '../complex/complexNumber';
import { toFraction } from '../exactFraction';
import { findRootsByAberth } from './aberthMethod';
import { evaluatePolynomial, factorSquareFree, type ExactPolynomial } from './exactPolynomial';

/** Plain data. `im` is exactly 0 for a real root. */
export interface PolynomialRoot extends Complex {
  multiplicity: number;
}

/** A part of an iterated root below this share of its modulus is rounding error. */
const RELATIVE_ZERO_TOLERANCE = 1e-14;

/** Solves x² + linear·x + constant = 0 for a non-zero discriminant. */
function solveQuadratic(linear: Fraction, constant: Fraction): Complex[] {
  const exactCenter = linear.div(-2);
  const center = toNumber(exactCenter);
  const squaredOffset = toNumber(exactCenter.mul(exactCenter).sub(constant));
  const offset = Math.sqrt(Math.abs(squaredOffset));
  if (squaredOffset < 0) {
    return [createComplex(center, offset), createComplex(center, -offset)];
  }
  // The product of the roots gives the smaller one without cancellation.
  const largerRoot = center < 0 ? center - offset : center + offset;
  return [createComplex(largerRoot), createComplex(toNumber(constant) / largerRoot)];
}

/** Makes real roots exactly real, imaginary roots exactly imaginary, and pairs exactly conjugate. */
function removeRoundingError(estimates: Complex[]): Complex[] {
  const getImaginaryShare = (z: Complex): number => z.im / getModulus(z);
  const remaining = [...estimates].sort(
    (first, second) => getImaginaryShare(second) - getImaginaryShare(first),
  );
  const complexRoots: Complex[] = [];
  while (remaining.length >= 2 && getImaginaryShare(remaining[0]) > RELATIVE_ZERO_TOLERANCE) {
    const { re, im } = remaining[0];
    const root = createComplex(Math.abs(re) > RELATIVE_ZERO_TOLERANCE * im ? re : 0, im);
    complexRoots.push(root, conjugateComplex(root));
    remaining.shift();
    remaining.pop();
  }
  return [...complexRoots, ...remaining.map(({ re }) => createComplex(re))];
}

function findSimpleRoots(monic: ExactPolynomial): Complex[] {
  const degree = monic.length - 1;
  if (degree === 1) {
    return [createComplex(toNumber(monic[1].neg()))];
  }
  if (monic[degree].equals(0)) {
    return [createComplex(0), ...findSimpleRoots(monic.slice(0, -1))];
  }
  return degree === 2
    ? solveQuadratic(monic[1], monic[2])
    : removeRoundingError(findRootsByAberth(monic));
}

/**
 * Lists each distinct root with its exact multiplicity, by descending real part and then descending
 * imaginary part. Both roots of a conjugate pair are listed. Not a worklet: call it in `prepare`.
 */
export function findPolynomialRoots(polynomial: ExactPolynomial): PolynomialRoot[] {
  return factorSquareFree(polynomial)
    .flatMap(({ factor, multiplicity }) =>
      findSimpleRoots(factor).map((root) => ({ ...root, multiplicity })),
    )
    .sort((first, second) => second.re - first.re || second.im - first.im);
}

/** Returns `root` as a fraction, or null unless it is a small quotient or a short decimal. */
export function recoverRationalRoot(polynomial: ExactPolynomial, root: Complex): Fraction | null {
  if (root.im !== 0) {
    return null;
  }
  // The quadratic formula can miss the nearest double by two units in the last place.
  const candidates = [0, -1, 1, -2, 2].map((ulpCount) =>
    toFraction(root.re * (1 + ulpCount * Number.EPSILON)),
  );
  return (
    candidates.find((candidate) => evaluatePolynomial(polynomial, candidate).equals(0)) ?? null
  );
}
