import { classifyAccuracy } from '@/math/boundedValue';
import { conjugateComplex, createFromPolar, getModulus } from '@/math/complex/complexNumber';
import { formatCompact } from '@/math/formatNumber';
import type { PartialFraction } from '@/math/laplace/partialFractions';
import {
  convergesAt,
  evaluateSample,
  evaluateZTransform,
  getFinalValue,
  isCausal,
  type Sequence,
} from '@/math/transforms/inverseZTransform';

import type { TransformProblem } from '../../differential-equations/laplace/transformProblem';
import type { Readout, ReadoutMessage, ReadoutTable, ReadoutValue } from '../../model/readout';
import { formatBoundedValue, formatComplex } from '../../parts/formatSolution';
import { getSequence } from './sequenceProblem';
import { formatSequence } from './sequenceText';

const UNRELIABLE_MESSAGE: ReadoutMessage = {
  tone: 'warning',
  title: 'No reliable value',
  detail: 'The terms of x[n] are too large at this n.',
};

function describeSupport(sequence: Sequence): string {
  const extendsRight = sequence.rightSided.length > 0;
  if (isCausal(sequence)) {
    return 'Causal';
  }
  if (sequence.leftSided.length > 0) {
    return extendsRight ? 'Two-sided' : 'Left-sided';
  }
  return extendsRight ? 'Right-sided' : 'Finite';
}

function getStabilityMessage(sequence: Sequence): ReadoutMessage {
  const support = describeSupport(sequence);
  return convergesAt(sequence, 1)
    ? {
        tone: 'success',
        title: `${support}, stable`,
        detail: 'Read as a system: its ROC holds the unit circle.',
      }
    : {
        tone: 'warning',
        title: `${support}, unstable`,
        detail: 'Read as a system: its ROC lacks the unit circle.',
      };
}

function formatTransformValue(sequence: Sequence, radius: number, angle: number): ReadoutValue {
  if (!convergesAt(sequence, radius)) {
    return 'diverges';
  }
  const { re, im, error } = evaluateZTransform(sequence, createFromPolar(radius, angle));
  const accuracy = classifyAccuracy({ value: getModulus({ re, im }), error });
  if (accuracy === 'unreliable') {
    return '–';
  }
  const value = Math.abs(im) <= error ? re : { re, im };
  return accuracy === 'estimate' ? ['≈ ', value] : value;
}

function listFractionRows({ pole, order, coefficient }: PartialFraction): string[][] {
  const rows = [[formatComplex(pole), String(order), formatComplex(coefficient)]];
  if (pole.im !== 0) {
    const [poleText, coefficientText] = [pole, coefficient]
      .map(conjugateComplex)
      .map(formatComplex);
    rows.push([poleText, String(order), coefficientText]);
  }
  return rows;
}

function listFractionTables({ rightSided, leftSided }: Sequence): ReadoutTable[] {
  const rows = [...rightSided, ...leftSided].flatMap(listFractionRows);
  const title = 'Terms Az/(z − p)ᵏ with p ≠ 0, rounded';
  return rows.length === 0 ? [] : [{ title, columnLabels: ['p', 'k', 'A'], rows }];
}

export function getReadout({ state }: TransformProblem): Readout {
  const { n, radius, angle } = state.values;
  const sequence = getSequence(state);
  const { innerRadius, outerRadius } = sequence;
  const sample = evaluateSample(sequence, n);
  const finalValue = getFinalValue(sequence);
  return {
    figures: [
      { label: 'ROC from', value: innerRadius, color: 'accent' },
      { label: 'ROC to', value: Number.isFinite(outerRadius) ? outerRadius : '∞', color: 'accent' },
      { label: `x[${formatCompact(n)}]`, value: formatBoundedValue(sample), color: 'coral' },
    ],
    message:
      classifyAccuracy(sample) === 'unreliable'
        ? UNRELIABLE_MESSAGE
        : getStabilityMessage(sequence),
    details: [
      {
        label: 'x[n] for n ≥ 0, rounded',
        value: formatSequence(sequence, 'right'),
        color: 'coral',
      },
      { label: 'x[n] for n < 0, rounded', value: formatSequence(sequence, 'left'), color: 'coral' },
      {
        label: 'X at the point z',
        value: formatTransformValue(sequence, radius, angle),
        color: 'yellow',
      },
      { label: 'Sum of x[n]', value: formatTransformValue(sequence, 1, 0) },
      { label: 'Final value', value: Number.isNaN(finalValue) ? 'none' : finalValue },
    ],
    tables: listFractionTables(sequence),
  };
}
