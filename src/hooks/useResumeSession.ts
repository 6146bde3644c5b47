import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useSessionService } from './useSessionService';

/** Touches an active session when the learner returns to it, so time away is not time spent. */
export function useResumeSession(sessionId: string): void {
  const sessionService = useSessionService();
  useEffect(() => {
    sessionService.resumeSession(sessionId);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        sessionService.resumeSession(sessionId);
      }
    });
    return () => subscription.remove();
  }, [sessionService, sessionId]);
}
