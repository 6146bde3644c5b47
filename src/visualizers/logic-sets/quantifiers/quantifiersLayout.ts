// Columns: the header, the unary predicates, the binary predicate, then the verdicts on rows.
// Rows: the header, one per element, then the verdicts on columns.
import { listDomain } from '@/math/logic/finiteModels';

import type { Size } from '../../model/view';
import { getGridArea, layOutGrid, type Grid, type GridCell } from '../../parts/gridLayout';
import type { Evaluation, QuantifiersProblem, Sentence } from './quantifiersModel';

interface QuantifiersLayout {
  grid: Grid;
  /** The sentences whose outer variable runs down the rows, and along the columns. */
  rowSentences: Sentence[];
  columnSentences: Sentence[];
  firstVerdictColumn: number;
}

/** A cell that holds the value of one predicate at one or two elements. */
export interface FactCell extends GridCell {
  predicate: string;
  elements: number[];
  isTrue: boolean;
}

const INSETS_PX = { top: 32, left: 14, right: 14, bottom: 12 };
const LABEL_COLUMN_WEIGHT = 1.2;
const HEADER_ROW_WEIGHT = 0.65;
const MAX_CELL_PX = 64;

export function getPairCell({ unaryNames }: Evaluation, first: number, second: number): GridCell {
  'worklet';
  return { row: first, column: unaryNames.length + second };
}

export function layOutQuantifiers(evaluation: Evaluation, size: Size): QuantifiersLayout {
  'worklet';
  const { binaryAtom, unaryNames, domainSize, sentences } = evaluation;
  const columnVariable = binaryAtom?.terms[1];
  const rowSentences = sentences.filter(({ outer }) => outer && outer.variable !== columnVariable);
  const columnSentences = sentences.filter(
    ({ outer }) => outer && outer.variable === columnVariable,
  );
  const firstVerdictColumn = 1 + unaryNames.length + (binaryAtom ? domainSize : 0);
  const grid = layOutGrid(getGridArea(size, INSETS_PX), {
    rowCount: 1 + domainSize + columnSentences.length,
    columnCount: firstVerdictColumn + rowSentences.length,
    rowWeights: { 0: HEADER_ROW_WEIGHT },
    columnWeights: {
      0: LABEL_COLUMN_WEIGHT,
      [firstVerdictColumn]: LABEL_COLUMN_WEIGHT,
      [firstVerdictColumn + 1]: LABEL_COLUMN_WEIGHT,
    },
    maxCellWidth: MAX_CELL_PX,
    maxCellHeight: MAX_CELL_PX,
  });
  return { grid, rowSentences, columnSentences, firstVerdictColumn };
}

export function listFactCells({ state, prepared }: QuantifiersProblem): FactCell[] {
  'worklet';
  const { pairs, members } = state.data;
  const { binaryAtom, unaryNames } = prepared;
  const domain = listDomain(prepared.domainSize);
  const cells: FactCell[] = [];
  domain.forEach((first) => {
    unaryNames.forEach((predicate, index) => {
      const isTrue = members.some((member) => member[0] === predicate && member[1] === first);
      cells.push({ row: first, column: 1 + index, predicate, elements: [first], isTrue });
    });
    if (binaryAtom) {
      domain.forEach((second) => {
        const { row, column } = getPairCell(prepared, first, second);
        const isTrue = pairs.some((pair) => pair[0] === first && pair[1] === second);
        cells.push({ row, column, predicate: binaryAtom.name, elements: [first, second], isTrue });
      });
    }
  });
  return cells;
}

export function formatFact({ predicate, elements }: FactCell): string {
  'worklet';
  return `${predicate}(${elements.join(', ')})`;
}
