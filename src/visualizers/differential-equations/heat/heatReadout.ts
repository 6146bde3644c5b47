import { classifyAccuracy, type BoundedValue } from '@/math/boundedValue';
import { evaluateBatch } from '@/math/expression/evaluateBatch';
import { evaluateExpression } from '@/math/expression/evaluateExpression';
import {
  evaluateTemperature,
  findLongRunTemperature,
  MAX_MODE_NUMBER,
  sampleTemperatures,
  type HeatMode,
  type Rod,
} from '@/math/pde/heatSeries';

import type { Readout, ReadoutMessage } from '../../model/readout';
import { formatBoundedValue, formatCall } from '../../parts/formatSolution';
import { formatTerms } from '../../parts/formatSum';
import { listSamplePositions } from '../../parts/polylines';
import { getProbeX, getRod, listModes, type HeatProblem } from './heatProblem';

const FORMULA_MODE_COUNT = 3;
const TABLE_MODE_COUNT = 7;
/** A prime, so that no mode with a round number vanishes at every sample. */
const REMAINDER_INTERVAL_COUNT = 211;
/** A remainder below this share of the largest initial temperature is rounding error. */
const REMAINDER_TOLERANCE = 1e-8;

/** Measures the largest difference between u(x, 0) and the sum of `modes`. */
function measureRemainder({ state, prepared }: HeatProblem, modes: HeatMode[]): number {
  const xs = listSamplePositions(0, state.values.length, REMAINDER_INTERVAL_COUNT);
  const sums = sampleTemperatures(getRod(state), modes, xs, 0);
  const differences = evaluateBatch(prepared.expression, {}, { x: xs }).map((temperature, index) =>
    Math.abs(temperature - sums[index]),
  );
  return Math.max(...differences.filter(Number.isFinite));
}

function evaluateProbe(problem: HeatProblem, remainder: number): BoundedValue {
  const { state, prepared } = problem;
  const { t } = state.values;
  const x = getProbeX(state);
  if (t === 0) {
    return { value: evaluateExpression(prepared.expression, { x }), error: 0 };
  }
  return evaluateTemperature(getRod(state), listModes(problem), { x, t }, remainder);
}

function formatEquation({ diffusivity, growthRate }: Rod): string {
  const rightSide = formatTerms([
    { coefficient: diffusivity, factor: ' ∂²u/∂x²' },
    { coefficient: growthRate, factor: 'u' },
  ]);
  return `∂u/∂t = ${rightSide}`;
}

function formatSeries(rod: Rod, modes: HeatMode[], hasHigherModes: boolean): string {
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
  if (modes.length > FORMULA_MODE_COUNT) {
    return `${text} + …`;
  }
  return hasHigherModes ? `${text} + modes above ${MAX_MODE_NUMBER}` : text;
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
  const remainder = measureRemainder(problem, modes);
  const hasHigherModes = remainder > REMAINDER_TOLERANCE * problem.prepared.maxInitialMagnitude;
  const temperature = evaluateProbe(problem, remainder);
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
      {
        label: 'Solution, rounded',
        value: formatSeries(rod, modes, hasHigherModes),
        color: 'coral',
      },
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
