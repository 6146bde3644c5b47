import {
  getLeafExponent,
  getLevelRatio,
  getMasterCase,
  listTreeLevels,
  type DivideAndConquer,
  type MasterCase,
  type TreeLevel,
} from '@/math/combinatorics/masterTheorem';
import { sumValues } from '@/math/scalars';
import { formatSubscript } from '@/math/unicodeScripts';

import type { Readout, ReadoutValue } from '../model/readout';
import { composeSentence } from '../parts/composeSentence';
import {
  formatExactPower,
  formatGrowth,
  formatRecursion,
  readRecurrence,
  type RecursionProblem,
} from './recursionProblem';

const WHOLE_NUMBER_TOLERANCE = 1e-10;
/** Above this, a double is too coarse to show that a value is whole. */
const MAX_WHOLE_NUMBER = 1e12;

const CASE_TEXTS: Record<MasterCase, { title: string; relation: string; reason: string }> = {
  root: {
    title: 'Root dominates',
    relation: '<',
    reason: 'For large n the work shrinks geometrically with depth, so the root sets the growth',
  },
  allLevels: {
    title: 'All levels tie',
    relation: '=',
    reason: 'No level dominates, so multiply the root’s work by about log n levels',
  },
  leaves: {
    title: 'Leaves dominate',
    relation: '>',
    reason: 'For large n the work grows geometrically with depth, so the leaves set the growth',
  },
};

/** Shows a whole number without decimal places. */
function formatAmount(value: number): ReadoutValue {
  const rounded = Math.round(value);
  const isWhole =
    Math.abs(value - rounded) < WHOLE_NUMBER_TOLERANCE * Math.min(1, value) &&
    value < MAX_WHOLE_NUMBER;
  return isWhole ? String(rounded) : value;
}

function formatOrderOfGrowth(recurrence: DivideAndConquer): ReadoutValue {
  const { a, b, d, k } = recurrence;
  const masterCase = getMasterCase(recurrence);
  if (masterCase !== 'leaves') {
    return `Θ(${formatGrowth(d, masterCase === 'root' ? k : k + 1)})`;
  }
  const exponent = getLeafExponent(recurrence);
  const exactPower = formatExactPower(exponent);
  if (exactPower) {
    return `Θ(${exactPower})`;
  }
  return Number.isInteger(b)
    ? `Θ(n^log${formatSubscript(b)}${a})`
    : composeSentence`Θ(n^${exponent})`;
}

function explainLevel(
  { callCount, size, workPerCall, work }: TreeLevel,
  level: number,
): ReadoutValue {
  const [countText, sizeText, eachText, workText] = [callCount, size, workPerCall, work].map(
    formatAmount,
  );
  if (callCount === 1) {
    return composeSentence`Depth ${String(level)} has one call, of size ${sizeText}, whose own work is ${workText}.`;
  }
  return composeSentence`Depth ${String(level)} has ${countText} calls of size ${sizeText}. Each does ${eachText}, so together they do ${workText}.`;
}

export function getRecursionReadout({ state }: RecursionProblem): Readout {
  const recurrence = readRecurrence(state);
  const { a, b, d, k } = recurrence;
  const levels = listTreeLevels(recurrence, state.values.depth);
  const { title, relation, reason } = CASE_TEXTS[getMasterCase(recurrence)];
  const growth = formatOrderOfGrowth(recurrence);
  return {
    figures: [
      { label: 'Growth', value: growth, color: 'accent' },
      { label: 'Total work', value: formatAmount(sumValues(levels.map((level) => level.work))) },
    ],
    message: {
      tone: 'info',
      title,
      detail: [`a ${relation} bᵈ, since ${a} ${relation} `, formatAmount(b ** d)],
    },
    details: [
      { label: 'Recurrence', value: formatRecursion(recurrence) },
      { label: 'Taking', value: k === 0 ? 'T(1) = 1' : 'T(1) = 1 and logs to base 2' },
      { label: 'Ratio a/bᵈ', value: formatAmount(getLevelRatio(recurrence)) },
      { label: 'log a to base b', value: formatAmount(getLeafExponent(recurrence)) },
      {
        label: 'Calls in all',
        value: formatAmount(sumValues(levels.map((level) => level.callCount))),
      },
    ],
    tables: [
      {
        title: 'Work by level',
        columnLabels: ['Depth', 'Calls', 'Size', 'Work'],
        rows: levels.map(({ callCount, size, work }, level) => [
          String(level),
          ...[callCount, size, work].map(formatAmount),
        ]),
        highlightedRows: [state.values.step ?? levels.length],
      },
    ],
    steps: [...levels.map(explainLevel), composeSentence`${reason}: ${growth}.`],
  };
}
