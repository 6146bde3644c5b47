import { sumBy } from '../support/enumeration';
import { listArcs } from '../support/smallGraphs';
import { createGraph, listRandomGraphs, parseWalk, toDrawing } from './support/graphFixtures';
import { openShippedState, openVisualizer } from './support/openVisualizer';

const SIZE_LIMITS = { maxVertices: 6, maxEdges: 11 };
const SOURCE = 0;
const TARGET = 2;

function openGraph(graph, algorithm, isDirected) {
  const data = { ...toDrawing(graph), algorithm, isDirected, source: 'A', target: 'C' };
  return openVisualizer('shortest-paths', { data });
}

/** Lists every path that extends `walk` without repeating a vertex. */
function listSimplePaths(arcs, walk, weight = 0) {
  const end = walk.at(-1);
  const nextArcs = arcs.filter(({ from, to }) => from === end && !walk.includes(to));
  const longerPaths = nextArcs.flatMap((arc) =>
    listSimplePaths(arcs, [...walk, arc.to], weight + arc.weight),
  );
  return [{ walk, end, weight }, ...longerPaths];
}

function listPathsBetween(arcs, start, end) {
  return listSimplePaths(arcs, [start]).filter((path) => path.end === end);
}

function isOnNegativeCycle(arcs, vertex) {
  return listSimplePaths(arcs, [vertex]).some((path) =>
    arcs.some(
      ({ from, to, weight }) => from === path.end && to === vertex && path.weight + weight < 0,
    ),
  );
}

function computeDistance(arcs, target) {
  const reachable = new Set(listSimplePaths(arcs, [SOURCE]).map((path) => path.end));
  const isUnbounded = [...reachable].some(
    (vertex) =>
      isOnNegativeCycle(arcs, vertex) && listPathsBetween(arcs, vertex, target).length > 0,
  );
  const weights = listPathsBetween(arcs, SOURCE, target).map((path) => path.weight);
  return isUnbounded ? -Infinity : Math.min(...weights);
}

function parseDistance(text) {
  return Number(text.replace('−', '-').replace('∞', 'Infinity'));
}

function readFinalLabels({ scene }) {
  return scene.prepared.steps.at(-1).badges.map(({ text }) => parseDistance(text));
}

describe.each([
  { algorithm: 'bfs', weightRange: [1, 1], isDirected: false },
  { algorithm: 'dijkstra', weightRange: [0, 6], isDirected: false },
  { algorithm: 'dijkstra', weightRange: [0, 6], isDirected: true },
  { algorithm: 'bellmanFord', weightRange: [-3, 7], isDirected: true },
])(
  '$algorithm on 500 seeded graphs (directed: $isDirected)',
  ({ algorithm, weightRange, isDirected }) => {
    const cases = listRandomGraphs(algorithm, { ...SIZE_LIMITS, weightRange, isDirected }).map(
      (graph) => {
        const arcs = listArcs(graph.edges, isDirected);
        const distances = graph.vertices.map((vertex) => computeDistance(arcs, vertex));
        const shortestWalks = listPathsBetween(arcs, SOURCE, TARGET)
          .filter((path) => path.weight === distances[TARGET])
          .map((path) => path.walk);
        return { distances, shortestWalks, opened: openGraph(graph, algorithm, isDirected) };
      },
    );

    test('ends with the distances found by enumeration', () => {
      cases.forEach(({ distances, opened }) => expect(readFinalLabels(opened)).toEqual(distances));
    });

    test('shows one of the shortest paths', () => {
      for (const { shortestWalks, opened } of cases.filter(
        (item) => item.shortestWalks.length > 0,
      )) {
        expect(shortestWalks).toContainEqual(parseWalk(opened.values['Shortest path']));
      }
    });

    test('counts the shortest paths', () => {
      for (const { shortestWalks, opened } of cases) {
        expect(Number(opened.values['Shortest paths to C'])).toBe(shortestWalks.length);
      }
    });
  },
);

describe('with negative weights', () => {
  const options = { ...SIZE_LIMITS, weightRange: [-3, 7], isDirected: true };
  const cases = listRandomGraphs('negative', options).map((graph) => ({
    graph,
    opened: openGraph(graph, 'dijkstra', true),
  }));

  test('Dijkstra carries a warning exactly when one of its labels is wrong', () => {
    for (const { graph, opened } of cases) {
      const isWrong = readFinalLabels(opened).some(
        (label, vertex) => label !== computeDistance(graph.edges, vertex),
      );
      expect(/Negative cycle|Dijkstra gets/.test(opened.summary)).toBe(isWrong);
    }
  });

  test('a reported negative cycle has negative weight', () => {
    for (const { graph, opened } of cases.filter((item) =>
      /Negative cycle/.test(item.opened.summary),
    )) {
      const cycle = parseWalk(opened.summary.match(/Each lap of (.*) adds/)[1]);
      const cycleEdges = cycle
        .slice(1)
        .map((vertex, index) =>
          graph.edges.find(({ from, to }) => from === cycle[index] && to === vertex),
        );
      expect(sumBy(cycleEdges, (edge) => edge.weight)).toBeLessThan(0);
    }
  });

  test('an undirected negative edge is a negative cycle', () => {
    const { values } = openGraph(
      createGraph(3, [
        [0, 1, 5],
        [1, 2, -1],
      ]),
      'bellmanFord',
      false,
    );
    expect(values['Distance A to C']).toBe('−∞');
  });
});

test('0.1 + 0.2 ties with 0.3', () => {
  const { values } = openGraph(
    createGraph(3, [
      [0, 1, 0.1],
      [1, 2, 0.2],
      [0, 2, 0.3],
    ]),
    'dijkstra',
    false,
  );
  expect(values).toMatchObject({ 'Distance A to C': '0.3', 'Shortest paths to C': '2' });
});

test('breadth-first search ignores weights', () => {
  const { values } = openGraph(
    createGraph(3, [
      [0, 1, 1],
      [1, 2, -1],
      [0, 2, 9],
    ]),
    'bfs',
    false,
  );
  expect(values['Distance A to C']).toBe('1');
});

test.each([
  ['A negative edge', 'Negative edge'],
  ['A negative cycle', 'Negative cycle'],
  ['A disconnected graph', 'Disconnected'],
])('the prompt "%s" names its case', (promptTitle, expectedTitle) => {
  expect(openShippedState('shortest-paths', promptTitle).readout.message.title).toBe(expectedTitle);
});
