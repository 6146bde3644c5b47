import type { Expression } from '@/math/expression/expressionTree';
import { parseExpression } from '@/math/expression/parseExpression';
import type { VibratingString } from '@/math/pde/dAlembert';
import { clampValue } from '@/math/scalars';

import type { State } from '../../model/state';
import type { Bounds } from '../../model/view';
import type { Panel, Problem } from '../../model/visualizer';
import { shadeDomain, type WaveShading } from './waveShading';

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

export interface PreparedWave extends InitialConditions, WaveShading {
  /** The part of the x–t plane that is shown. */
  domain: Bounds;
}

export type WaveState = State<WaveData>;
export type WaveProblem = Problem<WaveData, PreparedWave>;
export type WavePanel = Panel<WaveData, PreparedWave>;

export const VARIABLES = ['x'];

const ENDLESS_HALF_WIDTH = 5;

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
  const domain = getDomain(state);
  return { ...initial, domain, ...shadeDomain(getString(state, initial), domain) };
}
