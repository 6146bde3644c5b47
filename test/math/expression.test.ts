import fc from 'fast-check';
import { derivative, evaluate } from 'mathjs';

import { differentiateExpression } from '@/math/expression/differentiateExpression';
import { evaluateBatch } from '@/math/expression/evaluateBatch';
import { evaluateExpression } from '@/math/expression/evaluateExpression';
import { formatExpression } from '@/math/expression/formatExpression';
import { parseExpression, parseNumber } from '@/math/expression/parseExpression';
import { catchInputError } from '@/math/InputError';

import { isClose } from '../support/choices';

const VARIABLES = ['x', 'y', 't', 'a', 'b'];

function evaluateAt(source, x) {
  return evaluateExpression(parseExpression(source, VARIABLES), { x, y: 5, t: 1, a: 2, b: 3 });
}

describe('reading an expression', () => {
  test.each([
    ['exp(-x^2)', 2, 0.0183],
    ['2^-x', 3, 0.125],
    ['3/4x', 8, 6],
    ['3/4(x)', 8, 6],
    ['(x)(5)+1', 3, 16],
    ['sin^2(x)', 1, 0.7081],
    ['sin²(x)', 1, 0.7081],
    ['7−2×x÷4', 6, 4],
    ['x^(1/3)', -27, -3],
    ['x^(2/3)', -27, 9],
    ['x²+1', 3, 10],
    ['x⁻¹', 4, 0.25],
    ['-x^2', 3, -9],
    ['2^x^2', 3, 512],
    ['x^2y', 2, 20],
    ['x**3', 2, 8],
    ['a sin(bx)', 1, 0.2822],
    ['a·sin(bx)', 1, 0.2822],
    ['F(X) = SIN(PI X)', 0.5, 1],
    ['y=2πx', 1, 6.2832],
    ['|x|', -2, 2],
    ['2|x-|x||', -2, 8],
    ['|e^x|', 0, 1],
    ['log(x)', 1000, 3],
    ['ln(e)', 0, 1],
    ['2e-1', 0, 0.2],
    ['e^x sin(x)', 1, 2.2874],
    ['e^{2x}', 0.5, 2.7183],
    ['xe^(-x)', 1, 0.3679],
    ['√(x)+√x', 4, 4],
    ['\u00a0x\u200b+ 1 ', 1, 2],
  ])('%s at %d is %d', (source, x, expected) => {
    expect(evaluateAt(source, x)).toBeCloseTo(expected, 4);
  });

  test('an even root of a negative number is undefined', () => {
    expect(evaluateAt('x^(1/2)', -27)).toBeNaN();
  });

  test('99 nested brackets work', () => {
    expect(evaluateAt(`${'('.repeat(99)}x${')'.repeat(99)}`, 7)).toBe(7);
  });

  test.each([
    ['sin(x', 'Missing ")" after "sin(x"'],
    ['cosec(x)', 'Unknown name "cosec"'],
    ['constructor', 'Unknown name "constructor"'],
    ['e^-2t', 'Add brackets: e^(-2t)'],
    ['e^2x', 'Add brackets: e^(2x)'],
    ['sin x', 'as in sin(x)'],
    ['sinx', 'as in sin(x)'],
    ['sin^-1(x)', 'sin^-1 is not supported'],
    ['asin(x)', 'asin is not supported'],
    ['log2(x)', 'log takes no base'],
    ['x+', 'Missing a value after "x+"'],
    ['x)', 'Unexpected ")" after "x"'],
    ['x2', 'Missing an operator'],
    ['x$', 'Unknown symbol "$"'],
    ['', 'Nothing entered'],
  ])('"%s" is refused with: %s', (source, expectedMessage) => {
    expect(() => parseExpression(source, VARIABLES)).toThrow(expectedMessage);
  });

  test('200 characters are accepted and 201 are too long', () => {
    expect(evaluateAt('x'.repeat(200), 1)).toBe(1);
    expect(() => evaluateAt('x'.repeat(201), 1)).toThrow('Too long');
  });

  test.each([
    ['3/4x', '(3/4)·x'],
    ['-x^2', '−x²'],
    ['2^-x', '2^(−x)'],
    ['a sin(bx)', 'a·sin(b·x)'],
  ])('%s is shown as %s', (source, expected) => {
    expect(formatExpression(parseExpression(source, VARIABLES))).toBe(expected);
  });
});

