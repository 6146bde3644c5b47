import { EigenvalueDecomposition, Matrix, solve } from 'ml-matrix';

import { createSeededRandom } from '../support/seededRandom';
import { openShippedState, openVisualizer } from './support/openVisualizer';

function openDescent(expr, values = {}, data = {}) {
  return openVisualizer('descent', { expr, values, data });
}

/** Lists bowls of the form ½pᵀ·hessian·p − linearᵀ·p. */
function listRandomBowls() {
  const random = createSeededRandom('bowls');
  return Array.from({ length: 12 }, () => {
    const [xx, yy] = [0, 1].map(() => random.getInteger(4, 9));
    const [xy, xLinear, yLinear] = [0, 1, 2].map(() => random.getInteger(-3, 3));
    const hessian = new Matrix([
      [xx, xy],
      [xy, yy],
    ]);
    return {
      expr: `${xx}x^2/2+(${xy})xy+${yy}y^2/2-(${xLinear})x-(${yLinear})y`,
      hessian,
      minimum: solve(hessian, Matrix.columnVector([xLinear, yLinear])),
    };
  });
}

test('three fixed steps shrink the error by (I − αH)³', () => {
  for (const { expr, hessian, minimum } of listRandomBowls()) {
    const factor = Matrix.eye(2).sub(Matrix.mul(hessian, 0.07));
    const error = Matrix.columnVector([5, 4]).sub(minimum);
    const expected = factor.mmul(factor).mmul(factor).mmul(error).add(minimum);

    const { values } = openDescent(expr, { x0: 5, y0: 4, alpha: 0.07, step: 2 });

    expect(values['x₃']).toBeCloseTo(expected.get(0, 0), 10);
    expect(values['y₃']).toBeCloseTo(expected.get(1, 0), 10);
  }
});

test('Newton’s method solves a quadratic in one step', () => {
  for (const { expr, minimum } of listRandomBowls()) {
    const { values } = openDescent(expr, { x0: 5, y0: 4 }, { method: 'newton' });
    expect(values['x₁']).toBeCloseTo(minimum.get(0, 0), 10);
    expect(values['y₁']).toBeCloseTo(minimum.get(1, 0), 10);
  }
});

test('the limit on α is 2 over the largest eigenvalue', () => {
  for (const { expr, hessian } of listRandomBowls()) {
    const expected = 2 / Math.max(...new EigenvalueDecomposition(hessian).realEigenvalues);
    expect(openDescent(expr).values['Limit on α at the nearest minimum']).toBeCloseTo(expected, 10);
  }
});

test.each([
  ['2x^2+2xy+y^2-10x-6y+20', { alpha: 0.25 }, {}, 'f there', 7],
  ['x^4+xy+y^2', { x0: 1, y0: 1, step: 0 }, { method: 'newton' }, 'x₁', 16 / 23],
  [
    'x^2+3y^2',
    { x0: 4, y0: 1, alpha: 0.1, beta: 0.5, step: 1 },
    { method: 'momentum' },
    'f there',
    4.7244,
  ],
  ['2x^2-2xy+3y^2-4x-2y', { x0: 0, y0: 0, step: 0 }, { stepRule: 'exact' }, 'f there', -25 / 7],
  ['x-ln(x)+y^2', { x0: 5, y0: 0, step: 0 }, { stepRule: 'exact' }, 'x₁', 1],
])('%s from %j with %j gives the hand-worked %s', (expr, values, data, label, expected) => {
  expect(openDescent(expr, values, data).values[label]).toBeCloseTo(expected, 9);
});

test.each([
  ['x^2y+y^2-4y', ['min', 'saddle', 'saddle']],
  ['4xy-2x^2-y^4', ['max', 'max', 'saddle']],
  ['x^4+xy+y^2', ['min', 'min', 'saddle']],
  ['xy(120-x-y)', ['max', 'saddle', 'saddle', 'saddle']],
  ['x*exp(-x^2-y^2)', ['max', 'min']],
  ['x^2+xy+y^2+1/x+1/y', ['min']],
  ['x^4+y^4-2(x-y)^2', ['min', 'min', 'undecided']],
  ['(3x-1)^4+y^2', ['undecided']],
  ['sqrt(x^2+y^2)', []],
  ['x+ln(x)+y^2', []],
])('the Hessian test on %s gives %j', (expr, expectedKinds) => {
  const { rows } = openDescent(expr).readout.tables[0];
  expect(rows.map(([kind]) => kind).sort()).toEqual(expectedKinds);
});

test.each([
  ['default', 'Local minimum'],
  ['A step size that diverges', 'Step size diverges'],
  ['Stuck on a saddle', 'Saddle point'],
  ['Newton climbs a hill', 'Local maximum'],
])('the state "%s" is named "%s"', (stateName, expectedTitle) => {
  expect(openShippedState('descent', stateName).readout.message.title).toBe(expectedTitle);
});

test('momentum at least halves the default step count', () => {
  const plainCount = openShippedState('descent', 'default').readout.steps.length;
  const momentumCount = openShippedState('descent', 'Momentum calms the zigzag').readout.steps
    .length;
  expect(momentumCount).toBeLessThanOrEqual(plainCount / 2);
});

test.each([
  ['x^2+8y^2', { alpha: 0.124 }, {}, 'Still descending'],
  ['x^2+8y^2', { alpha: 0.125 }, {}, 'Not settling'],
  ['x^2+8y^2', { alpha: 0.126 }, {}, 'Step size diverges'],
  ['x^4/4-x^2+y^2', { x0: 0.02, alpha: 0.2 }, {}, 'Local minimum'],
  ['x^2-y^2', {}, {}, 'Runs away downhill'],
  ['-exp(-x^2-y^2)', { x0: 5 }, {}, 'Flat ground'],
  ['ln(x)+y^2', { x0: -1 }, {}, 'No slope'],
  ['(x-y)^2', {}, { method: 'newton' }, 'Singular Hessian'],
  ['x+y', {}, { stepRule: 'exact' }, 'No best step'],
])('%s from %j with %j is named "%s"', (expr, values, data, expectedTitle) => {
  expect(openDescent(expr, values, data).readout.message.title).toBe(expectedTitle);
});

test('all 15 stationary points of the six-hump camel function are listed', () => {
  const { rows } = openDescent('4x^2-2.1x^4+x^6/3+xy-4y^2+4y^4').readout.tables[0];
  expect(rows).toHaveLength(15);
});

test('a small eigenvalue survives beside a huge one', () => {
  const { values } = openDescent('exp(x)+y^2', { x0: 50, step: 0 }, { method: 'newton' });
  expect(values['Eigenvalues of H at p₁'][0]).toBeCloseTo(2, 10);
});

test.each([
  ['(x-y)^2', ['one of a curve']],
  ['(x^2+y^2-1)^2', ['max', 'one of a curve']],
  ['(y-x^2)^2', ['one of a curve']],
])('%s lists each curve of stationary points once', (expr, expected) => {
  const { rows } = openDescent(expr).readout.tables[0];
  expect(rows.map(([name]) => name)).toEqual(expected);
});

test.each(['x^4+y^4', '(x-y)^2+x^6'])('the flat minimum of %s is one isolated point', (expr) => {
  const { rows } = openDescent(expr).readout.tables[0];
  expect(rows.map(([name]) => name)).toEqual(['undecided']);
});
