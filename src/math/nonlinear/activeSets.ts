import type { Constraint } from '../optimize/linearProgram';
import { measureLength, offsetPoint, type PlanePoint } from '../planePoint';
import { applyInverseHessian, type Hessian } from './surface';

/** Minimize ½(p − center)ᵀ·hessian·(p − center), with a positive definite `hessian`. */
export interface QuadraticProgram {
  center: PlanePoint;
  hessian: Hessian;
  constraints: Constraint[];
}

/** A constraint in the form g = normal · p − limit ≤ 0, or g = 0. */
interface StandardConstraint {
  normal: PlanePoint;
  limit: number;
  isEquality: boolean;
}

/** The best point with the constraints at `indices` treated as equations. */
export interface ActiveSetGuess {
  indices: number[];
  point: PlanePoint;
  /** One per entry of `indices`. */
  multipliers: number[];
  /** Null for the guess that meets every KKT condition. */
  rejection: { reason: 'infeasible' | 'negative'; index: number } | null;
}

type Solution = Pick<ActiveSetGuess, 'point' | 'multipliers'>;

const NOISE_RATIO = 1e-12;

/** Returns `first` − `second`, or exactly 0 if they differ only by rounding. */
function subtractCleanly(first: number, second: number): number {
  'worklet';
  const difference = first - second;
  return Math.abs(difference) <= NOISE_RATIO * Math.abs(first) ? 0 : difference;
}

export function standardizeConstraint(constraint: Constraint): StandardConstraint {
  'worklet';
  const { coefficients, relation, limit } = constraint;
  const sign = relation === '>=' ? -1 : 1;
  const normal = { x: sign * coefficients[0], y: sign * coefficients[1] };
  return { normal, limit: sign * limit, isEquality: relation === '=' };
}

/** Returns g at `point`, and exactly 0 on the constraint's line. */
export function evaluateConstraint(
  { normal, limit }: StandardConstraint,
  point: PlanePoint,
): number {
  'worklet';
  const xTerm = normal.x * point.x;
  const yTerm = normal.y * point.y;
  const value = xTerm + yTerm - limit;
  return Math.abs(value) <= NOISE_RATIO * (Math.abs(xTerm) + Math.abs(yTerm)) ? 0 : value;
}

export function getObjectiveGradient(program: QuadraticProgram, point: PlanePoint): PlanePoint {
  'worklet';
  const { xx, xy, yy } = program.hessian;
  const dx = subtractCleanly(point.x, program.center.x);
  const dy = subtractCleanly(point.y, program.center.y);
  return { x: subtractCleanly(xx * dx, -xy * dy), y: subtractCleanly(xy * dx, -yy * dy) };
}

export function evaluateObjective(program: QuadraticProgram, point: PlanePoint): number {
  'worklet';
  const offset = offsetPoint(point, program.center, -1);
  const gradient = getObjectiveGradient(program, point);
  return (gradient.x * offset.x + gradient.y * offset.y) / 2;
}

function solveOnLine(
  { center, hessian }: QuadraticProgram,
  line: StandardConstraint,
): Solution | null {
  'worklet';
  if (measureLength(line.normal) === 0) {
    return null;
  }
  const direction = applyInverseHessian(hessian, line.normal);
  const rate = direction.x * line.normal.x + direction.y * line.normal.y;
  const multiplier = evaluateConstraint(line, center) / rate;
  const point = {
    x: subtractCleanly(center.x, multiplier * direction.x),
    y: subtractCleanly(center.y, multiplier * direction.y),
  };
  // A distant center leaves `point` off the line by rounding, so the remainder is removed too.
  const remainder = evaluateConstraint(line, point) / rate;
  return { point: offsetPoint(point, direction, -remainder), multipliers: [multiplier] };
}

export function computeCrossProduct(first: PlanePoint, second: PlanePoint): number {
  'worklet';
  return subtractCleanly(first.x * second.y, first.y * second.x);
}

function solveAtCorner(
  program: QuadraticProgram,
  first: StandardConstraint,
  second: StandardConstraint,
): Solution | null {
  'worklet';
  const determinant = computeCrossProduct(first.normal, second.normal);
  if (determinant === 0) {
    return null;
  }
  const point = {
    x: subtractCleanly(first.limit * second.normal.y, second.limit * first.normal.y) / determinant,
    y: subtractCleanly(second.limit * first.normal.x, first.limit * second.normal.x) / determinant,
  };
  const gradient = getObjectiveGradient(program, point);
  const multipliers = [
    computeCrossProduct(second.normal, gradient) / determinant,
    computeCrossProduct(gradient, first.normal) / determinant,
  ];
  return { point, multipliers };
}

function solveOnLines(program: QuadraticProgram, lines: StandardConstraint[]): Solution | null {
  'worklet';
  if (lines.length === 0) {
    return { point: program.center, multipliers: [] };
  }
  return lines.length === 1
    ? solveOnLine(program, lines[0])
    : solveAtCorner(program, lines[0], lines[1]);
}

function findRejection(
  lines: StandardConstraint[],
  indices: number[],
  { point, multipliers }: Solution,
): ActiveSetGuess['rejection'] {
  'worklet';
  for (let index = 0; index < lines.length; index += 1) {
    const value = indices.includes(index) ? 0 : evaluateConstraint(lines[index], point);
    if (value > 0 || (value < 0 && lines[index].isEquality)) {
      return { reason: 'infeasible', index };
    }
  }
  const negativeIndex = indices.find(
    (index, position) => multipliers[position] < 0 && !lines[index].isEquality,
  );
  return negativeIndex === undefined ? null : { reason: 'negative', index: negativeIndex };
}

/** In the plane, at most two constraints are needed to hold the minimum. */
function listIndexSets(constraintCount: number): number[][] {
  'worklet';
  const singles: number[][] = [];
  const pairs: number[][] = [];
  for (let first = 0; first < constraintCount; first += 1) {
    singles.push([first]);
    for (let second = first + 1; second < constraintCount; second += 1) {
      pairs.push([first, second]);
    }
  }
  return [[], ...singles, ...pairs];
}

/** Tries active sets, smallest first. The last guess is rejected only if `program` is infeasible. */
export function guessActiveSets(program: QuadraticProgram): ActiveSetGuess[] {
  'worklet';
  const lines = program.constraints.map((constraint) => standardizeConstraint(constraint));
  const guesses: ActiveSetGuess[] = [];
  for (const indices of listIndexSets(lines.length)) {
    const activeLines = indices.map((index) => lines[index]);
    const solution = solveOnLines(program, activeLines);
    if (!solution) {
      continue;
    }
    const rejection = findRejection(lines, indices, solution);
    guesses.push({ indices, point: solution.point, multipliers: solution.multipliers, rejection });
    if (!rejection) {
      break;
    }
  }
  return guesses;
}
