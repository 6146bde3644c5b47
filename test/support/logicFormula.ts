// Evaluates propositional and first-order formulas written in TeX, over finite models.
import { listTuples } from './enumeration';

const TOKEN = /\\[a-z]+|[A-Z]\([a-z,]+\)|[a-z()=]/g;

const CONNECTIVES = {
  '\\wedge': (left, right) => left && right,
  '\\vee': (left, right) => left || right,
  '\\oplus': (left, right) => left !== right,
  '\\to': (left, right) => !left || right,
  '\\leftrightarrow': (left, right) => left === right,
};

const COMPARISONS = {
  '=': (left, right) => left === right,
  '\\ne': (left, right) => left !== right,
};

const QUANTIFIERS = {
  '\\forall': (domain, predicate) => domain.every(predicate),
  '\\exists': (domain, predicate) => domain.some(predicate),
};

/** Parses the predicate, comparison or proposition that starts with `token`. */
function parseAtom(token, tokens) {
  if (/^[A-Z]/.test(token)) {
    const [predicateName, ...variables] = token.match(/\w/g);
    return (model) => model[predicateName](...variables.map((variable) => model[variable]));
  }
  if (!/^[a-z]$/.test(token)) {
    throw new Error(`Expected an atom, found token=${token}`);
  }
  if (tokens[0] in COMPARISONS) {
    const compareValues = COMPARISONS[tokens.shift()];
    const rightVariable = tokens.shift();
    return (model) => compareValues(model[token], model[rightVariable]);
  }
  return (model) => model[token];
}

function parseOperand(tokens) {
  const token = tokens.shift();
  if (token === '(') {
    return parseExpression(tokens, ')');
  }
  if (token === '\\neg') {
    const operand = parseOperand(tokens);
    return (model) => !operand(model);
  }
  if (token in QUANTIFIERS) {
    const variable = tokens.shift();
    const body = parseOperand(tokens);
    return (model) =>
      QUANTIFIERS[token](model.domain, (value) => body({ ...model, [variable]: value }));
  }
  return parseAtom(token, tokens);
}

/** Consumes `tokens` through `terminator`, or to their end if `terminator` is undefined. */
function parseExpression(tokens, terminator) {
  const left = parseOperand(tokens);
  let expression = left;
  if (tokens[0] in CONNECTIVES) {
    const applyConnective = CONNECTIVES[tokens.shift()];
    const right = parseOperand(tokens);
    expression = (model) => applyConnective(left(model), right(model));
  }
  const token = tokens.shift();
  if (token !== terminator) {
    throw new Error(`Expected terminator=${terminator}, found token=${token}`);
  }
  return expression;
}

/**
 * Returns a function from a model to a truth value. A model maps proposition names to booleans,
 * predicate names to functions, and `domain` to the array that quantifiers range over.
 * Binary connectives have no precedence, so nested ones need parentheses.
 */
export function parseLogicFormula(tex) {
  return parseExpression(tex.match(TOKEN));
}

/** Lists one model per truth-table row. */
export function listAssignments(variables) {
  return listTuples([false, true], variables.length).map((values) =>
    Object.fromEntries(variables.map((variable, index) => [variable, values[index]])),
  );
}
