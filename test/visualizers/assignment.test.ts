import { listIntegers, listPermutations, sumBy } from '../support/enumeration';
import { createSeededRandom } from '../support/seededRandom';
import { tapHandle } from './support/canvasInput';
import { openQuestion, openVisualizer } from './support/openVisualizer';

function listSeededProblems(count) {
  const random = createSeededRandom('assignment');
  return Array.from({ length: count }, () => {
    const length = random.getInteger(2, 5);
    const createRow = () => Array.from({ length }, () => random.getInteger(-4, 24) / 2);
    const rowCount = random.pickItem([length, random.getInteger(2, 5)]);
    return {
      costs: Array.from({ length: rowCount }, createRow),
      sense: random.pickItem(['min', 'max']),
    };
  });
}

/** Lists the total of every distinct assignment. */
function listTotals(costs) {
  const size = Math.max(costs.length, costs[0].length);
  const totalByPairs = new Map();
  for (const columns of listPermutations(listIntegers(0, size - 1))) {
    const pairs = [...columns.entries()].filter(
      ([row, column]) => costs[row]?.[column] !== undefined,
    );
    totalByPairs.set(
      String(pairs),
      sumBy(pairs, ([row, column]) => costs[row][column]),
    );
  }
  return [...totalByPairs.values()];
}

describe('500 seeded problems', () => {
  const cases = listSeededProblems(500).map((data) => {
    const totals = listTotals(data.costs);
    const bestTotal = data.sense === 'min' ? Math.min(...totals) : Math.max(...totals);
    return { totals, bestTotal, ...openVisualizer('assignment', { data }) };
  });

  test('the optimum agrees with brute force', () => {
    for (const { readout, bestTotal } of cases) {
      expect(readout.figures[0].value).toBeCloseTo(bestTotal, 8);
    }
  });

  test('the number of optima agrees with brute force', () => {
    for (const { values, totals, bestTotal } of cases) {
      expect(Number(values['Optimal assignments'])).toBe(
        totals.filter((total) => total === bestTotal).length,
      );
    }
  });

  describe('every cover', () => {
    const coverSteps = cases
      .flatMap(({ scene }) => scene.prepared.steps)
      .filter(({ kind }) => kind === 'cover');

    test('holds every zero', () => {
      const uncoveredZeros = coverSteps.flatMap(({ cover, zeroCells }) =>
        zeroCells.filter(
          ({ row, column }) => !cover.rows.includes(row) && !cover.columns.includes(column),
        ),
      );
      expect(uncoveredZeros).toEqual([]);
    });

    test('has as many lines as its matching has cells', () => {
      for (const { cover, matching } of coverSteps) {
        expect(cover.rows.length + cover.columns.length).toBe(matching.length);
      }
    });
  });
});

test("the notes' example ends on the table in the notes", () => {
  const costs = [
    [4, 7, 9],
    [3, 8, 8],
    [6, 5, 6],
  ];
  const { steps } = openVisualizer('assignment', { data: { costs } }).scene.prepared;
  expect(steps.at(-1).entries.map((row) => row.join(' '))).toEqual(['0 0 1', '0 2 1', '4 0 0']);
});

test('tapping a cell gives it the slider', () => {
  const { visualizer, scene } = tapHandle(openVisualizer('assignment'), 'Select W₃→J₂');
  const slider = visualizer.listControls(scene).find(({ kind }) => kind === 'slider');
  expect(slider.path).toEqual(['data', 'costs', 2, 1]);
});

test('a sixth job is refused', () => {
  const costs = Array(2).fill([1, 2, 3, 4, 5, 6]);
  expect(() => openVisualizer('assignment', { data: { costs } })).toThrow('Use at most 5 jobs');
});

test.each([
  ['transportation-assignment-04', 28],
  ['transportation-assignment-08', 29],
  ['transportation-assignment-13', 34],
  ['gate-2019-ma-q48', 27],
  ['gate-2022-ma-q57', 27],
])('the link from %s shows its key', (questionId, expected) => {
  expect(openQuestion(questionId).readout.figures[0].value).toBe(expected);
});
