/* eslint-disable @typescript-eslint/no-require-imports -- getComponent loads synchronously. */
// These screens import every visualizer, so they load on first use instead of at launch.
import type { ComponentType } from 'react';

import type { RootScreenProps } from '@/hooks/useAppNavigation';

export function loadSolutionScreen(): ComponentType<RootScreenProps<'Solution'>> {
  return require('@/screens/SolutionScreen').SolutionScreen;
}

export function loadTopicDetailScreen(): ComponentType<RootScreenProps<'TopicDetail'>> {
  return require('@/screens/TopicDetailScreen').TopicDetailScreen;
}

export function loadVisualizerScreen(): ComponentType<RootScreenProps<'Visualizer'>> {
  return require('@/screens/VisualizerScreen').VisualizerScreen;
}
