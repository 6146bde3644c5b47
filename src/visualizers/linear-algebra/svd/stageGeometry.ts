import type { PlanarDecomposition } from '@/math/linear/planarSingularValues';
import { scaleVector, transposeMatrix } from '@/math/linear/realMatrix';
import { clampValue, interpolateValue } from '@/math/scalars';

import type { Coordinates } from '../../model/marks';
import { traceCircle } from '../../parts/shapes';
import { transformCoordinates } from '../vectorMarks';

/** The image of the unit circle part of the way through A = UΣVᵀ. */
interface StageEllipse {
  /** Perpendicular unit vectors along the lines on which v₁ and v₂ now lie. */
  directions: number[][];
  /** The second is negative after a reflection. */
  lengths: number[];
  /** Each direction times its length. */
  semiAxes: number[][];
}

export const LAST_STAGE = 3;

export function getPolarAngle([x, y]: number[]): number {
  'worklet';
  return Math.atan2(y, x);
}

/** `stage` runs from 0 to `LAST_STAGE`: Vᵀ acts from 0 to 1, Σ from 1 to 2 and U from 2 to 3. */
export function getStageEllipse(decomposition: PlanarDecomposition, stage: number): StageEllipse {
  'worklet';
  const { values, leftVectors, rightVectors, isReflection } = decomposition;
  const [rightProgress, stretchProgress, leftProgress] = [0, 1, 2].map((start) =>
    clampValue(stage - start, 0, 1),
  );
  const angle =
    getPolarAngle(rightVectors[0]) * (1 - rightProgress) +
    getPolarAngle(leftVectors[0]) * leftProgress;
  // A reflection is shown as the second axis shrinking to zero and growing on the other side.
  const reflectionFactor = isReflection ? interpolateValue(1, -1, leftProgress) : 1;
  const lengths = [
    interpolateValue(1, values[0], stretchProgress),
    interpolateValue(1, values[1], stretchProgress) * reflectionFactor,
  ];
  const directions = [
    [Math.cos(angle), Math.sin(angle)],
    [-Math.sin(angle), Math.cos(angle)],
  ];
  const semiAxes = directions.map((direction, index) => scaleVector(direction, lengths[index]));
  return { directions, lengths, semiAxes };
}

export function traceEllipse({ semiAxes }: StageEllipse): Coordinates {
  'worklet';
  return transformCoordinates(transposeMatrix(semiAxes), traceCircle({ x: 0, y: 0 }, 1));
}
