import { createSeededRandom } from '../support/seededRandom';
import { findControl, typeText } from './support/controlInput';
import { expectComplexCloseTo } from './support/expectComplex';
import { openVisualizer } from './support/openVisualizer';

const { PI, E } = Math;
const INTEGRAL = '∮ f(z) dz';

function openIntegrand(text, values = {}, data = {}) {
  const opened = openVisualizer('residues', {
    values: { centerRe: 0, radius: 1, ...values },
    data,
  });
  return typeText(opened, 'f(z)', text);
}

test.each([
  ['exp(z)', 1, 0, 0],
  ['(z+4)/(z^2-z-2)', 3, 0, 2 * PI],
  ['z·exp(2z)/(z-1)^3', 2, 0, 8 * PI * E ** 2],
  ['z·exp(2/z)/(1-z)', 0.5, 0, 2 * PI * (E ** 2 - 3)],
  ['(z-1)/(z·sin(pi·z))', 1.5, 0, -2],
  ['sin(pi·z)/(z^2(z-2))', 3, 0, -(PI ** 2)],
  ['1/((z-4)(z^7-1))', 2, 0, (-2 * PI) / (4 ** 7 - 1)],
  ['tan(z)', 5, 0, -8 * PI],
  ['1/(exp(z)-1)', 7, 0, 6 * PI],
  ['1/(exp(z)-1)', 30, 0, 18 * PI],
  ['1/(z^2+4iz-1)', 1, PI / Math.sqrt(3), 0],
  ['1/(2iz+1)', 1, PI, 0],
  ['1/z+2/(z-0.5)', 1, 0, 6 * PI],
  ['z^2sin(1/z)', 1, 0, -PI / 3],
  ['1/(z-0.999)', 1, 0, 2 * PI],
  ['exp(z)/(z(z-0.01))', 1, 0, 200 * PI * Math.expm1(0.01)],
  ['sin(z-1)/(z-1)', 1, 0, 0],
])('both sides of the theorem match the closed form for %s on |z| = %d', (text, radius, re, im) => {
  const { values } = openIntegrand(text, { radius });
  expectComplexCloseTo(values[INTEGRAL], re, im);
  expectComplexCloseTo(values['2πi ΣRes'], re, im);
});

test('a dragged double pole of exp(z) has the residue exp(a)', () => {
  const random = createSeededRandom('double pole');
  const coordinates = [-1.7, -0.9, -0.25, 0, 0.4, 1.3];
  for (let trial = 0; trial < 10; trial += 1) {
    const pole = { re: random.pickItem(coordinates), im: random.pickItem(coordinates), order: 2 };
    const state = { expr: 'exp(z)', values: { radius: 5 }, data: { poles: [pole] } };
    const sum = openVisualizer('residues', state).values['ΣRes inside C'];
    const modulus = Math.exp(pole.re);
    expectComplexCloseTo(sum, modulus * Math.cos(pole.im), modulus * Math.sin(pole.im));
  }
});

test('a clockwise rectangle negates both sides', () => {
  const rectangle = { centerIm: 1, width: 2, height: 4 };
  const { values } = openIntegrand('8/(z(z^2+4))', rectangle, {
    shape: 'rectangle',
    direction: 'clockwise',
  });
  expectComplexCloseTo(values[INTEGRAL], 0, -2 * PI);
  expectComplexCloseTo(values['−2πi ΣRes'], 0, -2 * PI);
});

test.each([
  ['sin(z)/z', 'removable'],
  ['(z-sin(z))/(z^2(1-cos(z))^3)', 'pole, order 5'],
  ['1/(z-sin(z))', 'pole, order 3'],
  ['exp(sin(z)/z)/z', 'pole, order 1'],
  ['exp(40z)/z^3', 'pole, order 3'],
  ['exp(20z)/z', 'pole, order 1'],
  ['1/z^12', 'pole, order 12'],
  ['e^(1/z)', 'essential'],
  ['1/z^40', 'unresolved'],
  ['exp(z)+1e-15/z', 'pole, order 1'],
  ['sin(1/z)cos(1/z)', 'essential'],
  ['exp(1/z)exp(-1/z)/z', 'unclassified'],
])('%s at 0 is classified as "%s"', (text, expectedKind) => {
  expect(openIntegrand(text).readout.tables[0].rows[0]).toEqual(['0', expectedKind, 'inside']);
});

