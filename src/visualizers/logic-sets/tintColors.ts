import type { ColorRole } from '../model/marks';

/** Unlike the series colours, these stay distinct as translucent fills. "ink" marks a selection. */
export const TINT_COLORS: ColorRole[] = ['teal', 'accent', 'coral', 'blue', 'yellow', 'quiet'];

export function getTintColor(index: number): ColorRole {
  'worklet';
  return TINT_COLORS[index % TINT_COLORS.length];
}
