import { findMaximumClique } from '@/math/graphs/cliques';
import { findMinimumColoring, findOddCycle } from '@/math/graphs/coloring';
import { isBridge, listComponents } from '@/math/graphs/connectivity';
import { listOddVertices } from '@/math/graphs/eulerTrail';
import { summarizeMatchings } from '@/math/graphs/matching';
import { listIndices } from '@/math/scalars';
import { formatCount, formatList } from '@/study/formatText';

import type { ReadoutMessage } from '../model/readout';
import { formatEdge, formatVertices, formatWalk } from './editor/formatGraph';
import { toGraph, type GraphData } from './editor/graphData';
import { EDGE_STYLES, VERTEX_STYLES } from './editor/graphStyles';
import {
  DEGREE_CAPTION,
  styleDegrees,
  styleGroups,
  styleWalk,
  type PropertyView,
} from './propertyStyles';

export function presentDegrees(data: GraphData): PropertyView {
  const oddCount = listOddVertices(toGraph(data)).length;
  return {
    steps: [
      {
        ...styleDegrees(data),
        figures: [{ label: 'Odd degrees', value: String(oddCount), color: 'coral' }],
      },
    ],
    badgeCaption: DEGREE_CAPTION,
    message: {
      tone: 'info',
      title: `Degree sum ${2 * data.edges.length}`,
      detail: 'Each edge adds 2, so odd degrees come in pairs.',
    },
  };
}

function describeConnectivity(
  data: GraphData,
  components: number[][],
  bridgeNames: string[],
): ReadoutMessage {
  if (components.length > 1) {
    const ends = formatVertices(data, [components[0][0], components[1][0]]);
    return { tone: 'warning', title: 'Disconnected', detail: `No path joins ${ends}.` };
  }
  if (bridgeNames.length === data.edges.length) {
    return { tone: 'success', title: 'A tree', detail: 'It is connected and has no cycle.' };
  }
  const detail =
    bridgeNames.length === 0
      ? 'Losing any one edge would not split it.'
      : `Losing a bridge would split it: ${formatList(bridgeNames)}.`;
  return { tone: 'success', title: 'Connected', detail };
}

export function presentComponents(data: GraphData): PropertyView {
  const graph = toGraph(data);
  const components = listComponents(graph);
  const bridges = data.edges.filter((edge) => isBridge(graph, edge));
  const groups = data.vertices.map((_, vertex) =>
    components.findIndex((component) => component.includes(vertex)),
  );
  const { vertexStyles } = styleGroups(data, groups);
  const edgeStyles = data.edges.map((edge) => ({
    color: vertexStyles[edge.from].color,
    dashed: bridges.includes(edge),
  }));
  const figures = [{ label: 'Components', value: String(components.length) }];
  const bridgeNames = bridges.map((edge) => formatEdge(data, edge));
  return {
    steps: [{ vertexStyles, edgeStyles, figures }],
    message: describeConnectivity(data, components, bridgeNames),
  };
}

export function presentBipartition(data: GraphData): PropertyView {
  const graph = toGraph(data);
  const oddCycle = findOddCycle(graph);
  if (oddCycle) {
    const detail = `The cycle ${formatWalk(data, oddCycle)} is odd, so two colours cannot alternate round it.`;
    return {
      steps: [
        {
          ...styleWalk(data, oddCycle, 'conflict'),
          figures: [{ label: 'Bipartite', value: 'no', color: 'coral' }],
        },
      ],
      message: { tone: 'warning', title: 'Odd cycle', detail },
    };
  }
  const colors = findMinimumColoring(graph);
  const firstSide = listIndices(colors.length).filter((vertex) => colors[vertex] === 0);
  const detail = `Every edge has exactly one end in {${formatWalk(data, firstSide)}}.`;
  return {
    steps: [
      {
        ...styleGroups(data, colors),
        figures: [{ label: 'Bipartite', value: 'yes', color: 'teal' }],
      },
    ],
    message: { tone: 'success', title: 'Two sides', detail },
  };
}

function explainChromaticNumber(data: GraphData, colorCount: number): string {
  const clique = findMaximumClique(toGraph(data));
  if (colorCount === 1) {
    return 'No two vertices are adjacent.';
  }
  return clique.length === colorCount
    ? `${formatVertices(data, clique)} form a clique, so fewer cannot work.`
    : `Fewer fail, though no clique has more than ${clique.length} vertices.`;
}

export function presentColoring(data: GraphData): PropertyView {
  const colors = findMinimumColoring(toGraph(data));
  const colorCount = Math.max(...colors) + 1;
  return {
    steps: [
      {
        ...styleGroups(data, colors),
        badges: colors.map((color) => ({ text: String(color + 1) })),
        figures: [{ label: 'Colours, χ', value: String(colorCount) }],
      },
    ],
    badgeCaption: 'Badges number the colours',
    message: {
      tone: 'info',
      title: `${formatCount(colorCount, 'colour')} needed`,
      detail: explainChromaticNumber(data, colorCount),
    },
  };
}

export function presentMatching(data: GraphData): PropertyView {
  const { maximumMatching } = summarizeMatchings(toGraph(data));
  const matched = maximumMatching.flatMap((index) => [
    data.edges[index].from,
    data.edges[index].to,
  ]);
  const unmatched = listIndices(data.vertices.length).filter((vertex) => !matched.includes(vertex));
  const message: ReadoutMessage =
    unmatched.length === 0
      ? { tone: 'success', title: 'Perfect matching', detail: 'Every vertex has a partner.' }
      : {
          tone: 'info',
          title: 'No perfect matching',
          detail: `This largest matching leaves out ${formatVertices(data, unmatched)}.`,
        };
  const vertexStyles = data.vertices.map((_, vertex) =>
    matched.includes(vertex) ? VERTEX_STYLES.active : VERTEX_STYLES.plain,
  );
  const edgeStyles = data.edges.map((_, index) =>
    maximumMatching.includes(index) ? EDGE_STYLES.active : EDGE_STYLES.unused,
  );
  const value = String(maximumMatching.length);
  return {
    steps: [{ vertexStyles, edgeStyles, figures: [{ label: 'Pairs', value, color: 'accent' }] }],
    message,
  };
}
