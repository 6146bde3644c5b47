import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/hooks/useAppNavigation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** Trailing actions. */
  children?: ReactNode;
}

export function ScreenHeader({ title, children }: ScreenHeaderProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 pl-1 pr-3">
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3} className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
