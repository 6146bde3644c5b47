import { evaluateBatch } from '../expression/evaluateBatch';
import { bindFunction, type RealFunction, type Scope } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import { locateSingularities } from './locateSingularities';
import { sampleAdaptively, type BatchFunction } from './sampleAdaptively';
import type { PlotWindow } from './samples';
import { splitIntoPieces } from './splitIntoPieces';

interface SamplingOptions {
  /** Limits the curve to [start, end]. The default is the window's width. */
  start?: number;
  end?: number;
  /** The name of an expression's independent variable. The default is "x". */
  variable?: string;
}

/** Samples the graph of `f` as polylines that break at poles, jumps and gaps in the domain. */
export function sampleCurve(
  f: RealFunction,
  evaluateAll: BatchFunction,
  plotWindow: PlotWindow,
  options: SamplingOptions,
): number[][] {
  'worklet';
  const start = Math.max(options.start ?? -Infinity, plotWindow.xMin);
  const end = Math.min(options.end ?? Infinity, plotWindow.xMax);
  if (start >= end) {
    return [];
  }
  const samples = sampleAdaptively(evaluateAll, start, end, plotWindow);
  return splitIntoPieces(f, locateSingularities(f, samples, plotWindow), plotWindow);
}

export function sampleExpression(
  expression: Expression,
  parameters: Scope,
  plotWindow: PlotWindow,
  options: SamplingOptions = {},
): number[][] {
  'worklet';
  const variable = options.variable ?? 'x';
  const f = bindFunction(expression, parameters, variable);
  const evaluateAll: BatchFunction = (xs) =>
    evaluateBatch(expression, parameters, { [variable]: xs });
  return sampleCurve(f, evaluateAll, plotWindow, options);
}
