import { gcd, lcm } from 'mathjs';

import { listCombinations, listIntegers, listPermutations } from '../support/enumeration';
import { createSeededRandom } from '../support/seededRandom';
import { tapHandle } from './support/canvasInput';
import { findControl, pressAction, typeText } from './support/controlInput';
import { openQuestion, openShippedState, openVisualizer } from './support/openVisualizer';

function listDivisors(n) {
  return listIntegers(1, n).filter((divisor) => n % divisor === 0);
}

function openDivisors(n, pair = []) {
  return openVisualizer('hasse', { values: { n }, data: { selectedNames: pair.map(String) } });
}

test('meet and join of divisors are gcd and lcm', () => {
  const random = createSeededRandom('divisors');
  for (const n of listIntegers(1, 240)) {
    const pair = [random.pickItem(listDivisors(n)), random.pickItem(listDivisors(n))];
    expect(openDivisors(n, pair).values).toMatchObject({
      Meet: String(gcd(...pair)),
      Join: String(lcm(...pair)),
    });
  }
});

test('a divisor d has a complement exactly when it is coprime to n/d', () => {
  for (const n of listIntegers(1, 120)) {
    const expected = listDivisors(n).filter((divisor) => gcd(divisor, n / divisor) > 1).length;
    expect(openDivisors(n).values['Elements with no complement']).toBe(String(expected));
  }
});

test('no two divisors share a position', () => {
  for (const n of listIntegers(1, 420)) {
    const { positions } = openDivisors(n).scene.prepared;
    expect(new Set(positions.map(({ level, offset }) => `${level} ${offset}`)).size).toBe(
      positions.length,
    );
  }
});

test('the count of total orders agrees with brute force', () => {
  const random = createSeededRandom('linear extensions');
  const elements = [...'abcde'];
  const permutations = listPermutations(elements);
  for (let trial = 0; trial < 200; trial += 1) {
    const pairs = listCombinations(elements, 2).filter(() => random.getFraction() < 0.35);
    const chains = [...pairs.map((pair) => pair.join('<')), ...elements].join();
    const extensions = permutations.filter((order) =>
      pairs.every(([lower, upper]) => order.indexOf(lower) < order.indexOf(upper)),
    );
    const { values } = openVisualizer('hasse', { data: { source: 'chains', chains } });
    expect(values['Total orders that contain it']).toBe(String(extensions.length));
  }
});

test('the down-sets of the subsets of four letters number Dedekind’s 168', () => {
  const { values } = openVisualizer('hasse', {
    values: { letterCount: 4 },
    data: { source: 'subsets' },
  });
  expect(values['Subsets closed downwards']).toBe('168');
});

test('names a poset that is no lattice, with the pair that fails', () => {
  expect(openShippedState('hasse', 'Not a lattice').readout.message).toMatchObject({
    title: 'Not a lattice',
    detail: '2 and 3 have no join: none of the upper bounds 12, 18 is least.',
  });
});

test('adding 6 repairs the poset that is no lattice', () => {
  const opened = typeText(
    openShippedState('hasse', 'Not a lattice'),
    'Numbers',
    '1,2,3,12,18,36,6',
  );
  expect(opened.readout.message.title).toBe('Distributive lattice');
});

test.each([
  ['Diamond', 'Lattice, not distributive'],
  ['Pentagon', 'Lattice, not distributive'],
  ['Bow tie', 'Not a lattice'],
  ['Divisors of 36', 'Distributive lattice'],
])('the example "%s" is named "%s"', (label, title) => {
  expect(pressAction(openVisualizer('hasse'), label).readout.message.title).toBe(title);
});

test('two taps select a pair', () => {
  const opened = tapHandle(tapHandle(openShippedState('hasse', 'No complement'), '4'), '5');
  expect(opened.values).toMatchObject({ Meet: '1', Join: '20', Complement: '5′ = 4' });
});

test.each([
  [{ values: { n: 720 } }, 'the limit is 24'],
  [{ values: { n: 1024 } }, 'up to 10 elements tall'],
  [{ data: { source: 'chains', chains: '(a,b), (b,a)' } }, 'Not a partial order'],
  [{ data: { source: 'numbers', numbers: '0,2' } }, 'from 1 up'],
])('refuses %j', (state, message) => {
  expect(() => openVisualizer('hasse', state)).toThrow(message);
});

test.each([
  ['sets-relations-08', 'Elements with no complement', '4'],
  ['sets-relations-12', 'Subsets closed downwards', '13'],
  ['gate-2024-cs2-q34', 'Total orders that contain it', '5'],
])('question %s has "%s" = %s', (questionId, label, expected) => {
  expect(openQuestion(questionId).values[label]).toBe(expected);
});

test('a button of the element control pairs with the latest selection', () => {
  const opened = openVisualizer('hasse', {
    values: { n: 360 },
    data: { selectedNames: ['6', '4'] },
  });
  const buttons = findControl(opened, 'Pair').rows.flatMap(({ cells }) => cells);
  const state = buttons.find(({ text }) => text === '45').apply();
  expect(openVisualizer('hasse', state).values.Join).toBe('180');
});
