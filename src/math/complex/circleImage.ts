import { FULL_TURN } from '../angles';
import type { Expression } from '../expression/expressionTree';
import {
  addComplex,
  divideComplex,
  getModulus,
  isFiniteComplex,
  multiplyComplex,
  subtractComplex,
} from './complexNumber';
import { evaluateComplex } from './evaluateComplex';
import { getDistance, getPathPoint, type Circle } from './planeShapes';

/** Whole radians avoid the round points of a circle, where a pole is likely to lie. */
const SAMPLE_ANGLES = [1, 3, 5, 2, 4, 6, 7, 8, 9, 10, 12, 13];
const RELATIVE_TOLERANCE = 1e-11;
/** Rounding error decides the shape of an image that is smaller than this share of its modulus. */
const MIN_RELATIVE_SIZE = 1e-9;

/** Returns the image of `circle` under `map` if it lies on a circle or a line; otherwise null. */
export function findCircleImage(map: Expression, circle: Circle): Circle | { kind: 'line' } | null {
  const [first, second, ...others] = SAMPLE_ANGLES.map((angle) =>
    evaluateComplex(map, getPathPoint(circle, angle / FULL_TURN)),
  );
  // In these coordinates, the first two image points are 0 and 1.
  const chord = subtractComplex(second, first);
  const normalized = others.map((w) => divideComplex(subtractComplex(w, first), chord));
  const isResolved = getModulus(chord) > MIN_RELATIVE_SIZE * getModulus(first);
  if (!isResolved || !normalized.every(isFiniteComplex)) {
    return null;
  }
  if (normalized.every((w) => Math.abs(w.im) <= RELATIVE_TOLERANCE * getModulus(w))) {
    return { kind: 'line' };
  }
  const { re, im } = normalized[0];
  const normalizedCenter = { re: 0.5, im: (re * re + im * im - re) / (2 * im) };
  const center = addComplex(first, multiplyComplex(normalizedCenter, chord));
  const radius = getDistance(center, first);
  const isCircle = others.every(
    (w) => Math.abs(getDistance(w, center) - radius) <= RELATIVE_TOLERANCE * radius,
  );
  return isCircle ? { kind: 'circle', center, radius } : null;
}
