import type { Drawing, Vertex } from './graphData';

/** `positions` maps each vertex name to its x and y. */
export function createVertices(positions: Record<string, [number, number]>): Vertex[] {
  return Object.entries(positions).map(([name, [x, y]]) => ({ name, x, y }));
}

/** Each key of `weights` is a pair of one-letter vertex names, such as "AB". */
export function createWeightedDrawing(
  vertices: Vertex[],
  weights: Record<string, number>,
): Drawing {
  const names = vertices.map(({ name }) => name);
  const edges = Object.entries(weights).map(([edgeName, weight]) => ({
    from: names.indexOf(edgeName[0]),
    to: names.indexOf(edgeName[1]),
    weight,
  }));
  return { vertices, edges };
}

/** `edgeNames` is a space-separated list, such as "AB BC". */
export function createDrawing(vertices: Vertex[], edgeNames: string): Drawing {
  const weights = Object.fromEntries(edgeNames.split(' ').map((edgeName) => [edgeName, 1]));
  return createWeightedDrawing(vertices, weights);
}
