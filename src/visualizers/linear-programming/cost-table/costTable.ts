import { z } from 'zod';

import type { Cell } from '@/math/optimize/transport/transportProblem';
import { formatIndexedName } from '@/math/unicodeScripts';

import type { SliderControl, SliderRange, TableCell } from '../../model/controls';
import { setValues, type State } from '../../model/state';
import type { CanvasTap, ValueLimit } from '../../model/visualizer';
import { parseCellHandleId } from '../../parts/gridHandles';
import { scaleSliderRange } from '../programSliders';

export interface CostData {
  costs: number[][];
}

/** The letters that name a table's rows and columns, such as S and D. */
export type LineLetters = Record<keyof Cell, string>;

const MAX_LINE_COUNT = 5;
const COST_RANGE: SliderRange = { min: 0, max: 30, step: 1 };
const LINE_LIMIT: ValueLimit = { min: 1, max: MAX_LINE_COUNT, isInteger: true };

/** `values.row` and `values.column` select a cell, counting from 1. */
export const SELECTION_LIMITS = { row: LINE_LIMIT, column: LINE_LIMIT };

/** `rowNoun` and `columnNoun` are plurals for the size messages. */
export function createCostsSchema(rowNoun: string, columnNoun: string): z.ZodType<number[][]> {
  const rowSchema = z
    .array(z.number())
    .min(2, `Keep at least 2 ${columnNoun}`)
    .max(MAX_LINE_COUNT, `Use at most ${MAX_LINE_COUNT} ${columnNoun}`);
  return z
    .array(rowSchema)
    .min(2, `Keep at least 2 ${rowNoun}`)
    .max(MAX_LINE_COUNT, `Use at most ${MAX_LINE_COUNT} ${rowNoun}`)
    .refine(
      (rows) => rows.every((row) => row.length === rows[0].length),
      'Every row needs the same number of costs',
    );
}

export function formatCellName(letters: LineLetters, { row, column }: Cell): string {
  'worklet';
  return `${formatIndexedName(letters.row, row)}→${formatIndexedName(letters.column, column)}`;
}

/** Whether `cell` lies in a row or a column that was added to balance the table. */
export function isDummyCell({ costs }: CostData, { row, column }: Cell): boolean {
  'worklet';
  return row >= costs.length || column >= costs[0].length;
}

export function getSelectedCell({ values, data }: State<CostData>): Cell {
  'worklet';
  return {
    row: Math.min(values.row, data.costs.length) - 1,
    column: Math.min(values.column, data.costs[0].length) - 1,
  };
}

/** A `handleTap` for a grid with one header row and one header column. */
export function selectTappedCell<Data>(
  { state }: { state: State<Data> },
  tap: CanvasTap,
): State<Data> {
  const cell = parseCellHandleId(tap.handleId);
  return cell ? setValues(state, { row: cell.row, column: cell.column }) : state;
}

export function buildCostSlider(
  state: State<CostData>,
  letters: LineLetters,
  noun: string,
): SliderControl {
  const { costs } = state.data;
  const cell = getSelectedCell(state);
  return {
    kind: 'slider',
    label: `${noun} ${formatCellName(letters, cell)}`,
    path: ['data', 'costs', cell.row, cell.column],
    color: 'blue',
    ...scaleSliderRange(COST_RANGE, costs.flat(), cell.row * costs[0].length + cell.column),
    step: COST_RANGE.step,
  };
}

export function listCostFields<Data>(
  { costs }: CostData,
  letters: LineLetters,
  row: number,
): TableCell<Data>[] {
  return costs[row].map((_, column) => ({
    kind: 'number',
    label: `Entry ${formatCellName(letters, { row, column })}`,
    path: ['data', 'costs', row, column],
  }));
}
