import {
  createBinary,
  createNegation,
  createNumber,
  hasValue,
  type Expression,
} from './expressionTree';

export const ZERO = createNumber(0);
export const ONE = createNumber(1);
export const TWO = createNumber(2);

export function buildNegation(operand: Expression): Expression {
  if (operand.kind === 'number') {
    return createNumber(0 - operand.value);
  }
  return operand.kind === 'negate' ? operand.operand : createNegation(operand);
}

export function buildSum(left: Expression, right: Expression): Expression {
  if (hasValue(left, 0)) {
    return right;
  }
  if (right.kind === 'negate') {
    return createBinary('-', left, right.operand);
  }
  return hasValue(right, 0) ? left : createBinary('+', left, right);
}

export function buildDifference(left: Expression, right: Expression): Expression {
  if (left.kind === 'number' && right.kind === 'number') {
    return createNumber(left.value - right.value);
  }
  if (hasValue(left, 0)) {
    return buildNegation(right);
  }
  return hasValue(right, 0) ? left : createBinary('-', left, right);
}

/** Multiplies two numbers, unless that would turn π or e into digits. */
function foldProduct(left: number, right: number): Expression {
  const factors = [Math.abs(left), Math.abs(right)];
  const hasNamedConstant = factors.includes(Math.PI) || factors.includes(Math.E);
  if (hasNamedConstant && !factors.includes(1)) {
    return createBinary('*', createNumber(left), createNumber(right));
  }
  return createNumber(left * right);
}

export function buildProduct(left: Expression, right: Expression): Expression {
  if (hasValue(left, 0) || hasValue(right, 0)) {
    return ZERO;
  }
  if (left.kind === 'number' && right.kind === 'number') {
    return foldProduct(left.value, right.value);
  }
  if (left.kind === 'number' && right.kind === 'binary' && right.operator === '*') {
    return buildProduct(buildProduct(left, right.left), right.right);
  }
  if (right.kind === 'negate') {
    return buildNegation(buildProduct(left, right.operand));
  }
  if (hasValue(left, -1)) {
    return buildNegation(right);
  }
  if (hasValue(left, 1)) {
    return right;
  }
  return hasValue(right, 1) ? left : createBinary('*', left, right);
}

export function buildQuotient(numerator: Expression, denominator: Expression): Expression {
  return hasValue(numerator, 0) ? ZERO : createBinary('/', numerator, denominator);
}

export function buildPower(base: Expression, exponent: Expression): Expression {
  if (hasValue(exponent, 0)) {
    return ONE;
  }
  return hasValue(exponent, 1) ? base : createBinary('^', base, exponent);
}

/** Makes `expression` undefined wherever `domainSource` is, by adding 0·domainSource. */
export function restrictToDomain(expression: Expression, domainSource: Expression): Expression {
  return createBinary('+', expression, createBinary('*', ZERO, domainSource));
}
