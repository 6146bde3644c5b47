import { computeInnerProduct } from '@/math/linear/realMatrix';
import type { Edge, Vector2 } from '@/math/optimize/halfPlanes';
import type { Constraint, LinearProgram } from '@/math/optimize/linearProgram';
import { solvePlanarProgram } from '@/math/optimize/solvePlanarProgram';
import { clampValue, roundToStep } from '@/math/scalars';

import type { Handle, Point } from '../model/marks';
import { setAtPath, type State } from '../model/state';
import type { View } from '../model/view';
import type { HandleMove } from '../model/visualizer';
import { getSeriesColor } from '../parts/seriesColors';
import { clipLineToView } from '../parts/shapes';
import { snapValue } from '../parts/snapping';
import {
  chooseHandleFraction,
  getPointAtFraction,
  isUnderDial,
  type Surroundings,
} from './chooseHandleFraction';
import type { DraggableProgram } from './programSchema';

interface HandlePosition {
  constraintIndex: number;
  /** From 0 to 1 along the visible part of the line. */
  fraction: number;
  point: Vector2;
}

const MIDDLE_FRACTION = 0.5;
const FRACTION_STEP = 0.001;

function serializeCoefficients(constraints: Constraint[]): string {
  'worklet';
  return JSON.stringify(constraints.map(({ coefficients }) => coefficients));
}

/** Omits the lines that are out of view. */
function listHandlePositions(
  program: DraggableProgram,
  view: View,
  hasDial: boolean,
): HandlePosition[] {
  'worklet';
  const { constraints, lastDrag } = program;
  const heldFractions =
    lastDrag?.coefficientsJson === serializeCoefficients(constraints) ? lastDrag.fractions : [];
  const { corners } = solvePlanarProgram(program);
  const surroundings: Surroundings = { corners, handlePoints: [], hasDial };

  /** The dial displaces every held handle but the dragged one, which must follow the pointer. */
  function findHeldFraction(constraintIndex: number, edge: Edge): number | undefined {
    const fraction = heldFractions[constraintIndex];
    if (fraction === undefined || constraintIndex === lastDrag?.draggedIndex) {
      return fraction;
    }
    return hasDial && isUnderDial(getPointAtFraction(edge, fraction), view) ? undefined : fraction;
  }

  return constraints.flatMap(({ coefficients, limit }, constraintIndex) => {
    const edge = clipLineToView(coefficients, limit, view);
    if (!edge) {
      return [];
    }
    const fraction =
      findHeldFraction(constraintIndex, edge) ?? chooseHandleFraction(edge, surroundings, view);
    const point = getPointAtFraction(edge, fraction);
    surroundings.handlePoints.push(point);
    return [{ constraintIndex, fraction, point }];
  });
}

/** Each handle's id is the index of its constraint. */
export function listConstraintHandles(
  program: DraggableProgram,
  view: View,
  hasDial = true,
): Handle[] {
  'worklet';
  return listHandlePositions(program, view, hasDial).map(({ constraintIndex, point }) => ({
    id: String(constraintIndex),
    label: `Constraint ${constraintIndex + 1}`,
    x: point[0],
    y: point[1],
    color: getSeriesColor(constraintIndex),
  }));
}

/** Slides a constraint's line, without turning it, until it passes through the dragged point. */
export function moveConstraint<Data extends LinearProgram>(
  state: State<Data>,
  move: HandleMove,
  view: View,
): State<Data> {
  'worklet';
  const index = Number(move.handleId);
  const { coefficients } = state.data.constraints[index];
  const limitPerPixel = Math.hypot(coefficients[0] / view.xScale, coefficients[1] / view.yScale);
  const limit = snapValue(computeInnerProduct(coefficients, [move.x, move.y]), 1 / limitPerPixel);
  return setAtPath(state, ['data', 'constraints', index, 'limit'], limit);
}

function findNearestFraction(
  { coefficients, limit }: Constraint,
  { x, y }: Point,
  view: View,
): number {
  'worklet';
  const edge = clipLineToView(coefficients, limit, view);
  if (!edge || edge.tMin === edge.tMax) {
    return MIDDLE_FRACTION;
  }
  const t = computeInnerProduct(edge.direction, [x - edge.origin[0], y - edge.origin[1]]);
  return roundToStep(clampValue((t - edge.tMin) / (edge.tMax - edge.tMin), 0, 1), FRACTION_STEP);
}

/** Moves a constraint. Its handle follows the finger, and the other handles hold still. */
export function dragConstraintHandle<Data extends DraggableProgram>(
  state: State<Data>,
  move: HandleMove,
  view: View,
  hasDial = true,
): State<Data> {
  'worklet';
  const moved = moveConstraint(state, move, view);
  const { constraints } = moved.data;
  const fractions = constraints.map(() => MIDDLE_FRACTION);
  for (const { constraintIndex, fraction } of listHandlePositions(state.data, view, hasDial)) {
    fractions[constraintIndex] = fraction;
  }
  const index = Number(move.handleId);
  fractions[index] = findNearestFraction(constraints[index], move, view);
  return setAtPath(moved, ['data', 'lastDrag'], {
    coefficientsJson: serializeCoefficients(constraints),
    draggedIndex: index,
    fractions,
  });
}
