import { createGrid } from '@/math/contours/grid';
import { traceContours } from '@/math/contours/traceContours';
import type { Expression } from '@/math/expression/expressionTree';
import { parseExpression } from '@/math/expression/parseExpression';
import { sampleTravellingWave, type VibratingString } from '@/math/pde/dAlembert';
import { clampValue } from '@/math/scalars';

import type { Coordinates } from '../../model/marks';
import type { State } from '../../model/state';
import type { Bounds } from '../../model/view';
import type { Panel, Problem } from '../../model/visualizer';
import { listSamplePositions } from '../../parts/polylines';

export const END_CONDITIONS = ['fixed', 'endless'] as const;

export interface WaveData {
  ends: (typeof END_CONDITIONS)[number];
  /** The source of g(x). `expr` holds f(x). */
  velocity: string;
}

interface InitialConditions {
  shape: Expression;
  velocity: Expression;
}

export interface PreparedWave extends InitialConditions {
  /** The part of the x–t plane that is shown. */
  domain: Bounds;
  /** The least and greatest u on `domain`. */
  displacementRange: [number, number];
  /** Nested regions of `domain` in which u is increasingly positive. */
  crestLayers: Coordinates[][];
  troughLayers: Coordinates[][];
}

export type WaveState = State<WaveData>;
export type WaveProblem = Problem<WaveData, PreparedWave>;
export type WavePanel = Panel<WaveData, PreparedWave>;

export const VARIABLES = ['x'];

const ENDLESS_HALF_WIDTH = 5;
const GRID_COLUMN_COUNT = 49;
const GRID_ROW_COUNT = 49;
const SHADING_LEVELS = [-0.7, -0.2];
/** The grid cannot resolve more periods than this, so they are not shaded. */
const MAX_SHADED_PERIOD_COUNT = 2;

export function getString(state: WaveState, initial: InitialConditions): VibratingString {
  'worklet';
  const isFixed = state.data.ends === 'fixed';
  return {
    shape: initial.shape,
    velocity: initial.velocity,
    speed: state.values.c,
    length: isFixed ? state.values.length : null,
    referenceX: isFixed ? 0 : -ENDLESS_HALF_WIDTH,
  };
}

/** A position beyond a fixed end is read at that end. */
export function clampToString({ values, data }: WaveState, x: number): number {
  'worklet';
  return data.ends === 'fixed' ? clampValue(x, 0, values.length) : x;
}

/** Doubles `base` until it reaches `minimum`, so that the domain rarely changes during a drag. */
function doubleUntil(base: number, minimum: number): number {
  return base * 2 ** Math.max(0, Math.ceil(Math.log2(minimum / base)));
}

/** Returns one period, or the time that a wave takes to leave an endless string's picture. */
export function getDuration({ values, data }: WaveState): number {
  return (data.ends === 'fixed' ? 2 * values.length : ENDLESS_HALF_WIDTH) / values.c;
}

function getDomain(state: WaveState): Bounds {
  const { x, t, c, length } = state.values;
  const yMax = doubleUntil(getDuration(state), t);
  if (state.data.ends === 'fixed') {
    return { xMin: 0, xMax: length, yMin: 0, yMax };
  }
  const halfWidth = doubleUntil(ENDLESS_HALF_WIDTH, Math.max(Math.abs(x), c * t));
  return { xMin: -halfWidth, xMax: halfWidth, yMin: 0, yMax };
}

export function prepareProblem(state: WaveState): PreparedWave {
  const initial = {
    shape: parseExpression(state.expr, VARIABLES),
    velocity: parseExpression(state.data.velocity, VARIABLES),
  };
  const string = getString(state, initial);
  const domain = getDomain(state);
  const grid = createGrid(domain, GRID_COLUMN_COUNT, GRID_ROW_COUNT);
  const xs = grid.xs.slice(0, GRID_COLUMN_COUNT);
  const displacements = listSamplePositions(0, domain.yMax, GRID_ROW_COUNT - 1).flatMap((t) => {
    const leftward = sampleTravellingWave(string, -1, xs, t);
    return sampleTravellingWave(string, 1, xs, t).map((value, index) => value + leftward[index]);
  });
  const finiteValues = displacements.filter(Number.isFinite);
  const lowest = Math.min(0, ...finiteValues);
  const highest = Math.max(0, ...finiteValues);
  const amplitude = Math.max(highest, -lowest);
  const isResolved =
    string.length === null || domain.yMax <= MAX_SHADED_PERIOD_COUNT * getDuration(state);
  const traceLayers = (sign: number): Coordinates[][] => {
    const depths = displacements.map((value) => (-sign * value) / amplitude);
    return traceContours(grid, depths, SHADING_LEVELS).map(({ polygons }) => polygons);
  };
  return {
    ...initial,
    domain,
    displacementRange: [lowest, highest],
    crestLayers: isResolved ? traceLayers(1) : [],
    troughLayers: isResolved ? traceLayers(-1) : [],
  };
}
