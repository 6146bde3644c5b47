import { z } from 'zod';

import { parseExpression } from '@/math/expression/parseExpression';
import { findAxiomFailure, findIdentity, type AxiomFailure } from '@/math/groups/axioms';
import {
  createCyclicGroup,
  createDihedralGroup,
  createModularTable,
  createProductGroup,
  createUnitGroup,
  type OperationTable,
} from '@/math/groups/operationTables';
import { generateSubgroup, listLeftCosets, type Subgroup } from '@/math/groups/subgroups';
import { InputError } from '@/math/InputError';
import { parseIntegerElements } from '@/math/relations/parseElements';
import { evaluateInteger } from '@/math/relations/parseRelation';
import { listIndices } from '@/math/scalars';
import { formatSubscript } from '@/math/unicodeScripts';

import type { State } from '../../model/state';
import type { Problem } from '../../model/visualizer';

/** A larger table has cells too small to read, so a larger group is drawn as cycles. */
export const MAX_TABLE_ORDER = 12;
export const OPERATION_VARIABLES = ['a', 'b'];

export const cayleySchema = z.object({
  /** A custom operation is `expr` modulo n, on `elements`. */
  family: z.enum(['cyclic', 'units', 'dihedral', 'product', 'custom']),
  moduli: z.string(),
  elements: z.string(),
  /** Names that the group lacks are ignored. */
  generatorNames: z.array(z.string()).max(2),
  generatorCount: z.enum(['one', 'two']),
  picture: z.enum(['table', 'cosets', 'cycles']),
});

export type CayleyData = z.infer<typeof cayleySchema>;

export interface Group extends OperationTable {
  failure: null;
  identity: number;
  generators: number[];
  subgroup: Subgroup;
  cosets: number[][];
}

export interface NonGroup extends OperationTable {
  failure: AxiomFailure;
}

export type Structure = Group | NonGroup;
export type CayleyState = State<CayleyData>;
export type CayleyProblem = Problem<CayleyData, Structure>;

/** Parses the factors of a direct product, such as "2×4" or "Z2 x Z4". */
export function parseModuli(source: string): number[] {
  const factors = source
    .replace(/[Zℤ_]/gi, '')
    .split(/[×x*,]/i)
    .map((factor) => factor.trim());
  const isValid = factors.every((factor) => /^\d{1,3}$/.test(factor) && Number(factor) >= 2);
  if (!isValid || factors.length < 2 || factors.length > 4) {
    throw new InputError('Write two to four factors of 2 or more, as in 2×4');
  }
  return factors.map(Number);
}

export function parseResidues(source: string): number[] {
  return parseIntegerElements(source, MAX_TABLE_ORDER, 0);
}

function createTable({ values: { n }, expr, data }: CayleyState): OperationTable {
  switch (data.family) {
    case 'cyclic':
      return createCyclicGroup(n);
    case 'units':
      return createUnitGroup(n);
    case 'dihedral':
      return createDihedralGroup(n);
    case 'product':
      return createProductGroup(parseModuli(data.moduli));
    case 'custom': {
      const operation = parseExpression(expr, OPERATION_VARIABLES);
      return createModularTable(parseResidues(data.elements), n, (a, b) =>
        evaluateInteger(operation, { a, b }),
      );
    }
  }
}

/** Without a tapped element, uses the first that is not the identity. */
function chooseGenerators(
  { names }: OperationTable,
  identity: number,
  generatorNames: string[],
): number[] {
  const generators = generatorNames
    .map((name) => names.indexOf(name))
    .filter((index) => index !== -1);
  if (generators.length > 0) {
    return generators;
  }
  return [listIndices(names.length).find((element) => element !== identity) ?? identity];
}

export function prepareStructure(state: CayleyState): Structure {
  const table = createTable(state);
  const failure = findAxiomFailure(table.products);
  if (failure) {
    return { ...table, failure };
  }
  const identity = findIdentity(table.products);
  const generators = chooseGenerators(table, identity, state.data.generatorNames);
  const subgroup = generateSubgroup(table.products, identity, generators);
  return {
    ...table,
    failure,
    identity,
    generators,
    subgroup,
    cosets: listLeftCosets(table.products, subgroup),
  };
}

export function formatGroupName({ values: { n }, data }: CayleyState): string {
  const subscript = formatSubscript(n);
  const nameByFamily = {
    cyclic: `Z${subscript}`,
    units: `U(${n})`,
    dihedral: `D${subscript}`,
    product: 'G',
    custom: 'G',
  };
  return nameByFamily[data.family];
}

export function getPicture({ state, prepared }: CayleyProblem): CayleyData['picture'] {
  'worklet';
  if (prepared.failure) {
    return 'table';
  }
  return prepared.products.length > MAX_TABLE_ORDER ? 'cycles' : state.data.picture;
}

export function getOperatorSymbol({ family }: CayleyData): string {
  'worklet';
  return { cyclic: '+', product: '+', units: '×', dihedral: '·', custom: '*' }[family];
}
