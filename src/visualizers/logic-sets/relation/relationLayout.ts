import { clampValue } from '@/math/scalars';

import type { Point } from '../../model/marks';
import type { Frame, Size } from '../../model/view';
import { getGridArea, layOutGrid, type Grid } from '../../parts/gridLayout';
import { listRingPoints } from '../../parts/network';

export interface DigraphLayout {
  vertices: Point[];
  vertexRadius: number;
  captionPoint: Point;
}

interface RelationLayout {
  /** Row 0 and column 0 are headers. */
  matrix: Grid;
  /** One column per property. */
  badges: Grid;
  /** Null where the matrix needs the whole width to be read. */
  digraph: DigraphLayout | null;
}

const MATRIX_WIDTH_SHARE = 0.48;
const HEADER_WEIGHT = 0.6;
const MIN_CELL_WIDTH_PX = 12;
const MATRIX_INSET_PX = 6;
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

function layOutMatrix(elementCount: number, area: Frame): Grid {
  'worklet';
  const headerWeights = { 0: Math.max(HEADER_WEIGHT, elementCount / 10) };
  return layOutGrid(area, {
    rowCount: elementCount + 1,
    columnCount: elementCount + 1,
    rowWeights: headerWeights,
    columnWeights: headerWeights,
    maxCellWidth: MAX_CELL_PX,
    maxCellHeight: Math.min(MAX_CELL_PX, (MAX_ASPECT_RATIO * area.width) / (elementCount + 1)),
  });
}

function layOutDigraph(elementCount: number, area: Frame): DigraphLayout {
  'worklet';
  const vertexRadius = clampValue(
    Math.min(area.width * VERTEX_RADIUS_SHARE, area.width / (2 * elementCount)),
    MIN_VERTEX_RADIUS_PX,
    MAX_VERTEX_RADIUS_PX,
  );
  const height = area.height - (mergesOppositeArrows(elementCount) ? CAPTION_HEIGHT_PX : 0);
  const xRadius = area.width / 2 - LOOP_EXTENT * vertexRadius;
  const yRadius = Math.min(height / 2 - LOOP_EXTENT * vertexRadius, xRadius * MAX_ASPECT_RATIO);
  const center = { x: area.left + area.width / 2, y: area.top + height / 2 };
  return {
    vertices: listRingPoints(elementCount, center, xRadius, yRadius),
    vertexRadius,
    captionPoint: { x: center.x, y: area.top + height + CAPTION_HEIGHT_PX / 2 },
  };
}

export function layOutRelation(elementCount: number, size: Size): RelationLayout {
  'worklet';
  const badgeArea = getGridArea(size, { top: size.height - BADGE_AREA_HEIGHT_PX });
  const badges = layOutGrid(badgeArea, {
    rowCount: 1,
    columnCount: 4,
    columnWeights: BADGE_WEIGHTS,
  });
  const bottom = BADGE_AREA_HEIGHT_PX + 4;
  const dividerX = size.width * MATRIX_WIDTH_SHARE;
  const matrixArea = getGridArea(size, {
    left: MATRIX_INSET_PX,
    right: size.width - dividerX,
    bottom,
  });
  const matrix = layOutMatrix(elementCount, matrixArea);
  if (matrix.cellWidth < MIN_CELL_WIDTH_PX) {
    const fullArea = getGridArea(size, {
      left: MATRIX_INSET_PX,
      right: 2 * MATRIX_INSET_PX,
      bottom,
    });
    return { matrix: layOutMatrix(elementCount, fullArea), badges, digraph: null };
  }
  const digraphArea = getGridArea(size, { left: dividerX, right: 0, bottom });
  return { matrix, badges, digraph: layOutDigraph(elementCount, digraphArea) };
}
