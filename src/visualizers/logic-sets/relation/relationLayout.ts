import { clampValue } from '@/math/scalars';

import type { Point } from '../../model/marks';
import type { Size } from '../../model/view';
import { getGridArea, layOutGrid, type Grid } from '../../parts/gridLayout';
import { listRingPoints } from '../../parts/network';

export interface RelationLayout {
  /** Row 0 and column 0 are headers. */
  matrix: Grid;
  /** One column per property. */
  badges: Grid;
  vertices: Point[];
  vertexRadius: number;
  captionPoint: Point;
}

const MATRIX_WIDTH_SHARE = 0.48;
const HEADER_WEIGHT = 0.6;
const MAX_CELL_PX = 56;
const BADGE_AREA_HEIGHT_PX = 58;
/** "Antisymmetric" needs a wider badge. */
const BADGE_WEIGHTS = { 2: 1.35 };
const MIN_VERTEX_RADIUS_PX = 8;
const MAX_VERTEX_RADIUS_PX = 18;
const VERTEX_RADIUS_SHARE = 0.085;
/** A vertex and its loop extend this many vertex radii beyond the ring. */
const LOOP_EXTENT = 2.45;
/** Both halves are taller than wide, so the ring and the cells stretch to use the height. */
const MAX_ASPECT_RATIO = 1.35;
const MAX_SIZE_WITH_OPPOSITE_ARROWS = 5;
const CAPTION_HEIGHT_PX = 12;

/** In a larger digraph, one line stands for two opposite arrows, and a caption says so. */
export function mergesOppositeArrows(elementCount: number): boolean {
  'worklet';
  return elementCount > MAX_SIZE_WITH_OPPOSITE_ARROWS;
}

export function layOutRelation(elementCount: number, size: Size): RelationLayout {
  'worklet';
  const graphWidth = size.width * (1 - MATRIX_WIDTH_SHARE);
  const matrixArea = getGridArea(size, {
    left: 6,
    right: graphWidth,
    bottom: BADGE_AREA_HEIGHT_PX + 4,
  });
  const headerWeights = { 0: Math.max(HEADER_WEIGHT, elementCount / 10) };
  const matrix = layOutGrid(matrixArea, {
    rowCount: elementCount + 1,
    columnCount: elementCount + 1,
    rowWeights: headerWeights,
    columnWeights: headerWeights,
    maxCellWidth: MAX_CELL_PX,
    maxCellHeight: Math.min(
      MAX_CELL_PX,
      (MAX_ASPECT_RATIO * matrixArea.width) / (elementCount + 1),
    ),
  });
  const badgeArea = getGridArea(size, { top: size.height - BADGE_AREA_HEIGHT_PX });
  const badges = layOutGrid(badgeArea, {
    rowCount: 1,
    columnCount: 4,
    columnWeights: BADGE_WEIGHTS,
  });
  const vertexRadius = clampValue(
    Math.min(graphWidth * VERTEX_RADIUS_SHARE, graphWidth / (2 * elementCount)),
    MIN_VERTEX_RADIUS_PX,
    MAX_VERTEX_RADIUS_PX,
  );
  const graphHeight =
    matrixArea.height - (mergesOppositeArrows(elementCount) ? CAPTION_HEIGHT_PX : 0);
  const xRadius = graphWidth / 2 - LOOP_EXTENT * vertexRadius;
  const yRadius = Math.min(
    graphHeight / 2 - LOOP_EXTENT * vertexRadius,
    xRadius * MAX_ASPECT_RATIO,
  );
  const center = { x: size.width - graphWidth / 2, y: matrixArea.top + graphHeight / 2 };
  return {
    matrix,
    badges,
    vertices: listRingPoints(elementCount, center, xRadius, yRadius),
    vertexRadius,
    captionPoint: { x: center.x, y: matrixArea.top + graphHeight + CAPTION_HEIGHT_PX / 2 },
  };
}
