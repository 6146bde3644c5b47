import { listNodes } from '@/math/quadrature/compositeRules';

import type { Handle } from '../model/marks';
import { setAtPath } from '../model/state';
import type { View, ViewFit } from '../model/view';
import type { HandleMove, Visualizer } from '../model/visualizer';
import { fitBounds } from '../parts/fitting';
import { moveAlongXAxis } from '../parts/graphHandles';
import { fitIntegrand, listIntervalHandles } from '../parts/integrationInterval';
import { prepareReferenceIntegral, type ReferenceIntegral } from '../parts/referenceIntegral';
import { snapValue } from '../parts/snapping';
import { addVerticalMargins } from '../parts/verticalMargins';
import { listQuadratureControls } from './quadratureControls';
import {
  MAX_INTERVAL_COUNT,
  MIN_INTERVAL_COUNT,
  quadratureSchema,
  type QuadratureData,
  type QuadratureProblem,
  type QuadratureState,
} from './quadratureProblem';
import { getQuadratureReadout } from './quadratureReadout';
import { buildSimpsonMarks, buildTrapezoidalMarks } from './quadratureScene';

/** A half-height panel needs extra room for its ticks and its title. */
const TICK_MARGIN_SHARE = 0.15;
const TITLE_MARGIN_SHARE = 0.36;

function fitView({ state, prepared }: QuadratureProblem): ViewFit {
  const { a, b } = state.values;
  const bounds = prepared
    ? fitIntegrand(prepared.expression, a, b)
    : fitBounds([a, b], [0, ...state.data.ordinates]);
  return addVerticalMargins(bounds, TICK_MARGIN_SHARE, TITLE_MARGIN_SHARE);
}

function listHandles(problem: QuadratureProblem): Handle[] {
  'worklet';
  const { values, data } = problem.state;
  if (data.source === 'formula') {
    return listIntervalHandles(problem);
  }
  return listNodes(values.a, values.b, data.ordinates.length - 1).map((x, index) => ({
    id: String(index),
    label: `Value ${index}`,
    x,
    y: data.ordinates[index],
    color: 'teal',
  }));
}

function moveHandle(problem: QuadratureProblem, move: HandleMove, view: View): QuadratureState {
  'worklet';
  if (problem.state.data.source === 'formula') {
    return moveAlongXAxis(problem, move, view);
  }
  const path = ['data', 'ordinates', Number(move.handleId)];
  return setAtPath(problem.state, path, snapValue(move.y, view.yScale));
}

export const quadrature: Visualizer<QuadratureData, ReferenceIntegral | null> = {
  id: 'quadrature',
  hint: 'Drag the round handles, and compare how the straight lines and the parabolas follow f.',
  detailsLabel: 'Working',
  data: {
    schema: quadratureSchema,
    defaults: { source: 'formula', ordinates: [1, 4, 3, 1.5, 3.5] },
  },
  valueLimits: { n: { min: MIN_INTERVAL_COUNT, max: MAX_INTERVAL_COUNT, isInteger: true } },
  preparedValueKeys: ['a', 'b'],
  prepare: (state) => (state.data.source === 'formula' ? prepareReferenceIntegral(state) : null),
  listControls: listQuadratureControls,
  getReadout: getQuadratureReadout,
  panels: [buildTrapezoidalMarks, buildSimpsonMarks].map((buildMarks, index) => ({
    frame: { left: 0, top: index / 2, width: 1, height: 1 / 2 },
    fitView,
    buildMarks,
    listHandles,
    moveHandle,
  })),
};
