import { formatIndexedName } from '@/math/unicodeScripts';

import type { ColorRole, Mark } from '../../model/marks';
import type { Grid, GridCell } from '../../parts/gridLayout';
import { buildCellText } from '../../parts/gridMarks';
import { ROUTE_LETTERS, type TransportStep } from './transportStep';

const MARGIN_TEXT_SIZE = 12;
const MARGIN_TITLE_SIZE = 11;

/** Writes each row's (or each column's) name, its supply (or demand) and its note. */
export function buildMarginMarks(grid: Grid, step: TransportStep, axis: keyof GridCell): Mark[] {
  'worklet';
  const isRow = axis === 'row';
  const totals = isRow ? step.supply : step.demand;
  const notes = isRow ? step.rowNotes : step.columnNotes;
  const totalOffset = 1 + (isRow ? step.demand : step.supply).length;
  const marks: Mark[] = [];

  function addText(line: number, offset: number, text: string, color: ColorRole): void {
    const cell = isRow ? { row: line, column: offset } : { row: offset, column: line };
    const size = line === 0 ? MARGIN_TITLE_SIZE : MARGIN_TEXT_SIZE;
    marks.push(buildCellText(grid, cell, text, { color, size }));
  }

  addText(0, totalOffset, isRow ? 'has' : 'needs', 'quiet');
  totals.forEach((total, index) => {
    addText(index + 1, 0, formatIndexedName(ROUTE_LETTERS[axis], index), 'quiet');
    addText(index + 1, totalOffset, total, total === '0' ? 'quiet' : 'ink');
  });
  if (notes) {
    addText(0, totalOffset + 1, notes.title, 'accent');
    notes.texts.forEach((text, index) =>
      addText(
        index + 1,
        totalOffset + 1,
        text,
        index === notes.highlightedIndex ? 'yellow' : 'accent',
      ),
    );
  }
  return marks;
}
