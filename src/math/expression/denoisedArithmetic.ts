import type { Scope } from './evaluateExpression';
import type { BinaryOperator, Expression, FunctionName } from './expressionTree';
import { getRealFunction, raiseToPower } from './realFunctions';

const RELATIVE_NOISE = 5e-14;

/** Returns 0 if `value` is only the rounding error left by operands of size `scale`. */
export function removeNoise(value: number, scale: number): number {
  'worklet';
  return Math.abs(value) < RELATIVE_NOISE * scale ? 0 : value;
}

export function addDenoised(left: number, right: number): number {
  'worklet';
  return removeNoise(left + right, Math.abs(left) + Math.abs(right));
}

/** Unlike the Math functions, this gives 0 for sin(π) and NaN for tan(π/2). */
export function applyDenoisedFunction(name: FunctionName, operand: number): number {
  'worklet';
  if (name === 'tan') {
    const cosine = applyDenoisedFunction('cos', operand);
    return cosine === 0 ? NaN : applyDenoisedFunction('sin', operand) / cosine;
  }
  const value = getRealFunction(name)(operand);
  if (name === 'sin' || name === 'cos') {
    return removeNoise(value, Math.abs(operand));
  }
  return name === 'ln' || name === 'log' ? removeNoise(value, 1) : value;
}

export function applyDenoisedOperator(
  operator: BinaryOperator,
  left: number,
  right: number,
): number {
  switch (operator) {
    case '+':
      return addDenoised(left, right);
    case '-':
      return addDenoised(left, -right);
    case '*':
      return left * right;
    case '/':
      return right === 0 ? NaN : left / right;
    case '^':
      return left === 0 && right <= 0 ? NaN : raiseToPower(left, right);
  }
}

function evaluateNode(node: Expression, x: number, parameters: Scope): number {
  switch (node.kind) {
    case 'number':
      return node.value;
    case 'variable':
      return parameters[node.name] ?? x;
    case 'negate':
      return -evaluateNode(node.operand, x, parameters);
    case 'call': {
      const operand = evaluateNode(node.operand, x, parameters);
      const value = applyDenoisedFunction(node.name, operand);
      // ln(0) is undefined. Any other infinity is an overflow, whose reciprocal is still 0.
      return operand === 0 && !Number.isFinite(value) ? NaN : value;
    }
    case 'binary': {
      const left = evaluateNode(node.left, x, parameters);
      const right = evaluateNode(node.right, x, parameters);
      return applyDenoisedOperator(node.operator, left, right);
    }
  }
}

/**
 * Evaluates a function of x, or returns NaN where it is undefined. Rounding cannot hide a zero
 * divisor, so (x − π)/sin(x) is undefined at π.
 */
export function evaluateDenoised(
  expression: Expression,
  x: number,
  parameters: Scope = {},
): number {
  const value = evaluateNode(expression, x, parameters);
  return Number.isFinite(value) ? value : NaN;
}
