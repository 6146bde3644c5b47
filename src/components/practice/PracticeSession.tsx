import type { ReactNode } from 'react';

import { GradedQuestion } from '@/components/question/GradedQuestion';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSessionService } from '@/hooks/useSessionService';
import type { Question } from '@/study/content/questionSchema';
import type { Attempt, Session } from '@/study/records/recordSchemas';
import { isOnLastQuestion } from '@/study/sessions/session';

import { SessionHeader } from './SessionHeader';
import { SessionProgressBar } from './SessionProgressBar';

interface PracticeSessionProps {
  session: Session;
  question: Question;
  attempt?: Attempt;
}

export function PracticeSession({ session, question, attempt }: PracticeSessionProps): ReactNode {
  const navigation = useAppNavigation();
  const sessionService = useSessionService();

  function advanceSession(): void {
    sessionService.advancePractice(session);
  }

  function openSolution({ id: attemptId }: Attempt): void {
    navigation.navigate('Solution', { questionId: question.id, attemptId, sessionId: session.id });
  }

  const nextAction = isOnLastQuestion(session)
    ? { label: 'Finish', onPress: () => navigation.setParams({ view: 'summary' }) }
    : { label: 'Next', onPress: advanceSession };
  return (
    <Screen padsBottom={false}>
      <SessionHeader session={session} />
      <SessionProgressBar session={session} />
      <GradedQuestion
        question={question}
        attempt={attempt}
        onSubmit={(grade) => sessionService.submitAnswer(session, grade)}
        onSkip={advanceSession}
        onOpenSolution={openSolution}
        nextAction={nextAction}
      />
    </Screen>
  );
}
