import type { PlotFigure } from '@/study/content/figureSchema';

import {
  FIGURE_WIDTH,
  renderArrowhead,
  renderCircle,
  renderLabel,
  renderPath,
  renderSvg,
  type SvgPoint,
} from './svgShapes';

const MAX_INNER_WIDTH = 264;
const MAX_INNER_HEIGHT = 170;
const VERTICAL_MARGIN = 24;
const TICK_LENGTH = 4;
const LABEL_OFFSET = 8;
const LABEL_LIFT = 11;
const LINE_HEIGHT = 14;
const POINT_RADIUS = 3.5;

type Projection = (x: number, y: number) => SvgPoint;
type PlotCurve = PlotFigure['curves'][number];
type PlotPoint = NonNullable<PlotFigure['points']>[number];

function offsetPoint({ x, y }: SvgPoint, dx: number, dy: number): SvgPoint {
  return { x: x + dx, y: y + dy };
}

/** The axes cross at 0, or at the nearer end of a range that excludes 0. */
function getAxisCrossing([min, max]: [number, number]): number {
  return Math.min(max, Math.max(min, 0));
}

function renderAxes({ xRange, yRange, xLabel, yLabel }: PlotFigure, project: Projection): string[] {
  const [xStart, xEnd] = xRange.map((x) => project(x, getAxisCrossing(yRange)));
  const [yStart, yEnd] = yRange.map((y) => project(getAxisCrossing(xRange), y));
  return [
    renderPath('L', [xStart, xEnd], 'line'),
    renderArrowhead(xStart, xEnd, 'line'),
    renderLabel(offsetPoint(xEnd, LABEL_OFFSET, 0), xLabel, 'align-start'),
    renderPath('L', [yStart, yEnd], 'line'),
    renderArrowhead(yStart, yEnd, 'line'),
    renderLabel(offsetPoint(yEnd, 0, -LINE_HEIGHT), yLabel),
  ];
}

/** True if a level segment of `curve` reaches (x, y) from the left, where a y tick's label goes. */
function crossesTickLabel({ points }: PlotCurve, x: number, y: number): boolean {
  return points.slice(1).some(([endX, endY], index) => {
    const [startX, startY] = points[index];
    const isLevel = startY === y && endY === y;
    return isLevel && Math.min(startX, endX) < x && Math.max(startX, endX) >= x;
  });
}

function renderTicks(
  { xRange, yRange, xTicks, yTicks, curves }: PlotFigure,
  project: Projection,
): string[] {
  const xTickShapes = xTicks.flatMap(({ value, label }) => {
    const position = project(value, getAxisCrossing(yRange));
    const labelShift = value === getAxisCrossing(xRange) ? -LABEL_OFFSET : 0;
    return [
      renderPath('L', [position, offsetPoint(position, 0, TICK_LENGTH)], 'line'),
      renderLabel(offsetPoint(position, labelShift, LINE_HEIGHT), label, 'tick outlined'),
    ];
  });
  const yTickShapes = yTicks.flatMap(({ value, label }) => {
    const position = project(getAxisCrossing(xRange), value);
    const isCrossed = curves.some((curve) =>
      crossesTickLabel(curve, getAxisCrossing(xRange), value),
    );
    const labelPosition = offsetPoint(position, -LABEL_OFFSET, isCrossed ? -LABEL_LIFT : 0);
    return [
      renderPath('L', [position, offsetPoint(position, -TICK_LENGTH, 0)], 'line'),
      renderLabel(labelPosition, label, 'tick outlined align-end'),
    ];
  });
  return [...xTickShapes, ...yTickShapes];
}

function renderCurve(curve: PlotCurve, project: Projection): string[] {
  const points = curve.points.map(([x, y]) => project(x, y));
  const [beforeEnd, end] = points.slice(-2);
  return [
    curve.filled ? renderPath('L', points, 'region') : '',
    renderPath('L', points, curve.dashed ? 'curve dashed' : 'curve'),
    curve.arrow ? renderArrowhead(beforeEnd, end, 'curve') : '',
  ];
}

function hasArrowTipAt({ arrow, points }: PlotCurve, x: number, y: number): boolean {
  const [endX, endY] = points[points.length - 1];
  return arrow === true && endX === x && endY === y;
}

function renderPoint(
  { x, y, label, open }: PlotPoint,
  curves: PlotCurve[],
  project: Projection,
): string[] {
  // A point on a vector's tip only labels it. Its dot would hide the arrowhead.
  const isArrowTip = curves.some((curve) => hasArrowTipAt(curve, x, y));
  const position = project(x, y);
  const labelPosition = offsetPoint(position, LABEL_OFFSET, -LABEL_LIFT);
  return [
    isArrowTip ? '' : renderCircle(position, POINT_RADIUS, open ? 'point open' : 'point'),
    label ? renderLabel(labelPosition, label, 'outlined align-start') : '',
  ];
}

export function renderPlotFigure(figure: PlotFigure): string {
  const [xMin, xMax] = figure.xRange;
  const [yMin, yMax] = figure.yRange;
  const fittedScales = [MAX_INNER_WIDTH / (xMax - xMin), MAX_INNER_HEIGHT / (yMax - yMin)];
  const commonScale = Math.min(...fittedScales);
  const [xScale, yScale] = figure.equalScale ? [commonScale, commonScale] : fittedScales;
  const project: Projection = (x, y) => ({
    x: FIGURE_WIDTH / 2 + (x - (xMin + xMax) / 2) * xScale,
    y: VERTICAL_MARGIN + (yMax - y) * yScale,
  });
  return renderSvg(figure.description, (yMax - yMin) * yScale + 2 * VERTICAL_MARGIN, [
    ...renderAxes(figure, project),
    ...figure.curves.flatMap((curve) => renderCurve(curve, project)),
    ...renderTicks(figure, project),
    ...(figure.points ?? []).flatMap((point) => renderPoint(point, figure.curves, project)),
  ]);
}
