import type { BoundedValue } from '../boundedValue';
import { evaluateBatch } from '../expression/evaluateBatch';
import { bindFunction } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import { evaluateValueAt } from '../pointEvaluation';
import { integrateAdaptively } from '../quadrature/integrateAdaptively';
import { listIndices, sumValues } from '../scalars';

/** The equation u_tt = speed²·u_xx, with u(x, 0) = shape and u_t(x, 0) = velocity. */
export interface VibratingString {
  shape: Expression;
  velocity: Expression;
  speed: number;
  /** The ends 0 and `length` are fixed. Null for an endless string. */
  length: number | null;
  /** Where the velocity's antiderivative is 0. It offsets the two waves, but not their sum. */
  referenceX: number;
}

export interface Displacement {
  /** The mean of the shape at x − ct and x + ct. */
  shapePart: number;
  /** The integral of the velocity between those points, divided by 2c. */
  velocityPart: BoundedValue;
  total: BoundedValue;
}

const OFFSET_SAMPLE_COUNT = 96;
const END_TOLERANCE = 1e-12;

/** Reduces `x` to [−length, length], one period of the odd extension. */
function reduceToPeriod(x: number, length: number): number {
  'worklet';
  return x - 2 * length * Math.round(x / (2 * length));
}

/** Maps `x` to the point of the string whose data it carries. */
function foldOntoString(x: number, length: number | null): number {
  'worklet';
  return length === null ? x : Math.min(length, Math.abs(reduceToPeriod(x, length)));
}

/** Returns −1 after an odd number of reflections, 0 at an image of an end, and otherwise 1. */
function getReflectionSign(x: number, length: number | null): number {
  'worklet';
  if (length === null) {
    return 1;
  }
  const phase = Math.sin((Math.PI * x) / length);
  return Math.abs(phase) < END_TOLERANCE ? 0 : Math.sign(phase);
}

function sampleExtension(expression: Expression, xs: number[], length: number | null): number[] {
  'worklet';
  const values = evaluateBatch(expression, {}, { x: xs.map((x) => foldOntoString(x, length)) });
  for (let index = 0; index < xs.length; index += 1) {
    values[index] *= getReflectionSign(xs[index], length);
  }
  return values;
}

/** Integrates the velocity from `referenceX` to each of the evenly spaced `xs`, by the midpoint rule. */
function accumulateVelocity(
  { velocity, length, referenceX }: VibratingString,
  xs: number[],
): number[] {
  'worklet';
  const totals = new Array<number>(xs.length).fill(0);
  if (velocity.kind === 'number' && velocity.value === 0) {
    return totals;
  }
  // The integral of an odd periodic function is even and periodic, so the limit can be folded.
  const offsetStep = (foldOntoString(xs[0], length) - referenceX) / OFFSET_SAMPLE_COUNT;
  const offsetXs = listIndices(OFFSET_SAMPLE_COUNT).map(
    (index) => referenceX + (index + 0.5) * offsetStep,
  );
  const offsetValues = evaluateBatch(velocity, {}, { x: offsetXs });
  totals[0] = offsetStep * sumValues(offsetValues.filter(Number.isFinite));
  const spacing = xs[1] - xs[0];
  const midpoints = xs.map((x) => x + spacing / 2);
  const values = sampleExtension(velocity, midpoints, length);
  for (let index = 1; index < xs.length; index += 1) {
    // A step written as |x|/x is NaN at one point, which adds no area.
    totals[index] = totals[index - 1] + spacing * (values[index - 1] || 0);
  }
  return totals;
}

/**
 * Samples the wave that travels in `direction` at the evenly spaced `xs`, accurately enough to
 * draw. The displacement is the sum of both directions.
 */
export function sampleTravellingWave(
  string: VibratingString,
  direction: 1 | -1,
  xs: number[],
  t: number,
): number[] {
  'worklet';
  const shift = direction * string.speed * t;
  const origins = xs.map((x) => x - shift);
  const values = sampleExtension(string.shape, origins, string.length);
  const totals = accumulateVelocity(string, origins);
  for (let index = 0; index < xs.length; index += 1) {
    values[index] = (values[index] - (direction * totals[index]) / string.speed) / 2;
  }
  return values;
}

/** Evaluates d'Alembert's formula. */
export function evaluateDisplacement(string: VibratingString, x: number, t: number): Displacement {
  const { speed, length } = string;
  const origins = [x - speed * t, x + speed * t];
  const [start, end] = origins.map((origin) => foldOntoString(origin, length));
  const f = bindFunction(string.shape, {});
  const shapeValues = origins.map((origin) => {
    const sign = getReflectionSign(origin, length);
    return sign === 0 ? 0 : sign * evaluateValueAt(f, foldOntoString(origin, length));
  });
  const shapePart = sumValues(shapeValues) / 2;
  const integral = integrateAdaptively(bindFunction(string.velocity, {}), start, end);
  const velocityPart = { value: integral.value / (2 * speed), error: integral.error / (2 * speed) };
  // Rounding in x ± ct grows with the number of reflections.
  const reflectionCount = length === null ? 0 : (speed * t) / length;
  const magnitude = 1 + sumValues([...shapeValues, velocityPart.value].map(Math.abs));
  const error = velocityPart.error + Number.EPSILON * magnitude * (1 + reflectionCount);
  return { shapePart, velocityPart, total: { value: shapePart + velocityPart.value, error } };
}
