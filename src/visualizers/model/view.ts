import type { Point } from './marks';

export interface Bounds {
  xMin: number;
  xMax: number;
  yMin: number;
  yMax: number;
}

export interface ViewFit extends Bounds {
  /** Widens one axis so that both have the same scale and circles are round. */
  equalScale?: boolean;
}

export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Size {
  left: number;
  top: number;
}

/** A panel's frame on the canvas, in pixels, and the world bounds that it shows. */
export interface View extends Bounds, Frame {
  /** Pixels per world unit. Both are positive. */
  xScale: number;
  yScale: number;
  /** True for a diagram, whose world coordinates are pixels with y pointing down. */
  isDiagram: boolean;
  /** True while a finger is down. A heavy scene may draw more coarsely then. */
  isDragging: boolean;
}

/** canvasX = xOffset + xFactor * x, and likewise for y. */
export interface Projection {
  xFactor: number;
  xOffset: number;
  yFactor: number;
  yOffset: number;
}

const MIN_RELATIVE_SPAN = 1e-9;
const MIN_ZOOM_SPAN = 1e-6;
const MAX_ZOOM_SPAN = 1e9;

/** Creates a diagram view if `fit` is null. */
export function createView(fit: ViewFit | null, frame: Frame, isDragging: boolean): View {
  'worklet';
  const { width, height } = frame;
  const bounds = fit ?? { xMin: 0, xMax: width, yMin: 0, yMax: height };
  const xCenter = (bounds.xMin + bounds.xMax) / 2;
  const yCenter = (bounds.yMin + bounds.yMax) / 2;
  const xSpan = Math.max(bounds.xMax - bounds.xMin, Math.abs(xCenter) * MIN_RELATIVE_SPAN);
  const ySpan = Math.max(bounds.yMax - bounds.yMin, Math.abs(yCenter) * MIN_RELATIVE_SPAN);
  const commonScale = Math.min(width / xSpan, height / ySpan);
  const xScale = fit?.equalScale ? commonScale : width / xSpan;
  const yScale = fit?.equalScale ? commonScale : height / ySpan;
  return {
    ...frame,
    xMin: xCenter - width / xScale / 2,
    xMax: xCenter + width / xScale / 2,
    yMin: yCenter - height / yScale / 2,
    yMax: yCenter + height / yScale / 2,
    xScale,
    yScale,
    isDiagram: fit === null,
    isDragging,
  };
}

export function getProjection(view: View): Projection {
  'worklet';
  return {
    xFactor: view.xScale,
    xOffset: view.left - view.xMin * view.xScale,
    yFactor: view.isDiagram ? 1 : -view.yScale,
    yOffset: view.isDiagram ? view.top : view.top + view.yMax * view.yScale,
  };
}

export function projectPoint(view: View, point: Point): Point {
  'worklet';
  const { xFactor, xOffset, yFactor, yOffset } = getProjection(view);
  return { x: xOffset + xFactor * point.x, y: yOffset + yFactor * point.y };
}

export function unprojectPoint(view: View, pixel: Point): Point {
  'worklet';
  const { xFactor, xOffset, yFactor, yOffset } = getProjection(view);
  return { x: (pixel.x - xOffset) / xFactor, y: (pixel.y - yOffset) / yFactor };
}

export function containsPixel(frame: Frame, pixel: Point): boolean {
  'worklet';
  const isWithinWidth = pixel.x >= frame.left && pixel.x <= frame.left + frame.width;
  return isWithinWidth && pixel.y >= frame.top && pixel.y <= frame.top + frame.height;
}

/** Returns the bounds after the content moves by a pixel offset. */
export function panBounds(view: View, deltaX: number, deltaY: number): Bounds {
  'worklet';
  const xShift = -deltaX / view.xScale;
  const yShift = deltaY / view.yScale;
  return {
    xMin: view.xMin + xShift,
    xMax: view.xMax + xShift,
    yMin: view.yMin + yShift,
    yMax: view.yMax + yShift,
  };
}

/** Returns the bounds after magnifying by `factor` about the pixel `focus`. */
export function zoomBounds(view: View, focus: Point, factor: number): Bounds {
  'worklet';
  const xSpan = (view.xMax - view.xMin) / factor;
  const isPastLimit = factor > 1 ? xSpan < MIN_ZOOM_SPAN : xSpan > MAX_ZOOM_SPAN;
  const appliedFactor = isPastLimit ? 1 : factor;
  const { x, y } = unprojectPoint(view, focus);
  return {
    xMin: x + (view.xMin - x) / appliedFactor,
    xMax: x + (view.xMax - x) / appliedFactor,
    yMin: y + (view.yMin - y) / appliedFactor,
    yMax: y + (view.yMax - y) / appliedFactor,
  };
}
