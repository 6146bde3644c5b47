import { listIndices } from '../scalars';

export interface QuadratureNode {
  position: number;
  weight: number;
}

const NEWTON_STEP_COUNT = 5;

const rulesByOrder = new Map<number, QuadratureNode[]>();

function evaluateLegendre(order: number, x: number): { value: number; slope: number } {
  let previous = 1;
  let value = x;
  for (let degree = 2; degree <= order; degree += 1) {
    const next = ((2 * degree - 1) * x * value - (degree - 1) * previous) / degree;
    previous = value;
    value = next;
  }
  return { value, slope: (order * (x * value - previous)) / (x * x - 1) };
}

function computeNode(order: number, index: number): QuadratureNode {
  let root = Math.cos((Math.PI * (index + 0.75)) / (order + 0.5));
  for (let step = 0; step < NEWTON_STEP_COUNT; step += 1) {
    const { value, slope } = evaluateLegendre(order, root);
    root -= value / slope;
  }
  const { slope } = evaluateLegendre(order, root);
  return { position: (1 - root) / 2, weight: 1 / ((1 - root * root) * slope * slope) };
}

/** Returns the Gauss–Legendre rule with `order` nodes on [0, 1]. */
export function getGaussLegendreRule(order: number): QuadratureNode[] {
  const rule =
    rulesByOrder.get(order) ?? listIndices(order).map((index) => computeNode(order, index));
  rulesByOrder.set(order, rule);
  return rule;
}
