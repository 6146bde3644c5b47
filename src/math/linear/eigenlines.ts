import {
  addScaledVector,
  applyMatrix,
  computeInnerProduct,
  computeNorm,
  scaleVector,
  type Matrix,
} from './realMatrix';

export interface Eigenline {
  eigenvalue: number;
  /** A unit vector. */
  direction: number[];
}

export interface VectorTest {
  image: number[];
  /** The Rayleigh quotient, which is the eigenvalue if `isEigenvector`. */
  scaleFactor: number;
  /** The angle from the vector to `image`, in radians; NaN if either is zero. */
  turnAngle: number;
  isEigenvector: boolean;
}

const DISCRIMINANT_TOLERANCE = 1e-14;
const RESIDUAL_TOLERANCE = 1e-13;

/**
 * Finds the real eigenlines of a 2×2 matrix in floating point, for use on every frame. The larger
 * eigenvalue comes first. A multiple of the identity singles out no line, so it gives none.
 */
export function findEigenlines([[a, b], [c, d]]: Matrix): Eigenline[] {
  'worklet';
  const halfDifference = (a - d) / 2;
  const discriminant = halfDifference ** 2 + b * c;
  const tolerance = DISCRIMINANT_TOLERANCE * Math.abs(halfDifference) * Math.hypot(a, d);
  if (discriminant < -tolerance) {
    return [];
  }
  const offsets =
    discriminant > tolerance ? [Math.sqrt(discriminant), -Math.sqrt(discriminant)] : [0];
  return offsets.flatMap((offset) => {
    const firstRowNormal = [b, offset - halfDifference];
    const secondRowNormal = [offset + halfDifference, c];
    const normal =
      computeNorm(firstRowNormal) > computeNorm(secondRowNormal) ? firstRowNormal : secondRowNormal;
    const length = computeNorm(normal);
    const eigenvalue = (a + d) / 2 + offset;
    return length === 0 ? [] : [{ eigenvalue, direction: scaleVector(normal, 1 / length) }];
  });
}

/** Multiplies `vector` by a square `matrix` of any size and compares the two directions. */
export function testEigenvector(matrix: Matrix, vector: number[]): VectorTest {
  'worklet';
  const image = applyMatrix(matrix, vector);
  const length = computeNorm(vector);
  const scaleFactor = computeInnerProduct(image, vector) / computeInnerProduct(vector, vector);
  const residual = computeNorm(addScaledVector(image, vector, -scaleFactor));
  const tolerance = RESIDUAL_TOLERANCE * computeNorm(matrix.flat()) * length;
  return {
    image,
    scaleFactor,
    turnAngle: computeNorm(image) > tolerance ? Math.atan2(residual, scaleFactor * length) : NaN,
    isEigenvector: length > 0 && residual <= tolerance,
  };
}
