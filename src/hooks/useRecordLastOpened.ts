import { useEffect } from 'react';

import { useRecordStore } from '@/contexts/RecordsContext';
import type { LastOpened } from '@/study/records/recordSchemas';

/** Sets the item that Home's Continue card opens. Going back through a screen does not count. */
export function useRecordLastOpened(kind: LastOpened['kind'], id: string | undefined): void {
  const store = useRecordStore();
  useEffect(() => {
    if (id !== undefined) {
      store.updateSettings({ lastOpened: { kind, id } });
    }
  }, [store, kind, id]);
}
