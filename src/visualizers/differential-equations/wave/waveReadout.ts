import { classifyAccuracy } from '@/math/boundedValue';
import { bindFunction } from '@/math/expression/evaluateExpression';
import { evaluateDisplacement, type Displacement } from '@/math/pde/dAlembert';

import type { Readout, ReadoutFigure, ReadoutMessage } from '../../model/readout';
import { formatBoundedValue } from '../../parts/formatSolution';
import { formatTerms } from '../../parts/formatSum';
import { clampToString, getDuration, getString, type WaveProblem } from './waveProblem';

/** A smaller jump at a fixed end, as a share of the range of u, cannot be seen. */
const VISIBLE_JUMP_SHARE = 0.01;

function hasJumpAtEnd({ state, prepared }: WaveProblem): boolean {
  const f = bindFunction(prepared.shape, {});
  const [lowest, highest] = prepared.displacementRange;
  const ends = state.data.ends === 'fixed' ? [0, state.values.length] : [];
  return ends.some((x) => Math.abs(f(x)) > VISIBLE_JUMP_SHARE * (highest - lowest));
}

function getMessage(problem: WaveProblem, { total }: Displacement): ReadoutMessage | undefined {
  const { state } = problem;
  if (clampToString(state, state.values.x) !== state.values.x) {
    return { tone: 'warning', title: 'Past the end', detail: 'The nearest end is read instead.' };
  }
  if (classifyAccuracy(total) === 'unreliable') {
    const detail = 'f or g is undefined or too extreme between x − ct and x + ct.';
    return { tone: 'warning', title: 'No reliable value', detail };
  }
  if (hasJumpAtEnd(problem)) {
    const detail = 'f is not 0 at a fixed end, so a jump travels along.';
    return { tone: 'info', title: 'Jump at an end', detail };
  }
  return undefined;
}

export function getReadout(problem: WaveProblem): Readout {
  const { state, prepared } = problem;
  const { c, t } = state.values;
  const x = clampToString(state, state.values.x);
  const displacement = evaluateDisplacement(getString(state, prepared), x, t);
  const rightSide = formatTerms([{ coefficient: c * c, factor: ' ∂²u/∂x²' }]);
  const details: ReadoutFigure[] = [
    { label: 'Equation', value: `∂²u/∂t² = ${rightSide}` },
    { label: 'x − ct', value: x - c * t, color: 'coral' },
    { label: 'x + ct', value: x + c * t, color: 'blue' },
    { label: 'Mean of f at these points', value: displacement.shapePart },
    { label: '∫g between them ÷ 2c', value: formatBoundedValue(displacement.velocityPart) },
  ];
  if (state.data.ends === 'fixed') {
    details.push(
      { label: 'f and g beyond the ends', value: 'odd, period 2L' },
      { label: 'Period 2L/c', value: getDuration(state) },
    );
  }
  return {
    figures: [
      { label: 'u(x, t)', value: formatBoundedValue(displacement.total) },
      { label: 'x', value: x, color: 'yellow' },
      { label: 't', value: t, color: 'yellow' },
    ],
    message: getMessage(problem, displacement),
    details,
  };
}
