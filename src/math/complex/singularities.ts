import {
  createCall,
  dependsOn,
  listSubexpressions,
  type Expression,
} from '../expression/expressionTree';
import { buildNegation, buildSum, ZERO } from '../expression/simplifyingBuilders';
import { InputError } from '../InputError';
import { createComplex, type Complex } from './complexNumber';
import { hasModulusOfZ, listBranchArguments, matchIntegerPower } from './inspectExpression';
import { getDistance } from './planeShapes';
import { classifyComplexAccuracy, findPrincipalPart, type PrincipalPart } from './principalPart';
import { listFactors } from './productFactors';

export interface Singularity extends PrincipalPart {
  point: Complex;
  /** An "unclassified" singularity has a known residue. That of an "unresolved" one is NaN. */
  kind: 'removable' | 'pole' | 'essential' | 'unclassified' | 'unresolved';
}

const MAX_EXPANSION_RADIUS = 0.75;
const NEIGHBOR_DISTANCE_SHARE = 0.3;
const CHECK_RADIUS_SHARE = 0.2;
/** A part of a residue below both of these bounds is rounding error, and is set to 0. */
const RESIDUE_NOISE_FACTOR = 10;
const MAX_RESIDUE_NOISE = 1e-10;
const UNRESOLVED_RESIDUE = { value: createComplex(NaN, NaN), error: Infinity };

function listNodeDivisors(node: Expression): Expression[] {
  if (node.kind === 'call' && (node.name === 'tan' || node.name === 'tanh')) {
    return [createCall(node.name === 'tan' ? 'cos' : 'cosh', node.operand)];
  }
  if (node.kind === 'binary' && node.operator === '/') {
    return [node.right];
  }
  const power = matchIntegerPower(node);
  return power && power.exponent < 0 ? [power.base] : [];
}

function canVanish(factor: Expression): boolean {
  const isExponential =
    (factor.kind === 'call' && factor.name === 'exp') ||
    (factor.kind === 'binary' && factor.operator === '^');
  return dependsOn(factor, 'z') && !isExponential;
}

/** Lists the factors at whose zeros `expression` divides by 0. */
export function listDivisorFactors(expression: Expression): Expression[] {
  return listSubexpressions(expression)
    .flatMap(listNodeDivisors)
    .flatMap((divisor) => listFactors(divisor).map(({ base }) => base))
    .filter(canVanish);
}

/** Lists the function arguments and exponents that can have poles, such as 1/z in exp(1/z). */
function listSingularArguments(expression: Expression): Expression[] {
  return listSubexpressions(expression)
    .flatMap((node) => {
      if (node.kind === 'call') {
        return [node.operand];
      }
      return node.kind === 'binary' && node.operator === '^' ? [node.right] : [];
    })
    .filter((argument) => listDivisorFactors(argument).length > 0);
}

/** Throws an InputError unless `expression` is analytic apart from isolated singularities. */
export function checkIsolatedSingularities(expression: Expression): void {
  if (hasModulusOfZ(expression)) {
    throw new InputError('A modulus is not analytic, so the residue theorem does not apply');
  }
  if (listBranchArguments(expression).length > 0) {
    throw new InputError('Logarithms and roots of z have branch cuts. Use a function without one');
  }
  if (listDivisorFactors(expression).some((factor) => listSingularArguments(factor).length > 0)) {
    throw new InputError('These poles can pile up at one point. Use isolated singularities');
  }
}

function listSummands(node: Expression): Expression[] {
  if (node.kind !== 'binary' || !['+', '-'].includes(node.operator)) {
    return [node];
  }
  const rightTerms = listSummands(node.right);
  return [
    ...listSummands(node.left),
    ...(node.operator === '+' ? rightTerms : rightTerms.map(buildNegation)),
  ];
}

function isRegularAt(term: Expression, point: Complex, radius: number): boolean {
  if (listDivisorFactors(term).length === 0) {
    return true;
  }
  const { residue, order } = findPrincipalPart(term, point, radius);
  return order === 0 && classifyComplexAccuracy(residue) === 'accurate';
}

/** Drops the terms that are regular at `point`, as their rounding error can hide a small pole. */
function removeRegularTerms(expression: Expression, point: Complex, radius: number): Expression {
  const terms = listSummands(expression);
  if (terms.length === 1) {
    return expression;
  }
  return terms.filter((term) => !isRegularAt(term, point, radius)).reduce(buildSum, ZERO);
}

/** Classifies `point`, which is an element of `singularPoints`, and computes its residue. */
export function analyzeSingularity(
  expression: Expression,
  point: Complex,
  singularPoints: Complex[],
): Singularity {
  const neighborRadii = singularPoints
    .filter((other) => other !== point)
    .map((other) => NEIGHBOR_DISTANCE_SHARE * getDistance(other, point));
  const radius = Math.min(MAX_EXPANSION_RADIUS, ...neighborRadii);
  const singularPart = removeRegularTerms(expression, point, radius);
  const { residue: rawResidue, order } = findPrincipalPart(singularPart, point, radius);
  const singularArgumentCount = listSingularArguments(singularPart).filter(
    (argument) => findPrincipalPart(argument, point, radius).order !== 0,
  ).length;
  const isEssential = singularArgumentCount > 0;
  if (classifyComplexAccuracy(rawResidue) === 'unreliable' || (order === null && !isEssential)) {
    return { point, kind: 'unresolved', order: null, residue: UNRESOLVED_RESIDUE };
  }
  const [re, im] = [rawResidue.value.re, rawResidue.value.im].map((part) =>
    Math.abs(part) <= Math.min(RESIDUE_NOISE_FACTOR * rawResidue.error, MAX_RESIDUE_NOISE)
      ? 0
      : part,
  );
  const residue = { value: { re, im }, error: rawResidue.error };
  if (order === 0) {
    return { point, kind: 'removable', order, residue };
  }
  // Essential factors can cancel, as in exp(1/z)·exp(−1/z). A smaller circle then adds no term.
  const mayCancel = singularArgumentCount > 1 && order !== null;
  if (
    mayCancel &&
    findPrincipalPart(singularPart, point, CHECK_RADIUS_SHARE * radius).order === order
  ) {
    return { point, kind: 'unclassified', order: null, residue };
  }
  return { point, kind: isEssential ? 'essential' : 'pole', order, residue };
}
