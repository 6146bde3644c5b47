import { createGrid } from '@/math/contours/grid';
import { traceContours } from '@/math/contours/traceContours';
import { evaluateBatch } from '@/math/expression/evaluateBatch';
import type { Scope } from '@/math/expression/evaluateExpression';
import type { Expression } from '@/math/expression/expressionTree';
import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';

import type { ColorRole, RegionMark } from '../model/marks';
import type { View } from '../model/view';
import { getReferenceMagnitude } from '../parts/fieldArrows';
import type { SignColors } from './signedMarks';

const RESTING_NODE_COUNT = 36;
const DRAGGING_NODE_COUNT = 12;
/** Where the bands begin, as decreasing shares of a typical large magnitude. */
const BAND_SHARES = [0.72, 0.38, 0.04];
const BAND_OPACITY = 0.055;

/** Tints the plane by the sign of `density`, in overlapping bands that deepen with its magnitude. */
export function buildDensityBands(
  density: Expression,
  parameters: Scope,
  colors: SignColors,
  view: View,
): RegionMark[] {
  'worklet';
  const nodeCount = view.isDragging ? DRAGGING_NODE_COUNT : RESTING_NODE_COUNT;
  const grid = createGrid(view, nodeCount, nodeCount);
  const values = evaluateBatch(density, parameters, { x: grid.xs, y: grid.ys });
  const reference = getReferenceMagnitude(values);
  const levels = BAND_SHARES.map((share) => -share * reference - ZERO_TOLERANCE);
  const buildNegativeBands = (signedValues: number[], color: ColorRole): RegionMark[] =>
    traceContours(grid, signedValues, levels).map(({ polygons }) => ({
      kind: 'region',
      pieces: polygons,
      color,
      opacity: BAND_OPACITY,
    }));
  const negatedValues = values.map((value) => -value);
  return [
    ...buildNegativeBands(values, colors.negative),
    ...buildNegativeBands(negatedValues, colors.positive),
  ];
}
