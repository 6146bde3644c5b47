import { listIndices } from '../scalars';
import {
  addScaledVector,
  computeInnerProduct,
  computeNorm,
  createIdentity,
  scaleVector,
  transposeMatrix,
  type Matrix,
} from './realMatrix';

/** A = UΣVᵀ for a matrix of m rows and n columns. */
export interface SingularValueDecomposition {
  /** The min(m, n) singular values, in descending order. */
  values: number[];
  /** The m columns of U. */
  leftVectors: number[][];
  /** The n columns of V. */
  rightVectors: number[][];
}

const MAX_SWEEP_COUNT = 30;
const ORTHOGONALITY_TOLERANCE = 4 * Number.EPSILON;
/** A singular value below this share of the Frobenius norm is rounding error. */
const RELATIVE_ZERO_TOLERANCE = 8 * Number.EPSILON;

function rotatePair(vectors: number[][], first: number, second: number, angle: number): void {
  'worklet';
  const firstVector = vectors[first];
  const secondVector = vectors[second];
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  vectors[first] = addScaledVector(scaleVector(firstVector, cosine), secondVector, sine);
  vectors[second] = addScaledVector(scaleVector(secondVector, cosine), firstVector, -sine);
}

/** Returns the smallest rotation that makes two vectors orthogonal, or 0 if they already are. */
function findJacobiAngle(first: number[], second: number[], zeroThreshold: number): number {
  'worklet';
  const firstNorm = computeNorm(first);
  const secondNorm = computeNorm(second);
  const dotProduct = computeInnerProduct(first, second);
  const isOrthogonal = Math.abs(dotProduct) <= ORTHOGONALITY_TOLERANCE * firstNorm * secondNorm;
  if (isOrthogonal || Math.min(firstNorm, secondNorm) <= zeroThreshold) {
    return 0;
  }
  return Math.atan((2 * dotProduct) / (firstNorm ** 2 - secondNorm ** 2)) / 2;
}

/** Rotates `images` in place until they are orthogonal. Returns the identity, rotated likewise. */
function orthogonalizeImages(images: number[][], zeroThreshold: number): number[][] {
  'worklet';
  const inputs = createIdentity(images.length);
  let hasRotated = true;
  for (let sweep = 0; sweep < MAX_SWEEP_COUNT && hasRotated; sweep += 1) {
    hasRotated = false;
    for (let first = 0; first < images.length; first += 1) {
      for (let second = first + 1; second < images.length; second += 1) {
        const angle = findJacobiAngle(images[first], images[second], zeroThreshold);
        if (angle !== 0) {
          rotatePair(images, first, second, angle);
          rotatePair(inputs, first, second, angle);
          hasRotated = true;
        }
      }
    }
  }
  return inputs;
}

function removeComponents(vector: number[], basis: number[][]): number[] {
  'worklet';
  return basis.reduce(
    (residual, unit) => addScaledVector(residual, unit, -computeInnerProduct(residual, unit)),
    vector,
  );
}

/** Extends orthonormal `vectors` to a basis of dimension `size`. */
function completeBasis(vectors: number[][], size: number): number[][] {
  'worklet';
  const basis = vectors.slice();
  while (basis.length < size) {
    const residuals = createIdentity(size).map((axis) => removeComponents(axis, basis));
    const norms = residuals.map(computeNorm);
    const maxNorm = Math.max(...norms);
    basis.push(scaleVector(residuals[norms.indexOf(maxNorm)], 1 / maxNorm));
  }
  return basis;
}

/** Uses one-sided Jacobi rotations, which keep the small values that forming AᵀA would lose. */
export function decomposeSingularValues(matrix: Matrix): SingularValueDecomposition {
  'worklet';
  const zeroThreshold = RELATIVE_ZERO_TOLERANCE * computeNorm(matrix.flat());
  const images = transposeMatrix(matrix);
  const inputs = orthogonalizeImages(images, zeroThreshold);
  const norms = images.map(computeNorm).map((norm) => (norm > zeroThreshold ? norm : 0));
  const order = listIndices(images.length).sort(
    (first, second) => norms[second] - norms[first] || first - second,
  );
  const valueOrder = order.slice(0, matrix.length);
  const unitImages = valueOrder
    .filter((index) => norms[index] > 0)
    .map((index) => scaleVector(images[index], 1 / norms[index]));
  return {
    values: valueOrder.map((index) => norms[index]),
    leftVectors: completeBasis(unitImages, matrix.length),
    rightVectors: order.map((index) => inputs[index]),
  };
}

/** Sums the first `termCount` terms σuvᵀ: the nearest matrix of at most that rank. */
export function sumLeadingTerms(
  { values, leftVectors, rightVectors }: SingularValueDecomposition,
  termCount: number,
): Matrix {
  const zeroRow = rightVectors.map(() => 0);
  return leftVectors.map((_, row) =>
    values
      .slice(0, termCount)
      .reduce(
        (sum, value, term) =>
          addScaledVector(sum, rightVectors[term], value * leftVectors[term][row]),
        zeroRow,
      ),
  );
}
