/** B₂ₖ / (2k(2k − 1)) for k = 1, …, 6, where B₂ₖ are the Bernoulli numbers. */
const STIRLING_COEFFICIENTS = [1 / 12, -1 / 360, 1 / 1260, -1 / 1680, 1 / 1188, -691 / 360360];
/** From this argument on, the truncation error of Stirling's series is below 10⁻¹⁵. */
const STIRLING_MIN_ARGUMENT = 10;
const LOG_SQRT_TWO_PI = Math.log(2 * Math.PI) / 2;
const RELATIVE_TOLERANCE = 1e-15;
const MAX_TERM_COUNT = 2000;
/** Replaces a zero denominator in Lentz's method. */
const TINY = 1e-300;

/** Computes ln Γ(x) for x > 0. */
export function computeLogGamma(x: number): number {
  'worklet';
  let shiftedX = x;
  let shiftProduct = 1;
  while (shiftedX < STIRLING_MIN_ARGUMENT) {
    shiftProduct *= shiftedX;
    shiftedX += 1;
  }
  let correction = 0;
  let power = shiftedX;
  for (let index = 0; index < STIRLING_COEFFICIENTS.length; index += 1) {
    correction += STIRLING_COEFFICIENTS[index] / power;
    power *= shiftedX * shiftedX;
  }
  const leadingTerms = (shiftedX - 0.5) * Math.log(shiftedX) - shiftedX + LOG_SQRT_TWO_PI;
  return leadingTerms + correction - Math.log(shiftProduct);
}

/** Evaluates b₀ + a₁/(b₁ + a₂/(b₂ + …)) by Lentz's method. b₀ must not be 0. */
function evaluateContinuedFraction(
  getNumerator: (index: number) => number,
  getDenominator: (index: number) => number,
): number {
  'worklet';
  let value = getDenominator(0);
  let numeratorRatio = value;
  let denominatorRatio = 0;
  for (let index = 1; index <= MAX_TERM_COUNT; index += 1) {
    const numerator = getNumerator(index);
    const denominator = getDenominator(index);
    numeratorRatio = denominator + numerator / numeratorRatio || TINY;
    denominatorRatio = 1 / (denominator + numerator * denominatorRatio || TINY);
    const factor = numeratorRatio * denominatorRatio;
    value *= factor;
    if (Math.abs(factor - 1) < RELATIVE_TOLERANCE) {
      break;
    }
  }
  return value;
}

/** Computes the regularized upper incomplete gamma function Q(a, x) for a > 0 and finite x ≥ 0. */
export function computeUpperGamma(a: number, x: number): number {
  'worklet';
  const prefactor = Math.exp(a * Math.log(x) - x - computeLogGamma(a));
  if (x >= a + 1) {
    const fraction = evaluateContinuedFraction(
      (index) => index * (a - index),
      (index) => x + 2 * index + 1 - a,
    );
    return prefactor / fraction;
  }
  let term = 1 / a;
  let series = term;
  for (let index = 1; term > series * RELATIVE_TOLERANCE; index += 1) {
    term *= x / (a + index);
    series += term;
  }
  return 1 - prefactor * series;
}

function expandIncompleteBeta(a: number, b: number, x: number, complement: number): number {
  'worklet';
  function getNumerator(index: number): number {
    const m = Math.floor(index / 2);
    const product = index % 2 === 0 ? m * (b - m) : -(a + m) * (a + b + m);
    return (product * x) / ((a + index - 1) * (a + index));
  }
  const logBeta = computeLogGamma(a) + computeLogGamma(b) - computeLogGamma(a + b);
  const prefactor = Math.exp(a * Math.log(x) + b * Math.log(complement) - logBeta);
  return prefactor / (a * evaluateContinuedFraction(getNumerator, () => 1));
}

/**
 * Computes the regularized incomplete beta function Iₓ(a, b). `complement` is 1 − x, which the
 * caller can often compute without cancellation.
 */
export function computeIncompleteBeta(a: number, b: number, x: number, complement: number): number {
  'worklet';
  const convergesQuickly = x < (a + 1) / (a + b + 2);
  return convergesQuickly
    ? expandIncompleteBeta(a, b, x, complement)
    : 1 - expandIncompleteBeta(b, a, complement, x);
}
