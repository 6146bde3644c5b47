import type { Curve } from '@/math/fields/parametrization';
import { samplePath } from '@/math/fields/planePaths';

import type { Handle, LegendMark, Mark } from '../model/marks';
import type { State } from '../model/state';
import type { View } from '../model/view';
import type { HandleMove } from '../model/visualizer';
import { keepFinite } from '../parts/shapes';
import { buildSpaceAxisMarks } from '../parts/spaceAxes';
import { createSpaceCamera, projectSpaceCoordinates, type SpaceCamera } from '../parts/spaceCamera';
import {
  buildTurntableMarks,
  getTurnHandle,
  TURN_HANDLE_ID,
  turnCamera,
} from '../parts/spaceTurntable';
import { buildDirectionArrows } from './directionArrows';
import { createSolid, listDrawnPatches, type FluxData, type FluxProblem } from './fluxModel';
import { buildProbeMarks, listProbeHandles, moveProbe } from './fluxProbe';
import { buildSurfaceMarks } from './fluxSurface';
import { CIRCULATION_COLORS, FLUX_COLORS } from './signedMarks';

const EDGE_SEGMENT_COUNT = 40;

const LEGEND_ENTRIES: Record<FluxData['theorem'], LegendMark['entries']> = {
  gauss: [
    { text: 'out', color: FLUX_COLORS.positive },
    { text: 'in', color: FLUX_COLORS.negative },
  ],
  stokes: [
    { text: 'curl out', color: CIRCULATION_COLORS.positive },
    { text: 'in', color: CIRCULATION_COLORS.negative },
  ],
};

function buildEdgeMarks(edge: Curve[], camera: SpaceCamera): Mark[] {
  'worklet';
  const coordinates = samplePath(edge, EDGE_SEGMENT_COUNT).flatMap(({ point }) => point);
  const polyline = projectSpaceCoordinates(camera, coordinates);
  return [
    { kind: 'curve', pieces: keepFinite([polyline]), color: 'accent', width: 3 },
    buildDirectionArrows(polyline, 1, 'accent'),
  ];
}

export function buildFluxMarks(problem: FluxProblem, view: View): Mark[] {
  'worklet';
  const { state, prepared } = problem;
  const { theorem } = state.data;
  const camera = createSpaceCamera(prepared.box, state.values, view);
  const solid = createSolid(state, prepared.top);
  const colors = theorem === 'gauss' ? FLUX_COLORS : CIRCULATION_COLORS;
  const surface = buildSurfaceMarks(problem, listDrawnPatches(state.data, solid), colors, camera);
  return [
    ...buildTurntableMarks(camera),
    ...surface.back,
    ...buildSpaceAxisMarks(camera),
    ...surface.front,
    ...(theorem === 'stokes' ? buildEdgeMarks(solid.edge, camera) : []),
    ...buildProbeMarks(problem, camera),
    { kind: 'legend', entries: LEGEND_ENTRIES[theorem] },
  ];
}

export function listFluxHandles(problem: FluxProblem, view: View): Handle[] {
  'worklet';
  const camera = createSpaceCamera(problem.prepared.box, problem.state.values, view);
  return [...listProbeHandles(problem, camera), getTurnHandle(camera)];
}

export function moveFluxHandle(
  problem: FluxProblem,
  move: HandleMove,
  view: View,
): State<FluxData> {
  'worklet';
  const camera = createSpaceCamera(problem.prepared.box, problem.state.values, view);
  return move.handleId === TURN_HANDLE_ID
    ? turnCamera(problem.state, camera, move)
    : moveProbe(problem, camera, move);
}
