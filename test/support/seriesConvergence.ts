const FIRST_TAIL_INDEX = 5000;

/**
 * Numerical Cauchy criterion: the partial sums must stay within 0.001 of each other while the index
 * doubles. It misjudges series that converge much more slowly than the sum of 1/n².
 */
export function satisfiesCauchyCriterion(getTerm) {
  let tailSum = 0;
  let largestTailSum = 0;
  for (let index = FIRST_TAIL_INDEX; index <= 2 * FIRST_TAIL_INDEX; index += 1) {
    tailSum += getTerm(index);
    largestTailSum = Math.max(largestTailSum, Math.abs(tailSum));
  }
  return largestTailSum < 1e-3;
}
