import { listSubexpressions, type Expression } from '../expression/expressionTree';
import { findSignChanges } from '../nonlinear/signChanges';

function listCenteredOperands(node: Expression): Expression[] {
  if (node.kind === 'binary' && node.operator === '^') {
    return [node.left];
  }
  return node.kind === 'call' && node.name === 'abs' ? [node.operand] : [];
}

/** Lists each c between `a` and `b` for which (x − c)ⁿ or |x − c| could form a narrow peak. */
export function listPeakCenters(expression: Expression, a: number, b: number): number[] {
  return listSubexpressions(expression)
    .flatMap(listCenteredOperands)
    .flatMap((operand) => findSignChanges(operand, [Math.min(a, b), Math.max(a, b)]))
    .map(({ x }) => x);
}
