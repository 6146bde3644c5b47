import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { catalog } from '@/services/catalog';
import { listTopicsOfQuestions } from '@/study/content/catalogQueries';
import type { Question } from '@/study/content/questionSchema';
import { formatCount, joinDetails } from '@/study/formatText';

const MAX_NAMED_TOPIC_COUNT = 4;

export function ChosenSetCard({ questions }: { questions: Question[] }): ReactNode {
  const topics = listTopicsOfQuestions(catalog, questions);
  const names = topics.slice(0, MAX_NAMED_TOPIC_COUNT).map((topic) => topic.title);
  if (topics.length > names.length) {
    names.push(formatCount(topics.length - names.length, 'more topic'));
  }
  return (
    <Card title={`Your set of ${formatCount(questions.length, 'question')}`}>
      <AppText color="quiet">{joinDetails(...names)}</AppText>
    </Card>
  );
}
