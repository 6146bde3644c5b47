import { clampValue } from '@/math/scalars';
import {
  computeCentroid,
  evaluateLine,
  sumDeviations,
  sumSquaredResiduals,
  type Line,
} from '@/math/statistics/leastSquares';

import type {
  Readout,
  ReadoutFigure,
  ReadoutMessage,
  ReadoutTable,
  ReadoutValue,
} from '../../model/readout';
import {
  findBestLine,
  getActiveLine,
  getAxisNames,
  getPlottedX,
  hasIntercept,
  listPlottedPoints,
  type RegressionData,
  type RegressionProblem,
  type RegressionState,
} from './regressionProblem';

const MIN_READABLE_VALUE = 1e-4;

/** With x far from 0, as for years, exp(`exponent`) can overflow or round to 0. */
function formatExponential(exponent: number): ReadoutValue {
  const value = Math.exp(exponent);
  return value === Infinity || value < MIN_READABLE_VALUE ? ['exp(', exponent, ')'] : value;
}

function listCoefficientFigures(data: RegressionData, { intercept, slope }: Line): ReadoutFigure[] {
  const slopeFigure: ReadoutFigure = { label: 'Best b', value: slope, color: 'teal' };
  if (!hasIntercept(data)) {
    return [slopeFigure];
  }
  const value = data.model === 'exponential' ? formatExponential(intercept) : intercept;
  return [{ label: 'Best a', value, color: 'teal' }, slopeFigure];
}

/** A quotient of two zero sums is NaN, which reads "undefined". */
function listSumFigures(data: RegressionData): ReadoutFigure[] {
  const points = listPlottedPoints(data);
  const names = getAxisNames(data);
  if (!hasIntercept(data)) {
    const rawSums = sumDeviations(points, { x: 0, y: 0 });
    return [
      { label: `Σ${names.x}y`, value: rawSums.sxy },
      { label: data.model === 'quadratic' ? 'Σx⁴' : 'Σx²', value: rawSums.sxx },
    ];
  }
  const centroid = computeCentroid(points);
  const { sxx, sxy, syy } = sumDeviations(points, centroid);
  const correlation = clampValue(sxy / Math.sqrt(sxx * syy), -1, 1);
  return [
    { label: 'Correlation r', value: correlation },
    { label: 'R²', value: correlation ** 2 },
    { label: `Mean of ${names.x}`, value: centroid.x },
    { label: `Mean of ${names.y}`, value: centroid.y },
    { label: 'Sxx', value: sxx },
    { label: 'Sxy', value: sxy },
    { label: 'Syy', value: syy },
    { label: `Slope b′ of ${names.x} on ${names.y}`, value: sxy / syy },
  ];
}

function buildPredictionTable({ values, data }: RegressionState, bestLine: Line): ReadoutTable {
  const plottedY = evaluateLine(bestLine, getPlottedX(data.model, values.x0));
  return {
    title: 'Prediction of the best line',
    columnLabels: ['x', 'y'],
    rows: [[values.x0, data.model === 'exponential' ? formatExponential(plottedY) : plottedY]],
    showsWithControls: true,
  };
}

function buildResidualTable(data: RegressionData, line: Line): ReadoutTable {
  const names = getAxisNames(data);
  return {
    title: data.line === 'own' ? 'Residuals of my line' : 'Residuals of the best line',
    columnLabels: [names.x, 'Fitted', 'Residual', 'Square'],
    rows: listPlottedPoints(data).map(({ x, y }) => {
      const fittedY = evaluateLine(line, x);
      return [x, fittedY, y - fittedY, (y - fittedY) ** 2];
    }),
  };
}

function getMessage(data: RegressionData, bestLine: Line | null): ReadoutMessage | undefined {
  if (!bestLine) {
    const reason = hasIntercept(data) ? 'Every x is the same' : 'Every x is 0';
    return {
      tone: 'warning',
      title: 'No best line',
      detail: `${reason}, so all slopes fit equally well.`,
    };
  }
  if (data.model === 'exponential') {
    return { tone: 'info', title: 'Log scale', detail: 'The squares and r use ln y.' };
  }
  return undefined;
}

export function getRegressionReadout({ state }: RegressionProblem): Readout {
  const { data } = state;
  const points = listPlottedPoints(data);
  const bestLine = findBestLine(data);
  const activeLine = getActiveLine(state);
  const getSquareSum = (line: Line | null): number =>
    line ? sumSquaredResiduals(points, line) : NaN;
  const coefficients = listCoefficientFigures(data, bestLine ?? { intercept: NaN, slope: NaN });
  const areaFigure: ReadoutFigure = {
    label: 'Σ residual²',
    value: getSquareSum(activeLine),
    color: 'coral',
  };
  const leastFigure: ReadoutFigure = {
    label: 'Least possible',
    value: getSquareSum(bestLine),
    color: 'teal',
  };
  const isOwnLine = data.line === 'own';
  return {
    figures: isOwnLine ? [areaFigure, leastFigure] : [areaFigure, ...coefficients],
    message: getMessage(data, bestLine),
    details: [...(isOwnLine ? coefficients : []), ...listSumFigures(data)],
    tables: [
      ...(bestLine ? [buildPredictionTable(state, bestLine)] : []),
      ...(activeLine ? [buildResidualTable(data, activeLine)] : []),
    ],
  };
}
