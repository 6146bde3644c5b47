import { evaluateExpression } from '@/math/expression/evaluateExpression';
import { formatExpression } from '@/math/expression/formatExpression';
import { parseExpression } from '@/math/expression/parseExpression';
import { collectTerms } from '@/math/fields/collectTerms';

import { createSeededRandom } from '../support/seededRandom';

const VARIABLES = ['x', 'y'];

function formatCollected(source) {
  return formatExpression(collectTerms(parseExpression(source, VARIABLES)));
}

function evaluateSource(source) {
  return evaluateExpression(parseExpression(source, VARIABLES), { x: 0.7, y: -1.3 });
}

function createRandomSource(random, depth) {
  if (depth === 0) {
    return random.pickItem([
      'x',
      'y',
      '2',
      '0',
      '(-3)',
      '(x/3)',
      '(-y)',
      '(1/x)',
      '(2/(3y/x))',
      'pi',
      'sin(x)',
    ]);
  }
  const operator = random.pickItem(['+', '-', '*']);
  return `(${createRandomSource(random, depth - 1)}${operator}${createRandomSource(random, depth - 1)})`;
}

test.each([
  ['2x/2-(-1)', 'x + 1'],
  ['2xy-y*2*x', '0'],
  ['3*(-2x/3)*exp(y)', '−2·x·exp(y)'],
  ['x/2+x/3', '5·x/6'],
  ['2*pi*x+pi*x', '3·π·x'],
  ['-(-2y/(2sqrt(x)))', 'y/√(x)'],
  ['xy/(x+y)-yx/(x+y)', '0'],
  ['x^(1/3-1)', 'x^(−2/3)'],
])('%s becomes %s', (source, expected) => {
  expect(formatCollected(source)).toBe(expected);
});

test('the displayed formula keeps its value', () => {
  const random = createSeededRandom('collectTerms');
  for (let trial = 0; trial < 300; trial += 1) {
    const source = createRandomSource(random, 3);
    expect(evaluateSource(formatCollected(source))).toBeCloseTo(evaluateSource(source), 8);
  }
});
