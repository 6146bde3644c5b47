import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAppNavigation } from '@/hooks/useAppNavigation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const NARROW_WIDTH = 360;

const BackButton = memo(function BackButton(): ReactNode {
  const navigation = useAppNavigation();
  return <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />;
});

interface ScreenHeaderProps {
  title: string;
  /** Trailing actions. */
  children?: ReactNode;
}

export function ScreenHeader({ title, children }: ScreenHeaderProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isCrowded = width / fontScale < NARROW_WIDTH && children !== undefined;
  return (
    <View className="min-h-14 flex-row items-center gap-1 py-1.5 pl-1 pr-3">
      <BackButton />
      <AppText
        role="heading"
        variant={isCrowded ? 'strong' : 'heading'}
        maxFontSizeMultiplier={1.3}
        className="flex-1"
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}
