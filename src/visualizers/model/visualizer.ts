import type { z } from 'zod';

import type { Control } from './controls';
import type { Handle, Mark, Point } from './marks';
import type { Readout } from './readout';
import type { State } from './state';
import type { Frame, View, ViewFit } from './view';

export interface Problem<Data, Prepared> {
  state: State<Data>;
  prepared: Prepared;
}

/** `x` and `y` are in world coordinates. */
export interface HandleMove extends Point {
  handleId: string;
}

export interface CanvasTap extends Point {
  /** Null for a tap that hits no handle. */
  handleId: string | null;
}

/**
 * One picture on the canvas. During a drag, its worklets receive the live `state` with a
 * `prepared` that may be a few frames older, so a drag may change numbers but not array lengths.
 */
export interface Panel<Data, Prepared> {
  /** Fractions of the canvas. The default is all of it. */
  frame?: Frame;
  /** A worklet that replaces `frame` where the panel's share depends on the problem's size. */
  getFrame?(problem: Problem<Data, Prepared>): Frame;
  /** World bounds for a plot that pans and zooms. Omit it, or return null, for a diagram. */
  fitView?(problem: Problem<Data, Prepared>): ViewFit | null;
  /** Refits on every frame instead of after a drag ends. `fitView` must then be a worklet. */
  refitsLive?: boolean;
  /** A worklet, run on every frame. */
  buildMarks(problem: Problem<Data, Prepared>, view: View): Mark[];
  /** A worklet, run on every frame. */
  listHandles?(problem: Problem<Data, Prepared>, view: View): Handle[];
  /** A worklet. It must return a valid state for any point. */
  moveHandle?(problem: Problem<Data, Prepared>, move: HandleMove, view: View): State<Data>;
  /** Runs on the JS thread. It may change the state freely or throw an InputError. */
  handleTap?(problem: Problem<Data, Prepared>, tap: CanvasTap, view: View): State<Data>;
}

/** What the mathematics allows for a typed or linked value. A slider's range may be narrower. */
export interface ValueLimit {
  min?: number;
  max?: number;
  isInteger?: boolean;
}

export interface Visualizer<Data = unknown, Prepared = unknown> {
  id: string;
  /** One sentence on what to drag or tap. */
  hint: string;
  /** One word for the tab that holds the readout's details and tables. */
  detailsLabel: string;
  /** Give each size limit in `schema` a message for the learner. */
  data?: { schema: z.ZodType<Data>; defaults: Data };
  valueLimits?: Record<string, ValueLimit>;
  /** The keys of `state.values` that `prepare` receives. It reruns if they, `expr` or `data` change. */
  preparedValueKeys?: string[];
  /** Runs on the JS thread and returns plain data. Throws an InputError for an invalid problem. */
  prepare(state: State<Data>): Prepared;
  listControls(problem: Problem<Data, Prepared>): Control<Data>[];
  /** Runs on the JS thread, throttled during a drag. `prepared` always matches `state` here. */
  getReadout(problem: Problem<Data, Prepared>): Readout;
  panels: Panel<Data, Prepared>[];
}

export type AnyState = State<unknown>;
export type AnyProblem = Problem<unknown, unknown>;
export type AnyPanel = Panel<unknown, unknown>;
