import { createComplex } from '@/math/complex/complexNumber';
import { getDistance, getEnclosingCircle, type Path } from '@/math/complex/planeShapes';
import { roundToStep } from '@/math/scalars';

import type { Coordinates, Handle, Mark } from '../../model/marks';
import { setValues } from '../../model/state';
import type { View, ViewFit } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { moveBasePoint } from '../../parts/graphHandles';
import { traceCircle } from '../../parts/shapes';
import { clampMagnitude } from '../../parts/snapping';
import { BASE_POINT_COLOR, getBasePoint, getBasePointHandle } from '../basePoint';
import { buildPointLabel, fitPoints, toCoordinates, toPieces, toPoint } from '../complexPlane';
import { getShape, listShapeHandles, moveShapeHandle, sampleBoundary } from '../shapeEditing';
import { FRAMES, type MapPanel, type MapProblem, type MapState } from './mapProblem';
import { buildMeshMarks, buildRightAngleMarks } from './meshMarks';

const FITTED_RADIUS_FACTOR = 1.3;
const CRITICAL_SNAP_PX = 8;
const CRITICAL_PRECISION = 1e-13;

function fitView({ state, prepared }: MapProblem): ViewFit {
  const shape = getShape(state);
  const { center, radius } = getEnclosingCircle(shape, FITTED_RADIUS_FACTOR);
  const nearbyPoints = prepared.criticalPoints.filter(
    (point) => getDistance(point, center) < radius,
  );
  return fitPoints([...sampleBoundary(shape), getBasePoint(state), ...nearbyPoints]);
}

function tracePath(path: Path): Coordinates[] {
  'worklet';
  return path.kind === 'circle'
    ? [traceCircle(toPoint(path.center), path.radius)]
    : toPieces([path.start, path.end]);
}

function buildMarks({ state, prepared }: MapProblem, view: View): Mark[] {
  'worklet';
  const basePoint = getBasePoint(state);
  const { criticalPoints } = prepared;
  return [
    { kind: 'axes', hidesGrid: true },
    ...buildMeshMarks(getShape(state), tracePath),
    { kind: 'points', coordinates: toCoordinates(criticalPoints), color: 'ink', open: true },
    ...buildRightAngleMarks(basePoint, 0, view),
    { kind: 'legend', entries: [{ text: 'z-plane', color: 'ink' }] },
    ...buildPointLabel(basePoint, 'z₀', BASE_POINT_COLOR, 'belowLeft'),
    ...criticalPoints.flatMap((point) => buildPointLabel(point, 'f′ = 0', 'quiet', 'below')),
  ];
}

function listHandles({ state }: MapProblem): Handle[] {
  'worklet';
  return [getBasePointHandle(state), ...listShapeHandles(getShape(state), 'Region')];
}

function roundCoordinate(value: number): number {
  'worklet';
  return clampMagnitude(roundToStep(value, CRITICAL_PRECISION));
}

function moveHandle({ state, prepared }: MapProblem, move: HandleMove, view: View): MapState {
  'worklet';
  if (move.handleId !== 'z0') {
    return moveShapeHandle(state, move, view);
  }
  const target = createComplex(move.x, move.y);
  const criticalPoint = prepared.criticalPoints.find(
    (point) => getDistance(point, target) * view.xScale < CRITICAL_SNAP_PX,
  );
  return criticalPoint
    ? setValues(state, {
        x0: roundCoordinate(criticalPoint.re),
        y0: roundCoordinate(criticalPoint.im),
      })
    : moveBasePoint({ state }, move, view);
}

export const sourcePanel: MapPanel = {
  frame: FRAMES.left,
  fitView,
  buildMarks,
  listHandles,
  moveHandle,
};
