import type { ReactNode } from 'react';

import { ChosenSetCard } from '@/components/practice/ChosenSetCard';
import { PracticeSetupForm } from '@/components/practice/PracticeSetupForm';
import { MissingContent } from '@/components/ui/MissingContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/hooks/useAppNavigation';
import { catalog } from '@/services/catalog';
import { listQuestionsByIds } from '@/study/content/catalogQueries';

export function PracticeSetupScreen({ route }: RootScreenProps<'PracticeSetup'>): ReactNode {
  const { topicId, questionIds } = route.params ?? {};
  const initialTopicIds = topicId !== undefined && catalog.topicById.has(topicId) ? [topicId] : [];
  const chosenQuestions = questionIds
    ? listQuestionsByIds(catalog, questionIds.split(','))
    : undefined;
  if (chosenQuestions?.length === 0) {
    return <MissingContent noun="set of questions" />;
  }
  return (
    <Screen>
      <ScreenHeader title="Practice setup" />
      <PracticeSetupForm
        replacesScreen
        initialTopicIds={initialTopicIds}
        chosenQuestions={chosenQuestions}
      >
        {chosenQuestions && <ChosenSetCard questions={chosenQuestions} />}
      </PracticeSetupForm>
    </Screen>
  );
}
