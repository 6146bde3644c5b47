import type { ReactNode } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** The whole screen for an address that names something unknown or removed. */
export function MissingContent({ noun }: { noun: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <ScreenHeader title="Not found" />
      <EmptyState
        icon="compass-outline"
        title={`This ${noun} is not here`}
        message="It may have been removed by an update or a reset."
        action={{
          label: 'Go to Home',
          onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
        }}
      />
    </Screen>
  );
}
