import { evaluateExpression } from '../expression/evaluateExpression';
import {
  dependsOn,
  type BinaryOperator,
  type Expression,
  type FunctionName,
} from '../expression/expressionTree';
import {
  addLaurent,
  createLaurent,
  createMonomial,
  divideLaurent,
  listCoefficients,
  multiplyLaurent,
  raiseLaurent,
  scaleLaurent,
  type LaurentSeries,
} from './laurentSeries';
import {
  computeExponentialSeries,
  computeLogarithmSeries,
  computeSineAndCosineSeries,
} from './powerSeries';

/** The change of variable x = center + direction·t^power, for small t > 0. */
interface Substitution {
  center: number;
  direction: number;
  power: number;
  termCount: number;
}

/** Keeps orders, and the powers counted from them, exact in a double. */
const MAX_ORDER = 1e9;

function applyFunction(
  name: FunctionName,
  operand: LaurentSeries,
  termCount: number,
): LaurentSeries | null {
  'worklet';
  if (name === 'sqrt') {
    return raiseLaurent(operand, 0.5);
  }
  if (name === 'abs') {
    return scaleLaurent(operand, Math.sign(operand.coefficients[0]));
  }
  const series = listCoefficients(operand, 0, termCount);
  if (operand.order < 0 || series.length === 0) {
    return null;
  }
  if (name === 'exp') {
    return createLaurent(0, computeExponentialSeries(series));
  }
  if (name === 'ln' || name === 'log') {
    const logarithm = createLaurent(0, computeLogarithmSeries(series));
    return scaleLaurent(logarithm, name === 'ln' ? 1 : Math.LOG10E);
  }
  const { sine, cosine } = computeSineAndCosineSeries(series, name.endsWith('h'));
  if (name === 'tan' || name === 'tanh') {
    return divideLaurent(createLaurent(0, sine), createLaurent(0, cosine));
  }
  return createLaurent(0, name === 'sin' || name === 'sinh' ? sine : cosine);
}

function applyOperator(
  operator: BinaryOperator,
  left: LaurentSeries,
  right: LaurentSeries,
  termCount: number,
): LaurentSeries | null {
  'worklet';
  switch (operator) {
    case '+':
      return addLaurent(left, right);
    case '-':
      return addLaurent(left, scaleLaurent(right, -1));
    case '*':
      return multiplyLaurent(left, right);
    case '/':
      return divideLaurent(left, right);
    case '^': {
      const hasLogarithm = left.order === 0 && left.coefficients[0] > 0;
      const logarithm = hasLogarithm ? applyFunction('ln', left, termCount) : null;
      return logarithm && applyFunction('exp', multiplyLaurent(right, logarithm), termCount);
    }
  }
}

function expandVariable({ center, direction, power, termCount }: Substitution): LaurentSeries {
  'worklet';
  const offset = createMonomial(direction, power, termCount);
  return center === 0 ? offset : addLaurent(createMonomial(center, 0, termCount), offset);
}

function rejectInvalid(series: LaurentSeries | null): LaurentSeries | null {
  'worklet';
  const isValid =
    series && Math.abs(series.order) <= MAX_ORDER && Number.isFinite(series.coefficients[0] ?? 0);
  return isValid ? series : null;
}

/** Expands a function of x in powers of t. Returns null if it has no such series, as for ln(t). */
export function expandExpression(
  expression: Expression,
  substitution: Substitution,
): LaurentSeries | null {
  'worklet';
  const { termCount } = substitution;
  if (expression.kind === 'number') {
    return createMonomial(expression.value, 0, termCount);
  }
  if (expression.kind === 'variable') {
    return expandVariable(substitution);
  }
  if (expression.kind === 'negate') {
    const operand = expandExpression(expression.operand, substitution);
    return operand && scaleLaurent(operand, -1);
  }
  if (expression.kind === 'call') {
    const operand = expandExpression(expression.operand, substitution);
    return operand && rejectInvalid(applyFunction(expression.name, operand, termCount));
  }
  const left = expandExpression(expression.left, substitution);
  if (!left) {
    return null;
  }
  if (expression.operator === '^' && !dependsOn(expression.right, 'x')) {
    return rejectInvalid(raiseLaurent(left, evaluateExpression(expression.right, {})));
  }
  const right = expandExpression(expression.right, substitution);
  return right && rejectInvalid(applyOperator(expression.operator, left, right, termCount));
}
