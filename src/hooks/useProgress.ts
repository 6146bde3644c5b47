import { useFocusEffect } from '@react-navigation/native';
import { isSameHour } from 'date-fns/isSameHour';
import { useCallback, useMemo, useState } from 'react';

import { usePlatform } from '@/contexts/PlatformContext';
import { catalog } from '@/services/catalog';
import { computeProgress, type Progress } from '@/study/progress';

import { useFocusedRecords } from './useFocusedRecords';

export function useProgress(): Progress {
  const records = useFocusedRecords();
  const { getNow } = usePlatform();
  const [now, setNow] = useState(getNow);
  // A tab can stay mounted for days, and the date windows have to move with the clock.
  useFocusEffect(
    useCallback(() => {
      const focusedAt = getNow();
      setNow((previousNow) => (isSameHour(previousNow, focusedAt) ? previousNow : focusedAt));
    }, [getNow]),
  );
  return useMemo(() => computeProgress(catalog, records.history.attempts, now), [records, now]);
}
