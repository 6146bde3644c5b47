import type { ReactNode } from 'react';

import { AccuracyChart } from '@/components/progress/AccuracyChart';
import { LoadFailureCard } from '@/components/progress/LoadFailureCard';
import { ScoreRing } from '@/components/progress/ScoreRing';
import { StatRow } from '@/components/progress/StatRow';
import { SubjectChart } from '@/components/progress/SubjectChart';
import { WeakTopicList } from '@/components/progress/WeakTopicList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { TabScreen } from '@/components/ui/TabScreen';
import { useStorageStatus } from '@/contexts/RecordsContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedRecords } from '@/hooks/useFocusedRecords';
import { useProgress } from '@/hooks/useProgress';
import { catalog } from '@/services/catalog';
import { getAccuracy } from '@/study/progress';
import { listReviewItems } from '@/study/review';

export function ProgressScreen(): ReactNode {
  const navigation = useAppNavigation();
  const records = useFocusedRecords();
  const progress = useProgress();
  const isUnreadable = useStorageStatus() === 'unreadable';
  const hasAttempts = progress.overall.attemptCount > 0;
  const stats = [
    { label: 'Attempts', value: progress.overall.attemptCount },
    { label: 'To review', value: listReviewItems(catalog, records).length },
  ];
  return (
    <TabScreen title="Progress" hasLoadFailureCard>
      <ScreenBody>
        <LoadFailureCard />
        {hasAttempts && (
          <>
            <StatRow stats={stats}>
              <ScoreRing ratio={getAccuracy(progress.overall)} label="correct" />
            </StatRow>
            <AccuracyChart days={progress.days} />
            <SubjectChart tallies={progress.tallyBySubjectId} />
            <WeakTopicList progress={progress} />
          </>
        )}
        {!hasAttempts && !isUnreadable && (
          <EmptyState
            icon="stats-chart-outline"
            title="No data yet"
            message="Answer a few questions to see your accuracy, your subjects and your weak topics."
            action={{
              label: 'Start practicing',
              onPress: () => navigation.navigate('PracticeSetup'),
            }}
          />
        )}
      </ScreenBody>
    </TabScreen>
  );
}
