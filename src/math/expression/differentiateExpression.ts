import {
  createCall,
  createNumber,
  dependsOn,
  type Expression,
  type FunctionName,
} from './expressionTree';
import {
  buildDifference,
  buildNegation,
  buildPower,
  buildProduct,
  buildQuotient,
  buildSum,
  ONE,
  TWO,
  ZERO,
} from './simplifyingBuilders';

type BinaryExpression = Extract<Expression, { kind: 'binary' }>;

/** The chain rule for each function, given its argument `u` and that argument's derivative. */
const CHAIN_RULES: Record<FunctionName, (u: Expression, du: Expression) => Expression> = {
  sin: (u, du) => buildProduct(du, createCall('cos', u)),
  cos: (u, du) => buildNegation(buildProduct(du, createCall('sin', u))),
  tan: (u, du) => buildQuotient(du, buildPower(createCall('cos', u), TWO)),
  sinh: (u, du) => buildProduct(du, createCall('cosh', u)),
  cosh: (u, du) => buildProduct(du, createCall('sinh', u)),
  tanh: (u, du) => buildQuotient(du, buildPower(createCall('cosh', u), TWO)),
  exp: (u, du) => buildProduct(du, createCall('exp', u)),
  ln: (u, du) => buildQuotient(du, u),
  log: (u, du) => buildQuotient(du, buildProduct(u, createCall('ln', createNumber(10)))),
  sqrt: (u, du) => buildQuotient(du, buildProduct(TWO, createCall('sqrt', u))),
  abs: (u, du) => buildQuotient(buildProduct(du, u), createCall('abs', u)),
};

function differentiatePower(
  power: BinaryExpression,
  dBase: Expression,
  dExponent: Expression,
): Expression {
  const { left: base, right: exponent } = power;
  const loweredPower = buildPower(base, buildDifference(exponent, ONE));
  const baseTerm = buildProduct(buildProduct(exponent, loweredPower), dBase);
  const isNaturalBase = base.kind === 'number' && base.value === Math.E;
  const logOfBase = isNaturalBase ? ONE : createCall('ln', base);
  const exponentTerm = buildProduct(buildProduct(dExponent, power), logOfBase);
  return buildSum(baseTerm, exponentTerm);
}

function differentiateBinary(expression: BinaryExpression, variable: string): Expression {
  const { operator, left, right } = expression;
  const dLeft = differentiateExpression(left, variable);
  const dRight = differentiateExpression(right, variable);
  switch (operator) {
    case '+':
      return buildSum(dLeft, dRight);
    case '-':
      return buildDifference(dLeft, dRight);
    case '*':
      return buildSum(buildProduct(dLeft, right), buildProduct(left, dRight));
    case '/': {
      if (!dependsOn(right, variable)) {
        return buildQuotient(dLeft, right);
      }
      const numerator = buildDifference(buildProduct(dLeft, right), buildProduct(left, dRight));
      return buildQuotient(numerator, buildPower(right, TWO));
    }
    case '^':
      return differentiatePower(expression, dLeft, dRight);
  }
}

/** Differentiates symbolically. The result is meaningful only where `expression` is defined. */
export function differentiateExpression(expression: Expression, variable: string): Expression {
  switch (expression.kind) {
    case 'number':
      return ZERO;
    case 'variable':
      return expression.name === variable ? ONE : ZERO;
    case 'negate':
      return buildNegation(differentiateExpression(expression.operand, variable));
    case 'call': {
      const dOperand = differentiateExpression(expression.operand, variable);
      return CHAIN_RULES[expression.name](expression.operand, dOperand);
    }
    case 'binary':
      return differentiateBinary(expression, variable);
  }
}
