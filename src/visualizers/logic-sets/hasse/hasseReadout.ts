import { reverseOrder } from '@/math/relations/lattices';
import type { Pair } from '@/math/relations/relationMatrix';

import type { Readout, ReadoutFigure, ReadoutMessage, ReadoutTable } from '../../model/readout';
import { formatNames } from '../formatElements';
import { findPairBounds, type HasseDiagram, type HasseProblem } from './hasseModel';

function formatUniqueElement(names: string[], candidates: number[]): string {
  return candidates.length === 1 ? names[candidates[0]] : 'none';
}

function formatComplements({ names, complements }: HasseDiagram, element: number): string {
  const name = names[element];
  // Without brackets, the prime would seem to apply to a subset's last letter only.
  const symbol = /[a-z]{2}/.test(name) ? `(${name})′` : `${name}′`;
  return complements[element].length === 0
    ? `no ${symbol}`
    : `${symbol} = ${formatNames(names, complements[element])}`;
}

/** Returns null if `pair` has both a join and a meet. */
function explainMissingBound(
  { names, order, joins, meets }: HasseDiagram,
  pair: Pair,
): string | null {
  const [first, second] = pair;
  const lacksJoin = joins[first][second] === null;
  if (!lacksJoin && meets[first][second] !== null) {
    return null;
  }
  const { closest } = findPairBounds(lacksJoin ? order : reverseOrder(order), pair);
  const [boundName, side, extreme] = lacksJoin
    ? ['join', 'upper', 'least']
    : ['meet', 'lower', 'greatest'];
  const reason =
    closest.length === 0
      ? `they share no ${side} bound`
      : `none of the ${side} bounds ${formatNames(names, closest)} is ${extreme}`;
  return `${names[first]} and ${names[second]} have no ${boundName}: ${reason}.`;
}

function getMessage(diagram: HasseDiagram): ReadoutMessage {
  const { names, complements, counterExample, nonDistributiveTriple, selectedPair } = diagram;
  if (counterExample) {
    const detail =
      explainMissingBound(diagram, selectedPair) ?? explainMissingBound(diagram, counterExample);
    return { tone: 'warning', title: 'Not a lattice', detail: detail ?? undefined };
  }
  if (nonDistributiveTriple) {
    const [a, b, c] = nonDistributiveTriple.map((element) => names[element]);
    return {
      tone: 'info',
      title: 'Lattice, not distributive',
      detail: `${a} ∧ (${b} ∨ ${c}) ≠ (${a} ∧ ${b}) ∨ (${a} ∧ ${c})`,
    };
  }
  return complements.every((elements) => elements.length > 0)
    ? { tone: 'success', title: 'Boolean lattice', detail: 'Distributive and complemented.' }
    : { tone: 'success', title: 'Distributive lattice', detail: 'Not complemented.' };
}

function listDetails({
  names,
  covers,
  counts,
  complements,
  minimalElements,
  maximalElements,
}: HasseDiagram): ReadoutFigure[] {
  const uncomplemented = complements.filter((elements) => elements.length === 0);
  return [
    { label: 'Elements', value: String(names.length) },
    { label: 'Edges', value: String(covers.length) },
    { label: 'Minimal', value: formatNames(names, minimalElements) },
    { label: 'Least', value: formatUniqueElement(names, minimalElements) },
    { label: 'Maximal', value: formatNames(names, maximalElements) },
    { label: 'Greatest', value: formatUniqueElement(names, maximalElements) },
    { label: 'Elements with no complement', value: String(uncomplemented.length) },
    {
      label: 'Total orders that contain it',
      value: String(counts?.linearExtensionCount ?? 'too many to count'),
    },
    {
      label: 'Subsets closed downwards',
      value: String(counts?.downSetCount ?? 'too many to count'),
    },
  ];
}

function listComplementTables({ names, complements }: HasseDiagram): ReadoutTable[] {
  if (complements.every((elements) => elements.length === 0)) {
    return [];
  }
  const rows = names.map((name, element) => [name, formatNames(names, complements[element])]);
  return [{ title: 'Complements', columnLabels: ['Element', 'Complement'], rows }];
}

export function getHasseReadout({ prepared }: HasseProblem): Readout {
  const { names, selectedPair, upperBounds, lowerBounds } = prepared;
  return {
    figures: [
      { label: 'Meet', value: formatUniqueElement(names, lowerBounds.closest), color: 'accent' },
      { label: 'Join', value: formatUniqueElement(names, upperBounds.closest), color: 'teal' },
      {
        label: 'Complement',
        value: formatComplements(prepared, selectedPair[1]),
        color: 'yellow',
      },
    ],
    message: getMessage(prepared),
    details: listDetails(prepared),
    tables: listComplementTables(prepared),
  };
}
