import type { ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { NoWeakTopics } from '@/components/progress/NoWeakTopics';
import { AppText } from '@/components/ui/AppText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProgress } from '@/hooks/useProgress';
import { formatPercent } from '@/study/formatText';
import { getAccuracy } from '@/study/progress';

const MAX_TOPIC_COUNT = 3;
/** Fits the longest word of any topic title at a font scale of 1. */
const MIN_TITLE_WIDTH = 100;
/** A tile's padding and its share of the gaps and gutters. */
const TILE_SPACING = 50;

export function WeakTopicStrip(): ReactNode {
  const navigation = useAppNavigation();
  const progress = useProgress();
  const { width, fontScale } = useWindowDimensions();
  const weakTopics = progress.weakTopics.slice(0, MAX_TOPIC_COUNT);
  if (weakTopics.length === 0) {
    return <NoWeakTopics progress={progress} />;
  }
  const maxWidth = Math.max(MIN_TITLE_WIDTH * fontScale, width / weakTopics.length - TILE_SPACING);
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow gap-2.5 px-4"
      >
        {weakTopics.map(({ topic, ...tally }) => (
          <Pressable
            key={topic.id}
            role="button"
            onPress={() => navigation.navigate('TopicDetail', { topicId: topic.id })}
            className="min-w-20 grow rounded-control bg-fill p-3 active:opacity-70"
          >
            <AppText variant="strong" color="coral">
              {formatPercent(getAccuracy(tally))}
            </AppText>
            <AppText variant="caption" style={{ maxWidth }}>
              {topic.title}
            </AppText>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
