import { invertZTransform, type Sequence } from '@/math/transforms/inverseZTransform';

import {
  listPoles,
  type TransformState,
} from '../../differential-equations/laplace/transformProblem';

export const MAX_INDEX = 200;
export const MIN_RADIUS = 1e-6;

export const PLANE_FRAME = { left: 0, top: 0, width: 1, height: 0.62 };

/** The region of convergence is the ring that contains the point z. */
export function getSequence({ data, values }: TransformState): Sequence {
  'worklet';
  return invertZTransform(data.numerator, listPoles(data), values.radius);
}
