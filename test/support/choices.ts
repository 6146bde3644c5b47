import { abs, evaluate, subtract } from 'mathjs';

const GROUP = '\\{([^{}]*)\\}';

const GROUP_REWRITES = [
  [new RegExp(`\\\\frac${GROUP}${GROUP}`, 'g'), '(($1)/($2))'],
  [new RegExp(`\\\\binom${GROUP}${GROUP}`, 'g'), ' combinations($1,$2)'],
  [new RegExp(`\\\\sqrt\\[(\\d+)\\]${GROUP}`, 'g'), ' nthRoot($2,$1)'],
  [new RegExp(`\\\\sqrt${GROUP}`, 'g'), ' sqrt($1)'],
  [new RegExp(`\\^${GROUP}`, 'g'), '^($1)'],
];

/** Rewrites innermost TeX groups until none is left. */
function rewriteGroups(tex) {
  let rewritten = tex;
  for (const [pattern, replacement] of GROUP_REWRITES) {
    rewritten = rewritten.replace(pattern, replacement);
  }
  return rewritten === tex ? tex : rewriteGroups(rewritten);
}

/** Separates the one-letter factors of a product such as "xy", leaving TeX commands intact. */
function separateFactors(token) {
  return token.startsWith('\\') ? token : `(${token})`;
}

function convertTexToMathjs(tex) {
  const normalized = tex
    .replace(/\\(begin|end)\{[bp]matrix\}|\\left|\\right|\\[{}]/g, '')
    .replace(/\\\\|&/g, ',')
    .replace(/\\[,;! ]|\\quad/g, ' ')
    .replace(/\\[dt]frac/g, '\\frac')
    .replace(/\\frac\s*(\d)(\d)/g, '\\frac{$1}{$2}')
    .replace(/\\sqrt\s*(\d)/g, '\\sqrt{$1}')
    .replace(/\\cdot|\\times/g, '*')
    .replace(/\\(sinh?|cosh?|tanh?|ln)\s+(\d*[a-z]|\d+)/g, '\\$1($2)')
    .replace(/\(([^()]*,[^()]*)\)/g, '$1')
    .replace(/\\[a-zA-Z]+|[a-zA-Z]/g, separateFactors);
  return rewriteGroups(normalized)
    .replace(/\\ln/g, ' log')
    .replace(/\\(sinh?|cosh?|tanh?|exp)/g, ' $1')
    .replace(/\\([a-zA-Z]+)/g, '($1)');
}

/** Evaluates every formula of a choice. In "name = value", only the value is read. */
export function readChoiceValues(text, scope = {}) {
  const formulas = [...text.matchAll(/\$([^$]+)\$/g)].map((match) => match[1]);
  return formulas.flatMap((formula) => {
    const value = formula.split('=').at(-1);
    return evaluate(`[${convertTexToMathjs(value)}]`, { ...scope })
      .toArray()
      .flat();
  });
}

/** Compares real or mathjs complex numbers, with a tolerance relative to max(1, |expected|). */
export function isClose(actual, expected, tolerance = 1e-6) {
  return abs(subtract(actual, expected)) <= tolerance * Math.max(1, abs(expected));
}

/** Returns a verdict per choice from `predicate(text)`, for choices that are not plain values. */
export function judgeChoiceTexts({ choices }, predicate) {
  return Object.fromEntries(choices.map(({ key, text }) => [key, predicate(text)]));
}

/** Returns a verdict per choice from `predicate(values, text)`. `scope` binds free variables. */
export function judgeChoices(question, predicate, scope = {}) {
  return judgeChoiceTexts(question, (text) => predicate(readChoiceValues(text, scope), text));
}

/** Returns a verdict per choice: whether its text evaluates to `expected`, a number or an array. */
export function matchChoices(question, expected, { tolerance, scope } = {}) {
  const expectedValues = [expected].flat(2);
  function matchesExpected(values) {
    if (values.length !== expectedValues.length) {
      return false;
    }
    return values.every((value, index) => isClose(value, expectedValues[index], tolerance));
  }
  return judgeChoices(question, matchesExpected, scope);
}
