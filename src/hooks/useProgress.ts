import { useFocusEffect } from '@react-navigation/native';
import { isSameHour } from 'date-fns/isSameHour';
import { useCallback, useMemo, useState } from 'react';

import { usePlatform } from '@/contexts/PlatformContext';
import { catalog } from '@/services/catalog';
import { computeProgress, type Progress } from '@/study/progress';
import type { Records } from '@/study/records/records';
import type { Attempt } from '@/study/records/recordSchemas';

import { useFocusedSelector } from './useFocusedRecords';

const selectAttempts = ({ history }: Records): Attempt[] => history.attempts;
const selectAttemptCount = ({ history }: Records): number => history.attempts.length;

export function useProgress(): Progress {
  const attempts = useFocusedSelector(selectAttempts);
  // The array grows in place, so its length tells when to compute again.
  const attemptCount = useFocusedSelector(selectAttemptCount);
  const { getNow } = usePlatform();
  const [now, setNow] = useState(getNow);
  // A tab can stay mounted for days, and the date windows have to move with the clock.
  useFocusEffect(
    useCallback(() => {
      const focusedAt = getNow();
      setNow((previousNow) => (isSameHour(previousNow, focusedAt) ? previousNow : focusedAt));
    }, [getNow]),
  );
  return useMemo(
    () => computeProgress(catalog, attempts.slice(0, attemptCount), now),
    [attempts, attemptCount, now],
  );
}
