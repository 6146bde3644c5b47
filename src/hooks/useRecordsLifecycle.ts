import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '@/contexts/PlatformContext';
import { useRecordSelector, useRecordStore } from '@/contexts/RecordsContext';
import { isPastDeadline } from '@/study/sessions/session';

import { useSessionService } from './useSessionService';

const DEADLINE_POLL_INTERVAL_MS = 1000;

/** Loads the records and keeps sessions in step with the clock. Returns true once loading ends. */
export function useRecordsLifecycle(): boolean {
  const store = useRecordStore();
  const sessionService = useSessionService();
  const { getNow } = usePlatform();
  const [hasLoaded, setHasLoaded] = useState(false);
  const isTimed = useRecordSelector(({ history }) => history.getActiveSession()?.mode === 'timed');

  useEffect(() => {
    void sessionService.loadAndReconcile().then(() => setHasLoaded(true));
  }, [sessionService]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        sessionService.reconcileSessions();
      } else {
        // The system may end a backgrounded app, so retry any failed write now.
        void store.saveRecords();
      }
    });
    return () => subscription.remove();
  }, [store, sessionService]);

  useEffect(() => {
    if (!isTimed) {
      return undefined;
    }
    // One long timeout would drift from the wall clock while the device sleeps.
    const intervalId = setInterval(() => {
      const session = store.getRecords().history.getActiveSession();
      if (session && isPastDeadline(session, getNow())) {
        sessionService.reconcileSessions();
      }
    }, DEADLINE_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isTimed, store, sessionService, getNow]);

  return hasLoaded;
}
