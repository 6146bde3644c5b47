import { classifyAccuracy, type BoundedValue } from '@/math/boundedValue';
import { evaluateExpression } from '@/math/expression/evaluateExpression';
import {
  evaluateTemperature,
  findLongRunTemperature,
  MAX_MODE_NUMBER,
  type HeatMode,
  type Rod,
} from '@/math/pde/heatSeries';

import type { Readout, ReadoutMessage } from '../../model/readout';
import { formatBoundedValue, formatCall } from '../../parts/formatSolution';
import { formatTerms } from '../../parts/formatSum';
import { getProbeX, getRod, listModes, type HeatProblem } from './heatProblem';

const FORMULA_MODE_COUNT = 3;
const TABLE_MODE_COUNT = 7;

function evaluateProbe(problem: HeatProblem): BoundedValue {
  const { state, prepared } = problem;
  const { t } = state.values;
  const x = getProbeX(state);
  if (t === 0) {
    return { value: evaluateExpression(prepared.expression, { x }), error: 0 };
  }
  const magnitudes = prepared.initialTemperatures.filter(Number.isFinite).map(Math.abs);
  return evaluateTemperature(getRod(state), listModes(problem), { x, t }, Math.max(...magnitudes));
}

function formatEquation({ diffusivity, growthRate }: Rod): string {
  const rightSide = formatTerms([
    { coefficient: diffusivity, factor: ' ∂²u/∂x²' },
    { coefficient: growthRate, factor: 'u' },
  ]);
  return `∂u/∂t = ${rightSide}`;
}

function formatSeries(rod: Rod, modes: HeatMode[]): string {
  const basisName = rod.isInsulated ? 'cos' : 'sin';
  const modeTerms = modes.slice(0, FORMULA_MODE_COUNT).map(({ number, coefficient, rate }) => {
    const shape = formatCall(basisName, (number * Math.PI) / rod.length, 'x');
    return { coefficient, factor: formatCall('exp', rate, 't') + shape };
  });
  const text = formatTerms([
    { coefficient: rod.leftValue, factor: '' },
    { coefficient: (rod.rightValue - rod.leftValue) / rod.length, factor: 'x' },
    ...modeTerms,
  ]);
  return modes.length > FORMULA_MODE_COUNT ? `${text} + …` : text;
}

function getMessage(problem: HeatProblem, temperature: BoundedValue): ReadoutMessage | undefined {
  const { x, length, t } = problem.state.values;
  const growingMode = listModes(problem).find(({ rate }) => rate > 0);
  if (x > length) {
    return { tone: 'warning', title: 'Past the end', detail: 'The rod is read at x = L instead.' };
  }
  if (growingMode) {
    const detail = `The term au feeds mode ${growingMode.number} faster than it cools.`;
    return { tone: 'warning', title: 'No steady state', detail };
  }
  if (t > 0 && classifyAccuracy(temperature) === 'unreliable') {
    const detail = `${MAX_MODE_NUMBER} modes cannot fix u so soon. Try a later time.`;
    return { tone: 'warning', title: 'Too early', detail };
  }
  return undefined;
}

export function getReadout(problem: HeatProblem): Readout {
  const { t } = problem.state.values;
  const rod = getRod(problem.state);
  const modes = listModes(problem);
  const temperature = evaluateProbe(problem);
  const limit = findLongRunTemperature(rod, modes, getProbeX(problem.state));
  const rows = modes
    .slice(0, TABLE_MODE_COUNT)
    .map((mode) => [
      String(mode.number),
      formatBoundedValue({ value: mode.coefficient, error: mode.coefficientError }),
      -mode.rate,
    ]);
  return {
    figures: [
      { label: 'u(x, t)', value: formatBoundedValue(temperature), color: 'blue' },
      { label: 't', value: t, color: 'yellow' },
      { label: 'u as t → ∞', value: limit ? formatBoundedValue(limit) : 'none', color: 'teal' },
    ],
    message: getMessage(problem, temperature),
    details: [
      { label: 'Equation', value: formatEquation(rod) },
      { label: 'Solution, rounded', value: formatSeries(rod, modes), color: 'coral' },
    ],
    tables: [
      {
        title: `Modes ${rod.isInsulated ? 'cos' : 'sin'}(nπx/L)`,
        columnLabels: ['n', 'Coefficient', 'Decay rate'],
        rows,
      },
    ],
  };
}
