import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { VisualizerView } from '@/components/visualizer/VisualizerView';
import type { RootScreenProps } from '@/hooks/useAppNavigation';
import { catalog } from '@/services/catalog';
import { findVisualizer } from '@/visualizers/registry';

export function VisualizerScreen({ route }: RootScreenProps<'Visualizer'>): ReactNode {
  const { visualizerId, state } = route.params;
  const visualizer = findVisualizer(visualizerId);
  const info = catalog.visualizerById.get(visualizerId);
  if (!visualizer || !info) {
    return (
      <Screen>
        <ScreenHeader title="Visualizer" />
        <EmptyState
          icon="analytics-outline"
          title="This visualizer is not available"
          message="Go back and choose one from a topic."
        />
      </Screen>
    );
  }
  return (
    <Screen isFullWidth padsBottom={false}>
      <VisualizerView
        key={`${visualizerId}/${state}`}
        visualizer={visualizer}
        info={info}
        stateJson={state}
      />
    </Screen>
  );
}
