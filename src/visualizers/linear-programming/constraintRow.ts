import { RELATIONS, type Constraint } from '@/math/optimize/linearProgram';
import { removeItemAt } from '@/math/removeItemAt';

import type { TableCell, TableRow } from '../model/controls';
import { setAtPath, type State } from '../model/state';
import { getSeriesColor } from '../parts/seriesColors';
import { RELATION_SYMBOLS } from './formatProgram';

export function buildConstraintRow<Data extends { constraints: Constraint[] }>(
  state: State<Data>,
  names: string[],
  rowIndex: number,
  label: string,
): TableRow<Data> {
  const { constraints } = state.data;
  const { relation } = constraints[rowIndex];
  const rowName = `Constraint ${rowIndex + 1}`;
  const path = ['data', 'constraints', rowIndex];
  const nextRelation = RELATIONS[(RELATIONS.indexOf(relation) + 1) % RELATIONS.length];
  return {
    label,
    color: getSeriesColor(rowIndex),
    cells: [
      ...names.map((name, index): TableCell<Data> => ({
        kind: 'number',
        label: `${rowName}, coefficient of ${name}`,
        path: [...path, 'coefficients', index],
      })),
      {
        kind: 'button',
        label: `${rowName}, relation`,
        text: RELATION_SYMBOLS[relation],
        apply: () => setAtPath(state, [...path, 'relation'], nextRelation),
      },
      { kind: 'number', label: `${rowName}, limit`, path: [...path, 'limit'] },
    ],
    remove: {
      label: `Remove constraint ${rowIndex + 1}`,
      apply: () => setAtPath(state, ['data', 'constraints'], removeItemAt(constraints, rowIndex)),
    },
  };
}
