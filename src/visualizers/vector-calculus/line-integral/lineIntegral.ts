import type { Visualizer } from '../../model/visualizer';
import { RADIUS_LIMIT } from '../circleProbe';
import { listPathControls } from './pathControls';
import { listPathHandles, movePathHandle } from './pathHandles';
import { pathDataSchema, preparePath, type PathData, type PreparedPath } from './pathModel';
import { getPathReadout } from './pathReadout';
import { buildPathMarks, fitPath } from './pathScene';

/** The edges are straight, so that typed vertices give the polygon that a textbook means. */
const DEFAULT_DATA: PathData = {
  field: ['1−y', 'x²/2'],
  pathKind: 'loop',
  vertices: [
    { x: -2, y: -1, bendX: 0, bendY: 0 },
    { x: 2, y: -1.5, bendX: 0, bendY: 0 },
    { x: 2.5, y: 1.5, bendX: 0, bendY: 0 },
    { x: -1.5, y: 2.5, bendX: 0, bendY: 0 },
  ],
  curve: ['(1+cos(t))cos(t)', '(1+cos(t))sin(t)'],
  isReversed: false,
};

export const lineIntegral: Visualizer<PathData, PreparedPath> = {
  id: 'line-integral',
  hint: 'Drag a corner to move it, or the ring on a side to bend that side.',
  detailsLabel: 'Working',
  data: { schema: pathDataSchema, defaults: DEFAULT_DATA },
  valueLimits: { radius: RADIUS_LIMIT },
  prepare: preparePath,
  listControls: listPathControls,
  getReadout: getPathReadout,
  panels: [
    {
      fitView: fitPath,
      buildMarks: buildPathMarks,
      listHandles: listPathHandles,
      moveHandle: movePathHandle,
    },
  ],
};
