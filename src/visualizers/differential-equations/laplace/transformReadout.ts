import { classifyAccuracy } from '@/math/boundedValue';
import { conjugateComplex, createComplex } from '@/math/complex/complexNumber';
import {
  classifyModes,
  evaluateModes,
  getFinalValue,
  invertTransform,
  type LongRunBehavior,
} from '@/math/laplace/modes';
import { expandPartialFractions } from '@/math/laplace/partialFractions';

import type { Readout, ReadoutMessage, ReadoutTable } from '../../model/readout';
import { formatBoundedValue, formatComplex } from '../../parts/formatSolution';
import { formatRoundedModes } from '../formatRoundedModes';
import {
  getAbscissa,
  listModes,
  listPoles,
  type Transform,
  type TransformProblem,
} from './transformProblem';

const BEHAVIOR_MESSAGES: Record<LongRunBehavior, ReadoutMessage> = {
  decays: { tone: 'success', title: 'Decays', detail: 'Each term’s pole has Re s < 0.' },
  settles: { tone: 'success', title: 'Settles', detail: 'The pole at 0 leaves a constant.' },
  oscillates: {
    tone: 'warning',
    title: 'Never settles',
    detail: 'The final value theorem does not apply.',
  },
  grows: { tone: 'warning', title: 'Grows', detail: 'The final value theorem does not apply.' },
};

const UNRELIABLE_MESSAGE: ReadoutMessage = {
  tone: 'warning',
  title: 'No reliable value',
  detail: 'The terms of f(t) are too large at this time.',
};

/** Returns the limit of s·F(s) as s → ∞. */
function getInitialValue(transform: Transform): number {
  return transform.numerator.length === listPoles(transform).length ? transform.numerator[0] : 0;
}

/** The running integral of f has the transform F(s)/s. */
function getTotalArea(transform: Transform): number {
  const poles = [...listPoles(transform), createComplex(0)];
  return getFinalValue(invertTransform(transform.numerator, poles));
}

function buildFractionTable(transform: Transform): ReadoutTable {
  const fractions = expandPartialFractions(transform.numerator, listPoles(transform));
  const rows = fractions.flatMap(({ pole, order, coefficient }) => {
    const row = [formatComplex(pole), String(order), formatComplex(coefficient)];
    const conjugateRow = [
      formatComplex(conjugateComplex(pole)),
      String(order),
      formatComplex(conjugateComplex(coefficient)),
    ];
    return pole.im === 0 ? [row] : [row, conjugateRow];
  });
  return { title: 'Partial fractions A/(s − p)ᵏ, rounded', columnLabels: ['p', 'k', 'A'], rows };
}

export function getReadout({ state: { data, values } }: TransformProblem): Readout {
  const modes = listModes(data);
  const behavior = classifyModes(modes);
  const value = evaluateModes(modes, values.t);
  const finalValue = getFinalValue(modes);
  return {
    figures: [
      { label: 'f(0⁺)', value: getInitialValue(data) },
      { label: 'f(t)', value: formatBoundedValue(value), color: 'yellow' },
      { label: 'f(∞)', value: Number.isNaN(finalValue) ? 'none' : finalValue },
    ],
    message:
      classifyAccuracy(value) === 'unreliable' ? UNRELIABLE_MESSAGE : BEHAVIOR_MESSAGES[behavior],
    details: [
      { label: 'f(t), rounded', value: formatRoundedModes(modes), color: 'yellow' },
      { label: 'Converges for', value: ['Re s > ', getAbscissa(modes)], color: 'accent' },
      {
        label: '∫f dt from 0 to ∞',
        value: behavior === 'decays' ? getTotalArea(data) : 'diverges',
      },
    ],
    tables: [buildFractionTable(data)],
  };
}
