import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

interface StatRowProps {
  stats: { label: string; value: string | number }[];
  /** Shown after the figures. */
  children?: ReactNode;
}

/** A row of large figures, each above its label. */
export function StatRow({ stats, children }: StatRowProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-around gap-2">
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="items-center"
        >
          <AppText variant="figure">{value}</AppText>
          <AppText variant="caption" color="quiet">
            {label}
          </AppText>
        </View>
      ))}
      {children}
    </View>
  );
}
