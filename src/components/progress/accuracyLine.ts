import { getAccuracy, type Tally } from '@/study/progress';

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface AccuracyLine {
  points: { x: number; y: number }[];
  path: string;
}

export function getAccuracyY(accuracy: number, { top, bottom }: PlotArea): number {
  return bottom - accuracy * (bottom - top);
}

/** A day without attempts has no point, and breaks the line. */
export function createAccuracyLine(days: Tally[], area: PlotArea): AccuracyLine {
  const dayWidth = (area.right - area.left) / (days.length - 1);
  const line: AccuracyLine = { points: [], path: '' };
  days.forEach((day, index) => {
    if (day.attemptCount > 0) {
      const point = { x: area.left + index * dayWidth, y: getAccuracyY(getAccuracy(day), area) };
      const continuesLine = index > 0 && days[index - 1].attemptCount > 0;
      line.points.push(point);
      line.path += `${continuesLine ? 'L' : 'M'}${point.x} ${point.y}`;
    }
  });
  return line;
}
