import type { RealFunction } from '../expression/evaluateExpression';
import { clampValue } from '../scalars';
import { createFailure, sumIntegrals, type Integral, type PartialIntegral } from './integralResult';
import type { PanelIntegral } from './kronrodPanel';
import { refinePanels, type RefinementBudget } from './refinePanels';
import { integrateTail, locatePeak } from './singularTail';

interface IntegrationOptions {
  /** Each panel costs 17 evaluations. Use fewer for the inner integral of a double integral. */
  initialPanelCount?: number;
  /** Each split costs 34 evaluations, and a jump or a pole needs about 35 splits. */
  maxSplitCount?: number;
  /** Points at which panels must end, so that a narrow peak there is sampled. */
  breakpoints?: number[];
}

const DEFAULT_PANEL_COUNT = 16;
const DEFAULT_SPLIT_COUNT = 400;
/** The share of each side of a singularity that is integrated by extrapolation. */
const TAIL_SHARE = 1 / 32;
const MAX_CONVERGED_ERROR = 2e-9;
const MAX_CONVERGED_RELATIVE_ERROR = 1e-13;
const MAX_ESTIMATE_RELATIVE_ERROR = 1e-3;

function locateSingularity(
  f: RealFunction,
  panel: PanelIntegral,
  start: number,
  end: number,
): number {
  // The singularity can lie just outside the panel with the largest error.
  const margin = 2 * (panel.end - panel.start);
  const low = clampValue(panel.start - margin, start, end);
  const high = clampValue(panel.end + margin, start, end);
  return [start, end, 0].find((x) => x >= low && x <= high) ?? locatePeak(f, low, high);
}

function integrateInterval(
  f: RealFunction,
  start: number,
  end: number,
  budget: RefinementBudget,
): PartialIntegral {
  if (budget.remainingSplitCount <= 0) {
    return createFailure('unresolved');
  }
  const refinement = refinePanels(f, start, end, budget);
  if (refinement.kind === 'finished') {
    return refinement.integral;
  }
  // Charging for the panels of the recursive calls bounds the recursion.
  budget.remainingSplitCount -= budget.initialPanelCount;
  const singularX = locateSingularity(f, refinement.panel, start, end);
  const offsets = [start, end]
    .map((x) => (x - singularX) * TAIL_SHARE)
    .filter((offset) => offset !== 0);
  const tails = sumIntegrals(offsets.map((offset) => integrateTail(f, singularX, offset)));
  if (tails.failure) {
    return tails;
  }
  const remainders = offsets.map((offset) =>
    offset < 0
      ? integrateInterval(f, start, singularX + offset, budget)
      : integrateInterval(f, singularX + offset, end, budget),
  );
  return sumIntegrals([tails, ...remainders]);
}

function classifyIntegral({ value, magnitude, error, failure, poleX }: PartialIntegral): Integral {
  const totalError = error + Number.EPSILON * magnitude;
  if (totalError <= Math.max(MAX_CONVERGED_ERROR, MAX_CONVERGED_RELATIVE_ERROR * Math.abs(value))) {
    return { status: 'converged', value, error: totalError, poleX: NaN };
  }
  if (totalError <= MAX_ESTIMATE_RELATIVE_ERROR * magnitude) {
    return { status: 'estimate', value, error: totalError, poleX: NaN };
  }
  return { status: failure ?? 'unresolved', value: NaN, error: NaN, poleX: poleX ?? NaN };
}

/**
 * Integrates `f` from `a` to `b`, which are finite and in either order. It handles corners, jumps
 * and integrable singularities, and its work is bounded. It is not a worklet.
 */
export function integrateAdaptively(
  f: RealFunction,
  a: number,
  b: number,
  options: IntegrationOptions = {},
): Integral {
  if (a === b) {
    return { status: 'converged', value: 0, error: 0, poleX: NaN };
  }
  const budget: RefinementBudget = {
    initialPanelCount: options.initialPanelCount ?? DEFAULT_PANEL_COUNT,
    remainingSplitCount: options.maxSplitCount ?? DEFAULT_SPLIT_COUNT,
    breakpoints: options.breakpoints ?? [],
  };
  const integral = classifyIntegral(integrateInterval(f, Math.min(a, b), Math.max(a, b), budget));
  return a < b ? integral : { ...integral, value: -integral.value };
}
