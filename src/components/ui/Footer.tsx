import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface FooterProps {
  caption?: string;
  /** Buttons with `grows` set. */
  children: ReactNode;
}

export function Footer({ caption, children }: FooterProps): ReactNode {
  return (
    <View className="gap-2 border-t border-fill px-4 py-2.5">
      {caption !== undefined && (
        <AppText aria-live="polite" variant="caption" color="quiet" className="text-center">
          {caption}
        </AppText>
      )}
      <View className="flex-row gap-3">{children}</View>
    </View>
  );
}
