import { cross } from 'mathjs';

import { sumBy } from './enumeration';
import { differentiateFunction, integrateFunction } from './numerics';

const PANEL_COUNT = 12;

/** Differentiates the curve `getPoint(t)` with respect to `t`. */
export function computeTangent(getPoint, t) {
  return getPoint(t).map((_, axis) => differentiateFunction((s) => getPoint(s)[axis], t));
}

/** Integrates `f(u, v)` over the `u` range, with `v` between the bounds `getInnerRange(u)`. */
export function integrateOverRegion(f, [start, end], getInnerRange) {
  function integrateInner(u) {
    return integrateFunction((v) => f(u, v), ...getInnerRange(u), PANEL_COUNT);
  }
  return integrateFunction(integrateInner, start, end, PANEL_COUNT);
}

function computeAreaVector(getPoint, u, v) {
  return cross(
    computeTangent((s) => getPoint(s, v), u),
    computeTangent((s) => getPoint(u, s), v),
  );
}

/** Integrates the scalar `f(x, y, z)` over the surface `getPoint(u, v)`. */
export function integrateOverSurface(f, getPoint, uRange, vRange) {
  return integrateOverRegion(
    (u, v) => f(...getPoint(u, v)) * Math.hypot(...computeAreaVector(getPoint, u, v)),
    uRange,
    () => vRange,
  );
}

/** Flux of `field` through `getPoint(u, v)`. The normal is the u-tangent cross the v-tangent. */
export function computeFlux(field, getPoint, uRange, vRange) {
  function evaluateIntegrand(u, v) {
    const areaVector = computeAreaVector(getPoint, u, v);
    return sumBy(field(...getPoint(u, v)), (component, axis) => component * areaVector[axis]);
  }
  return integrateOverRegion(evaluateIntegrand, uRange, () => vRange);
}

/** Integrates `field(...point)` along `getPoint(t)` for t in [start, end]. */
export function integrateAlongPath(field, getPoint, start, end) {
  function evaluateIntegrand(t) {
    const tangent = computeTangent(getPoint, t);
    return sumBy(field(...getPoint(t)), (component, axis) => component * tangent[axis]);
  }
  return integrateFunction(evaluateIntegrand, start, end);
}

/** Integrates `field` along the straight segments that join `vertices` in order. */
export function integrateAlongPolyline(field, vertices) {
  return sumBy(vertices.slice(1), (end, index) => {
    const start = vertices[index];
    const getPoint = (t) => start.map((value, axis) => value + t * (end[axis] - value));
    return integrateAlongPath(field, getPoint, 0, 1);
  });
}

/** Anticlockwise circulation of the plane `field` round an ellipse, or a circle by default. */
export function computeCirculation(field, [centerX, centerY], radiusX, radiusY = radiusX) {
  const getPoint = (t) => [centerX + radiusX * Math.cos(t), centerY + radiusY * Math.sin(t)];
  return integrateAlongPath(field, getPoint, 0, 2 * Math.PI);
}
