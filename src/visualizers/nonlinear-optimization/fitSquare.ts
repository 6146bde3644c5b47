import type { Point } from '../model/marks';
import type { ViewFit } from '../model/view';

const MIN_SPAN = 1e-6;
const SINGLE_POINT_RADIUS = 2;

/** Fits a square `margin` times the span of `points`. Equal scales keep right angles true. */
export function fitSquare(points: Point[], margin: number): ViewFit {
  const [horizontal, vertical] = (['x', 'y'] as const).map((axis) => {
    const min = Math.min(...points.map((point) => point[axis]));
    const max = Math.max(...points.map((point) => point[axis]));
    return { center: (min + max) / 2, span: max - min };
  });
  const span = Math.max(horizontal.span, vertical.span);
  const radius = span < MIN_SPAN ? SINGLE_POINT_RADIUS : (margin * span) / 2;
  return {
    xMin: horizontal.center - radius,
    xMax: horizontal.center + radius,
    yMin: vertical.center - radius,
    yMax: vertical.center + radius,
    equalScale: true,
  };
}
