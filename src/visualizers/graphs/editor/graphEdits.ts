import { toFraction } from '@/math/exactFraction';
import { findEdgeIndex } from '@/math/graphs/graph';
import { removeItemAt } from '@/math/removeItemAt';
import { listIndices } from '@/math/scalars';

import type { Point } from '../../model/marks';
import { setAtPath } from '../../model/state';
import { listRingPoints } from '../../parts/network';
import {
  MAX_COORDINATE,
  MAX_VERTICES,
  toGraph,
  type Drawing,
  type GraphData,
  type Vertex,
} from './graphData';

const NEW_EDGE_WEIGHT = 1;
const CENTER_COORDINATE = MAX_COORDINATE / 2;
const CENTER: Point = { x: CENTER_COORDINATE, y: CENTER_COORDINATE };
const CANDIDATE_COORDINATES = [50, 25, 75, 0, 100];
const UPPER_CASE_NAMES = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const NAME_SERIES = [
  UPPER_CASE_NAMES,
  UPPER_CASE_NAMES.map((name) => name.toLowerCase()),
  listIndices(MAX_VERTICES + 1).map((index) => String(index + 1)),
];

/** Returns the first unused name in the series of the last vertex. */
function chooseVertexName(vertices: Vertex[]): string {
  const usedNames = vertices.map(({ name }) => name);
  const lastName = usedNames[usedNames.length - 1];
  const series = NAME_SERIES.find((names) => names.includes(lastName)) ?? UPPER_CASE_NAMES;
  return series.filter((name) => !usedNames.includes(name))[0];
}

/** Returns the point of a coarse grid that is farthest from every vertex. */
export function findFreePosition({ vertices }: Drawing): Point {
  const getClearance = (point: Point): number =>
    Math.min(...vertices.map(({ x, y }) => Math.hypot(x - point.x, y - point.y)));
  const candidates = CANDIDATE_COORDINATES.flatMap((y) =>
    CANDIDATE_COORDINATES.map((x) => ({ x, y })),
  );
  return candidates.reduce((best, point) =>
    getClearance(point) > getClearance(best) ? point : best,
  );
}

export function createBlankDrawing(): Drawing {
  return { vertices: [{ name: UPPER_CASE_NAMES[0], x: 0, y: CENTER_COORDINATE }], edges: [] };
}

export function createRingVertices(names: string[]): Vertex[] {
  const points = listRingPoints(names.length, CENTER, CENTER_COORDINATE, CENTER_COORDINATE);
  return points.map(({ x, y }, index) => ({
    name: names[index],
    x: Math.round(x),
    y: Math.round(y),
  }));
}

export function arrangeInRing({ vertices, edges }: Drawing): Drawing {
  return { vertices: createRingVertices(vertices.map(({ name }) => name)), edges };
}

export function addVertex({ vertices, edges }: Drawing, { x, y }: Point): Drawing {
  return { vertices: [...vertices, { name: chooseVertexName(vertices), x, y }], edges };
}

export function removeVertex({ vertices, edges }: Drawing, removedIndex: number): Drawing {
  const shiftIndex = (index: number): number => (index > removedIndex ? index - 1 : index);
  return {
    vertices: removeItemAt(vertices, removedIndex),
    edges: edges
      .filter(({ from, to }) => from !== removedIndex && to !== removedIndex)
      .map((edge) => ({ ...edge, from: shiftIndex(edge.from), to: shiftIndex(edge.to) })),
  };
}

export function removeEdge({ vertices, edges }: Drawing, removedIndex: number): Drawing {
  return { vertices, edges: removeItemAt(edges, removedIndex) };
}

/** Appends the edge from `from` to `to`, or removes it if it exists. */
export function toggleEdge(data: GraphData, from: number, to: number): Drawing {
  const edgeIndex = findEdgeIndex(toGraph(data), from, to);
  if (edgeIndex !== -1) {
    return removeEdge(data, edgeIndex);
  }
  return { vertices: data.vertices, edges: [...data.edges, { from, to, weight: NEW_EDGE_WEIGHT }] };
}

/** An opposite edge between the same vertices is reversed too, so that no duplicate arises. */
export function reverseEdge(data: GraphData, edgeIndex: number): Drawing {
  const { from, to } = data.edges[edgeIndex];
  const reversedIndices = [edgeIndex, findEdgeIndex(toGraph(data), to, from)];
  const edges = data.edges.map((edge, index) =>
    reversedIndices.includes(index) ? { ...edge, from: edge.to, to: edge.from } : edge,
  );
  return { vertices: data.vertices, edges };
}

export function changeWeight(
  { vertices, edges }: Drawing,
  edgeIndex: number,
  delta: number,
): Drawing {
  const weight = toFraction(edges[edgeIndex].weight).add(delta).valueOf();
  return { vertices, edges: setAtPath(edges, [edgeIndex, 'weight'], weight) };
}
