import type { Point } from '../../model/marks';
import { clearStep, setAtPath, type State } from '../../model/state';
import type { View } from '../../model/view';
import type { CanvasTap } from '../../model/visualizer';
import type { Network } from '../../parts/network';
import { getDistanceToRoute, routeEdges } from '../../parts/networkRoutes';
import { parseHandleId } from './editorHandles';
import type { Drawing, GraphData, Selection } from './graphData';
import {
  addVertex,
  changeWeight,
  removeEdge,
  removeVertex,
  reverseEdge,
  toggleEdge,
} from './graphEdits';
import { layOutGraph, TOOLBAR_HEIGHT_PX, toVertexPosition } from './graphLayout';
import type { GraphProblem } from './presentation';

const EDGE_TAP_DISTANCE_PX = 16;
/** In vertex coordinates. A tap in the margin could otherwise put one vertex on another. */
const MIN_VERTEX_SPACING = 10;

export function setSelection<Data>(state: State<Data>, selection: Selection | null): State<Data> {
  return setAtPath(state, ['data', 'selection'], selection);
}

/** Replaces the vertices and edges, which invalidates the selection and the step. */
export function setDrawing<Data extends GraphData>(
  state: State<Data>,
  drawing: Drawing,
): State<Data> {
  return clearStep({ ...state, data: { ...state.data, ...drawing, selection: null } });
}

function findEdgeNear(network: Network, pixel: Point): Selection | null {
  const distances = routeEdges(network).map((route) => getDistanceToRoute(route, pixel));
  const minDistance = Math.min(...distances);
  return minDistance <= EDGE_TAP_DISTANCE_PX
    ? { kind: 'edge', index: distances.indexOf(minDistance) }
    : null;
}

function tapElement<Data extends GraphData>(
  { state, prepared }: GraphProblem<Data>,
  tapped: Selection,
): State<Data> {
  const { selection, edges } = state.data;
  if (selection?.kind === tapped.kind && selection.index === tapped.index) {
    return setSelection(state, null);
  }
  if (selection?.kind !== 'vertex' || tapped.kind !== 'vertex') {
    return setSelection(state, tapped);
  }
  const next = setDrawing(state, toggleEdge(state.data, selection.index, tapped.index));
  // A new weighted edge is selected, since setting its weight comes next.
  const needsWeight = prepared.isWeighted && next.data.edges.length > edges.length;
  return needsWeight ? setSelection(next, { kind: 'edge', index: edges.length }) : next;
}

function tapButton<Data extends GraphData>(
  state: State<Data>,
  { kind, index }: Selection,
  buttonId: string,
): State<Data> {
  const { data } = state;
  switch (buttonId) {
    case 'remove':
      return setDrawing(
        state,
        kind === 'vertex' ? removeVertex(data, index) : removeEdge(data, index),
      );
    case 'decrease':
      return setSelection(setDrawing(state, changeWeight(data, index, -1)), data.selection);
    case 'increase':
      return setSelection(setDrawing(state, changeWeight(data, index, 1)), data.selection);
    case 'reverse':
      return setSelection(setDrawing(state, reverseEdge(data, index)), data.selection);
    default: {
      const stateWithRole = setAtPath(state, ['data', buttonId], data.vertices[index].name);
      return clearStep(setSelection(stateWithRole, null));
    }
  }
}

function tapBackground<Data extends GraphData>(
  state: State<Data>,
  pixel: Point,
  view: View,
): State<Data> {
  const position = toVertexPosition(pixel, view);
  const isInToolbar = pixel.y > view.height - TOOLBAR_HEIGHT_PX;
  const isOccupied = state.data.vertices.some(
    ({ x, y }) => Math.hypot(x - position.x, y - position.y) < MIN_VERTEX_SPACING,
  );
  if (state.data.selection || isInToolbar || isOccupied) {
    return setSelection(state, null);
  }
  return setDrawing(state, addVertex(state.data, position));
}

/**
 * A tap selects a vertex or an edge, and a second vertex is joined to the first or parted from it.
 * A tap on the background clears the selection, or else adds a vertex.
 */
export function handleGraphTap<Data extends GraphData>(
  problem: GraphProblem<Data>,
  tap: CanvasTap,
  view: View,
): State<Data> {
  const { state } = problem;
  const { handleId } = tap;
  const tapped =
    handleId === null ? findEdgeNear(layOutGraph(problem, view), tap) : parseHandleId(handleId);
  if (tapped) {
    return tapElement(problem, tapped);
  }
  if (handleId === null) {
    return tapBackground(state, tap, view);
  }
  return state.data.selection ? tapButton(state, state.data.selection, handleId) : state;
}
