import { catalan } from 'mathjs';

import { listCombinations, listIntegers } from '../support/enumeration';
import { createSeededRandom } from '../support/seededRandom';
import { dragHandle, tapHandle } from './support/canvasInput';
import { openVisualizer } from './support/openVisualizer';

function isAllowed(moves, { blockedPoints, rule }) {
  return listIntegers(0, moves.length).every((stepCount) => {
    const x = [...moves.slice(0, stepCount)].filter((move) => move === 'R').length;
    const y = stepCount - x;
    const isBlocked = blockedPoints.some((point) => point.x === x && point.y === y);
    return !isBlocked && (rule === 'any' || y <= x);
  });
}

function listPaths({ values: { m, n }, data }) {
  const steps = listIntegers(1, m + n);
  return listCombinations(steps, m)
    .map((rightSteps) => steps.map((step) => (rightSteps.includes(step) ? 'R' : 'U')).join(''))
    .filter((moves) => isAllowed(moves, data));
}

function listRandomStates() {
  const { getInteger, pickItem } = createSeededRandom('lattice-paths');
  return Array.from({ length: 100 }, () => ({
    values: { m: getInteger(1, 5), n: getInteger(1, 4) },
    data: {
      blockedPoints: Array.from({ length: getInteger(0, 3) }, () => ({
        x: getInteger(0, 5),
        y: getInteger(0, 4),
      })),
      rule: pickItem(['any', 'belowDiagonal']),
      pathRank: getInteger(0, 200),
    },
  }));
}

test('the number of paths matches enumeration', () => {
  for (const state of listRandomStates()) {
    expect(openVisualizer('lattice-paths', state).values.Paths).toBe(
      String(listPaths(state).length),
    );
  }
});

test('the drawn path is an allowed one', () => {
  for (const state of listRandomStates().filter((candidate) => listPaths(candidate).length > 0)) {
    expect(listPaths(state)).toContain(openVisualizer('lattice-paths', state).values['Path drawn']);
  }
});

test.each([1, 4, 10])(
  'paths below the diagonal of a square of side %d give a Catalan number',
  (size) => {
    const state = { values: { m: size, n: size }, data: { rule: 'belowDiagonal' } };
    const { values, readout } = openVisualizer('lattice-paths', state);
    expect(values.Paths).toBe(String(catalan(size)));
    expect(readout.message.title).toBe('Catalan number');
  },
);

test('a tap blocks a point', () => {
  expect(tapHandle(openVisualizer('lattice-paths'), 'point-2-2').values['Ruled out']).toBe('60');
});

test('a tap opens a blocked point', () => {
  const blockedPoints = listIntegers(0, 3).map((x) => ({ x, y: 3 - x }));
  const opened = openVisualizer('lattice-paths', { data: { blockedPoints } });
  expect(tapHandle(opened, 'point-1-2').values.Paths).toBe('45');
});

test('dragging the end snaps it to a lattice point', () => {
  const { scene } = dragHandle(openVisualizer('lattice-paths'), 'end', { x: 5.8, y: 2.3 });
  expect(scene.state.values).toEqual({ m: 6, n: 2 });
});
