import { computeFlux } from '../support/parametricIntegrals';
import { measureDragError } from './support/canvasInput';
import { openShippedState, openVisualizer } from './support/openVisualizer';
import { compileFormula, INVERSE_SQUARE, VORTEX } from './support/vectorCalculus';

const FIELD = ['x*y^2+z', 'y*z-x^3', 'x*z^2+y'];

function getTopFlux({ readout }) {
  return readout.tables[0].rows[0][1];
}

describe.each(['sphere', 'cap', 'cylinder', 'box'])('on an off-centre %s', (shape) => {
  function openTheorem(theorem) {
    return openVisualizer('flux', {
      expr: '4+xy/3',
      data: { field: FIELD, theorem, shape, xRange: [-1, 2], yRange: [0.5, 2] },
      values: { x0: 0.5, y0: -0.3, z0: 0.4, radius: 1.5, base: -0.2 },
    });
  }

  test('both sides of Gauss’s theorem agree', () => {
    const { values } = openTheorem('gauss');
    expect(values['∬ F·n dS']).toBeCloseTo(values['∭ div F dV'], 8);
  });

  test('both sides of Stokes’ theorem agree', () => {
    const { values } = openTheorem('stokes');
    expect(values['∬ curl F·n dS']).toBeCloseTo(values['∮ F·dr'], 8);
  });
});

test('the flux through a graph matches an independent quadrature', () => {
  const components = FIELD.map(compileFormula);
  const field = (x, y, z) => components.map((component) => component(x, y, z));
  const expected = computeFlux(field, (x, y) => [x, y, 2 + Math.sin(x * y)], [0, 1], [0, 1]);
  const data = { field: FIELD, shape: 'box', xRange: [0, 1], yRange: [0, 1] };
  expect(getTopFlux(openVisualizer('flux', { expr: '2+sin(xy)', data }))).toBeCloseTo(expected, 6);
});

test.each([
  ['surface-integrals-02', '∬ F·n dS', 30 * Math.PI],
  ['surface-integrals-03', 'Area', 6 * Math.PI],
  ['surface-integrals-05', '∮ F·dr', 14 * Math.PI],
  ['surface-integrals-10', '∬ curl F·n dS', 192 * Math.PI],
  ['divergence-07', '∬ F·n dS', 24],
  ['multivariable-02', 'Volume', 36],
  ['gate-2023-xe-q19', 'Area', (Math.PI / 6) * (2 * Math.SQRT2 - 1)],
  ['gate-2024-me-q42', 'Volume', Math.log(25 / 24)],
])('%s: %s is %d', (questionId, label, expected) => {
  expect(openShippedState('flux', questionId).values[label]).toBeCloseTo(expected, 8);
});

test.each([
  ['surface-integrals-01', 24],
  ['surface-integrals-07', -7 / 3],
  ['surface-integrals-08', (80 * Math.PI) / 3],
  ['Close it with a lid', 7 * Math.PI],
])('%s has the flux %d through its top', (name, expected) => {
  expect(getTopFlux(openShippedState('flux', name))).toBeCloseTo(expected, 8);
});

test.each([-3, 0, 2])('surfaces with one edge have the same flux of a curl (a = %d)', (a) => {
  const { values } = openShippedState('flux', 'Same edge, same flux', { a });
  expect(values['∬ curl F·n dS']).toBeCloseTo(2 * Math.PI, 8);
});

test.each([
  ['inside', 0.3, 'The sides differ'],
  ['outside', 2, 'Gauss’s theorem'],
  ['on', 1, 'No reliable value'],
])('a point charge %s the sphere is explained', (_, x0, expectedTitle) => {
  const state = { data: { field: INVERSE_SQUARE }, values: { x0, radius: 1 } };
  expect(openVisualizer('flux', state).readout.message.title).toBe(expectedTitle);
});

test('the two sides of a pole do not cancel by symmetry', () => {
  const data = { field: ['0', '0', 'z/x'], shape: 'box', xRange: [-1, 1] };
  expect(openVisualizer('flux', { data }).values['∭ div F dV']).toBe('unknown');
});

test('a jump near the middle of a box gives no exact figure', () => {
  const data = { field: ['abs(x-1.53)', '0', '0'], shape: 'box', xRange: [0, 3] };
  expect(openVisualizer('flux', { data }).values['∭ div F dV']).toMatch(/≈|unknown/);
});

test('a top that dips below the base is named', () => {
  const { readout } = openVisualizer('flux', { expr: 'x', data: { shape: 'cylinder' } });
  expect(readout.message.title).toBe('Top below the base');
});

test.each([
  ['gauss', '∬ F·n dS', (32 * Math.PI) / 3],
  ['stokes', '∮ F·dr', 8 * Math.PI],
])(
  'for %s, a typed hemisphere has a value despite its vertical rim',
  (theorem, label, expected) => {
    const { values } = openVisualizer('flux', {
      expr: 'sqrt(4-x^2-y^2)',
      data: { shape: 'cylinder', theorem },
    });
    expect(values[label]).toBeCloseTo(expected, 8);
  },
);

test.each(['1/3', '1/4', '2/3'])(
  'a tilted rim with the exponent %s has an edge integral',
  (exponent) => {
    const { values } = openVisualizer('flux', {
      expr: `x+(4-x^2-y^2)^(${exponent})`,
      data: { field: ['0', 'z', '0'], shape: 'cylinder', theorem: 'stokes' },
    });
    expect(values['∮ F·dr']).toBeCloseTo(4 * Math.PI, 8);
  },
);

test('the flux of the curl is withheld if a pole is on the edge', () => {
  const { values } = openVisualizer('flux', {
    values: { x0: 2 },
    data: { field: [...VORTEX, '0'], shape: 'cylinder', theorem: 'stokes' },
  });
  expect(values['∬ curl F·n dS']).toBe('–');
});

test.each([
  [60, 20],
  [30, 90],
  [-25, 40],
])('the probe follows a drag of (%d, %d)', (deltaX, deltaY) => {
  expect(measureDragError(openVisualizer('flux'), 'probe', deltaX, deltaY)).toBeLessThan(3);
});

test('a flux that has not converged shows only its reliable digits', () => {
  const state = { data: { field: INVERSE_SQUARE }, values: { x0: 0.7, radius: 1 } };
  expect(openVisualizer('flux', state).values['∬ F·n dS']).toBe('≈ 12.57');
});
