import { gcd } from 'mathjs';

import { listIntegers } from '../support/enumeration';
import { tapHandle } from './support/canvasInput';
import { findControl, selectOption, typeText } from './support/controlInput';
import { openQuestion, openShippedState, openVisualizer } from './support/openVisualizer';

function openGroup(family, n, generator = '') {
  return openVisualizer('cayley', {
    values: { n },
    data: { family, generatorNames: [String(generator)] },
  });
}

test('k has order n/gcd(n, k) in Zₙ', () => {
  for (const n of listIntegers(2, 30)) {
    for (const k of listIntegers(0, n - 1)) {
      expect(openGroup('cyclic', n, k).values[`Order of ${k}`]).toBe(String(n / gcd(n, k)));
    }
  }
});

test('U(n) is cyclic exactly when n has a primitive root', () => {
  const nonCyclicModuli = listIntegers(2, 30).filter(
    (n) => openGroup('units', n).values.Cyclic === 'no',
  );
  expect(nonCyclicModuli).toEqual([8, 12, 15, 16, 20, 21, 24, 28, 30]);
});

test('Dₙ has |G| commuting pairs for each conjugacy class', () => {
  for (const n of listIntegers(3, 15)) {
    const classCount = n % 2 === 0 ? n / 2 + 3 : (n + 3) / 2;
    expect(openGroup('dihedral', n).values['Ordered pairs that commute']).toBe(
      String(2 * n * classCount),
    );
  }
});

test('r²s · r⁵s · rs = r⁵s in D₇', () => {
  const { names, products } = openGroup('dihedral', 7).scene.prepared;
  const [first, second, third] = ['r²s', 'r⁵s', 'rs'].map((name) => names.indexOf(name));
  expect(names[products[products[first][second]][third]]).toBe('r⁵s');
});

test('lists the cosets of ⟨2⟩ in U(15)', () => {
  expect(openGroup('units', 15, 2).readout.tables[0].rows).toEqual([
    ['H', '{1, 2, 4, 8}'],
    ['7 × H', '{7, 14, 13, 11}'],
  ]);
});

test.each([
  ['rs', 'Not normal'],
  ['r', 'Subgroup'],
])('tapping %s in D₃ gives "%s"', (name, title) => {
  expect(
    tapHandle(openShippedState('cayley', 'When the blocks break'), name).readout.message.title,
  ).toBe(title);
});

test('r² and s generate a subgroup of order 4 in D₄', () => {
  const opened = selectOption(openGroup('dihedral', 4, 'r²'), 'Generators of H', 'two');
  expect(tapHandle(opened, 's').values['Order of H']).toBe('4');
});

test.each([
  ['a*b', '1..5', 6, 'Not closed'],
  ['a-b', '0..4', 5, 'Not associative'],
  ['a', '0..2', 3, 'Only a semigroup'],
  ['a*b', '0..4', 5, 'Monoid, not a group'],
])('%s on %s modulo %d is named "%s"', (expr, elements, n, title) => {
  const opened = openVisualizer('cayley', {
    expr,
    values: { n },
    data: { family: 'custom', elements },
  });
  expect(opened.readout.message.title).toBe(title);
});

test('the identity of {2, 4, 6, 8} under multiplication modulo 10 is 6', () => {
  expect(openGroup('custom', 10).values.Identity).toBe('6');
});

test('keeping only the units modulo 6 gives a group', () => {
  expect(
    typeText(openShippedState('cayley', 'Not a group'), 'Set', '1,5').values['Order of G'],
  ).toBe('2');
});

test('refuses a group of more than 30 elements', () => {
  expect(() => openGroup('dihedral', 16)).toThrow('32 elements, and the limit is 30');
});

test.each([
  ['groups-01', 'Order of 15', '8'],
  ['groups-06', 'Order of 1', '5'],
  ['groups-07', 'Cyclic', 'yes'],
  ['groups-15', 'Ordered pairs that commute', '72'],
  ['gate-2024-cs2-q63', 'Self-inverse elements', '4'],
])('question %s has "%s" = %s', (questionId, label, expected) => {
  expect(openQuestion(questionId).values[label]).toBe(expected);
});

test('a button of the element control sets the generator', () => {
  const { rows } = findControl(openVisualizer('cayley', { values: { n: 30 } }), 'Generate H from');
  const button = rows.flatMap(({ cells }) => cells).find(({ text }) => text === '25');
  expect(openVisualizer('cayley', button.apply()).values['Order of 25']).toBe('6');
});
