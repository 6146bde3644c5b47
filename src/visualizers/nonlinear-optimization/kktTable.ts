import type { Constraint } from '@/math/optimize/linearProgram';
import { formatIndexedName } from '@/math/unicodeScripts';
import { formatCount } from '@/study/formatText';

import { buildConstraintRow } from '../linear-programming/constraintRow';
import { formatCoefficient, PLANE_VARIABLE_NAMES } from '../linear-programming/formatProgram';
import type { TableCell, TableControl } from '../model/controls';
import { setData, type State } from '../model/state';
import { formatLinearSum } from '../parts/formatSum';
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

export function buildConstraintTable(state: State<KktData>): TableControl<KktData> {
  const { constraints } = state.data;
  return {
    kind: 'table',
    label: 'Subject to',
    collapsedNote: formatCount(constraints.length, 'constraint'),
    columnLabels: [...PLANE_VARIABLE_NAMES, '', 'Limit'],
    rows: constraints.map((_, index) =>
      buildConstraintRow(state, PLANE_VARIABLE_NAMES, index, formatIndexedName('g', index)),
    ),
    actions: [
      {
        label: 'Add constraint',
        apply: () => setData(state, { constraints: [...constraints, NEW_CONSTRAINT] }),
      },
    ],
  };
}
