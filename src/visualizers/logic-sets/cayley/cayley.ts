import type { Handle, Mark } from '../../model/marks';
import type { Readout } from '../../model/readout';
import type { View } from '../../model/view';
import type { CanvasTap, Visualizer } from '../../model/visualizer';
import { getAxiomReadout } from './axiomReadout';
import { listCayleyControls, selectGenerator } from './cayleyControls';
import {
  cayleySchema,
  formatGroupName,
  getOperatorSymbol,
  getPicture,
  prepareStructure,
  type CayleyData,
  type CayleyProblem,
  type CayleyState,
  type Structure,
} from './cayleyModel';
import { buildCycleMarks, layOutRings } from './cycleScene';
import { getGroupReadout } from './groupReadout';
import { buildTableMarks, findTableElement, listHeaderPoints } from './tableScene';

const DEFAULTS: CayleyData = {
  family: 'cyclic',
  moduli: '2×4',
  elements: '2,4,6,8',
  generatorNames: ['3'],
  generatorCount: 'one',
  picture: 'cosets',
};

function buildMarks(problem: CayleyProblem, view: View): Mark[] {
  'worklet';
  const { state, prepared } = problem;
  return !prepared.failure && getPicture(problem) === 'cycles'
    ? buildCycleMarks(state, prepared, view)
    : buildTableMarks(problem, view);
}

function listHandles(problem: CayleyProblem, view: View): Handle[] {
  'worklet';
  const { names, failure } = problem.prepared;
  if (failure) {
    return [];
  }
  const points =
    getPicture(problem) === 'cycles'
      ? layOutRings(problem.state, names.length, view).points
      : listHeaderPoints(problem, view);
  return names.map((name, element) => ({
    id: name,
    label: `Generate a subgroup from ${name}`,
    ...points[element],
    isTapOnly: true,
  }));
}

function findTappedName(problem: CayleyProblem, tap: CanvasTap, view: View): string | null {
  if (getPicture(problem) === 'cycles') {
    return tap.handleId;
  }
  const element = findTableElement(problem, view, tap);
  return element === null ? null : problem.prepared.names[element];
}

function handleTap(problem: CayleyProblem, tap: CanvasTap, view: View): CayleyState {
  const tappedName = findTappedName(problem, tap, view);
  return tappedName === null ? problem.state : selectGenerator(problem, tappedName);
}

function getReadout({ state, prepared }: CayleyProblem): Readout {
  const symbol = getOperatorSymbol(state.data);
  return prepared.failure
    ? getAxiomReadout(prepared, symbol)
    : getGroupReadout(prepared, formatGroupName(state), symbol);
}

export const cayley: Visualizer<CayleyData, Structure> = {
  id: 'cayley',
  hint: 'Tap any element to colour the subgroup H that it generates, and each coset of H.',
  detailsLabel: 'Orders',
  data: { schema: cayleySchema, defaults: DEFAULTS },
  valueLimits: { n: { min: 2, max: 1000, isInteger: true } },
  preparedValueKeys: ['n'],
  prepare: prepareStructure,
  listControls: listCayleyControls,
  getReadout,
  panels: [{ buildMarks, listHandles, handleTap }],
};
