import { jStat } from 'jstat';
import { add, distance, multiply } from 'mathjs';
import { Matrix, solve } from 'ml-matrix';

import { isClose, judgeChoices, matchChoices } from '../../support/choices';
import { listTuples, sumBy } from '../../support/enumeration';
import { matchFunctionChoices } from '../../support/functionChoices';
import { findMinimum } from '../../support/numerics';

function solveLeastSquares(rows, targets) {
  return solve(new Matrix(rows), Matrix.columnVector(targets)).to1DArray();
}

function fitLine(xValues, yValues) {
  const [intercept, slope] = solveLeastSquares(
    xValues.map((x) => [1, x]),
    yValues,
  );
  const residuals = yValues.map((y, index) => y - intercept - slope * xValues[index]);
  return { intercept, slope, residuals };
}

/** Builds four points with the given correlation and population standard deviations. */
function createDataSet(correlation, xDeviation, yDeviation) {
  const signPairs = listTuples([-1, 1], 2);
  const noiseWeight = Math.sqrt(1 - correlation ** 2);
  return {
    xValues: signPairs.map(([sign]) => xDeviation * sign),
    yValues: signPairs.map(
      ([sign, noise]) => yDeviation * (correlation * sign + noiseWeight * noise),
    ),
  };
}

export const checks = {
  'regression-01': () => {
    const { intercept, slope } = fitLine([1, 2, 3, 4, 5], [3, 5, 6, 7, 9]);
    return intercept + slope * 6;
  },

  'regression-02': (question) => {
    const { xValues, yValues } = createDataSet(-0.6, 2, 5);
    return matchChoices(question, fitLine(xValues, yValues).slope);
  },

  'regression-03': () => {
    const xValues = [0, 1, 2];
    const fits = listTuples([0, 1, 3, 7], 3).map((yValues) => ({
      ...fitLine(xValues, yValues),
      meanY: jStat.mean(yValues),
    }));
    function getSign(residual) {
      return isClose(residual, 0) ? 0 : Math.sign(residual);
    }
    return {
      A: fits.every((fit) => isClose(jStat.sum(fit.residuals), 0)),
      B: fits.every((fit) => fit.residuals.map(getSign).includes(0)),
      C: fits.every((fit) => isClose(fit.intercept + fit.slope * jStat.mean(xValues), fit.meanY)),
      D: fits.every((fit) => sumBy(fit.residuals, getSign) === 0),
    };
  },

  'regression-04': () => {
    const points = [
      [1, 3],
      [2, 7],
      [3, 19],
    ];
    return findMinimum((c) => sumBy(points, ([x, y]) => (y - c * x * x) ** 2), -10, 10).x;
  },

  'regression-05': (question) => {
    const yValues = [1, 3, 2, 6];
    const { residuals } = fitLine([0, 1, 2, 3], yValues);
    return matchChoices(question, 1 - jStat.sumsqrd(residuals) / jStat.sumsqerr(yValues));
  },

  'regression-06': (question) => {
    // The residuals are orthogonal to 1 and to x, so the fitted line is y = 4 + 3x.
    const xValues = [0, 1, 2];
    const residuals = [1, -2, 1];
    const yValues = xValues.map((x, index) => 4 + 3 * x + residuals[index]);
    const { intercept, slope } = fitLine(
      xValues.map((x) => 2 * x - 6),
      yValues.map((y) => 4 * y),
    );
    return matchFunctionChoices(question, 'u', [0, 1], (u) => intercept + slope * u);
  },

  'regression-07': () => Math.exp(fitLine([0, 1, 2, 3], [2, 4, 16, 32].map(Math.log)).intercept),

  'regression-08': (question) => {
    const lineSlopes = [-8 / 9, -1 / 2];
    // Both slopes are dy/dx. The standard deviation of y is scaled to match |yOnXSlope|.
    function reproducesLines(correlation, [yOnXSlope, xOnYSlope]) {
      const { xValues, yValues } = createDataSet(correlation, 1, Math.abs(yOnXSlope / correlation));
      return (
        isClose(fitLine(xValues, yValues).slope, yOnXSlope) &&
        isClose(1 / fitLine(yValues, xValues).slope, xOnYSlope)
      );
    }
    return judgeChoices(
      question,
      ([correlation]) =>
        Math.abs(correlation) <= 1 &&
        [lineSlopes, lineSlopes.toReversed()].some((slopes) =>
          reproducesLines(correlation, slopes),
        ),
    );
  },

  'regression-09': () => {
    // These x values have sum 8 and sum of squares 26; the residuals are orthogonal to 1 and to x.
    const xValues = [0, 1, 3, 4];
    const residuals = [1, -1, -1, 1];
    const yValues = xValues.map((x, index) => 1 + 2 * x + residuals[index]);
    return fitLine([...xValues, 7], [...yValues, 9]).slope;
  },

  'regression-10': () => {
    const rows = [
      [1, 2],
      [1, 0],
      [0, 1],
    ];
    const targets = [4, 2, 4];
    const weights = solveLeastSquares(rows, targets);
    const fittedValues = multiply(rows, weights);
    const shiftedWeights = solveLeastSquares(rows, add(targets, [1, -1, -2]));
    return {
      A: isClose(distance(weights, [2, 1]), 0),
      B: isClose(distance(targets, fittedValues), 6),
      C: isClose(distance(fittedValues, [5, 1, 2]), 0),
      D: isClose(distance(weights, shiftedWeights), 0),
    };
  },
};
