import { findNonNormalizingElement, listElementOrders } from '@/math/groups/subgroups';
import { listIndexPairs } from '@/math/relations/relationMatrix';
import { listIndices } from '@/math/scalars';
import { formatCount } from '@/study/formatText';

import type { Readout, ReadoutFigure, ReadoutMessage, ReadoutTable } from '../../model/readout';
import { formatYesNo } from '../../parts/readoutValues';
import { formatNames, formatSubset } from '../formatElements';
import type { Group } from './cayleyModel';

function formatCosetName(
  { names, identity }: Group,
  [representative]: number[],
  symbol: string,
): string {
  return representative === identity ? 'H' : `${names[representative]} ${symbol} H`;
}

function listSteps(group: Group, symbol: string): string[] {
  const { names, products, identity, generators, subgroup, cosets } = group;
  const { elements, factorPairs } = subgroup;
  const formatProduct = (left: number, right: number): string =>
    `${names[left]} ${symbol} ${names[right]} = ${names[products[left][right]]}`;
  const closingReason =
    generators.length === 1
      ? `${formatProduct(elements[elements.length - 1], generators[0])} is the identity again, so ${names[generators[0]]} has order ${elements.length}.`
      : 'Neither generator leads anywhere new, so H is closed.';
  return [
    `Every subgroup holds the identity, so H starts with ${names[identity]}.`,
    ...factorPairs.map(
      ([left, right]) => `H must be closed, so it also holds ${formatProduct(left, right)}.`,
    ),
    `${closingReason} H has ${formatCount(elements.length, 'element')}.`,
    ...cosets
      .slice(1)
      .map(
        (coset) =>
          `${names[coset[0]]} is in no coset yet, so it starts one: ${formatCosetName(group, coset, symbol)} = ${formatSubset(names, coset)}.`,
      ),
    `Lagrange’s theorem: cosets of equal size fill the group, so ${cosets.length} × ${elements.length} = ${names.length}.`,
  ];
}

function getMessage(
  { names, products, generators, subgroup, cosets }: Group,
  symbol: string,
): ReadoutMessage {
  if (cosets.length === 1) {
    const generatorText = generators.map((generator) => names[generator]).join(' and ');
    return generators.length === 1
      ? {
          tone: 'success',
          title: 'Generator',
          detail: `${generatorText} fills the group, so it is cyclic.`,
        }
      : { tone: 'success', title: 'Whole group', detail: `${generatorText} generate everything.` };
  }
  const element = findNonNormalizingElement(products, subgroup);
  const subgroupText = `H = ${formatSubset(names, subgroup.elements)}`;
  if (element === null) {
    return { tone: 'info', title: 'Subgroup', detail: subgroupText };
  }
  const name = names[element];
  return {
    tone: 'warning',
    title: 'Not normal',
    detail: `${subgroupText}, and ${name} ${symbol} H ≠ H ${symbol} ${name}.`,
  };
}

function listDetails({ names, products, identity }: Group, orders: number[]): ReadoutFigure[] {
  const groupOrder = names.length;
  const commutingPairs = listIndexPairs(groupOrder).filter(
    ([a, b]) => products[a][b] === products[b][a],
  );
  const singleGenerators = listIndices(groupOrder).filter(
    (element) => orders[element] === groupOrder,
  );
  return [
    { label: 'Identity', value: names[identity] },
    { label: 'Abelian', value: formatYesNo(commutingPairs.length === groupOrder ** 2) },
    { label: 'Cyclic', value: formatYesNo(singleGenerators.length > 0) },
    { label: 'Generators', value: formatNames(names, singleGenerators) },
    { label: 'Self-inverse elements', value: String(orders.filter((order) => order <= 2).length) },
    { label: 'Ordered pairs that commute', value: String(commutingPairs.length) },
  ];
}

function listTables(group: Group, orders: number[], symbol: string): ReadoutTable[] {
  const { names, products, identity, generators, cosets } = group;
  return [
    {
      title: 'Left cosets',
      rows: cosets.map((coset) => [
        formatCosetName(group, coset, symbol),
        formatSubset(names, coset),
      ]),
    },
    {
      title: 'Elements',
      columnLabels: ['Element', 'Order', 'Inverse'],
      rows: names.map((name, element) => [
        name,
        String(orders[element]),
        names[products[element].indexOf(identity)],
      ]),
      highlightedRows: generators,
    },
  ];
}

export function getGroupReadout(group: Group, groupName: string, symbol: string): Readout {
  const { names, products, identity, generators, subgroup, cosets } = group;
  const orders = listElementOrders(products, identity);
  return {
    figures: [
      {
        label: `Order of ${generators.length === 1 ? names[generators[0]] : 'H'}`,
        value: String(subgroup.elements.length),
        color: 'teal',
      },
      { label: 'Cosets', value: String(cosets.length), color: 'accent' },
      { label: `Order of ${groupName}`, value: String(names.length) },
    ],
    message: getMessage(group, symbol),
    details: listDetails(group, orders),
    tables: listTables(group, orders, symbol),
    steps: listSteps(group, symbol),
  };
}
