import { isUnderDial } from '@/visualizers/linear-programming/chooseHandleFraction';
import { dragTarget, listHandleTargets } from '@/visualizers/model/pointer';
import { setAtPath } from '@/visualizers/model/state';
import { projectPoint } from '@/visualizers/model/view';

import { solveWithHighs } from '../support/linearProgram';
import { createSeededRandom } from '../support/seededRandom';
import { dragHandle, findHandleTarget, measureDragError } from './support/canvasInput';
import { openVisualizer, PHONE_CANVAS, SMALL_CANVAS } from './support/openVisualizer';

function openProgram(sense, objective, rows, free = []) {
  const constraints = rows.map(([coefficients, relation, limit]) => ({
    coefficients,
    relation,
    limit,
  }));
  return openVisualizer('feasible-region', { data: { sense, objective, constraints, free } });
}

test('a degenerate corner is solved and named', () => {
  const { summary } = openProgram(
    'max',
    [3, 2],
    [
      [[1, 1], '<=', 4],
      [[1, 0], '<=', 2],
      [[2, 1], '<=', 6],
    ],
  );
  expect(summary).toContain('Maximum z: 10.0000. x: 2.0000. y: 2.0000. Degenerate corner');
});

test('a one-point region is feasible', () => {
  const { summary } = openProgram(
    'max',
    [0, 1],
    [
      [[1, 1], '<=', 3],
      [[1, 0], '>=', 3],
    ],
  );
  expect(summary).toContain('Maximum z: 0.0000. x: 3.0000. y: 0.0000.');
});

test('contradictory bounds on x are infeasible, not unbounded in y', () => {
  const { readout } = openProgram(
    'max',
    [1, 1],
    [
      [[1, 0], '>=', 5],
      [[1, 0], '<=', 2],
    ],
  );
  expect(readout.message.title).toBe('Infeasible');
});

test('an objective parallel to a binding edge has many optima', () => {
  const { readout } = openProgram('max', [0.1, 0.3], [[[1, 3], '<=', 6]]);
  expect(readout.message.title).toBe('Many optima');
});

describe('2x + 3y over x + y ≥ 2', () => {
  const rows = [[[1, 1], '>=', 2]];

  test('has its minimum at (2, 0)', () => {
    expect(openProgram('min', [2, 3], rows).summary).toBe(
      'Minimum z: 4.0000. x: 2.0000. y: 0.0000.',
    );
  });

  test('has no maximum', () => {
    expect(openProgram('max', [2, 3], rows).readout.message.title).toBe('Unbounded');
  });

  test('is shaded to the frame', () => {
    const [{ marks, view }] = openProgram('min', [2, 3], rows).pictures;
    const region = marks.find((mark) => mark.kind === 'region');
    expect(region.pieces[0]).toEqual(expect.arrayContaining([view.xMax, view.yMax]));
  });
});

test('dragging 2y ≤ 12 down to y = 4 moves the optimum', () => {
  const { visualizer, scene } = openVisualizer('feasible-region');
  const target = listHandleTargets(visualizer.panels, scene, PHONE_CANVAS)[1];
  const pixel = projectPoint(target.view, { x: 1, y: 4 });

  const { state } = dragTarget(visualizer.panels, scene, target, pixel);

  expect(openVisualizer('feasible-region', state).summary).toBe(
    'Maximum z: 30.0000. x: 3.3333. y: 4.0000.',
  );
});

test('500 seeded programs agree with HiGHS', async () => {
  const random = createSeededRandom('feasible-region');
  const createPair = () => [random.getInteger(-3, 5), random.getInteger(-3, 5)];
  for (let run = 0; run < 500; run += 1) {
    const sense = random.pickItem(['max', 'min']);
    const objective = createPair();
    const rows = Array.from({ length: random.getInteger(1, 6) }, () => [
      createPair(),
      random.pickItem(['<=', '<=', '<=', '<=', '>=', '=']),
      random.getInteger(-2, 12),
    ]);
    const freeIndices = random.pickItem([[], [], [1], [0, 1]]);
    const expected = await solveWithHighs(sense, objective, rows, { free: freeIndices });

    const { readout } = openProgram(
      sense,
      objective,
      rows,
      [0, 1].map((index) => freeIndices.includes(index)),
    );

    if (expected.status === 'Optimal') {
      expect(readout.figures[0].value).toBeCloseTo(expected.value, 6);
    } else {
      expect(readout.message.title).toBe(expected.status);
    }
  }
});

test('writing out x ≥ 0 does not make a corner degenerate', () => {
  const constraints = [
    { coefficients: [1, 1], relation: '<=', limit: 6 },
    { coefficients: [1, 0], relation: '>=', limit: 0 },
  ];
  const { readout } = openVisualizer('feasible-region', {
    data: { objective: [1, 5], constraints },
  });
  expect(readout.message).toBeUndefined();
});

test('the default handles are a thumb apart on the smallest canvas', () => {
  const [{ view, handles }] = openVisualizer('feasible-region', {}, SMALL_CANVAS).pictures;
  const pixels = handles.map((handle) => projectPoint(view, handle));
  const distances = pixels.flatMap((pixel, index) =>
    pixels.slice(0, index).map((other) => Math.hypot(pixel.x - other.x, pixel.y - other.y)),
  );
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(44);
});

test('a dragged handle stays under the pointer', () => {
  expect(measureDragError(openVisualizer('feasible-region'), '2', 40, -10)).toBeLessThan(4);
});

test('dragging one line leaves the other handles in place', () => {
  const opened = openVisualizer('feasible-region');
  const target = findHandleTarget(opened, '2');
  const { pixel } = findHandleTarget(opened, '1');
  const scene = dragTarget(opened.visualizer.panels, opened.scene, target, pixel);
  expect(findHandleTarget({ ...opened, scene }, '1').pixel).toEqual(pixel);
});

test('changing a limit after a drag leaves the other handles in place', () => {
  const dragged = dragHandle(openVisualizer('feasible-region'), '1', { x: 1, y: 6 });
  const state = setAtPath(dragged.scene.state, ['data', 'constraints', 0, 'limit'], 3);
  const edited = { ...dragged, scene: { ...dragged.scene, state } };
  expect(findHandleTarget(edited, '1').pixel).toEqual(findHandleTarget(dragged, '1').pixel);
});

test('changing a coefficient after a drag lays the handles out again', () => {
  const { state } = dragHandle(openVisualizer('feasible-region'), '2', { x: 3, y: 3 }).scene;
  const { data } = setAtPath(state, ['data', 'constraints', 2, 'coefficients', 0], 2);
  const edited = openVisualizer('feasible-region', { data });
  const expected = openVisualizer('feasible-region', { data: { constraints: data.constraints } });
  expect(edited.pictures[0].handles).toEqual(expected.pictures[0].handles);
});

test('a held handle moves clear of the dial when the view changes', () => {
  const { state } = dragHandle(openVisualizer('feasible-region'), '0', { x: 4, y: 8 }).scene;
  const [{ handles, view }] = openVisualizer('feasible-region', state, SMALL_CANVAS).pictures;
  const { x, y } = handles.find(({ id }) => id === '1');
  expect(isUnderDial([x, y], view)).toBe(false);
});

test('a state with an invalid lastDrag still opens', () => {
  const opened = openVisualizer('feasible-region', { data: { lastDrag: { fractions: [2] } } });
  expect(opened.summary).toBe(openVisualizer('feasible-region').summary);
});
