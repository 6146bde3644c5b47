import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface HintProps {
  icon: IconName;
  iconColor?: ColorToken;
  text: string;
}

/** A quiet sentence beside an icon. */
export function Hint({ icon, iconColor = 'accent', text }: HintProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} color={iconColor} size={20} />
      <AppText variant="caption" color="quiet" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
