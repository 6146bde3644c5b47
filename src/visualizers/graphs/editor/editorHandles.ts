import type { Handle } from '../../model/marks';
import type { View } from '../../model/view';
import { listEdgeAnchors } from '../../parts/networkLabels';
import { routeEdges } from '../../parts/networkRoutes';
import { formatEdge } from './formatGraph';
import type { Selection } from './graphData';
import { layOutGraph } from './graphLayout';
import type { GraphProblem } from './presentation';
import { listToolbarHandles } from './toolbar';

/** Small, so that it takes no touch from a vertex. A tap anywhere along an edge also selects it. */
const EDGE_HIT_RADIUS_PX = 12;

/** Returns null for the id of a toolbar button. */
export function parseHandleId(handleId: string): Selection | null {
  'worklet';
  const [kind, index] = handleId.split('-');
  return kind === 'vertex' || kind === 'edge' ? { kind, index: Number(index) } : null;
}

export function listGraphHandles(problem: GraphProblem, view: View): Handle[] {
  'worklet';
  const { data } = problem.state;
  const network = layOutGraph(problem, view);
  const vertexHandles = network.vertices.map(({ name, x, y }, index): Handle => ({
    id: `vertex-${index}`,
    label: `Vertex ${name}`,
    x,
    y,
  }));
  // Nothing can be tapped during a drag, which saves routing the edges twice in each frame.
  if (view.isDragging) {
    return vertexHandles;
  }
  const edgeHandles = listEdgeAnchors(network, routeEdges(network)).map(
    ({ x, y }, index): Handle => ({
      id: `edge-${index}`,
      label: `Edge ${formatEdge(data, data.edges[index])}`,
      x,
      y,
      isTapOnly: true,
      hitRadius: EDGE_HIT_RADIUS_PX,
    }),
  );
  return vertexHandles.concat(edgeHandles, listToolbarHandles(problem, view));
}
