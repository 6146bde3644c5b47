import { openQuestion, openVisualizer } from './support/openVisualizer';

const { PI } = Math;

function openSeries(expr, start, end, values = {}, extension = 'periodic') {
  return openVisualizer('fourier-series', {
    values,
    data: { start, pieces: [{ expr, end }], extension },
  });
}

function getCoefficients({ readout }, n) {
  const [, cosine, sine] = readout.tables[0].rows[n];
  return { cosine, sine };
}

test('every coefficient of exp(x) on (0, 2) matches its closed form', () => {
  const opened = openSeries('exp(x)', 0, 2, { harmonics: 50 });
  for (let n = 0; n <= 50; n += 1) {
    const expectedCosine = (Math.exp(2) - 1) / (1 + (n * PI) ** 2);
    expect(getCoefficients(opened, n).cosine).toBeCloseTo(expectedCosine, 9);
    expect(getCoefficients(opened, n).sine).toBeCloseTo(-n * PI * expectedCosine, 9);
  }
});

test('the partial sum equals the sum of the listed terms', () => {
  const opened = openSeries('exp(x)', 0, 2, { harmonics: 50, x: -7.3 });
  let expected = getCoefficients(opened, 0).cosine / 2;
  for (let n = 1; n <= 50; n += 1) {
    const { cosine, sine } = getCoefficients(opened, n);
    expected += cosine * Math.cos(-7.3 * n * PI) + sine * Math.sin(-7.3 * n * PI);
  }
  expect(opened.values['Partial sum']).toBeCloseTo(expected, 9);
});

test.each([1, 2, 7, 49, 50])(
  'the overshoot of a square wave is its first peak for N = %d',
  (harmonics) => {
    const peakX = PI / (2 * Math.ceil(harmonics / 2));
    let peak = 0;
    for (let n = 1; n <= harmonics; n += 2) {
      peak += (4 * Math.sin(n * peakX)) / (n * PI);
    }
    const { values } = openVisualizer('fourier-series', { values: { harmonics } });
    expect(values['Overshoot %']).toBeCloseTo(50 * (peak - 1), 8);
  },
);

test.each(['x', '-x', 'abs(x-1)/(x-1)', 'abs(sin(x))/sin(x)', 'abs(cos(x))/cos(x)'])(
  '%s overshoots by about 9 percent',
  (expr) => {
    const { values } = openSeries(expr, -PI, PI, { harmonics: 50 });
    expect(Math.abs(values['Overshoot %'] - 8.949)).toBeLessThan(0.5);
  },
);

test.each(['abs(x)', 'sin(x)', 'x^2', 'sin(x)/x', 'pi^2-x^2'])('%s has no jump', (expr) => {
  expect(openSeries(expr, -PI, PI).readout.message.title).toBe('No jump');
});

test('the series gives the midpoint at a jump inside a formula', () => {
  const { values } = openSeries('2+abs(x-1)/(x-1)', -PI, PI, { x: 1 + 2 * PI });
  expect(values['Full series']).toBeCloseTo(2, 9);
});

test('the half-range sine series of 1 is a square wave', () => {
  const opened = openSeries('1', 0, 2, {}, 'odd');
  expect(getCoefficients(opened, 3)).toEqual({ cosine: 0, sine: expect.closeTo(4 / (3 * PI), 9) });
});

test('the series has no value at an integrable pole', () => {
  expect(openSeries('ln(x)', 0, 1, { x: 0 }).values['Full series']).toBe('–');
});

test.each([
  ['1/x', -1, 1, 'periodic', 'cannot be integrated'],
  ['sqrt(x)', -1, 1, 'periodic', 'cannot be integrated'],
  ['x', 1, 0, 'periodic', 'must end'],
  ['x', 1, 2, 'even', 'half-range'],
])('refuses %s on (%d, %d) as %s', (expr, start, end, extension, message) => {
  expect(() => openSeries(expr, start, end, {}, extension)).toThrow(message);
});

test('a drag near a jump snaps to it', () => {
  const { visualizer, scene, pictures } = openVisualizer('fourier-series');
  const move = { handleId: 'x', x: 3.1, y: 0 };
  expect(visualizer.panels[0].moveHandle(scene, move, pictures[0].view).values.x).toBe(PI);
});

test.each([
  ['fourier-series-01', 'Constant term a₀/2', 2.25],
  ['fourier-series-03', 'Full series', 3],
  ['fourier-series-05', 'Mean of f²', 15.5],
  ['fourier-series-09', 'Power kept, %', 93.99772193],
  ['gate-2024-xe-q11', 'Full series', PI / 2],
])('%s reads %s', (id, label, expected) => {
  expect(openQuestion(id).values[label]).toBeCloseTo(expected, 7);
});

test.each([
  ['fourier-series-04', 'sine', 2, 3 / PI],
  ['fourier-series-07', 'cosine', 1, 4 / PI ** 2],
  ['fourier-series-10', 'sine', 3, 2 / 3],
  ['gate-2025-ce1-q13', 'cosine', 3, -4 / (3 * PI)],
])('%s lists the %s coefficient %d', (id, kind, n, expected) => {
  expect(getCoefficients(openQuestion(id), n)[kind]).toBeCloseTo(expected, 9);
});

test('a logarithmic pole inside a piece is reported', () => {
  expect(openSeries('ln(x^2)', -1, 1, { x: 0.5 }).readout.message.title).toBe('Singular point');
});
