import { createRingVertices } from '@/visualizers/graphs/editor/graphEdits';

import { listCombinations, listIntegers } from '../../support/enumeration';
import { createSeededRandom } from '../../support/seededRandom';

const PROBLEM_COUNT = 500;
export const VERTEX_NAMES = [...'ABCDEFGHIJKL'];

/** Returns a graph in the format of smallGraphs. Each edge is [from, to] or [from, to, weight]. */
export function createGraph(vertexCount, edges) {
  return {
    vertices: listIntegers(0, vertexCount - 1),
    edges: edges.map(([from, to, weight = 1]) => ({ from, to, weight })),
  };
}

/** Converts a graph to the data of a graph visualizer. */
export function toDrawing({ vertices, edges }) {
  return { vertices: createRingVertices(VERTEX_NAMES.slice(0, vertices.length)), edges };
}

/** Parses a readout such as "A, C, B" into vertex indices. */
export function parseWalk(text) {
  return text.split(', ').map((name) => VERTEX_NAMES.indexOf(name));
}

export function listRandomGraphs(
  seed,
  { maxVertices, maxEdges, weightRange = [1, 1], isDirected = false },
) {
  const random = createSeededRandom(seed);
  return Array.from({ length: PROBLEM_COUNT }, () => {
    const vertexCount = random.getInteger(3, maxVertices);
    const pairs = listCombinations(listIntegers(0, vertexCount - 1), 2);
    const candidates = isDirected ? [...pairs, ...pairs.map((pair) => pair.toReversed())] : pairs;
    const edgeCount = random.getInteger(vertexCount - 2, Math.min(maxEdges, candidates.length));
    const edges = Array.from({ length: edgeCount }, () => {
      const [pair] = candidates.splice(random.getInteger(0, candidates.length - 1), 1);
      return [...pair, random.getInteger(...weightRange)];
    });
    return createGraph(vertexCount, edges);
  });
}
