import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  hint?: string;
  /** A control beside the title. */
  trailing?: ReactNode;
  children?: ReactNode;
}

const SectionHeader = memo(function SectionHeader({
  title,
  hint,
  trailing,
}: Omit<SectionProps, 'children'>): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <AppText role="heading" aria-level={2} variant="strong">
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="quiet">
            {hint}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
});

export function Section({ children, ...headerProps }: SectionProps): ReactNode {
  return (
    <View className="gap-2.5">
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}
