import type { Cell } from '@/math/optimize/transport/transportProblem';
import { formatIndexedName } from '@/math/unicodeScripts';

import type { Coordinates, Mark, Point } from '../../model/marks';
import type { Grid } from '../../parts/gridLayout';
import { PAIR_LETTERS, type AssignmentStep } from './prepareAssignment';

const TABLE_GAP_PX = 9;
const MAX_VERTEX_RADIUS_PX = 14;
const VERTEX_RADIUS_SHARE = 0.14;
const NAME_SIZE_SHARE = 0.86;
const TITLE_SIZE = 11;

/** Draws the zeros as edges from workers to jobs, in `width` pixels to the right of `grid`. */
export function buildMatchingGraph(grid: Grid, step: AssignmentStep, width: number): Mark[] {
  'worklet';
  const { rowEdges, columnEdges } = grid;
  const left = columnEdges[columnEdges.length - 1];
  const radius = Math.min(MAX_VERTEX_RADIUS_PX, width * VERTEX_RADIUS_SHARE);
  const xByAxis = { row: left + TABLE_GAP_PX + radius, column: left + width - radius };

  function getVertex(axis: keyof Cell, index: number): Point {
    return { x: xByAxis[axis], y: (rowEdges[index + 1] + rowEdges[index + 2]) / 2 };
  }

  /** Joins the rims that face each other, so that a steep edge clears the other vertices. */
  function traceEdge({ row, column }: Cell): Coordinates {
    const start = getVertex('row', row);
    const end = getVertex('column', column);
    return [start.x + radius, start.y, end.x - radius, end.y];
  }

  function buildVertex(axis: keyof Cell, index: number): Mark[] {
    const { x, y } = getVertex(axis, index);
    const isMatched = step.matching.some((cell) => cell[axis] === index);
    const text = formatIndexedName(PAIR_LETTERS[axis], index);
    return [
      { kind: 'points', coordinates: [x, y], color: isMatched ? 'teal' : 'fill', radius },
      {
        kind: 'text',
        text,
        x,
        y,
        color: isMatched ? 'page' : 'ink',
        size: radius * NAME_SIZE_SHARE,
      },
    ];
  }

  const titleCenter = { x: (xByAxis.row + xByAxis.column) / 2, y: (rowEdges[0] + rowEdges[1]) / 2 };
  return [
    { kind: 'text', text: 'zeros as edges', ...titleCenter, color: 'quiet', size: TITLE_SIZE },
    {
      kind: 'curve',
      pieces: step.zeroCells.map(traceEdge),
      color: 'quiet',
      width: 1,
      opacity: 0.7,
    },
    {
      kind: 'curve',
      pieces: step.leastCells.map(traceEdge),
      color: 'yellow',
      dashed: step.kind === 'cover',
    },
    { kind: 'curve', pieces: step.matching.map(traceEdge), color: 'teal', width: 3 },
    ...step.entries.flatMap((_, index) =>
      buildVertex('row', index).concat(buildVertex('column', index)),
    ),
  ];
}
