import { countTriangles, findMaximumClique } from '@/math/graphs/cliques';
import { findMinimumColoring } from '@/math/graphs/coloring';
import { isBridge, listComponents, listCutVertices } from '@/math/graphs/connectivity';
import { countSpanningForests } from '@/math/graphs/countForests';
import { buildNeighborMasks, createComplement, listDegrees } from '@/math/graphs/graph';
import { summarizeMatchings } from '@/math/graphs/matching';

import type { ReadoutFigure, ReadoutTable } from '../model/readout';
import { formatEdge, formatWalk } from './editor/formatGraph';
import { toGraph, type GraphData } from './editor/graphData';

export function listGraphFacts(data: GraphData): ReadoutFigure[] {
  const graph = toGraph(data);
  const { vertexCount, edges } = graph;
  const componentCount = listComponents(graph).length;
  const independenceNumber = findMaximumClique(createComplement(graph)).length;
  const { maximumMatching, matchingCount } = summarizeMatchings(graph);
  const degrees = listDegrees(graph).sort((first, second) => second - first);
  const bridges = edges.filter((edge) => isBridge(graph, edge));
  const facts = {
    Degrees: degrees.join(', '),
    Components: componentCount,
    'Cut vertices': formatWalk(data, listCutVertices(graph)),
    Bridges: bridges.map((edge) => formatEdge(data, edge)).join(', ') || 'none',
    'Edges beyond a forest': edges.length - vertexCount + componentCount,
    'Spanning trees': componentCount === 1 ? countSpanningForests(graph) : 0,
    Triangles: countTriangles(graph),
    'Chromatic number χ': Math.max(...findMinimumColoring(graph)) + 1,
    'Largest clique ω': findMaximumClique(graph).length,
    'Largest independent set α': independenceNumber,
    'Smallest vertex cover': vertexCount - independenceNumber,
    'Largest matching': maximumMatching.length,
    'Matchings, with the empty one': matchingCount,
  };
  return Object.entries(facts).map(([label, value]) => ({ label, value: String(value) }));
}

export function buildAdjacencyTable(data: GraphData): ReadoutTable {
  const names = data.vertices.map(({ name }) => name);
  return {
    title: 'Adjacency matrix',
    columnLabels: ['', ...names],
    rows: buildNeighborMasks(toGraph(data)).map((mask, row) => [
      names[row],
      ...names.map((_, column) => (mask & (1 << column) ? '1' : '0')),
    ]),
  };
}
