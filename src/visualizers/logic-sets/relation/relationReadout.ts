import {
  findIncomparablePair,
  listRelatedPairs,
  PROPERTIES,
  type CounterExample,
  type Pair,
  type Property,
} from '@/math/relations/relationMatrix';
import { formatCount } from '@/study/formatText';

import type { Readout, ReadoutFigure, ReadoutMessage } from '../../model/readout';
import { formatSubset } from '../formatElements';
import {
  formatPairs,
  getCurrentStage,
  getSelectedProperty,
  PROPERTY_LABELS,
  type RelationProblem,
  type Stage,
} from './relationModel';

const MAX_LISTED_PAIRS = 4;

const REASONS_FOR_HOLDING: Record<Property, string> = {
  reflexive: 'Every element has a loop.',
  symmetric: 'No arrow lacks its reverse.',
  antisymmetric: 'No two elements point at each other.',
  transitive: 'No two-step route lacks its shortcut.',
};

function explainCounterExample(
  names: string[],
  { presentPairs, missingPair }: CounterExample,
): string {
  const formatPair = (pair: Pair): string => formatPairs(names, [pair]);
  const presentText = presentPairs.map(formatPair).join(' and ');
  if (!missingPair) {
    return `It has both ${presentText}.`;
  }
  return presentPairs.length === 0
    ? `It lacks ${formatPair(missingPair)}.`
    : `It has ${presentText}, but not ${formatPair(missingPair)}.`;
}

function describeProperty(
  names: string[],
  stage: Stage,
  property: Property,
): Required<ReadoutMessage> {
  const counterExample = stage.counterExamples[property];
  return counterExample
    ? {
        tone: 'warning',
        title: `Not ${property}`,
        detail: explainCounterExample(names, counterExample),
      }
    : { tone: 'success', title: PROPERTY_LABELS[property], detail: REASONS_FOR_HOLDING[property] };
}

function getMessage(problem: RelationProblem): ReadoutMessage | undefined {
  const { names } = problem.prepared;
  const stage = getCurrentStage(problem);
  const property = getSelectedProperty(problem);
  if (property) {
    return describeProperty(names, stage, property);
  }
  if (stage.classes) {
    const detail = stage.classes.map((members) => formatSubset(names, members)).join(' ');
    return { tone: 'success', title: 'Equivalence relation', detail };
  }
  if (!stage.isPartialOrder) {
    return undefined;
  }
  const pair = findIncomparablePair(stage.matrix);
  return pair
    ? {
        tone: 'success',
        title: 'Partial order',
        detail: `${names[pair[0]]} and ${names[pair[1]]} are incomparable.`,
      }
    : { tone: 'success', title: 'Total order', detail: 'Any two elements are comparable.' };
}

function countPairs({ matrix }: Stage): number {
  return listRelatedPairs(matrix).length;
}

function describeStage(names: string[], stage: Stage): string {
  const { operation, pivot, addedPairs } = stage;
  const addedText =
    addedPairs.length > MAX_LISTED_PAIRS
      ? `${addedPairs.length} pairs`
      : formatPairs(names, addedPairs);
  const outcome = addedPairs.length === 0 ? 'None is missing.' : `Add ${addedText}.`;
  if (pivot !== null) {
    return `Every route into ${names[pivot]} and out again needs a shortcut. ${outcome}`;
  }
  if (operation === 'given') {
    return `Start from R, with ${formatCount(countPairs(stage), 'pair')}. A closure adds only the pairs that it must.`;
  }
  return `${operation === 'loops' ? 'Every element needs a loop.' : 'Every arrow needs its reverse.'} ${outcome}`;
}

function listSteps({ state, prepared: { names, stages } }: RelationProblem): string[] {
  const pairCount = formatCount(countPairs(stages[stages.length - 1]), 'pair');
  return [
    ...stages.map((stage) => describeStage(names, stage)),
    `Nothing is missing now, and every new pair was forced, so the ${state.data.closure} closure has ${pairCount}.`,
  ];
}

function listFigures(problem: RelationProblem): ReadoutFigure[] {
  const stage = getCurrentStage(problem);
  const givenCount = countPairs(problem.prepared.stages[0]);
  const givenFigure: ReadoutFigure = {
    label: 'Pairs in R',
    value: String(givenCount),
    color: 'teal',
  };
  if (problem.state.data.closure !== 'none') {
    return [
      givenFigure,
      { label: 'Added', value: String(countPairs(stage) - givenCount), color: 'accent' },
      { label: 'Total', value: String(countPairs(stage)) },
    ];
  }
  const loopCount = stage.matrix.filter((row, index) => row[index]).length;
  return [
    givenFigure,
    stage.classes
      ? { label: 'Classes', value: String(stage.classes.length) }
      : { label: 'Loops', value: `${loopCount} of ${stage.matrix.length}` },
  ];
}

export function getRelationReadout(problem: RelationProblem): Readout {
  const { names } = problem.prepared;
  const stage = getCurrentStage(problem);
  const propertyDetails = PROPERTIES.map((property): ReadoutFigure => {
    const { tone, title, detail } = describeProperty(names, stage, property);
    return { label: title, value: detail, color: tone === 'success' ? 'teal' : 'coral' };
  });
  return {
    figures: listFigures(problem),
    message: getMessage(problem),
    details: [
      ...propertyDetails,
      { label: 'Pairs', value: formatPairs(names, listRelatedPairs(stage.matrix)) || '∅' },
    ],
    steps: problem.state.data.closure === 'none' ? undefined : listSteps(problem),
  };
}
