import type { RealFunction } from '@/math/expression/evaluateExpression';
import {
  createLagrangeBasis,
  createLinearInterpolant,
  createNaturalSpline,
  createPolynomialInterpolant,
  sortNodes,
  type InterpolationNode,
} from '@/math/interpolation/interpolants';
import { formatSubscript } from '@/math/unicodeScripts';

import type { ColorRole, Coordinates, Mark } from '../model/marks';
import type { View } from '../model/view';
import { keepFinite, traceLine } from '../parts/shapes';
import { clampHeights, traceSmoothGraph } from '../parts/smoothGraph';
import {
  hasRepeatedX,
  listActiveNodes,
  type InterpolationProblem,
  type InterpolationState,
} from './interpolationProblem';

/** Teal is left for the polynomial, and yellow for x. */
const TERM_COLORS: ColorRole[] = ['accent', 'coral', 'blue'];

export function getNodeColor(state: InterpolationState, nodeIndex: number): ColorRole {
  'worklet';
  if (state.data.display === 'lagrange') {
    return TERM_COLORS[nodeIndex % TERM_COLORS.length];
  }
  return nodeIndex < listActiveNodes(state).length ? 'accent' : 'quiet';
}

function traceAcrossView(f: RealFunction, view: View): Coordinates[] {
  'worklet';
  return traceSmoothGraph(f, view.xMin, view.xMax, view);
}

function buildValuePoint(x: number, y: number, color: ColorRole, view: View): Mark {
  'worklet';
  const coordinates = Number.isFinite(y) ? clampHeights([x, y], view) : [];
  return { kind: 'points', coordinates, color, radius: 4.5 };
}

function buildSplineMarks(nodes: InterpolationNode[], x: number, view: View): Mark[] {
  'worklet';
  const sortedNodes = sortNodes(nodes);
  const spline = createNaturalSpline(nodes);
  const splinePieces = traceSmoothGraph(
    spline,
    sortedNodes[0].x,
    sortedNodes[nodes.length - 1].x,
    view,
  );
  const chords = sortedNodes.flatMap((node) => [node.x, node.y]);
  return [
    { kind: 'curve', pieces: [chords], color: 'blue', width: 1.25 },
    { kind: 'curve', pieces: splinePieces, color: 'coral', width: 2.5 },
    buildValuePoint(x, createLinearInterpolant(nodes)(x), 'blue', view),
    buildValuePoint(x, spline(x), 'coral', view),
    {
      kind: 'legend',
      entries: [
        { text: 'polynomial', color: 'teal' },
        { text: 'spline', color: 'coral' },
        { text: 'linear', color: 'blue' },
      ],
    },
  ];
}

function buildNewtonMarks(nodes: InterpolationNode[], view: View): Mark[] {
  'worklet';
  const degree = nodes.length - 1;
  const currentEntry = { text: `P${formatSubscript(degree)}`, color: 'teal' } as const;
  if (degree === 0) {
    return [{ kind: 'legend', entries: [currentEntry] }];
  }
  const previous = createPolynomialInterpolant(nodes.slice(0, degree));
  const { x, y } = nodes[degree];
  const residualSegment = clampHeights([x, y, x, previous(x)], view);
  return [
    {
      kind: 'curve',
      pieces: traceAcrossView(previous, view),
      color: 'blue',
      width: 1.5,
      dashed: true,
    },
    { kind: 'curve', pieces: keepFinite([residualSegment]), color: 'coral', width: 2.5 },
    {
      kind: 'legend',
      entries: [
        currentEntry,
        { text: `P${formatSubscript(degree - 1)}`, color: 'blue' },
        { text: 'gap to close', color: 'coral' },
      ],
    },
  ];
}

function buildLagrangeMarks(state: InterpolationState, view: View): Mark[] {
  'worklet';
  const { nodes } = state.data;
  const termMarks = nodes.map(({ y }, index): Mark => {
    const basis = createLagrangeBasis(nodes, index);
    const pieces = traceAcrossView((x) => y * basis(x), view);
    return { kind: 'curve', pieces, color: getNodeColor(state, index), width: 1.5, opacity: 0.8 };
  });
  const axisPoints = nodes.flatMap((node) => [node.x, 0]);
  return [
    ...termMarks,
    { kind: 'points', coordinates: axisPoints, color: 'ink', radius: 2.5 },
    { kind: 'legend', entries: [{ text: 'P = sum of the curves yᵢLᵢ', color: 'teal' }] },
  ];
}

function buildDisplayMarks(state: InterpolationState, view: View): Mark[] {
  'worklet';
  switch (state.data.display) {
    case 'spline':
      return buildSplineMarks(state.data.nodes, state.values.x, view);
    case 'newton':
      return buildNewtonMarks(listActiveNodes(state), view);
    case 'lagrange':
      return buildLagrangeMarks(state, view);
  }
}

export function buildInterpolationMarks({ state }: InterpolationProblem, view: View): Mark[] {
  'worklet';
  if (hasRepeatedX(state.data.nodes)) {
    return [{ kind: 'axes' }];
  }
  const { x } = state.values;
  const polynomial = createPolynomialInterpolant(listActiveNodes(state));
  return [
    { kind: 'axes' },
    {
      kind: 'curve',
      pieces: traceLine({ x, y: 0 }, 0, 1, view),
      color: 'yellow',
      width: 1.5,
      dashed: true,
    },
    ...buildDisplayMarks(state, view),
    { kind: 'curve', pieces: traceAcrossView(polynomial, view), color: 'teal', width: 3 },
    buildValuePoint(x, polynomial(x), 'teal', view),
  ];
}
