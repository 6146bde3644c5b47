import { PROPERTIES } from '@/math/relations/relationMatrix';

import type { Handle, Mark } from '../../model/marks';
import type { View } from '../../model/view';
import { createCellHandle } from '../../parts/gridHandles';
import { getCellCenter, listBlockCells, type Grid } from '../../parts/gridLayout';
import {
  buildBlockTile,
  buildCellText,
  buildCellTiles,
  type CellTextStyle,
  type TileStyle,
} from '../../parts/gridMarks';
import { groupCellsByColor } from '../tileGroups';
import { buildDigraphMarks } from './digraphMarks';
import { getPairStyles, GIVEN_COLOR, MISSING_COLOR, type PairStyles } from './pairStyles';
import { layOutRelation } from './relationLayout';
import {
  getCurrentStage,
  getSelectedProperty,
  PROPERTY_LABELS,
  type RelationProblem,
} from './relationModel';

/** A larger matrix has cells too small for digits. */
const MAX_SIZE_WITH_DIGITS = 7;
const BADGE_LINE_OFFSET_PX = 9;
const BADGE_RADIUS_PX = 16;

function buildMatrixTexts(problem: RelationProblem, grid: Grid): Mark[] {
  'worklet';
  const { names } = problem.prepared;
  const { matrix } = getCurrentStage(problem);
  const headerSize = Math.min(13, grid.cellWidth * 0.8, grid.cellHeight * 0.85);
  const headerStyle: CellTextStyle = { color: 'ink', size: headerSize };
  const headers = names.flatMap((name, index) => [
    buildCellText(grid, { row: 0, column: index + 1 }, name, headerStyle),
    buildCellText(grid, { row: index + 1, column: 0 }, name, headerStyle),
  ]);
  if (names.length > MAX_SIZE_WITH_DIGITS) {
    return headers;
  }
  const size = Math.min(15, grid.cellWidth * 0.65);
  const cells = listBlockCells({ row: 1, column: 1 }, { row: names.length, column: names.length });
  const digits = cells.map((cell) =>
    matrix[cell.row - 1][cell.column - 1]
      ? buildCellText(grid, cell, '1', { color: 'page', size })
      : buildCellText(grid, cell, '0', { color: 'quiet', size }),
  );
  return headers.concat(digits);
}

function buildMatrixMarks(
  problem: RelationProblem,
  grid: Grid,
  { pairColors, missingPair }: PairStyles,
): Mark[] {
  'worklet';
  const size = problem.prepared.names.length;
  const { pivot } = getCurrentStage(problem);
  const missingCells = missingPair ? [{ row: missingPair[0] + 1, column: missingPair[1] + 1 }] : [];
  const inset = size > MAX_SIZE_WITH_DIGITS ? 0.75 : 1.5;
  const marks: Mark[] = [
    ...groupCellsByColor(pairColors).map(({ color, cells }) =>
      buildCellTiles(grid, cells, { color, inset }),
    ),
    buildCellTiles(grid, missingCells, {
      color: MISSING_COLOR,
      outlineWidth: 2,
      inset: 2,
    }),
  ];
  if (pivot !== null) {
    const style: TileStyle = { color: 'ink', outlineWidth: 1.25, inset: 0 };
    marks.push(
      buildBlockTile(grid, { row: pivot + 1, column: 1 }, { row: pivot + 1, column: size }, style),
      buildBlockTile(grid, { row: 1, column: pivot + 1 }, { row: size, column: pivot + 1 }, style),
    );
  }
  return marks.concat(buildMatrixTexts(problem, grid));
}

function buildBadgeMarks(problem: RelationProblem, badges: Grid): Mark[] {
  'worklet';
  const { counterExamples } = getCurrentStage(problem);
  const selectedProperty = getSelectedProperty(problem);
  return PROPERTIES.flatMap((property, column): Mark[] => {
    const cell = { row: 0, column };
    const color = counterExamples[property] ? MISSING_COLOR : GIVEN_COLOR;
    const verdict = buildCellText(badges, cell, counterExamples[property] ? '✗' : '✓', {
      color,
      size: 14,
    });
    const label = buildCellText(badges, cell, PROPERTY_LABELS[property], {
      color: 'ink',
      size: Math.min(13, badges.cellWidth / 6),
    });
    const outlinedCells = property === selectedProperty ? [cell] : [];
    return [
      buildCellTiles(badges, [cell], { color: 'fill', cornerRadius: BADGE_RADIUS_PX }),
      buildCellTiles(badges, outlinedCells, {
        color,
        outlineWidth: 1.5,
        cornerRadius: BADGE_RADIUS_PX,
      }),
      { ...verdict, y: verdict.y - BADGE_LINE_OFFSET_PX },
      { ...label, y: label.y + BADGE_LINE_OFFSET_PX },
    ];
  });
}

export function buildRelationMarks(problem: RelationProblem, view: View): Mark[] {
  'worklet';
  const layout = layOutRelation(problem.prepared.names.length, view);
  const styles = getPairStyles(problem);
  return buildMatrixMarks(problem, layout.matrix, styles).concat(
    layout.digraph ? buildDigraphMarks(problem.prepared.names, layout.digraph, styles) : [],
    buildBadgeMarks(problem, layout.badges),
  );
}

export function listRelationHandles({ prepared }: RelationProblem, view: View): Handle[] {
  'worklet';
  const { names, stages } = prepared;
  const { matrix, badges } = layOutRelation(names.length, view);
  const handles = PROPERTIES.map((property, column): Handle => ({
    id: property,
    label: `Check whether it is ${property}`,
    ...getCellCenter(badges, { row: 0, column }),
    isTapOnly: true,
  }));
  for (let from = 0; from < names.length; from += 1) {
    for (let to = 0; to < names.length; to += 1) {
      const label = `${stages[0].matrix[from][to] ? 'Remove' : 'Add'} (${names[from]}, ${names[to]})`;
      handles.push(createCellHandle(matrix, { row: from + 1, column: to + 1 }, label));
    }
  }
  return handles;
}
