import type Fraction from 'fraction.js';

import type { Elimination, RowOperation } from '@/math/linear/elimination';
import { toNumberMatrix, type ExactMatrix, type ExactVector } from '@/math/linear/exactMatrix';
import { formatCount } from '@/study/formatText';

import { bracketFactor, formatCell } from '../matrixText';
import { formatRowName, listUnknownNames, type ReductionStep } from './reductionModel';

function formatMultiple(factor: Fraction, name: string): string {
  const magnitude = factor.abs();
  return magnitude.equals(1) ? name : bracketFactor(formatCell(magnitude)) + name;
}

/** Formats an equation with one term per cell: ["2x", "− y", "= 3"]. */
function formatEquation(row: ExactVector): string[] {
  const coefficients = row.slice(0, -1);
  const names = listUnknownNames(coefficients.length);
  const leadingIndex = coefficients.findIndex((coefficient) => !coefficient.equals(0));
  const terms = coefficients.map((coefficient, index) => {
    if (coefficient.equals(0)) {
      return leadingIndex < 0 && index === coefficients.length - 1 ? '0' : '';
    }
    const [plus, minus] = index === leadingIndex ? ['', '−'] : ['+ ', '− '];
    return (coefficient.lt(0) ? minus : plus) + formatMultiple(coefficient, names[index]);
  });
  return [...terms, `= ${formatCell(row[coefficients.length])}`];
}

function formatOperation(operation: RowOperation): string {
  const rowName = formatRowName(operation.row);
  const pivotRowName = formatRowName(operation.pivot.row);
  if (operation.kind === 'swap') {
    return `${pivotRowName} ↔ ${rowName}`;
  }
  const multiple = formatMultiple(operation.factor, pivotRowName);
  const isNegative = operation.factor.lt(0);
  return operation.kind === 'scale'
    ? `${rowName} → ${isNegative ? '−' : ''}${multiple}`
    : `${rowName} → ${rowName} ${isNegative ? '−' : '+'} ${multiple}`;
}

/** `before` holds the cell texts that `operation` starts from. */
function explainOperation(operation: RowOperation, before: string[][]): string {
  const { row, pivot } = operation;
  const rowName = formatRowName(row);
  const pivotRowName = formatRowName(pivot.row);
  const unknown = listUnknownNames(before[0].length - 1)[pivot.column];
  const entryText = before[row][pivot.column];
  const pivotText = before[pivot.row][pivot.column];
  if (operation.kind === 'swap') {
    return `A pivot cannot be 0, so exchange ${pivotRowName} with ${rowName}, which has ${entryText} in column ${pivot.column + 1}.`;
  }
  if (operation.kind === 'scale') {
    return `Divide ${rowName} by its pivot ${pivotText}, so that ${unknown} has the coefficient 1.`;
  }
  const position = row > pivot.row ? 'below' : 'above';
  const verb = operation.factor.lt(0) ? 'subtract' : 'add';
  const multiple = formatMultiple(operation.factor, pivotRowName);
  return `To clear the ${entryText} ${position} the pivot ${pivotText}, ${verb} ${multiple}. This removes ${unknown} from ${rowName} and keeps the solutions.`;
}

function describeMatrix(matrix: ExactMatrix): Pick<ReductionStep, 'after' | 'entries'> {
  return {
    after: matrix.map((row) => row.map(formatCell)),
    entries: toNumberMatrix(matrix),
  };
}

/** Lists the set-up, one step for each row operation, and a summary that ends in `conclusion`. */
export function listReductionSteps(
  augmented: ExactMatrix,
  elimination: Elimination,
  conclusion: string,
): ReductionStep[] {
  const steps: ReductionStep[] = [
    {
      ...describeMatrix(augmented),
      before: augmented.map(formatEquation),
      caption: 'Write as [A | b]',
      sentence: 'Only the numbers matter, so write each equation as a row of the matrix [A | b].',
      pivots: [],
      operation: null,
    },
  ];
  for (const { operation, matrix } of elimination.steps) {
    const previous = steps[steps.length - 1];
    const { row, pivot, kind } = operation;
    steps.push({
      ...describeMatrix(matrix),
      before: previous.after,
      caption: formatOperation(operation),
      sentence: explainOperation(operation, previous.after),
      pivots: elimination.pivots.slice(0, Math.max(previous.pivots.length, pivot.row + 1)),
      operation: { row, pivot, isSwap: kind === 'swap' },
    });
  }
  const operationCount = elimination.steps.length;
  steps.push({
    ...steps[steps.length - 1],
    before: steps[0].after,
    caption: formatCount(operationCount, 'row operation'),
    sentence: conclusion,
    pivots: elimination.pivots,
    operation: null,
  });
  return steps;
}
