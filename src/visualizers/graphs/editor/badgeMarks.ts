import { clampValue } from '@/math/scalars';

import type { Mark } from '../../model/marks';
import type { View } from '../../model/view';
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

/** Draws each badge on the side of its vertex that is clearest of edges. */
export function buildBadgeMarks(network: Network, badges: Badge[], view: View): Mark[] {
  'worklet';
  const anglesByVertex = listEdgeAngles(network);
  const minY = FRAME_MARGIN_PX + HALF_HEIGHT_PX;
  const maxY = view.height - TOOLBAR_HEIGHT_PX - HALF_HEIGHT_PX;
  const yReach = network.vertexRadius + HALF_HEIGHT_PX - OVERLAP_PX;
  return badges.flatMap(({ text, isHighlighted }, index): Mark[] => {
    const vertex = network.vertices[index];
    const angle = findOpenAngle(anglesByVertex[index]);
    const halfWidth = Math.max(HALF_HEIGHT_PX, (text.length * CHARACTER_WIDTH_PX) / 2 + PADDING_PX);
    const xReach = network.vertexRadius + halfWidth - OVERLAP_PX;
    const xMargin = FRAME_MARGIN_PX + halfWidth;
    // Where y is clamped, the badge moves sideways along the ellipse of these two reaches.
    const y = clampValue(vertex.y + yReach * Math.sin(angle), minY, maxY);
    const xShare = Math.sqrt(Math.max(0, 1 - ((y - vertex.y) / yReach) ** 2));
    const xOffset = (Math.cos(angle) < 0 ? -xReach : xReach) * xShare;
    const x = clampValue(vertex.x + xOffset, xMargin, view.width - xMargin);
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
