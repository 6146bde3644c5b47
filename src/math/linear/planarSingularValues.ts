import { scaleVector, type Matrix } from './realMatrix';
import { decomposeSingularValues, type SingularValueDecomposition } from './singularValues';

export interface PlanarDecomposition extends SingularValueDecomposition {
  /** True if U is a reflection. V is always a rotation. */
  isReflection: boolean;
}

function rotateQuarterTurn([x, y]: number[]): number[] {
  'worklet';
  return [-y, x];
}

/** Decomposes a 2×2 matrix, with signs chosen so that V turns by at most a quarter turn. */
export function decomposePlanarMatrix(matrix: Matrix): PlanarDecomposition {
  'worklet';
  const [[a, b], [c, d]] = matrix;
  const { values, leftVectors, rightVectors } = decomposeSingularValues(matrix);
  const sign = rightVectors[0][0] < 0 ? -1 : 1;
  const firstLeft = scaleVector(leftVectors[0], sign);
  const firstRight = scaleVector(rightVectors[0], sign);
  const isReflection = values[1] > 0 && a * d < b * c;
  return {
    values,
    leftVectors: [firstLeft, scaleVector(rotateQuarterTurn(firstLeft), isReflection ? -1 : 1)],
    rightVectors: [firstRight, rotateQuarterTurn(firstRight)],
    isReflection,
  };
}
