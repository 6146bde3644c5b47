import { clampValue } from '@/math/scalars';

import type { Point } from '../model/marks';
import type { Network, NetworkEdge } from './network';

/** A parabola between two vertex centres. A loop's route ends at the centre of its circle. */
export interface EdgeRoute {
  start: Point;
  /** The unit vector along the chord. */
  unitX: number;
  unitY: number;
  length: number;
  /** The midpoint's distance from the chord, in pixels, along (−unitY, unitX). */
  bend: number;
}

const ANTIPARALLEL_BEND_PX = 12;
const VERTEX_CLEARANCE_PX = 5;
const MAX_BEND_PX = 34;
const LOOP_DISTANCE_SHARE = 1.25;

function createRoute(start: Point, end: Point): EdgeRoute {
  'worklet';
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const length = Math.sqrt(dx * dx + dy * dy);
  if (length < 1) {
    return { start, unitX: 0, unitY: -1, length: 1, bend: 0 };
  }
  return { start, unitX: dx / length, unitY: dy / length, length, bend: 0 };
}

/** `fraction` runs from 0 at the start of the route to 1 at its end. */
export function getRoutePoint(route: EdgeRoute, fraction: number): Point {
  'worklet';
  const along = route.length * fraction;
  const across = 4 * route.bend * fraction * (1 - fraction);
  return {
    x: route.start.x + along * route.unitX - across * route.unitY,
    y: route.start.y + along * route.unitY + across * route.unitX,
  };
}

/** Measures across the chord. Returns Infinity for a point beyond either end of the route. */
export function getDistanceToRoute(route: EdgeRoute, point: Point): number {
  'worklet';
  const dx = point.x - route.start.x;
  const dy = point.y - route.start.y;
  const fraction = (dx * route.unitX + dy * route.unitY) / route.length;
  if (fraction < 0 || fraction > 1) {
    return Infinity;
  }
  return Math.abs(dy * route.unitX - dx * route.unitY - 4 * route.bend * fraction * (1 - fraction));
}

/** Returns the bend that takes `route` round any vertex that its chord would appear to join. */
function getAvoidanceBend(route: EdgeRoute, { vertices, vertexRadius }: Network): number {
  'worklet';
  const { start, unitX, unitY, length } = route;
  const clearance = vertexRadius + VERTEX_CLEARANCE_PX;
  let bend = 0;
  for (let index = 0; index < vertices.length; index += 1) {
    const dx = vertices[index].x - start.x;
    const dy = vertices[index].y - start.y;
    const across = dy * unitX - dx * unitY;
    if (across < clearance && across > -clearance) {
      const along = dx * unitX + dy * unitY;
      if (along > clearance && along < length - clearance) {
        const fraction = along / length;
        const offset = across >= 0 ? across - clearance : across + clearance;
        const requiredBend = offset / (4 * fraction * (1 - fraction));
        bend = Math.abs(requiredBend) > Math.abs(bend) ? requiredBend : bend;
      }
    }
  }
  return clampValue(bend, -MAX_BEND_PX, MAX_BEND_PX);
}

/** A loop points away from the centroid of the vertices, where edges are fewest. */
function routeLoop(vertex: Point, { vertices, vertexRadius }: Network): EdgeRoute {
  'worklet';
  const outwardPoint = { x: 2 * vertex.x, y: 2 * vertex.y };
  for (let index = 0; index < vertices.length; index += 1) {
    outwardPoint.x -= vertices[index].x / vertices.length;
    outwardPoint.y -= vertices[index].y / vertices.length;
  }
  const route = createRoute(vertex, outwardPoint);
  route.length = LOOP_DISTANCE_SHARE * vertexRadius;
  return route;
}

/** Returns one route per edge. Two opposite arrows bend apart. */
export function routeEdges(network: Network): EdgeRoute[] {
  'worklet';
  const { vertices, edges, isDirected } = network;
  const hasArrow: Record<number, boolean> = {};
  if (isDirected) {
    edges.forEach(({ from, to }) => {
      hasArrow[from * vertices.length + to] = true;
    });
  }
  return edges.map(({ from, to }: NetworkEdge) => {
    if (from === to) {
      return routeLoop(vertices[from], network);
    }
    const route = createRoute(vertices[from], vertices[to]);
    const hasReverse = isDirected && hasArrow[to * vertices.length + from];
    route.bend = getAvoidanceBend(route, network);
    if (hasReverse) {
      route.bend = Math.max(ANTIPARALLEL_BEND_PX, Math.abs(route.bend));
    }
    return route;
  });
}
