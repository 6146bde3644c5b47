import type { ReactNode } from 'react';

import { PaperGuard } from '@/components/exams/PaperGuard';
import { NextQuestionFooter } from '@/components/practice/NextQuestionFooter';
import { FlagButton } from '@/components/question/FlagButton';
import { SolutionBody } from '@/components/question/SolutionBody';
import { MissingContent } from '@/components/ui/MissingContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StorageNotice } from '@/components/ui/StorageNotice';
import { useRecordSelector } from '@/contexts/RecordsContext';
import type { RootScreenProps } from '@/hooks/useAppNavigation';
import { catalog } from '@/services/catalog';

export function SolutionScreen({ route }: RootScreenProps<'Solution'>): ReactNode {
  const { questionId, attemptId, sessionId } = route.params;
  const attempt = useRecordSelector(({ history }) =>
    attemptId === undefined ? undefined : history.getAttempt(attemptId),
  );
  const question = catalog.questionById.get(questionId);
  if (!question) {
    return <MissingContent noun="question" />;
  }
  return (
    <PaperGuard questionId={questionId}>
      <Screen>
        <ScreenHeader title="Solution">
          <FlagButton questionId={questionId} />
        </ScreenHeader>
        <SolutionBody
          question={question}
          response={attempt?.response ?? ''}
          offersQuestion={sessionId === undefined}
        />
        <StorageNotice />
        {sessionId !== undefined && <NextQuestionFooter sessionId={sessionId} />}
      </Screen>
    </PaperGuard>
  );
}
