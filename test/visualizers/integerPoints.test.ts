import { listIntegers, listTuples } from '../support/enumeration';
import { isFeasiblePoint } from '../support/linearProgram';
import { findMark } from './support/findMark';
import { createProgram, listConstraintRows, listSeededPrograms } from './support/linearPrograms';
import { openQuestion, openVisualizer } from './support/openVisualizer';

const BOX = createProgram('max', [0, 0], [1, 0, '>=', -4], [0, 1, '>=', -4], [1, 1, '<=', 9]);
const BOX_POINTS = listTuples(listIntegers(-4, 13), 2);

function openProgram(...definition) {
  return openVisualizer('integer-points', { data: createProgram(...definition) });
}

function solveByBruteForce(program) {
  const { sense, objective, free } = program;
  const values = BOX_POINTS.filter((point) =>
    point.every((value, axis) => free[axis] || value >= 0),
  )
    .filter((point) => isFeasiblePoint(point, listConstraintRows(program)))
    .map(([x, y]) => objective[0] * x + objective[1] * y);
  const bestValue = sense === 'max' ? Math.max(...values) : Math.min(...values);
  return {
    value: values.length > 0 ? expect.closeTo(bestValue, 8) : 'none',
    hasTie: values.filter((value) => value === bestValue).length > 1,
  };
}

test('500 seeded bounded programs agree with brute force', () => {
  for (const program of listSeededPrograms('integer-points', 500, 2)) {
    const data = {
      ...program,
      constraints: [...program.constraints.slice(0, 3), ...BOX.constraints],
    };

    const { readout, summary } = openVisualizer('integer-points', { data });

    expect({ value: readout.figures[0].value, hasTie: summary.includes('Many optima') }).toEqual(
      solveByBruteForce(data),
    );
  }
});

test('the default optimum is not any rounding of the relaxed one', () => {
  const { values, readout } = openVisualizer('integer-points');
  expect(readout.tables[0].rows.map(([point]) => point)).not.toContain(
    values['Best lattice point'],
  );
});

test('the highlighted dots are the feasible lattice points, boundary included', () => {
  const [picture] = openProgram('max', [1, 1], [0.1, 0.2, '<=', 0.3]).pictures;
  const dots = findMark(picture, 'points', 'accent');
  expect(dots.coordinates.map(Math.abs)).toEqual([0, 0, 0, 1, 1, 0, 1, 1, 2, 0, 3, 0]);
});

test('an endless strip between lattice lines is infeasible, not unbounded', () => {
  expect(openProgram('max', [1, 1], [2, -2, '=', 1]).summary).toContain(
    'The region holds no lattice point.',
  );
});

test('an unbounded relaxation with a lattice point is unbounded', () => {
  expect(openProgram('max', [2, 3], [1, 1, '>=', 2.5]).readout.message.title).toBe('Unbounded');
});

test('an endless optimal edge that misses the lattice is solved', () => {
  expect(openProgram('max', [1, -1], [1, -1, '<=', 2.5]).values['Integer max']).toBe(2);
});

test('a search that ends without a proof gives no number', () => {
  expect(openProgram('max', [1001, -1000], [1001, -1000, '<=', 500.5]).values['Integer max']).toBe(
    'unknown',
  );
});

test('the link from linear-programming-11 shows its key', () => {
  expect(openQuestion('linear-programming-11').values['Integer max']).toBe(20);
});

test('an objective parallel to a long edge without lattice points is solved', () => {
  const constraints = [{ coefficients: [2, 2], relation: '<=', limit: 2001 }];
  const { values } = openVisualizer('integer-points', { data: { objective: [1, 1], constraints } });
  expect(values['Integer max']).toBe(1000);
});

test('a relaxed optimum with long fractions keeps its decimal places', () => {
  const constraints = [
    { coefficients: [1.37, 2.11], relation: '<=', limit: 1000.7 },
    { coefficients: [3.03, 0.97], relation: '<=', limit: 1200.1 },
  ];
  const { values } = openVisualizer('integer-points', { data: { objective: [1, 1], constraints } });
  expect(values['Relaxed optimum']).toBe('(≈308.34, ≈274.07)');
});
