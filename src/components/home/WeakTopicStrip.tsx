import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { NoWeakTopics } from '@/components/progress/NoWeakTopics';
import { AppText } from '@/components/ui/AppText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProgress } from '@/hooks/useProgress';
import { formatPercent } from '@/study/formatText';
import { getAccuracy } from '@/study/progress';

const MAX_TOPIC_COUNT = 3;

export function WeakTopicStrip(): ReactNode {
  const navigation = useAppNavigation();
  const progress = useProgress();
  if (progress.weakTopics.length === 0) {
    return <NoWeakTopics progress={progress} />;
  }
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow gap-2.5 px-4"
      >
        {progress.weakTopics.slice(0, MAX_TOPIC_COUNT).map(({ topic, ...tally }) => (
          <Pressable
            key={topic.id}
            role="button"
            onPress={() => navigation.navigate('TopicDetail', { topicId: topic.id })}
            className="min-w-24 grow rounded-control bg-fill px-3.5 py-3 active:opacity-70"
          >
            <AppText variant="strong" color="coral">
              {formatPercent(getAccuracy(tally))}
            </AppText>
            <AppText variant="caption">{topic.title}</AppText>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
