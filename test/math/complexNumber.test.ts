import { complex, divide, multiply, pow } from 'mathjs';

import {
  createComplex,
  divideComplex,
  getArgument,
  isFiniteComplex,
  multiplyComplex,
  raiseToIntegerPower,
} from '@/math/complex/complexNumber';

const LEFT = complex(3, -4);
const RIGHT = complex(-0.5, 2);

test.each([
  ['product', multiplyComplex(LEFT, RIGHT), multiply(LEFT, RIGHT)],
  ['quotient', divideComplex(LEFT, RIGHT), divide(LEFT, RIGHT)],
  ['positive power', raiseToIntegerPower(RIGHT, 5), pow(RIGHT, 5)],
  ['negative power', raiseToIntegerPower(RIGHT, -3), pow(RIGHT, -3)],
])('a complex %s agrees with mathjs', (_, actual, expected) => {
  expect(actual.re).toBeCloseTo(expected.re, 12);
  expect(actual.im).toBeCloseTo(expected.im, 12);
});

test('division does not overflow on a large divisor', () => {
  const large = createComplex(1e200, 1e200);
  expect(divideComplex(large, large)).toEqual({ re: 1, im: 0 });
});

test('division by zero is not finite', () => {
  expect(isFiniteComplex(divideComplex(LEFT, createComplex(0)))).toBe(false);
});

test('the argument of a negative real is π, even with an imaginary part of −0', () => {
  expect(getArgument(createComplex(-1, -0))).toBe(Math.PI);
});
