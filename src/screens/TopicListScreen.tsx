import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatRow } from '@/components/progress/StatRow';
import { SubjectDrawing } from '@/components/subjects/SubjectDrawing';
import { TopicRow } from '@/components/subjects/TopicRow';
import { MissingContent } from '@/components/ui/MissingContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/hooks/useAppNavigation';
import { usePreloadTopicDetail } from '@/hooks/usePreloadTopicDetail';
import { useProgress } from '@/hooks/useProgress';
import { catalog } from '@/services/catalog';

export function TopicListScreen({ route }: RootScreenProps<'TopicList'>): ReactNode {
  usePreloadTopicDetail();
  const { tallyByTopicId, tallyBySubjectId } = useProgress();
  const subject = catalog.subjectById.get(route.params.subjectId);
  if (!subject) {
    return <MissingContent noun="subject" />;
  }
  const topics = catalog.topicsBySubjectId.get(subject.id) ?? [];
  const stats = [
    { label: 'Topics', value: topics.length },
    { label: 'Attempts', value: tallyBySubjectId.get(subject.id)?.attemptCount ?? 0 },
  ];
  return (
    <Screen>
      <ScreenHeader title={subject.title} />
      <ScreenBody>
        <View className="rounded-card border border-outline px-2 py-4">
          <StatRow stats={stats}>
            <SubjectDrawing subjectId={subject.id} width={96} />
          </StatRow>
        </View>
        <View className="gap-2.5">
          {topics.map((topic) => (
            <TopicRow key={topic.id} topic={topic} tally={tallyByTopicId.get(topic.id)} />
          ))}
        </View>
      </ScreenBody>
    </Screen>
  );
}
