import type { ColorRole } from '../model/marks';

const SERIES_COLORS: ColorRole[] = ['teal', 'blue', 'coral', 'accent', 'ink', 'quiet'];

/** Colours the items of a list. Yellow is left for the result. */
export function getSeriesColor(index: number): ColorRole {
  'worklet';
  return SERIES_COLORS[index % SERIES_COLORS.length];
}
