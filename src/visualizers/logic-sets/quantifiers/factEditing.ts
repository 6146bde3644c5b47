import { listDomain } from '@/math/logic/finiteModels';
import { formatTruthValue } from '@/math/logic/formatFormula';

import type { TableCell, TableControl } from '../../model/controls';
import { setData } from '../../model/state';
import { formatFact, listFactCells, type FactCell } from './quantifiersLayout';
import type { QuantifiersData, QuantifiersProblem, QuantifiersState } from './quantifiersModel';

function toggleEntry<Key>(entries: [Key, number][], key: Key, element: number): [Key, number][] {
  const otherEntries = entries.filter((entry) => entry[0] !== key || entry[1] !== element);
  return otherEntries.length < entries.length ? otherEntries : [...entries, [key, element]];
}

export function toggleFact(
  state: QuantifiersState,
  { predicate, elements }: FactCell,
): QuantifiersState {
  const [first, second] = elements;
  return elements.length === 1
    ? setData(state, { members: toggleEntry(state.data.members, predicate, first) })
    : setData(state, { pairs: toggleEntry(state.data.pairs, first, second) });
}

/** The canvas's grid again, with cells large enough for a thumb. None without a predicate. */
export function listFactTables(problem: QuantifiersProblem): TableControl<QuantifiersData>[] {
  const { binaryAtom, domainSize } = problem.prepared;
  const [rowVariable, columnVariable] = binaryAtom?.terms ?? ['x'];
  const facts = listFactCells(problem);
  if (facts.length === 0) {
    return [];
  }
  const factRows = listDomain(domainSize).map((element) =>
    facts.filter(({ row }) => row === element),
  );
  const columnLabels = factRows[0].map(({ predicate, elements }) =>
    elements.length === 1 ? predicate : `${columnVariable}=${elements[1]}`,
  );
  const rows = factRows.map((rowFacts, index) => ({
    label: `${rowVariable}=${index + 1}`,
    cells: rowFacts.map((fact): TableCell<QuantifiersData> => ({
      kind: 'button',
      label: `Switch ${formatFact(fact)}`,
      text: formatTruthValue(fact.isTrue),
      apply: () => toggleFact(problem.state, fact),
    })),
  }));
  const collapsedNote = `${facts.filter(({ isTrue }) => isTrue).length} of ${facts.length} true`;
  return [{ kind: 'table', label: 'Grid', collapsedNote, columnLabels, rows }];
}
