import { det, eigs, multiply, sum } from 'mathjs';

import { isClose, matchChoices } from '../../support/choices';
import { isStrictLocalMaximum, isStrictLocalMinimum } from '../../support/differentialCalculus';
import { listIntegers, listPermutations, listSubsets, listTuples } from '../../support/enumeration';
import { integrateFunction } from '../../support/numerics';
import {
  areAdjacent,
  buildAdjacencyMatrix,
  findChromaticNumber,
  getDegree,
  listSimpleGraphs,
  readFigureGraph,
} from '../../support/smallGraphs';
import { areIndependent, computeProbability } from '../../support/uniformSampleSpace';

function computeGreedyColoring(graph) {
  const palette = listIntegers(1, graph.vertices.length);
  const colors = [];
  for (const vertex of graph.vertices) {
    const neighborColors = colors.filter((_, other) => areAdjacent(graph, vertex, other));
    colors.push(palette.find((color) => !neighborColors.includes(color)));
  }
  return colors;
}

export const checks = {
  'gate-2023-cs-q15': (question) => {
    const terms = [1, 3];
    while (terms.length < 7) {
      terms.push(terms.at(-1) + terms.at(-2));
    }
    return matchChoices(question, terms.at(-1), { scope: { n: terms.length } });
  },

  'gate-2023-cs-q18': () => {
    const a = [
      [1, 2, 3, 4],
      [4, 1, 2, 3],
      [3, 4, 1, 2],
      [2, 3, 4, 1],
    ];
    const b = [
      [3, 4, 1, 2],
      [4, 1, 2, 3],
      [1, 2, 3, 4],
      [2, 3, 4, 1],
    ];
    return {
      A: isClose(det(a), det(b)),
      B: isClose(det(b), -det(a)),
      C: isClose(det(a), 0),
      D: isClose(det(multiply(a, b)), det(a) + det(b)),
    };
  },

  'gate-2023-cs-q26': () => {
    const domain = [0, 1, 2];
    const unaryPredicates = listTuples([false, true], domain.length);
    const binaryPredicates = listTuples(unaryPredicates, domain.length);
    const models = unaryPredicates.flatMap((p) => binaryPredicates.map((q) => ({ p, q })));
    const satisfiesClaim = ({ p, q }) => domain.every((x) => !p[x] || domain.some((y) => q[x][y]));
    const impliesClaim = (formula) => models.filter(formula).every(satisfiesClaim);
    return {
      A: impliesClaim(({ p, q }) => domain.some((x) => p[x] && domain.every((y) => q[x][y]))),
      B: impliesClaim(({ q }) => domain.every((x) => domain.every((y) => q[x][y]))),
      C: impliesClaim(({ p, q }) => domain.some((y) => domain.every((x) => !p[x] || q[x][y]))),
      D: impliesClaim(({ p, q }) => domain.some((x) => p[x] && domain.some((y) => q[x][y]))),
    };
  },

  'gate-2023-cs-q28': () => {
    const f = (x) => x ** 3 + 15 * x ** 2 - 33 * x - 36;
    const points = listIntegers(-50, 50);
    const hasMaximum = points.some((x) => isStrictLocalMaximum(f, x));
    const hasMinimum = points.some((x) => isStrictLocalMinimum(f, x));
    return { A: !hasMaximum, B: hasMaximum, C: !hasMinimum, D: hasMinimum };
  },

  'gate-2023-cs-q30': ({ figure }) =>
    sum(eigs(buildAdjacencyMatrix(readFigureGraph(figure))).values),

  'gate-2023-cs-q31': () => {
    const integrateOverZ = (x, y) => integrateFunction((z) => 4 * x ** 2 * y - z ** 3, -1, 1, 3);
    const integrateOverY = (x) => integrateFunction((y) => integrateOverZ(x, y), -2, 2, 3);
    return integrateFunction(integrateOverY, -3, 3, 3);
  },

  'gate-2023-cs-q48': (question) => {
    // A = {a, b} and B = {x, y}; the digits are the other elements.
    const permutations = listPermutations([...'abxy123']);
    const separatingPermutations = permutations.filter((permutation) =>
      /[ab].*[ab].*[xy].*[xy]|[xy].*[xy].*[ab].*[ab]/.test(permutation.join('')),
    );
    return matchChoices(question, separatingPermutations.length, { scope: { n: 7, k: 2 } });
  },

  'gate-2023-cs-q49': () => {
    const domain = [0, 1, 2, 3, 4];
    const codomain = ['a', 'b', 'c'];
    const coversCodomain = (values) => codomain.every((value) => values.includes(value));
    const surjections = listTuples(codomain, domain.length).filter(coversCodomain);
    // F is the set of pairs (class of x, f(x)).
    const relations = surjections.map((f) => {
      const classes = domain.map((x) => domain.filter((y) => f[x] === f[y]).join());
      return {
        pairCount: new Set(domain.map((x) => `${classes[x]}:${f[x]}`)).size,
        classCount: new Set(classes).size,
        imageCount: new Set(f).size,
      };
    });
    const isSurjective = relations.every(({ imageCount }) => imageCount === codomain.length);
    const isInjective = relations.every(({ pairCount, imageCount }) => pairCount === imageCount);
    return {
      A: relations.some(({ pairCount, classCount }) => pairCount > classCount),
      B: isSurjective,
      C: isInjective,
      D: isSurjective && isInjective,
    };
  },

  'gate-2023-cs-q51': () => {
    // A subset is the string of its elements in alphabetical order.
    const elements = ['a', 'b', 'c'];
    const subsets = listSubsets(elements).map((subset) => subset.join(''));
    const selectSubset = (predicate) => elements.filter(predicate).join('');
    const applyDelta = (a, b) => selectSubset((x) => a.includes(x) !== b.includes(x));
    const getComplement = (a) => selectSubset((x) => !a.includes(x));
    const identity = subsets.find((e) => subsets.every((a) => applyDelta(a, e) === a));
    const hasInverses = subsets.every((a) => subsets.some((b) => applyDelta(a, b) === identity));
    const isAssociative = listTuples(subsets, 3).every(
      ([a, b, c]) => applyDelta(applyDelta(a, b), c) === applyDelta(a, applyDelta(b, c)),
    );
    return {
      A: hasInverses && isAssociative,
      B: hasInverses && !isAssociative,
      C: subsets.every((a) => applyDelta(a, getComplement(a)) === identity),
      D: subsets.every((a) => applyDelta(a, a) === identity),
    };
  },

  'gate-2023-cs-q53': () => {
    const outcomes = listTuples(['H', 'T'], 2);
    const isFirstHead = ([first]) => first === 'H';
    const isSecondHead = ([, second]) => second === 'H';
    const areBothHeads = (faces) => !faces.includes('T');
    return {
      A: areIndependent(outcomes, areBothHeads, isFirstHead),
      B: areIndependent(outcomes, areBothHeads, isSecondHead),
      C: areIndependent(outcomes, isFirstHead, isSecondHead),
      D: isClose(
        computeProbability(outcomes.filter(isSecondHead), isFirstHead),
        computeProbability(outcomes, isFirstHead),
      ),
    };
  },

  'gate-2023-cs-q55': () => {
    const runs = listSimpleGraphs(4).map((graph) => {
      const colors = computeGreedyColoring(graph);
      return {
        isProper: graph.edges.every(({ from, to }) => colors[from] !== colors[to]),
        colorCount: new Set(colors).size,
        maximumDegree: Math.max(...graph.vertices.map((vertex) => getDegree(graph, vertex))),
        chromaticNumber: findChromaticNumber(graph),
      };
    });
    return {
      A: runs.every((run) => run.isProper),
      B: runs.every((run) => run.colorCount <= run.maximumDegree + 1),
      C: runs.every((run) => run.colorCount <= run.maximumDegree),
      D: runs.every((run) => run.colorCount === run.chromaticNumber),
    };
  },
};
