import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { useRecordSelector } from '@/contexts/RecordsContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSessionService } from '@/hooks/useSessionService';

/** Returns from a solution to its practice session, one question further on. */
export function NextQuestionFooter({ sessionId }: { sessionId: string }): ReactNode {
  const navigation = useAppNavigation();
  const sessionService = useSessionService();
  const session = useRecordSelector(({ history }) => history.getSession(sessionId));
  // Advancing from the opening position makes a second tap do nothing, rather than skip a question.
  const [openingPosition] = useState(session);
  if (!session || !openingPosition) {
    return null;
  }

  const openNextQuestion = (): void => {
    sessionService.advancePractice(openingPosition);
    navigation.popTo('Session', { sessionId });
  };

  return (
    <Footer>
      {session.status === 'active' ? (
        <Button grows label="Next question" onPress={openNextQuestion} />
      ) : (
        <Button
          grows
          label="See summary"
          onPress={() => navigation.popTo('Session', { sessionId, view: 'summary' })}
        />
      )}
    </Footer>
  );
}
