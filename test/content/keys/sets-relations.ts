import { gcd, lcm } from 'mathjs';

import {
  judgeChoices,
  judgeChoiceTexts,
  matchChoices,
  readChoiceValues,
} from '../../support/choices';
import { listIntegers, listSubsets, listTuples } from '../../support/enumeration';
import { solveWithHighs } from '../../support/linearProgram';
import { listAssignments, parseLogicFormula } from '../../support/logicFormula';

// A relation is an array of ordered pairs.
function hasPair(relation, first, second) {
  return relation.some((pair) => pair[0] === first && pair[1] === second);
}

function isReflexive(relation, elements) {
  return elements.every((element) => hasPair(relation, element, element));
}

function isSymmetric(relation) {
  return relation.every(([a, b]) => hasPair(relation, b, a));
}

function isAntisymmetric(relation) {
  return relation.every(([a, b]) => a === b || !hasPair(relation, b, a));
}

function composeRelations(first, second) {
  return first.flatMap(([a, b]) => second.filter(([from]) => from === b).map(([, c]) => [a, c]));
}

function findMissingTransitivePair(relation) {
  return composeRelations(relation, relation).find(([a, c]) => !hasPair(relation, a, c));
}

function isTransitive(relation) {
  return findMissingTransitivePair(relation) === undefined;
}

function buildTransitiveClosure(relation) {
  const missingPair = findMissingTransitivePair(relation);
  return missingPair ? buildTransitiveClosure([...relation, missingPair]) : relation;
}

function hasAllJoins(elements, isBelow) {
  return listTuples(elements, 2).every(([a, b]) => {
    const upperBounds = elements.filter((bound) => isBelow(a, bound) && isBelow(b, bound));
    return upperBounds.some((join) => upperBounds.every((bound) => isBelow(join, bound)));
  });
}

function areEqualSets(first, second) {
  return first.every((x) => second.includes(x)) && second.every((x) => first.includes(x));
}

function intersectSets(first, second) {
  return first.filter((element) => second.includes(element));
}

/** Converts a set expression to the propositional formula for membership in it. */
function parseMembershipFormula(tex) {
  return parseLogicFormula(
    tex
      .toLowerCase()
      .replaceAll('\\cup', '\\vee')
      .replaceAll('\\cap', '\\wedge')
      .replaceAll('-', '\\wedge\\neg '),
  );
}

