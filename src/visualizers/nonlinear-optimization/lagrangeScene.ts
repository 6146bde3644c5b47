import { traceLevelCurve } from '@/math/contours/traceContours';
import { evaluateExpression } from '@/math/expression/evaluateExpression';
import { formatCompact } from '@/math/formatNumber';
import type { Candidate } from '@/math/nonlinear/lagrangeCandidates';
import { bindSurface, evaluateGradient } from '@/math/nonlinear/surface';
import { measureDistance, measureLength } from '@/math/planePoint';
import { roundToStep } from '@/math/scalars';

import type { Mark, Point } from '../model/marks';
import type { View, ViewFit } from '../model/view';
import { createViewGrid } from '../parts/contourMarks';
import { buildContourMap, MAP_DRAGGING_CELL_PX, sampleGrid } from './contourMap';
import { fitSquare } from './fitSquare';
import { getLabelSide } from './getLabelSide';
import { getSlidingPoint, type LagrangeProblem } from './lagrangeProblem';
import { traceArrow } from './traceArrow';

/** Leaves room for the arrows outside the curve. */
const VIEW_MARGIN = 1.5;
/** Parts of the curve this many times farther out than the fitted candidates are out of view. */
const MAX_REACH_RATIO = 1.5;
const MAX_FITTED_CANDIDATE_COUNT = 8;
const OBJECTIVE_ARROW_SHARE = 0.21;
const CONSTRAINT_ARROW_SHARE = 0.14;
/** A label nearer the sliding point than this would cover its arrows. */
const LABEL_CLEARANCE_PX = 16;
const LABEL_PRECISION = 1e-10;

export function fitLagrangeView(problem: LagrangeProblem): ViewFit {
  const { candidates, levelPoints } = problem.prepared;
  const origin = { x: 0, y: 0 };
  const landmarks = [
    origin,
    getSlidingPoint(problem) ?? origin,
    ...candidates.slice(0, MAX_FITTED_CANDIDATE_COUNT),
  ];
  const reach = MAX_REACH_RATIO * Math.max(...landmarks.map(measureLength));
  const nearbyPoints = levelPoints.filter((point) => measureLength(point) <= reach);
  return fitSquare([...landmarks, ...nearbyPoints], VIEW_MARGIN);
}

function buildCandidateLabel({ x, y, value }: Candidate): Mark {
  'worklet';
  const text = `f = ${formatCompact(roundToStep(value, LABEL_PRECISION))}`;
  return { kind: 'label', text, x, y, color: 'ink', side: getLabelSide({ x: -x, y: -y }) };
}

/** Only the directions matter, so each arrow has a fixed length. */
function buildGradientMarks({ prepared }: LagrangeProblem, point: Point, view: View): Mark[] {
  'worklet';
  const arrows = [
    { surface: prepared.f, share: OBJECTIVE_ARROW_SHARE, color: 'yellow' },
    { surface: prepared.g, share: CONSTRAINT_ARROW_SHARE, color: 'teal' },
  ] as const;
  return arrows.map(({ surface, share, color }) => {
    const direction = evaluateGradient(bindSurface(surface), point);
    const lengthPx = share * Math.min(view.width, view.height);
    return {
      kind: 'arrows',
      coordinates: traceArrow(point, direction, lengthPx, view),
      color,
      width: 3,
    };
  });
}

export function buildLagrangeMarks(problem: LagrangeProblem, view: View): Mark[] {
  'worklet';
  const { f, g } = problem.prepared;
  const candidates = problem.prepared.candidates.filter(({ kind }) => kind !== 'constant');
  const point = getSlidingPoint(problem);
  const level = point ? evaluateExpression(f.value, point) : NaN;
  const labelledCandidates = problem.prepared.labelledCandidates
    .filter(({ kind }) => kind !== 'constant')
    .filter(
      (candidate) => !point || measureDistance(candidate, point) * view.xScale > LABEL_CLEARANCE_PX,
    );
  const grid = createViewGrid(view, MAP_DRAGGING_CELL_PX);
  const constraintPieces = traceLevelCurve(grid, sampleGrid(g.value, grid), problem.state.values.c);
  return [
    ...buildContourMap(f.value, grid, view, { highlight: { level, color: 'yellow' } }),
    { kind: 'curve', pieces: constraintPieces, color: 'teal', width: 3 },
    {
      kind: 'points',
      coordinates: candidates.flatMap(({ x, y }) => [x, y]),
      color: 'ink',
      radius: 4.5,
      repelsLabels: true,
    },
    ...(point && Number.isFinite(level) ? buildGradientMarks(problem, point, view) : []),
    ...labelledCandidates.map((candidate) => buildCandidateLabel(candidate)),
    {
      kind: 'legend',
      entries: [
        { text: 'gradient of f', color: 'yellow' },
        { text: 'gradient of g', color: 'teal' },
      ],
    },
  ];
}
