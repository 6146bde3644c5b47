import { bindComplexFunction, type ComplexFunction } from '@/math/complex/evaluateComplex';
import { createGrid, type Grid } from '@/math/contours/grid';
import { traceContours, type Contour } from '@/math/contours/traceContours';
import { createZeros } from '@/math/filledArrays';
import { getRoundStep, listIndices } from '@/math/scalars';

import type { ColorRole, Mark } from '../../model/marks';
import type { View } from '../../model/view';
import { buildContourLines, createViewGrid } from '../../parts/contourMarks';
import type { PreparedFunction } from './quotientProblem';

export const U_COLOR: ColorRole = 'teal';
export const V_COLOR: ColorRole = 'coral';

/** The levels come from a grid of their own, so that they do not change when a drag starts. */
const RANGE_NODES_PER_SIDE = 5;
const OUTLIER_SHARE = 0.1;
const LEVELS_PER_SPREAD = 11;
const LEVEL_COUNT = 19;
const MIN_RELATIVE_SPACING = 1e-12;
const MIN_DRAGGING_CELL_PX = 18;
/** In square pixels. A longer formula gets larger cells, so a drag frame has a bounded cost. */
const CELL_AREA_PER_NODE = 64;
/** In units of the spacing, from the middle level. */
const ALL_LEVELS = listIndices(LEVEL_COUNT).map((index) => index - Math.floor(LEVEL_COUNT / 2));
const SPARSE_LEVELS = ALL_LEVELS.filter((_, index) => index % 3 === 0);
/** During a drag, curves that would cross the grid's rows more often than this are thinned out. */
const MAX_DRAGGING_CROSSING_COUNT = 330;

interface ValueRange {
  median: number;
  spread: number;
}

function sampleParts(f: ComplexFunction, { xs, ys }: Grid): { u: number[]; v: number[] } {
  'worklet';
  const u = createZeros(xs.length);
  const v = createZeros(xs.length);
  for (let index = 0; index < xs.length; index += 1) {
    const value = f({ re: xs[index], im: ys[index] });
    u[index] = value.re;
    v[index] = value.im;
  }
  return { u, v };
}

function measureRange(values: number[]): ValueRange {
  'worklet';
  const sorted = values.filter(Number.isFinite).sort((first, second) => first - second);
  if (sorted.length === 0) {
    return { median: 0, spread: 0 };
  }
  const outlierCount = Math.floor(OUTLIER_SHARE * sorted.length);
  return {
    median: sorted[Math.floor(sorted.length / 2)],
    spread: sorted[sorted.length - 1 - outlierCount] - sorted[outlierCount],
  };
}

function estimateCrossingCount({ columnCount }: Grid, values: number[], spacing: number): number {
  'worklet';
  let crossingCount = 0;
  for (let node = 1; node < values.length; node += 1) {
    const levelCount = Math.abs(values[node] - values[node - 1]) / spacing;
    if (node % columnCount > 0 && levelCount > 0) {
      crossingCount += levelCount < LEVEL_COUNT ? levelCount : LEVEL_COUNT;
    }
  }
  return crossingCount;
}

function traceLevels(
  grid: Grid,
  values: number[],
  range: ValueRange,
  spacing: number,
  levels: number[],
): Contour[] {
  'worklet';
  const isVarying = range.spread > MIN_RELATIVE_SPACING * Math.max(Math.abs(range.median), spacing);
  if (!isVarying) {
    return [];
  }
  const middleLevel = Math.round(range.median / spacing) * spacing;
  return traceContours(
    grid,
    values,
    levels.map((level) => middleLevel + level * spacing),
  );
}

/** Draws level curves of u and v at one spacing, so that an analytic function shows squares. */
export function buildLevelCurves({ expression, nodeCount }: PreparedFunction, view: View): Mark[] {
  'worklet';
  const f = bindComplexFunction(expression);
  const samples = sampleParts(f, createGrid(view, RANGE_NODES_PER_SIDE, RANGE_NODES_PER_SIDE));
  const uRange = measureRange(samples.u);
  const vRange = measureRange(samples.v);
  const spacing = getRoundStep(Math.max(uRange.spread, vRange.spread) / LEVELS_PER_SPREAD);
  const draggingCellPx = Math.max(MIN_DRAGGING_CELL_PX, Math.sqrt(CELL_AREA_PER_NODE * nodeCount));
  const grid = createViewGrid(view, draggingCellPx);
  const { u, v } = sampleParts(f, grid);
  const isCrowded =
    view.isDragging &&
    estimateCrossingCount(grid, u, spacing) + estimateCrossingCount(grid, v, spacing) >
      MAX_DRAGGING_CROSSING_COUNT;
  const levels = isCrowded ? SPARSE_LEVELS : ALL_LEVELS;
  return [
    buildContourLines(traceLevels(grid, u, uRange, spacing, levels), U_COLOR),
    buildContourLines(traceLevels(grid, v, vRange, spacing, levels), V_COLOR),
  ];
}
