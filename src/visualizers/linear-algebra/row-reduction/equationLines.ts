import { formatPoint } from '@/math/formatNumber';

import type { Mark } from '../../model/marks';
import type { Frame } from '../../model/view';
import { getSeriesColor } from '../../parts/seriesColors';
import { traceLine } from '../../parts/shapes';
import type { Reduction, ReductionStep } from './reductionModel';

const VIEW_PADDING = 1.5;

/** Returns the distance from `center` that takes in the origin and every original line. */
function findViewRadius(rows: number[][], center: number[]): number {
  'worklet';
  const lineDistances = rows
    .map(([a, b, limit]) => Math.abs(a * center[0] + b * center[1] - limit) / Math.hypot(a, b))
    .filter(Number.isFinite);
  return VIEW_PADDING * (Math.max(Math.abs(center[0]), Math.abs(center[1]), ...lineDistances) || 1);
}

/** Draws each row of a system in two unknowns as a line, inside `area` of a diagram. */
export function buildLineMarks(reduction: Reduction, step: ReductionStep, area: Frame): Mark[] {
  'worklet';
  const { left, top, width, height } = area;
  const bounds = { xMin: left, xMax: left + width, yMin: top, yMax: top + height };
  const middle = { x: left + width / 2, y: top + height / 2 };
  const center = reduction.solution ?? [0, 0];
  const scale = width / 2 / findViewRadius(reduction.steps[0].entries, center);

  function traceEquation([a, b, limit]: number[]): number[][] {
    const offset = (scale * (limit - a * center[0] - b * center[1])) / (a * a + b * b);
    return traceLine({ x: middle.x + a * offset, y: middle.y - b * offset }, b, a, bounds);
  }

  const axes = traceEquation([1, 0, 0]).concat(traceEquation([0, 1, 0]));
  const marks: Mark[] = [
    {
      kind: 'rects',
      coordinates: [left, top, bounds.xMax, bounds.yMax],
      color: 'fill',
      opacity: 0.6,
    },
    { kind: 'curve', pieces: axes, color: 'quiet', width: 1, opacity: 0.6 },
  ];
  step.entries.forEach((row, index) => {
    marks.push({
      kind: 'curve',
      pieces: traceEquation(row),
      color: getSeriesColor(index),
      width: 2.5,
    });
  });
  if (reduction.isUnique) {
    marks.push(
      { kind: 'points', coordinates: [middle.x, middle.y], color: 'ink', radius: 5 },
      { kind: 'label', text: formatPoint(center[0], center[1]), ...middle, color: 'ink' },
    );
  }
  return marks;
}
