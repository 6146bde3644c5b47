import { useState, type ReactNode } from 'react';

import { PaperGuard } from '@/components/exams/PaperGuard';
import { FlagButton } from '@/components/question/FlagButton';
import { GradedQuestion } from '@/components/question/GradedQuestion';
import { IconButton } from '@/components/ui/IconButton';
import { MissingContent } from '@/components/ui/MissingContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePlatform } from '@/contexts/PlatformContext';
import { useRecordSelector } from '@/contexts/RecordsContext';
import { useAppNavigation, type RootScreenProps } from '@/hooks/useAppNavigation';
import { useRecordLastOpened } from '@/hooks/useRecordLastOpened';
import { useSessionService } from '@/hooks/useSessionService';
import { catalog } from '@/services/catalog';
import type { QuestionVisit } from '@/services/SessionService';
import type { Question } from '@/study/content/questionSchema';

function StandaloneQuestion({ question }: { question: Question }): ReactNode {
  const questionId = question.id;
  const navigation = useAppNavigation();
  const sessionService = useSessionService();
  const { getNow } = usePlatform();
  const latestAnswer = useRecordSelector(({ history }) => history.getLatestAnswer(questionId));
  const [visit] = useState<QuestionVisit>(() => ({
    questionId,
    openedAt: getNow(),
    previousAnswerId: latestAnswer?.id,
  }));
  useRecordLastOpened('question', questionId);

  function openSolution(): void {
    navigation.navigate('Solution', { questionId, attemptId: latestAnswer?.id });
  }

  const isAnswered = latestAnswer?.id !== visit.previousAnswerId;
  return (
    <Screen padsBottom={false}>
      <ScreenHeader title="Question">
        {!isAnswered && (
          <IconButton showsLabel icon="bulb-outline" label="Solution" onPress={openSolution} />
        )}
        <FlagButton questionId={questionId} />
      </ScreenHeader>
      <GradedQuestion
        question={question}
        attempt={isAnswered ? latestAnswer : undefined}
        onSubmit={(grade) => sessionService.submitStandaloneAnswer(visit, grade)}
        onOpenSolution={openSolution}
        nextAction={{ label: 'Done', onPress: navigation.goBack }}
      />
    </Screen>
  );
}

/** One question outside any session. */
export function QuestionScreen({ route }: RootScreenProps<'Question'>): ReactNode {
  const question = catalog.questionById.get(route.params.questionId);
  if (!question) {
    return <MissingContent noun="question" />;
  }
  return (
    <PaperGuard questionId={question.id}>
      <StandaloneQuestion key={question.id} question={question} />
    </PaperGuard>
  );
}
