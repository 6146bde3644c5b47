import { createGrid } from '@/math/contours/grid';
import { differentiateExpression } from '@/math/expression/differentiateExpression';
import { evaluateBatch } from '@/math/expression/evaluateBatch';
import type { Expression } from '@/math/expression/expressionTree';
import { parseExpression } from '@/math/expression/parseExpression';
import { createScalarField, type ScalarField } from '@/math/fields/scalarField';

import type { NoData, State } from '../../model/state';
import type { Problem } from '../../model/visualizer';
import type { SpaceBox } from '../../parts/spaceCamera';
import { createTintedMesh, type TintedMesh } from '../meshTints';

export interface PreparedSurface {
  field: ScalarField;
  secondPartials: { xx: Expression; xy: Expression; yy: Expression };
  box: SpaceBox;
  /** Tinted by height. z is NaN where f is undefined or leaves `box`. */
  mesh: TintedMesh;
}

export type SliceProblem = Problem<NoData, PreparedSurface>;

export const SURFACE_VARIABLES = ['x', 'y'];

const MESH_VERTEX_COUNT = 15;
const MAX_HEIGHT = 1e15;
const OUTLIER_SHARE = 0.08;
const FLATNESS_TOLERANCE = 1e-9;
/** The gap between the floor and the surface, as a share of the surface's height. */
const FLOOR_GAP_SHARE = 0.25;

/** The plane is tiled by windows, so that a drag inside one never moves it. */
function getWindowCenter(coordinate: number, halfWidth: number): number {
  const tileIndex = Math.ceil(Math.abs(coordinate) / (2 * halfWidth) - 0.5);
  return Math.sign(coordinate) * tileIndex * 2 * halfWidth;
}

/** Returns the range of `heights`, cut off where a pole would flatten the rest of the surface. */
function fitHeights(heights: number[]): [number, number] {
  const sorted = heights
    .filter((height) => Math.abs(height) < MAX_HEIGHT)
    .sort((first, second) => first - second);
  if (sorted.length === 0) {
    return [-1, 1];
  }
  const outlierCount = Math.floor(sorted.length * OUTLIER_SHARE);
  const bulkMin = sorted[outlierCount];
  const bulkMax = sorted[sorted.length - 1 - outlierCount];
  const min = Math.max(sorted[0], bulkMin - (bulkMax - bulkMin));
  const max = Math.min(sorted[sorted.length - 1], bulkMax + (bulkMax - bulkMin));
  const scale = Math.max(1, Math.abs(max));
  return max - min < FLATNESS_TOLERANCE * scale
    ? [min - scale, max + scale]
    : [min - FLOOR_GAP_SHARE * (max - min), max];
}

export function prepareSurface({ expr, values }: State): PreparedSurface {
  const field = createScalarField(parseExpression(expr, SURFACE_VARIABLES));
  const { halfWidth } = values;
  const xMin = getWindowCenter(values.x0, halfWidth) - halfWidth;
  const yMin = getWindowCenter(values.y0, halfWidth) - halfWidth;
  const bounds = { xMin, xMax: xMin + 2 * halfWidth, yMin, yMax: yMin + 2 * halfWidth };
  const grid = createGrid(bounds, MESH_VERTEX_COUNT, MESH_VERTEX_COUNT);
  const heights = evaluateBatch(field.expression, {}, { x: grid.xs, y: grid.ys });
  const [zMin, zMax] = fitHeights(heights);
  const coordinates = heights.flatMap((z, index) => [
    grid.xs[index],
    grid.ys[index],
    z >= zMin && z <= zMax ? z : NaN,
  ]);
  const heightShares = heights.map((z) => (z - zMin) / (zMax - zMin));
  const [xPartial, yPartial] = field.partials;
  return {
    field,
    secondPartials: {
      xx: differentiateExpression(xPartial, 'x'),
      xy: differentiateExpression(xPartial, 'y'),
      yy: differentiateExpression(yPartial, 'y'),
    },
    box: { min: [xMin, yMin, zMin], max: [bounds.xMax, bounds.yMax, zMax] },
    mesh: createTintedMesh({ coordinates, verticesPerRow: MESH_VERTEX_COUNT }, heightShares, 1),
  };
}
