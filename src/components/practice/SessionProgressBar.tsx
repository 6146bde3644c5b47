import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '@/contexts/ThemeContext';
import type { Session } from '@/study/records/recordSchemas';

export function SessionProgressBar({ session }: { session: Session }): ReactNode {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const questionNumber = session.currentIndex + 1;
  const questionCount = session.questionIds.length;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Session progress"
      aria-valuemin={0}
      aria-valuemax={questionCount}
      aria-valuenow={questionNumber}
      className="px-4"
    >
      <Bar
        progress={questionNumber / questionCount}
        animated={!isMotionReduced}
        width={null}
        borderWidth={0}
        color={palette.accent}
        unfilledColor={palette.fill}
      />
    </View>
  );
}