describe('reading a number', () => {
  test.each([
    ['.375', 0.375],
    ['3/8', 0.375],
    ['−1.5', -1.5],
    ['1e-3', 0.001],
    ['2,75', 2.75],
    ['0,375', 0.375],
    ['5.', 5],
    ['sqrt(2)/2', Math.SQRT1_2],
  ])('%s is %d', (source, expected) => {
    expect(parseNumber(source)).toBeCloseTo(expected, 12);
  });

  test.each([
    ['1/2pi', 'Add brackets: 1/(2pi)'],
    ['1,000', 'ambiguous'],
    ['1,00,000', 'one decimal point'],
    ['1 1/2', 'Missing an operator'],
    ['1/0', 'Not a number'],
    ['1e999', 'too large'],
  ])('%s is refused with: %s', (source, expectedMessage) => {
    expect(() => parseNumber(source)).toThrow(expectedMessage);
  });
});

describe('random expressions', () => {
  const { source: sourceArbitrary } = fc.letrec((tie) => ({
    source: fc.oneof(
      { maxDepth: 3 },
      fc.constantFrom('x', 'x', '2', '0.7', 'pi'),
      tie('binary'),
      tie('binary'),
      tie('call'),
      tie('power'),
    ),
    binary: fc
      .tuple(tie('source'), fc.constantFrom('+', '-', '*', '*-', '/3/'), tie('source'))
      .map((parts) => parts.join('')),
    call: fc
      .tuple(fc.constantFrom('sin', 'cos', 'tanh', '', '-'), tie('source'))
      .map(([name, argument]) => `${name}(${argument})`),
    power: fc
      .tuple(tie('source'), fc.constantFrom('2', '3'))
      .map(([base, exponent]) => `(${base})^${exponent}`),
  }));
  const X = 1.2345;

  function assertForSources(predicate) {
    const definedSources = sourceArbitrary.filter(
      (source) => Math.abs(evaluateAt(source, X)) < 1e6,
    );
    fc.assert(fc.property(definedSources, predicate), { seed: 1, numRuns: 300 });
  }

  test('evaluate as they do in mathjs', () => {
    assertForSources((source) => isClose(evaluateAt(source, X), evaluate(source, { x: X })));
  });

  test('have the derivative that mathjs finds', () => {
    assertForSources((source) => {
      const slope = evaluateExpression(
        differentiateExpression(parseExpression(source, ['x']), 'x'),
        { x: X },
      );
      return isClose(slope, derivative(source, 'x', { simplify: false }).evaluate({ x: X }));
    });
  });

  test('evaluate the same in a batch', () => {
    assertForSources((source) => {
      const [value] = evaluateBatch(parseExpression(source, ['x']), {}, { x: [X] });
      return isClose(value, evaluateAt(source, X));
    });
  });

  test('keep their value when formatted and read again', () => {
    assertForSources((source) => {
      const reading = formatExpression(parseExpression(source, ['x']));
      return isClose(evaluateAt(reading, X), evaluateAt(source, X));
    });
  });
});

test.each([
  ['tan(2x)', 'tan(2x)'],
  ['sinh(x)cosh(x)', 'sinh(x)*cosh(x)'],
  ['ln(x²)', 'log(x^2)'],
  ['log(3x)', 'log10(3x)'],
  ['sqrt(1+x)', 'sqrt(1+x)'],
  ['|1-3x|', 'abs(1-3x)'],
  ['x^x', 'x^x'],
  ['e^(2x)+exp(-x)', 'e^(2x)+exp(-x)'],
])('the derivative of %s agrees with mathjs', (source, mathjsSource) => {
  const slope = evaluateExpression(differentiateExpression(parseExpression(source, ['x']), 'x'), {
    x: 0.6,
  });
  expect(slope).toBeCloseTo(derivative(mathjsSource, 'x').evaluate({ x: 0.6 }), 10);
});

test('10,000 random strings each give a tree or a message', () => {
  const fragments = [...'x2e.,+-*/^()[]| ²⁻√π=😀\\', 'sin', 'sin(', 'log', 'e^', '__proto__'];
  const sources = fc.string({ unit: fc.constantFrom(...fragments), maxLength: 14 });
  const property = fc.property(sources, (source) => {
    const result = catchInputError(() => formatExpression(parseExpression(source, VARIABLES)));
    return (result.ok ? result.value : result.message).length > 0;
  });
  fc.assert(property, { seed: 2, numRuns: 10_000 });
});

test('the number cos(π/2) is exactly 0', () => {
  expect(parseNumber('cos(π/2)')).toBe(0);
});

test('the number tan(π/2) has no finite value', () => {
  expect(() => parseNumber('tan(π/2)')).toThrow('no finite value');
});
