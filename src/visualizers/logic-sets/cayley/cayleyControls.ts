import { MAX_GROUP_ORDER } from '@/math/groups/operationTables';
import { InputError } from '@/math/InputError';
import { expandProgressions } from '@/math/relations/parseElements';
import { formatSubscript } from '@/math/unicodeScripts';

import type { ChoiceControl, Control } from '../../model/controls';
import { clearStep, setData, setValues } from '../../model/state';
import { buildChoiceControl, buildExpressionControl } from '../../parts/controlBuilders';
import { buildExampleControl, type Example } from '../../parts/exampleControl';
import { buildElementTable } from '../elementTable';
import { formatSet } from '../formatElements';
import { buildSymbolControl, INTEGER_LIST_KEY_ROWS } from '../symbolControl';
import {
  getPicture,
  MAX_TABLE_ORDER,
  OPERATION_VARIABLES,
  parseModuli,
  parseResidues,
  type CayleyData,
  type CayleyProblem,
  type CayleyState,
} from './cayleyModel';

type Family = CayleyData['family'];

/** A value of n from another family could exceed the size limit, so each family has its own. */
const FAMILY_DEFAULTS: Record<Family, { n: number; generatorName: string }> = {
  cyclic: { n: 9, generatorName: '3' },
  units: { n: 15, generatorName: '2' },
  dihedral: { n: 4, generatorName: 'r' },
  product: { n: 9, generatorName: '(1,1)' },
  custom: { n: 10, generatorName: '4' },
};

const EXAMPLES: Example<CayleyData>[] = [
  {
    label: 'Clock',
    values: { n: 12 },
    data: { family: 'cyclic', generatorNames: ['3'], picture: 'cycles' },
  },
  { label: 'Triangle', values: { n: 3 }, data: { family: 'dihedral', generatorNames: ['r'] } },
  { label: 'Klein four', data: { family: 'product', moduli: '2×2', generatorNames: ['(0,1)'] } },
  {
    label: 'Subtraction',
    expr: 'a−b',
    values: { n: 5 },
    data: { family: 'custom', elements: '0…4' },
  },
];

function buildFamilyControl(state: CayleyState): ChoiceControl<CayleyData> {
  const labels = { cyclic: 'Zₙ', units: 'U(n)', dihedral: 'Dₙ', product: 'Product', custom: 'Own' };
  function selectFamily(family: Family): CayleyState {
    const { n, generatorName } = FAMILY_DEFAULTS[family];
    return setData(setValues(state, { n }), { family, generatorNames: [generatorName] });
  }
  return {
    ...buildChoiceControl(state, 'family', 'Group', labels),
    select: (value) => (value === state.data.family ? state : selectFamily(value as Family)),
  };
}

function listDefinitionControls(state: CayleyState): Control<CayleyData>[] {
  const slider = { kind: 'param', key: 'n', color: 'blue' } as const;
  switch (state.data.family) {
    case 'dihedral':
      return [{ ...slider, max: MAX_GROUP_ORDER / 2 }];
    case 'product':
      return [
        buildSymbolControl(state, {
          label: 'G',
          path: ['data', 'moduli'],
          keyRows: ['789', '456', '123', '0×'],
          interpret: (text) =>
            parseModuli(text)
              .map((modulus) => `Z${formatSubscript(modulus)}`)
              .join(' × '),
        }),
      ];
    case 'custom':
      return [
        buildSymbolControl(state, {
          label: 'Set',
          path: ['data', 'elements'],
          keyRows: INTEGER_LIST_KEY_ROWS,
          normalize: expandProgressions,
          interpret: (text) => formatSet(parseResidues(text)),
        }),
        buildExpressionControl(state, { label: 'a * b', variables: OPERATION_VARIABLES }),
        { ...slider, label: 'Modulo' },
      ];
    default:
      return [slider];
  }
}

function buildPictureControl(problem: CayleyProblem): ChoiceControl<CayleyData> {
  const control = buildChoiceControl(problem.state, 'picture', 'Picture', {
    table: 'Table',
    cosets: 'By coset',
    cycles: 'Cycles',
  });
  function selectPicture(picture: string): CayleyState {
    if (picture !== 'cycles' && problem.prepared.products.length > MAX_TABLE_ORDER) {
      throw new InputError(`The table fits groups of up to ${MAX_TABLE_ORDER} elements`);
    }
    return control.select(picture);
  }
  return { ...control, selected: getPicture(problem), select: selectPicture };
}

function buildGeneratorCountControl(state: CayleyState): ChoiceControl<CayleyData> {
  const latestOnly = setData(state, { generatorNames: state.data.generatorNames.slice(-1) });
  return buildChoiceControl(latestOnly, 'generatorCount', 'Generators of H', {
    one: 'One generator',
    two: 'Two generators',
  });
}

export function selectGenerator({ state, prepared }: CayleyProblem, name: string): CayleyState {
  if (prepared.failure) {
    return state;
  }
  const latestName = prepared.names[prepared.generators[prepared.generators.length - 1]];
  const keepsLatest = state.data.generatorCount === 'two' && latestName !== name;
  return setData(clearStep(state), { generatorNames: keepsLatest ? [latestName, name] : [name] });
}

function listSubgroupControls(problem: CayleyProblem): Control<CayleyData>[] {
  const { state, prepared } = problem;
  if (prepared.failure) {
    return [];
  }
  return [
    buildPictureControl(problem),
    buildGeneratorCountControl(state),
    buildElementTable({
      label: 'Generate H from',
      names: prepared.names,
      selectedIndices: prepared.generators,
      select: (name) => selectGenerator(problem, name),
    }),
  ];
}

export function listCayleyControls(problem: CayleyProblem): Control<CayleyData>[] {
  const { state } = problem;
  return [
    buildFamilyControl(state),
    ...listDefinitionControls(state),
    ...listSubgroupControls(problem),
    buildExampleControl(state, EXAMPLES),
  ];
}