export const checks = {
  'sets-relations-01': () => {
    const first = listIntegers(1, 18);
    const second = listIntegers(1, 19)
      .map((start) => listIntegers(start, start + 24))
      .find((candidate) => {
        const symmetricDifference = listIntegers(1, 50).filter(
          (element) => first.includes(element) !== candidate.includes(element),
        );
        return symmetricDifference.length === 23;
      });
    return new Set([...first, ...second]).size;
  },

  'sets-relations-02': (question) => {
    const expected = parseMembershipFormula(String.raw`(A\cup B)-(A\cap C)`);
    const regions = listAssignments(['a', 'b', 'c']);
    return judgeChoiceTexts(question, (text) => {
      const actual = parseMembershipFormula(text);
      return regions.every((region) => actual(region) === expected(region));
    });
  },

  'sets-relations-03': () => {
    const relation = ['11', '22', '33', '12', '14', '24', '34'].map((pair) => [...pair]);
    return {
      A: isReflexive(relation, [...'1234']),
      B: isSymmetric(relation),
      C: isAntisymmetric(relation),
      D: isTransitive(relation),
    };
  },

  'sets-relations-04': (question) => {
    const subsets = [...listSubsets([1, 2, 3]), ...listSubsets([2, 3, 4, 5])];
    return matchChoices(question, new Set(subsets.map(String)).size);
  },

  'sets-relations-05': ({ figure }) =>
    buildTransitiveClosure(figure.edges.map(({ from, to }) => [from, to])).length,

  'sets-relations-06': (question) => {
    const relation = listTuples(listIntegers(0, 11), 2).filter(
      ([x, y]) => (x ** 2 - y ** 2) % 12 === 0,
    );
    return matchChoices(question, relation.length);
  },

  'sets-relations-07': (question) =>
    judgeChoiceTexts(question, (text) => {
      const values = listIntegers(0, 9).map((x) => readChoiceValues(text, { x })[0] % 10);
      return new Set(values).size === 10;
    }),

  'sets-relations-08': () => {
    const divisors = listIntegers(1, 90).filter((divisor) => 90 % divisor === 0);
    return divisors.filter((a) => !divisors.some((b) => gcd(a, b) === 1 && lcm(a, b) === 90))
      .length;
  },

  'sets-relations-09': (question) =>
    judgeChoices(question, (elements) => {
      const hasJoins = hasAllJoins(elements, (a, b) => b % a === 0);
      // A meet is a join in the reversed order.
      const hasMeets = hasAllJoins(elements, (a, b) => a % b === 0);
      return hasJoins && hasMeets;
    }),

  'sets-relations-10': () => {
    const s = [-2, -1, 0];
    const t = [0, 1, 3];
    function getImage(inputs) {
      return [...new Set(inputs.map((x) => x ** 2))];
    }
    function getPreimage(values) {
      return listIntegers(-20, 20).filter((x) => values.includes(x ** 2));
    }
    return {
      A: areEqualSets(getImage([...s, ...t]), [...getImage(s), ...getImage(t)]),
      B: getPreimage(getImage(s)).length === 5,
      C: areEqualSets(getImage(intersectSets(s, t)), intersectSets(getImage(s), getImage(t))),
      D: getImage(getPreimage(t)).length === 2,
    };
  },

  'sets-relations-11': () => {
    const setA = listIntegers(0, 2);
    const setB = listIntegers(0, 4);
    const functionsToA = listTuples(setA, setB.length);
    return listTuples(setB, setA.length).flatMap((f) =>
      functionsToA.filter((g) => setA.every((a) => g[f[a]] === a)),
    ).length;
  },

  'sets-relations-12': ({ figure }) =>
    listSubsets(figure.vertices.map((vertex) => vertex.id)).filter((subset) =>
      figure.edges.every(({ from, to }) => !subset.includes(to) || subset.includes(from)),
    ).length,

  'sets-relations-13': (question) => {
    const elements = listIntegers(1, 4);
    const unorderedPairs = listTuples(elements, 2).filter(([a, b]) => a <= b);
    const symmetricRelations = listSubsets(unorderedPairs).map((pairs) =>
      pairs.flatMap((pair) => [pair, pair.toReversed()]),
    );
    const matchingRelations = symmetricRelations.filter(
      (relation) => isTransitive(relation) && !isReflexive(relation, elements),
    );
    return matchChoices(question, matchingRelations.length);
  },

  'sets-relations-14': () => {
    const relations = listSubsets(listTuples([1, 2, 3], 2));
    const transitiveRelations = relations.filter(isTransitive);
    const symmetricRelations = relations.filter(isSymmetric);
    return {
      A: listTuples(transitiveRelations, 2).every(([r, s]) => isTransitive([...r, ...s])),
      B: transitiveRelations
        .map((relation) => relation.filter(([a, b]) => hasPair(relation, b, a)))
        .every((intersection) => isSymmetric(intersection) && isTransitive(intersection)),
      C: listTuples(symmetricRelations, 2).every(([r, s]) => isSymmetric(composeRelations(r, s))),
      D: relations.filter(isAntisymmetric).map(buildTransitiveClosure).every(isAntisymmetric),
    };
  },

  'sets-relations-15': async () => {
    const regions = listSubsets(['C', 'Java', 'Python']);
    function buildCoefficients(predicate) {
      return regions.map((region) => Number(predicate(region)));
    }
    const constraints = [
      [regions.map(() => 1), '=', 40],
      [buildCoefficients((region) => region.includes('C')), '=', 30],
      [buildCoefficients((region) => region.includes('Java')), '=', 28],
      [buildCoefficients((region) => region.includes('Python')), '=', 25],
      [buildCoefficients((region) => region.length === 1), '=', 9],
    ];
    const objective = buildCoefficients((region) => region.length === 3);
    const integer = [...regions.keys()];
    const { value } = await solveWithHighs('min', objective, constraints, { integer });
    return value;
  },
};
