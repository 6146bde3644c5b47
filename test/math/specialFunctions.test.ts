import { jStat } from 'jstat';

import {
  computeIncompleteBeta,
  computeLogGamma,
  computeUpperGamma,
} from '@/math/statistics/specialFunctions';
import { computeNormalCdf } from '@/math/statistics/standardNormal';
import {
  computeNoncentralCdf,
  computeStudentTail,
  createNoncentralDensity,
} from '@/math/statistics/studentT';

test.each([0.01, 0.5, 1, 2.5, 9.99, 10, 171, 5000])('ln Γ(%d) matches jstat', (x) => {
  expect(computeLogGamma(x)).toBeCloseTo(jStat.gammaln(x), 9);
});

test.each([
  [0.5, 0],
  [0.5, 1.4],
  [0.5, 1.5],
  [3, 2],
  [3, 9],
  [100, 95],
  [100, 120],
])('Q(%d, %d) matches jstat', (a, x) => {
  expect(computeUpperGamma(a, x)).toBeCloseTo(1 - jStat.lowRegGamma(a, x), 8);
});

test.each([
  [0.5, 0.5, 0.3],
  [2, 3, 0],
  [2, 3, 1],
  [2, 3, 0.9],
  [40, 0.5, 0.95],
  [500, 501, 0.49],
])('I(%d, %d) at %d matches jstat', (a, b, x) => {
  expect(computeIncompleteBeta(a, b, x, 1 - x)).toBeCloseTo(jStat.ibeta(x, a, b), 6);
});

test.each([-50, -6, -1.96, -0.1, 0, 1, 1.73, 1.74, 4])('Φ(%d) matches jstat', (z) => {
  expect(computeNormalCdf(z)).toBeCloseTo(jStat.normal.cdf(z, 0, 1), 13);
});

test.each([0, 1e-9, 0.5, 3, 6000])(
  'the t tail beyond %d with 1 degree of freedom is Cauchy’s',
  (t) => {
    expect(computeStudentTail(t, 1)).toBeCloseTo(0.5 - Math.atan(t) / Math.PI, 13);
  },
);

test.each([
  [2.306, 8, 3],
  [-2.306, 8, -1],
  [12.7, 1, 2],
  [1.7, 30, 2.5],
  [1.98, 99, 0.5],
])(
  'the noncentral t CDF at %d, with %d degrees of freedom and shift %d, matches jstat',
  (t, degreesOfFreedom, shift) => {
    expect(computeNoncentralCdf(t, degreesOfFreedom, shift)).toBeCloseTo(
      jStat.noncentralt.cdf(t, degreesOfFreedom, shift),
      6,
    );
  },
);

test.each([
  [4.3, 3],
  [-4.3, 1],
  [100, 90],
  [0.01, -0.5],
])(
  'the noncentral t CDF at %d with shift %d matches the closed form for 2 degrees of freedom',
  (t, shift) => {
    const ratio = t / Math.sqrt(t * t + 2);
    const correction =
      ratio * Math.exp(-(shift ** 2) / (t * t + 2)) * jStat.normal.cdf(shift * ratio, 0, 1);
    expect(computeNoncentralCdf(t, 2, shift)).toBeCloseTo(
      jStat.normal.cdf(-shift, 0, 1) + correction,
      11,
    );
  },
);

test.each([1, 7, 64, 1000, 99999])(
  'a shift of 0 gives the central t CDF for %d degrees of freedom',
  (degreesOfFreedom) => {
    expect(computeNoncentralCdf(-1.5, degreesOfFreedom, 0)).toBeCloseTo(
      computeStudentTail(1.5, degreesOfFreedom),
      9,
    );
  },
);

test.each([
  [1, 1, 2],
  [3, 3, 3],
  [-1, 8, 1],
  [14, 4, 10],
])(
  'the drawn density at %d, with %d degrees of freedom and shift %d, is the slope of the CDF',
  (t, degreesOfFreedom, shift) => {
    const rise =
      computeNoncentralCdf(t + 0.001, degreesOfFreedom, shift) -
      computeNoncentralCdf(t - 0.001, degreesOfFreedom, shift);
    const ratio = createNoncentralDensity(degreesOfFreedom, shift)(t) / (rise / 0.002);
    expect(Math.abs(ratio - 1)).toBeLessThan(0.01);
  },
);
