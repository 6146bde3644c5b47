import { evaluateExpression } from './evaluateExpression';
import { createCall, listSubexpressions, type Expression } from './expressionTree';

/** Returns NaN if `exponent` depends on x or y. */
function evaluateExponent(exponent: Expression): number {
  return evaluateExpression(exponent, { x: NaN, y: NaN });
}

function isEvenPower(node: Expression): boolean {
  return node.kind === 'binary' && node.operator === '^' && evaluateExponent(node.right) % 2 === 0;
}

/** Recognizes only the common forms, such as 1 + x² and 1 + exp(x). */
function isAlwaysPositive(expression: Expression): boolean {
  if (expression.kind === 'number') {
    return expression.value > 0;
  }
  if (expression.kind === 'binary' && expression.operator === '+') {
    const terms = [expression.left, expression.right];
    return (
      terms.some(isAlwaysPositive) &&
      terms.every((term) => isAlwaysPositive(term) || isEvenPower(term))
    );
  }
  return expression.kind === 'call' && (expression.name === 'exp' || expression.name === 'cosh');
}

/** Lists factors that share the zeros of `expression`, so x²·exp(y) gives only x. */
function listFactors(expression: Expression): Expression[] {
  if (isAlwaysPositive(expression)) {
    return [];
  }
  switch (expression.kind) {
    case 'number':
      return [];
    case 'variable':
      return [expression];
    case 'negate':
      return listFactors(expression.operand);
    case 'call':
      return expression.name === 'abs' || expression.name === 'sqrt'
        ? listFactors(expression.operand)
        : [expression];
  }
  const { operator, left, right } = expression;
  if (operator === '+' || operator === '-') {
    return [expression];
  }
  return (operator === '*' ? [left, right] : [left]).flatMap(listFactors);
}

/** Lists what must not be 0 for the operation at `node` to be defined. */
function listNonzeroOperands(node: Expression): Expression[] {
  if (node.kind === 'call' && node.name === 'tan') {
    return [createCall('cos', node.operand)];
  }
  if (node.kind === 'call' && (node.name === 'ln' || node.name === 'log')) {
    return [node.operand];
  }
  if (node.kind === 'binary' && node.operator === '^') {
    return evaluateExponent(node.right) < 0 ? [node.left] : [];
  }
  return node.kind === 'binary' && node.operator === '/' ? [node.right] : [];
}

function listRadicands(node: Expression): Expression[] {
  if (node.kind === 'binary' && node.operator === '^') {
    const exponent = evaluateExponent(node.right);
    return exponent > 0 && exponent < 1 ? [node.left] : [];
  }
  return node.kind === 'call' && node.name === 'sqrt' ? [node.operand] : [];
}

/** Lists the factors at whose zeros a function of x and y is undefined. */
export function listSingularFactors(expression: Expression): Expression[] {
  return listSubexpressions(expression).flatMap(listNonzeroOperands).flatMap(listFactors);
}

/** Lists the factors under a root, at whose zeros a function of x and y can be infinitely steep. */
export function listRadicandFactors(expression: Expression): Expression[] {
  return listSubexpressions(expression).flatMap(listRadicands).flatMap(listFactors);
}

export function listAbsOperands(expression: Expression): Expression[] {
  return listSubexpressions(expression).flatMap((node) =>
    node.kind === 'call' && node.name === 'abs' ? [node.operand] : [],
  );
}

export function listPowerBases(expression: Expression): Expression[] {
  return listSubexpressions(expression).flatMap((node) =>
    node.kind === 'binary' && node.operator === '^' ? [node.left] : [],
  );
}
