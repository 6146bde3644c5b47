import type Fraction from 'fraction.js';

import { sumFractions, type ExactMatrix } from '@/math/linear/exactMatrix';
import { listIndices } from '@/math/scalars';

import type { Readout } from '../../model/readout';
import type { Problem } from '../../model/visualizer';
import type { GridCell } from '../../parts/gridLayout';
import type { MatrixData } from '../matrixSchema';
import { bracketFactor, formatCell } from '../matrixText';

interface ExpansionLine {
  axis: 'row' | 'column';
  index: number;
}

export interface DeterminantData extends MatrixData {
  picture: 'geometry' | 'cofactors';
  line: ExpansionLine;
}

export interface ExpansionTerm {
  cell: GridCell;
  sign: string;
  /** The sign, the entry and its minor, such as "−3 × (−2)". */
  productText: string;
  valueText: string;
  sentence: string;
}

interface Expansion {
  entryTexts: string[][];
  terms: ExpansionTerm[];
  totalText: string;
}

export interface PreparedDeterminant {
  expansion: Expansion;
  readout: Readout;
  isNegative: boolean;
}

export type DeterminantProblem = Problem<DeterminantData, PreparedDeterminant>;

function describeTerm(cell: GridCell, entry: Fraction, cofactor: Fraction): ExpansionTerm {
  const isPositive = (cell.row + cell.column) % 2 === 0;
  const sign = isPositive ? '+' : '−';
  const entryText = formatCell(entry);
  const minorText = formatCell(isPositive ? cofactor : cofactor.neg());
  const valueText = formatCell(entry.mul(cofactor));
  const position = `row ${cell.row + 1} and column ${cell.column + 1}`;
  return {
    cell,
    sign,
    productText: `${sign}${bracketFactor(entryText)} × ${bracketFactor(minorText)}`,
    valueText,
    sentence: entry.equals(0)
      ? `The entry in ${position} is 0, so its term is 0 whatever the minor. Zeros save work.`
      : `Delete ${position}: what is left has determinant ${minorText}. Times the entry ${entryText} and its chessboard sign ${sign}, that gives ${valueText}.`,
  };
}

export function expandAlongLine(
  matrix: ExactMatrix,
  cofactors: ExactMatrix,
  line: ExpansionLine,
): Expansion {
  // `line.index` may be left over from a larger matrix.
  const lineIndex = Math.min(line.index, matrix.length - 1);
  const cells = listIndices(matrix.length).map((index) =>
    line.axis === 'row' ? { row: lineIndex, column: index } : { row: index, column: lineIndex },
  );
  const products = cells.map(({ row, column }) => matrix[row][column].mul(cofactors[row][column]));
  return {
    entryTexts: matrix.map((row) => row.map(formatCell)),
    terms: cells.map((cell) =>
      describeTerm(cell, matrix[cell.row][cell.column], cofactors[cell.row][cell.column]),
    ),
    totalText: formatCell(sumFractions(products)),
  };
}

/** Lists one sentence for each term, and a last one for their sum. */
export function listExpansionSentences({ terms, totalText }: Expansion): string[] {
  const sum = terms.map(({ valueText }) => bracketFactor(valueText)).join(' + ');
  return [
    ...terms.map(({ sentence }) => sentence),
    `The terms ${sum} add up to ${totalText}. Every row and column gives the same total.`,
  ];
}
