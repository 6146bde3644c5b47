export function expectComplexCloseTo(actual, re, im, decimalCount = 8) {
  expect(actual).toEqual({
    re: expect.closeTo(re, decimalCount),
    im: expect.closeTo(im, decimalCount),
  });
}
