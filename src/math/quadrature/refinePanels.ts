import type { RealFunction } from '../expression/evaluateExpression';
import { clampValue, interpolateValue, listIndices } from '../scalars';
import { createFailure, sumIntegrals, type PartialIntegral } from './integralResult';
import { integratePanel, type PanelIntegral } from './kronrodPanel';

/** Shared by every subinterval of one integral, so that its total work is bounded. */
export interface RefinementBudget {
  initialPanelCount: number;
  remainingSplitCount: number;
  breakpoints: number[];
}

type Refinement =
  { kind: 'finished'; integral: PartialIntegral } | { kind: 'singular'; panel: PanelIntegral };

const TARGET_ERROR = 1e-10;
const ROUNDING_ERROR = 1e-14;
const MIN_RELATIVE_WIDTH = 1e-12;
/** In a panel this small a share of the interval, a non-finite value is rounding beside a pole. */
const SINGULAR_WIDTH_SHARE = 1e-5;
/** Irrational, so that symmetry cannot cancel the two sides of a pole inside one panel. */
const BREAKPOINT_SHIFT = Math.SQRT2 / 10;
const DECADE_BREAKPOINTS = [-1e4, -1e3, -100, -10, -1, 0, 1, 10, 100, 1e3, 1e4];

function listBreakpoints(start: number, end: number, budget: RefinementBudget): number[] {
  const panelCount = budget.initialPanelCount;
  const uniformXs = listIndices(panelCount - 1).map((index) =>
    interpolateValue(start, end, (index + 1 + BREAKPOINT_SHIFT) / panelCount),
  );
  // On a very long interval, uniform panels would step over a peak near the origin.
  const panelWidth = (end - start) / panelCount;
  const decadeXs = DECADE_BREAKPOINTS.filter(
    (x) => x > start && x < end && Math.abs(x) < panelWidth,
  );
  const givenXs = budget.breakpoints.filter((x) => x > start && x < end);
  const xs = new Set([start, ...uniformXs, ...decadeXs, ...givenXs, end]);
  return [...xs].sort((first, second) => first - second);
}

function isAccurate(panels: PanelIntegral[]): boolean {
  let error = 0;
  let magnitude = 0;
  for (let index = 0; index < panels.length; index += 1) {
    error += panels[index].error;
    magnitude += panels[index].magnitude;
  }
  const targetError = clampValue(TARGET_ERROR * magnitude, ROUNDING_ERROR, TARGET_ERROR);
  return error <= Math.max(targetError, ROUNDING_ERROR * magnitude);
}

function findWorstIndex(panels: PanelIntegral[]): number {
  let worstIndex = 0;
  for (let index = 0; index < panels.length; index += 1) {
    if (!Number.isFinite(panels[index].error)) {
      return index;
    }
    if (panels[index].error > panels[worstIndex].error) {
      worstIndex = index;
    }
  }
  return worstIndex;
}

/** Bisects the least accurate panel until the sum is accurate or a singularity is isolated. */
export function refinePanels(
  f: RealFunction,
  start: number,
  end: number,
  budget: RefinementBudget,
): Refinement {
  const xs = listBreakpoints(start, end, budget);
  const panels = xs.slice(1).map((x, index) => integratePanel(f, xs[index], x));
  const minWidth = MIN_RELATIVE_WIDTH * Math.max(Math.abs(start), Math.abs(end));
  for (;;) {
    const worstIndex = findWorstIndex(panels);
    const panel = panels[worstIndex];
    const width = panel.end - panel.start;
    if (!Number.isFinite(panel.error)) {
      const failure = Number.isNaN(panel.magnitude) ? 'undefined' : 'unresolved';
      return width < SINGULAR_WIDTH_SHARE * (end - start)
        ? { kind: 'singular', panel }
        : { kind: 'finished', integral: createFailure(failure) };
    }
    if (isAccurate(panels) || budget.remainingSplitCount <= 0) {
      return { kind: 'finished', integral: sumIntegrals(panels) };
    }
    if (width < minWidth) {
      return { kind: 'singular', panel };
    }
    const middle = panel.start + width / 2;
    panels[worstIndex] = integratePanel(f, panel.start, middle);
    panels.push(integratePanel(f, middle, panel.end));
    budget.remainingSplitCount -= 1;
  }
}
