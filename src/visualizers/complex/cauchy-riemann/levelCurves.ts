import { bindComplexFunction, type ComplexFunction } from '@/math/complex/evaluateComplex';
import { createGrid, type Grid } from '@/math/contours/grid';
import { traceContours, type Contour } from '@/math/contours/traceContours';
import { createZeros } from '@/math/numberArrays';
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
const RESTING_LEVELS = listIndices(LEVEL_COUNT).map((index) => index - Math.floor(LEVEL_COUNT / 2));
const DRAGGING_LEVELS = RESTING_LEVELS.filter((_, index) => index % 3 === 0);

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
  const levels = view.isDragging ? DRAGGING_LEVELS : RESTING_LEVELS;
  const { u, v } = sampleParts(f, grid);
  return [
    buildContourLines(traceLevels(grid, u, uRange, spacing, levels), U_COLOR),
    buildContourLines(traceLevels(grid, v, vRange, spacing, levels), V_COLOR),
  ];
}
