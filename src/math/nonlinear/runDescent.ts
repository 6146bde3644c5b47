import { measureLength, offsetPoint, type PlanePoint } from '../planePoint';
import { searchLine } from './lineSearch';
import {
  applyInverseHessian,
  computeHessianDeterminant,
  evaluateGradient,
  evaluateHessian,
  type BoundCurvedSurface,
} from './surface';

export type DescentMethod = 'gradient' | 'lineSearch' | 'momentum' | 'newton';

interface DescentOptions {
  method: DescentMethod;
  alpha: number;
  beta: number;
  maxStepCount: number;
}

export interface Iterate {
  point: PlanePoint;
  value: number;
  gradient: PlanePoint;
}

/** "noStep" is a singular Hessian for Newton's method, and no minimum for a line search. */
type DescentOutcome = 'level' | 'escaped' | 'undefined' | 'noStep' | 'unfinished';

export interface DescentRun {
  /** The start, then one entry per step. */
  iterates: Iterate[];
  outcome: DescentOutcome;
}

const GRADIENT_TOLERANCE = 1e-5;
const ESCAPE_DISTANCE = 1e7;
const SINGULAR_RATIO = 1e-13;

function takeNewtonStep(
  surface: BoundCurvedSurface,
  { point, gradient }: Iterate,
): PlanePoint | null {
  'worklet';
  const hessian = evaluateHessian(surface, point);
  const isInvertible =
    Math.abs(computeHessianDeterminant(hessian)) > SINGULAR_RATIO * hessian.xy * hessian.xy;
  return isInvertible ? offsetPoint(point, applyInverseHessian(hessian, gradient), -1) : null;
}

function takeStep(
  surface: BoundCurvedSurface,
  current: Iterate,
  lastMove: PlanePoint,
  { method, alpha, beta }: DescentOptions,
): PlanePoint | null {
  'worklet';
  const { point, gradient } = current;
  switch (method) {
    case 'gradient':
      return offsetPoint(point, gradient, -alpha);
    case 'momentum':
      return offsetPoint(offsetPoint(point, gradient, -alpha), lastMove, beta);
    case 'newton':
      return takeNewtonStep(surface, current);
    case 'lineSearch': {
      const stepSize = searchLine(surface, point, gradient);
      return Number.isNaN(stepSize) ? null : offsetPoint(point, gradient, -stepSize);
    }
  }
}

export function runDescent(
  surface: BoundCurvedSurface,
  start: PlanePoint,
  options: DescentOptions,
): DescentRun {
  'worklet';
  const iterates: Iterate[] = [];
  const coasts = options.method === 'momentum' && options.beta > 0;
  let point = start;
  let lastMove = { x: 0, y: 0 };
  while (true) {
    const value = surface.value(point.x, point.y);
    const current = { point, value, gradient: evaluateGradient(surface, point) };
    const slope = measureLength(current.gradient);
    iterates.push(current);
    if (!(measureLength(point) <= ESCAPE_DISTANCE)) {
      return { iterates, outcome: 'escaped' };
    }
    if (!Number.isFinite(value + slope)) {
      return { iterates, outcome: 'undefined' };
    }
    if (slope < GRADIENT_TOLERANCE && (!coasts || measureLength(lastMove) < GRADIENT_TOLERANCE)) {
      return { iterates, outcome: 'level' };
    }
    if (iterates.length > options.maxStepCount) {
      return { iterates, outcome: 'unfinished' };
    }
    const next = takeStep(surface, current, lastMove, options);
    if (!next) {
      return { iterates, outcome: 'noStep' };
    }
    lastMove = offsetPoint(next, point, -1);
    point = next;
  }
}
