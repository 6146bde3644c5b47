import { applyDenoisedFunction, applyDenoisedOperator } from '../expression/denoisedArithmetic';
import { evaluateExpression } from '../expression/evaluateExpression';
import {
  createBinary,
  createCall,
  dependsOn,
  type BinaryOperator,
  type Expression,
} from '../expression/expressionTree';
import { raiseToPower } from '../expression/realFunctions';
import { ONE } from '../expression/simplifyingBuilders';
import { estimateLimit } from './estimateLimit';
import {
  createEstimate,
  OSCILLATING,
  OUTSIDE_DOMAIN,
  UNKNOWN,
  type Approach,
  type OneSidedLimit,
} from './oneSidedLimit';
import { findLimitByLHopital, findLimitBySeries, findSignNearTarget } from './seriesLimit';

type Call = Extract<Expression, { kind: 'call' }>;
type Binary = Extract<Expression, { kind: 'binary' }>;

/** Wraps a `value` computed from the limits `operands`. NaN, an indeterminate form, gives null. */
function deriveLimit(value: number, operands: OneSidedLimit[]): OneSidedLimit | null {
  if (Number.isNaN(value)) {
    return null;
  }
  const isEstimate = operands.some((operand) => operand.kind === 'estimate');
  return isEstimate ? createEstimate(value) : { kind: 'exact', value };
}

function applyFunctionLaw({ name, operand }: Call, approach: Approach): OneSidedLimit | null {
  const inner = findLimit(operand, approach);
  const needsPositiveOperand = name === 'ln' || name === 'log' || name === 'sqrt';
  if (
    inner.kind === 'outsideDomain' ||
    (needsPositiveOperand && findSignNearTarget(operand, approach, inner.value) < 0)
  ) {
    return OUTSIDE_DOMAIN;
  }
  if ((name === 'sin' || name === 'cos') && Math.abs(inner.value) === Infinity) {
    return OSCILLATING;
  }
  const value = applyDenoisedFunction(name, inner.value);
  return hasOverflowed(inner.value, value) ? UNKNOWN : deriveLimit(value, [inner]);
}

/** A function or a power of a finite, non-zero `operand` is infinite only by overflow. */
function hasOverflowed(operand: number, result: number): boolean {
  return Number.isFinite(operand) && operand !== 0 && Math.abs(result) === Infinity;
}

function applyPowerLaw({ left, right }: Binary, approach: Approach): OneSidedLimit | null {
  if (dependsOn(right, 'x')) {
    const logarithm = createBinary('*', right, createCall('ln', left));
    return findLimit(createCall('exp', logarithm), approach);
  }
  const base = findLimit(left, approach);
  const exponent = evaluateExpression(right, {});
  const baseSign = findSignNearTarget(left, approach, base.value);
  const resultSign = baseSign === 0 ? NaN : raiseToPower(baseSign, exponent);
  if (base.kind === 'outsideDomain' || (baseSign < 0 && Number.isNaN(resultSign))) {
    return OUTSIDE_DOMAIN;
  }
  const value = resultSign * Math.abs(base.value) ** exponent;
  return hasOverflowed(base.value, value) ? UNKNOWN : deriveLimit(value, [base]);
}

/** Combines a bounded oscillation, the left operand if order matters, with the limit `other`. */
function applySqueezeLaw(operator: BinaryOperator, other: OneSidedLimit): OneSidedLimit | null {
  const isSum = operator === '+' || operator === '-';
  const value = applyDenoisedOperator(operator, 1, other.value);
  const dominatesOscillation = isSum ? Math.abs(value) === Infinity : value === 0;
  if (dominatesOscillation) {
    return deriveLimit(value, [other]);
  }
  return Number.isFinite(value) ? OSCILLATING : null;
}

/** Rewrites 0·∞ as ∞/∞, and applies L'Hôpital's rule to that or to a quotient. */
function resolveIndeterminateForm(
  { operator, left, right }: Binary,
  approach: Approach,
  leftValue: number,
): number {
  if (operator === '/') {
    return findLimitByLHopital(left, right, approach)?.value ?? NaN;
  }
  if (operator === '*') {
    const [vanishing, unbounded] = leftValue === 0 ? [left, right] : [right, left];
    const reciprocal = createBinary('/', ONE, vanishing);
    return findLimitByLHopital(unbounded, reciprocal, approach)?.value ?? NaN;
  }
  return NaN;
}

function applyArithmeticLaw(expression: Binary, approach: Approach): OneSidedLimit | null {
  const { operator } = expression;
  const left = findLimit(expression.left, approach);
  const right = findLimit(expression.right, approach);
  if (left.kind === 'outsideDomain' || right.kind === 'outsideDomain') {
    return OUTSIDE_DOMAIN;
  }
  if (left.kind === 'oscillating') {
    return applySqueezeLaw(operator, right);
  }
  if (right.kind === 'oscillating' && operator !== '/') {
    return applySqueezeLaw(operator === '-' ? '+' : operator, left);
  }
  if (Number.isNaN(left.value) || Number.isNaN(right.value)) {
    return null;
  }
  const value =
    operator === '/' && right.value === 0
      ? left.value * findSignNearTarget(expression.right, approach, 0) * Infinity
      : applyDenoisedOperator(operator, left.value, right.value);
  return deriveLimit(
    Number.isNaN(value) ? resolveIndeterminateForm(expression, approach, left.value) : value,
    [left, right],
  );
}

function applyLimitLaws(expression: Expression, approach: Approach): OneSidedLimit | null {
  switch (expression.kind) {
    case 'negate': {
      const operand = findLimit(expression.operand, approach);
      return { ...operand, value: -operand.value };
    }
    case 'call':
      return applyFunctionLaw(expression, approach);
    case 'binary':
      return expression.operator === '^'
        ? applyPowerLaw(expression, approach)
        : applyArithmeticLaw(expression, approach);
    default:
      return null;
  }
}

/**
 * Finds a one-sided limit of a function of x. Series and the limit laws do not suffer the
 * cancellation that sampling does, so sampling comes last and its result is marked as an estimate.
 */
export function findLimit(expression: Expression, approach: Approach): OneSidedLimit {
  return (
    findLimitBySeries(expression, approach) ??
    applyLimitLaws(expression, approach) ??
    estimateLimit(expression, approach)
  );
}
