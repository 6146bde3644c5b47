import { findMinimalCover } from '@/math/logic/minimalCover';

import { listCombinations, listIntegers, listTuples } from '../support/enumeration';
import { listAssignments, parseLogicFormula } from '../support/logicFormula';
import { createSeededRandom } from '../support/seededRandom';
import { tapHandle } from './support/canvasInput';
import { typeText } from './support/controlInput';
import { openQuestion, openShippedState, openVisualizer } from './support/openVisualizer';

const VARIABLES = [...'pqrs'];
const CONNECTIVES = ['\\wedge', '\\vee', '\\oplus', '\\to', '\\leftrightarrow'];

function createRandomFormula(random, depth) {
  const negation = random.pickItem(['', '', '\\neg ']);
  if (depth === 0) {
    return negation + random.pickItem(VARIABLES);
  }
  const left = createRandomFormula(random, depth - 1);
  const right = createRandomFormula(random, depth - 1);
  return `${negation}(${left}${random.pickItem(CONNECTIVES)} ${right})`;
}

const FORMULAS = listIntegers(1, 200).map((seed) =>
  createRandomFormula(createSeededRandom(seed), 3),
);

function openFormula(expr, comparison = '') {
  return openVisualizer('truth-table', { expr, data: { comparison, pinnedVariables: VARIABLES } });
}

/** Tries every set of product terms in three variables, smallest first. */
function countTermsByBruteForce(values) {
  const assignments = listIntegers(0, 7);
  const terms = listTuples([...'01.'], 3)
    .map((pattern) => new RegExp(pattern.join('')))
    .map((pattern) =>
      assignments.filter((index) => pattern.test(index.toString(2).padStart(3, '0'))),
    )
    .filter((term) => term.every((index) => values[index]));
  const trueCount = values.filter(Boolean).length;
  return listIntegers(0, 4).find((termCount) =>
    listCombinations(terms, termCount).some((cover) => new Set(cover.flat()).size === trueCount),
  );
}

test('the minterms agree with an independent evaluator', () => {
  for (const formula of FORMULAS) {
    const values = listAssignments(VARIABLES).map(parseLogicFormula(formula));
    const expected = listIntegers(0, 15).filter((index) => values[index]);
    expect(openFormula(formula).values.Minterms).toBe(expected.join(', ') || 'none');
  }
});

test('the simplest form is equivalent to the formula', () => {
  for (const formula of FORMULAS) {
    const simplestForm = openFormula(formula).values['Simplest form of X'];
    expect(openFormula(formula, simplestForm).readout.message.title).toBe('Equivalent');
  }
});

test('the cover has the fewest terms for every function of three variables', () => {
  for (const values of listTuples([false, true], 8)) {
    expect(findMinimalCover(values)).toHaveLength(countTermsByBruteForce(values));
  }
});

test.each([
  ['p∨¬p', 'Tautology'],
  ['p∧¬p', 'Contradiction'],
  ['p→q', 'Satisfiable'],
])('classifies %s as %s', (formula, title) => {
  expect(openFormula(formula).readout.message.title).toBe(title);
});

test('gives a counter-example to an equivalence', () => {
  expect(openShippedState('truth-table', 'The converse trap').readout.message.detail).toBe(
    'Only Y is true at p=T, q=F.',
  );
});

test('accepts the contrapositive as equivalent', () => {
  const opened = typeText(openShippedState('truth-table', 'The converse trap'), 'Y', '¬q→¬p');
  expect(opened.readout.message.title).toBe('Equivalent');
});

test('completing the top row of the map forms a third group', () => {
  const opened = openShippedState('truth-table', 'The corners are neighbours');
  expect(tapHandle(tapHandle(opened, 'cell-2-2'), 'cell-2-3').values.Groups).toBe('3');
});

test('a flip keeps a variable that leaves the formula', () => {
  const opened = openVisualizer('truth-table', { expr: 'p∧q', data: { tapAction: 'flip' } });
  expect(tapHandle(opened, 'cell-3-1').values).toMatchObject({
    'Simplest form of X': 'p',
    'X is true': '2 of 4',
  });
});

test('refuses a fifth variable', () => {
  expect(() => openFormula('t')).toThrow('The limit is 4 variables');
});

test.each([
  ['logic-02', 'X is true', '5 of 8'],
  ['logic-09', 'X implies Y', 'yes'],
  ['logic-10', 'Rows differ', '4'],
])('question %s has "%s" = %s', (questionId, label, expected) => {
  expect(openQuestion(questionId).values[label]).toBe(expected);
});
