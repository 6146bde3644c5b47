import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { getAccuracyColor } from '@/components/progress/getAccuracyColor';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { catalog } from '@/services/catalog';
import type { Topic } from '@/study/content/packSchema';
import { formatCount, formatPercent, joinDetails } from '@/study/formatText';
import { getAccuracy, type Tally } from '@/study/progress';

import { ARTWORK_BY_SUBJECT_ID } from './subjectArtwork';

function AccuracyBadge({ tally }: { tally?: Tally }): ReactNode {
  if (!tally) {
    return <Badge label="New" color="quiet" />;
  }
  const accuracy = getAccuracy(tally);
  return <Badge label={formatPercent(accuracy)} color={getAccuracyColor(accuracy)} />;
}

export function TopicRow({ topic, tally }: { topic: Topic; tally?: Tally }): ReactNode {
  const navigation = useAppNavigation();
  const counts = joinDetails(
    formatCount(catalog.visualizersByTopicId.get(topic.id)?.length ?? 0, 'visualizer'),
    formatCount(catalog.questionsByTopicId.get(topic.id)?.length ?? 0, 'question'),
  );
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('TopicDetail', { topicId: topic.id })}
      className="flex-row items-center gap-3 rounded-tile bg-fill px-4 py-3.5 active:opacity-70"
    >
      <View className="flex-1 gap-0.5">
        <AppText variant="strong">{topic.title}</AppText>
        <AppText variant="caption" color="quiet">
          {topic.summary}
        </AppText>
        <AppText variant="captionLabel" color={ARTWORK_BY_SUBJECT_ID[topic.subjectId].color}>
          {counts}
        </AppText>
      </View>
      <AccuracyBadge tally={tally} />
    </Pressable>
  );
}
