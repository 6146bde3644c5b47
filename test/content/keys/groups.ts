import { gcd } from 'mathjs';

import { judgeChoices, judgeChoiceTexts, matchChoices } from '../../support/choices';
import {
  composePermutations,
  listIntegers,
  listPermutations,
  listTuples,
} from '../../support/enumeration';

// A structure is `{ elements, applyOperation }`. Elements are numbers or strings, so === compares them.
function createAdditiveGroup(modulus) {
  return { elements: listIntegers(0, modulus - 1), applyOperation: (a, b) => (a + b) % modulus };
}

function createUnitGroup(modulus) {
  return {
    elements: listIntegers(1, modulus - 1).filter((element) => gcd(element, modulus) === 1),
    applyOperation: (a, b) => (a * b) % modulus,
  };
}

/** An element of the direct product is the string "x,y". */
function createAdditiveProduct(firstModulus, secondModulus) {
  return {
    elements: listIntegers(0, firstModulus - 1).flatMap((x) =>
      listIntegers(0, secondModulus - 1).map((y) => `${x},${y}`),
    ),
    applyOperation: (a, b) => {
      const [ax, ay] = a.split(',').map(Number);
      const [bx, by] = b.split(',').map(Number);
      return `${(ax + bx) % firstModulus},${(ay + by) % secondModulus}`;
    },
  };
}

function createSymmetricGroup(degree) {
  const permutations = listPermutations(listIntegers(0, degree - 1));
  return {
    elements: permutations.map((images) => images.join('')),
    applyOperation: composePermutations,
  };
}

function findIdentity({ elements, applyOperation }) {
  return elements.find((e) =>
    elements.every((a) => applyOperation(a, e) === a && applyOperation(e, a) === a),
  );
}

function isSemigroup({ elements, applyOperation }) {
  return listTuples(elements, 3).every(
    ([a, b, c]) =>
      elements.includes(applyOperation(a, b)) &&
      applyOperation(applyOperation(a, b), c) === applyOperation(a, applyOperation(b, c)),
  );
}

function hasInverses(structure) {
  const { elements, applyOperation } = structure;
  const identity = findIdentity(structure);
  return elements.every((a) => elements.some((b) => applyOperation(a, b) === identity));
}

function isGroup(structure) {
  return isSemigroup(structure) && hasInverses(structure);
}

function listPowers({ applyOperation }, element) {
  const powers = [];
  for (let power = element; !powers.includes(power); power = applyOperation(power, element)) {
    powers.push(power);
  }
  return powers;
}

function getOrder(group, element) {
  return listPowers(group, element).length;
}

function hasElementOfOrder(group, order) {
  return group.elements.some((element) => getOrder(group, element) === order);
}

function listCyclicSubgroups(group) {
  const subgroups = group.elements.map((element) => listPowers(group, element).sort());
  return [...new Map(subgroups.map((subgroup) => [subgroup.join(' '), subgroup])).values()];
}

