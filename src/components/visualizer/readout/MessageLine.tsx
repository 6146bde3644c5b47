import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { ColorToken } from '@/theme/tokens';
import type { ReadoutMessage } from '@/visualizers/model/readout';

const TONE_STYLES: Record<ReadoutMessage['tone'], { icon: IconName; color: ColorToken }> = {
  info: { icon: 'information-circle', color: 'accent' },
  success: { icon: 'checkmark-circle', color: 'teal' },
  warning: { icon: 'alert-circle', color: 'coral' },
};

export function MessageLine({
  tone,
  title,
  detail,
}: ReadoutMessage & { detail?: string }): ReactNode {
  const { icon, color } = TONE_STYLES[tone];
  return (
    <View accessible role="status" className="flex-row justify-center gap-1.5">
      <Icon name={icon} color={color} size={18} />
      <AppText variant="captionMath" color="quiet" maxFontSizeMultiplier={1.3} className="shrink">
        <AppText variant="captionStrong" color={color}>
          {title}
        </AppText>
        {detail ? `  ${detail}` : ''}
      </AppText>
    </View>
  );
}
