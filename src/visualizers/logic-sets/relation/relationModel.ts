import { z } from 'zod';

import { addLoops, addPathsThrough, addReversePairs } from '@/math/relations/closures';
import { parseElements } from '@/math/relations/parseElements';
import {
  createRelationFromPairs,
  createRelationFromRule,
  parsePairs,
  parseRule,
  type NamedPair,
} from '@/math/relations/parseRelation';
import {
  findCounterExamples,
  listEquivalenceClasses,
  listRelatedPairs,
  PROPERTIES,
  type CounterExamples,
  type Pair,
  type Property,
  type RelationMatrix,
} from '@/math/relations/relationMatrix';

import { getStepIndex, type State } from '../../model/state';
import type { Problem } from '../../model/visualizer';

export const MAX_ELEMENT_COUNT = 12;

export const PROPERTY_LABELS: Record<Property, string> = {
  reflexive: 'Reflexive',
  symmetric: 'Symmetric',
  antisymmetric: 'Antisymmetric',
  transitive: 'Transitive',
};

export const relationSchema = z.object({
  elements: z.string(),
  /** A rule is held in `expr`. */
  source: z.enum(['pairs', 'rule']),
  pairs: z.string(),
  closure: z.enum(['none', 'reflexive', 'symmetric', 'transitive', 'equivalence']),
  selectedProperty: z.enum(PROPERTIES).nullable(),
});

export type RelationData = z.infer<typeof relationSchema>;

/** The relation after one step of a closure. The first stage is the relation as given. */
export interface Stage {
  operation: 'given' | 'loops' | 'reverses' | 'paths';
  /** The intermediate element of a "paths" stage. */
  pivot: number | null;
  matrix: RelationMatrix;
  addedPairs: Pair[];
  counterExamples: CounterExamples;
  /** Null unless this is an equivalence relation. */
  classes: number[][] | null;
  isPartialOrder: boolean;
}

export interface PreparedRelation {
  names: string[];
  stages: Stage[];
}

export type RelationState = State<RelationData>;
export type RelationProblem = Problem<RelationData, PreparedRelation>;

function createStage(
  operation: Stage['operation'],
  matrix: RelationMatrix,
  previous: RelationMatrix,
): Stage {
  const counterExamples = findCounterExamples(matrix);
  const isPreorder = !counterExamples.reflexive && !counterExamples.transitive;
  return {
    operation,
    pivot: null,
    matrix,
    addedPairs: listRelatedPairs(matrix).filter(([from, to]) => !previous[from][to]),
    counterExamples,
    classes: isPreorder && !counterExamples.symmetric ? listEquivalenceClasses(matrix) : null,
    isPartialOrder: isPreorder && !counterExamples.antisymmetric,
  };
}

function listStages(given: RelationMatrix, closure: RelationData['closure']): Stage[] {
  const stages = [createStage('given', given, given)];
  const getLastMatrix = (): RelationMatrix => stages[stages.length - 1].matrix;
  const isRequired = (property: Property): boolean =>
    closure === property || closure === 'equivalence';
  if (isRequired('reflexive')) {
    stages.push(createStage('loops', addLoops(given), given));
  }
  if (isRequired('symmetric')) {
    stages.push(createStage('reverses', addReversePairs(getLastMatrix()), getLastMatrix()));
  }
  if (isRequired('transitive')) {
    given.forEach((_, pivot) => {
      const previous = getLastMatrix();
      stages.push({ ...createStage('paths', addPathsThrough(previous, pivot), previous), pivot });
    });
  }
  return stages;
}

export function prepareRelation({ expr, data }: RelationState): PreparedRelation {
  const names = parseElements(data.elements, MAX_ELEMENT_COUNT);
  const given =
    data.source === 'rule'
      ? createRelationFromRule(names, parseRule(expr))
      : createRelationFromPairs(names, parsePairs(data.pairs));
  return { names, stages: listStages(given, data.closure) };
}

/** One summary step follows the last stage. It shows the result with nothing highlighted. */
export function getCurrentStage({ state, prepared: { stages } }: RelationProblem): Stage {
  'worklet';
  const stepIndex = getStepIndex(state, stages.length + 1);
  return stages[stepIndex] ?? { ...stages[stages.length - 1], pivot: null, addedPairs: [] };
}

/** Without a tap, selects a property whose failure rules out both an order and an equivalence. */
export function getSelectedProperty(problem: RelationProblem): Property | null {
  'worklet';
  const { selectedProperty, closure } = problem.state.data;
  if (selectedProperty !== null || closure !== 'none') {
    return selectedProperty;
  }
  const { counterExamples } = getCurrentStage(problem);
  const candidates: Property[] = ['transitive', 'reflexive'];
  return candidates.find((property) => counterExamples[property] !== null) ?? null;
}

export function formatNamedPairs(pairs: NamedPair[]): string {
  return pairs.map(([from, to]) => `(${from},${to})`).join(', ');
}

export function formatPairs(names: string[], pairs: Pair[]): string {
  return formatNamedPairs(pairs.map(([from, to]) => [names[from], names[to]]));
}
