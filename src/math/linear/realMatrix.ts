import { listIndices } from '../scalars';

/** A non-empty list of rows of equal length. */
export type Matrix = number[][];

export function createIdentity(size: number): Matrix {
  'worklet';
  const indices = listIndices(size);
  return indices.map((row) => indices.map((column) => (row === column ? 1 : 0)));
}

export function transposeMatrix<Entry>(matrix: Entry[][]): Entry[][] {
  'worklet';
  return matrix[0].map((_, column) => matrix.map((row) => row[column]));
}

export function computeInnerProduct(first: readonly number[], second: readonly number[]): number {
  'worklet';
  let total = 0;
  for (let index = 0; index < first.length; index += 1) {
    total += first[index] * second[index];
  }
  return total;
}

export function applyMatrix(matrix: Matrix, vector: number[]): number[] {
  'worklet';
  return matrix.map((row) => computeInnerProduct(row, vector));
}

export function computeNorm(vector: number[]): number {
  'worklet';
  return Math.hypot(...vector);
}

export function scaleVector(vector: number[], factor: number): number[] {
  'worklet';
  return vector.map((entry) => entry * factor);
}

/** Returns `vector` + `factor`·`addend`. */
export function addScaledVector(vector: number[], addend: number[], factor: number): number[] {
  'worklet';
  return vector.map((entry, index) => entry + factor * addend[index]);
}
