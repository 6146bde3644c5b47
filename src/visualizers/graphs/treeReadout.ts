import { countMinimumForests, countSpanningForests } from '@/math/graphs/countForests';
import {
  classifyEdge,
  findSecondForestWeight,
  sortEdgeIndices,
} from '@/math/graphs/spanningForest';

import type { ReadoutMessage, ReadoutTable } from '../model/readout';
import { formatEdge, formatWeight } from './editor/formatGraph';
import { toGraph, type GraphData } from './editor/graphData';
import type { GraphPresentation } from './editor/presentation';

function describeTreeCase(
  data: GraphData,
  componentCount: number,
  minimumCount: number,
): ReadoutMessage | undefined {
  if (componentCount > 1) {
    const detail = `No spanning tree exists. Each of the ${componentCount} components gets its own.`;
    return { tone: 'warning', title: 'Disconnected', detail };
  }
  if (minimumCount > 1) {
    return {
      tone: 'info',
      title: 'Tied weights',
      detail: `${minimumCount} trees share the least weight.`,
    };
  }
  if (data.edges.some((edge) => edge.weight < 0)) {
    return {
      tone: 'info',
      title: 'Negative edge',
      detail: 'It does no harm: only the order of the weights matters.',
    };
  }
  return undefined;
}

function buildEdgeTable(data: GraphData, isConnected: boolean): ReadoutTable {
  const graph = toGraph(data);
  return {
    title: 'Edges, lightest first',
    columnLabels: ['Edge', 'Weight', isConnected ? 'In which MSTs' : 'In best forests'],
    rows: sortEdgeIndices(graph).map((index) => [
      formatEdge(data, data.edges[index]),
      formatWeight(data.edges[index].weight),
      classifyEdge(graph, index),
    ]),
  };
}

/** `forestEdges` is a minimum spanning forest, in the order in which its edges were added. */
export function describeForest(
  data: GraphData,
  forestEdges: number[],
): Pick<GraphPresentation, 'message' | 'details' | 'tables'> {
  const graph = toGraph(data);
  const componentCount = graph.vertexCount - forestEdges.length;
  const isConnected = componentCount === 1;
  const minimumCount = isConnected ? countMinimumForests(graph) : 0;
  const secondWeight = isConnected ? findSecondForestWeight(graph) : null;
  const edgeNames = forestEdges.map((index) => formatEdge(data, data.edges[index]));
  return {
    message: describeTreeCase(data, componentCount, minimumCount),
    details: [
      { label: 'Added in order', value: edgeNames.join(', ') || 'none' },
      { label: 'Minimum spanning trees', value: String(minimumCount) },
      { label: 'All spanning trees', value: String(isConnected ? countSpanningForests(graph) : 0) },
      {
        label: 'Second-lightest tree',
        value: secondWeight === null ? 'none' : formatWeight(secondWeight),
      },
    ],
    tables: [buildEdgeTable(data, isConnected)],
  };
}
