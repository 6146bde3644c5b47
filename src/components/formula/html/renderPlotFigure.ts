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

function renderTicks(
  { xRange, yRange, xTicks, yTicks }: PlotFigure,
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
    return [
      renderPath('L', [position, offsetPoint(position, -TICK_LENGTH, 0)], 'line'),
      renderLabel(offsetPoint(position, -LABEL_OFFSET, 0), label, 'tick outlined align-end'),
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

function renderPoint({ x, y, label, open }: PlotPoint, project: Projection): string[] {
  const position = project(x, y);
  const labelPosition = offsetPoint(position, LABEL_OFFSET, -LABEL_OFFSET - POINT_RADIUS);
  return [
    renderCircle(position, POINT_RADIUS, open ? 'point open' : 'point'),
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
    ...(figure.points ?? []).flatMap((point) => renderPoint(point, project)),
  ]);
}
