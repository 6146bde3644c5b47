import { combinations, combinationsWithRep, permutations } from 'mathjs';

import { getSelectionAtRank } from '@/math/combinatorics/selectionCounts';
import { SELECTION_RULES } from '@/visualizers/combinatorics/selectionPage';

import { listIntegers, listTuples } from '../support/enumeration';
import { tapHandle } from './support/canvasInput';
import { openVisualizer } from './support/openVisualizer';

const SIZES = listIntegers(1, 5).flatMap((n) => listIntegers(0, 4).map((k) => ({ n, k })));
const COMBINATION_RULE = { isOrdered: false, allowsRepeats: false };

function listSelections(n, k, { isOrdered, allowsRepeats }) {
  return listTuples(listIntegers(0, n - 1), k)
    .filter((items) => allowsRepeats || new Set(items).size === k)
    .filter((items) => isOrdered || String(items) === String(items.toSorted()));
}

function openSelections(n, k, rule) {
  return openVisualizer('selections', { values: { n, k }, data: rule });
}

describe.each(SELECTION_RULES)('ordered: $isOrdered, repeats: $allowsRepeats', (rule) => {
  test('the count matches enumeration', () => {
    for (const { n, k } of SIZES) {
      expect(openSelections(n, k, rule).values.Selections).toBe(
        String(listSelections(n, k, rule).length),
      );
    }
  });

  test('ranks list every selection in lexicographic order', () => {
    for (const { n, k } of SIZES) {
      const expected = listSelections(n, k, rule);
      expect(expected.map((_, rank) => getSelectionAtRank(n, k, rule, rank))).toEqual(expected);
    }
  });
});

test.each([
  [COMBINATION_RULE, combinations(52, 7)],
  [{ isOrdered: false, allowsRepeats: true }, combinationsWithRep(52, 7)],
  [{ isOrdered: true, allowsRepeats: false }, permutations(52, 7)],
])('choosing 7 from 52 with %j matches mathjs', (rule, expected) => {
  expect(openSelections(52, 7, rule).values.Selections).toBe(String(expected));
});

test('a count beyond double precision is exact', () => {
  const { values } = openSelections(51, 20, { isOrdered: true, allowsRepeats: true });
  expect(values['Exact count']).toBe(String(51n ** 20n));
});

test('a combination is explained by division', () => {
  expect(openSelections(5, 3, COMBINATION_RULE).summary).toContain(
    '3! orders count as one: 60 ÷ 6',
  );
});

test('the next page continues the list', () => {
  const firstPage = openSelections(7, 3, COMBINATION_RULE);
  const cells = [firstPage, tapHandle(firstPage, 'next')].flatMap(
    ({ scene }) => scene.prepared.cells,
  );
  expect(cells.map(({ items }) => items)).toEqual(listSelections(7, 3, COMBINATION_RULE));
});

test('tapping a count selects its rule', () => {
  expect(tapHandle(openSelections(5, 2, COMBINATION_RULE), 'rule-1').values.Formula).toBe(
    'P(5, 2)',
  );
});
