import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 10;

/** A raised panel at the foot of a Screen whose `padsBottom` is false. */
export function DockedPanel({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
  return (
    <View className="rounded-t-card bg-fill px-3 pt-3" style={{ paddingBottom }}>
      {children}
    </View>
  );
}
