import type { BoundedValue } from '../boundedValue';
import { evaluateBatch } from '../expression/evaluateBatch';
import { bindFunction } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import { createZeros } from '../filledArrays';
import { evaluateValueAt } from '../pointEvaluation';
import { integrateAdaptively } from '../quadrature/integrateAdaptively';
import { sumValues } from '../scalars';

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

interface FoldedPoints {
  positions: number[];
  /** −1 after an odd number of reflections, 0 at an image of an end, and otherwise 1. */
  signs: number[];
}

const OFFSET_SAMPLE_COUNT = 96;
const END_TOLERANCE = 1e-12;

/** Maps each of `xs` to the point of the string whose data the odd extension carries there. */
function foldOntoString(xs: number[], length: number | null): FoldedPoints {
  'worklet';
  const count = xs.length;
  const positions = xs.concat();
  const signs = createZeros(count);
  if (length === null) {
    return { positions, signs: signs.fill(1) };
  }
  const period = 2 * length;
  const tolerance = END_TOLERANCE * length;
  for (let index = 0; index < count; index += 1) {
    const reducedX = xs[index] - period * Math.round(xs[index] / period);
    const sign = reducedX < 0 ? -1 : 1;
    const position = sign * reducedX;
    positions[index] = position < length ? position : length;
    signs[index] = position < tolerance || position > length - tolerance ? 0 : sign;
  }
  return { positions, signs };
}

function sampleExtension(expression: Expression, xs: number[], length: number | null): number[] {
  'worklet';
  const { positions, signs } = foldOntoString(xs, length);
  const values = evaluateBatch(expression, {}, { x: positions });
  for (let index = 0; index < xs.length; index += 1) {
    values[index] *= signs[index];
  }
  return values;
}

function shiftPositions(xs: number[], offset: number): number[] {
  'worklet';
  const shifted = xs.concat();
  for (let index = 0; index < xs.length; index += 1) {
    shifted[index] += offset;
  }
  return shifted;
}

/** Applies the midpoint rule, skipping points where `expression` has no finite value. */
function estimateIntegral(expression: Expression, start: number, end: number): number {
  'worklet';
  const step = (end - start) / OFFSET_SAMPLE_COUNT;
  const xs = createZeros(OFFSET_SAMPLE_COUNT);
  for (let index = 0; index < OFFSET_SAMPLE_COUNT; index += 1) {
    xs[index] = start + (index + 0.5) * step;
  }
  const values = evaluateBatch(expression, {}, { x: xs });
  let total = 0;
  for (let index = 0; index < OFFSET_SAMPLE_COUNT; index += 1) {
    total += Number.isFinite(values[index]) ? values[index] : 0;
  }
  return step * total;
}

/** Integrates the velocity from `referenceX` to each of the evenly spaced `xs`, by the midpoint rule. */
function accumulateVelocity(
  { velocity, length, referenceX }: VibratingString,
  xs: number[],
): number[] {
  'worklet';
  const totals = createZeros(xs.length);
  if (velocity.kind === 'number' && velocity.value === 0) {
    return totals;
  }
  // The integral of an odd periodic function is even and periodic, so the limit can be folded.
  const [limit] = foldOntoString([xs[0]], length).positions;
  totals[0] = estimateIntegral(velocity, referenceX, limit);
  const spacing = xs[1] - xs[0];
  const values = sampleExtension(velocity, shiftPositions(xs, spacing / 2), length);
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
  const origins = shiftPositions(xs, -direction * string.speed * t);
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
  const { positions, signs } = foldOntoString([x - speed * t, x + speed * t], length);
  const [start, end] = positions;
  const f = bindFunction(string.shape, {});
  const shapeValues = signs.map((sign, index) =>
    sign === 0 ? 0 : sign * evaluateValueAt(f, positions[index]),
  );
  const shapePart = sumValues(shapeValues) / 2;
  const integral = integrateAdaptively(bindFunction(string.velocity, {}), start, end);
  const velocityPart = { value: integral.value / (2 * speed), error: integral.error / (2 * speed) };
  // Rounding in x ± ct grows with the number of reflections.
  const reflectionCount = length === null ? 0 : (speed * t) / length;
  const magnitude = 1 + sumValues([...shapeValues, velocityPart.value].map(Math.abs));
  const error = velocityPart.error + Number.EPSILON * magnitude * (1 + reflectionCount);
  return { shapePart, velocityPart, total: { value: shapePart + velocityPart.value, error } };
}
