import { RELATIONS, type Constraint } from '@/math/optimize/linearProgram';
import { formatSubscript } from '@/math/unicodeScripts';

import {
  formatCoefficient,
  formatLinearSum,
  RELATION_SYMBOLS,
} from '../linear-programming/formatProgram';
import type { TableCell, TableControl, TableRow } from '../model/controls';
import { setAtPath, setData, type State } from '../model/state';
import { getSeriesColor } from '../parts/seriesColors';
import type { KktData } from './kktProblem';

const TERMS = ['(x−a)²', '(y−b)²', '(x−a)(y−b)'];
const NEW_CONSTRAINT: Constraint = { coefficients: [1, 0], relation: '>=', limit: 0 };

export function buildObjectiveTable({ data }: State<KktData>): TableControl<KktData> {
  const cells = TERMS.map((term, index): TableCell<KktData> => ({
    kind: 'number',
    label: `Coefficient of ${term}`,
    path: ['data', 'weights', index],
  }));
  return {
    kind: 'table',
    label: `f = ${formatLinearSum(data.weights, TERMS, formatCoefficient)}`,
    collapsedNote: 'minimize',
    columnLabels: TERMS,
    rows: [{ cells }],
  };
}

function buildConstraintRow(state: State<KktData>, rowIndex: number): TableRow<KktData> {
  const { constraints } = state.data;
  const { relation } = constraints[rowIndex];
  const name = `Constraint ${rowIndex + 1}`;
  const path = ['data', 'constraints', rowIndex];
  const nextRelation = RELATIONS[(RELATIONS.indexOf(relation) + 1) % RELATIONS.length];
  return {
    label: `g${formatSubscript(rowIndex + 1)}`,
    color: getSeriesColor(rowIndex),
    cells: [
      { kind: 'number', label: `${name}, coefficient of x`, path: [...path, 'coefficients', 0] },
      { kind: 'number', label: `${name}, coefficient of y`, path: [...path, 'coefficients', 1] },
      {
        kind: 'button',
        label: `${name}, relation`,
        text: RELATION_SYMBOLS[relation],
        apply: () => setAtPath(state, [...path, 'relation'], nextRelation),
      },
      { kind: 'number', label: `${name}, limit`, path: [...path, 'limit'] },
    ],
    remove: {
      label: `Remove constraint ${rowIndex + 1}`,
      apply: () =>
        setData(state, { constraints: constraints.filter((_, index) => index !== rowIndex) }),
    },
  };
}

export function buildConstraintTable(state: State<KktData>): TableControl<KktData> {
  const { constraints } = state.data;
  return {
    kind: 'table',
    label: 'Subject to',
    collapsedNote: constraints.length === 1 ? '1 constraint' : `${constraints.length} constraints`,
    columnLabels: ['x', 'y', '', 'Limit'],
    rows: constraints.map((_, index) => buildConstraintRow(state, index)),
    actions: [
      {
        label: 'Add constraint',
        apply: () => setData(state, { constraints: [...constraints, NEW_CONSTRAINT] }),
      },
    ],
  };
}
