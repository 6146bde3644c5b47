import type { Visualizer } from '../../model/visualizer';
import { RADIUS_LIMIT } from '../circleProbe';
import { CONSTANT_NAMES } from '../fieldInput';
import { listFluxControls } from './fluxControls';
import { fluxDataSchema, type FluxData, type PreparedFlux } from './fluxModel';
import { getFluxReadout } from './fluxReadout';
import { buildFluxMarks, listFluxHandles, moveFluxHandle } from './fluxScene';
import { prepareFlux } from './prepareFlux';

const DEFAULT_DATA: FluxData = {
  field: ['x−y', 'x+4', 'z'],
  theorem: 'gauss',
  shape: 'sphere',
  xRange: [0, 3],
  yRange: [0, 3],
};

export const flux: Visualizer<FluxData, PreparedFlux> = {
  id: 'flux',
  hint: 'Drag the point over the surface to compare the field with the normal n.',
  detailsLabel: 'Working',
  data: { schema: fluxDataSchema, defaults: DEFAULT_DATA },
  valueLimits: { radius: RADIUS_LIMIT, probeU: { min: 0, max: 1 }, probeV: { min: 0, max: 1 } },
  preparedValueKeys: ['radius', 'base', 'x0', 'y0', 'z0', ...CONSTANT_NAMES],
  prepare: prepareFlux,
  listControls: listFluxControls,
  getReadout: getFluxReadout,
  panels: [
    { buildMarks: buildFluxMarks, listHandles: listFluxHandles, moveHandle: moveFluxHandle },
  ],
};
