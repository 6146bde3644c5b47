import { evaluateExpression, type Scope } from './expression/evaluateExpression';
import { listOperands, listSubexpressions, type Expression } from './expression/expressionTree';

function hasFiniteNonZeroOperands(node: Expression, scope: Scope): boolean {
  return listOperands(node)
    .map((operand) => evaluateExpression(operand, scope))
    .every((value) => Number.isFinite(value) && value !== 0);
}

/** Whether the exact value of `node` is non-zero whenever its operands are. */
function preservesNonZero(node: Expression): boolean {
  if (node.kind === 'binary') {
    return ['*', '/', '^'].includes(node.operator);
  }
  return node.kind === 'call' && node.name === 'exp';
}

/** Whether a part of `expression` is defined at `scope` but too large for a double. */
export function overflowsAt(expression: Expression, scope: Scope): boolean {
  return listSubexpressions(expression)
    .filter((node) => Math.abs(evaluateExpression(node, scope)) === Infinity)
    .some((node) => hasFiniteNonZeroOperands(node, scope));
}

/** Whether a part of `expression` is non-zero at `scope` but too small for a double. */
export function underflowsAt(expression: Expression, scope: Scope): boolean {
  return listSubexpressions(expression)
    .filter((node) => preservesNonZero(node) && evaluateExpression(node, scope) === 0)
    .some((node) => hasFiniteNonZeroOperands(node, scope));
}

export function isOutOfRangeAt(expression: Expression, scope: Scope): boolean {
  return overflowsAt(expression, scope) || underflowsAt(expression, scope);
}

/** Whether `expression` is non-finite at `scope` because of overflow or underflow alone. */
export function hasRangeFailure(expression: Expression, scope: Scope): boolean {
  const isNonFinite = (node: Expression): boolean =>
    !Number.isFinite(evaluateExpression(node, scope));
  if (!isNonFinite(expression)) {
    return false;
  }
  const failedOperands = listOperands(expression).filter(isNonFinite);
  return failedOperands.length > 0
    ? failedOperands.every((operand) => hasRangeFailure(operand, scope))
    : isOutOfRangeAt(expression, scope);
}
