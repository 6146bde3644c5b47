import { chooseLevels } from '@/math/contours/chooseLevels';
import { createGrid, type Grid } from '@/math/contours/grid';
import { traceContours } from '@/math/contours/traceContours';
import { evaluateBatch } from '@/math/expression/evaluateBatch';
import type { Expression } from '@/math/expression/expressionTree';
import { clampValue, listIndices } from '@/math/scalars';

import type { ColorRole, Mark } from '../model/marks';
import type { View } from '../model/view';
import { buildContourLines, buildContourShading } from '../parts/contourMarks';

interface ContourMapOptions {
  /** The value of f at a stationary point. Without it, the levels are evenly spaced. */
  baseLevel?: number;
  /** One more level, drawn dashed. */
  highlight?: { level: number; color: ColorRole };
}

export const MAP_DRAGGING_CELL_PX = 20;

const MIN_LEVEL_COUNT = 3;
const MAX_LEVEL_COUNT = 8;
/** How many edges of the level grid all the contours together may cross. */
const CROSSING_BUDGET = 210;
/** Levels come from a grid of their own, so they hold still when a drag coarsens the picture. */
const LEVEL_GRID_SIZE = 9;
/** The outer two of this many quantiles leave out the extreme tenth at each end. */
const RANGE_QUANTILE_COUNT = 4;

export function sampleGrid(expression: Expression, grid: Grid): number[] {
  'worklet';
  return evaluateBatch(expression, {}, { x: grid.xs, y: grid.ys });
}

/** A rippled surface gets fewer levels, which bounds both the clutter and the work per frame. */
function chooseLevelCount(values: number[], typicalLevel: number): number {
  'worklet';
  const sides = values.map((value) => value < typicalLevel);
  let crossingCount = 0;
  for (let node = LEVEL_GRID_SIZE; node < sides.length; node += 1) {
    const crossesLeftEdge = node % LEVEL_GRID_SIZE > 0 && sides[node] !== sides[node - 1];
    const crossesLowerEdge = sides[node] !== sides[node - LEVEL_GRID_SIZE];
    crossingCount += Number(crossesLeftEdge) + Number(crossesLowerEdge);
  }
  return clampValue(Math.round(CROSSING_BUDGET / crossingCount), MIN_LEVEL_COUNT, MAX_LEVEL_COUNT);
}

/** Levels grow as squares away from `baseLevel`, which spaces the rings of a bowl evenly. */
function listLevels(expression: Expression, view: View, baseLevel: number | undefined): number[] {
  'worklet';
  const grid = createGrid(view, LEVEL_GRID_SIZE, LEVEL_GRID_SIZE);
  const base = baseLevel ?? 0;
  const power = baseLevel === undefined ? 1 : 2;
  const values = sampleGrid(expression, grid);
  const quantiles = chooseLevels(values, RANGE_QUANTILE_COUNT);
  const levelCount = chooseLevelCount(values, quantiles[1]);
  const roots = quantiles.map(
    (level) => Math.sign(level - base) * Math.abs(level - base) ** (1 / power),
  );
  const spread = roots[roots.length - 1] - roots[0];
  // The coarse grid misses the tip of a bowl, so the range is extended to a nearby base level.
  if (baseLevel !== undefined && roots.some((root) => Math.abs(root) < spread)) {
    roots.push(0);
  }
  const step = (Math.max(...roots) - Math.min(...roots)) / levelCount;
  const firstIndex = Math.floor(Math.min(...roots) / step) + 1;
  return listIndices(levelCount)
    .map((index) => (firstIndex + index) * step)
    .map((root) => base + Math.sign(root) * Math.abs(root) ** power)
    .filter((level) => Number.isFinite(level));
}

/** Draws the shaded contours of `expression`, and the axes. */
export function buildContourMap(
  expression: Expression,
  grid: Grid,
  view: View,
  { baseLevel, highlight }: ContourMapOptions,
): Mark[] {
  'worklet';
  const levels = listLevels(expression, view, baseLevel);
  const tracedLevels = levels.slice();
  if (highlight && Number.isFinite(highlight.level) && !levels.includes(highlight.level)) {
    tracedLevels.push(highlight.level);
    tracedLevels.sort((first, second) => first - second);
  }
  const contours = traceContours(grid, sampleGrid(expression, grid), tracedLevels);
  const shadedContours = contours.filter(({ level }) => levels.includes(level));
  const plainContours = contours.filter(({ level }) => level !== highlight?.level);
  const marks: Mark[] = [
    ...buildContourShading(shadedContours, 'accent'),
    buildContourLines(plainContours, 'accent'),
    { kind: 'axes', hidesGrid: true },
  ];
  if (highlight) {
    const pieces = contours.find(({ level }) => level === highlight.level)?.lines ?? [];
    marks.push({ kind: 'curve', pieces, color: highlight.color, width: 1.5, dashed: true });
  }
  return marks;
}
