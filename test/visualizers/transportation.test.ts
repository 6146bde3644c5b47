import { solveTransportationWithHighs } from '../support/linearProgram';
import { createSeededRandom } from '../support/seededRandom';
import {
  computeLeastCostMethodCost,
  computeNorthWestCornerCost,
} from '../support/transportationStarts';
import { tapHandle } from './support/canvasInput';
import { openQuestion, openVisualizer } from './support/openVisualizer';

const NOTES_EXAMPLE = {
  costs: [
    [4, 7, 5],
    [8, 3, 8],
  ],
  supply: [30, 40],
  demand: [20, 25, 25],
};

/** Small quantities make degenerate and unbalanced problems common. */
function listSeededProblems(seed, count) {
  const random = createSeededRandom(seed);
  const createVector = (length, min, max) =>
    Array.from({ length }, () => random.getInteger(min, max));
  return Array.from({ length: count }, () => {
    const supply = createVector(random.getInteger(2, 5), 0, 8);
    const demand = createVector(random.getInteger(2, 5), 0, 8);
    const costs = supply.map(() => createVector(demand.length, -1, 12));
    return { costs, supply, demand, start: random.pickItem(['north-west', 'least-cost', 'vogel']) };
  });
}

/** Opposite tilts of the costs cancel exactly when one plan is optimal for both. */
async function hasManyOptima({ costs, supply, demand }, minCost) {
  const tiltCosts = (factor) =>
    costs.map((entries, row) =>
      entries.map((cost, column) => cost + factor * Math.sin((5 * row + column) ** 2)),
    );
  const raised = await solveTransportationWithHighs(tiltCosts(0.01), supply, demand);
  const lowered = await solveTransportationWithHighs(tiltCosts(-0.01), supply, demand);
  return raised.value + lowered.value < 2 * minCost - 1e-7;
}

describe('500 seeded problems', () => {
  const cases = listSeededProblems('transportation', 500).map((data) => ({
    data,
    ...openVisualizer('transportation', { data }),
  }));

  test('the minimum cost agrees with HiGHS', async () => {
    for (const { data, values } of cases) {
      const expected = await solveTransportationWithHighs(data.costs, data.supply, data.demand);
      expect(values['Minimum cost']).toBeCloseTo(expected.value, 8);
    }
  }, 60_000);

  test('many optima are named exactly when HiGHS finds a second plan', async () => {
    for (const { data, values, summary } of cases.slice(0, 150)) {
      expect(/many optima/i.test(summary)).toBe(await hasManyOptima(data, values['Minimum cost']));
    }
  }, 60_000);

  test('the optimal plan has m + n − 1 basic cells', () => {
    for (const { scene, values } of cases) {
      expect(scene.prepared.steps.at(-1).shipments).toHaveLength(Number(values['Basic cells']));
    }
  });

  test.each([
    ['North-west start', computeNorthWestCornerCost],
    ['Least cost start', computeLeastCostMethodCost],
  ])('the %s of a balanced problem agrees with a greedy fill', (label, computeCost) => {
    for (const { data, values } of cases.filter(({ summary }) => !summary.includes('Unbalanced'))) {
      expect(values[label]).toBeCloseTo(computeCost(data.costs, data.supply, data.demand), 8);
    }
  });
});

test("the notes' example moves 10 units round one loop", () => {
  const { steps } = openVisualizer('transportation', { data: NOTES_EXAMPLE }).scene.prepared;
  expect(steps.filter(({ loop }) => loop).map(({ caption }) => caption)).toEqual([
    'New cost: 395 − 7 × 10 = 325',
  ]);
});

test.each([
  [[30, 55], 'Dummy D₄ takes the spare 15.'],
  [[30, 33], 'Dummy S₃ covers the missing 7.'],
])('supplies of %j are balanced by a dummy', (supply, expected) => {
  const { readout } = openVisualizer('transportation', { data: { ...NOTES_EXAMPLE, supply } });
  expect(readout.message.detail).toBe(expected);
});

test('decimal quantities balance exactly', () => {
  const data = { ...NOTES_EXAMPLE, supply: [0.1, 0.2], demand: [0.15, 0.1, 0.05] };
  expect(openVisualizer('transportation', { data }).summary).not.toContain('Unbalanced');
});

test('a row and a column that run out together make a degenerate start', () => {
  const data = { ...NOTES_EXAMPLE, supply: [45, 25] };
  expect(openVisualizer('transportation', { data }).summary).toContain('Degenerate');
});

test('tapping an unused cell adds up the costs round its loop', () => {
  const { pictures } = tapHandle(
    openVisualizer('transportation', { data: NOTES_EXAMPLE }),
    'Select S₂→D₁',
  );
  expect(pictures[0].marks.at(-1).text).toBe('Using S₂→D₁: 8 − 8 + 5 − 4 = +1 a unit');
});

test.each([
  [{ supply: [30, -1] }, 'cannot be negative'],
  [{ supply: [30] }, 'one supply for each row'],
  [{ costs: Array(6).fill([1, 2, 3]) }, 'Use at most 5 sources'],
])('%j is refused', (change, expected) => {
  expect(() => openVisualizer('transportation', { data: { ...NOTES_EXAMPLE, ...change } })).toThrow(
    expected,
  );
});

test.each([
  ['transportation-assignment-02', 'Starting cost', 530],
  ['transportation-assignment-03', 'Starting cost', 350],
  ['transportation-assignment-05', 'Starting cost', 300],
  ['transportation-assignment-12', 'Minimum cost', 455],
  ['gate-2017-ma-q54', 'Minimum cost', 590],
  ['gate-2018-ma-q55', 'Minimum cost', 57],
  ['gate-2022-ma-q64', 'Starting cost', 105],
  ['gate-2024-me-q65', 'Minimum cost', 12300],
])('the link from %s shows its key', (questionId, label, expected) => {
  expect(openQuestion(questionId).values[label]).toBe(expected);
});
