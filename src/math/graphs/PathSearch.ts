import Fraction from 'fraction.js';

import { toFraction } from '../exactFraction';
import { listIndices } from '../scalars';
import type { Arc, WeightedGraph } from './graph';

export interface Labels {
  /** Infinity for a vertex that has not been reached. */
  distances: number[];
  /** The arc that last lowered each distance. */
  parentArcs: (Arc | null)[];
}

/** The labels of a shortest-path search. Sums are exact, so 0.1 + 0.2 ties with 0.3. */
export class PathSearch {
  private readonly weights: Fraction[];
  private readonly distances: (Fraction | null)[];
  private readonly parentArcs: (Arc | null)[];

  constructor({ vertexCount, edges }: WeightedGraph, source: number) {
    this.weights = edges.map((edge) => toFraction(edge.weight));
    this.distances = listIndices(vertexCount).map((vertex) =>
      vertex === source ? new Fraction(0) : null,
    );
    this.parentArcs = this.distances.map(() => null);
  }

  /** Returns whether the distance of `arc.to` was lowered. */
  relaxArc(arc: Arc): boolean {
    const candidate = this.getDistanceVia(arc);
    if (!candidate || this.distances[arc.to]?.lte(candidate)) {
      return false;
    }
    this.distances[arc.to] = candidate;
    this.parentArcs[arc.to] = arc;
    return true;
  }

  /** Whether d(from) + weight = d(to). */
  isTight(arc: Arc): boolean {
    const candidate = this.getDistanceVia(arc);
    const distance = this.distances[arc.to];
    return candidate !== null && distance !== null && candidate.equals(distance);
  }

  /** Returns the first of `vertices` with the least distance, or null if none has been reached. */
  findNearest(vertices: number[]): number | null {
    let nearest: { vertex: number; distance: Fraction } | null = null;
    for (const vertex of vertices) {
      const distance = this.distances[vertex];
      if (distance && (!nearest || distance.lt(nearest.distance))) {
        nearest = { vertex, distance };
      }
    }
    return nearest && nearest.vertex;
  }

  getLabels(): Labels {
    return {
      distances: this.distances.map((distance) => distance?.valueOf() ?? Infinity),
      parentArcs: [...this.parentArcs],
    };
  }

  private getDistanceVia(arc: Arc): Fraction | null {
    return this.distances[arc.from]?.add(this.weights[arc.edgeIndex]) ?? null;
  }
}

/** Lists the vertices from the source to `target`; none if its distance is not finite. */
export function tracePath({ distances, parentArcs }: Labels, target: number): number[] {
  if (!Number.isFinite(distances[target])) {
    return [];
  }
  const path = [target];
  for (let arc = parentArcs[target]; arc; arc = parentArcs[arc.from]) {
    path.unshift(arc.from);
  }
  return path;
}