export const checks = {
  'groups-01': (question) => matchChoices(question, getOrder(createAdditiveGroup(24), 15)),

  'groups-02': () => {
    const { elements, applyOperation } = createUnitGroup(20);
    return elements.find((x) => applyOperation(7, x) === 11);
  },

  'groups-03': () => {
    const structure = { elements: [1, 2, 3, 4, 6, 12], applyOperation: gcd };
    const identity = findIdentity(structure);
    return {
      A: isGroup(structure) && identity === 1,
      B: isGroup(structure) && identity === 12,
      C: isSemigroup(structure) && identity === undefined,
      D: isSemigroup(structure) && identity !== undefined && !hasInverses(structure),
    };
  },

  'groups-04': (question) =>
    judgeChoices(question, (elements, text) => {
      const modulus = Number(text.match(/modulo (\d+)/)[1]);
      const createGroup = text.includes('addition') ? createAdditiveGroup : createUnitGroup;
      return isGroup({ elements, applyOperation: createGroup(modulus).applyOperation });
    }),

  'groups-05': () => {
    const structure = { elements: listIntegers(0, 10), applyOperation: (a, b) => Math.abs(a - b) };
    const { elements, applyOperation } = structure;
    return {
      A: findIdentity(structure) !== undefined,
      B: hasInverses(structure),
      C: isSemigroup(structure),
      D: listTuples(elements, 3).every(
        ([a, b, c]) => a * applyOperation(b, c) === applyOperation(a * b, a * c),
      ),
    };
  },

  'groups-06': () => getOrder({ applyOperation: (a, b) => (a + b + 2 * a * b) % 11 }, 1),

  'groups-07': (question) =>
    judgeChoiceTexts(question, (text) => {
      const group = createUnitGroup(Number(text.match(/\d+/)[0]));
      return hasElementOfOrder(group, group.elements.length);
    }),

  'groups-08': (question) => {
    const group = createUnitGroup(21);
    const subgroup = listPowers(group, 4);
    return judgeChoices(question, ([element]) =>
      subgroup.some((member) => group.applyOperation(element, member) === 5),
    );
  },

  'groups-09': (question) => {
    const vertexPermutations = { r: '1234560', s: '0654321' };
    function evaluateWord(word) {
      const expanded = word.replace(/r\^(\d)/g, (_, exponent) => 'r'.repeat(Number(exponent)));
      const factors = expanded.match(/[rs]/g).map((letter) => vertexPermutations[letter]);
      return factors.reduce(composePermutations);
    }
    const expected = evaluateWord('r^2 s r^5 s r s');
    return judgeChoiceTexts(question, (text) => evaluateWord(text) === expected);
  },

  'groups-10': (question) => {
    // Every group of order 5 is a relabelling of the integers modulo 5.
    const { applyOperation } = createAdditiveGroup(5);
    const labellings = listPermutations([1, 2, 3, 4])
      .map(([a, b, c, d]) => ({ a, b, c, d, e: 0 }))
      .filter(({ a, b, c }) => applyOperation(a, a) === b && applyOperation(a, b) === c);
    return judgeChoiceTexts(question, (text) => {
      const label = text.replaceAll('$', '');
      return labellings.every((values) => applyOperation(values.c, values.d) === values[label]);
    });
  },

  'groups-11': () =>
    listCyclicSubgroups(createAdditiveGroup(60)).filter(
      (subgroup) => subgroup.includes(24) && !subgroup.includes(45),
    ).length,

  'groups-12': () => {
    const subgroups = listCyclicSubgroups(createAdditiveProduct(12, 18));
    return subgroups.filter((subgroup) => subgroup.length === 6).length;
  },

  'groups-13': () => {
    const groups = [
      ...listIntegers(2, 15).flatMap((n) => [createAdditiveGroup(n), createUnitGroup(n)]),
      createAdditiveProduct(3, 3),
      createSymmetricGroup(3),
      createSymmetricGroup(4),
    ];
    const samples = groups.flatMap((group) =>
      listTuples(group.elements, 2).map(([a, b]) => ({ group, a, b })),
    );
    return {
      A: samples.every(
        ({ group, a, b }) =>
          getOrder(group, group.applyOperation(a, b)) ===
          getOrder(group, group.applyOperation(b, a)),
      ),
      B: samples
        .filter(({ group, a, b }) => getOrder(group, a) <= 2 && getOrder(group, b) <= 2)
        .every(({ group, a, b }) => getOrder(group, group.applyOperation(a, b)) <= 2),
      C: samples
        .filter(({ group, a, b }) => group.elements.length % 2 === 1 && a !== b)
        .every(({ group, a, b }) => group.applyOperation(a, a) !== group.applyOperation(b, b)),
      D: groups
        .filter((group) => group.elements.length % 4 === 0)
        .every((group) => hasElementOfOrder(group, 4)),
    };
  },

  'groups-14': () => {
    const { elements, applyOperation } = createSymmetricGroup(7);
    const threeCycle = '1203456';
    return elements.filter((element) => applyOperation(element, element) === threeCycle).length;
  },

  'groups-15': (question) => {
    const { elements, applyOperation } = createSymmetricGroup(6);
    const hexagonSymmetries = elements.filter((images) =>
      listIntegers(0, 5).every((vertex) => {
        const gap = Math.abs(Number(images[vertex]) - Number(images[(vertex + 1) % 6]));
        return gap === 1 || gap === 5;
      }),
    );
    const commutingPairs = listTuples(hexagonSymmetries, 2).filter(
      ([a, b]) => applyOperation(a, b) === applyOperation(b, a),
    );
    return matchChoices(question, commutingPairs.length);
  },
};
