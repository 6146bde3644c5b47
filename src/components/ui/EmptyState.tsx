import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-3 px-6 py-8">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-fill">
        <Icon name={icon} color="accent" size={28} />
      </View>
      <AppText variant="heading" className="text-center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="quiet" className="text-center">
          {message}
        </AppText>
      )}
      {action && <Button isCompact {...action} />}
    </View>
  );
}
