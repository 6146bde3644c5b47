import { evaluateExpression, type Scope } from './evaluateExpression';
import { dependsOn, type BinaryOperator, type Expression } from './expressionTree';
import { getRealFunction, raiseToPower } from './realFunctions';

/** One array of values per variable. All arrays have the same length. */
export type Columns = Record<string, number[]>;

/** Overwrites `left`. Each operator has its own loop because Hermes has no JIT to hoist a switch. */
function combineColumns(operator: BinaryOperator, left: number[], right: number[]): number[] {
  'worklet';
  const count = left.length;
  switch (operator) {
    case '+':
      for (let index = 0; index < count; index += 1) {
        left[index] += right[index];
      }
      return left;
    case '-':
      for (let index = 0; index < count; index += 1) {
        left[index] -= right[index];
      }
      return left;
    case '*':
      for (let index = 0; index < count; index += 1) {
        left[index] *= right[index];
      }
      return left;
    case '/':
      for (let index = 0; index < count; index += 1) {
        const divisor = right[index];
        left[index] = divisor === 0 ? NaN : left[index] / divisor;
      }
      return left;
    case '^':
      for (let index = 0; index < count; index += 1) {
        const base = left[index];
        const exponent = right[index];
        left[index] = exponent === 2 ? base * base : raiseToPower(base, exponent);
      }
      return left;
  }
}

/** Evaluates `expression` at many points, visiting each node once. Returns a new array. */
export function evaluateBatch(
  expression: Expression,
  parameters: Scope,
  columns: Columns,
): number[] {
  'worklet';
  const variables = Object.keys(columns);
  const count = columns[variables[0]].length;
  if (expression.kind === 'number' || !variables.some((name) => dependsOn(expression, name))) {
    return new Array<number>(count).fill(evaluateExpression(expression, parameters));
  }
  if (expression.kind === 'variable') {
    return columns[expression.name].slice();
  }
  if (expression.kind === 'binary') {
    const left = evaluateBatch(expression.left, parameters, columns);
    const right = evaluateBatch(expression.right, parameters, columns);
    return combineColumns(expression.operator, left, right);
  }
  const values = evaluateBatch(expression.operand, parameters, columns);
  if (expression.kind === 'negate') {
    for (let index = 0; index < count; index += 1) {
      values[index] = -values[index];
    }
    return values;
  }
  const applyFunction = getRealFunction(expression.name);
  for (let index = 0; index < count; index += 1) {
    values[index] = applyFunction(values[index]);
  }
  return values;
}
