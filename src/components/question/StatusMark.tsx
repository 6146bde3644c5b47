import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { Outcome, QuestionStatus } from '@/study/questionStatus';
import type { ColorToken } from '@/theme/tokens';

export type RowStatus = QuestionStatus | Outcome | 'flagged';

export const STATUS_STYLES: Record<
  RowStatus,
  { label: string; icon: IconName; color: ColorToken }
> = {
  new: { label: 'New', icon: 'ellipse-outline', color: 'quiet' },
  correct: { label: 'Correct', icon: 'checkmark-circle', color: 'teal' },
  wrong: { label: 'Wrong', icon: 'close-circle', color: 'coral' },
  skipped: { label: 'Skipped', icon: 'remove-circle-outline', color: 'quiet' },
  unreached: { label: 'Not seen', icon: 'time-outline', color: 'quiet' },
  flagged: { label: 'Flagged', icon: 'flag', color: 'yellow' },
};

export const StatusMark = memo(function StatusMark({ status }: { status: RowStatus }): ReactNode {
  const { label, icon, color } = STATUS_STYLES[status];
  return (
    <View className="min-w-14 items-center">
      <Icon name={icon} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </View>
  );
});
