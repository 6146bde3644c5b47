import { differentiateExpression } from '../expression/differentiateExpression';
import { evaluateBatch } from '../expression/evaluateBatch';
import { bindFunction, type RealFunction } from '../expression/evaluateExpression';
import { dependsOn, type Expression } from '../expression/expressionTree';
import { interpolateValue, listIndices, roundToStep } from '../scalars';

export interface SignChange {
  x: number;
  /** True from negative to positive. */
  isRising: boolean;
}

const CELL_COUNT = 400;
const BISECTION_COUNT = 56;
const ROUND_ROOT_STEP = 0.001;

/** Lists samples of [start, end]. They are densest near 0, so a wide interval keeps its detail. */
export function listScanPoints(start: number, end: number): number[] {
  const innerXs = listIndices(CELL_COUNT - 1).map((index) =>
    Math.sinh(interpolateValue(Math.asinh(start), Math.asinh(end), (index + 1) / CELL_COUNT)),
  );
  return [start, ...innerXs, end];
}

function locateSignChange(f: RealFunction, start: number, end: number): number {
  const startSign = Math.sign(f(start));
  let low = start;
  let high = end;
  for (let count = 0; count < BISECTION_COUNT; count += 1) {
    const middle = (low + high) / 2;
    if (Math.sign(f(middle)) === startSign) {
      low = middle;
    } else {
      high = middle;
    }
  }
  // Rounding blurs a multiple root, so a round neighbour where f is 0 or undefined is preferred.
  const roundX = roundToStep(high, ROUND_ROOT_STEP);
  const isRootOrGap = f(roundX) === 0 || !Number.isFinite(f(roundX));
  return isRootOrGap && roundX >= start && roundX <= end ? roundX : high;
}

/** Finds where `expression` changes sign between the increasing samples `xs`. */
export function findSignChanges(expression: Expression, xs: number[]): SignChange[] {
  const f = bindFunction(expression, {});
  const samples = evaluateBatch(expression, {}, { x: xs })
    .map((value, index) => ({ x: xs[index], sign: Math.sign(value) }))
    .filter(({ sign }) => Math.abs(sign) === 1);
  const changes: SignChange[] = [];
  for (let index = 1; index < samples.length; index += 1) {
    const previous = samples[index - 1];
    const { x, sign } = samples[index];
    if (sign !== previous.sign) {
      changes.push({ x: locateSignChange(f, previous.x, x), isRising: sign > 0 });
    }
  }
  return changes;
}

export function listTurningXs(expression: Expression, xs: number[]): number[] {
  const derivative = differentiateExpression(expression, 'x');
  return dependsOn(derivative, 'x') ? findSignChanges(derivative, xs).map(({ x }) => x) : [];
}
