import { formatCompact, formatPoint } from '@/math/formatNumber';
import { sampleExpression } from '@/math/sampling/sampleCurve';
import { clampValue } from '@/math/scalars';

import type { ColorRole, Coordinates, LegendMark, Mark } from '../model/marks';
import type { Bounds, View } from '../model/view';
import { traceLine } from '../parts/shapes';
import { getLimitHeights, getLiveDelta, listProbes, type LimitHeights } from './limitGeometry';
import type { LimitProblem } from './limitProblem';

/** A band's outline is drawn this far outside the frame on the sides where it is unbounded. */
const BAND_OVERHANG_PX = 4;
/** Each side of the graph stops this far from a, under the circle, short of any rounding noise. */
const TARGET_GAP_PX = 0.25;
const DELTA_BAND_NAMES = { point: 'a ± δ', positiveInfinity: 'x > N', negativeInfinity: 'x < −N' };

function traceGraph({ state, prepared }: LimitProblem, view: View): Coordinates[] {
  'worklet';
  const { branches } = prepared;
  if (branches.length === 1) {
    return sampleExpression(branches[0].expression, {}, view);
  }
  const { a } = state.values;
  const gap = TARGET_GAP_PX / view.xScale;
  return [
    ...sampleExpression(branches[0].expression, {}, view, { end: a - gap }),
    ...sampleExpression(branches[1].expression, {}, view, { start: a + gap }),
  ];
}

function buildBandMarks(band: Partial<Bounds>, color: ColorRole, view: View): Mark[] {
  'worklet';
  const xOverhang = BAND_OVERHANG_PX / view.xScale;
  const yOverhang = BAND_OVERHANG_PX / view.yScale;
  const clampX = (x: number): number => clampValue(x, view.xMin - xOverhang, view.xMax + xOverhang);
  const clampY = (y: number): number => clampValue(y, view.yMin - yOverhang, view.yMax + yOverhang);
  const coordinates = [
    clampX(band.xMin ?? -Infinity),
    clampY(band.yMin ?? -Infinity),
    clampX(band.xMax ?? Infinity),
    clampY(band.yMax ?? Infinity),
  ];
  return [
    { kind: 'rects', coordinates, color, opacity: 0.16 },
    { kind: 'rects', coordinates, color, outlineWidth: 1 },
  ];
}

function getDeltaBand({ state }: LimitProblem, delta: number): Partial<Bounds> {
  'worklet';
  switch (state.data.target) {
    case 'point':
      return { xMin: state.values.a - delta, xMax: state.values.a + delta };
    case 'positiveInfinity':
      return { xMin: 1 / delta };
    case 'negativeInfinity':
      return { xMax: -1 / delta };
  }
}

function buildEpsilonDeltaMarks(problem: LimitProblem, limit: number, view: View): Mark[] {
  'worklet';
  const { epsilon } = problem.state.values;
  const delta = getLiveDelta(problem, limit);
  const limitLine = traceLine({ x: 0, y: limit }, 1, 0, view);
  return [
    ...buildBandMarks({ yMin: limit - epsilon, yMax: limit + epsilon }, 'accent', view),
    ...(Number.isNaN(delta) ? [] : buildBandMarks(getDeltaBand(problem, delta), 'blue', view)),
    { kind: 'curve', pieces: limitLine, color: 'accent', width: 1, dashed: true },
  ];
}

/** Draws an open circle at each finite one-sided limit, and a filled one at f(a). */
function buildTargetMarks(a: number, heights: LimitHeights): Mark[] {
  'worklet';
  const { limit, sideLimits, valueAtTarget } = heights;
  const listPoints = (ys: number[]): Coordinates =>
    ys.filter(Number.isFinite).flatMap((y) => [a, y]);
  const openPoints = listPoints(Number.isFinite(limit) ? [limit] : sideLimits);
  const marks: Mark[] = [
    {
      kind: 'points',
      coordinates: openPoints,
      color: 'teal',
      radius: 5.5,
      open: true,
      repelsLabels: true,
    },
    { kind: 'points', coordinates: listPoints([valueAtTarget]), color: 'teal', radius: 6 },
  ];
  if (Number.isFinite(limit)) {
    const text = formatPoint(a, limit);
    marks.push({ kind: 'label', text, x: a, y: limit, color: 'ink', side: 'aboveLeft' });
  }
  return marks;
}

function listProbeLabels(problem: LimitProblem): Mark[] {
  'worklet';
  return listProbes(problem)
    .filter((probe) => Number.isFinite(probe.y))
    .map((probe) => {
      const text = formatCompact(probe.y, 4);
      return { kind: 'label', text, ...probe, color: 'coral', side: 'below' };
    });
}

export function buildLimitMarks(problem: LimitProblem, view: View): Mark[] {
  'worklet';
  const { a } = problem.state.values;
  const { target } = problem.state.data;
  const heights = getLimitHeights(problem);
  const marks: Mark[] = [{ kind: 'axes' }];
  const legend: LegendMark = { kind: 'legend', entries: [{ text: 'f(x)', color: 'teal' }] };
  if (Number.isFinite(heights.limit)) {
    marks.push(...buildEpsilonDeltaMarks(problem, heights.limit, view));
    legend.entries.push(
      { text: 'L ± ε', color: 'accent' },
      { text: DELTA_BAND_NAMES[target], color: 'blue' },
    );
  }
  const targetLine = target === 'point' ? traceLine({ x: a, y: 0 }, 0, 1, view) : [];
  return marks.concat(
    { kind: 'curve', pieces: targetLine, color: 'yellow', width: 1.5, dashed: true },
    { kind: 'curve', pieces: traceGraph(problem, view), color: 'teal', width: 3 },
    legend,
    target === 'point' ? buildTargetMarks(a, heights) : [],
    listProbeLabels(problem),
  );
}
