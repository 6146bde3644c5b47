import type { BoundedValue } from '../boundedValue';
import { evaluateDenoised } from '../expression/denoisedArithmetic';
import { bindFunction } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import { findLimit } from '../limits/findLimit';
import { ESTIMATE_TOLERANCE } from '../limits/oneSidedLimit';
import { searchGoldenSection } from '../nonlinear/goldenSection';
import { evaluatePartialSum, type FourierSeries } from './fourierSeries';
import type { Piece } from './piecewise';

/** The one-sided limits of a periodic function at the start of a piece. */
export interface Junction {
  x: number;
  left: BoundedValue;
  right: BoundedValue;
}

/** The first peak of a partial sum beside a jump. */
interface Overshoot {
  x: number;
  functionValue: number;
  sumValue: number;
  /** The distance from the function to the sum, as a share of the jump. */
  ratio: number;
}

const JUMP_TOLERANCE = 1e-9;
const PEAK_TOLERANCE = 1e-6;

function evaluateOneSided(expression: Expression, target: number, direction: 1 | -1): BoundedValue {
  const directValue = evaluateDenoised(expression, target);
  if (Number.isFinite(directValue)) {
    return { value: directValue, error: 0 };
  }
  const { kind, value } = findLimit(expression, { target, direction });
  return { value, error: kind === 'exact' ? 0 : ESTIMATE_TOLERANCE };
}

/** Lists one junction per piece. The first joins the end of the period to its start. */
export function listJunctions(pieces: Piece[]): Junction[] {
  return pieces.map(({ expression, start }, index) => {
    const previous = pieces[(index + pieces.length - 1) % pieces.length];
    return {
      x: start,
      left: evaluateOneSided(previous.expression, previous.end, -1),
      right: evaluateOneSided(expression, start, 1),
    };
  });
}

/** Returns the signed jump, or 0 unless the two limits are finite and differ. */
export function getJumpSize({ left, right }: Junction): number {
  'worklet';
  const size = right.value - left.value;
  const scale = Math.abs(left.value) + Math.abs(right.value);
  return Math.abs(size) > JUMP_TOLERANCE * scale + left.error + right.error ? size : 0;
}

/** Returns the point nearest to `x` that differs from `origin` by a whole number of periods. */
export function findNearestRepeat(origin: number, period: number, x: number): number {
  'worklet';
  return origin + period * Math.round((x - origin) / period);
}

/** Returns the one-sided limits of the periodic function at any `x`. */
export function findLimitsAt(pieces: Piece[], junctions: Junction[], x: number): Junction {
  const { start } = pieces[0];
  const lastPiece = pieces[pieces.length - 1];
  const period = lastPiece.end - start;
  const junction = junctions.find(
    (candidate) =>
      Math.abs(findNearestRepeat(candidate.x, period, x) - x) <= JUMP_TOLERANCE * period,
  );
  if (junction) {
    return junction;
  }
  const reducedX = findNearestRepeat(x, period, start + period / 2);
  const { expression } = pieces.find(({ end }) => reducedX < end) ?? lastPiece;
  return {
    x: reducedX,
    left: evaluateOneSided(expression, reducedX, -1),
    right: evaluateOneSided(expression, reducedX, 1),
  };
}

/** Returns the index of the last of the largest jumps, or -1 if there is no jump. */
export function findLargestJumpIndex(junctions: Junction[]): number {
  'worklet';
  const sizes = junctions.map((junction) => Math.abs(getJumpSize(junction)));
  const largestSize = Math.max(...sizes);
  return largestSize === 0 ? -1 : sizes.lastIndexOf(largestSize);
}

/**
 * Finds the peak of (partial sum − f) within one wavelength of the upper side of the largest jump.
 * Returns null if there is no jump, or the sum has no peak above f there.
 */
export function findOvershoot(
  { pieces, junctions, series }: { pieces: Piece[]; junctions: Junction[]; series: FourierSeries },
  harmonicCount: number,
): Overshoot | null {
  'worklet';
  const index = findLargestJumpIndex(junctions);
  if (index < 0) {
    return null;
  }
  const jumpSize = getJumpSize(junctions[index]);
  const pieceIndex = jumpSize > 0 ? index : (index + pieces.length - 1) % pieces.length;
  const { expression, start, end } = pieces[pieceIndex];
  const f = bindFunction(expression, {});
  const searchWidth = Math.min(series.period / (harmonicCount + 1), end - start);
  const getX = (fraction: number): number =>
    jumpSize > 0 ? start + fraction * searchWidth : end - fraction * searchWidth;
  const getExcess = (fraction: number): number =>
    evaluatePartialSum(series, harmonicCount, getX(fraction)) - f(getX(fraction));
  const peak = searchGoldenSection(getExcess, { start: 0, end: 1 }, PEAK_TOLERANCE, 'max').pop();
  if (!peak || peak.f1 <= 0 || peak.kept.end === 1) {
    return null;
  }
  const x = getX(peak.x1);
  return { x, functionValue: f(x), sumValue: f(x) + peak.f1, ratio: peak.f1 / Math.abs(jumpSize) };
}
