import { formatEditable } from '@/math/exactFraction';
import {
  computeCrossProduct,
  evaluateConstraint,
  evaluateObjective,
  getObjectiveGradient,
  guessActiveSets,
  standardizeConstraint,
  type ActiveSetGuess,
} from '@/math/nonlinear/activeSets';
import type { Constraint } from '@/math/optimize/linearProgram';
import { formatIndexedName } from '@/math/unicodeScripts';

import { formatCoefficient } from '../linear-programming/formatProgram';
import type { Readout, ReadoutFigure, ReadoutMessage, ReadoutValue } from '../model/readout';
import { composeSentence } from '../parts/composeSentence';
import { formatLinearSum } from '../parts/formatSum';
import { getSeriesColor } from '../parts/seriesColors';
import { describePoint } from './describePoint';
import { getQuadraticProgram, type KktProblem } from './kktProblem';

/** One constraint at the minimum. It is active when `value`, its g, is 0. */
interface ConstraintStatus {
  index: number;
  value: number;
  multiplier: number;
}

const HEADLINE_MULTIPLIER_COUNT = 2;

const INFEASIBLE_MESSAGE: ReadoutMessage = {
  tone: 'warning',
  title: 'Infeasible',
  detail: 'No point meets every constraint.',
};

function describeGuess({ indices, point, multipliers, rejection }: ActiveSetGuess): ReadoutValue {
  const names = indices.map((index) => formatIndexedName('g', index)).join(' and ');
  const opening = composeSentence`With ${names || 'no constraint'} active, the best point is ${describePoint(point)}. `;
  if (!rejection) {
    return [opening, 'It is feasible, with no wrong sign, so it is the minimum.'];
  }
  const { reason, index } = rejection;
  if (reason === 'infeasible') {
    return [opening, `It breaks ${formatIndexedName('g', index)}, so reject this guess.`];
  }
  const multiplier = multipliers[indices.indexOf(index)];
  return [
    opening,
    composeSentence`But ${formatIndexedName('μ', index)} = ${multiplier}, and a wall cannot pull. Reject it.`,
  ];
}

function listStatuses(constraints: Constraint[], solution: ActiveSetGuess): ConstraintStatus[] {
  return constraints.map((constraint, index) => {
    const position = solution.indices.indexOf(index);
    if (position >= 0) {
      return { index, value: 0, multiplier: solution.multipliers[position] };
    }
    const value = evaluateConstraint(standardizeConstraint(constraint), solution.point);
    return { index, value, multiplier: 0 };
  });
}

function hasDependentNormals(constraints: Constraint[]): boolean {
  if (constraints.length !== 2) {
    return constraints.length > 2;
  }
  const [first, second] = constraints.map(standardizeConstraint);
  return computeCrossProduct(first.normal, second.normal) === 0;
}

function getMessage(constraints: Constraint[], statuses: ConstraintStatus[]): ReadoutMessage {
  const activeStatuses = statuses.filter(({ value }) => value === 0);
  const names = activeStatuses.map(({ index }) => formatIndexedName('g', index));
  if (names.length === 0) {
    return { tone: 'success', title: 'None active', detail: 'The free minimum is feasible.' };
  }
  if (hasDependentNormals(activeStatuses.map(({ index }) => constraints[index]))) {
    const detail = `${names.join(', ')} are active, so other multipliers may work too.`;
    return { tone: 'info', title: 'Dependent gradients', detail };
  }
  const idleStatus = activeStatuses.find(({ multiplier }) => multiplier === 0);
  if (idleStatus) {
    const detail = `${formatIndexedName('g', idleStatus.index)} only touches.`;
    return { tone: 'info', title: 'Active with μ = 0', detail };
  }
  const title = names.length === 1 ? `${names[0]} is active` : `${names.join(' and ')} are active`;
  if (activeStatuses.some(({ multiplier }) => multiplier < 0)) {
    return { tone: 'success', title, detail: 'An equality’s μ may be negative.' };
  }
  return {
    tone: 'success',
    title,
    detail: names.length === 1 ? 'One wall pushes back.' : 'Both walls push.',
  };
}

/** Picks the multipliers of the active set, then others to keep the number of figures steady. */
function listMultiplierFigures(
  statuses: ConstraintStatus[],
  activeIndices: number[],
): ReadoutFigure[] {
  return [...new Set([...activeIndices, ...statuses.keys()])]
    .slice(0, HEADLINE_MULTIPLIER_COUNT)
    .sort((first, second) => first - second)
    .map((index) => ({
      label: formatIndexedName('μ', index),
      value: statuses[index].multiplier,
      color: getSeriesColor(index),
    }));
}

function describeStandardForm(constraint: Constraint, index: number): ReadoutFigure {
  const { normal, limit, isEquality } = standardizeConstraint(constraint);
  const sum = formatLinearSum([normal.x, normal.y], ['x', 'y'], formatCoefficient);
  const constant =
    limit === 0 ? '' : ` ${limit > 0 ? '−' : '+'} ${formatEditable(Math.abs(limit))}`;
  const value = `${sum}${constant} ${isEquality ? '=' : '≤'} 0`;
  return { label: formatIndexedName('g', index), value, color: getSeriesColor(index) };
}

export function getKktReadout({ state }: KktProblem): Readout {
  const program = getQuadraticProgram(state);
  const { constraints } = program;
  const guesses = guessActiveSets(program);
  const solution = guesses[guesses.length - 1];
  const steps = guesses.map(describeGuess);
  const standardForms = constraints.map(describeStandardForm);
  if (solution.rejection) {
    const figures: ReadoutFigure[] = [
      { label: 'Minimum f', value: 'none', color: 'yellow' },
      { label: 'Multipliers', value: '–' },
    ];
    return { figures, message: INFEASIBLE_MESSAGE, details: standardForms, steps };
  }
  const statuses = listStatuses(constraints, solution);
  return {
    figures: [
      { label: 'Minimum f', value: evaluateObjective(program, solution.point), color: 'yellow' },
      ...listMultiplierFigures(statuses, solution.indices),
    ],
    message: getMessage(constraints, statuses),
    details: [
      { label: 'Minimum at', value: describePoint(solution.point) },
      { label: '∇f there', value: describePoint(getObjectiveGradient(program, solution.point)) },
      ...standardForms,
    ],
    tables: [
      {
        title: 'Complementary slackness: g or μ is 0',
        columnLabels: ['Constraint', 'g', 'μ'],
        rows: statuses.map(({ index, value, multiplier }) => [
          formatIndexedName('g', index),
          value,
          multiplier,
        ]),
        highlightedRows: statuses.filter(({ value }) => value === 0).map(({ index }) => index),
      },
    ],
    steps,
  };
}
