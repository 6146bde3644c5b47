import { removeItemAt } from '@/math/removeItemAt';
import { listIndexedNames } from '@/math/unicodeScripts';

import type { TableCell, TableControl, TableRow } from '../../model/controls';
import { setData, type State } from '../../model/state';
import { listCostFields } from '../cost-table/costTable';
import type { TransportationData } from './prepareTransportation';
import { ROUTE_LETTERS } from './transportStep';

type TransportationState = State<TransportationData>;

const NEW_COST = 5;
const NEW_QUANTITY = 10;

function addSource(state: TransportationState): TransportationState {
  const { costs, supply, demand } = state.data;
  return setData(state, {
    costs: [...costs, demand.map(() => NEW_COST)],
    supply: [...supply, NEW_QUANTITY],
  });
}

function addDestination(state: TransportationState): TransportationState {
  const { costs, demand } = state.data;
  return setData(state, {
    costs: costs.map((row) => [...row, NEW_COST]),
    demand: [...demand, NEW_QUANTITY],
  });
}

function removeLastDestination(state: TransportationState): TransportationState {
  const { costs, demand } = state.data;
  return setData(state, {
    costs: costs.map((row) => row.slice(0, -1)),
    demand: demand.slice(0, -1),
  });
}

export function buildTransportationTable(
  state: TransportationState,
): TableControl<TransportationData> {
  const { costs, supply, demand } = state.data;
  const destinations = listIndexedNames(ROUTE_LETTERS.column, demand.length);
  const sources = listIndexedNames(ROUTE_LETTERS.row, supply.length);
  const sourceRows = sources.map((name, row): TableRow<TransportationData> => ({
    label: name,
    cells: [
      ...listCostFields<TransportationData>(state.data, ROUTE_LETTERS, row),
      { kind: 'number', label: `Supply of ${name}`, path: ['data', 'supply', row] },
    ],
    remove: {
      label: `Remove ${name}`,
      apply: () =>
        setData(state, { costs: removeItemAt(costs, row), supply: removeItemAt(supply, row) }),
    },
  }));
  const demandCells = destinations.map((name, column): TableCell<TransportationData> => ({
    kind: 'number',
    label: `Demand of ${name}`,
    path: ['data', 'demand', column],
  }));
  return {
    kind: 'table',
    label: 'Costs, supply and demand',
    collapsedNote: `${supply.length}×${demand.length}`,
    columnLabels: [...destinations, 'Has'],
    rows: [...sourceRows, { label: 'Needs', cells: demandCells }],
    actions: [
      { label: 'Add source', apply: () => addSource(state) },
      { label: 'Add destination', apply: () => addDestination(state) },
      {
        label: `Remove ${destinations[demand.length - 1]}`,
        apply: () => removeLastDestination(state),
      },
    ],
  };
}
