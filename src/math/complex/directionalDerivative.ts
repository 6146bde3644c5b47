import { addDenoised, removeNoise } from '../expression/denoisedArithmetic';
import { differentiateExpression } from '../expression/differentiateExpression';
import { createCall, type Expression, type FunctionName } from '../expression/expressionTree';
import { applyComplexFunction, isRealInteger, raiseToComplexPower } from './complexFunctions';
import {
  createComplex,
  divideComplex,
  getModulus,
  multiplyComplex,
  scaleComplex,
  type Complex,
} from './complexNumber';
import { evaluateComplex } from './evaluateComplex';
import { BRANCHED_FUNCTION_NAMES } from './inspectExpression';

/** A dual number for forward-mode differentiation. */
interface Dual {
  value: Complex;
  derivative: Complex;
}

const ZERO = createComplex(0);
const UNDEFINED = createComplex(NaN, NaN);
const Z: Expression = { kind: 'variable', name: 'z' };
const PERIODIC_FUNCTION_NAMES = ['sin', 'cos', 'sinh', 'cosh'];

/** The whole sum is checked too, as exp(iπ) + 1 leaves its error in a part that does not cancel. */
function addTerms(left: Complex, right: Complex): Complex {
  const sum = { re: addDenoised(left.re, right.re), im: addDenoised(left.im, right.im) };
  return removeNoise(getModulus(sum), getModulus(left) + getModulus(right)) === 0 ? ZERO : sum;
}

function addDuals(left: Dual, right: Dual): Dual {
  return {
    value: addTerms(left.value, right.value),
    derivative: addTerms(left.derivative, right.derivative),
  };
}

function negateDual({ value, derivative }: Dual): Dual {
  return { value: scaleComplex(value, -1), derivative: scaleComplex(derivative, -1) };
}

function multiplyDuals(left: Dual, right: Dual): Dual {
  return {
    value: multiplyComplex(left.value, right.value),
    derivative: addTerms(
      multiplyComplex(left.derivative, right.value),
      multiplyComplex(left.value, right.derivative),
    ),
  };
}

function divideDuals(left: Dual, right: Dual): Dual {
  const value = divideComplex(left.value, right.value);
  const correction = scaleComplex(multiplyComplex(value, right.derivative), -1);
  return { value, derivative: divideComplex(addTerms(left.derivative, correction), right.value) };
}

function crossesNegativeAxis({ value, derivative }: Dual): boolean {
  return value.re < 0 && removeNoise(value.im, -value.re) === 0 && derivative.im !== 0;
}

/** Returns 0 for the rounding error that a periodic function leaves at a zero, as in sin(π). */
function removePeriodicNoise(name: FunctionName, result: Complex, operand: Complex): Complex {
  const isNoise = removeNoise(getModulus(result), getModulus(operand)) === 0;
  return isNoise && PERIODIC_FUNCTION_NAMES.includes(name) ? ZERO : result;
}

function applyToDual(name: FunctionName, operand: Dual): Dual {
  if (name === 'tan' || name === 'tanh') {
    const cosine = applyToDual(name === 'tan' ? 'cos' : 'cosh', operand);
    if (getModulus(cosine.value) === 0) {
      return { value: UNDEFINED, derivative: UNDEFINED };
    }
  }
  const value = removePeriodicNoise(name, applyComplexFunction(name, operand.value), operand.value);
  if (name === 'abs') {
    const { re, im } = operand.derivative;
    const radialRate = addDenoised(operand.value.re * re, operand.value.im * im) / value.re;
    return { value, derivative: createComplex(value.re === 0 ? Math.hypot(re, im) : radialRate) };
  }
  if (BRANCHED_FUNCTION_NAMES.includes(name) && crossesNegativeAxis(operand)) {
    return { value, derivative: UNDEFINED };
  }
  const slope = evaluateComplex(differentiateExpression(createCall(name, Z), 'z'), operand.value);
  const denoisedSlope = removePeriodicNoise(name, slope, operand.value);
  return { value, derivative: multiplyComplex(denoisedSlope, operand.derivative) };
}

function raiseDual(base: Dual, exponent: Dual): Dual {
  if (getModulus(exponent.derivative) !== 0) {
    return applyToDual('exp', multiplyDuals(exponent, applyToDual('ln', base)));
  }
  const value = raiseToComplexPower(base.value, exponent.value);
  if (!isRealInteger(exponent.value) && crossesNegativeAxis(base)) {
    return { value, derivative: UNDEFINED };
  }
  const loweredPower = raiseToComplexPower(base.value, addTerms(exponent.value, createComplex(-1)));
  const slope = multiplyComplex(exponent.value, loweredPower);
  return { value, derivative: multiplyComplex(slope, base.derivative) };
}

/**
 * Returns f(z) and the limit of (f(z + t·direction) − f(z))/t as t falls to 0. The limit is
 * one-sided, so it is also exact at a corner, such as that of |z| at 0.
 */
export function differentiateAlong(expression: Expression, z: Complex, direction: Complex): Dual {
  switch (expression.kind) {
    case 'number':
      return { value: createComplex(expression.value), derivative: ZERO };
    case 'variable':
      return {
        value: evaluateComplex(expression, z),
        derivative: expression.name === 'i' ? ZERO : evaluateComplex(expression, direction),
      };
    case 'negate':
      return negateDual(differentiateAlong(expression.operand, z, direction));
    case 'call':
      return applyToDual(expression.name, differentiateAlong(expression.operand, z, direction));
  }
  const left = differentiateAlong(expression.left, z, direction);
  const right = differentiateAlong(expression.right, z, direction);
  switch (expression.operator) {
    case '+':
      return addDuals(left, right);
    case '-':
      return addDuals(left, negateDual(right));
    case '*':
      return multiplyDuals(left, right);
    case '/':
      return divideDuals(left, right);
    case '^':
      return raiseDual(left, right);
  }
}

/** Like `evaluateComplex`, but rounding in a sum or in sin(π) cannot hide a zero divisor. */
export function evaluateDenoisedComplex(expression: Expression, z: Complex): Complex {
  return differentiateAlong(expression, z, ZERO).value;
}
