import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatCount, formatPercent } from '@/study/formatText';
import {
  getAccuracy,
  WEAK_ACCURACY_LIMIT,
  WEAK_WINDOW_DAYS,
  type Progress,
} from '@/study/progress';

import { NoWeakTopics } from './NoWeakTopics';

const HINT = `Below ${formatPercent(WEAK_ACCURACY_LIMIT)} in the last ${WEAK_WINDOW_DAYS} days`;

/** Fits the longest word of any topic title at a font scale of 1. Below it, the button wraps. */
const MIN_TITLE_WIDTH = 120;

export function WeakTopicList({ progress }: { progress: Progress }): ReactNode {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <Section title="Weak topics" hint={HINT}>
      {progress.weakTopics.length === 0 && <NoWeakTopics progress={progress} />}
      {progress.weakTopics.map(({ topic, ...tally }) => (
        <View
          key={topic.id}
          className="flex-row flex-wrap items-center gap-3 rounded-tile bg-fill p-3 pl-4"
        >
          <View className="shrink grow" style={{ flexBasis: MIN_TITLE_WIDTH * fontScale }}>
            <AppText variant="strong">{topic.title}</AppText>
            <AppText variant="caption" color="quiet">
              <AppText variant="captionStrong" color="coral">
                {formatPercent(getAccuracy(tally))}
              </AppText>
              {` of ${formatCount(tally.attemptCount, 'attempt')}`}
            </AppText>
          </View>
          <Button
            isCompact
            label="Practice"
            accessibilityLabel={`Practice ${topic.title}`}
            onPress={() => navigation.navigate('PracticeSetup', { topicId: topic.id })}
          />
        </View>
      ))}
    </Section>
  );
}
