import Fraction from 'fraction.js';

import { toNumber } from '../bigQuotient';
import { toFraction } from '../exactFraction';
import { listIndices } from '../scalars';

export type ExactVector = Fraction[];

/** A non-empty list of rows of equal length. */
export type ExactMatrix = ExactVector[];

export function toExactMatrix(matrix: number[][]): ExactMatrix {
  return matrix.map((row) => row.map(toFraction));
}

export function toNumberMatrix(matrix: ExactMatrix): number[][] {
  return matrix.map((row) => row.map(toNumber));
}

export function createExactIdentity(size: number): ExactMatrix {
  const indices = listIndices(size);
  return indices.map((row) => indices.map((column) => new Fraction(row === column ? 1 : 0)));
}

export function sumFractions(fractions: Fraction[]): Fraction {
  return fractions.reduce((total, fraction) => total.add(fraction), new Fraction(0));
}

export function multiplyExactMatrices(left: ExactMatrix, right: ExactMatrix): ExactMatrix {
  return left.map((row) =>
    right[0].map((_, column) =>
      sumFractions(row.map((entry, index) => entry.mul(right[index][column]))),
    ),
  );
}

export function computeTrace(matrix: ExactMatrix): Fraction {
  return sumFractions(matrix.map((row, index) => row[index]));
}

/** Returns `matrix` + `shift`·I. */
export function shiftDiagonal(matrix: ExactMatrix, shift: Fraction): ExactMatrix {
  return matrix.map((entries, row) =>
    entries.map((entry, column) => (row === column ? entry.add(shift) : entry)),
  );
}
