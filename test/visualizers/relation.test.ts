import { Matrix } from 'ml-matrix';

import { listIntegers, listSubsets, listTuples } from '../support/enumeration';
import { createSeededRandom } from '../support/seededRandom';
import { tapHandle } from './support/canvasInput';
import { findControl, typeText } from './support/controlInput';
import { openQuestion, openShippedState, openVisualizer } from './support/openVisualizer';

function typeSet(text) {
  return typeText(openVisualizer('relation'), 'Set', text);
}

function openPairs(size, pairs, closure = 'none') {
  const pairsText = pairs.map((pair) => `(${pair})`).join();
  return openVisualizer('relation', {
    data: { elements: `1..${size}`, pairs: pairsText, closure },
  });
}

function openRule(elements, expr) {
  return openVisualizer('relation', { expr, data: { elements, source: 'rule' } });
}

/** Counts the non-zero entries of M(I + M)ⁿ. */
function countReachablePairs(size, pairs) {
  const adjacency = Matrix.zeros(size, size);
  pairs.forEach(([from, to]) => adjacency.set(from - 1, to - 1, 1));
  const stepMatrix = Matrix.eye(size).add(adjacency);
  const walkCounts = listIntegers(1, size).reduce((product) => product.mmul(stepMatrix), adjacency);
  return walkCounts.to1DArray().filter(Boolean).length;
}

describe('of the 512 relations on three elements', () => {
  const relations = listSubsets(listTuples([1, 2, 3], 2)).map((pairs) => openPairs(3, pairs));

  test.each([
    [64, 'Reflexive'],
    [64, 'Symmetric'],
    [216, 'Antisymmetric'],
    [171, 'Transitive'],
  ])('%d are %s', (expected, label) => {
    expect(relations.filter(({ values }) => label in values).length).toBe(expected);
  });

  test.each([
    [5, 'Equivalence relation'],
    [6, 'Total order'],
  ])('%d are named "%s"', (expected, title) => {
    expect(relations.filter(({ readout }) => readout.message?.title === title).length).toBe(
      expected,
    );
  });

  test('19 are partial orders', () => {
    expect(relations.filter(({ scene }) => scene.prepared.stages[0].isPartialOrder).length).toBe(
      19,
    );
  });
});

test('the transitive closure agrees with matrix powers', () => {
  const random = createSeededRandom('closure');
  for (let trial = 0; trial < 200; trial += 1) {
    const size = random.getInteger(2, 8);
    const pairs = listTuples(listIntegers(1, size), 2).filter(() => random.getFraction() < 0.2);
    expect(openPairs(size, pairs, 'transitive').values.Total).toBe(
      String(countReachablePairs(size, pairs)),
    );
  }
});

test.each([
  ['reflexive', '6'],
  ['symmetric', '4'],
  ['equivalence', '10'],
])('the %s closure of 1 → 2 → 3 on four elements has %s pairs', (closure, expected) => {
  expect(openPairs(4, ['1,2', '2,3'], closure).values.Total).toBe(expected);
});

test('gives a counter-example to transitivity', () => {
  expect(openVisualizer('relation').readout.message.detail).toBe(
    'It has (1,2) and (2,3), but not (1,3).',
  );
});

test('tapping a property shows its counter-example', () => {
  expect(tapHandle(openVisualizer('relation'), 'symmetric').readout.message.detail).toBe(
    'It has (1,2), but not (2,1).',
  );
});

test('tapping the missing pair completes a partial order', () => {
  expect(tapHandle(openVisualizer('relation'), 'cell-1-3').readout.message.title).toBe(
    'Partial order',
  );
});

test('closing a path into a cycle fills its transitive closure', () => {
  expect(tapHandle(openShippedState('relation', 'Shortcuts spread'), 'cell-5-1').values.Total).toBe(
    '25',
  );
});

test('removing an element removes its pairs', () => {
  expect(typeText(openVisualizer('relation'), 'Set', '{1, 2}').values.Pairs).toBe(
    '(1,1), (1,2), (2,2)',
  );
});

test.each([
  ['0..2', 'x|y', '6'],
  ['1, ..., 4', '|x-y|<=1', '10'],
  ['-2..2', 'x^2=y^2', '9'],
])('on %s, the rule %s gives %s pairs', (elements, rule, expected) => {
  expect(openRule(elements, rule).values['Pairs in R']).toBe(expected);
});

test.each([
  ['1..13', 'x<y', 'the limit is 12'],
  ['a,b', 'x<y', 'needs a set of numbers'],
  ['1..3', 'x+y', 'Write one comparison'],
  ['0..3', 'x/y=1', 'not a whole number'],
])('on %s, the rule %s is refused', (elements, rule, message) => {
  expect(() => openRule(elements, rule)).toThrow(message);
});

test.each([
  ['sets-relations-05', 'Total', '18'],
  ['sets-relations-06', 'Pairs in R', '40'],
])('question %s has "%s" = %s', (questionId, label, expected) => {
  expect(openQuestion(questionId).values[label]).toBe(expected);
});

test.each([
  ['2, 4, ..., 12', '2 4 6 8 10 12'],
  ['{−3,−1,1,…,5}', '-3 -1 1 3 5'],
  ['9,6,…,0', '9 6 3 0'],
  ['1, 4…6', '1 4 5 6'],
])('the typed set %s holds %s', (elements, expected) => {
  expect(typeSet(elements).scene.prepared.names.join(' ')).toBe(expected);
});

test.each(['1,2,4,…,16', '2,4,…,9', '2,2,…,2'])(
  'the uneven progression %s is refused',
  (elements) => {
    expect(() => typeSet(elements)).toThrow('Use equal steps');
  },
);

test('dots in a stored set step by 1', () => {
  expect(openRule('1,2,4,…,7', 'x<y').scene.prepared.names.join(' ')).toBe('1 2 4 5 6 7');
});

test('a button of the matrix control toggles its own pair', () => {
  const { rows } = findControl(openRule('1..12', 'x>12'), 'Matrix');
  expect(rows[10].cells[2].apply().data.pairs).toBe('(11,3)');
});
