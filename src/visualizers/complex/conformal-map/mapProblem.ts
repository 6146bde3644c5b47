import { createComplex, getModulus, type Complex } from '@/math/complex/complexNumber';
import { differentiateAlong } from '@/math/complex/directionalDerivative';
import { searchForZeros, type Zero } from '@/math/complex/findZeros';
import { hasModulusOfZ } from '@/math/complex/inspectExpression';
import { COINCIDENCE_DISTANCE, getDistance, getEnclosingCircle } from '@/math/complex/planeShapes';
import { differentiateExpression } from '@/math/expression/differentiateExpression';
import { dependsOn, type Expression } from '@/math/expression/expressionTree';
import { parseExpression } from '@/math/expression/parseExpression';
import { InputError } from '@/math/InputError';

import type { State } from '../../model/state';
import type { Panel, Problem } from '../../model/visualizer';
import { COMPLEX_VARIABLES, splitCanvas } from '../complexPlane';
import { getShape, type ShapeData } from '../shapeEditing';

export interface PreparedMap {
  map: Expression;
  derivative: Expression;
  /** True if z cancels, as in (2z + 4)/(z + 2). */
  isConstant: boolean;
  /** The zeros of `derivative` that were found in and near the region. */
  criticalPoints: Zero[];
}

export type MapState = State<ShapeData>;
export type MapProblem = Problem<ShapeData, PreparedMap>;
export type MapPanel = Panel<ShapeData, PreparedMap>;

export const FRAMES = splitCanvas(0.5);

const SEARCH_RADIUS_FACTOR = 2.5;
/** Arbitrary points. A derivative that is 0 at all of them is taken to be 0 everywhere. */
const CHECK_POINTS = [
  createComplex(0.37, 0.61),
  createComplex(-1.93, 2.71),
  createComplex(0.83, -4.1),
];

function isConstantMap(map: Expression): boolean {
  return CHECK_POINTS.every(
    (z) => getModulus(differentiateAlong(map, z, createComplex(1)).derivative) === 0,
  );
}

export function findCriticalPointAt({ criticalPoints }: PreparedMap, z: Complex): Zero | undefined {
  'worklet';
  return criticalPoints.find((point) => getDistance(point, z) <= COINCIDENCE_DISTANCE);
}

export function prepareMap(state: MapState): PreparedMap {
  const map = parseExpression(state.expr, COMPLEX_VARIABLES);
  if (!dependsOn(map, 'z')) {
    throw new InputError('Use a formula that contains z');
  }
  if (hasModulusOfZ(map)) {
    throw new InputError('A modulus is not analytic. Use a formula without one');
  }
  const derivative = differentiateExpression(map, 'z');
  const searchDisc = getEnclosingCircle(getShape(state), SEARCH_RADIUS_FACTOR);
  const isConstant = isConstantMap(map);
  const criticalPoints = isConstant ? [] : searchForZeros(derivative, searchDisc);
  return { map, derivative, isConstant, criticalPoints };
}
