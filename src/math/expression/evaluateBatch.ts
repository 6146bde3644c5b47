import type { Scope } from './evaluateExpression';
import type { BinaryOperator, Expression } from './expressionTree';
import { getRealFunction, raiseToPower } from './realFunctions';

/** One array of values per variable. All arrays have the same length. */
type Columns = Record<string, number[]>;

/** A subexpression's value at every point, or one number if it is the same at all of them. */
type Operand = number[] | number;

/** Overwrites an array operand. Hermes has no JIT to hoist a switch, so each operator has a loop. */
function combineOperands(operator: BinaryOperator, left: Operand, right: Operand): number[] {
  'worklet';
  const lefts = typeof left === 'number' ? null : left;
  const rights = typeof right === 'number' ? null : right;
  const leftConstant = typeof left === 'number' ? left : NaN;
  const rightConstant = typeof right === 'number' ? right : NaN;
  const results = lefts ?? rights ?? [NaN];
  const count = results.length;
  switch (operator) {
    case '+':
      for (let index = 0; index < count; index += 1) {
        const leftValue = lefts ? lefts[index] : leftConstant;
        results[index] = leftValue + (rights ? rights[index] : rightConstant);
      }
      return results;
    case '-':
      for (let index = 0; index < count; index += 1) {
        const leftValue = lefts ? lefts[index] : leftConstant;
        results[index] = leftValue - (rights ? rights[index] : rightConstant);
      }
      return results;
    case '*':
      for (let index = 0; index < count; index += 1) {
        const leftValue = lefts ? lefts[index] : leftConstant;
        results[index] = leftValue * (rights ? rights[index] : rightConstant);
      }
      return results;
    case '/':
      for (let index = 0; index < count; index += 1) {
        const dividend = lefts ? lefts[index] : leftConstant;
        const divisor = rights ? rights[index] : rightConstant;
        results[index] = divisor === 0 ? NaN : dividend / divisor;
      }
      return results;
    case '^':
      for (let index = 0; index < count; index += 1) {
        const base = lefts ? lefts[index] : leftConstant;
        const exponent = rights ? rights[index] : rightConstant;
        if (exponent === 2) {
          results[index] = base * base;
        } else {
          results[index] = exponent === 3 ? base * base * base : raiseToPower(base, exponent);
        }
      }
      return results;
  }
}

function evaluateOperand(expression: Expression, parameters: Scope, columns: Columns): Operand {
  'worklet';
  if (expression.kind === 'variable') {
    // On Hermes, concat() copies an array many times faster than slice().
    return columns[expression.name]?.concat() ?? parameters[expression.name];
  }
  if (expression.kind === 'number') {
    return expression.value;
  }
  if (expression.kind === 'binary') {
    const left = evaluateOperand(expression.left, parameters, columns);
    const right = evaluateOperand(expression.right, parameters, columns);
    const results = combineOperands(expression.operator, left, right);
    return typeof left === 'number' && typeof right === 'number' ? results[0] : results;
  }
  const operand = evaluateOperand(expression.operand, parameters, columns);
  if (expression.kind === 'negate') {
    return typeof operand === 'number' ? -operand : combineOperands('*', operand, -1);
  }
  const applyFunction = getRealFunction(expression.name);
  if (typeof operand === 'number') {
    return applyFunction(operand);
  }
  const count = operand.length;
  for (let index = 0; index < count; index += 1) {
    operand[index] = applyFunction(operand[index]);
  }
  return operand;
}

/** Evaluates `expression` at many points, visiting each node once. Returns a new array. */
export function evaluateBatch(
  expression: Expression,
  parameters: Scope,
  columns: Columns,
): number[] {
  'worklet';
  const values = evaluateOperand(expression, parameters, columns);
  return typeof values === 'number' ? Object.values(columns)[0].concat().fill(values) : values;
}
