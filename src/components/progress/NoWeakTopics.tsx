import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Hint } from '@/components/ui/Hint';
import { WEAK_MIN_ATTEMPT_COUNT, type Progress } from '@/study/progress';

export function NoWeakTopics({ progress }: { progress: Progress }): ReactNode {
  const hasEnoughAttempts = [...progress.tallyByTopicId.values()].some(
    (tally) => tally.attemptCount >= WEAK_MIN_ATTEMPT_COUNT,
  );
  return (
    <View className="rounded-control border border-outline p-4">
      {hasEnoughAttempts ? (
        <Hint icon="checkmark-circle-outline" iconColor="teal" text="No weak topics right now" />
      ) : (
        <Hint icon="pulse-outline" text="Answer a few questions to see weak topics" />
      )}
    </View>
  );
}
