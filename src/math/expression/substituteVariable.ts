import type { Expression } from './expressionTree';

export const X_VARIABLE: Expression = { kind: 'variable', name: 'x' };

/** Replaces the variable of a single-variable expression. */
export function substituteVariable(expression: Expression, replacement: Expression): Expression {
  switch (expression.kind) {
    case 'number':
      return expression;
    case 'variable':
      return replacement;
    case 'binary':
      return {
        ...expression,
        left: substituteVariable(expression.left, replacement),
        right: substituteVariable(expression.right, replacement),
      };
    default:
      return { ...expression, operand: substituteVariable(expression.operand, replacement) };
  }
}
