import { listDegrees, listWalkEdges } from '@/math/graphs/graph';

import { toGraph, type GraphData } from './editor/graphData';
import { EDGE_STYLES, getGroupStyle, VERTEX_STYLES } from './editor/graphStyles';
import type { GraphPresentation, GraphStep } from './editor/presentation';

/** How one property of a graph is drawn and explained. */
export type PropertyView = Pick<GraphPresentation, 'steps' | 'message' | 'badgeCaption'>;

type StepStyles = Pick<GraphStep, 'vertexStyles' | 'edgeStyles' | 'badges'>;

export const DEGREE_CAPTION = 'Badges show degrees';

/** Shows each degree in a badge, and marks the odd ones. */
export function styleDegrees(data: GraphData): StepStyles {
  const degrees = listDegrees(toGraph(data));
  return {
    vertexStyles: degrees.map((degree) =>
      degree % 2 === 1 ? VERTEX_STYLES.conflict : VERTEX_STYLES.plain,
    ),
    edgeStyles: data.edges.map(() => EDGE_STYLES.plain),
    badges: degrees.map((degree) => ({ text: String(degree) })),
  };
}

/** `groups` maps each vertex to the index of its colour. */
export function styleGroups(data: GraphData, groups: number[]): StepStyles {
  return {
    vertexStyles: groups.map(getGroupStyle),
    edgeStyles: data.edges.map(() => EDGE_STYLES.plain),
  };
}

export function styleWalk(
  data: GraphData,
  walk: number[],
  style: 'active' | 'conflict',
): StepStyles {
  const walkEdges = listWalkEdges(toGraph(data), walk);
  return {
    vertexStyles: data.vertices.map(
      (_, vertex) => VERTEX_STYLES[walk.includes(vertex) ? style : 'plain'],
    ),
    edgeStyles: data.edges.map(
      (_, index) => EDGE_STYLES[walkEdges.includes(index) ? style : 'unused'],
    ),
  };
}
