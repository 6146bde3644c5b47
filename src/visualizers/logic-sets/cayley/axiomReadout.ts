import { findIdentity, type AxiomFailure } from '@/math/groups/axioms';

import type { Readout, ReadoutFigure } from '../../model/readout';
import type { NonGroup } from './cayleyModel';

interface AxiomText {
  axiom: AxiomFailure['axiom'];
  label: string;
  failureTitle: string;
  /** The step's sentence where the axiom holds. */
  confirmation: string;
}

const AXIOM_TEXTS: AxiomText[] = [
  {
    axiom: 'closure',
    label: 'Closure',
    failureTitle: 'Not closed',
    confirmation: 'Every entry of the table is in the set, so the operation is closed.',
  },
  {
    axiom: 'associativity',
    label: 'Associativity',
    failureTitle: 'Not associative',
    confirmation: 'Moving the brackets changes no product of three, so this is a semigroup.',
  },
  {
    axiom: 'identity',
    label: 'Identity',
    failureTitle: 'Only a semigroup',
    confirmation:
      'One element’s row and column repeat the headers. It is the identity, so this is a monoid.',
  },
  {
    axiom: 'inverses',
    label: 'Inverses',
    failureTitle: 'Monoid, not a group',
    confirmation: 'Every row contains the identity, so this is a group.',
  },
];

function explainFailure({ names, products, failure }: NonGroup, symbol: string): string {
  const [first, second, third] = failure.elements;
  const [a, b, c] = failure.elements.map((element) => names[element]);
  switch (failure.axiom) {
    case 'closure':
      return `${a} ${symbol} ${b} = ${names[products[first][second]]} is outside the set.`;
    case 'associativity': {
      const leftFirst = names[products[products[first][second]][third]];
      const rightFirst = names[products[first][products[second][third]]];
      return `(${a} ${symbol} ${b}) ${symbol} ${c} = ${leftFirst}, but ${a} ${symbol} (${b} ${symbol} ${c}) = ${rightFirst}.`;
    }
    case 'identity':
      return 'No element leaves every element unchanged from both sides.';
    case 'inverses':
      return `${a} has no inverse: its row lacks the identity, ${names[findIdentity(products)]}.`;
  }
}

export function getAxiomReadout(structure: NonGroup, symbol: string): Readout {
  const { names, products, failure } = structure;
  const failedIndex = AXIOM_TEXTS.findIndex(({ axiom }) => axiom === failure.axiom);
  const { label, failureTitle } = AXIOM_TEXTS[failedIndex];
  const satisfiedAxioms = AXIOM_TEXTS.slice(0, failedIndex);
  const explanation = explainFailure(structure, symbol);
  return {
    figures: [
      { label: 'Elements', value: String(products.length) },
      { label: 'Identity', value: names[findIdentity(products)] ?? 'none' },
    ],
    message: { tone: 'warning', title: failureTitle, detail: explanation },
    details: [
      ...satisfiedAxioms.map((text): ReadoutFigure => ({
        label: text.label,
        value: 'holds',
        color: 'teal',
      })),
      { label, value: explanation, color: 'coral' },
    ],
    steps: [
      'A group needs four things. Check them in turn: closure, associativity, identity, inverses.',
      ...satisfiedAxioms.map(({ confirmation }) => confirmation),
      `The check for ${failure.axiom} fails, and one failure is enough: this is not a group.`,
    ],
  };
}
