import { listIndices } from '@/math/scalars';

import type { ColorRole, Point, Stroked } from '../model/marks';

export interface NetworkVertex extends Point {
  /** Drawn inside the disc. A long name shrinks to fit. */
  name: string;
  /** The default is "quiet". */
  color?: ColorRole;
  /** Draws a solid disc instead of a ring. */
  isFilled?: boolean;
  /** Draws a soft halo, as for a selected vertex. */
  haloColor?: ColorRole;
}

/** `from` and `to` are vertex indices. An edge with `from === to` is a loop. */
export interface NetworkEdge extends Partial<Stroked> {
  from: number;
  to: number;
  /** Drawn on the edge, as for a weight. */
  label?: string;
  /** The default is the edge's colour. */
  labelColor?: ColorRole;
  /** Draws a plain line in a directed network. */
  isUndirected?: boolean;
}

/** Vertices and edges on a diagram panel, in pixels. */
export interface Network {
  vertices: NetworkVertex[];
  edges: NetworkEdge[];
  vertexRadius: number;
  isDirected?: boolean;
}

/** Spaces `count` points clockwise round an ellipse on a diagram, starting at the top. */
export function listRingPoints(
  count: number,
  center: Point,
  xRadius: number,
  yRadius: number,
): Point[] {
  'worklet';
  return listIndices(count).map((index) => {
    const angle = (2 * Math.PI * index) / count;
    return { x: center.x + xRadius * Math.sin(angle), y: center.y - yRadius * Math.cos(angle) };
  });
}
