import { bindFunction } from '../expression/evaluateExpression';
import { createCall, dependsOn, type Expression } from '../expression/expressionTree';
import { evaluateValueAt } from '../pointEvaluation';
import { findSignChanges, listTurningXs } from './signChanges';

/** A subexpression whose value decides whether the whole expression is defined. */
interface DomainGuard {
  operand: Expression;
  allowsZero: boolean;
}

const TOUCH_OFFSET = 1e-3;
const TOUCH_RATIO = 1e-8;

function listGuards(expression: Expression): DomainGuard[] {
  if (expression.kind === 'number' || expression.kind === 'variable') {
    return [];
  }
  if (expression.kind === 'binary') {
    const { operator, left, right } = expression;
    const guards = [...listGuards(left), ...listGuards(right)];
    if (operator === '/') {
      guards.push({ operand: right, allowsZero: false });
    } else if (operator === '^') {
      const isNegativePower = !dependsOn(right, 'x') && bindFunction(right, {})(0) < 0;
      guards.push({ operand: left, allowsZero: !isNegativePower });
    }
    return guards;
  }
  const { operand } = expression;
  const guards = listGuards(operand);
  const name = expression.kind === 'call' ? expression.name : null;
  if (name === 'tan') {
    guards.push({ operand: createCall('cos', operand), allowsZero: false });
  } else if (name === 'ln' || name === 'log' || name === 'sqrt') {
    guards.push({ operand, allowsZero: name === 'sqrt' });
  }
  return guards;
}

/** Lists the zeros at which `expression` crosses the axis or only touches it. */
function listZeros(expression: Expression, xs: number[]): number[] {
  const f = bindFunction(expression, {});
  const touchingXs = listTurningXs(expression, xs).filter(
    (x) => Math.abs(f(x)) <= TOUCH_RATIO * Math.abs(f(x + TOUCH_OFFSET)),
  );
  return [...findSignChanges(expression, xs).map(({ x }) => x), ...touchingXs];
}

/**
 * Returns a point in the span of `xs` where `expression` has no finite value, or null. Reading the
 * formula finds the poles, jumps and holes that fall between samples.
 */
export function findDomainGap(expression: Expression, xs: number[]): number | null {
  const guards = listGuards(expression).filter(({ operand }) => dependsOn(operand, 'x'));
  const forbiddenZeros = guards.flatMap(({ operand, allowsZero }) =>
    allowsZero ? [] : listZeros(operand, xs),
  );
  if (forbiddenZeros.length > 0) {
    return forbiddenZeros[0];
  }
  const f = bindFunction(expression, {});
  const probeXs = [...xs, ...guards.flatMap(({ operand }) => listTurningXs(operand, xs))];
  return probeXs.find((x) => Number.isNaN(evaluateValueAt(f, x))) ?? null;
}
