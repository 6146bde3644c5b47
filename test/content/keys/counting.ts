import { combinations } from 'mathjs';

import { matchChoices } from '../../support/choices';
import {
  listCombinations,
  listIntegers,
  listPermutations,
  listTuples,
  sumBy,
} from '../../support/enumeration';

function countOccurrences(items, target) {
  return [...items].filter((item) => item === target).length;
}

function countDistinct(items) {
  return new Set(items.map((item) => JSON.stringify(item))).size;
}

/** Lists each monotone path from the origin as the [x, y] points that it visits. */
function listLatticePaths(x, y) {
  if (x < 0 || y < 0) {
    return [];
  }
  if (x === 0 && y === 0) {
    return [[[0, 0]]];
  }
  const prefixes = [...listLatticePaths(x - 1, y), ...listLatticePaths(x, y - 1)];
  return prefixes.map((prefix) => [...prefix, [x, y]]);
}

/** Finds the size of a largest subset of `numbers` in which no two members differ by `gap`. */
function findLargestGapFreeSize(numbers, gap) {
  if (numbers.length === 0) {
    return 0;
  }
  const [first, ...remaining] = numbers;
  const compatible = remaining.filter((number) => Math.abs(number - first) !== gap);
  return Math.max(
    findLargestGapFreeSize(remaining, gap),
    1 + findLargestGapFreeSize(compatible, gap),
  );
}

export const checks = {
  'counting-01': (question) => {
    const codes = listTuples([...'ABCDE1234'], 4).filter(
      (symbols) => /^[A-E]{2}\d{2}$/.test(symbols.join('')) && symbols[0] !== symbols[1],
    );
    return matchChoices(question, codes.length);
  },

  'counting-02': () => {
    const words = listTuples([...'REF'], 8).filter(
      (letters) => letters.toSorted().join() === [...'REFERRER'].sort().join(),
    );
    return words.filter((letters) => letters[0] === 'R' && letters.at(-1) === 'R').length;
  },

  'counting-03': (question) => {
    const roles = [...Array(5).fill('developer'), ...Array(3).fill('tester')];
    const panels = listCombinations(roles, 4).filter((panel) => panel.includes('tester'));
    return matchChoices(question, panels.length);
  },

  'counting-04': () => {
    const expected = combinations(7, 3);
    const bitStrings = listTuples([0, 1], 7).filter((bits) => countOccurrences(bits, 1) === 4);
    const scoopChoices = listTuples(listIntegers(1, 5), 3).map((scoops) => scoops.toSorted());
    const solutions = listTuples(listIntegers(1, 8), 4).filter(
      (terms) => sumBy(terms, Number) === 8,
    );
    return {
      A: bitStrings.length === expected,
      B: countDistinct(scoopChoices) === expected,
      C: solutions.length === expected,
      D: listLatticePaths(4 - 1, 5 - 1).length === expected,
    };
  },

  'counting-05': () => {
    const blockedPoints = ['2,2', '4,3'];
    return listLatticePaths(6, 4).filter((path) =>
      path.every((point) => !blockedPoints.includes(point.join())),
    ).length;
  },

  'counting-06': (question) => {
    const stock = [3, 7, 9, 12];
    const selections = listTuples(listIntegers(0, 12), stock.length).filter((counts) =>
      counts.every((count, color) => count <= stock[color]),
    );
    const minimumSize = listIntegers(1, sumBy(stock, Number)).find((size) =>
      selections
        .filter((counts) => sumBy(counts, Number) === size)
        .every((counts) => Math.max(...counts) >= 6),
    );
    return matchChoices(question, minimumSize);
  },

  'counting-07': () =>
    listTuples(listIntegers(0, 4), 4).filter((loads) => sumBy(loads, Number) === 10).length,

  'counting-08': (question) => {
    const seatCount = 7;
    function areAdjacentSeats(first, second) {
      return [1, seatCount - 1].includes(Math.abs(first - second));
    }
    const labelledSeatings = listPermutations(listIntegers(1, seatCount)).filter(
      ([asha, bala, chitra]) => areAdjacentSeats(asha, bala) && !areAdjacentSeats(asha, chitra),
    );
    return matchChoices(question, labelledSeatings.length / seatCount);
  },

  'counting-09': (question) => {
    const terms = [
      { coefficient: 2, exponent: 2 },
      { coefficient: -1, exponent: -1 },
    ];
    const products = listTuples(terms, 7).filter(
      (factors) => sumBy(factors, (factor) => factor.exponent) === 5,
    );
    const coefficient = sumBy(products, (factors) =>
      factors.reduce((product, factor) => product * factor.coefficient, 1),
    );
    return matchChoices(question, coefficient);
  },

  'counting-10': () => {
    const balls = listIntegers(0, 4);
    const boxes = listIntegers(0, 2);
    const placements = listTuples(boxes, balls.length)
      .map((boxByBall) => boxes.map((box) => balls.filter((ball) => boxByBall[ball] === box)))
      .filter((placement) => placement.every((contents) => contents.length > 0));
    const sizeLists = placements.map((placement) => placement.map((contents) => contents.length));
    return {
      A: placements.length === 150,
      B: countDistinct(sizeLists) === 21,
      C: countDistinct(placements.map((placement) => placement.toSorted())) === 25,
      D: countDistinct(sizeLists.map((sizes) => sizes.toSorted())) === 1,
    };
  },

  'counting-11': () =>
    listLatticePaths(6, 6).filter((path) =>
      path.every(([pushCount, popCount]) => popCount <= pushCount && pushCount - popCount <= 3),
    ).length,

  'counting-12': (question) => {
    const managers = [0, 1, 2];
    const assignments = listPermutations(listIntegers(0, 5)).filter(
      (desks) => managers.filter((manager) => desks[manager] === manager).length === 1,
    );
    return matchChoices(question, assignments.length);
  },

  'counting-13': () => findLargestGapFreeSize(listIntegers(1, 20), 3) + 1,

  'counting-14': () => {
    const strings = listTuples([0, 1], 8).map((bits) => bits.join(''));
    function countStrings(predicate) {
      return strings.filter(predicate).length;
    }
    return {
      A: countStrings((bits) => countOccurrences(bits, '1') > countOccurrences(bits, '0')) === 128,
      B: countStrings((bits) => countOccurrences(bits, '1') === 3 && !bits.includes('11')) === 20,
      C: countStrings((bits) => bits.match(/0+|1+/g).length === 4) === 70,
      D: countStrings((bits) => countOccurrences(bits, '1') % 2 === 0 && bits.endsWith('1')) === 64,
    };
  },

  'counting-15': (question) => {
    const factors = listIntegers(2, 720).filter((factor) => 720 % factor === 0);
    const triples = listTuples(factors, 3).filter(([a, b, c]) => a * b * c === 720);
    return matchChoices(question, triples.length);
  },
};
