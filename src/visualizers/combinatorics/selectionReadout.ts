import {
  computeFallingFactorial,
  countSelections,
  type SelectionRule,
} from '@/math/combinatorics/selectionCounts';
import { listIndices } from '@/math/scalars';
import { formatSuperscript } from '@/math/unicodeScripts';

import type { Readout, ReadoutMessage, ReadoutValue } from '../model/readout';
import { composeSentence } from '../parts/composeSentence';
import { formatYesNo } from '../parts/readoutValues';
import { formatSelection, SELECTION_RULES, type SelectionProblem } from './selectionPage';
import { getRuleIndex } from './selectionRulePanel';

const MAX_EXACT_DIGITS = 13;
const MAX_LISTED_FACTORS = 5;

/** A count too long for the headline is passed as a number, which shows as a power of ten. */
function formatLargeCount(count: bigint): ReadoutValue {
  const digits = String(count);
  return digits.length <= MAX_EXACT_DIGITS ? digits : Number(count);
}

function formatFormula(n: number, k: number, { isOrdered, allowsRepeats }: SelectionRule): string {
  if (isOrdered) {
    return allowsRepeats ? `${n}${formatSuperscript(k)}` : `P(${n}, ${k})`;
  }
  return `C(${allowsRepeats ? n + k - 1 : n}, ${k})`;
}

function formatProduct(factors: number[]): string {
  const isShort = factors.length <= MAX_LISTED_FACTORS;
  return (isShort ? factors : [factors[0], factors[1], '…', factors[factors.length - 1]]).join(
    ' × ',
  );
}

function formatStarsAndBars(n: number, items: number[]): string {
  const starGroups = listIndices(n).map((item) =>
    '★'.repeat(items.filter((other) => other === item).length),
  );
  return starGroups.join('|');
}

function explainCount(n: number, items: number[], rule: SelectionRule): ReadoutValue {
  const k = items.length;
  if (rule.isOrdered) {
    const product = formatProduct(
      items.map((_, position) => (rule.allowsRepeats ? n : n - position)),
    );
    const reason = rule.allowsRepeats ? 'Any item at every pick' : 'One item fewer each pick';
    return `${reason}: ${product}.`;
  }
  if (rule.allowsRepeats) {
    return `As stars and bars it is ${formatStarsAndBars(n, items)}, with stars in ${k} of ${n + k - 1} places.`;
  }
  if (k === 1) {
    return 'With one pick, order makes no difference.';
  }
  const orderCount = formatLargeCount(computeFallingFactorial(k, k));
  const orderedCount = formatLargeCount(computeFallingFactorial(n, k));
  return composeSentence`Its ${String(k)}! orders count as one: ${orderedCount} ÷ ${orderCount}.`;
}

function describeSelection({ state, prepared }: SelectionProblem): ReadoutMessage {
  const { n, k } = state.values;
  const cell = prepared.cells.find(({ rank }) => rank === prepared.selectedRank);
  if (!cell) {
    return {
      tone: 'warning',
      title: 'Too few items',
      detail: `${k} picks from ${n} must repeat one.`,
    };
  }
  if (k === 0) {
    return {
      tone: 'info',
      title: 'Empty selection',
      detail: 'There is one way to choose nothing.',
    };
  }
  return {
    tone: 'info',
    title: formatSelection(cell.items),
    detail: explainCount(n, cell.items, state.data),
  };
}

export function getSelectionReadout(problem: SelectionProblem): Readout {
  const { values, data } = problem.state;
  const { n, k } = values;
  const count = countSelections(n, k, data);
  return {
    figures: [
      { label: 'Selections', value: formatLargeCount(count), color: 'accent' },
      { label: 'Formula', value: formatFormula(n, k, data) },
    ],
    message: describeSelection(problem),
    details: [
      { label: 'Exact count', value: String(count) },
      { label: 'P(n, k)', value: 'n! / (n − k)!' },
      { label: 'C(n, k)', value: 'n! / (k! (n − k)!)' },
    ],
    tables: [
      {
        title: `Choosing ${k} from ${n}`,
        columnLabels: ['Order', 'Repeats', 'Count'],
        rows: SELECTION_RULES.map((rule) => [
          formatYesNo(rule.isOrdered),
          formatYesNo(rule.allowsRepeats),
          [formatFormula(n, k, rule), ' = ', formatLargeCount(countSelections(n, k, rule))],
        ]),
        highlightedRows: [getRuleIndex(data)],
      },
    ],
  };
}
