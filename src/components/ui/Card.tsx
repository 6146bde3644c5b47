import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface CardProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

export function Card({ title, subtitle, children }: CardProps): ReactNode {
  return (
    <View className="gap-3 rounded-card border border-outline p-5">
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="quiet">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
