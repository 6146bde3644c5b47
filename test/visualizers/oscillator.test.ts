import { solveOde } from '../support/numerics';
import { createSeededRandom } from '../support/seededRandom';
import { openVisualizer } from './support/openVisualizer';

function openOscillator(values, forcing = 'none', expr = '0') {
  return openVisualizer('oscillator', { expr, values, data: { forcing } });
}

function listRandomProblems() {
  const { getInteger } = createSeededRandom('oscillator');
  return Array.from({ length: 120 }, () => ({
    a: getInteger(1, 2),
    b: getInteger(-1, 4),
    c: getInteger(-1, 4),
    force: getInteger(0, 3),
    omega: getInteger(0, 2),
    y0: getInteger(-2, 2),
    v0: getInteger(-2, 2),
    t: 2,
  }));
}

test.each(['cosine', 'typed'])('%s forcing agrees with numerical integration', (forcing) => {
  for (const problem of listRandomProblems()) {
    const { a, b, c, force, omega, y0, v0, t } = problem;
    const getSlopes = (time, [y, v]) => [v, (force * Math.cos(omega * time) - b * v - c * y) / a];
    const [expectedY, expectedV] = solveOde(getSlopes, 0, [y0, v0], t);
    const { values } = openOscillator(problem, forcing, `${force}cos(${omega}*t)`);
    expect(values['y(t)']).toBeCloseTo(expectedY, 8);
    expect(values['y′(t)']).toBeCloseTo(expectedV, 8);
  }
});

test.each([
  [{ b: 6, c: 9, y0: 1, v0: -7, t: 7 / 12 }, '0', -0.2316985913],
  [{ b: 0.8, c: 0.16, y0: 3, v0: 4.5, t: 1 }, '0', 5.831784401],
  [{ b: 4, c: 4, y0: 0, v0: 0, t: 1 }, 'exp(-2t)/(1+t)^2', Math.exp(-2) * (1 - Math.LN2)],
  [{ b: 1, c: -12, y0: 0, v0: 2, t: 1 }, '14exp(3t)', 2 * Math.exp(3)],
])('%j with g = %s gives the worked answer', (values, expr, expected) => {
  expect(openOscillator(values, 'typed', expr).values['y(t)']).toBeCloseTo(expected, 8);
});

test.each([
  [0, 4, 'Undamped'],
  [1, 4, 'Underdamped'],
  [0.8, 0.16, 'Critically damped'],
  [5, 4, 'Overdamped'],
  [-1, 4, 'Unstable'],
  [1, 0, 'No spring'],
])('b = %d and c = %d is called %s', (b, c, expectedTitle) => {
  expect(openOscillator({ b, c }).readout.message.title).toBe(expectedTitle);
});

test('an irrational natural frequency still resonates', () => {
  const { values } = openOscillator({ b: 0, c: 2, omega: Math.SQRT2 }, 'cosine');
  expect(values.Amplitude).toBe('unbounded');
});

test('the resonance peak matches its closed form', () => {
  const { values } = openOscillator({ b: 2, c: 10, force: 15 }, 'cosine');
  expect(values['Peak amplitude']).toBeCloseTo(2.5, 10);
  expect(values['Peak at ω']).toBeCloseTo(Math.sqrt(8), 10);
});

test('the solution at resonance is written with a factor t', () => {
  const { values } = openOscillator({ b: 0, c: 4, omega: 2, force: 2, y0: 0 }, 'cosine');
  expect(values['Solution, rounded']).toMatch(/^0\.5t\ssin\(2t\)$/);
});

test.each([
  [2, 10, '(A cos(3t) + B sin(3t)) exp(−t)'],
  [4, 4, '(A + Bt) exp(−2t)'],
  [-1, -6, 'A exp(3t) + B exp(−2t)'],
])('b = %d and c = %d has the complementary function %s', (b, c, expected) => {
  const text = openOscillator({ b, c }).values['Complementary function'];
  expect(text.replace(/\s/g, ' ')).toBe(expected);
});

test('the drawn mass agrees with the readout under a typed force', () => {
  const { values, pictures } = openOscillator({ t: 5 }, 'typed', 'sin(t^2/4)');
  expect(pictures[0].handles.find(({ id }) => id === 't').y).toBeCloseTo(values['y(t)'], 2);
});

test('there is no value beyond a pole of the force', () => {
  expect(openOscillator({ t: 3 }, 'typed', 'tan(t)').values['y(t)']).toBe('–');
});

test('dragging the root onto the real axis gives critical damping', () => {
  const { visualizer, scene, pictures } = openVisualizer('oscillator');
  const move = { handleId: 'root', x: -1.3, y: 0.01 };
  const state = visualizer.panels[1].moveHandle(scene, move, pictures[1].view);
  expect(openVisualizer('oscillator', state).readout.message.title).toBe('Critically damped');
});

test('terms that round alike are not printed as a formula that reads as 0', () => {
  const state = { values: { a: 1, b: 0, c: 2, omega: 1.414 }, data: { forcing: 'cosine' } };
  const { values } = openVisualizer('oscillator', state);
  expect(values['Solution, rounded']).toBe('terms too close to round');
});
