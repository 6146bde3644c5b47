import { addDenoised, evaluateDenoised } from '../expression/denoisedArithmetic';
import type { Branch } from './findDelta';
import { findLimit } from './findLimit';
import { ESTIMATE_TOLERANCE, type OneSidedLimit } from './oneSidedLimit';

export type LimitCase =
  | 'continuous'
  | 'removable'
  | 'oneSided'
  | 'asymptote'
  | 'jump'
  | 'unbounded'
  | 'oscillating'
  | 'outsideDomain'
  | 'unknown';

export interface LimitAnalysis {
  limitCase: LimitCase;
  /** One entry per branch. */
  sides: OneSidedLimit[];
  /** The value, possibly infinite, shared by the sides within the domain; otherwise NaN. */
  limit: number;
  isEstimate: boolean;
  /** The value of the first branch at the target, or NaN. */
  valueAtTarget: number;
}

function areValuesClose(first: number, second: number, isEstimate: boolean): boolean {
  const tolerance = isEstimate ? ESTIMATE_TOLERANCE : 0;
  return first === second || Math.abs(addDenoised(first, -second)) <= tolerance;
}

function classifyLimit(analysis: Omit<LimitAnalysis, 'limitCase'>): LimitCase {
  const { sides, limit, valueAtTarget, isEstimate } = analysis;
  const kinds = sides.map((side) => side.kind);
  if (kinds.every((kind) => kind === 'outsideDomain')) {
    return 'outsideDomain';
  }
  if (kinds.includes('oscillating')) {
    return 'oscillating';
  }
  if (kinds.includes('unknown')) {
    return 'unknown';
  }
  if (sides.some((side) => Math.abs(side.value) === Infinity)) {
    return 'unbounded';
  }
  if (sides.length === 1) {
    return 'asymptote';
  }
  if (kinds.includes('outsideDomain')) {
    return 'oneSided';
  }
  if (Number.isNaN(limit)) {
    return 'jump';
  }
  return areValuesClose(limit, valueAtTarget, isEstimate) ? 'continuous' : 'removable';
}

/** `branches` is the left and the right branch at a point, or the one branch towards an infinity. */
export function analyzeLimit(branches: Branch[]): LimitAnalysis {
  const sides = branches.map((branch) => findLimit(branch.expression, branch));
  const isEstimate = sides.some((side) => side.kind === 'estimate');
  const values = sides.filter((side) => side.kind !== 'outsideDomain').map((side) => side.value);
  const isShared =
    values.length > 0 && values.every((value) => areValuesClose(value, values[0], isEstimate));
  const { expression, target } = branches[0];
  const analysis = {
    sides,
    limit: isShared ? values[0] : NaN,
    isEstimate,
    valueAtTarget: Number.isFinite(target) ? evaluateDenoised(expression, target) : NaN,
  };
  return { ...analysis, limitCase: classifyLimit(analysis) };
}
