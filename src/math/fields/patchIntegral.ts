import type { Scope } from '../expression/evaluateExpression';
import type { Expression } from '../expression/expressionTree';
import { ONE } from '../expression/simplifyingBuilders';
import type { Integral } from '../quadrature/integralResult';
import { listIndices } from '../scalars';
import { evaluateOnElements, multiplyByMeasures } from './elementBatch';
import { getGaussLegendreRule, type QuadratureNode } from './gaussLegendre';
import { createFailedIntegral, createIntegral, integratePieces } from './integralArithmetic';
import { toScalarElement, type Element, type Patch } from './parametrization';

interface RuleResult {
  value: number;
  rootMeanSquare: number;
}

/** Nodes per axis. Parities alternate, since two even rules agree on any jump near the middle. */
const ORDERS_BY_DIMENSION = { 2: [10, 15, 20, 31, 44], 3: [7, 10, 15, 20] };
const SINGLE_NODE_RULE = [{ position: 0, weight: 1 }];
/** Irrational, so that no node of a periodic rule lies on an axis. */
const PERIODIC_OFFSET = Math.SQRT1_2;
const MAX_ESTIMATE_RELATIVE_ERROR = 0.02;
const MAX_RELATIVE_RMS_CHANGE = 0.05;
/** An integrand this small is the rounding error of terms that cancel. */
const NEGLIGIBLE_RMS = 1e-9;

/** The trapezoidal rule, which converges fastest on a periodic integrand. */
function createPeriodicRule(order: number): QuadratureNode[] {
  return listIndices(order).map((index) => ({
    position: (index + PERIODIC_OFFSET) / order,
    weight: 1 / order,
  }));
}

function applyProductRule(
  integrand: Expression[],
  parameters: Scope,
  patch: Patch,
  order: number,
): RuleResult {
  const uRule = getGaussLegendreRule(order);
  const vRule = patch.isPeriodic ? createPeriodicRule(order) : uRule;
  const wRule = patch.dimension === 3 ? uRule : SINGLE_NODE_RULE;
  const elements: Element[] = [];
  const weights: number[] = [];
  for (const u of uRule) {
    for (const v of vRule) {
      for (const w of wRule) {
        elements.push(patch.getElement(u.position, v.position, w.position));
        weights.push(u.weight * v.weight * w.weight);
      }
    }
  }
  const samples = multiplyByMeasures(evaluateOnElements(integrand, parameters, elements), elements);
  let value = 0;
  let meanSquare = 0;
  for (let index = 0; index < samples.length; index += 1) {
    const term = weights[index] * samples[index];
    value += term;
    meanSquare += term * samples[index];
  }
  return { value, rootMeanSquare: Math.sqrt(meanSquare) };
}

/** Symmetry can cancel the two sides of a pole in the value, but not in the mean square. */
function isBounded(coarse: RuleResult, fine: RuleResult): boolean {
  const change = Math.abs(fine.rootMeanSquare - coarse.rootMeanSquare);
  return change <= MAX_RELATIVE_RMS_CHANGE * coarse.rootMeanSquare + NEGLIGIBLE_RMS;
}

/** Without convergence two rules can agree by chance, so the error comes from the last three. */
function estimateIntegral(results: RuleResult[]): Integral {
  const [finest, ...coarser] = results.slice(-3).reverse();
  const error = Math.max(...coarser.map(({ value }) => Math.abs(value - finest.value)));
  const isUsable =
    isBounded(coarser[0], finest) && error <= MAX_ESTIMATE_RELATIVE_ERROR * finest.rootMeanSquare;
  return isUsable ? createIntegral(finest.value, error) : createFailedIntegral('unresolved');
}

function integrateOverPatch(integrand: Expression[], parameters: Scope, patch: Patch): Integral {
  const results: RuleResult[] = [];
  for (const order of ORDERS_BY_DIMENSION[patch.dimension]) {
    const result = applyProductRule(integrand, parameters, patch, order);
    if (!Number.isFinite(result.rootMeanSquare)) {
      // An odd rule samples the middle of the patch, which is often an isolated singular point.
      if (order % 2 === 1) {
        continue;
      }
      return createFailedIntegral(Number.isNaN(result.rootMeanSquare) ? 'undefined' : 'unresolved');
    }
    const previous = results.at(-1);
    if (previous && isBounded(previous, result)) {
      const roundingError = Number.EPSILON * result.rootMeanSquare;
      const error = Math.abs(result.value - previous.value) + roundingError;
      const integral = createIntegral(result.value, error);
      if (integral.status === 'converged') {
        return integral;
      }
    }
    results.push(result);
  }
  return estimateIntegral(results);
}

/** Integrates the dot product of `integrand` and the patches' measure, by rules of rising order. */
export function integrateOverPatches(
  integrand: Expression[],
  parameters: Scope,
  patches: Patch[],
): Integral {
  return integratePieces(patches, (patch) => integrateOverPatch(integrand, parameters, patch));
}

export function measureArea(surface: Patch): Integral {
  const getElement: Patch['getElement'] = (u, v, w) => toScalarElement(surface.getElement(u, v, w));
  return integrateOverPatch([ONE], {}, { ...surface, getElement });
}
