import { z } from 'zod';

import { findEdgeIndex, type WeightedEdge, type WeightedGraph } from '@/math/graphs/graph';

import type { Point } from '../../model/marks';

export const MAX_VERTICES = 12;
/** More weights than this cannot be read on a phone. */
const MAX_WEIGHTED_EDGES = 30;
export const MAX_COORDINATE = 100;

/** `x` and `y` run from 0 to MAX_COORDINATE across the drawing area, with y pointing down. */
export interface Vertex extends Point {
  name: string;
}

export interface Drawing {
  vertices: Vertex[];
  edges: WeightedEdge[];
}

export interface Selection {
  kind: 'vertex' | 'edge';
  index: number;
}

export interface GraphData extends Drawing {
  selection: Selection | null;
  isDirected?: boolean;
}

const indexSchema = z.number().int().min(0);
const coordinateSchema = z.number().min(0).max(MAX_COORDINATE);

const vertexSchema = z.strictObject({
  name: z.string().regex(/^[A-Za-z0-9]{1,2}$/),
  x: coordinateSchema,
  y: coordinateSchema,
});

const edgesSchema = z.array(
  z.strictObject({ from: indexSchema, to: indexSchema, weight: z.number().default(1) }),
);

export const GRAPH_FIELDS = {
  vertices: z
    .array(vertexSchema)
    .min(1, 'Keep at least one vertex')
    .max(MAX_VERTICES, `Use at most ${MAX_VERTICES} vertices`),
  edges: edgesSchema,
  selection: z.strictObject({ kind: z.enum(['vertex', 'edge']), index: indexSchema }).nullable(),
};

export const WEIGHTED_GRAPH_FIELDS = {
  ...GRAPH_FIELDS,
  edges: edgesSchema.max(MAX_WEIGHTED_EDGES, `Use at most ${MAX_WEIGHTED_EDGES} edges`),
};

export function toGraph({ vertices, edges, isDirected }: GraphData): WeightedGraph {
  return { vertexCount: vertices.length, edges, isDirected };
}

/** Whether names are unique, indices are in range, and no edge is a loop or a duplicate. */
export function isValidGraph(data: GraphData): boolean {
  const { vertices, edges, selection } = data;
  const graph = toGraph(data);
  const hasUniqueNames = new Set(vertices.map(({ name }) => name)).size === vertices.length;
  const hasValidEdges = edges.every(
    ({ from, to }, index) =>
      from !== to &&
      Math.max(from, to) < vertices.length &&
      findEdgeIndex(graph, from, to) === index,
  );
  const selectableCount = selection?.kind === 'edge' ? edges.length : vertices.length;
  return hasUniqueNames && hasValidEdges && (!selection || selection.index < selectableCount);
}

/** Returns `fallbackIndex` if the vertex called `name` has been removed. */
export function findVertexIndex(
  { vertices }: Drawing,
  name: string,
  fallbackIndex: number,
): number {
  const index = vertices.findIndex((vertex) => vertex.name === name);
  return index === -1 ? fallbackIndex : index;
}
