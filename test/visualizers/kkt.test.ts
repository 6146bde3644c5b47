import { formatReadoutValue } from '@/visualizers/model/formatReadout';

import { createSeededRandom } from '../support/seededRandom';
import { openShippedState, openVisualizer } from './support/openVisualizer';

function openProgram([a, b], weights, rows) {
  const constraints = rows.map(([x, y, relation, limit]) => ({
    coefficients: [x, y],
    relation,
    limit,
  }));
  return openVisualizer('kkt', { values: { a, b }, data: { weights, constraints } });
}

/** Every constraint admits one chosen point, so the program is feasible. */
function solveRandomProgram(random) {
  const pickPair = (limit) => [0, 1].map(() => random.getInteger(-limit, limit));
  const feasiblePoint = pickPair(4);
  const center = pickPair(60).map((value) => value / 10);
  const weights = [random.getInteger(1, 4), random.getInteger(1, 4), random.getInteger(-1, 1)];
  const rows = Array.from({ length: random.getInteger(1, 6) }, () => {
    const [x, y] = pickPair(3);
    const relation = random.pickItem(['<=', '<=', '>=', '>=', '=']);
    const slack = { '<=': 1, '>=': -1, '=': 0 }[relation] * random.getInteger(0, 4);
    return [x, y, relation, x * feasiblePoint[0] + y * feasiblePoint[1] + slack];
  });
  const { values, readout } = openProgram(center, weights, rows);
  const point = values['Minimum at'].flat().filter(Number.isFinite);
  const constraints = rows.map(([x, y, relation, limit], index) => {
    const sign = relation === '>=' ? -1 : 1;
    return {
      isEquality: relation === '=',
      normal: [sign * x, sign * y],
      value: sign * (x * point[0] + y * point[1] - limit),
      multiplier: readout.tables[0].rows[index][2],
    };
  });
  const [dx, dy] = [point[0] - center[0], point[1] - center[1]];
  const gradient = [2 * weights[0] * dx + weights[2] * dy, 2 * weights[1] * dy + weights[2] * dx];
  return { gradient, constraints };
}

// The programs are convex, so these four conditions prove that each answer is the minimum.
describe('the answers to 500 random programs', () => {
  const random = createSeededRandom('programs');
  const solutions = Array.from({ length: 500 }, () => solveRandomProgram(random));
  const allConstraints = solutions.flatMap(({ constraints }) => constraints);

  test('are stationary', () => {
    const residuals = solutions.flatMap(({ gradient, constraints }) =>
      gradient.map((component, axis) =>
        constraints.reduce(
          (sum, { multiplier, normal }) => sum + multiplier * normal[axis],
          component,
        ),
      ),
    );
    expect(Math.max(...residuals.map(Math.abs))).toBeLessThan(1e-9);
  });

  test('are feasible', () => {
    const violations = allConstraints.map(({ value, isEquality }) =>
      isEquality ? Math.abs(value) : value,
    );
    expect(Math.max(...violations)).toBeLessThan(1e-9);
  });

  test('have no negative multiplier on an inequality', () => {
    expect(
      allConstraints.filter(({ isEquality, multiplier }) => !isEquality && multiplier < 0),
    ).toEqual([]);
  });

  test('meet complementary slackness', () => {
    const products = allConstraints.map(({ value, multiplier }) => Math.abs(value * multiplier));
    expect(Math.max(...products)).toBeLessThan(1e-9);
  });
});

test('a weighted bowl has the hand-worked multipliers', () => {
  const { summary } = openProgram(
    [1, 2],
    [1, 2, 0],
    [
      [1, 1, '<=', 7],
      [1, 2, '>=', 8],
    ],
  );
  expect(summary).toContain('Minimum f: 3.0000. μ₁: 0.0000. μ₂: 2.0000.');
});

test.each([
  ['default', 'g₁ and g₂ are active'],
  ['Broken, yet not active', 'g₁ is active'],
  ['Touching without pushing', 'Active with μ = 0'],
  ['No feasible point', 'Infeasible'],
])('the state "%s" is named "%s"', (stateName, expectedTitle) => {
  expect(openShippedState('kkt', stateName).readout.message.title).toBe(expectedTitle);
});

test('a step rejects a guess for its negative multiplier', () => {
  const { steps } = openShippedState('kkt', 'A wall cannot pull').readout;
  expect(formatReadoutValue(steps[1], 0)).toContain('μ₁ = −6');
});

test('three constraints through the minimum are named as dependent', () => {
  const { readout } = openProgram(
    [3, 3],
    [1, 1, 0],
    [
      [1, 0, '<=', 1],
      [0, 1, '<=', 1],
      [1, 1, '<=', 2],
    ],
  );
  expect(readout.message.title).toBe('Dependent gradients');
});

test('an objective that is not convex is refused', () => {
  expect(() => openProgram([0, 0], [1, 1, 3], [[1, 0, '<=', 1]])).toThrow('f must be a bowl');
});
