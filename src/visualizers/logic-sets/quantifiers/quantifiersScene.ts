import { listDomain } from '@/math/logic/finiteModels';
import { formatTruthValue } from '@/math/logic/formatFormula';

import type { Handle, LegendMark, Mark } from '../../model/marks';
import type { View } from '../../model/view';
import { createCellHandle } from '../../parts/gridHandles';
import type { Grid, GridCell } from '../../parts/gridLayout';
import { buildCellText, buildCellTiles, type CellTextStyle } from '../../parts/gridMarks';
import {
  formatFact,
  getPairCell,
  layOutQuantifiers,
  listFactCells,
  type FactCell,
} from './quantifiersLayout';
import type { Evaluation, QuantifiersProblem, Sentence } from './quantifiersModel';

const HEADER_SIZE_PX = 12;
const ELEMENT_STYLE: CellTextStyle = { color: 'quiet', size: HEADER_SIZE_PX };
/** By sentence. Both rings stay visible when they mark the same cell. */
const RING_INSETS_PX = [2, 4.5];

/** Narrower columns get one-character headings. */
const MIN_FULL_HEADING_WIDTH_PX = 32;

function hasNarrowColumns(grid: Grid): boolean {
  'worklet';
  return grid.cellWidth < MIN_FULL_HEADING_WIDTH_PX;
}

function buildHeaderMarks(grid: Grid, evaluation: Evaluation): Mark[] {
  'worklet';
  const { binaryAtom, unaryNames, domainSize } = evaluation;
  const isNarrow = hasNarrowColumns(grid);
  const rowVariable = binaryAtom?.terms[0] ?? 'x';
  const marks = unaryNames.map((name, index) =>
    buildCellText(
      grid,
      { row: 0, column: 1 + index },
      isNarrow ? name : `${name}(${rowVariable})`,
      {
        color: 'blue',
        size: HEADER_SIZE_PX,
      },
    ),
  );
  listDomain(domainSize).forEach((element) => {
    marks.push(
      buildCellText(grid, { row: element, column: 0 }, `${rowVariable}=${element}`, ELEMENT_STYLE),
    );
    if (binaryAtom) {
      const cell = getPairCell(evaluation, 0, element);
      const text = isNarrow && element > 1 ? String(element) : `${binaryAtom.terms[1]}=${element}`;
      marks.push(buildCellText(grid, cell, text, ELEMENT_STYLE));
    }
  });
  if (binaryAtom) {
    const text = isNarrow ? binaryAtom.name : `${binaryAtom.name}(${binaryAtom.terms.join(',')})`;
    marks.push(
      buildCellText(grid, { row: 0, column: 0 }, text, { color: 'accent', size: HEADER_SIZE_PX }),
    );
  }
  return marks;
}

function buildFactMarks(grid: Grid, cells: FactCell[]): Mark[] {
  'worklet';
  const falseCells = cells.filter((cell) => !cell.isTrue);
  const trueUnaryCells = cells.filter((cell) => cell.isTrue && cell.elements.length === 1);
  const truePairCells = cells.filter((cell) => cell.isTrue && cell.elements.length === 2);
  return [
    buildCellTiles(grid, falseCells, { color: 'fill', opacity: 0.7 }),
    buildCellTiles(grid, trueUnaryCells, { color: 'blue', opacity: 0.4 }),
    buildCellTiles(grid, truePairCells, { color: 'accent', opacity: 0.4 }),
    ...cells.map((cell) =>
      buildCellText(grid, cell, formatTruthValue(cell.isTrue), {
        color: cell.isTrue ? 'ink' : 'quiet',
      }),
    ),
  ];
}

/** Uses words, because the canvas font has no ∀ or ∃. */
function getVerdictHeading({ name, inner }: Sentence): string {
  'worklet';
  if (!inner) {
    return name;
  }
  return `${inner.quantifier === '∀' ? 'all' : 'some'} ${inner.variable}?`;
}

/** `getCell` maps 0 to the heading's cell, and each element to the cell of its verdict. */
function buildVerdictMarks(
  grid: Grid,
  sentence: Sentence,
  getCell: (element: number) => GridCell,
): Mark[] {
  'worklet';
  const { name, color, instances } = sentence;
  const heading = hasNarrowColumns(grid) ? name : getVerdictHeading(sentence);
  return [
    buildCellText(grid, getCell(0), heading, { color, size: HEADER_SIZE_PX }),
    ...instances.map(({ element, isTrue }) =>
      buildCellText(grid, getCell(element), isTrue ? '✓' : '✗', { color }),
    ),
  ];
}

/** Lists the cells of the inner quantifier's witnesses or counter-examples. */
function listDecidingCells(
  evaluation: Evaluation,
  { outer, inner, instances }: Sentence,
): GridCell[] {
  'worklet';
  const terms = evaluation.binaryAtom?.terms ?? [];
  if (!outer || !inner || !terms.includes(outer.variable) || !terms.includes(inner.variable)) {
    return [];
  }
  return instances.flatMap(({ element, decidingElement }) => {
    if (decidingElement === null) {
      return [];
    }
    return outer.variable === terms[0]
      ? getPairCell(evaluation, element, decidingElement)
      : getPairCell(evaluation, decidingElement, element);
  });
}

function buildRingMarks(grid: Grid, evaluation: Evaluation): Mark[] {
  'worklet';
  const legend: LegendMark = { kind: 'legend', entries: [] };
  const marks: Mark[] = [legend];
  evaluation.sentences.forEach((sentence, index) => {
    const { name, color, inner } = sentence;
    const cells = listDecidingCells(evaluation, sentence);
    if (inner && cells.length > 0) {
      const meaning = inner.quantifier === '∃' ? 'witness' : 'counter-example';
      legend.entries.push({ text: `${name}: ${meaning} ${inner.variable}`, color });
      marks.push(
        buildCellTiles(grid, cells, { color, outlineWidth: 2, inset: RING_INSETS_PX[index] }),
      );
    }
  });
  return marks;
}

export function buildQuantifierMarks(problem: QuantifiersProblem, view: View): Mark[] {
  'worklet';
  const { prepared } = problem;
  const { grid, rowSentences, columnSentences, firstVerdictColumn } = layOutQuantifiers(
    prepared,
    view,
  );
  const firstVerdictRow = prepared.domainSize + 1;
  const rowVerdicts = rowSentences.flatMap((sentence, index) =>
    buildVerdictMarks(grid, sentence, (row) => ({ row, column: firstVerdictColumn + index })),
  );
  const columnVerdicts = columnSentences.flatMap((sentence, index) =>
    buildVerdictMarks(grid, sentence, (element) =>
      getPairCell(prepared, firstVerdictRow + index, element),
    ),
  );
  return buildHeaderMarks(grid, prepared).concat(
    buildFactMarks(grid, listFactCells(problem)),
    buildRingMarks(grid, prepared),
    rowVerdicts,
    columnVerdicts,
  );
}

export function listQuantifierHandles(problem: QuantifiersProblem, view: View): Handle[] {
  'worklet';
  const { grid } = layOutQuantifiers(problem.prepared, view);
  return listFactCells(problem).map((cell) =>
    createCellHandle(grid, cell, `${formatFact(cell)} is ${cell.isTrue}`),
  );
}
