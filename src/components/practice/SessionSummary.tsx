import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BarRow } from '@/components/progress/BarRow';
import { getAccuracyColor } from '@/components/progress/getAccuracyColor';
import { ScoreRing } from '@/components/progress/ScoreRing';
import { StatRow } from '@/components/progress/StatRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StorageNotice } from '@/components/ui/StorageNotice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { catalog } from '@/services/catalog';
import { formatSessionTitle } from '@/study/describeItems';
import { formatClock } from '@/study/formatText';
import type { Session } from '@/study/records/recordSchemas';
import {
  formatScore,
  getScoreRatio,
  listWrongQuestions,
  type SessionResults,
} from '@/study/sessions/results';
import { planPractice } from '@/study/sessions/selection';
import { hasTimedOut } from '@/study/sessions/session';

import { QuestionResultList } from './QuestionResultList';
import { StartSessionButton } from './StartSessionButton';

const PRACTICE_LABELS = { title: 'Session summary', score: 'Score', ring: 'correct' };
const PAPER_LABELS = { title: 'Paper review', score: 'Marks', ring: 'scored' };

interface SessionSummaryProps {
  session: Session;
  results: SessionResults;
}

export function SessionSummary({ session, results }: SessionSummaryProps): ReactNode {
  const navigation = useAppNavigation();
  const isPaper = session.paperId !== undefined;
  const labels = isPaper ? PAPER_LABELS : PRACTICE_LABELS;
  const wrongQuestions = listWrongQuestions(results);
  const canRetry = wrongQuestions.length > 0;
  const hasSharedQuestions = results.questionResults.some(
    ({ question }) => question.topicIds.length > 1,
  );
  const stats = [
    { label: labels.score, value: formatScore(results) },
    { label: 'Time taken', value: formatClock(results.timeTakenSec) },
  ];
  return (
    <Screen>
      <ScreenHeader title={labels.title} />
      <StorageNotice />
      <ScreenBody>
        <StatRow stats={stats}>
          <ScoreRing ratio={getScoreRatio(results)} label={labels.ring} />
        </StatRow>
        {hasTimedOut(session) && (
          <Hint
            icon="alarm-outline"
            iconColor="yellow"
            text="Time ran out. The answers you gave count."
          />
        )}
        <Card
          title={`${labels.score} by topic`}
          subtitle={isPaper ? formatSessionTitle(catalog, session) : undefined}
        >
          {results.topicResults.map(({ topic, ...score }) => (
            <BarRow
              key={topic.id}
              label={topic.title}
              valueText={formatScore(score)}
              ratio={getScoreRatio(score)}
              color={getAccuracyColor(getScoreRatio(score))}
            />
          ))}
          {hasSharedQuestions && (
            <Hint
              icon="information-circle-outline"
              text="A question on several topics counts in each of them."
            />
          )}
        </Card>
        <QuestionResultList results={results.questionResults} showsMarks={isPaper} />
      </ScreenBody>
      <Footer>
        {canRetry && (
          <StartSessionButton
            replacesScreen
            label="Retry wrong ones"
            createPlan={() => planPractice(wrongQuestions, 'untimed')}
          />
        )}
        <View className={`flex-row ${canRetry ? 'w-[30%]' : 'flex-1'}`}>
          <Button
            grows
            variant={canRetry ? 'secondary' : 'primary'}
            label="Done"
            onPress={navigation.goBack}
          />
        </View>
      </Footer>
    </Screen>
  );
}
