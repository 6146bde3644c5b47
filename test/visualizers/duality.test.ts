import Fraction from 'fraction.js';

import { setAtPath } from '@/visualizers/model/state';

import { sumBy } from '../support/enumeration';
import { dragHandle, tapHandle } from './support/canvasInput';
import { createProgram, listSeededPrograms, solveProgramWithHighs } from './support/linearPrograms';
import { openQuestion, openVisualizer } from './support/openVisualizer';

function parsePoint(text) {
  return text
    .slice(1, -1)
    .split(', ')
    .map((entry) => new Fraction(entry.replace('−', '-')).valueOf());
}

/** Whether `prices` obeys the sign rules and constraints of the dual of `program`. */
function isDualFeasible({ sense, objective, constraints, free }, prices) {
  const senseSign = sense === 'max' ? 1 : -1;
  const relationSigns = { '<=': 1, '>=': -1, '=': 0 };
  const hasValidSigns = constraints.every(
    ({ relation }, row) => senseSign * relationSigns[relation] * prices[row] >= 0,
  );
  const coversProfits = objective.every((profit, column) => {
    const terms = constraints.map(({ coefficients }, row) => coefficients[column] * prices[row]);
    const excess = senseSign * (sumBy(terms, Number) - profit);
    return free[column] ? Math.abs(excess) < 1e-9 : excess > -1e-9;
  });
  return hasValidSigns && coversProfits;
}

describe('500 seeded programs', () => {
  const cases = [];
  const listCases = (status) => cases.filter(({ expected }) => expected.status === status);

  beforeAll(async () => {
    for (const data of listSeededPrograms('duality', 500, 4)) {
      const { values } = openVisualizer('duality', { data });
      cases.push({ data, values, expected: await solveProgramWithHighs(data) });
    }
  }, 60_000);

  test("the written dual has HiGHS's primal optimum", () => {
    for (const { values, expected } of listCases('Optimal')) {
      expect(values['Dual optimum w']).toBeCloseTo(expected.value, 8);
    }
  });

  test('the prices are feasible for the dual', () => {
    for (const { data, values } of listCases('Optimal')) {
      expect(isDualFeasible(data, parsePoint(values['Dual solution y']))).toBe(true);
    }
  });

  test("the prices value the limits at HiGHS's optimum", () => {
    for (const { data, values, expected } of listCases('Optimal')) {
      const terms = parsePoint(values['Dual solution y']).map(
        (price, row) => price * data.constraints[row].limit,
      );
      expect(sumBy(terms, Number)).toBeCloseTo(expected.value, 8);
    }
  });

  test('an unbounded primal has an infeasible dual', () => {
    const statuses = listCases('Unbounded').map(({ values }) => values['Dual optimum w']);
    expect(new Set(statuses)).toEqual(new Set(['infeasible']));
  });

  test('an infeasible primal has an unbounded or an infeasible dual', () => {
    const statuses = listCases('Infeasible').map(({ values }) => values['Dual optimum w']);
    expect(new Set(statuses)).toEqual(new Set(['unbounded', 'infeasible']));
  });
});

test('the curve agrees with HiGHS at other values of the limit', async () => {
  for (const data of listSeededPrograms('value function', 150, 4)) {
    const { pieces } = openVisualizer('duality', { data, values: { constraint: 1 } }).scene
      .prepared;
    for (const limit of [-7.301, 0.701, 5.303, 31.107]) {
      const expected = await solveProgramWithHighs(
        setAtPath(data, ['constraints', 0, 'limit'], limit),
      );

      const piece = pieces.find(
        ({ start, end }) => limit >= (start ?? -Infinity) && limit <= (end ?? Infinity),
      );

      const value = piece ? piece.intercept + piece.slope * limit : null;
      expect(value).toEqual(
        expected.status === 'Optimal' ? expect.closeTo(expected.value, 7) : null,
      );
    }
  }
}, 60_000);

test('the dual of a minimization is written with its sign restrictions', () => {
  const data = createProgram('min', [4, 1], [3, 1, '=', 3], [4, 3, '>=', 6], [1, 2, '<=', 4]);
  const [{ title, rows }] = openVisualizer('duality', { data }).readout.tables;
  expect([title, ...rows.map(([text]) => text)]).toEqual([
    'Dual: max 3y₁ + 6y₂ + 4y₃',
    '3y₁ + 4y₂ + y₃ ≤ 4',
    'y₁ + 3y₂ + 2y₃ ≤ 1',
    'y₁ free',
    'y₂ ≥ 0',
    'y₃ ≤ 0',
  ]);
});

test('tapping a constraint shows its price and range', () => {
  const { values } = tapHandle(openVisualizer('duality'), 'Price constraint 2');
  expect(values).toMatchObject({ 'Price y₂': 1.5, 'Holds for b₂': '6 to 18' });
});

test('dragging the limit out of its range changes the price', () => {
  const { values } = dragHandle(openVisualizer('duality'), 'Limit of constraint 3', {
    x: 6,
    y: 20,
  });
  expect(values).toMatchObject({ 'Maximum z': 15, 'Price y₃': 2.5, 'Holds for b₃': '0 to 12' });
});

test('a limit at a kink names both one-sided prices', () => {
  const { summary } = dragHandle(openVisualizer('duality'), 'Limit of constraint 3', {
    x: 12,
    y: 20,
  });
  expect(summary).toContain('Degenerate. The price is 5/2 below this limit and 1 above it.');
});

test.each([
  ['simplex-duality-11', 'Dual solution y', '(3, 0, 2)'],
  ['simplex-duality-12', 'Holds for b₁', '5 to 8'],
  ['simplex-duality-14', 'Minimum z', 37],
  ['gate-2021-ma-q23', 'Dual optimum w', 8],
])('the link from %s shows its key', (questionId, label, expected) => {
  expect(openQuestion(questionId).values[label]).toBe(expected);
});
