import type { Expression } from '../expression/expressionTree';
import { listAbsOperands, listPowerBases } from '../expression/singularFactors';
import { findSignChanges } from '../nonlinear/signChanges';

/** Lists each c between `a` and `b` for which (x − c)ⁿ or |x − c| could form a narrow peak. */
export function listPeakCenters(expression: Expression, a: number, b: number): number[] {
  return [...listPowerBases(expression), ...listAbsOperands(expression)]
    .flatMap((operand) => findSignChanges(operand, [Math.min(a, b), Math.max(a, b)]))
    .map(({ x }) => x);
}