test('poles at short decimals become draggable', () => {
  expect(openIntegrand('1/((2z-1)(z-2i)^2(z^2-2))').scene.state.data.poles).toEqual([
    { re: 0.5, im: 0, order: 1 },
    { re: 0, im: 2, order: 2 },
  ]);
});

test.each(['-z/(1-z^2)', 'sqrt(i)^3/((1+2i)z-1)^2', 'e^(iz)z^(-2)/(z^2+2)'])(
  'retyping the displayed form of %s keeps its integral',
  (text) => {
    const original = openIntegrand(text, { radius: 1.2, centerRe: 0.5 });
    const retyped = openIntegrand(findControl(original, 'f(z)').text, original.scene.state.values);
    const { re, im } = original.values[INTEGRAL];
    expectComplexCloseTo(retyped.values[INTEGRAL], re, im);
  },
);

test('a pole on the contour gives no integral', () => {
  const { values, readout } = openIntegrand('1/(z^2+z+1)');
  expect([values[INTEGRAL], readout.message.title]).toEqual([NaN, 'Singularity on C']);
});

test('the sum is withheld when the contour encloses too many poles', () => {
  expect(openIntegrand('tan(5z)', { radius: 8 }).values['2πi ΣRes']).toBe('not found');
});

test.each([
  ['1/sinh(z)', 30],
  ['1/(z^2-1e-10i)', 1],
  ['1/(z^3-1e-5i)', 1],
])(
  'the sum for %s on |z| = %d is withheld although the unlisted residues cancel',
  (text, radius) => {
    expect(openIntegrand(text, { radius }).values['2πi ΣRes']).toBe('not found');
  },
);

test('a nearby pole does not raise the order of a simple pole', () => {
  const [{ rows }] = openIntegrand('1/(z^2-1e-6i)').readout.tables;
  expect(rows.map(([, kind]) => kind)).toEqual(['pole, order 1', 'pole, order 1']);
});

test('a searched sum is withheld when no integral can confirm it', () => {
  expect(openIntegrand('1/sin(z)', { radius: 5000 }).values['2πi ΣRes']).toBe('not found');
});

test('an integral that is lost in rounding is withheld', () => {
  expect(openIntegrand('exp(z)/z', { radius: 60 }).values[INTEGRAL]).toBe('not found');
});

test.each([
  ['ln(z)/(z-2)', 'branch cuts'],
  ['z^0.5', 'branch cuts'],
  ['|z|/z', 'not analytic'],
  ['1/sin(1/z)', 'isolated'],
])('%s is refused', (text, expectedMessage) => {
  expect(() => openIntegrand(text)).toThrow(expectedMessage);
});

test('an estimate shows only its reliable digits', () => {
  const { values } = openIntegrand('(sin(pi*z^2)+cos(pi*z^2))/((z-1)^2(z-2))', { radius: 3 });
  // The exact value is 4π(π + 1)i.
  expect(values['∮ f(z) dz']).toBe('≈ 52.045i');
});

test('close poles have different names', () => {
  const [{ rows }] = openIntegrand('1/((z-1)(z-1.00001))', { radius: 2 }).readout.tables;
  expect(rows.map(([name]) => name)).toEqual(['1', '1.00001']);
});

test('large arcs that cancel leave no rounding noise in the integral', () => {
  const { values } = openIntegrand('sin(pi·z)/(z^2(z-2))', {
    centerRe: 3.2,
    centerIm: -4.7,
    radius: 3,
  });
  expect(values[INTEGRAL]).toBe('≈ 0');
});
