import { evaluateExpression } from '../expression/evaluateExpression';
import { dependsOn, type Expression, type FunctionName } from '../expression/expressionTree';
import type { PowerSeries } from './powerSeries';
import { countStableTerms, findTaylorCoefficients } from './taylorSeries';

interface Peak {
  power: number;
  logMagnitude: number;
}

const ENTIRE_FUNCTIONS: FunctionName[] = ['sin', 'cos', 'exp', 'sinh', 'cosh'];
const MAX_DEGREE = 96;
const FINE_WINDOW_ENDS = [32, 64, MAX_DEGREE];
const COARSE_WINDOW_ENDS = [24, 48, 72];
const WINDOW_LENGTH = 12;
const MAX_FIT_DISAGREEMENT = 0.03;

/** True if the form of `expression` rules out a singularity anywhere in the complex plane. */
function isEntire(expression: Expression): boolean {
  if (
    expression.kind === 'number' ||
    expression.kind === 'variable' ||
    !dependsOn(expression, 'x')
  ) {
    return true;
  }
  if (expression.kind === 'negate') {
    return isEntire(expression.operand);
  }
  if (expression.kind === 'call') {
    return ENTIRE_FUNCTIONS.includes(expression.name) && isEntire(expression.operand);
  }
  const { operator, left, right } = expression;
  if (operator === '/') {
    return isEntire(left) && !dependsOn(right, 'x');
  }
  if (operator === '^' && dependsOn(left, 'x')) {
    const exponent = evaluateExpression(right, { x: NaN });
    return isEntire(left) && Number.isInteger(exponent) && exponent >= 0;
  }
  return isEntire(left) && isEntire(right);
}

/** Finds the largest term |cₙ|·Rⁿ in a window, since coefficients can oscillate or vanish. */
function findPeak(coefficients: PowerSeries, windowEnd: number, logRadius: number): Peak {
  let peak: Peak = { power: windowEnd, logMagnitude: -Infinity };
  for (let power = windowEnd - WINDOW_LENGTH + 1; power <= windowEnd; power += 1) {
    const logMagnitude = Math.log(Math.abs(coefficients[power]));
    if (logMagnitude + power * logRadius > peak.logMagnitude + peak.power * logRadius) {
      peak = { power, logMagnitude };
    }
  }
  return peak;
}

function getLogSlope(first: Peak, second: Peak): number {
  return (second.logMagnitude - first.logMagnitude) / (second.power - first.power);
}

/** Returns what a factor n in the coefficients would add to `getLogSlope`. */
function getPowerLawSlope(first: Peak, second: Peak): number {
  return Math.log(second.power / first.power) / (second.power - first.power);
}

/** Fits |cₙ| = C·nᵝ/Rⁿ to the peaks of three windows, and returns R. */
function fitRadius(coefficients: PowerSeries, windowEnds: number[]): number {
  const roughPeaks = windowEnds.map((end) => findPeak(coefficients, end, 0));
  const roughLogRadius = -getLogSlope(roughPeaks[0], roughPeaks[2]);
  const [low, middle, high] = windowEnds.map((end) => findPeak(coefficients, end, roughLogRadius));
  const beta =
    (getLogSlope(low, middle) - getLogSlope(middle, high)) /
    (getPowerLawSlope(low, middle) - getPowerLawSlope(middle, high));
  return Math.exp(beta * getPowerLawSlope(middle, high) - getLogSlope(middle, high));
}

/**
 * Returns the radius of convergence about `center`: Infinity if that is certain, otherwise an
 * estimate to a few percent, or NaN if the coefficients show no steady trend.
 */
export function estimateConvergenceRadius(expression: Expression, center: number): number {
  if (isEntire(expression)) {
    return Infinity;
  }
  const coefficients = findTaylorCoefficients(expression, center, MAX_DEGREE);
  if (!coefficients || countStableTerms(expression, center, coefficients) <= MAX_DEGREE) {
    return NaN;
  }
  const radius = fitRadius(coefficients, FINE_WINDOW_ENDS);
  const disagreement = Math.abs(fitRadius(coefficients, COARSE_WINDOW_ENDS) / radius - 1);
  return disagreement <= MAX_FIT_DISAGREEMENT ? radius : NaN;
}
