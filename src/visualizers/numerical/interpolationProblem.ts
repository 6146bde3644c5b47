import { z } from 'zod';

import { addDenoised } from '@/math/expression/denoisedArithmetic';
import { sortNodes, type InterpolationNode } from '@/math/interpolation/interpolants';

import { getStepIndex, type State } from '../model/state';
import type { Problem } from '../model/visualizer';

const MAX_NODE_COUNT = 9;

export const interpolationSchema = z.strictObject({
  nodes: z
    .array(z.strictObject({ x: z.number(), y: z.number() }))
    .min(2, 'Keep at least 2 points')
    .max(MAX_NODE_COUNT, `Use at most ${MAX_NODE_COUNT} points`),
  /** "spline" compares the interpolants; the others show how that form builds the polynomial. */
  display: z.enum(['spline', 'newton', 'lagrange']),
});

export type InterpolationData = z.infer<typeof interpolationSchema>;
export type InterpolationState = State<InterpolationData>;
export type InterpolationProblem = Problem<InterpolationData, null>;

/** Lists the nodes that the polynomial passes through. Newton's form adds one at each step. */
export function listActiveNodes(state: InterpolationState): InterpolationNode[] {
  'worklet';
  const { nodes, display } = state.data;
  return display === 'newton' ? nodes.slice(0, getStepIndex(state, nodes.length) + 1) : nodes;
}

/** A repeated x is reported, not refused, since it often arises halfway through typing a table. */
export function hasRepeatedX(nodes: InterpolationNode[]): boolean {
  'worklet';
  const xs = sortNodes(nodes).map((node) => node.x);
  return xs.slice(1).some((x, index) => addDenoised(x, -xs[index]) === 0);
}
