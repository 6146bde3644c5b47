import type { Mark } from '../../model/marks';
import { setAtPath, type State } from '../../model/state';
import type { View } from '../../model/view';
import type { HandleMove, Panel } from '../../model/visualizer';
import { buildNetworkMarks } from '../../parts/networkMarks';
import { buildBadgeMarks } from './badgeMarks';
import { listGraphHandles, parseHandleId } from './editorHandles';
import type { GraphData } from './graphData';
import { layOutGraph, toVertexPosition } from './graphLayout';
import { handleGraphTap } from './graphTaps';
import { getCurrentStep, type GraphPresentation, type GraphProblem } from './presentation';
import { buildToolbarMarks } from './toolbar';

function buildMarks(problem: GraphProblem, view: View): Mark[] {
  'worklet';
  const network = layOutGraph(problem, view);
  const { badges } = getCurrentStep(problem);
  return buildNetworkMarks(network).concat(
    badges ? buildBadgeMarks(network, badges, view) : [],
    buildToolbarMarks(problem, view),
  );
}

function moveVertex<Data extends GraphData>(
  { state }: GraphProblem<Data>,
  move: HandleMove,
  view: View,
): State<Data> {
  'worklet';
  const dragged = parseHandleId(move.handleId);
  if (dragged?.kind !== 'vertex') {
    return state;
  }
  const vertex = { ...state.data.vertices[dragged.index], ...toVertexPosition(move, view) };
  return setAtPath(state, ['data', 'vertices', dragged.index], vertex);
}

/** The canvas that all graph visualizers share. */
export function createGraphPanel<Data extends GraphData>(): Panel<Data, GraphPresentation> {
  return {
    buildMarks,
    listHandles: listGraphHandles,
    moveHandle: moveVertex,
    handleTap: handleGraphTap,
  };
}
