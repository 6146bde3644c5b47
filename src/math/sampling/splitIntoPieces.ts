import type { RealFunction } from '../expression/evaluateExpression';
import { clampValue } from '../scalars';
import type { PlotWindow, Samples } from './samples';

const MAX_EDGE_STEPS = 44;
const MIN_EDGE_WIDTH_PX = 1e-10;
const MIN_EDGE_RISE_PX = 0.25;
/** Skia draws in 32-bit floats, so y is limited to this many window heights beyond the frame. */
const OVERSHOOT_HEIGHTS = 20;

/** Bisects from a defined x towards an undefined one. Returns [x, y] points in that direction. */
function traceDomainEdge(
  f: RealFunction,
  definedX: number,
  undefinedX: number,
  plotWindow: PlotWindow,
): number[][] {
  'worklet';
  const points: number[][] = [];
  let insideX = definedX;
  let outsideX = undefinedX;
  let lastY = f(definedX);
  for (let step = 0; step < MAX_EDGE_STEPS; step += 1) {
    if (Math.abs(outsideX - insideX) * plotWindow.xScale < MIN_EDGE_WIDTH_PX) {
      break;
    }
    const x = (insideX + outsideX) / 2;
    const y = f(x);
    if (!Number.isFinite(y)) {
      outsideX = x;
      continue;
    }
    const hasLeftWindow = y > lastY ? lastY > plotWindow.yMax : lastY < plotWindow.yMin;
    if (hasLeftWindow) {
      break;
    }
    insideX = x;
    if (Math.abs(y - lastY) * plotWindow.yScale > MIN_EDGE_RISE_PX) {
      points.push([x, y]);
      lastY = y;
    }
  }
  return points;
}

/** Splits `samples` at its gaps into interleaved polylines that reach the edges of the domain. */
export function splitIntoPieces(
  f: RealFunction,
  { xs, ys }: Samples,
  plotWindow: PlotWindow,
): number[][] {
  'worklet';
  const overshoot = OVERSHOOT_HEIGHTS * (plotWindow.yMax - plotWindow.yMin);
  const lowestY = plotWindow.yMin - overshoot;
  const highestY = plotWindow.yMax + overshoot;
  const pieces: number[][] = [];
  let piece: number[] = [];

  function addPoint(x: number, y: number): void {
    piece.push(x, y >= lowestY && y <= highestY ? y : clampValue(y, lowestY, highestY));
  }

  function listEdgePoints(definedIndex: number, gapIndex: number): number[][] {
    // A gap that marks a jump or a pole lies inside the domain, so it has no edge.
    const isDomainGap = !Number.isFinite(f(xs[gapIndex]));
    return isDomainGap ? traceDomainEdge(f, xs[definedIndex], xs[gapIndex], plotWindow) : [];
  }

  for (let index = 0; index < xs.length; index += 1) {
    const y = ys[index];
    if (y > -Infinity && y < Infinity) {
      if (piece.length === 0 && index > 0) {
        const edgePoints = listEdgePoints(index, index - 1).reverse();
        edgePoints.forEach((point) => addPoint(point[0], point[1]));
      }
      addPoint(xs[index], y);
    } else if (piece.length > 0) {
      listEdgePoints(index - 1, index).forEach((point) => addPoint(point[0], point[1]));
      pieces.push(piece);
      piece = [];
    }
  }
  pieces.push(piece);
  return pieces.filter((candidate) => candidate.length >= 4);
}
