import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { usePlatform } from '@/contexts/PlatformContext';
import { useRecordStore } from '@/contexts/RecordsContext';
import { catalog } from '@/services/catalog';
import { SessionService } from '@/services/SessionService';

export function useSessionService(): SessionService {
  const store = useRecordStore();
  const { getNow } = usePlatform();
  return useMemo(
    () => new SessionService(store, { catalog, getNow, createId: randomUUID }),
    [store, getNow],
  );
}
