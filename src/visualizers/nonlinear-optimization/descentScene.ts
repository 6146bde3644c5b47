import type { Iterate } from '@/math/nonlinear/runDescent';
import type { StationaryKind, StationaryPoint } from '@/math/nonlinear/stationaryPoints';
import { findNearestPoint, measureDistance, offsetPoint } from '@/math/planePoint';

import type { ColorRole, Coordinates, Mark } from '../model/marks';
import { containsPixel, projectPoint, type View, type ViewFit } from '../model/view';
import { createViewGrid } from '../parts/contourMarks';
import { buildContourMap, MAP_DRAGGING_CELL_PX } from './contourMap';
import { runProblem, type DescentProblem } from './descentProblem';
import { fitSquare } from './fitSquare';

export const STATIONARY_STYLES: Record<StationaryKind, { text: string; color: ColorRole }> = {
  minimum: { text: 'min', color: 'teal' },
  maximum: { text: 'max', color: 'blue' },
  saddle: { text: 'saddle', color: 'coral' },
  undecided: { text: 'undecided', color: 'ink' },
};

const VIEW_MARGIN = 1.25;
/** Points this many times farther from the focus than the start would shrink the picture. */
const MAX_REACH_RATIO = 1.6;
const MIN_STATIONARY_REACH = 8;
const MAX_FITTED_POINT_COUNT = 9;
const UNSETTLED_FIT_COUNT = 4;
const MAX_LABEL_COUNT = 5;
const MIN_ARROW_PX = 22;
const MIN_MOVE_PX = 3;
const MAX_ARROW_COUNT = 30;

export function fitDescentView(problem: DescentProblem): ViewFit {
  const { iterates, outcome } = runProblem(problem);
  const fittedIterates = outcome === 'level' ? iterates : iterates.slice(0, UNSETTLED_FIT_COUNT);
  const path = fittedIterates.map(({ point }) => point);
  const { stationaryPoints } = problem.prepared;
  const start = path[0];
  const focus = findNearestPoint(stationaryPoints, start) ?? { x: 0, y: 0 };
  const reach = MAX_REACH_RATIO * measureDistance(start, focus);
  const landmarks = stationaryPoints
    .slice(0, MAX_FITTED_POINT_COUNT)
    .filter((point) => point.kind !== 'undecided')
    .filter((point) => measureDistance(point, focus) <= Math.max(reach, MIN_STATIONARY_REACH));
  // The start's mirror image centres a lone stationary point.
  const mirroredStarts =
    landmarks.length > 1 ? [] : [offsetPoint(focus, offsetPoint(start, focus, -1), -1)];
  const nearbyPath = path.filter((point) => measureDistance(point, focus) <= reach);
  return fitSquare([start, focus, ...mirroredStarts, ...landmarks, ...nearbyPath], VIEW_MARGIN);
}

/** Ends the path at its first point after it leaves the view for good. */
function trimToView(iterates: Iterate[], view: View): Iterate[] {
  'worklet';
  let lastIndex = iterates.length - 1;
  while (lastIndex > 0 && !containsPixel(view, projectPoint(view, iterates[lastIndex].point))) {
    lastIndex -= 1;
  }
  return iterates.slice(0, lastIndex + 2);
}

/** Returns the value that the contours ring. A map with both hills and pits has none. */
function getBaseLevel(points: StationaryPoint[]): number | undefined {
  'worklet';
  const minimum = points.find(({ kind }) => kind === 'minimum');
  const maximum = points.find(({ kind }) => kind === 'maximum');
  return minimum && maximum ? undefined : (minimum ?? maximum ?? points[0])?.value;
}

/** Long moves are arrows. Moves of under a few pixels are merged into one. */
function buildPathMarks(iterates: Iterate[], view: View): Mark[] {
  'worklet';
  let last = iterates[0].point;
  const path: Coordinates = [last.x, last.y];
  const arrows: Coordinates = [];
  const dots: Coordinates = [];
  for (let index = 1; index < iterates.length; index += 1) {
    const { point } = iterates[index];
    const lengthPx = measureDistance(point, last) * view.xScale;
    if (Number.isFinite(lengthPx) && (lengthPx >= MIN_MOVE_PX || index === iterates.length - 1)) {
      if (lengthPx >= MIN_ARROW_PX && index <= MAX_ARROW_COUNT) {
        arrows.push(last.x, last.y, point.x, point.y);
      } else {
        dots.push(point.x, point.y);
      }
      path.push(point.x, point.y);
      last = point;
    }
  }
  return [
    { kind: 'curve', pieces: [path], color: 'yellow', width: 2 },
    { kind: 'arrows', coordinates: arrows, color: 'yellow', width: 2 },
    { kind: 'points', coordinates: dots, color: 'yellow', radius: 2.2 },
    { kind: 'points', coordinates: [last.x, last.y], color: 'yellow', radius: 10, opacity: 0.3 },
  ];
}

function buildStationaryMarks(points: StationaryPoint[], startX: number): Mark[] {
  'worklet';
  return points.flatMap(({ x, y, kind, isOnCurve }, index): Mark[] => {
    const { color } = STATIONARY_STYLES[kind];
    const text = isOnCurve ? 'stationary along a curve' : STATIONARY_STYLES[kind].text;
    const dot: Mark = { kind: 'points', coordinates: [x, y], color, radius: 5, repelsLabels: true };
    const isFirstOfKind = points.findIndex((point) => point.kind === kind) === index;
    const isLabelled = isFirstOfKind || points.length <= MAX_LABEL_COUNT;
    const side = startX > x ? 'aboveLeft' : 'aboveRight';
    return isLabelled ? [dot, { kind: 'label', text, x, y, color, side }] : [dot];
  });
}

export function buildDescentMarks(problem: DescentProblem, view: View): Mark[] {
  'worklet';
  const { values } = problem.state;
  const { surface, stationaryPoints } = problem.prepared;
  const { iterates } = runProblem(problem);
  const shownIterates = values.step === undefined ? iterates : iterates.slice(0, values.step + 2);
  // The contour through a saddle crosses itself there, even when the Hessian test is undecided.
  const saddle = stationaryPoints
    .filter(({ kind }) => kind === 'saddle' || kind === 'undecided')
    .sort((first, second) => first.value - second.value)[0];
  return [
    ...buildContourMap(surface.value, createViewGrid(view, MAP_DRAGGING_CELL_PX), view, {
      baseLevel: getBaseLevel(stationaryPoints),
      highlight: saddle && { level: saddle.value, color: 'coral' },
    }),
    ...buildPathMarks(trimToView(shownIterates, view), view),
    ...buildStationaryMarks(stationaryPoints, values.x0),
    { kind: 'label', text: 'start', x: values.x0, y: values.y0, color: 'yellow', side: 'above' },
  ];
}
