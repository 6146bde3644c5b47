import { judgeChoiceTexts, matchChoices } from '../../support/choices';
import { listCombinations, listIntegers, listSubsets, listTuples } from '../../support/enumeration';
import { listAssignments, parseLogicFormula } from '../../support/logicFormula';

const PQRS_ASSIGNMENTS = listAssignments(['p', 'q', 'r', 's']);
const SMALL_DOMAINS = [1, 2, 3].map((size) => listIntegers(1, size));

/** Lists every interpretation of the unary predicate `predicateName` on SMALL_DOMAINS. */
function listUnaryModels(predicateName) {
  return SMALL_DOMAINS.flatMap((domain) =>
    listSubsets(domain).map((members) => ({ domain, [predicateName]: (x) => members.includes(x) })),
  );
}

/** Lists every extension of `model` by a binary predicate R. */
function listBinaryExtensions(model) {
  return listSubsets(listTuples(model.domain, 2)).map((pairs) => ({
    ...model,
    R: (x, y) => pairs.some(([first, second]) => first === x && second === y),
  }));
}

function matchEquivalentChoices(question, models, getExpectedValue) {
  return judgeChoiceTexts(question, (text) => {
    const formula = parseLogicFormula(text);
    return models.every((model) => formula(model) === getExpectedValue(model));
  });
}

function matchEntailedChoices(question, models) {
  return judgeChoiceTexts(question, (text) => models.every(parseLogicFormula(text)));
}

/** Backtracks for an asymmetric relation with out-degree 2; extra pairs could always be dropped. */
function canAssignSuccessors(domain, successorLists = []) {
  const element = successorLists.length;
  if (element === domain.length) {
    return true;
  }
  const candidates = domain.filter(
    (other) => other !== element && !successorLists[other]?.includes(element),
  );
  return listCombinations(candidates, 2).some((successors) =>
    canAssignSuccessors(domain, [...successorLists, successors]),
  );
}

export const checks = {
  'logic-01': (question) => {
    const assignments = listAssignments(['r', 't', 'b']);
    return matchEquivalentChoices(question, assignments, ({ r, t, b }) => !(r && (!t || b)));
  },

  'logic-02': () => {
    const formula = parseLogicFormula(String.raw`(p\oplus q)\to(q\wedge r)`);
    return listAssignments(['p', 'q', 'r']).filter(formula).length;
  },

  'logic-03': (question) => {
    const claim = parseLogicFormula(String.raw`\exists x(S(x)\wedge\forall y R(x,y))`);
    const models = listUnaryModels('S').flatMap(listBinaryExtensions);
    return matchEquivalentChoices(question, models, (model) => !claim(model));
  },

  'logic-04': (question) => {
    const premise = parseLogicFormula(String.raw`\neg((p\wedge q)\to(r\vee s))`);
    return matchEntailedChoices(question, PQRS_ASSIGNMENTS.filter(premise));
  },

  'logic-05': (question) => matchEntailedChoices(question, PQRS_ASSIGNMENTS),

  'logic-06': (question) => {
    const cells = [
      [1, 0, 0, 1],
      [0, 0, 0, 0],
      [0, 0, 1, 1],
      [1, 0, 1, 1],
    ];
    function getGrayIndex(...bits) {
      return ['00', '01', '11', '10'].indexOf(bits.map(Number).join(''));
    }
    return matchEquivalentChoices(
      question,
      PQRS_ASSIGNMENTS,
      ({ p, q, r, s }) => cells[getGrayIndex(p, q)][getGrayIndex(r, s)] === 1,
    );
  },

  'logic-07': (question) =>
    judgeChoiceTexts(question, (faultyModule) => {
      const reports = ['p\\vee q', '\\neg p', '\\neg r\\to p', '\\neg p\\wedge\\neg s'];
      const model = { p: false, q: false, r: false, s: false, [faultyModule.toLowerCase()]: true };
      return reports.filter((report) => parseLogicFormula(report)(model)).length === 1;
    }),

  'logic-08': (question) => {
    const rows = ['FTFF', 'FTTF', 'TFFF', 'TTTF'];
    const model = { domain: listIntegers(0, 3), P: (x, y) => rows[x][y] === 'T' };
    return matchEntailedChoices(question, [model]);
  },

  'logic-09': (question) => {
    const premises = ['p\\vee q', 'p\\to r', 'q\\to s', '\\neg(r\\wedge s)'].map(parseLogicFormula);
    const models = PQRS_ASSIGNMENTS.filter((model) => premises.every((premise) => premise(model)));
    return matchEntailedChoices(question, models);
  },

  'logic-10': () => {
    const leftNested = parseLogicFormula(String.raw`((p\to q)\to r)\to s`);
    const rightNested = parseLogicFormula(String.raw`p\to(q\to(r\to s))`);
    return PQRS_ASSIGNMENTS.filter((model) => leftNested(model) !== rightNested(model)).length;
  },

  'logic-11': (question) =>
    matchEquivalentChoices(
      question,
      listUnaryModels('L'),
      (model) => model.domain.filter(model.L).length <= 1,
    ),

  'logic-12': () => {
    const searchLimit = 10_000;
    const derived = new Set([1]);
    for (const n of derived) {
      for (const consequence of [2 * n, n - 7]) {
        if (consequence >= 1 && consequence <= searchLimit) {
          derived.add(consequence);
        }
      }
    }
    return listIntegers(1, 50).filter((n) => derived.has(n)).length;
  },

  'logic-13': (question) => {
    const premises = [
      String.raw`\forall x\exists y R(x,y)`,
      String.raw`\forall x\forall y(R(x,y)\to(P(x)\leftrightarrow\neg P(y)))`,
    ].map(parseLogicFormula);
    const models = listUnaryModels('P')
      .flatMap(listBinaryExtensions)
      .filter((model) => premises.every((premise) => premise(model)));
    return matchEntailedChoices(question, models);
  },

  'logic-14': () => {
    const requirements = [
      String.raw`((p\wedge q)\vee(r\wedge s))\to x`,
      String.raw`(x\wedge\neg p)\to r`,
    ].map(parseLogicFormula);
    const truthTables = listTuples([false, true], PQRS_ASSIGNMENTS.length);
    return truthTables.filter((truthTable) =>
      PQRS_ASSIGNMENTS.every((model, row) =>
        requirements.every((requirement) => requirement({ ...model, x: truthTable[row] })),
      ),
    ).length;
  },

  'logic-15': (question) => {
    const minimumSize = listIntegers(1, 6).find((size) =>
      canAssignSuccessors(listIntegers(0, size - 1)),
    );
    return matchChoices(question, minimumSize);
  },
};
