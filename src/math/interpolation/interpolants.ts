import type { RealFunction } from '../expression/evaluateExpression';

/** The nodes of one problem have distinct x values, in any order. */
export interface InterpolationNode {
  x: number;
  y: number;
}

export function sortNodes(nodes: InterpolationNode[]): InterpolationNode[] {
  'worklet';
  return nodes.slice().sort((first, second) => first.x - second.x);
}

/** Returns Lᵢ, which is 1 at the node `nodeIndex` and 0 at the others. */
export function createLagrangeBasis(nodes: InterpolationNode[], nodeIndex: number): RealFunction {
  'worklet';
  const ownX = nodes[nodeIndex].x;
  const otherXs = nodes.map((node) => node.x).filter((x) => x !== ownX);
  return (x) => {
    let product = 1;
    for (let index = 0; index < otherXs.length; index += 1) {
      product *= (x - otherXs[index]) / (ownX - otherXs[index]);
    }
    return product;
  };
}

/** Returns the interpolating polynomial, evaluated in Newton's form. */
export function createPolynomialInterpolant(nodes: InterpolationNode[]): RealFunction {
  'worklet';
  const xs = nodes.map((node) => node.x);
  const coefficients = nodes.map((node) => node.y);
  for (let order = 1; order < xs.length; order += 1) {
    for (let index = xs.length - 1; index >= order; index -= 1) {
      const difference = coefficients[index] - coefficients[index - 1];
      coefficients[index] = difference / (xs[index] - xs[index - order]);
    }
  }
  return (x) => {
    let value = 0;
    for (let index = xs.length - 1; index >= 0; index -= 1) {
      value = value * (x - xs[index]) + coefficients[index];
    }
    return value;
  };
}

/** Solves the natural spline's tridiagonal system for Mᵢ = S″(xᵢ), by the Thomas algorithm. */
export function solveSplineMoments(sortedNodes: InterpolationNode[]): number[] {
  'worklet';
  const moments = sortedNodes.map(() => 0);
  const upperFactors = sortedNodes.map(() => 0);
  for (let index = 1; index < sortedNodes.length - 1; index += 1) {
    const node = sortedNodes[index];
    const leftWidth = node.x - sortedNodes[index - 1].x;
    const rightWidth = sortedNodes[index + 1].x - node.x;
    const leftSlope = (node.y - sortedNodes[index - 1].y) / leftWidth;
    const rightSlope = (sortedNodes[index + 1].y - node.y) / rightWidth;
    const pivot = 2 * (leftWidth + rightWidth) - leftWidth * upperFactors[index - 1];
    upperFactors[index] = rightWidth / pivot;
    moments[index] = (6 * (rightSlope - leftSlope) - leftWidth * moments[index - 1]) / pivot;
  }
  for (let index = sortedNodes.length - 2; index > 0; index -= 1) {
    moments[index] -= upperFactors[index] * moments[index + 1];
  }
  return moments;
}

function createPiecewiseCubic(sortedNodes: InterpolationNode[], moments: number[]): RealFunction {
  'worklet';
  return (x) => {
    for (let index = 1; index < sortedNodes.length; index += 1) {
      const start = sortedNodes[index - 1];
      const end = sortedNodes[index];
      if (x >= start.x && x <= end.x) {
        const width = end.x - start.x;
        const t = (x - start.x) / width;
        const u = 1 - t;
        const cubicPart = (u * u * u - u) * moments[index - 1] + (t * t * t - t) * moments[index];
        return u * start.y + t * end.y + (width * width * cubicPart) / 6;
      }
    }
    return NaN;
  };
}

/** The spline is NaN beyond the outer nodes. */
export function createNaturalSpline(nodes: InterpolationNode[]): RealFunction {
  'worklet';
  const sortedNodes = sortNodes(nodes);
  return createPiecewiseCubic(sortedNodes, solveSplineMoments(sortedNodes));
}

/** The interpolant is NaN beyond the outer nodes. */
export function createLinearInterpolant(nodes: InterpolationNode[]): RealFunction {
  'worklet';
  const zeroMoments = nodes.map(() => 0);
  return createPiecewiseCubic(sortNodes(nodes), zeroMoments);
}
