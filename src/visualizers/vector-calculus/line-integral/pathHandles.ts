import { listEdges } from '@/math/fields/planePaths';

import type { Handle } from '../../model/marks';
import { setAtPath, type State } from '../../model/state';
import type { View } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { snapPoint } from '../../parts/snapping';
import { listCircleHandles, moveCircleHandle } from '../circleProbe';
import { getVertexName, type PathData, type PathProblem } from './pathModel';

/** An edge whose middle is dragged this close to the straight line becomes straight. */
const STRAIGHT_SNAP_PX = 6;

/** These handles have no knob: the scene draws smaller rings for them. */
export function listBendHandles({ vertices, pathKind }: PathData): Handle[] {
  'worklet';
  return listEdges(vertices, pathKind === 'loop').map((edge, index) => {
    const { point } = edge(0.5);
    const edgeName = getVertexName(index) + getVertexName((index + 1) % vertices.length);
    return { id: `bend-${index}`, label: `Middle of side ${edgeName}`, x: point[0], y: point[1] };
  });
}

export function listPathHandles(problem: PathProblem): Handle[] {
  'worklet';
  const { data } = problem.state;
  if (data.pathKind === 'formula') {
    return [];
  }
  if (data.pathKind === 'circle') {
    return listCircleHandles(problem);
  }
  const vertexHandles = data.vertices.map(({ x, y }, index): Handle => ({
    id: `vertex-${index}`,
    label: `Corner ${getVertexName(index)}`,
    x,
    y,
    color: 'yellow',
  }));
  return [...vertexHandles, ...listBendHandles(data)];
}

export function movePathHandle(
  problem: PathProblem,
  move: HandleMove,
  view: View,
): State<PathData> {
  'worklet';
  const { state } = problem;
  const { vertices, pathKind } = state.data;
  if (pathKind === 'circle') {
    return moveCircleHandle(problem, move, view);
  }
  const index = Number(move.handleId.split('-')[1]);
  const vertex = vertices[index];
  const vertexPath = ['data', 'vertices', index];
  if (move.handleId.startsWith('vertex')) {
    return setAtPath(state, vertexPath, { ...vertex, ...snapPoint(move, view) });
  }
  const next = vertices[(index + 1) % vertices.length];
  const offset = { x: move.x - (vertex.x + next.x) / 2, y: move.y - (vertex.y + next.y) / 2 };
  const isStraight = Math.hypot(offset.x, offset.y) * view.xScale < STRAIGHT_SNAP_PX;
  const bend = isStraight ? { x: 0, y: 0 } : snapPoint(offset, view);
  return setAtPath(state, vertexPath, { ...vertex, bendX: bend.x, bendY: bend.y });
}
