import { renderElement, renderTextElement } from './elements';

/** A position in the SVG's view box, with y pointing down. */
export interface SvgPoint {
  x: number;
  y: number;
}

export const FIGURE_WIDTH = 328;

const ARROWHEAD_LENGTH = 8;
const ARROWHEAD_HALF_ANGLE = 0.45;

export function getAngle(from: SvgPoint, to: SvgPoint): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function getDistance(from: SvgPoint, to: SvgPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function movePoint({ x, y }: SvgPoint, angle: number, distance: number): SvgPoint {
  return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
}

/** Starts at the first point, and passes the others to one line or Bézier `command`. */
export function renderPath(
  command: 'L' | 'Q' | 'C',
  points: SvgPoint[],
  className: string,
): string {
  const [start, ...rest] = points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
  return renderElement('path', { class: className, d: `M${start}${command}${rest.join(' ')}` });
}

export function renderArrowhead(from: SvgPoint, tip: SvgPoint, className: string): string {
  const backAngle = getAngle(tip, from);
  const leftEnd = movePoint(tip, backAngle - ARROWHEAD_HALF_ANGLE, ARROWHEAD_LENGTH);
  const rightEnd = movePoint(tip, backAngle + ARROWHEAD_HALF_ANGLE, ARROWHEAD_LENGTH);
  return renderPath('L', [leftEnd, tip, rightEnd], className);
}

export function renderCircle(center: SvgPoint, radius: number, className: string): string {
  return renderElement('circle', { class: className, cx: center.x, cy: center.y, r: radius });
}

export function renderLabel({ x, y }: SvgPoint, text: string, className?: string): string {
  return renderTextElement('text', { class: className, x, y }, text);
}

export function renderSvg(description: string, height: number, shapes: string[]): string {
  const viewBox = `0 0 ${FIGURE_WIDTH} ${Math.ceil(height)}`;
  const attributes = { class: 'figure', role: 'img', 'aria-label': description, viewBox };
  return renderElement('svg', attributes, ...shapes);
}
