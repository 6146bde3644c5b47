import { evaluateBatch } from '@/math/expression/evaluateBatch';
import { listNodes, listSamplePoints, type SamplePosition } from '@/math/quadrature/compositeRules';
import type { Integral } from '@/math/quadrature/integralResult';
import { sampleExpression } from '@/math/sampling/sampleCurve';

import type { ColorRole, Coordinates, Mark } from '../model/marks';
import type { View } from '../model/view';
import type { Problem } from '../model/visualizer';
import { listIntervalLabels } from '../parts/integrationInterval';
import type { ReferenceIntegral } from '../parts/referenceIntegral';
import { getSamplingWindow } from '../parts/samplingWindow';
import { closeToAxis } from '../parts/shapes';
import { clampHeights } from '../parts/smoothGraph';

export interface RiemannData {
  samplePosition: SamplePosition;
}

export interface RiemannPrepared extends ReferenceIntegral {
  absoluteIntegral: Integral;
}

export type RiemannProblem = Problem<RiemannData, RiemannPrepared>;

/** Each outline is one polyline, so that all its strips are one Skia path. */
interface Strips {
  outlineAbove: Coordinates;
  outlineBelow: Coordinates;
  samplePoints: Coordinates;
}

/** Narrower strips are drawn without outlines or sample points, which would merge into a blur. */
const MIN_OUTLINED_WIDTH_PX = 4;
const MIN_DOTTED_WIDTH_PX = 9;

function traceStrips({ state, prepared }: RiemannProblem, isOutlined: boolean, view: View): Strips {
  'worklet';
  const { a, b, n } = state.values;
  const nodes = listNodes(a, b, n);
  const xs = listSamplePoints(nodes, state.data.samplePosition);
  const heights = evaluateBatch(prepared.expression, {}, { x: xs });
  const outlineAbove: Coordinates = [];
  const outlineBelow: Coordinates = [];
  const samplePoints: Coordinates = [];
  for (let index = 0; index < n; index += 1) {
    const height = heights[index];
    if (Number.isFinite(height)) {
      const outline = height < 0 ? outlineBelow : outlineAbove;
      const startX = nodes[index];
      const endX = nodes[index + 1];
      if (!isOutlined && outline[outline.length - 2] === startX) {
        // A fill alone need not return to the axis between neighbouring strips.
        outline[outline.length - 1] = height;
      } else {
        outline.push(startX, 0, startX, height);
      }
      outline.push(endX, height, endX, 0);
      samplePoints.push(xs[index], height);
    }
  }
  return {
    outlineAbove: clampHeights(outlineAbove, view),
    outlineBelow: clampHeights(outlineBelow, view),
    samplePoints: clampHeights(samplePoints, view),
  };
}

function buildStripMarks(outline: Coordinates, color: ColorRole, isOutlined: boolean): Mark[] {
  'worklet';
  const pieces = outline.length > 0 ? [outline] : [];
  if (!isOutlined) {
    return [{ kind: 'region', pieces, color, opacity: 0.5 }];
  }
  return [
    { kind: 'region', pieces, color, opacity: 0.3 },
    { kind: 'curve', pieces, color, width: 1 },
  ];
}

export function buildRiemannMarks(problem: RiemannProblem, view: View): Mark[] {
  'worklet';
  const { a, b, n } = problem.state.values;
  const { expression } = problem.prepared;
  const stripWidthPx = (Math.abs(b - a) / n) * view.xScale;
  const isOutlined = stripWidthPx >= MIN_OUTLINED_WIDTH_PX;
  const strips = traceStrips(problem, isOutlined, view);
  const start = Math.min(a, b);
  const end = Math.max(a, b);
  const plotWindow = getSamplingWindow(view);
  const innerGraph = sampleExpression(expression, {}, plotWindow, { start, end });
  const graph = innerGraph.concat(
    sampleExpression(expression, {}, plotWindow, { end: start }),
    sampleExpression(expression, {}, plotWindow, { start: end }),
  );
  const samplePoints = stripWidthPx < MIN_DOTTED_WIDTH_PX ? [] : strips.samplePoints;
  return [
    { kind: 'axes' },
    { kind: 'region', pieces: closeToAxis(innerGraph), color: 'quiet', opacity: 0.13 },
    ...buildStripMarks(strips.outlineAbove, a <= b ? 'accent' : 'coral', isOutlined),
    ...buildStripMarks(strips.outlineBelow, a <= b ? 'coral' : 'accent', isOutlined),
    { kind: 'curve', pieces: graph, color: 'teal', width: 3 },
    { kind: 'points', coordinates: samplePoints, color: 'ink', radius: 3 },
    {
      kind: 'legend',
      entries: [
        { text: 'f(x)', color: 'teal' },
        { text: 'adds', color: 'accent' },
        { text: 'subtracts', color: 'coral' },
      ],
    },
    ...listIntervalLabels(a, b),
  ];
}
