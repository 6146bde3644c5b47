import { listOperands, listSubexpressions, type Expression } from '../expression/expressionTree';
import { listTurningXs } from './signChanges';

/** One of these offsets lands on the side of a peak of any width that a learner can type. */
const PEAK_OFFSETS = [1e-4, 1e-3, 0.01, 0.1, 1];

/** Whether `node` is exp(u), or a number to the power u. */
function isExponential(node: Expression): boolean {
  if (node.kind === 'binary') {
    return node.operator === '^' && node.left.kind === 'number';
  }
  return node.kind === 'call' && node.name === 'exp';
}

/** Adds samples beside each exponential's peak, which underflow could hide between two of `xs`. */
export function addPeakSamples(expression: Expression, xs: number[]): number[] {
  const peakSamples = listSubexpressions(expression)
    .filter(isExponential)
    .flatMap(listOperands)
    .flatMap((operand) => listTurningXs(operand, xs))
    .flatMap((peakX) => PEAK_OFFSETS.flatMap((offset) => [peakX - offset, peakX + offset]))
    .filter((x) => x > xs[0] && x < xs[xs.length - 1]);
  return [...xs, ...peakSamples].sort((first, second) => first - second);
}
