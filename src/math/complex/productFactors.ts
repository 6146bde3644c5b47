import { createNumber, type Expression } from '../expression/expressionTree';
import { matchIntegerPower } from './inspectExpression';

export interface Factor {
  base: Expression;
  /** An integer, negative for a factor of the denominator. */
  exponent: number;
}

/** Splits `expression`, raised to `exponent`, at its products, quotients and integer powers. */
export function listFactors(expression: Expression, exponent = 1): Factor[] {
  if (expression.kind === 'negate') {
    return [{ base: createNumber(-1), exponent }, ...listFactors(expression.operand, exponent)];
  }
  if (expression.kind === 'binary' && ['*', '/'].includes(expression.operator)) {
    const rightExponent = expression.operator === '*' ? exponent : -exponent;
    return [
      ...listFactors(expression.left, exponent),
      ...listFactors(expression.right, rightExponent),
    ];
  }
  const power = matchIntegerPower(expression);
  return power
    ? listFactors(power.base, exponent * power.exponent)
    : [{ base: expression, exponent }];
}
