import type { RealFunction } from '../expression/evaluateExpression';
import type { PartialIntegral } from './integralResult';

export interface PanelIntegral extends PartialIntegral {
  start: number;
  end: number;
}

/** The 15-point Kronrod rule and its embedded 7-point Gauss rule, from 1 inwards to 0. */
const HALF_RULE = [
  { node: 0.9914553711208126, kronrodWeight: 0.022935322010529224, gaussWeight: 0 },
  { node: 0.9491079123427585, kronrodWeight: 0.06309209262997856, gaussWeight: 0.1294849661688697 },
  { node: 0.8648644233597691, kronrodWeight: 0.10479001032225019, gaussWeight: 0 },
  { node: 0.7415311855993945, kronrodWeight: 0.14065325971552592, gaussWeight: 0.2797053914892767 },
  { node: 0.5860872354676911, kronrodWeight: 0.1690047266392679, gaussWeight: 0 },
  { node: 0.4058451513773972, kronrodWeight: 0.19035057806478542, gaussWeight: 0.3818300505051189 },
  { node: 0.20778495500789848, kronrodWeight: 0.20443294007529889, gaussWeight: 0 },
  { node: 0, kronrodWeight: 0.20948214108472782, gaussWeight: 0.4179591836734694 },
];

const RULE = [
  ...HALF_RULE,
  ...HALF_RULE.slice(0, -1).map((point) => ({ ...point, node: -point.node })),
];

/** The distance from the outermost node to the end of [-1, 1]. */
const EDGE_GAP = 1 - HALF_RULE[0].node;
const RETRY_OFFSET = 1e-3;

/** Lists the Lagrange weights that extrapolate from the rule's nodes to `position`. */
function listExtrapolationWeights(position: number): number[] {
  return RULE.map(({ node }) =>
    RULE.filter((other) => other.node !== node).reduce(
      (weight, other) => (weight * (position - other.node)) / (node - other.node),
      1,
    ),
  );
}

const START_WEIGHTS = listExtrapolationWeights(-1);
const END_WEIGHTS = listExtrapolationWeights(1);

/** Averages the two sides of an isolated undefined point, such as 0 for sin(x)/x. */
function evaluateNear(f: RealFunction, x: number, offset: number): number {
  const y = f(x);
  return Number.isFinite(y) ? y : (f(x - offset) + f(x + offset)) / 2;
}

function measureMismatch(actual: number, extrapolated: number): number {
  return Number.isFinite(actual) ? Math.abs(actual - extrapolated) : 0;
}

/** Applies the Gauss–Kronrod rule once. Requires `start` < `end`. */
export function integratePanel(f: RealFunction, start: number, end: number): PanelIntegral {
  const center = (start + end) / 2;
  const halfWidth = (end - start) / 2;
  let kronrodSum = 0;
  let gaussSum = 0;
  let absoluteSum = 0;
  let startY = 0;
  let endY = 0;
  for (let index = 0; index < RULE.length; index += 1) {
    const { node, kronrodWeight, gaussWeight } = RULE[index];
    const y = evaluateNear(f, center + halfWidth * node, halfWidth * RETRY_OFFSET);
    kronrodSum += kronrodWeight * y;
    gaussSum += gaussWeight * y;
    absoluteSum += kronrodWeight * Math.abs(y);
    startY += START_WEIGHTS[index] * y;
    endY += END_WEIGHTS[index] * y;
  }
  // Both rules miss a jump or a corner that lies beyond their outermost node.
  const edgeError = EDGE_GAP * (measureMismatch(f(start), startY) + measureMismatch(f(end), endY));
  return {
    start,
    end,
    value: kronrodSum * halfWidth,
    magnitude: absoluteSum * halfWidth,
    error: (Math.abs(kronrodSum - gaussSum) + edgeError) * halfWidth,
  };
}
