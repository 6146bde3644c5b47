import { addDenoised } from '../expression/denoisedArithmetic';
import type { RealFunction } from '../expression/evaluateExpression';
import { createZeros } from '../filledArrays';
import { interpolateValue, listIndices, sumValues } from '../scalars';

/** A closed Newton–Cotes rule: factor·h·Σ weights[i]·fᵢ over one group of subintervals. */
export interface ClosedRule {
  weights: number[];
  factor: number;
}

export const TRAPEZOIDAL_RULE: ClosedRule = { weights: [1, 1], factor: 1 / 2 };
export const SIMPSON_RULE: ClosedRule = { weights: [1, 4, 1], factor: 1 / 3 };
export const THREE_EIGHTHS_RULE: ClosedRule = { weights: [1, 3, 3, 1], factor: 3 / 8 };

/** Where a Riemann sum takes each height, as a fraction of the strip from its left end. */
const SAMPLE_OFFSETS = { left: 0, midpoint: 0.5, right: 1 };

export type SamplePosition = keyof typeof SAMPLE_OFFSETS;

export function roundUpToEven(count: number): number {
  'worklet';
  return count + (count % 2);
}

/** Lists the `intervalCount` + 1 equally spaced nodes from `a` to exactly `b`. */
export function listNodes(a: number, b: number, intervalCount: number): number[] {
  'worklet';
  const nodes = createZeros(intervalCount + 1);
  for (let index = 0; index < intervalCount; index += 1) {
    // Denoising puts a node exactly on 0, where a pole is likely.
    nodes[index] = addDenoised(a, ((b - a) * index) / intervalCount);
  }
  nodes[intervalCount] = b;
  return nodes;
}

/** Lists one x in each strip between consecutive `nodes`, which may be in decreasing order. */
export function listSamplePoints(nodes: number[], position: SamplePosition): number[] {
  'worklet';
  const offset = SAMPLE_OFFSETS[position];
  return nodes.slice(1).map((node, index) => {
    const leftX = Math.min(nodes[index], node);
    const rightX = Math.max(nodes[index], node);
    return addDenoised((1 - offset) * leftX, offset * rightX);
  });
}

export function computeRiemannSum(
  f: RealFunction,
  nodes: number[],
  position: SamplePosition,
): number {
  const stripCount = nodes.length - 1;
  const heights = listSamplePoints(nodes, position).map((x) => f(x));
  return (sumValues(heights) * (nodes[stripCount] - nodes[0])) / stripCount;
}

/** True if `intervalCount` subintervals divide into whole groups of `rule`. */
export function fitsRule(rule: ClosedRule, intervalCount: number): boolean {
  return intervalCount % (rule.weights.length - 1) === 0;
}

/** Lists the weight of each node. A node that two groups share counts twice. */
export function listCompositeWeights({ weights }: ClosedRule, intervalCount: number): number[] {
  return listIndices(intervalCount + 1).map((index) => {
    const indexInGroup = index % (weights.length - 1);
    const isShared = indexInGroup === 0 && index > 0 && index < intervalCount;
    return weights[indexInGroup] * (isShared ? 2 : 1);
  });
}

/** `ordinates` are equally spaced over a signed `length`, and their count must fit `rule`. */
export function applyClosedRule(rule: ClosedRule, ordinates: number[], length: number): number {
  const intervalCount = ordinates.length - 1;
  const weights = listCompositeWeights(rule, intervalCount);
  const weightedSum = sumValues(ordinates.map((ordinate, index) => weights[index] * ordinate));
  return (rule.factor * length * weightedSum) / intervalCount;
}

export function applyTwoPointGaussRule(f: RealFunction, a: number, b: number): number {
  const offset = 1 / (2 * Math.sqrt(3));
  return (
    ((b - a) / 2) *
    (f(interpolateValue(a, b, 0.5 - offset)) + f(interpolateValue(a, b, 0.5 + offset)))
  );
}
