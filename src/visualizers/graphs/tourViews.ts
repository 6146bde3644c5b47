import { listComponents } from '@/math/graphs/connectivity';
import {
  findEulerTrail,
  hasConnectedEdges,
  listOddVertices,
  type TrailArc,
} from '@/math/graphs/eulerTrail';
import { findHamiltonianCycle, findHamiltonianPath } from '@/math/graphs/hamiltonian';

import type { ReadoutMessage } from '../model/readout';
import { formatVertices, formatWalk, listNames } from './editor/formatGraph';
import { toGraph, type GraphData } from './editor/graphData';
import { EDGE_STYLES, VERTEX_STYLES } from './editor/graphStyles';
import type { GraphStep } from './editor/presentation';
import { DEGREE_CAPTION, styleDegrees, styleWalk, type PropertyView } from './propertyStyles';

/** Above this, the numbers along a trail would cover one another. */
const MAX_NUMBERED_EDGES = 21;

function explainMissingTrail(data: GraphData): ReadoutMessage {
  const graph = toGraph(data);
  if (data.edges.length === 0) {
    return { tone: 'info', title: 'No edges', detail: 'Tap two vertices in turn to join them.' };
  }
  if (!hasConnectedEdges(graph)) {
    const detail = 'No trail reaches the edges of another component.';
    return { tone: 'warning', title: 'Disconnected', detail };
  }
  const detail = `${listOddVertices(graph).length} degrees are odd, but a trail has only 2 ends.`;
  return { tone: 'warning', title: 'No Euler trail', detail };
}

function explainTrailArc(data: GraphData, trail: TrailArc[], position: number): string {
  const arc = trail[position];
  const [from, to] = listNames(data, [arc.from, arc.to]);
  const isClosed = trail[0].from === trail[trail.length - 1].to;
  if (position === 0) {
    return isClosed
      ? `Every degree is even, so any start works. Go from ${from} to ${to}.`
      : `${from} has odd degree, so the trail must start or end there. Go to ${to}.`;
  }
  if (position === trail.length - 1) {
    return `The last edge leads from ${from} to ${to}. Every edge has been used once.`;
  }
  return arc.isForced
    ? `Only one unused edge is left at ${from}, so go to ${to}.`
    : `Go from ${from} to ${to}, because every unused edge stays within reach.`;
}

function buildTrailStep(data: GraphData, trail: TrailArc[], position: number): GraphStep {
  const { vertexStyles, edgeStyles, badges } = styleDegrees(data);
  trail.slice(0, position + 1).forEach(({ edgeIndex }, index) => {
    const style = index === position ? EDGE_STYLES.active : EDGE_STYLES.tree;
    edgeStyles[edgeIndex] =
      trail.length <= MAX_NUMBERED_EDGES ? { ...style, label: String(index + 1) } : style;
  });
  if (position < trail.length - 1) {
    vertexStyles[trail[position].to] = VERTEX_STYLES.active;
  }
  return {
    sentence: explainTrailArc(data, trail, position),
    figures: [{ label: 'Edges used', value: String(position + 1), color: 'teal' }],
    vertexStyles,
    edgeStyles,
    badges,
  };
}

export function presentEulerTrail(data: GraphData): PropertyView {
  const graph = toGraph(data);
  const trail = findEulerTrail(graph);
  if (!trail) {
    return {
      steps: [{ ...styleDegrees(data), figures: [{ label: 'Euler trail', value: 'none' }] }],
      badgeCaption: DEGREE_CAPTION,
      message: explainMissingTrail(data),
    };
  }
  const oddNames = formatVertices(data, listOddVertices(graph));
  return {
    steps: trail.map((_, position) => buildTrailStep(data, trail, position)),
    badgeCaption: DEGREE_CAPTION,
    message:
      oddNames === ''
        ? { tone: 'success', title: 'Euler circuit', detail: 'Every degree is even.' }
        : { tone: 'success', title: 'Euler trail', detail: `Only ${oddNames} are odd.` },
  };
}

function describeHamiltonianWalk(data: GraphData, walk: number[]): ReadoutMessage {
  if (walk.length > data.vertices.length) {
    return { tone: 'success', title: 'Hamiltonian cycle', detail: formatWalk(data, walk) };
  }
  if (walk.length > 0) {
    const detail = 'It visits every vertex once, but no cycle does.';
    return { tone: 'info', title: 'Hamiltonian path', detail };
  }
  const isConnected = listComponents(toGraph(data)).length === 1;
  return {
    tone: 'warning',
    title: isConnected ? 'No Hamiltonian path' : 'Disconnected',
    detail: 'Every path misses a vertex.',
  };
}

export function presentHamiltonianWalk(data: GraphData): PropertyView {
  const graph = toGraph(data);
  const cycle = findHamiltonianCycle(graph);
  const walk = cycle ?? findHamiltonianPath(graph) ?? [];
  const openWalkKind = walk.length > 0 ? 'path' : 'none';
  return {
    steps: [
      {
        ...styleWalk(data, walk, 'active'),
        figures: [{ label: 'Hamiltonian', value: cycle ? 'cycle' : openWalkKind, color: 'accent' }],
      },
    ],
    message: describeHamiltonianWalk(data, walk),
  };
}
