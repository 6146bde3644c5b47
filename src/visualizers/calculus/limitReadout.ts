import { evaluateDenoised } from '@/math/expression/denoisedArithmetic';
import { formatCompact } from '@/math/formatNumber';
import type { LimitCase } from '@/math/limits/analyzeLimit';
import { getApproachX, type OneSidedLimit } from '@/math/limits/oneSidedLimit';

import type {
  Readout,
  ReadoutFigure,
  ReadoutMessage,
  ReadoutTable,
  ReadoutValue,
} from '../model/readout';
import type { LimitPrepared, LimitProblem } from './limitProblem';

const TABLE_DISTANCES = [1, 0.1, 0.01, 0.001];

const MESSAGES: Record<LimitCase, ReadoutMessage> = {
  continuous: { tone: 'success', title: 'Continuous', detail: 'The limit equals f(a).' },
  removable: { tone: 'info', title: 'Removable discontinuity' },
  oneSided: { tone: 'info', title: 'One-sided limit', detail: 'f exists on only one side of a.' },
  asymptote: { tone: 'info', title: 'Horizontal asymptote', detail: 'f levels off at L.' },
  jump: { tone: 'warning', title: 'Jump', detail: 'The two sides disagree.' },
  unbounded: { tone: 'warning', title: 'Unbounded', detail: 'f has no finite limit.' },
  oscillating: { tone: 'warning', title: 'Oscillates', detail: 'f never settles on one value.' },
  outsideDomain: { tone: 'warning', title: 'Outside the domain', detail: 'f has no values there.' },
  unknown: {
    tone: 'warning',
    title: 'No limit found',
    detail: 'The values settle too slowly to tell, or not at all.',
  },
};

function formatSide({ kind, value }: OneSidedLimit): ReadoutValue {
  switch (kind) {
    case 'exact':
      return value;
    case 'estimate':
      return Number.isFinite(value) ? ['≈ ', value] : ['likely ', value];
    case 'oscillating':
      return 'none';
    case 'outsideDomain':
    case 'unknown':
      return '–';
  }
}

function formatLimit({ limit, isEstimate, limitCase }: LimitPrepared): ReadoutValue {
  if (Number.isNaN(limit)) {
    return limitCase === 'unknown' ? '–' : 'none';
  }
  return formatSide({ kind: isEstimate ? 'estimate' : 'exact', value: limit });
}

/** δ and N are estimates, because sampling can step over a narrow spike. */
function getDeltaFigure({ state, prepared: { delta } }: LimitProblem): ReadoutFigure {
  const isPoint = state.data.target === 'point';
  const label = isPoint ? 'Largest δ' : 'Least N';
  if (!Number.isFinite(delta)) {
    return { label, value: delta === Infinity ? 'any > 0' : '–', color: 'blue' };
  }
  return { label, value: ['≈ ', isPoint ? delta : 1 / delta], color: 'blue' };
}

function buildApproachTable({ state, prepared: { branches } }: LimitProblem): ReadoutTable {
  const isPoint = state.data.target === 'point';
  return {
    title: isPoint ? 'Values as h shrinks' : 'Values as |x| grows',
    columnLabels: isPoint ? ['h', 'f(a − h)', 'f(a + h)'] : ['x', 'f(x)'],
    rows: TABLE_DISTANCES.map((distance) => [
      formatCompact(isPoint ? distance : getApproachX(branches[0], distance)),
      ...branches.map((branch) =>
        evaluateDenoised(branch.expression, getApproachX(branch, distance)),
      ),
    ]),
  };
}

export function getLimitReadout(problem: LimitProblem): Readout {
  const { state, prepared } = problem;
  const message = MESSAGES[prepared.limitCase];
  const tables = [buildApproachTable(problem)];
  const limitFigure: ReadoutFigure = {
    label: 'Limit',
    value: formatLimit(prepared),
    color: 'accent',
  };
  if (state.data.target !== 'point') {
    return { figures: [limitFigure, getDeltaFigure(problem)], message, tables };
  }
  const valueFigure: ReadoutFigure = {
    label: 'f(a)',
    value: prepared.valueAtTarget,
    color: 'teal',
  };
  const sideFigures: ReadoutFigure[] = [
    { label: 'Left limit', value: formatSide(prepared.sides[0]) },
    { label: 'Right limit', value: formatSide(prepared.sides[1]) },
  ];
  const figures = Number.isFinite(prepared.limit)
    ? [limitFigure, valueFigure, getDeltaFigure(problem)]
    : [limitFigure, ...sideFigures];
  return { figures, message, details: [...sideFigures, valueFigure], tables };
}
