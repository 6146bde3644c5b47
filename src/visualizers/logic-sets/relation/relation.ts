import { PROPERTIES } from '@/math/relations/relationMatrix';

import { setData } from '../../model/state';
import type { View } from '../../model/view';
import type { CanvasTap, Visualizer } from '../../model/visualizer';
import { findCell } from '../../parts/gridLayout';
import { listRelationControls, togglePair } from './relationControls';
import { layOutRelation } from './relationLayout';
import {
  prepareRelation,
  relationSchema,
  type PreparedRelation,
  type RelationData,
  type RelationProblem,
  type RelationState,
} from './relationModel';
import { getRelationReadout } from './relationReadout';
import { buildRelationMarks, listRelationHandles } from './relationScene';

const DEFAULTS: RelationData = {
  elements: '1…4',
  source: 'pairs',
  pairs: '(1,1), (1,2), (2,2), (2,3), (3,3), (4,3), (4,4)',
  closure: 'none',
  selectedProperty: null,
};

function handleTap(problem: RelationProblem, tap: CanvasTap, view: View): RelationState {
  const { state, prepared } = problem;
  const layout = layOutRelation(prepared.names.length, view);
  const badge = findCell(layout.badges, tap);
  if (badge) {
    const property = PROPERTIES[badge.column];
    return setData(state, {
      selectedProperty: property === state.data.selectedProperty ? null : property,
    });
  }
  const cell = findCell(layout.matrix, tap);
  const isBodyCell = cell !== null && cell.row > 0 && cell.column > 0;
  return isBodyCell ? togglePair(problem, [cell.row - 1, cell.column - 1]) : state;
}

export const relation: Visualizer<RelationData, PreparedRelation> = {
  id: 'relation',
  hint: 'Tap a cell to add or remove the arrow from its row to its column. Tap a property to see why it holds or fails.',
  detailsLabel: 'Reasons',
  data: { schema: relationSchema, defaults: DEFAULTS },
  prepare: prepareRelation,
  listControls: listRelationControls,
  getReadout: getRelationReadout,
  panels: [{ buildMarks: buildRelationMarks, listHandles: listRelationHandles, handleTap }],
};
