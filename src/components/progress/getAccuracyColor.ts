import { WEAK_ACCURACY_LIMIT } from '@/study/progress';
import type { ColorToken } from '@/theme/tokens';

export function getAccuracyColor(accuracy: number): ColorToken {
  return accuracy < WEAK_ACCURACY_LIMIT ? 'coral' : 'teal';
}
