import { dragHandle, tapHandle } from './support/canvasInput';
import { createProgram, listSeededPrograms, solveProgramWithHighs } from './support/linearPrograms';
import { openQuestion, openVisualizer } from './support/openVisualizer';

function openProgram(...definition) {
  return openVisualizer('simplex', { data: createProgram(...definition) });
}

/** Whether any variable can move while the objective is held at `value`. */
async function hasManyOptima(program, value) {
  const constraints = [
    ...program.constraints,
    { coefficients: program.objective, relation: '=', limit: value },
  ];
  const objective = program.objective.map((_, index) => Math.sqrt([2, 3, 5, 7][index]));
  const min = await solveProgramWithHighs({ ...program, sense: 'min', objective, constraints });
  const max = await solveProgramWithHighs({ ...program, sense: 'max', objective, constraints });
  return [min.status, max.status].includes('Unbounded') || max.value - min.value > 1e-5;
}

test('500 seeded programs agree with HiGHS', async () => {
  for (const data of listSeededPrograms('simplex', 500, 4)) {
    const expected = await solveProgramWithHighs(data);

    const { readout } = openVisualizer('simplex', { data });

    if (expected.status === 'Optimal') {
      expect(readout.figures[0].value).toBeCloseTo(expected.value, 8);
    } else {
      expect(readout.message.title).toBe(expected.status);
    }
  }
}, 60_000);

test('many optima are named exactly when HiGHS finds a second optimal point', async () => {
  for (const data of listSeededPrograms('ties', 200, 4)) {
    const { readout, summary } = openVisualizer('simplex', { data });
    const { value } = readout.figures[0];
    if (value !== 'none') {
      expect(summary.includes('Many optima')).toBe(await hasManyOptima(data, value));
    }
  }
}, 60_000);

test('a degenerate corner is solved and named', () => {
  const { summary } = openProgram('max', [3, 2], [1, 1, '<=', 4], [1, 0, '<=', 2], [2, 1, '<=', 6]);
  expect(summary).toContain('Maximum z: 10.0000. At (x₁, x₂): (2, 2). Degenerate corner');
});

test("Beale's program reaches 5/4 without cycling", () => {
  const { values } = openProgram(
    'max',
    [0.75, -20, 0.5, -6],
    [0.25, -8, -1, 9, '<=', 0],
    [0.5, -12, -0.5, 3, '<=', 0],
    [0, 0, 1, 0, '<=', 1],
  );
  expect(values).toMatchObject({ 'Maximum z': 1.25, 'Exact z': '5/4' });
});

test('a one-point region is feasible', () => {
  const { values } = openProgram('max', [0, 1], [1, 1, '<=', 3], [1, 0, '>=', 3]);
  expect(values).toMatchObject({ 'Maximum z': 0, 'Optimal point': '(3, 0)' });
});

test('contradictory bounds on x₁ are infeasible, not unbounded in x₂', () => {
  const { readout } = openProgram('max', [1, 1], [1, 0, '>=', 5], [1, 0, '<=', 2]);
  expect(readout.message.title).toBe('Infeasible');
});

describe('2x₁ + 3x₂ over x₁ + x₂ ≥ 2', () => {
  const row = [1, 1, '>=', 2];

  test('has its minimum at (2, 0)', () => {
    expect(openProgram('min', [2, 3], row).summary).toBe('Minimum z: 4.0000. At (x₁, x₂): (2, 0).');
  });

  test('has no maximum', () => {
    expect(openProgram('max', [2, 3], row).readout.message.title).toBe('Unbounded');
  });

  test('is shaded to the frame', () => {
    const [{ marks, view }] = openProgram('min', [2, 3], row).pictures;
    const region = marks.find((mark) => mark.kind === 'region');
    expect(region.pieces[0]).toEqual(expect.arrayContaining([view.xMax, view.yMax]));
  });
});

test('a redundant equation does not stop phase II', () => {
  expect(openProgram('max', [1, 2], [1, 1, '=', 4], [2, 2, '=', 8]).values['Maximum z']).toBe(8);
});

test('a zero reduced cost at a degenerate corner is not called a second optimum', () => {
  expect(openProgram('max', [1, 0], [1, 0, '<=', 2], [0, 1, '<=', 0]).readout.message.title).toBe(
    'Degenerate corner',
  );
});

test('the second tableau of the default program is the one in the notes', () => {
  const { readout } = openVisualizer('simplex', { values: { step: 2 } });
  expect(readout.tables[0].rows).toEqual([
    ['x₁', '1', '1/2', '1/2', '0', '5'],
    ['s₂', '0', '3/2', '−1/2', '1', '3'],
    ['z', '0', '−3/2', '5/2', '0', '25'],
  ]);
});

test('letting x₂ enter first walks the other way round the region', () => {
  const { readout } = tapHandle(openVisualizer('simplex', { values: { step: 1 } }), 'Let x₂ enter');
  expect(readout.tables[1].rows.map((row) => row[2])).toEqual(['(0, 4)', '(4, 2)']);
});

test('dragging a line re-solves the program', () => {
  const { values } = dragHandle(openVisualizer('simplex'), 'Constraint 1', { x: 2, y: 3 });
  expect(values['Optimal point']).toBe('(2, 3)');
});

test('a fifth variable is refused', () => {
  expect(() => openProgram('max', [1, 1, 1, 1, 1], [1, 1, 1, 1, 1, '<=', 1])).toThrow(
    'Use at most 4 variables',
  );
});

test('a constraint with a missing coefficient is refused', () => {
  expect(() => openProgram('max', [1, 1], [1, '<=', 1])).toThrow('one coefficient per variable');
});

test.each([
  ['linear-programming-13', 10],
  ['simplex-duality-06', 35.6],
  ['simplex-duality-13', 47.5],
  ['gate-2023-ma-q65', 140],
  ['gate-2024-ma-q58', 170 / 3],
])('the link from %s shows its key', (questionId, expected) => {
  expect(openQuestion(questionId).values['Maximum z']).toBeCloseTo(expected, 8);
});
