import { isClose, judgeChoiceTexts, readChoiceValues } from './choices';

const RATIO_TOLERANCE = 0.1;

/** Estimates whether f = Θ(g): the ratio f/g must be nearly equal at the two input sizes. */
export function hasSameGrowth(f, g, [smallSize, largeSize]) {
  const smallRatio = f(smallSize) / g(smallSize);
  const largeRatio = f(largeSize) / g(largeSize);
  return isClose(largeRatio / smallRatio, 1, RATIO_TOLERANCE);
}

/** Rewrites "Θ(g(n))" as g(n), in the TeX subset that `readChoiceValues` accepts. */
function extractBound(text) {
  return text
    .replace('\\Theta', '')
    .replace(/\\,/g, '\\cdot ')
    .replace(/\\log\\log n/g, '\\ln(\\ln n)')
    .replace(/\\log_(\d) (\w)/g, '(\\ln $2/\\ln $1)')
    .replace(/\\log/g, '\\ln');
}

/** Returns a verdict per "Θ(g(n))" choice: whether `computeTerm` has that order of growth. */
export function matchThetaChoices(question, computeTerm, inputSizes) {
  return judgeChoiceTexts(question, (text) => {
    function computeBound(n) {
      return readChoiceValues(extractBound(text), { n })[0];
    }
    return hasSameGrowth(computeTerm, computeBound, inputSizes);
  });
}
