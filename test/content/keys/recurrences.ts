import { isClose, judgeChoiceTexts, matchChoices, readChoiceValues } from '../../support/choices';
import { listIntegers, listTuples, sumBy } from '../../support/enumeration';
import { matchThetaChoices } from '../../support/thetaChoices';

/** Extends `initialTerms` through `lastIndex` with `computeTerm(terms, index)`. */
function listTerms(initialTerms, lastIndex, computeTerm) {
  const terms = [...initialTerms];
  while (terms.length <= lastIndex) {
    terms.push(computeTerm(terms, terms.length));
  }
  return terms;
}

function readChoiceTerms(text, lastIndex) {
  return listIntegers(0, lastIndex).map((n) => readChoiceValues(text, { n })[0]);
}

export const checks = {
  'recurrences-01': () => listTerms([2], 4, (a, n) => 3 * a[n - 1] - 2 * n).at(-1),

  'recurrences-02': (question) => {
    const expected = listTerms([3, 5], 8, (a, n) => a[n - 1] + 12 * a[n - 2]);
    return judgeChoiceTexts(question, (text) =>
      readChoiceTerms(text, 8).every((term, n) => term === expected[n]),
    );
  },

  'recurrences-03': (question) => {
    function computeTime(n) {
      return n === 1 ? 1 : 8 * computeTime(n / 4) + n;
    }
    return matchThetaChoices(question, computeTime, [4 ** 20, 4 ** 40]);
  },

  'recurrences-04': (question) =>
    judgeChoiceTexts(question, (text) => {
      const a = readChoiceTerms(text, 8);
      return listIntegers(2, 8).every((n) => a[n] === 10 * a[n - 1] - 25 * a[n - 2]);
    }),

  'recurrences-05': (question) => {
    const counts = listIntegers(0, 6).map((length) => {
      const strings = listTuples([0, 1, 2, 3], length).map((digits) => digits.join(''));
      return strings.filter((string) => !/[123]{2}/.test(string)).length;
    });
    return judgeChoiceTexts(question, (text) =>
      listIntegers(3, 6).every((n) => {
        const expression = text.replace(
          /a_\{n-(\d)\}/g,
          (_, lag) => `(${counts[n - Number(lag)]})`,
        );
        return readChoiceValues(expression)[0] === counts[n];
      }),
    );
  },

  'recurrences-06': () => listTerms([1], 30, (a, n) => 3 * a[n - 1] + n).at(-1) / 3 ** 30,

  'recurrences-07': (question) => {
    const x = 0.1;
    const terms = listTerms([1, 5], 40, (a, n) => 2 * a[n - 1] + 3 * a[n - 2]);
    const seriesSum = sumBy(terms, (term, n) => term * x ** n);
    return matchChoices(question, seriesSum, { scope: { x } });
  },

  'recurrences-08': () => {
    // Long division of 1 + x by 1 - 4x + 4x².
    const remainder = [1, 1, 0, 0, 0, 0, 0];
    for (const degree of listIntegers(0, 4)) {
      remainder[degree + 1] += 4 * remainder[degree];
      remainder[degree + 2] -= 4 * remainder[degree];
    }
    return remainder[5];
  },

  'recurrences-09': () => {
    function listCalls(size, depth) {
      const childSizes = size === 1 ? [] : Array(3).fill(size / 2);
      const descendants = childSizes.flatMap((childSize) => listCalls(childSize, depth + 1));
      return [{ size, depth, work: size ** 2 }, ...descendants];
    }
    const calls = listCalls(16, 0);
    const workByDepth = [];
    for (const { depth, work } of calls) {
      workByDepth[depth] = (workByDepth[depth] ?? 0) + work;
    }
    return {
      A: calls.filter((call) => call.size === 1).length === 16,
      B: workByDepth[2] === 144,
      C: workByDepth.slice(1).every((work) => work < workByDepth[0]),
      D: sumBy(calls, (call) => call.work) === 700,
    };
  },

  'recurrences-10': (question) => {
    const timeByExponent = listTerms([1, 1], 80, (t, k) => t[k - 1] + 2 * t[k - 2] + 2 ** k);
    return matchThetaChoices(question, (n) => timeByExponent[Math.log2(n)], [2 ** 40, 2 ** 80]);
  },

  'recurrences-11': (question) => {
    function computeTime(n) {
      return n <= 2 ? 1 : 4 * computeTime(Math.sqrt(n)) + Math.log2(n) ** 2;
    }
    return matchThetaChoices(question, computeTime, [2 ** 64, 2 ** 512]);
  },

  'recurrences-12': () =>
    Math.log2(listTerms([1, 2], 8, (a, n) => (2 * a[n - 1] ** 3) / a[n - 2] ** 2).at(-1)),

  'recurrences-13': () => {
    const lastIndex = 20;
    const a = [1];
    const b = [0];
    for (const n of listIntegers(1, lastIndex)) {
      a.push(3 * a[n - 1] + 2 * b[n - 1]);
      b.push(a[n - 1] + 2 * b[n - 1]);
    }
    return {
      A: listIntegers(0, lastIndex).every((n) => a[n] + b[n] === 4 ** n),
      B: listIntegers(0, lastIndex).every((n) => a[n] === 2 * b[n] + 1),
      C: isClose(a[lastIndex] / b[lastIndex], 4),
      D: listIntegers(2, lastIndex).every((n) => b[n] === 5 * b[n - 1] - 4 * b[n - 2]),
    };
  },

  'recurrences-14': () =>
    listIntegers(-50, 50).find((candidate) => {
      const terms = listTerms(
        [1, candidate],
        25,
        (a, n) => 7 * a[n - 1] - 10 * a[n - 2] + 2 * 3 ** n,
      );
      return Math.abs(terms.at(-1)) / 4 ** 25 < 0.01;
    }),

  'recurrences-15': () => {
    function computeValue(n) {
      return n === 1 ? 1 : 3 * computeValue(Math.floor(n / 2)) + (n % 2);
    }
    return sumBy(listIntegers(16, 31), computeValue);
  },
};
