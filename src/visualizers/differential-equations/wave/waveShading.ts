import { createGrid, type Grid } from '@/math/contours/grid';
import { traceContours } from '@/math/contours/traceContours';
import { sampleTravellingWave, type VibratingString } from '@/math/pde/dAlembert';
import { interpolateValue, sumValues } from '@/math/scalars';

import type { Coordinates } from '../../model/marks';
import type { Bounds } from '../../model/view';
import { listSamplePositions, simplifyPolygon } from '../../parts/polylines';

export interface WaveShading {
  /** The least and greatest u on the domain. */
  displacementRange: [number, number];
  /** Nested regions in which u is increasingly positive. Empty if the grid cannot resolve u. */
  crestLayers: Coordinates[][];
  troughLayers: Coordinates[][];
}

const CELLS_PER_SIDE = 48;
const SHADING_LEVELS = [-0.7, -0.2];
/** A vertex that adds less than this share of a cell moves an outline by under a pixel. */
const MIN_VERTEX_AREA_SHARE = 0.2;
/** Beyond these counts, the bands of shading would alias or blur into one tint. */
const MAX_PERIOD_COUNT = 2;
const MAX_CYCLE_COUNT = 8.5;
/** A prime, so that the samples do not repeat with the motion. */
const HISTORY_INTERVAL_COUNT = 401;

/** Estimates how often the string swings on `domain`, at a point that is no harmonic's node. */
function countCycles(string: VibratingString, domain: Bounds): number {
  const x = interpolateValue(domain.xMin, domain.xMax, Math.SQRT1_2);
  const [rightward, leftward] = ([1, -1] as const).map((direction) => {
    const farthestX = x - direction * string.speed * domain.yMax;
    const origins = listSamplePositions(x, farthestX, HISTORY_INTERVAL_COUNT);
    return sampleTravellingWave(string, direction, origins, 0);
  });
  const history = rightward.map((value, index) => value + leftward[index]).filter(Number.isFinite);
  const distance = sumValues(history.slice(1).map((u, index) => Math.abs(u - history[index])));
  return distance === 0 ? 0 : distance / (4 * Math.max(...history.map(Math.abs)));
}

function isResolved(string: VibratingString, domain: Bounds): boolean {
  const period = (2 * (string.length ?? Infinity)) / string.speed;
  return domain.yMax <= MAX_PERIOD_COUNT * period && countCycles(string, domain) <= MAX_CYCLE_COUNT;
}

function sampleDisplacements(string: VibratingString, grid: Grid): number[] {
  const xs = grid.xs.slice(0, grid.columnCount);
  return listSamplePositions(0, grid.yMax, CELLS_PER_SIDE).flatMap((t) => {
    const leftward = sampleTravellingWave(string, -1, xs, t);
    return sampleTravellingWave(string, 1, xs, t).map((value, index) => value + leftward[index]);
  });
}

/** Traces the nested regions in which `displacements` approach the signed `peak`. */
function traceLayers(grid: Grid, displacements: number[], peak: number): Coordinates[][] {
  const cellArea = ((grid.xMax - grid.xMin) * grid.yMax) / CELLS_PER_SIDE ** 2;
  const depths = displacements.map((value) => -value / peak);
  return traceContours(grid, depths, SHADING_LEVELS).map(({ polygons }) =>
    polygons.map((polygon) => simplifyPolygon(polygon, MIN_VERTEX_AREA_SHARE * cellArea)),
  );
}

/** Shades u on `domain`, a part of the x–t plane that starts at t = 0. */
export function shadeDomain(string: VibratingString, domain: Bounds): WaveShading {
  const grid = createGrid(domain, CELLS_PER_SIDE + 1, CELLS_PER_SIDE + 1);
  const displacements = sampleDisplacements(string, grid);
  const finiteValues = displacements.filter(Number.isFinite);
  const lowest = Math.min(0, ...finiteValues);
  const highest = Math.max(0, ...finiteValues);
  const amplitude = Math.max(highest, -lowest);
  const isShaded = isResolved(string, domain);
  return {
    displacementRange: [lowest, highest],
    crestLayers: isShaded ? traceLayers(grid, displacements, amplitude) : [],
    troughLayers: isShaded ? traceLayers(grid, displacements, -amplitude) : [],
  };
}
