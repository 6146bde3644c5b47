import type { ReactNode } from 'react';

import { QuestionRow } from '@/components/question/QuestionRow';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { catalog } from '@/services/catalog';
import { formatQuestionDetails } from '@/study/content/labels';
import { joinDetails } from '@/study/formatText';
import type { ReviewItem } from '@/study/review';

export function ReviewRow({
  item,
  onRemove,
}: {
  item: ReviewItem;
  onRemove: () => void;
}): ReactNode {
  const navigation = useAppNavigation();
  const { question, wrongAnswer, flag } = item;
  const details = formatQuestionDetails(catalog, question);
  return (
    <QuestionRow
      title={question.title}
      details={wrongAnswer && flag ? joinDetails(details, 'Flagged') : details}
      status={wrongAnswer ? 'wrong' : 'flagged'}
      onPress={() => navigation.navigate('Question', { questionId: question.id })}
    >
      <IconButton
        icon="trash-outline"
        color="quiet"
        label={`Remove ${question.title}`}
        onPress={onRemove}
      />
    </QuestionRow>
  );
}
