import type { LinearProgram } from '@/math/optimize/linearProgram';

import type { Size } from '../../model/view';
import { getGridArea, layOutGrid, type Grid } from '../../parts/gridLayout';
import type { PreparedDuality, ProgramPair } from './prepareDuality';
import type { Condition, WrittenProgram } from './writeProgram';

/** The objectives, then one row for each constraint and the variable that it pairs with. */
interface PairsLayout extends ProgramPair {
  grid: Grid;
  fontSize: number;
  /** Whether objectives and constraints have room for a note. Variables always do. */
  hasNotes: boolean;
}

export const TEXT_PADDING_PX = 6;

const BASE_SHARE = 0.05;
const ROW_SHARE = 0.072;
const MAX_SHARE = 0.68;
const INSETS_PX = { top: 4, right: 7, bottom: 7, left: 7 };
const MAX_FONT_SIZE = 13;
const MIN_FONT_SIZE = 10;
const FONT_HEIGHT_SHARE = 0.78;
/** The mean width of a character of a written constraint, per pixel of font size. */
const CHARACTER_WIDTH_SHARE = 0.5;

export function getPairsShare({ objective, constraints }: LinearProgram): number {
  'worklet';
  return Math.min(BASE_SHARE + ROW_SHARE * (1 + constraints.length + objective.length), MAX_SHARE);
}

export function describeSlack({ amount, isTight }: Condition): string {
  'worklet';
  if (amount === null) {
    return '';
  }
  return isTight ? 'tight' : `slack ${amount}`;
}

export function describeValue({ amount }: Condition): string {
  'worklet';
  return amount === null ? '' : `is ${amount}`;
}

function countCharacters(
  { objective, constraints, variables }: WrittenProgram,
  hasNotes: boolean,
): number {
  'worklet';
  const lines = [
    hasNotes ? `${objective} primal` : objective,
    ...constraints.map((row) => (hasNotes ? `${row.text} ${describeSlack(row)}` : row.text)),
    ...variables.map((row) => `${row.text} ${describeValue(row)}`),
  ];
  return Math.max(...lines.map((line) => line.length));
}

function fitPairs({ primal, dual }: ProgramPair, size: Size, hasNotes: boolean): PairsLayout {
  'worklet';
  const primalLength = countCharacters(primal, hasNotes);
  const dualLength = countCharacters(dual, hasNotes);
  const area = getGridArea(size, INSETS_PX);
  const grid = layOutGrid(area, {
    rowCount: 1 + primal.constraints.length + primal.variables.length,
    columnCount: 2,
    columnWeights: { 0: primalLength / dualLength },
  });
  const characterWidth = (area.width - 4 * TEXT_PADDING_PX) / (primalLength + dualLength);
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    grid.cellHeight * FONT_HEIGHT_SHARE,
    characterWidth / CHARACTER_WIDTH_SHARE,
  );
  return { primal, dual, grid, fontSize, hasNotes };
}

/** Keeps the text legible by dropping the notes, and then the middle terms of long sums. */
export function layOutPairs(prepared: PreparedDuality, size: Size): PairsLayout {
  'worklet';
  const annotated = fitPairs(prepared, size, true);
  if (annotated.fontSize >= MIN_FONT_SIZE) {
    return annotated;
  }
  const plain = fitPairs(prepared, size, false);
  return plain.fontSize >= MIN_FONT_SIZE ? plain : fitPairs(prepared.abridged, size, false);
}
