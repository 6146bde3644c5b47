import { clampValue } from '@/math/scalars';

import type { Mark, Point } from '../../model/marks';
import type { Bounds, View } from '../../model/view';
import type { Network } from '../../parts/network';
import { TOOLBAR_HEIGHT_PX } from './graphLayout';
import type { Badge } from './presentation';

const TEXT_SIZE = 11;
const CHARACTER_WIDTH_PX = 6.5;
const PADDING_PX = 4;
const HALF_HEIGHT_PX = 8;
const FRAME_MARGIN_PX = 3;
/** The badge overlaps its vertex by this much, which shows whose it is. */
const OVERLAP_PX = 1;
const ISOLATED_VERTEX_ANGLE = -Math.PI / 4;

/** Returns the direction that bisects the widest gap between `edgeAngles`. */
function findOpenAngle(edgeAngles: number[]): number {
  'worklet';
  edgeAngles.sort((first, second) => first - second);
  let openAngle = ISOLATED_VERTEX_ANGLE;
  let widestGap = 0;
  for (let index = 0; index < edgeAngles.length; index += 1) {
    const nextAngle = edgeAngles[index + 1] ?? edgeAngles[0] + 2 * Math.PI;
    const gap = nextAngle - edgeAngles[index];
    if (gap > widestGap) {
      widestGap = gap;
      openAngle = edgeAngles[index] + gap / 2;
    }
  }
  return openAngle;
}

function listEdgeAngles({ vertices, edges }: Network): number[][] {
  'worklet';
  const anglesByVertex = vertices.map((): number[] => []);
  for (let index = 0; index < edges.length; index += 1) {
    const { from, to } = edges[index];
    const dx = vertices[to].x - vertices[from].x;
    const dy = vertices[to].y - vertices[from].y;
    anglesByVertex[from].push(Math.atan2(dy, dx));
    anglesByVertex[to].push(Math.atan2(-dy, -dx));
  }
  return anglesByVertex;
}

/** Returns the other coordinate of a point on the unit circle, with the sign of `direction`. */
function getOtherCoordinate(coordinate: number, direction: number): number {
  'worklet';
  return (direction < 0 ? -1 : 1) * Math.sqrt(Math.max(0, 1 - coordinate ** 2));
}

/** Where `bounds` clamp the badge, it moves along the ellipse with the semi-axes `reach`. */
function placeBadge(vertex: Point, angle: number, reach: Point, bounds: Bounds): Point {
  'worklet';
  const y = clampValue(vertex.y + reach.y * Math.sin(angle), bounds.yMin, bounds.yMax);
  const idealX = vertex.x + reach.x * getOtherCoordinate((y - vertex.y) / reach.y, Math.cos(angle));
  const x = clampValue(idealX, bounds.xMin, bounds.xMax);
  if (x === idealX) {
    return { x, y };
  }
  const idealY = vertex.y + reach.y * getOtherCoordinate((x - vertex.x) / reach.x, Math.sin(angle));
  return { x, y: clampValue(idealY, bounds.yMin, bounds.yMax) };
}

/** Draws each badge on the side of its vertex that is clearest of edges. */
export function buildBadgeMarks(network: Network, badges: Badge[], view: View): Mark[] {
  'worklet';
  const anglesByVertex = listEdgeAngles(network);
  const yMin = FRAME_MARGIN_PX + HALF_HEIGHT_PX;
  const yMax = view.height - TOOLBAR_HEIGHT_PX - HALF_HEIGHT_PX;
  const yReach = network.vertexRadius + HALF_HEIGHT_PX - OVERLAP_PX;
  return badges.flatMap(({ text, isHighlighted }, index): Mark[] => {
    const vertex = network.vertices[index];
    const angle = findOpenAngle(anglesByVertex[index]);
    const halfWidth = Math.max(HALF_HEIGHT_PX, (text.length * CHARACTER_WIDTH_PX) / 2 + PADDING_PX);
    const xReach = network.vertexRadius + halfWidth - OVERLAP_PX;
    const xMargin = FRAME_MARGIN_PX + halfWidth;
    const bounds = { xMin: xMargin, xMax: view.width - xMargin, yMin, yMax };
    const { x, y } = placeBadge(vertex, angle, { x: xReach, y: yReach }, bounds);
    return [
      {
        kind: 'rects',
        coordinates: [x - halfWidth, y - HALF_HEIGHT_PX, x + halfWidth, y + HALF_HEIGHT_PX],
        cornerRadius: HALF_HEIGHT_PX,
        color: isHighlighted ? 'accent' : 'outline',
      },
      { kind: 'text', x, y, text, size: TEXT_SIZE, color: isHighlighted ? 'page' : 'ink' },
    ];
  });
}
