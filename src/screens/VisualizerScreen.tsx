import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/hooks/useAppNavigation';

export function VisualizerScreen({ route }: RootScreenProps<'Visualizer'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={route.params.visualizerId} />
    </Screen>
  );
}
