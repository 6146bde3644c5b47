import type { Expression } from '../expression/expressionTree';
import { applyComplexFunction, raiseToComplexPower } from './complexFunctions';
import { divideComplex, scaleComplex, type Complex } from './complexNumber';

/** Evaluates an expression in z, i, x = Re z and y = Im z. It is non-finite where undefined. */
export function evaluateComplex(expression: Expression, z: Complex): Complex {
  'worklet';
  switch (expression.kind) {
    case 'variable':
      if (expression.name === 'z') {
        return z;
      }
      if (expression.name === 'i') {
        return { re: 0, im: 1 };
      }
      return { re: expression.name === 'x' ? z.re : z.im, im: 0 };
    case 'number':
      return { re: expression.value, im: 0 };
    case 'call':
      return applyComplexFunction(expression.name, evaluateComplex(expression.operand, z));
    case 'negate':
      return scaleComplex(evaluateComplex(expression.operand, z), -1);
  }
  const left = evaluateComplex(expression.left, z);
  const right = evaluateComplex(expression.right, z);
  // Hermes does not inline calls, so the commonest operators are written out.
  switch (expression.operator) {
    case '*':
      return {
        re: left.re * right.re - left.im * right.im,
        im: left.re * right.im + left.im * right.re,
      };
    case '+':
      return { re: left.re + right.re, im: left.im + right.im };
    case '-':
      return { re: left.re - right.re, im: left.im - right.im };
    case '/':
      return divideComplex(left, right);
    case '^':
      return raiseToComplexPower(left, right);
  }
}
