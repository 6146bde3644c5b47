import type { ReactNode } from 'react';

import { getAccuracyColor } from '@/components/progress/getAccuracyColor';
import { Badge } from '@/components/ui/Badge';
import { useRecordSelector } from '@/contexts/RecordsContext';
import { catalog } from '@/services/catalog';
import type { Session } from '@/study/records/recordSchemas';
import { computeSessionScore, formatScore, getScoreRatio } from '@/study/sessions/results';

export function ScoreBadge({ session }: { session: Session }): ReactNode {
  const history = useRecordSelector((records) => records.history);
  const score = computeSessionScore(catalog, history, session);
  return <Badge label={formatScore(score)} color={getAccuracyColor(getScoreRatio(score))} />;
}
