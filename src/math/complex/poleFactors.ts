import {
  createBinary,
  createNumber,
  dependsOn,
  hasValue,
  type Expression,
} from '../expression/expressionTree';
import {
  buildDifference,
  buildPower,
  buildProduct,
  buildSum,
  ONE,
  ZERO,
} from '../expression/simplifyingBuilders';
import { roundToStep } from '../scalars';
import { createComplex, divideComplex, getModulus, type Complex } from './complexNumber';
import { evaluateComplex } from './evaluateComplex';
import { findZeros } from './findZeros';
import { getDistance, type Circle } from './planeShapes';
import { listFactors, type Factor } from './productFactors';

/** The factor (z − re − i·im) to the power `order`, in a denominator. */
export interface PoleFactor extends Complex {
  order: number;
}

/** The function `cofactor` divided by each of `poles`. */
interface FactoredFunction {
  cofactor: Expression;
  poles: PoleFactor[];
}

export const MAX_POLE_COUNT = 6;
export const MAX_POLE_ORDER = 8;

const Z: Expression = { kind: 'variable', name: 'z' };
const I: Expression = { kind: 'variable', name: 'i' };
const SEARCH_DISC: Circle = { kind: 'circle', center: createComplex(0), radius: 100 };
const DECIMAL_STEP = 1e-4;
const RELATIVE_TOLERANCE = 1e-12;
/** Arbitrary points at which a factorization is compared with the original. */
const CHECK_POINTS = [
  createComplex(0.37, 0.61),
  createComplex(-1.93, 2.71),
  createComplex(7.3, -4.1),
];

function subtractTerm(minuend: Expression, coefficient: number, unit: Expression): Expression {
  const term = buildProduct(createNumber(Math.abs(coefficient)), unit);
  return coefficient < 0 ? buildSum(minuend, term) : buildDifference(minuend, term);
}

function toFactor({ re, im, order }: PoleFactor): Factor {
  return { base: subtractTerm(subtractTerm(Z, re, ONE), im, I), exponent: order };
}

function multiplyFactors(factors: Factor[], initial = ONE): Expression {
  return factors
    .map(({ base, exponent }) => buildPower(base, createNumber(exponent)))
    .reduce(buildProduct, initial);
}

function buildFraction(numerator: Expression, denominator: Expression): Expression {
  return hasValue(denominator, 1) ? numerator : createBinary('/', numerator, denominator);
}

function roundComplex({ re, im }: Complex): Complex {
  return { re: roundToStep(re, DECIMAL_STEP), im: roundToStep(im, DECIMAL_STEP) };
}

/** Returns null unless `divisor` is a polynomial whose roots and scale are short decimals. */
function factorDivisor(divisor: Expression): { scale: Expression; roots: PoleFactor[] } | null {
  const roots = findZeros(divisor, SEARCH_DISC)
    .filter((zero) => getModulus(zero) <= SEARCH_DISC.radius)
    .map((zero) => ({ ...roundComplex(zero), order: zero.multiplicity }));
  const monic = multiplyFactors(roots.map(toFactor));
  const ratios = CHECK_POINTS.map((z) =>
    divideComplex(evaluateComplex(divisor, z), evaluateComplex(monic, z)),
  );
  const scale = roundComplex(ratios[0]);
  const tolerance = RELATIVE_TOLERANCE * getModulus(scale);
  if (!ratios.every((ratio) => getDistance(ratio, scale) < tolerance)) {
    return null;
  }
  return { scale: subtractTerm(subtractTerm(ZERO, -scale.re, ONE), -scale.im, I), roots };
}

/** Splits off the poles that can be written exactly. All others remain in the cofactor. */
export function extractPoles(expression: Expression): FactoredFunction {
  const factors = listFactors(expression);
  const poles: PoleFactor[] = [];
  const divisors: Factor[] = [];
  for (const { base, exponent } of factors.filter((factor) => factor.exponent < 0)) {
    const factored = dependsOn(base, 'z') ? factorDivisor(base) : null;
    const roots = (factored?.roots ?? []).map((root) => ({
      ...root,
      order: -exponent * root.order,
    }));
    const isWithinLimits =
      poles.length + roots.length <= MAX_POLE_COUNT &&
      roots.every(({ order }) => order <= MAX_POLE_ORDER);
    if (!factored || !isWithinLimits) {
      divisors.push({ base, exponent: -exponent });
      continue;
    }
    poles.push(...roots);
    if (!hasValue(factored.scale, 1)) {
      divisors.push({ base: factored.scale, exponent: -exponent });
    }
  }
  if (poles.length === 0) {
    return { cofactor: expression, poles };
  }
  const numerator = multiplyFactors(factors.filter(({ exponent }) => exponent > 0));
  return { cofactor: buildFraction(numerator, multiplyFactors(divisors)), poles };
}

/** The inverse of `extractPoles`: writes the function as one fraction. */
export function combinePoles({ cofactor, poles }: FactoredFunction): Expression {
  const isFraction = cofactor.kind === 'binary' && cofactor.operator === '/';
  const denominator = multiplyFactors(poles.map(toFactor), isFraction ? cofactor.right : ONE);
  return buildFraction(isFraction ? cofactor.left : cofactor, denominator);
}
