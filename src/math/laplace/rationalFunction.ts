import { toFraction } from '../exactFraction';
import { evaluateExpression } from '../expression/evaluateExpression';
import { dependsOn, type Expression } from '../expression/expressionTree';
import { InputError } from '../InputError';
import { ONE, ZERO } from '../optimize/exactValues';
import {
  dividePolynomials,
  trimLeadingZeros,
  type ExactPolynomial,
} from '../polynomial/exactPolynomial';
import { listIndices } from '../scalars';

interface RationalFunction {
  numerator: ExactPolynomial;
  denominator: ExactPolynomial;
}

const MAX_DEGREE = 12;

function addPolynomials(left: ExactPolynomial, right: ExactPolynomial): ExactPolynomial {
  const [longer, shorter] = left.length >= right.length ? [left, right] : [right, left];
  const offset = longer.length - shorter.length;
  return trimLeadingZeros(longer.map((term, index) => term.add(shorter[index - offset] ?? ZERO)));
}

function multiplyPolynomials(left: ExactPolynomial, right: ExactPolynomial): ExactPolynomial {
  return left.reduce<ExactPolynomial>((product, coefficient) => {
    const scaledRight = right.map((term) => term.mul(coefficient));
    return addPolynomials([...product, ZERO], scaledRight);
  }, []);
}

/** Cancels common factors by expanding as a continued fraction and folding it up again. */
function reduceQuotient(
  numerator: ExactPolynomial,
  denominator: ExactPolynomial,
): RationalFunction {
  if (denominator.length === 0) {
    throw new InputError('This divides by 0');
  }
  if (Math.max(numerator.length, denominator.length) - 1 > MAX_DEGREE) {
    throw new InputError('The powers are too high');
  }
  const { quotient, remainder } = dividePolynomials(numerator, denominator);
  if (remainder.length === 0) {
    return { numerator: quotient, denominator: [ONE] };
  }
  const tail = reduceQuotient(denominator, remainder);
  return {
    numerator: addPolynomials(multiplyPolynomials(quotient, tail.numerator), tail.denominator),
    denominator: tail.numerator,
  };
}

function createConstant(value: number): RationalFunction {
  if (!Number.isFinite(value)) {
    throw new InputError('A constant here has no finite value');
  }
  return { numerator: trimLeadingZeros([toFraction(value)]), denominator: [ONE] };
}

function addRationals(left: RationalFunction, right: RationalFunction): RationalFunction {
  const numerator = addPolynomials(
    multiplyPolynomials(left.numerator, right.denominator),
    multiplyPolynomials(right.numerator, left.denominator),
  );
  return reduceQuotient(numerator, multiplyPolynomials(left.denominator, right.denominator));
}

function multiplyRationals(left: RationalFunction, right: RationalFunction): RationalFunction {
  return reduceQuotient(
    multiplyPolynomials(left.numerator, right.numerator),
    multiplyPolynomials(left.denominator, right.denominator),
  );
}

function raiseRational(base: RationalFunction, exponent: number): RationalFunction {
  if (!Number.isInteger(exponent) || Math.abs(exponent) > MAX_DEGREE) {
    throw new InputError(`Use whole-number powers up to ${MAX_DEGREE}`);
  }
  const factor = exponent < 0 ? { numerator: base.denominator, denominator: base.numerator } : base;
  return listIndices(Math.abs(exponent)).reduce(
    (product) => multiplyRationals(product, factor),
    createConstant(1),
  );
}

/** Converts `expression` to lowest terms. Throws an InputError unless it is rational in `variable`. */
export function toRationalFunction(expression: Expression, variable: string): RationalFunction {
  const convert = (node: Expression): RationalFunction => toRationalFunction(node, variable);
  const negate = (node: Expression): RationalFunction =>
    multiplyRationals(createConstant(-1), convert(node));
  if (!dependsOn(expression, variable)) {
    return createConstant(evaluateExpression(expression, {}));
  }
  if (expression.kind === 'variable') {
    return { numerator: [ONE, ZERO], denominator: [ONE] };
  }
  if (expression.kind === 'negate') {
    return negate(expression.operand);
  }
  if (expression.kind === 'binary') {
    const { operator, left, right } = expression;
    if (operator === '+' || operator === '-') {
      return addRationals(convert(left), operator === '+' ? convert(right) : negate(right));
    }
    if (operator === '*' || operator === '/') {
      return multiplyRationals(
        convert(left),
        raiseRational(convert(right), operator === '*' ? 1 : -1),
      );
    }
    if (!dependsOn(right, variable)) {
      return raiseRational(convert(left), evaluateExpression(right, {}));
    }
  }
  throw new InputError(`Use a ratio of polynomials in ${variable}`);
}
