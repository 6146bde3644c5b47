import { listCombinations } from '../support/enumeration';
import {
  countComponents,
  isConnected,
  selectMinimumWeightSets,
  sumWeights,
} from '../support/smallGraphs';
import { createGraph, listRandomGraphs, toDrawing, VERTEX_NAMES } from './support/graphFixtures';
import { openVisualizer } from './support/openVisualizer';

function openGraph(graph, algorithm) {
  return openVisualizer('spanning-trees', {
    data: { ...toDrawing(graph), algorithm, source: 'B' },
  });
}

function listSpanningForests({ vertices, edges }) {
  const componentCount = countComponents({ vertices, edges });
  return listCombinations(edges, vertices.length - componentCount).filter(
    (subset) => countComponents({ vertices, edges: subset }) === componentCount,
  );
}

function formatEdge({ from, to }) {
  return VERTEX_NAMES[from] + VERTEX_NAMES[to];
}

function formatInteger(value) {
  return String(value).replace('-', '−');
}

const GRAPHS = listRandomGraphs('spanning-trees', {
  maxVertices: 6,
  maxEdges: 10,
  weightRange: [-1, 5],
});

const CASES = GRAPHS.map((graph) => {
  const forests = listSpanningForests(graph);
  return {
    graph,
    forests,
    minimumForests: selectMinimumWeightSets(forests),
    kruskal: openGraph(graph, 'kruskal'),
    prim: openGraph(graph, 'prim'),
  };
});

const CONNECTED_CASES = CASES.filter(({ graph }) => isConnected(graph));

describe.each(['kruskal', 'prim'])('%s on 500 seeded graphs', (algorithm) => {
  test('reaches the minimum weight found by enumeration', () => {
    for (const { minimumForests, [algorithm]: opened } of CASES) {
      expect(opened.values['Total weight']).toBe(formatInteger(sumWeights(minimumForests[0])));
    }
  });

  test('adds the edges of a minimum spanning forest', () => {
    for (const { minimumForests, [algorithm]: opened } of CASES) {
      const expectedSets = minimumForests.map((edges) => edges.map(formatEdge).sort());
      expect(expectedSets).toContainEqual(opened.values['Added in order'].split(', ').sort());
    }
  });
});

test('the numbers of trees match enumeration', () => {
  for (const { forests, minimumForests, kruskal } of CONNECTED_CASES) {
    expect(kruskal.values).toMatchObject({
      'All spanning trees': String(forests.length),
      'Minimum spanning trees': String(minimumForests.length),
    });
  }
});

test('the second-lightest tree matches enumeration', () => {
  for (const { forests, kruskal } of CONNECTED_CASES) {
    const weights = forests.map(sumWeights).sort((first, second) => first - second);
    const expected = weights.length > 1 ? formatInteger(weights[1]) : 'none';
    expect(kruskal.values['Second-lightest tree']).toBe(expected);
  }
});

test('each edge is in all, some or none of the minimum trees, as its row says', () => {
  for (const { minimumForests, kruskal } of CONNECTED_CASES) {
    for (const [name, , membership] of kruskal.readout.tables[0].rows) {
      const treeCount = minimumForests.filter((edges) =>
        edges.map(formatEdge).includes(name),
      ).length;
      expect([membership === 'none', membership === 'all']).toEqual([
        treeCount === 0,
        treeCount === minimumForests.length,
      ]);
    }
  }
});

test('a graph is called disconnected exactly when it is', () => {
  for (const { graph, prim } of CASES) {
    expect(prim.readout.message?.title === 'Disconnected').toBe(!isConnected(graph));
  }
});

test('fractional weights add exactly', () => {
  const { values } = openGraph(
    createGraph(3, [
      [0, 1, 1 / 3],
      [1, 2, 0.5],
    ]),
    'kruskal',
  );
  expect(values['Total weight']).toBe('5/6');
});
