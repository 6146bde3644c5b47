import { useState, type ReactNode } from 'react';

import { Button, type ButtonVariant } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useRecordStore } from '@/contexts/RecordsContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSessionService } from '@/hooks/useSessionService';
import type { Session } from '@/study/records/recordSchemas';
import type { SessionPlan } from '@/study/sessions/session';

const PRACTICE_MESSAGE = 'Your session in progress will end. The answers you gave are kept.';
const PAPER_MESSAGE = 'The paper you are sitting will be handed in as it stands.';

interface StartSessionButtonProps {
  label: string;
  createPlan: () => SessionPlan;
  variant?: ButtonVariant;
  disabled?: boolean;
  /** Removes the current screen from the stack, so that Back from the session skips it. */
  replacesScreen?: boolean;
}

/** Asks first if another session is active. */
export function StartSessionButton({
  label,
  createPlan,
  variant,
  disabled,
  replacesScreen = false,
}: StartSessionButtonProps): ReactNode {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const sessionService = useSessionService();
  const [sessionToClose, setSessionToClose] = useState<Session | null>(null);

  function startSession(): void {
    const params = { sessionId: sessionService.startSession(createPlan()).id };
    if (replacesScreen) {
      navigation.replace('Session', params);
    } else {
      navigation.navigate('Session', params);
    }
  }

  function handlePress(): void {
    if (!navigation.isFocused()) {
      // This is the second tap of a double tap, during the transition.
      return;
    }
    const activeSession = store.getRecords().history.getActiveSession();
    if (activeSession) {
      setSessionToClose(activeSession);
    } else {
      startSession();
    }
  }

  return (
    <>
      <Button grows label={label} variant={variant} disabled={disabled} onPress={handlePress} />
      {sessionToClose && (
        <ConfirmDialog
          title="Start a new session?"
          message={sessionToClose.paperId === undefined ? PRACTICE_MESSAGE : PAPER_MESSAGE}
          confirmLabel="Start new"
          onConfirm={startSession}
          onClose={() => setSessionToClose(null)}
        />
      )}
    </>
  );
}
