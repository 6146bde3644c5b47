import { formatExpression } from '@/math/expression/formatExpression';
import { expandProgressions, parseElements } from '@/math/relations/parseElements';
import { parsePairs, parseRule } from '@/math/relations/parseRelation';
import { listRelatedPairs, type Pair } from '@/math/relations/relationMatrix';

import type { Control, TableControl, TextControl } from '../../model/controls';
import { clearStep, setAtPath, setData } from '../../model/state';
import { buildChoiceControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { formatSet } from '../formatElements';
import { buildSymbolControl } from '../symbolControl';
import {
  formatNamedPairs,
  formatPairs,
  MAX_ELEMENT_COUNT,
  type RelationData,
  type RelationProblem,
  type RelationState,
} from './relationModel';

const MAX_SHOWN_PAIRS = 8;

const EXAMPLES: Example<RelationData>[] = [
  { label: 'Divides', expr: 'x|y', data: { elements: '1…6' } },
  { label: 'Same remainder', expr: '3|x−y', data: { elements: '1…7' } },
  { label: 'Less than', expr: 'x<y', data: { elements: '1…5' } },
  { label: 'At most 1 apart', expr: '|x−y|≤1', data: { elements: '1…5' } },
  { label: 'Empty', data: { source: 'pairs', pairs: '' } },
];

function interpretPairs(text: string): string {
  const pairs = parsePairs(text);
  const shownText = formatNamedPairs(pairs.slice(0, MAX_SHOWN_PAIRS)) || '∅';
  return pairs.length > MAX_SHOWN_PAIRS
    ? `${shownText} and ${pairs.length - MAX_SHOWN_PAIRS} more`
    : shownText;
}

function interpretRule(text: string): string {
  const { left, symbol, right } = parseRule(text);
  return `${formatExpression(left)} ${symbol === '|' ? 'divides' : symbol} ${formatExpression(right)}`;
}

/** Removing an element also removes its pairs. */
function setElements(state: RelationState, elements: string): RelationState {
  const names = parseElements(elements, MAX_ELEMENT_COUNT);
  const pairs = parsePairs(state.data.pairs).filter((pair) =>
    pair.every((name) => names.includes(name)),
  );
  return setData(state, { elements, pairs: formatNamedPairs(pairs) });
}

function buildDefinitionControl(state: RelationState): TextControl<RelationData> {
  if (state.data.source === 'rule') {
    return buildSymbolControl(state, {
      label: 'xRy if',
      color: 'teal',
      path: ['expr'],
      keyRows: ['789xy|', '456+−²', '123=≠×', '0<≤>≥^'],
      interpret: interpretRule,
    });
  }
  return buildSymbolControl(state, {
    label: 'R',
    color: 'teal',
    path: ['data', 'pairs'],
    keyRows: ['789abc', '456def', '1230−,'],
    interpret: interpretPairs,
  });
}

export function togglePair({ state, prepared }: RelationProblem, [from, to]: Pair): RelationState {
  const given = prepared.stages[0].matrix;
  const matrix = setAtPath(given, [from, to], !given[from][to]);
  const pairs = formatPairs(prepared.names, listRelatedPairs(matrix));
  return setData(clearStep(state), { source: 'pairs', pairs });
}

/** The canvas's matrix again, with cells large enough for a thumb. */
function buildMatrixTable(problem: RelationProblem): TableControl<RelationData> {
  const { names, stages } = problem.prepared;
  return {
    kind: 'table',
    label: 'Matrix',
    collapsedNote: `${names.length}×${names.length}`,
    columnLabels: names,
    rows: stages[0].matrix.map((row, from) => ({
      label: names[from],
      cells: row.map((isRelated, to) => ({
        kind: 'button',
        label: `Row ${names[from]}, column ${names[to]}`,
        text: isRelated ? '1' : '0',
        apply: () => togglePair(problem, [from, to]),
      })),
    })),
  };
}

export function listRelationControls(problem: RelationProblem): Control<RelationData>[] {
  const { state } = problem;
  const elementsControl = buildSymbolControl(state, {
    label: 'Set',
    path: ['data', 'elements'],
    keyRows: ['789abc', '456def', '1230−…,'],
    normalize: expandProgressions,
    interpret: (text) => formatSet(parseElements(text, MAX_ELEMENT_COUNT)),
  });
  return [
    buildDefinitionControl(state),
    { ...elementsControl, apply: (text) => setElements(state, expandProgressions(text)) },
    buildMatrixTable(problem),
    buildChoiceControl(state, 'source', 'How R is given', { pairs: 'List of pairs', rule: 'Rule' }),
    buildChoiceControl(setData(state, { selectedProperty: null }), 'closure', 'Closure', {
      none: 'No closure',
      reflexive: 'Reflexive',
      symmetric: 'Symmetric',
      transitive: 'Transitive',
      equivalence: 'Equivalence',
    }),
    buildExampleControl(
      setData(state, { source: 'rule', closure: 'none', selectedProperty: null }),
      EXAMPLES,
    ),
  ];
}
