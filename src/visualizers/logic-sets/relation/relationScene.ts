import { PROPERTIES, type Pair } from '@/math/relations/relationMatrix';

import type { ColorRole, Handle, Mark } from '../../model/marks';
import type { View } from '../../model/view';
import { createCellHandle } from '../../parts/gridHandles';
import { getCellCenter, listBlockCells, type Grid, type GridCell } from '../../parts/gridLayout';
import {
  buildBlockTile,
  buildCellText,
  buildCellTiles,
  type CellTextStyle,
  type TileStyle,
} from '../../parts/gridMarks';
import type { NetworkEdge } from '../../parts/network';
import { buildNetworkMarks } from '../../parts/networkMarks';
import { getTintColor, TINT_COLORS } from '../tintColors';
import { layOutRelation, type RelationLayout } from './relationLayout';
import {
  getCurrentStage,
  getSelectedProperty,
  PROPERTY_LABELS,
  type RelationProblem,
} from './relationModel';

const GIVEN_COLOR: ColorRole = 'teal';
const ADDED_COLOR: ColorRole = 'accent';
const HIGHLIGHT_COLOR: ColorRole = 'yellow';
const MISSING_COLOR: ColorRole = 'coral';
/** A larger matrix has cells too small for digits, and a digraph that needs thinner arrows. */
const MAX_DETAILED_SIZE = 7;
const BADGE_LINE_OFFSET_PX = 9;
const BADGE_RADIUS_PX = 16;

/** Lists the related pairs and the counter-example's missing pair, coloured for both pictures. */
function listStyledPairs(problem: RelationProblem): NetworkEdge[] {
  'worklet';
  const given = problem.prepared.stages[0].matrix;
  const { matrix, addedPairs, counterExamples } = getCurrentStage(problem);
  const property = getSelectedProperty(problem);
  const counterExample = property && counterExamples[property];
  const highlightedPairs: Pair[] = counterExample?.presentPairs ?? addedPairs;
  const highlightedKeys = highlightedPairs.map((pair) => pair[0] * matrix.length + pair[1]);
  const width = matrix.length > MAX_DETAILED_SIZE ? 1 : 1.6;
  const edges: NetworkEdge[] = [];
  for (let from = 0; from < matrix.length; from += 1) {
    for (let to = 0; to < matrix.length; to += 1) {
      if (highlightedKeys.includes(from * matrix.length + to)) {
        edges.push({ from, to, color: HIGHLIGHT_COLOR, width: width + 0.6 });
      } else if (matrix[from][to]) {
        edges.push({ from, to, color: given[from][to] ? GIVEN_COLOR : ADDED_COLOR, width });
      }
    }
  }
  if (counterExample?.missingPair) {
    const [from, to] = counterExample.missingPair;
    edges.push({ from, to, color: MISSING_COLOR, width: 2, dashed: true });
  }
  return edges;
}

function buildMatrixTexts(problem: RelationProblem, grid: Grid, cells: GridCell[]): Mark[] {
  'worklet';
  const { names } = problem.prepared;
  const { matrix } = getCurrentStage(problem);
  const headerStyle: CellTextStyle = { color: 'ink', size: Math.min(13, grid.cellWidth * 0.75) };
  const headers = names.flatMap((name, index) => [
    buildCellText(grid, { row: 0, column: index + 1 }, name, headerStyle),
    buildCellText(grid, { row: index + 1, column: 0 }, name, headerStyle),
  ]);
  if (names.length > MAX_DETAILED_SIZE) {
    return headers;
  }
  const size = Math.min(15, grid.cellWidth * 0.55);
  const digits = cells.map((cell) =>
    matrix[cell.row - 1][cell.column - 1]
      ? buildCellText(grid, cell, '1', { color: 'page', size })
      : buildCellText(grid, cell, '0', { color: 'quiet', size }),
  );
  return headers.concat(digits);
}

function buildMatrixMarks(problem: RelationProblem, grid: Grid, edges: NetworkEdge[]): Mark[] {
  'worklet';
  const size = problem.prepared.names.length;
  const { pivot } = getCurrentStage(problem);
  const cells = listBlockCells({ row: 1, column: 1 }, { row: size, column: size });
  const listCells = (color: ColorRole): GridCell[] =>
    edges.filter((edge) => edge.color === color).map((edge) => cells[edge.from * size + edge.to]);
  const marks: Mark[] = [
    buildCellTiles(grid, cells, { color: 'fill' }),
    ...[GIVEN_COLOR, ADDED_COLOR, HIGHLIGHT_COLOR].map((color) =>
      buildCellTiles(grid, listCells(color), { color }),
    ),
    buildCellTiles(grid, listCells(MISSING_COLOR), {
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
  return marks.concat(buildMatrixTexts(problem, grid, cells));
}

function buildDigraphMarks(
  problem: RelationProblem,
  layout: RelationLayout,
  edges: NetworkEdge[],
): Mark[] {
  'worklet';
  const { classes } = getCurrentStage(problem);
  const vertices = layout.vertices.map((point, index) => {
    const vertex = { ...point, name: problem.prepared.names[index] };
    if (!classes || classes.length > TINT_COLORS.length) {
      return vertex;
    }
    const classIndex = classes.findIndex((members) => members.includes(index));
    return { ...vertex, color: getTintColor(classIndex), isFilled: true };
  });
  return buildNetworkMarks({
    vertices,
    edges,
    vertexRadius: layout.vertexRadius,
    isDirected: true,
  });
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
  const edges = listStyledPairs(problem);
  return buildMatrixMarks(problem, layout.matrix, edges).concat(
    buildDigraphMarks(problem, layout, edges),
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
