import Fraction from 'fraction.js';
import { complex, polynomialRoot } from 'mathjs';

import { toFraction } from '@/math/exactFraction';
import { findPolynomialRoots, recoverRationalRoot } from '@/math/polynomial/polynomialRoots';

import { createSeededRandom } from '../support/seededRandom';

function findRoots(coefficients) {
  return findPolynomialRoots(coefficients.map(toFraction));
}

/** Expands the product of (x − root) over `roots`. */
function expandRoots(roots) {
  let polynomial = [new Fraction(1)];
  for (const root of roots) {
    const previous = polynomial;
    polynomial = [...previous, new Fraction(0)].map((coefficient, index) =>
      coefficient.sub(root.mul(previous[index - 1] ?? 0)),
    );
  }
  return polynomial;
}

test('a triple root is exact and real', () => {
  expect(findRoots([1, -9, 27, -27])).toEqual([{ re: 3, im: 0, multiplicity: 3 }]);
});

test('(x² + 1)² has a repeated conjugate pair', () => {
  expect(findRoots([1, 0, 2, 0, 1])).toEqual([
    { re: 0, im: 1, multiplicity: 2 },
    { re: 0, im: -1, multiplicity: 2 },
  ]);
});

test('the fourth roots of unity are exact', () => {
  const parts = findRoots([1, 0, 0, 0, -1]).map(({ re, im }) => [re, im]);
  expect(parts).toEqual([
    [1, 0],
    [0, 1],
    [0, -1],
    [-1, 0],
  ]);
});

test('leading zeros are ignored', () => {
  expect(findRoots([0, 0, 2, -1])).toEqual([{ re: 0.5, im: 0, multiplicity: 1 }]);
});

test.each([0, 5])('the constant %d has no listed roots', (constant) => {
  expect(findRoots([constant])).toEqual([]);
});

test.each([
  ['clustered', [1.000000003, 1.000000002, 1.000000001, 1]],
  ['widely scaled', [1e6, 1, 2e-30, 1e-30]],
  ['ill-conditioned', [12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]],
])('%s roots keep 14 significant digits', (_, expectedRoots) => {
  const roots = findPolynomialRoots(expandRoots(expectedRoots.map(toFraction)));
  const ratios = roots.map(({ re }, index) => re / expectedRoots[index]);
  expect(ratios).toEqual(expectedRoots.map(() => expect.closeTo(1, 14)));
});

test('roots closer than adjacent doubles stay finite and real', () => {
  const offset = toFraction(1e-30);
  const roots = findPolynomialRoots(expandRoots([-1, 0, 1].map((sign) => offset.mul(sign).add(1))));
  expect(roots).toEqual(Array(3).fill({ re: expect.closeTo(1, 13), im: 0, multiplicity: 1 }));
});

test('random rational roots are recovered with their multiplicities', () => {
  const { getInteger } = createSeededRandom('rational roots');
  for (let trial = 0; trial < 400; trial += 1) {
    const expectedRoots = Array.from(
      { length: getInteger(1, 6) },
      () => new Fraction(getInteger(-9, 9), getInteger(1, 7)),
    ).sort((first, second) => second.compare(first));
    const polynomial = expandRoots(expectedRoots);
    const roots = findPolynomialRoots(polynomial).flatMap((root) =>
      Array(root.multiplicity).fill(recoverRationalRoot(polynomial, root)),
    );
    expect(roots.map(String)).toEqual(expectedRoots.map(String));
  }
});

test('the roots of random cubics agree with mathjs', () => {
  const { getInteger } = createSeededRandom('cubics');
  for (let trial = 0; trial < 200; trial += 1) {
    const coefficients = [
      getInteger(1, 9),
      getInteger(-9, 9),
      getInteger(-9, 9),
      getInteger(-9, 9),
    ];
    const roots = findRoots(coefficients);
    for (const expected of polynomialRoot(...coefficients.toReversed())) {
      const { re, im } = complex(expected);
      const distances = roots.map((root) => Math.hypot(root.re - re, root.im - im));
      expect(Math.min(...distances)).toBeLessThan(1e-8);
    }
  }
});
