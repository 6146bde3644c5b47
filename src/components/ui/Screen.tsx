import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
  /** False where a tab bar or a docked panel covers the bottom inset. */
  padsBottom?: boolean;
  /** Lifts the reading-width limit. */
  isFullWidth?: boolean;
}

export function Screen({
  children,
  padsBottom = true,
  isFullWidth = false,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: padsBottom ? insets.bottom : 0,
  };
  return (
    <View className="flex-1 items-center bg-page" style={padding}>
      <View className={`w-full flex-1 ${isFullWidth ? '' : 'max-w-reading'}`}>{children}</View>
    </View>
  );
}
