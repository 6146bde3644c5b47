import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/theme/tokens';

import { AppText } from './AppText';

/** A pill for use on a raised fill. */
export function Badge({ label, color }: { label: string; color: ColorToken }): ReactNode {
  return (
    <View className="rounded-full bg-page px-2.5 py-1">
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}
