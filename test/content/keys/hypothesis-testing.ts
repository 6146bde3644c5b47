import { jStat } from 'jstat';

import { isClose, judgeChoices, matchChoices } from '../../support/choices';
import { listIntegers, listTuples, sumBy } from '../../support/enumeration';
import { findRoot, integrateFunction } from '../../support/numerics';

export const checks = {
  'hypothesis-testing-01': () => {
    const jarCount = 36;
    const totalDeviation = Math.sqrt(jarCount * 12 ** 2);
    const lowerTail = jStat.normal.cdf(jarCount * 245.4, jarCount * 250, totalDeviation);
    return jStat.normal.inv(lowerTail, 0, 1);
  },

  'hypothesis-testing-02': (question) => {
    const centralArea = integrateFunction((z) => jStat.normal.pdf(z, 0, 1), -1.8, 1.8);
    return matchChoices(question, 1 - centralArea, { tolerance: 5e-4 });
  },

  'hypothesis-testing-03': () => {
    // With these example parameters the standard error is 1.
    const deviation = 4;
    const sampleSize = 16;
    const z = findRoot((value) => jStat.ztest(value, 2) - 0.03, 0, 5);
    function isRejected(level) {
      return z > jStat.normal.inv(1 - level / 2, 0, 1);
    }
    function isNullMeanInInterval(level) {
      const [lowerBound, upperBound] = jStat.normalci(10 + z, level, deviation, sampleSize);
      return lowerBound <= 10 && upperBound >= 10;
    }
    return {
      A: isRejected(0.05),
      B: isRejected(0.01),
      C: isNullMeanInInterval(0.05),
      D: isNullMeanInInterval(0.01),
    };
  },

  'hypothesis-testing-04': () => {
    const timesBefore = [42, 38, 45, 40, 35];
    const timesAfter = [39, 37, 41, 40, 33];
    const differences = timesBefore.map((time, index) => time - timesAfter[index]);
    // jStat.tscore subtracts the sample mean from the hypothesized mean.
    return -jStat.tscore(0, differences);
  },

  'hypothesis-testing-05': (question) => {
    const sampleSize = 9;
    const criticalValue = jStat.studentt.inv(0.975, sampleSize - 1);
    const pValue = jStat.ttest(50, 52.1, 3, sampleSize, 2);
    const decision = pValue <= 0.05 ? '; reject' : '; do not reject';
    return judgeChoices(
      question,
      ([value], text) => isClose(value, criticalValue, 5e-4) && text.endsWith(decision),
    );
  },

  'hypothesis-testing-06': (question) => {
    const headCounts = listTuples([0, 1], 8).map((tosses) => jStat.sum(tosses));
    const rejectionCount = headCounts.filter((count) => count <= 1 || count >= 7).length;
    return matchChoices(question, rejectionCount / headCounts.length);
  },

  'hypothesis-testing-07': () => {
    // Pearson's statistic also equals the sum of observed²/expected, minus the sample size.
    const counts = [90, 72, 38];
    const shares = [0.5, 0.3, 0.2];
    const sampleSize = jStat.sum(counts);
    return sumBy(counts, (count, index) => count ** 2 / (sampleSize * shares[index])) - sampleSize;
  },

  'hypothesis-testing-08': () => {
    const standardError = 10 / Math.sqrt(25);
    const cutoff = jStat.normal.inv(1 - 0.025, 100, standardError);
    return integrateFunction((mean) => jStat.normal.pdf(mean, 106, standardError), 80, cutoff);
  },

  'hypothesis-testing-09': (question) => {
    const expected = listIntegers(1, 200).find((sampleSize) => {
      const standardError = 5 / Math.sqrt(sampleSize);
      const cutoff = jStat.normal.inv(0.05, 40, standardError);
      return jStat.normal.cdf(cutoff, 38, standardError) >= 0.9;
    });
    return matchChoices(question, expected);
  },

  'hypothesis-testing-10': () => {
    // Every cutoff lies on a cell boundary, so counting cell midpoints is exact.
    const cellCount = 30;
    function computeRejectionRate({ theta, cutoff = 1.8, readingCount = 2 }) {
      const midpoints = listIntegers(1, cellCount).map(
        (cell) => (theta * (cell - 0.5)) / cellCount,
      );
      const samples = listTuples(midpoints, readingCount);
      const rejectedSamples = samples.filter((sample) => sample.some((value) => value > cutoff));
      return rejectedSamples.length / samples.length;
    }
    const alpha = computeRejectionRate({ theta: 2 });
    return {
      A: isClose(alpha, 0.19),
      B: isClose(computeRejectionRate({ theta: 3 }), 0.64),
      C: isClose(computeRejectionRate({ theta: 3, cutoff: 2 }), 5 / 9),
      D: computeRejectionRate({ theta: 2, readingCount: 3 }) < alpha,
    };
  },
};
