import { differentiateExpression } from '../expression/differentiateExpression';
import { bindFunctionOfXY, type FunctionOfXY } from '../expression/evaluateExpression';
import { dependsOn, type Expression } from '../expression/expressionTree';
import { buildPower, buildProduct, buildSum, TWO } from '../expression/simplifyingBuilders';
import { listRadicandFactors, listSingularFactors } from '../expression/singularFactors';
import type { SlopeFunction } from './explicitSteps';

/**
 * The equation y′ = `expression`, as plain data. A solution is followed only up to the first zero
 * of an event function. Error control cannot find these: y′ = y/x is smooth all along y = x.
 */
export interface SlopeEquation {
  expression: Expression;
  /** Each is 0 where the slope is undefined. */
  singularEvents: Expression[];
  /** Each is 0 where solutions may merge or branch. */
  branchEvents: Expression[];
}

export interface InitialValueProblem {
  f: SlopeFunction;
  singularEvents: FunctionOfXY[];
  branchEvents: FunctionOfXY[];
  x0: number;
  y0: number;
}

/** Three even samples that straddle the zero of |x| differ by at least this factor. */
const MAX_EVENT_RATIO = 3;

/** Builds g² + (dg/dx)² for the radicand g. Solutions can merge only where they touch g = 0. */
function buildBranchEvent(radicand: Expression, slope: Expression): Expression {
  const rate = buildSum(
    differentiateExpression(radicand, 'x'),
    buildProduct(differentiateExpression(radicand, 'y'), slope),
  );
  return buildSum(buildPower(radicand, TWO), buildPower(rate, TWO));
}

export function createSlopeEquation(expression: Expression): SlopeEquation {
  const branchEvents = listRadicandFactors(expression)
    .filter((radicand) => dependsOn(radicand, 'y'))
    .map((radicand) => buildBranchEvent(radicand, expression));
  return { expression, singularEvents: listSingularFactors(expression), branchEvents };
}

export function bindEquation(equation: SlopeEquation, x0: number, y0: number): InitialValueProblem {
  'worklet';
  const bind = (expression: Expression): FunctionOfXY => bindFunctionOfXY(expression, {});
  return {
    f: bind(equation.expression),
    singularEvents: equation.singularEvents.map(bind),
    branchEvents: equation.branchEvents.map(bind),
    x0,
    y0,
  };
}

/**
 * Whether one of `events` may have a zero within a step, whose start, middle and end are
 * interleaved in `step`. An event that is 0 at the start is ignored, so that a solution can leave.
 */
export function mayContainEvent(events: FunctionOfXY[], step: number[]): boolean {
  'worklet';
  for (let index = 0; index < events.length; index += 1) {
    const event = events[index];
    const startValue = event(step[0], step[1]);
    const middleRatio = event(step[2], step[3]) / startValue;
    const endRatio = event(step[4], step[5]) / startValue;
    const lowest = Math.min(1, middleRatio, endRatio);
    const highest = Math.max(1, middleRatio, endRatio);
    if (Number.isFinite(lowest + highest) && highest > MAX_EVENT_RATIO * lowest) {
      return true;
    }
  }
  return false;
}
