import { evaluateBatch } from '@/math/expression/evaluateBatch';
import { evaluateOnElements, multiplyByMeasures } from '@/math/fields/elementBatch';
import { ZERO_TOLERANCE } from '@/math/fields/pointDerivatives';
import { computeWindingNumber, listCrossings, type Crossing } from '@/math/fields/polygons';

import type { LegendMark, Mark } from '../../model/marks';
import type { View, ViewFit } from '../../model/view';
import { buildDirectionArrows } from '../../parts/directionArrows';
import {
  buildFieldArrows,
  FIELD_SPACING_PX,
  listFieldGrid,
  type PlaneColumns,
} from '../../parts/fieldArrows';
import { fitBounds } from '../../parts/fitting';
import { keepFinite } from '../../parts/shapes';
import { fitCircle } from '../circleProbe';
import { buildSignedCurves, CIRCULATION_COLORS } from '../signedMarks';
import { listBendHandles } from './pathHandles';
import { createPath, getVertexName, type Path, type PathData, type PathProblem } from './pathModel';
import { buildSwirlMarks, type Swirl } from './swirlMarks';

/** The inside test uses one sample in this many. */
const OUTLINE_STRIDE = 3;
const MIN_ARROWHEAD_COUNT = 4;
const LEGEND_HEADROOM_SHARE = 0.08;

const LEGEND: LegendMark = {
  kind: 'legend',
  entries: [
    { text: 'F helps', color: CIRCULATION_COLORS.positive },
    { text: 'F opposes', color: CIRCULATION_COLORS.negative },
    { text: 'curl inside', color: 'accent' },
  ],
};

export function fitPath(problem: PathProblem): ViewFit {
  if (problem.state.data.pathKind === 'circle') {
    return fitCircle(problem);
  }
  const { samples } = createPath(problem);
  const bounds = fitBounds(
    samples.map(({ point }) => point[0]),
    samples.map(({ point }) => point[1]),
  );
  const headroom = LEGEND_HEADROOM_SHARE * (bounds.yMax - bounds.yMin);
  return { ...bounds, yMax: bounds.yMax + headroom, equalScale: true };
}

/** Draws the field's curl inside the path and its arrows outside or where it has no curl. */
function buildFieldMarks({ state, prepared }: PathProblem, path: Path, view: View): Mark[] {
  'worklet';
  const outline = path.samples
    .filter((_, index) => index % OUTLINE_STRIDE === 0)
    .map(({ point }) => point);
  const grid = listFieldGrid(view, FIELD_SPACING_PX);
  const curls = evaluateBatch(prepared.field.curl[2], state.values, grid);
  const swirls: Swirl[] = [];
  const arrowPoints: PlaneColumns = { x: [], y: [] };
  let rowCrossings: Crossing[] = [];
  curls.forEach((curl, index) => {
    const x = grid.x[index];
    const y = grid.y[index];
    if (y !== grid.y[index - 1]) {
      rowCrossings = listCrossings(outline, y);
    }
    if (Math.abs(curl) > ZERO_TOLERANCE && computeWindingNumber(rowCrossings, x) !== 0) {
      swirls.push({ x, y, curl });
    } else {
      arrowPoints.x.push(x);
      arrowPoints.y.push(y);
    }
  });
  return [
    buildFieldArrows(prepared.field.components, state.values, arrowPoints, view),
    ...buildSwirlMarks(swirls, view),
  ];
}

/** Colours each short segment of the path by the sign of the work done along it. */
function buildWorkCurves({ state, prepared }: PathProblem, { samples }: Path): Mark[] {
  'worklet';
  const components = evaluateOnElements(prepared.field.components, state.values, samples);
  const rates = multiplyByMeasures(components, samples);
  const segments = samples.slice(1).map(({ point }, index) => {
    const previous = samples[index].point;
    return [previous[0], previous[1], point[0], point[1]];
  });
  const works = segments.map((_, index) => rates[index] + rates[index + 1]);
  return buildSignedCurves(segments, works, CIRCULATION_COLORS, 3.5);
}

function buildVertexMarks(data: PathData, view: View): Mark[] {
  'worklet';
  if (data.pathKind === 'circle' || data.pathKind === 'formula') {
    return [];
  }
  const coordinates = listBendHandles(data).flatMap(({ x, y }) => [x, y]);
  const labels = data.vertices.map(({ x, y }, index): Mark => {
    const side = x < (view.xMin + view.xMax) / 2 ? 'left' : 'right';
    return { kind: 'label', text: getVertexName(index), x, y, color: 'yellow', side };
  });
  return [
    { kind: 'points', coordinates, color: 'yellow', radius: 6, open: true, repelsLabels: true },
    ...labels,
  ];
}

export function buildPathMarks(problem: PathProblem, view: View): Mark[] {
  'worklet';
  const path = createPath(problem);
  const polyline = path.samples.flatMap(({ point }) => [point[0], point[1]]);
  // Two arrowheads on an edge lie on either side of its bend handle.
  const arrowheadCount = Math.max(MIN_ARROWHEAD_COUNT, 2 * path.curves.length);
  const chords = path.isClosed ? [] : [[path.start[0], path.start[1], path.end[0], path.end[1]]];
  return [
    { kind: 'region', pieces: [polyline], color: 'accent', opacity: 0.16 },
    { kind: 'axes', hidesGrid: true },
    ...buildFieldMarks(problem, path, view),
    { kind: 'curve', pieces: keepFinite(chords), color: 'ink', width: 1.5, dashed: true },
    ...buildWorkCurves(problem, path),
    buildDirectionArrows(polyline, arrowheadCount, view.xScale, 'ink'),
    ...buildVertexMarks(problem.state.data, view),
    LEGEND,
  ];
}
