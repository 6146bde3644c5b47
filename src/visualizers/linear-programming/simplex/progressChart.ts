import type { Handle, Mark } from '../../model/marks';
import type { ViewFit } from '../../model/view';
import { fitInterval } from '../../parts/fitting';
import { getCurrentTableau, type PreparedTableau, type SimplexProblem } from './prepareSimplex';

const SIDE_MARGIN_SHARE = 0.16;
const TOP_MARGIN_SHARE = 0.25;
const BOTTOM_MARGIN_SHARE = 0.3;

export function fitProgressChart(tableaux: PreparedTableau[]): ViewFit {
  const pivotSpan = Math.max(1, tableaux[tableaux.length - 1].pivotCount);
  const [yMin, yMax] = fitInterval([0, ...tableaux.map(({ value }) => value)]);
  const ySpan = yMax - yMin;
  return {
    xMin: -pivotSpan * SIDE_MARGIN_SHARE,
    xMax: pivotSpan * (1 + 2 * SIDE_MARGIN_SHARE),
    yMin: yMin - ySpan * BOTTOM_MARGIN_SHARE,
    yMax: yMax + ySpan * TOP_MARGIN_SHARE,
  };
}

function traceValues(tableaux: PreparedTableau[]): number[] {
  'worklet';
  return tableaux.flatMap(({ pivotCount, value }) => [pivotCount, value]);
}

/** Plots z after each pivot, for a program with too many variables to draw its region. */
export function buildProgressChart(problem: SimplexProblem): Mark[] {
  'worklet';
  const { tableaux } = problem.prepared;
  const { pivotCount: x, value: y, pointText } = getCurrentTableau(problem);
  const visitedValues = traceValues(tableaux.filter(({ pivotCount }) => pivotCount <= x));
  const allValues = traceValues(tableaux);
  return [
    { kind: 'axes', x: { label: 'pivot', ticks: 'integer' }, y: { label: 'z' } },
    { kind: 'curve', pieces: [allValues], color: 'quiet', dashed: true, width: 1 },
    { kind: 'region', pieces: [visitedValues.concat(x, 0)], color: 'accent' },
    { kind: 'curve', pieces: [visitedValues], color: 'accent', width: 2.5 },
    { kind: 'points', coordinates: allValues, color: 'ink', radius: 3, repelsLabels: true },
    { kind: 'points', coordinates: [x, y], color: 'yellow', radius: 6 },
    { kind: 'label', text: pointText, x, y, color: 'ink', side: 'above' },
  ];
}

/** Each handle's id is the index of the last step at its corner. */
export function listProgressHandles(tableaux: PreparedTableau[]): Handle[] {
  'worklet';
  return tableaux.flatMap(({ pivotCount, value, pointText }, index): Handle[] => {
    if (tableaux[index + 1]?.pivotCount === pivotCount) {
      return [];
    }
    const label = `Step ${index + 1}, at ${pointText}`;
    return [{ id: String(index), label, x: pivotCount, y: value, isTapOnly: true }];
  });
}
