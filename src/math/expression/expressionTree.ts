export const FUNCTION_NAMES = [
  'sin',
  'cos',
  'tan',
  'exp',
  'ln',
  'log',
  'sqrt',
  'abs',
  'sinh',
  'cosh',
  'tanh',
] as const;

export type FunctionName = (typeof FUNCTION_NAMES)[number];

export type BinaryOperator = '+' | '-' | '*' | '/' | '^';

/** A parsed expression. It is plain data, so it can be copied to the UI thread. */
export type Expression =
  | { kind: 'number'; value: number }
  | { kind: 'variable'; name: string }
  | { kind: 'negate'; operand: Expression }
  | { kind: 'binary'; operator: BinaryOperator; left: Expression; right: Expression }
  | { kind: 'call'; name: FunctionName; operand: Expression };

export function isFunctionName(name: string): name is FunctionName {
  return FUNCTION_NAMES.some((functionName) => functionName === name);
}

export function createNumber(value: number): Expression {
  return { kind: 'number', value };
}

export function createNegation(operand: Expression): Expression {
  return { kind: 'negate', operand };
}

export function createBinary(
  operator: BinaryOperator,
  left: Expression,
  right: Expression,
): Expression {
  return { kind: 'binary', operator, left, right };
}

export function createCall(name: FunctionName, operand: Expression): Expression {
  return { kind: 'call', name, operand };
}

export function dependsOn(expression: Expression, variable: string): boolean {
  'worklet';
  switch (expression.kind) {
    case 'number':
      return false;
    case 'variable':
      return expression.name === variable;
    case 'binary':
      return dependsOn(expression.left, variable) || dependsOn(expression.right, variable);
    default:
      return dependsOn(expression.operand, variable);
  }
}

export function hasValue(expression: Expression, value: number): boolean {
  return expression.kind === 'number' && expression.value === value;
}

export function listOperands(expression: Expression): Expression[] {
  if (expression.kind === 'binary') {
    return [expression.left, expression.right];
  }
  return 'operand' in expression ? [expression.operand] : [];
}

/** Lists every node of `expression`, starting with itself. */
export function listSubexpressions(expression: Expression): Expression[] {
  return [expression, ...listOperands(expression).flatMap(listSubexpressions)];
}
