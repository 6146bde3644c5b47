import { listIntegers, listTuples } from '../support/enumeration';
import { parseLogicFormula } from '../support/logicFormula';
import { createSeededRandom } from '../support/seededRandom';
import { tapHandle } from './support/canvasInput';
import { findControl, pressAction, typeText } from './support/controlInput';
import { openQuestion, openShippedState, openVisualizer } from './support/openVisualizer';

function listVerdicts({ readout }) {
  return readout.figures.map(({ value }) => value === 'True');
}

test.each([
  '\\forall x\\exists y P(x,y)',
  '\\exists y\\forall x P(x,y)',
  '\\exists x\\forall y(x\\ne y\\to P(y,x))',
  '\\forall x(Q(x)\\to\\neg\\forall y P(x,y))',
  '\\forall x\\forall y\\forall z((P(x,y)\\wedge P(y,z))\\to P(x,z))',
])('%s agrees with an independent evaluator', (expr) => {
  const random = createSeededRandom(expr);
  const domain = listIntegers(1, 3);
  for (let trial = 0; trial < 100; trial += 1) {
    const pairs = listTuples(domain, 2).filter(() => random.getFraction() < 0.5);
    const subset = domain.filter(() => random.getFraction() < 0.5);
    const data = { comparison: '', pairs, members: subset.map((element) => ['Q', element]) };
    const expected = parseLogicFormula(expr)({
      domain,
      P: (x, y) => pairs.some((pair) => pair[0] === x && pair[1] === y),
      Q: (x) => subset.includes(x),
    });
    expect(
      listVerdicts(openVisualizer('quantifiers', { expr, values: { domainSize: 3 }, data })),
    ).toEqual([expected]);
  }
});

test('the default grid shows that order matters', () => {
  expect(openVisualizer('quantifiers').readout.message.title).toBe('Order matters');
});

test('completing a column names it as the witness', () => {
  const opened = tapHandle(openShippedState('quantifiers', 'One tap from both'), 'cell-3-2');
  expect(opened.readout.message.detail).toContain('In B, y = 2 works');
});

test('a tap toggles a unary predicate', () => {
  const opened = tapHandle(openShippedState('quantifiers', 'Odd or even'), 'cell-1-1');
  expect(opened.readout.message.detail).toContain('In A, x = 1 fails');
});

test('finds a grid that separates ∀∃ from ∃∀', () => {
  const opened = openShippedState('quantifiers', 'It only works one way');
  expect(listVerdicts(pressAction(opened, 'Make only A true'))).toEqual([true, false]);
});

test('states the size searched when no grid separates the sentences', () => {
  expect(() => pressAction(openVisualizer('quantifiers'), 'Make only B true')).toThrow(
    'No grid with up to 3 elements',
  );
});

test('refuses a second binary predicate', () => {
  expect(() => typeText(openVisualizer('quantifiers'), 'B', '∀x R(x,x)')).toThrow(
    'one two-place predicate',
  );
});

test.each([
  ['logic-03', [true, false]],
  ['logic-08', [true, true]],
  ['logic-15', [true, true]],
])('question %s has the verdicts %j', (questionId, expected) => {
  expect(listVerdicts(openQuestion(questionId))).toEqual(expected);
});

test('a button of the grid control switches its own fact', () => {
  const { rows } = findControl(openVisualizer('quantifiers', { data: { pairs: [] } }), 'Grid');
  expect(rows[3].cells[1].apply().data.pairs).toEqual([[4, 2]]);
});
