import { listBlockedPoints, type Lattice } from '@/math/combinatorics/latticeCounts';
import { listIndices } from '@/math/scalars';

import type { ColorRole, Coordinates, Mark, Point, RectsMark } from '../model/marks';
import { getStepIndex } from '../model/state';
import type { Size, View } from '../model/view';
import { traceCross } from '../parts/shapes';
import {
  MAX_LATTICE_SIZE,
  solveLattice,
  type LatticeProblem,
  type LatticeSolution,
} from './latticeProblem';

const MAX_NODE_SIZE: Size = { width: 44, height: 26 };
const NODE_SHARE: Size = { width: 0.72, height: 0.6 };
const MAX_TEXT_SIZE = 13;
/** A count that would be smaller than this is left out until the learner zooms in. */
const MIN_TEXT_SIZE = 7.5;
const DIGIT_WIDTH_SHARE = 0.62;
const HALO_WIDTH_PX = 6;
const CROSS_RADIUS_PX = 5;
const TICK_GAP_PX = 10;

function getNodeSize(view: View): Size {
  'worklet';
  return {
    width: Math.min(MAX_NODE_SIZE.width, NODE_SHARE.width * view.xScale),
    height: Math.min(MAX_NODE_SIZE.height, NODE_SHARE.height * view.yScale),
  };
}

function buildNodeMark(points: Point[], color: ColorRole, view: View, padding = 0): RectsMark {
  'worklet';
  const { width, height } = getNodeSize(view);
  const dx = (width / 2 + padding) / view.xScale;
  const dy = (height / 2 + padding) / view.yScale;
  return {
    kind: 'rects',
    coordinates: points.flatMap(({ x, y }) => [x - dx, y - dy, x + dx, y + dy]),
    cornerRadius: Math.min(width, height) / 2 + padding,
    color,
  };
}

/** Draws the steps between open points, and a dot wherever the far corner can be dragged. */
function buildGridMarks({ lattice, counts }: LatticeSolution): Mark[] {
  'worklet';
  const pieces: Coordinates[] = [];
  const coordinates: Coordinates = [];
  for (let y = 0; y <= MAX_LATTICE_SIZE; y += 1) {
    for (let x = 0; x <= MAX_LATTICE_SIZE; x += 1) {
      if (x > lattice.width || y > lattice.height || counts[y][x] === null) {
        coordinates.push(x, y);
        continue;
      }
      if (x > 0 && counts[y][x - 1] !== null) {
        pieces.push([x - 1, y, x, y]);
      }
      if (y > 0 && counts[y - 1][x] !== null) {
        pieces.push([x, y - 1, x, y]);
      }
    }
  }
  return [
    { kind: 'points', coordinates, radius: 2, color: 'outline' },
    { kind: 'curve', pieces, width: 1.5, color: 'quiet', opacity: 0.5 },
  ];
}

function buildTickMarks({ width, height }: Lattice, view: View): Mark[] {
  'worklet';
  const node = getNodeSize(view);
  const left = -(node.width / 2 + TICK_GAP_PX) / view.xScale;
  const bottom = -(node.height / 2 + TICK_GAP_PX) / view.yScale;
  const style = { kind: 'text', size: 10, color: 'quiet' } as const;
  return [
    ...listIndices(width + 1).map((x) => ({ ...style, x, y: bottom, text: String(x) })),
    ...listIndices(height + 1).map((y) => ({ ...style, x: left, y, text: String(y) })),
  ];
}

function buildBarrierMarks(lattice: Lattice, view: View): Mark[] {
  'worklet';
  const crosses = listBlockedPoints(lattice).flatMap((point) =>
    traceCross(point, CROSS_RADIUS_PX, view),
  );
  const diagonalEnd = Math.min(lattice.width, lattice.height);
  const diagonal = lattice.staysBelowDiagonal ? [[0, 0, diagonalEnd, diagonalEnd]] : [];
  return [
    { kind: 'curve', pieces: diagonal, width: 1.5, color: 'coral', dashed: true },
    { kind: 'curve', pieces: crosses, width: 2.5, color: 'coral' },
  ];
}

/** Shows the counts up to `stepCount` steps from the start, and highlights the newest. */
function buildCountMarks({ counts }: LatticeSolution, stepCount: number, view: View): Mark[] {
  'worklet';
  const node = getNodeSize(view);
  const plainPoints: Point[] = [];
  const newestPoints: Point[] = [];
  const textMarks: Mark[] = [];
  counts.forEach((row, y) =>
    row.forEach((count, x) => {
      if (count === null) {
        return;
      }
      const isNewest = x + y === stepCount;
      const text = String(count);
      const fittingSize = (node.width - 2) / (text.length * DIGIT_WIDTH_SHARE);
      const size = Math.min(MAX_TEXT_SIZE, 0.8 * node.height, fittingSize);
      (isNewest ? newestPoints : plainPoints).push({ x, y });
      if (x + y <= stepCount && size >= MIN_TEXT_SIZE) {
        textMarks.push({ kind: 'text', x, y, text, size, color: isNewest ? 'page' : 'ink' });
      }
    }),
  );
  return [
    buildNodeMark(plainPoints, 'fill', view),
    buildNodeMark(newestPoints, 'accent', view),
    ...textMarks,
  ];
}

export function buildLatticeMarks({ state }: LatticeProblem, view: View): Mark[] {
  'worklet';
  const solution = solveLattice(state);
  const { lattice, path } = solution;
  const stepCount = getStepIndex(state, lattice.width + lattice.height + 1);
  const walkedPath = path.slice(0, stepCount + 1);
  const corner = { x: lattice.width, y: lattice.height };
  return [
    ...buildGridMarks(solution),
    ...buildBarrierMarks(lattice, view),
    {
      kind: 'curve',
      pieces: [walkedPath.flatMap(({ x, y }) => [x, y])],
      width: 5,
      color: 'accent',
    },
    { ...buildNodeMark([corner], 'accent', view, HALO_WIDTH_PX), opacity: 0.25 },
    ...buildCountMarks(solution, stepCount, view),
    { ...buildNodeMark(walkedPath, 'accent', view), outlineWidth: 2 },
    ...buildTickMarks(lattice, view),
  ];
}
