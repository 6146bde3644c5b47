import { createCompleteGraph } from '../support/smallGraphs';
import { dragHandle, tapHandle, tapPixel } from './support/canvasInput';
import { createGraph, toDrawing } from './support/graphFixtures';
import { openVisualizer } from './support/openVisualizer';

/** The path A–B–C–D. Its vertices lie on a ring, whose centre is empty. */
const PATH_GRAPH = createGraph(4, [
  [0, 1, 0.1],
  [1, 2, 2],
  [2, 3, 3],
]);
const RING_CENTER = { x: 179, y: 147 };

function openGraph(id, graph = PATH_GRAPH, data = {}) {
  return openVisualizer(id, { data: { ...toDrawing(graph), ...data } });
}

function tapHandles(opened, handleIds) {
  return handleIds.reduce((current, handleId) => tapHandle(current, handleId), opened);
}

function listEdgeNames({ scene }) {
  const { vertices, edges } = scene.state.data;
  return edges.map(({ from, to }) => vertices[from].name + vertices[to].name);
}

test.each([
  ['two vertices joins them', ['vertex-0', 'vertex-2'], ['AB', 'BC', 'CD', 'AC']],
  ['two adjacent vertices removes their edge', ['vertex-1', 'vertex-0'], ['BC', 'CD']],
  ['one vertex twice adds no loop', ['vertex-1', 'vertex-1'], ['AB', 'BC', 'CD']],
  ['an edge and Remove removes it', ['edge-1', 'remove'], ['AB', 'CD']],
  ['a vertex and Remove removes its edges too', ['vertex-1', 'remove'], ['CD']],
])('tapping %s', (_, handleIds, expected) => {
  expect(listEdgeNames(tapHandles(openGraph('graph-editor'), handleIds))).toEqual(expected);
});

test('a tap on the background adds a vertex with the next name', () => {
  const { scene } = tapPixel(openGraph('graph-editor'), RING_CENTER);
  expect(scene.state.data.vertices[4]).toMatchObject({ name: 'E', x: 50 });
});

test('a tap on the background only clears an existing selection', () => {
  const opened = openGraph('graph-editor');
  expect(tapPixel(tapHandle(opened, 'vertex-0'), RING_CENTER).scene.state).toEqual(
    opened.scene.state,
  );
});

test('a tap along an edge, away from its handle, selects it', () => {
  const opened = openGraph('graph-editor', createGraph(4, [[1, 3]]));
  const { scene } = tapPixel(opened, { x: RING_CENTER.x + 70, y: RING_CENTER.y + 10 });
  expect(scene.state.data.selection).toEqual({ kind: 'edge', index: 0 });
});

test('a vertex dragged past the margin stays in the drawing area', () => {
  const { scene } = dragHandle(openGraph('graph-editor'), 'vertex-0', { x: -50, y: 900 });
  expect(scene.state.data.vertices[0]).toEqual({ name: 'A', x: 0, y: 100 });
});

test('dragging a vertex reuses the prepared result', () => {
  const opened = openGraph('graph-editor');
  expect(dragHandle(opened, 'vertex-0', RING_CENTER).scene.prepared).toBe(opened.scene.prepared);
});

test('a new weighted edge is selected', () => {
  const { scene } = tapHandles(openGraph('spanning-trees'), ['vertex-0', 'vertex-2']);
  expect(scene.state.data.selection).toEqual({ kind: 'edge', index: 3 });
});

test('raising and lowering a weight leaves no rounding error', () => {
  const { scene } = tapHandles(openGraph('spanning-trees'), ['edge-0', 'increase', 'decrease']);
  expect(scene.state.data.edges[0].weight).toBe(0.1);
});

test('Flip reverses a directed edge', () => {
  const opened = openGraph('shortest-paths', PATH_GRAPH, { isDirected: true });
  expect(listEdgeNames(tapHandles(opened, ['edge-1', 'reverse']))).toEqual(['AB', 'CB', 'CD']);
});

test('Start and Goal set the ends of the path', () => {
  const { values } = tapHandles(openGraph('shortest-paths'), [
    'vertex-3',
    'source',
    'vertex-1',
    'target',
  ]);
  expect(values['Distance D to B']).toBe('5');
});

test('a thirteenth vertex is refused', () => {
  const opened = openGraph('graph-editor', createGraph(12, []));
  expect(() => tapPixel(opened, RING_CENTER)).toThrow('Use at most 12 vertices');
});

test('more than 30 weighted edges are refused', () => {
  expect(() => openGraph('spanning-trees', createCompleteGraph(9))).toThrow('Use at most 30 edges');
});

test.each([
  ['a loop', [[0, 0]]],
  [
    'a duplicate edge',
    [
      [0, 1],
      [1, 0],
    ],
  ],
  ['an edge to a missing vertex', [[0, 5]]],
])('a linked state with %s is refused', (_, edges) => {
  expect(() => openGraph('graph-editor', createGraph(3, edges))).toThrow('could not be read');
});
