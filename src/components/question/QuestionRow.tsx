import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

import { StatusMark, type RowStatus } from './StatusMark';

interface QuestionRowProps {
  title: string;
  details: string;
  status: RowStatus;
  onPress: () => void;
  /** A separate control at the end of the row. */
  children?: ReactNode;
}

export function QuestionRow({
  title,
  details,
  status,
  onPress,
  children,
}: QuestionRowProps): ReactNode {
  return (
    <View className="flex-row items-center border-b border-outline">
      <Pressable
        role="button"
        testID="question-row"
        onPress={onPress}
        className="flex-1 flex-row items-center gap-2 py-3 active:opacity-60"
      >
        <View className="flex-1">
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="quiet">
            {details}
          </AppText>
        </View>
        <StatusMark status={status} />
      </Pressable>
      {children}
    </View>
  );
}
