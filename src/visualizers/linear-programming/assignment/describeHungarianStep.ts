import type { HungarianStep } from '@/math/optimize/transport/runHungarian';

import { formatAmount } from '../formatExact';

interface StepText {
  sentence: string;
  caption: string;
}

function describeStart(costs: number[][]): string {
  if (costs.length === costs[0].length) {
    return 'Each worker takes one job. Subtracting a constant from a row or column changes every assignment equally, so the best one stays best.';
  }
  return costs.length > costs[0].length
    ? 'There are more workers than jobs, so dummy jobs of 0 make the table square. A worker who gets one stays idle.'
    : 'There are more jobs than workers, so dummy workers of 0 make the table square. A job that gets one is left undone.';
}

/** `costs` is the unpadded table, and `sumText` adds up the optimal assignment's entries. */
export function describeHungarianStep(
  step: HungarianStep,
  costs: number[][],
  sumText: string,
): StepText {
  const amounts = step.amounts.map(formatAmount).join(', ');
  const size = step.table.length;
  const lineCount = step.matching?.length;
  switch (step.kind) {
    case 'start':
      return { sentence: describeStart(costs), caption: 'Pick one entry in each row and column' };
    case 'convert':
      return {
        sentence: `The method minimizes, so subtract every profit from the largest, ${amounts}. The least total shortfall gives the most profit.`,
        caption: `Each entry is now ${amounts} − profit`,
      };
    case 'reduceRows':
      return {
        sentence:
          'Subtract each row’s minimum. A zero now marks each worker’s best job, and is drawn as an edge.',
        caption: `Row minima: ${amounts}`,
      };
    case 'reduceColumns':
      return {
        sentence:
          'Subtract each column’s minimum, so that every job has a zero too. An assignment of zeros alone would be optimal.',
        caption: `Column minima: ${amounts}`,
      };
    case 'cover':
      return {
        sentence: `${lineCount} lines cover every zero, so only ${lineCount} of the ${size} rows can be matched on zeros. A new zero is needed outside the lines.`,
        caption: `The least uncovered entry is ${amounts}`,
      };
    case 'adjust':
      return {
        sentence: `Subtract ${amounts} from every uncovered entry and add it where two lines cross. That makes a new zero and no negative entry.`,
        caption: `Uncovered −${amounts}, crossings +${amounts}`,
      };
    case 'assign':
      return {
        sentence: `The zeros now need ${size} lines, so ${size} of them share no row or column. They are optimal: add up the original entries in their corners.`,
        caption: sumText,
      };
  }
}
