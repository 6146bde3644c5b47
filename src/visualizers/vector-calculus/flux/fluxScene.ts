import type { Handle, LegendMark, Mark } from '../../model/marks';
import type { State } from '../../model/state';
import type { View } from '../../model/view';
import type { HandleMove } from '../../model/visualizer';
import { buildDirectionArrows } from '../../parts/directionArrows';
import { keepFinite } from '../../parts/shapes';
import { buildSpaceAxisMarks } from '../../parts/spaceAxes';
import { createSpaceCamera, projectSpaceCoordinates } from '../../parts/spaceCamera';
import {
  buildTurntableMarks,
  getTurnHandle,
  TURN_HANDLE_ID,
  turnCamera,
} from '../../parts/spaceTurntable';
import { CIRCULATION_COLORS, FLUX_COLORS } from '../signedMarks';
import type { FluxData, FluxProblem } from './fluxModel';
import { buildProbeMarks, listProbeHandles } from './fluxProbe';
import { buildSurfaceMarks } from './fluxSurface';
import { moveProbe } from './moveProbe';

const EDGE_ARROWHEAD_COUNT = 4;

const LEGEND_ENTRIES: Record<FluxData['theorem'], LegendMark['entries']> = {
  gauss: [
    { text: 'flux out', color: FLUX_COLORS.positive },
    { text: 'in', color: FLUX_COLORS.negative },
  ],
  stokes: [
    { text: 'curl out', color: CIRCULATION_COLORS.positive },
    { text: 'in', color: CIRCULATION_COLORS.negative },
  ],
};

export function buildFluxMarks(problem: FluxProblem, view: View): Mark[] {
  'worklet';
  const { state, prepared } = problem;
  const { theorem } = state.data;
  const camera = createSpaceCamera(prepared.box, state.values, view);
  const colors = theorem === 'gauss' ? FLUX_COLORS : CIRCULATION_COLORS;
  const edge = projectSpaceCoordinates(camera, prepared.edge);
  return [
    ...buildTurntableMarks(camera),
    ...buildSurfaceMarks(problem, colors, camera),
    ...buildSpaceAxisMarks(camera),
    { kind: 'curve', pieces: keepFinite([edge]), color: 'accent', width: 3 },
    buildDirectionArrows(edge, EDGE_ARROWHEAD_COUNT, view.xScale, 'accent'),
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
