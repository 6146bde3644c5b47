import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useRecordStore } from '@/contexts/RecordsContext';
import type { Records } from '@/study/records/records';

/**
 * Follows the selected value only while the screen is focused, so an answer costs hidden screens
 * nothing. `select` must keep its identity between renders.
 */
export function useFocusedSelector<Value>(select: (records: Records) => Value): Value {
  const store = useRecordStore();
  const [value, setValue] = useState(() => select(store.getRecords()));
  useFocusEffect(
    useCallback(() => {
      const refreshValue = (): void => setValue(select(store.getRecords()));
      refreshValue();
      return store.subscribe(refreshValue);
    }, [store, select]),
  );
  return value;
}

const selectRecords = (records: Records): Records => records;

export function useFocusedRecords(): Records {
  return useFocusedSelector(selectRecords);
}
