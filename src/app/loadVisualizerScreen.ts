import type { ComponentType } from 'react';

import type { RootScreenProps } from '@/hooks/useAppNavigation';

/** The screen imports every visualizer, so it loads on first use instead of at launch. */
export function loadVisualizerScreen(): ComponentType<RootScreenProps<'Visualizer'>> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- getComponent is synchronous.
  return require('@/screens/VisualizerScreen').VisualizerScreen;
}
