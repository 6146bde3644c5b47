import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StateOverride } from '@/study/content/visualizerSchema';

export function VisualizerThumbnail({
  size,
}: {
  visualizerId: string;
  state?: StateOverride;
  size: number;
}): ReactNode {
  return <View style={{ width: size, height: size }} />;
}
