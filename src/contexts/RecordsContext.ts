import { createContext, useContext, useSyncExternalStore } from 'react';

import type { RecordStore, StorageStatus } from '@/services/records/RecordStore';
import type { Records } from '@/study/records/records';

export const RecordsContext = createContext<RecordStore | null>(null);

export function useRecordStore(): RecordStore {
  const store = useContext(RecordsContext);
  if (store === null) {
    throw new Error('useRecordStore was called outside RecordsContext');
  }
  return store;
}

/** Re-renders only when the selected value changes, so `select` must not create an object. */
export function useRecordSelector<Value>(select: (records: Records) => Value): Value {
  const store = useRecordStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getRecords()));
}

export function useStorageStatus(): StorageStatus {
  const store = useRecordStore();
  return useSyncExternalStore(store.subscribe, store.getStatus);
}
