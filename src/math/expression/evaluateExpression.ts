import type { Expression } from './expressionTree';
import { getRealFunction, raiseToPower } from './realFunctions';

export type Scope = Record<string, number>;

export type RealFunction = (x: number) => number;

/** Returns NaN or an infinity where `expression` is undefined. */
export function evaluateExpression(expression: Expression, scope: Scope): number {
  'worklet';
  switch (expression.kind) {
    case 'variable':
      return scope[expression.name];
    case 'number':
      return expression.value;
    case 'call':
      return getRealFunction(expression.name)(evaluateExpression(expression.operand, scope));
    case 'negate':
      return -evaluateExpression(expression.operand, scope);
  }
  const left = evaluateExpression(expression.left, scope);
  const right = evaluateExpression(expression.right, scope);
  switch (expression.operator) {
    case '*':
      return left * right;
    case '+':
      return left + right;
    case '-':
      return left - right;
    case '/':
      // NaN, not an infinity, so that 1/(1/x) stays undefined at 0.
      return right === 0 ? NaN : left / right;
    case '^':
      return raiseToPower(left, right);
  }
}

/** The closure cannot cross threads: create it where it is called, never in prepared data. */
export function bindFunction(
  expression: Expression,
  parameters: Scope,
  variable = 'x',
): RealFunction {
  'worklet';
  const scope = { ...parameters };
  return (value) => {
    scope[variable] = value;
    return evaluateExpression(expression, scope);
  };
}

/** Like `bindFunction`, for a function of x and y. */
export function bindFunctionOfXY(
  expression: Expression,
  parameters: Scope,
): (x: number, y: number) => number {
  'worklet';
  const scope = { ...parameters };
  return (x, y) => {
    scope.x = x;
    scope.y = y;
    return evaluateExpression(expression, scope);
  };
}
