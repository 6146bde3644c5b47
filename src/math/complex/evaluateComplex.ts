import type { BinaryOperator, Expression } from '../expression/expressionTree';
import { applyComplexFunction, raiseToComplexPower } from './complexFunctions';
import { divideComplex, scaleComplex, type Complex } from './complexNumber';

export type ComplexFunction = (z: Complex) => Complex;

function compileOperator(
  operator: BinaryOperator,
  left: ComplexFunction,
  right: ComplexFunction,
): ComplexFunction {
  'worklet';
  // Hermes does not inline calls, so the commonest operators are written out.
  switch (operator) {
    case '*':
      return (z) => {
        const first = left(z);
        const second = right(z);
        return {
          re: first.re * second.re - first.im * second.im,
          im: first.re * second.im + first.im * second.re,
        };
      };
    case '+':
    case '-': {
      const sign = operator === '+' ? 1 : -1;
      return (z) => {
        const first = left(z);
        const second = right(z);
        return { re: first.re + sign * second.re, im: first.im + sign * second.im };
      };
    }
    case '/':
      return (z) => divideComplex(left(z), right(z));
    case '^':
      return (z) => raiseToComplexPower(left(z), right(z));
  }
}

function compileVariable(name: string): ComplexFunction {
  'worklet';
  switch (name) {
    case 'x':
      return (z) => ({ re: z.re, im: 0 });
    case 'y':
      return (z) => ({ re: z.im, im: 0 });
    case 'i':
      return () => ({ re: 0, im: 1 });
    default:
      return (z) => z;
  }
}

/**
 * Compiles an expression in z, i, x = Re z and y = Im z to one closure per node. The result is
 * non-finite where it is undefined. The closure cannot cross threads.
 */
export function bindComplexFunction(expression: Expression): ComplexFunction {
  'worklet';
  if (expression.kind === 'variable') {
    return compileVariable(expression.name);
  }
  if (expression.kind === 'number') {
    const value = { re: expression.value, im: 0 };
    return () => value;
  }
  if (expression.kind === 'binary') {
    const { operator, left, right } = expression;
    return compileOperator(operator, bindComplexFunction(left), bindComplexFunction(right));
  }
  const operand = bindComplexFunction(expression.operand);
  if (expression.kind === 'negate') {
    return (z) => scaleComplex(operand(z), -1);
  }
  const { name } = expression;
  return (z) => applyComplexFunction(name, operand(z));
}

/** Each call compiles `expression` again, so a loop should call `bindComplexFunction` instead. */
export function evaluateComplex(expression: Expression, z: Complex): Complex {
  'worklet';
  return bindComplexFunction(expression)(z);
}
