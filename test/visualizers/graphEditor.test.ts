import { findEulerTrail } from '@/math/graphs/eulerTrail';
import { PROPERTY_EXAMPLES } from '@/visualizers/graphs/graphExamples';

import { listCombinations, listPermutations, listSubsets } from '../support/enumeration';
import {
  areAdjacent,
  countComponents,
  createCompleteGraph,
  findChromaticNumber,
  isClique,
  isIndependentSet,
  isMatching,
  isWalk,
  listIncidentEdges,
} from '../support/smallGraphs';
import { createGraph, listRandomGraphs, parseWalk, toDrawing } from './support/graphFixtures';
import { openVisualizer } from './support/openVisualizer';

const GRAPHS = listRandomGraphs('graph-editor', { maxVertices: 8, maxEdges: 14 });
const SMALL_GRAPHS = listRandomGraphs('tours', { maxVertices: 6, maxEdges: 8 }).slice(0, 150);

function openGraph(graph, property = 'degrees') {
  return openVisualizer('graph-editor', { data: { ...toDrawing(graph), property } });
}

function getMaxSize(sets) {
  return Math.max(...sets.map((set) => set.length));
}

function listMatchings({ edges }) {
  const matchings = [[]];
  for (const edge of edges) {
    matchings.push(...matchings.map((matching) => [...matching, edge]).filter(isMatching));
  }
  return matchings;
}

function canTraverseAllEdges(edges, vertex) {
  return (
    edges.length === 0 ||
    listIncidentEdges({ edges }, vertex).some((edge) =>
      canTraverseAllEdges(
        edges.filter((other) => other !== edge),
        edge.from === vertex ? edge.to : edge.from,
      ),
    )
  );
}

describe('on 500 seeded graphs', () => {
  const coloringCases = GRAPHS.map((graph) => ({ graph, ...openGraph(graph, 'coloring') }));
  const matchingCases = GRAPHS.map((graph) => ({ graph, ...openGraph(graph, 'matching') }));

  test('the chromatic number matches exhaustive search', () => {
    for (const { graph, values } of coloringCases) {
      expect(Number(values['Colours, χ'])).toBe(findChromaticNumber(graph));
    }
  });

  test('adjacent vertices are drawn in different styles', () => {
    for (const { graph, scene } of coloringCases) {
      const [{ vertexStyles }] = scene.prepared.steps;
      graph.edges.forEach(({ from, to }) =>
        expect(vertexStyles[from]).not.toEqual(vertexStyles[to]),
      );
    }
  });

  test('the size of a maximum matching matches enumeration', () => {
    for (const { graph, values } of matchingCases) {
      expect(Number(values.Pairs)).toBe(getMaxSize(listMatchings(graph)));
    }
  });

  test('the highlighted edges form a matching of the stated size', () => {
    for (const { graph, scene, values } of matchingCases) {
      const [{ edgeStyles }] = scene.prepared.steps;
      const highlighted = graph.edges.filter((_, index) => edgeStyles[index].color === 'accent');
      expect(isMatching(highlighted)).toBe(true);
      expect(highlighted).toHaveLength(Number(values.Pairs));
    }
  });

  test.each([
    ['Matchings, with the empty one', (graph) => listMatchings(graph).length],
    ['Components', countComponents],
    [
      'Triangles',
      (graph) => listCombinations(graph.vertices, 3).filter((set) => isClique(graph, set)).length,
    ],
    [
      'Largest clique ω',
      (graph) => getMaxSize(listSubsets(graph.vertices).filter((set) => isClique(graph, set))),
    ],
    [
      'Largest independent set α',
      (graph) =>
        getMaxSize(listSubsets(graph.vertices).filter((set) => isIndependentSet(graph, set))),
    ],
  ])('"%s" matches enumeration', (label, computeExpected) => {
    for (const { graph, values } of coloringCases) {
      expect(Number(values[label])).toBe(computeExpected(graph));
    }
  });
});

test('a graph is called bipartite exactly when two colours suffice', () => {
  for (const graph of SMALL_GRAPHS) {
    const { values } = openGraph(graph, 'bipartite');
    expect(values.Bipartite).toBe(findChromaticNumber(graph) <= 2 ? 'yes' : 'no');
  }
});

test('a graph that is not bipartite is shown with one of its odd cycles', () => {
  for (const graph of SMALL_GRAPHS.filter((candidate) => findChromaticNumber(candidate) > 2)) {
    const cycle = parseWalk(
      openGraph(graph, 'bipartite').summary.match(/The cycle (.*) is odd/)[1],
    );
    expect(isWalk(graph, cycle)).toBe(true);
    expect(cycle.at(-1)).toBe(cycle[0]);
    expect(new Set(cycle).size % 2).toBe(1);
  }
});

test('an Euler trail is found exactly when exhaustive search finds one', () => {
  for (const graph of SMALL_GRAPHS) {
    const hasTrail = graph.vertices.some((vertex) => canTraverseAllEdges(graph.edges, vertex));
    expect(openGraph(graph, 'euler').readout.steps).toHaveLength(hasTrail ? graph.edges.length : 0);
  }
});

test('an Euler trail is continuous and uses each edge once', () => {
  const cases = GRAPHS.map(({ vertices, edges }) => ({
    edges,
    trail: findEulerTrail({ vertexCount: vertices.length, edges }),
  }));
  for (const { edges, trail } of cases.filter((candidate) => candidate.trail)) {
    expect(new Set(trail.map((arc) => arc.edgeIndex)).size).toBe(edges.length);
    expect(trail.slice(1).map((arc) => arc.from)).toEqual(trail.slice(0, -1).map((arc) => arc.to));
  }
});

test('Hamiltonian paths and cycles match a search of all permutations', () => {
  for (const graph of SMALL_GRAPHS) {
    const paths = listPermutations(graph.vertices).filter((walk) => isWalk(graph, walk));
    const hasCycle = paths.some((path) => areAdjacent(graph, path[0], path.at(-1)));
    const kind = openGraph(graph, 'hamilton').values.Hamiltonian;
    expect([kind !== 'none', kind === 'cycle']).toEqual([paths.length > 0, hasCycle]);
  }
});

test('the Petersen graph has its known invariants', () => {
  const data = { ...PROPERTY_EXAMPLES.Petersen, property: 'hamilton' };
  expect(openVisualizer('graph-editor', { data }).values).toMatchObject({
    Hamiltonian: 'path',
    'Spanning trees': '2000',
    'Chromatic number χ': '3',
    'Smallest vertex cover': '6',
  });
});

test('the complete graph on 12 vertices has its known invariants', () => {
  expect(openGraph(createCompleteGraph(12)).values).toMatchObject({
    'Spanning trees': String(12 ** 10),
    'Chromatic number χ': '12',
    'Matchings, with the empty one': '140152',
  });
});

test('a triangle with a pendant edge has one bridge and one cut vertex', () => {
  const { values } = openGraph(
    createGraph(4, [
      [0, 1],
      [1, 2],
      [0, 2],
      [2, 3],
    ]),
  );
  expect(values).toMatchObject({ Bridges: 'CD', 'Cut vertices': 'C' });
});

test.each(['components', 'euler', 'hamilton'])(
  'the %s view names a disconnected graph',
  (property) => {
    const { readout } = openGraph(
      createGraph(4, [
        [0, 1],
        [2, 3],
      ]),
      property,
    );
    expect(readout.message.title).toBe('Disconnected');
  },
);
