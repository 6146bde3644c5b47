import type { BinaryOperator, Expression } from './expressionTree';
import { getRealFunction, raiseToPower } from './realFunctions';

export type Scope = Record<string, number>;

export type RealFunction = (x: number) => number;

export type FunctionOfXY = (x: number, y: number) => number;

/** Maps each variable name to its value, or to the function that selects its argument. */
type Bindings = Record<string, FunctionOfXY | number>;

function compileOperator(
  operator: BinaryOperator,
  left: FunctionOfXY,
  right: FunctionOfXY,
): FunctionOfXY {
  'worklet';
  switch (operator) {
    case '*':
      return (x, y) => left(x, y) * right(x, y);
    case '+':
      return (x, y) => left(x, y) + right(x, y);
    case '-':
      return (x, y) => left(x, y) - right(x, y);
    case '/':
      return (x, y) => {
        const divisor = right(x, y);
        // NaN, not an infinity, so that 1/(1/x) stays undefined at 0.
        return divisor === 0 ? NaN : left(x, y) / divisor;
      };
    case '^':
      return (x, y) => {
        const base = left(x, y);
        const exponent = right(x, y);
        return exponent === 2 ? base * base : raiseToPower(base, exponent);
      };
  }
}

/** Builds one closure per node, so that a call looks up no node kind and no variable name. */
function compileExpression(expression: Expression, bindings: Bindings): FunctionOfXY {
  'worklet';
  function compileNode(node: Expression): FunctionOfXY {
    if (node.kind === 'binary') {
      return compileOperator(node.operator, compileNode(node.left), compileNode(node.right));
    }
    if (node.kind === 'variable' || node.kind === 'number') {
      const value = node.kind === 'number' ? node.value : bindings[node.name];
      return typeof value === 'function' ? value : () => value;
    }
    const operand = compileNode(node.operand);
    if (node.kind === 'negate') {
      return (x, y) => -operand(x, y);
    }
    const applyFunction = getRealFunction(node.name);
    return (x, y) => applyFunction(operand(x, y));
  }
  return compileNode(expression);
}

/**
 * Returns NaN or an infinity where `expression` is undefined. Each call compiles it again, so a
 * loop should call `bindFunction` or `bindFunctionOfXY` once instead.
 */
export function evaluateExpression(expression: Expression, scope: Scope): number {
  'worklet';
  return compileExpression(expression, scope)(NaN, NaN);
}

/** The closure cannot cross threads: create it where it is called, never in prepared data. */
export function bindFunction(
  expression: Expression,
  parameters: Scope,
  variable = 'x',
): RealFunction {
  'worklet';
  const f = compileExpression(expression, { ...parameters, [variable]: (x) => x });
  return (x) => f(x, NaN);
}

/** Like `bindFunction`, for a function of x and y. */
export function bindFunctionOfXY(expression: Expression, parameters: Scope): FunctionOfXY {
  'worklet';
  return compileExpression(expression, { ...parameters, x: (x) => x, y: (_x, y) => y });
}
