import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Question } from '@/study/content/questionSchema';
import { MAX_QUESTION_COUNT } from '@/study/sessions/selection';

function formatLabel(questionCount: number): string {
  if (questionCount === 1) {
    return 'Practice this question';
  }
  return questionCount > MAX_QUESTION_COUNT
    ? `Practice from ${questionCount} questions`
    : `Practice these ${questionCount} questions`;
}

/** Takes the listed `questions` to Practice setup. Renders nothing for an empty list. */
export function PracticeSetFooter({ questions }: { questions: Question[] }): ReactNode {
  const navigation = useAppNavigation();
  if (questions.length === 0) {
    return null;
  }

  function openSetup(): void {
    const questionIds = questions.map((question) => question.id).join(',');
    navigation.navigate('PracticeSetup', { questionIds });
  }

  return (
    <Footer>
      <Button grows label={formatLabel(questions.length)} onPress={openSetup} />
    </Footer>
  );
}
