import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useRecordStore } from '@/contexts/RecordsContext';
import type { Records } from '@/study/records/records';

/** Follows the records only while the screen is focused, so an answer costs hidden screens nothing. */
export function useFocusedRecords(): Records {
  const store = useRecordStore();
  const [records, setRecords] = useState(store.getRecords);
  useFocusEffect(
    useCallback(() => {
      const refreshRecords = (): void => setRecords(store.getRecords());
      refreshRecords();
      return store.subscribe(refreshRecords);
    }, [store]),
  );
  return records;
}
