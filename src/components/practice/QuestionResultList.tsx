import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QuestionRow } from '@/components/question/QuestionRow';
import { STATUS_STYLES } from '@/components/question/StatusMark';
import { Section } from '@/components/ui/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { catalog } from '@/services/catalog';
import { getTopicTitle } from '@/study/content/labels';
import { formatCount, formatMarks, joinDetails } from '@/study/formatText';
import type { Outcome } from '@/study/questionStatus';
import type { QuestionResult } from '@/study/sessions/results';

const OUTCOMES: Outcome[] = ['correct', 'wrong', 'skipped', 'unreached'];

function formatOutcomeCounts(results: QuestionResult[]): string {
  const countTexts = OUTCOMES.flatMap((outcome) => {
    const count = results.filter((result) => result.outcome === outcome).length;
    return count === 0 ? [] : `${count} ${STATUS_STYLES[outcome].label.toLowerCase()}`;
  });
  return joinDetails(...countTexts);
}

interface QuestionResultListProps {
  results: QuestionResult[];
  showsMarks: boolean;
}

export function QuestionResultList({ results, showsMarks }: QuestionResultListProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Section title="Questions and solutions" hint={formatOutcomeCounts(results)}>
      <View>
        {results.map(({ question, attempt, outcome, earned, possible }, index) => {
          const topicTitle = getTopicTitle(catalog, question.topicIds[0]);
          const marksText = `${formatMarks(earned)} of ${formatCount(possible, 'mark')}`;
          const solutionParams = { questionId: question.id, attemptId: attempt?.id };
          return (
            <QuestionRow
              key={question.id}
              title={`${index + 1}. ${question.title}`}
              details={showsMarks ? joinDetails(marksText, topicTitle) : topicTitle}
              status={outcome}
              onPress={() => navigation.navigate('Solution', solutionParams)}
            />
          );
        })}
      </View>
    </Section>
  );
}
