import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { VisualizerThumbnail } from '@/components/visualizer/VisualizerThumbnail';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { StateOverride } from '@/study/content/visualizerSchema';

const THUMBNAIL_SIZE = 72;

interface VisualizerRowProps {
  visualizerId: string;
  state?: StateOverride;
  title: string;
  subtitle: string;
}

export function VisualizerRow({
  visualizerId,
  state,
  title,
  subtitle,
}: VisualizerRowProps): ReactNode {
  const navigation = useAppNavigation();
  const params = state ? { visualizerId, state: JSON.stringify(state) } : { visualizerId };
  const thumbnail = (
    <View className="-ml-1">
      <VisualizerThumbnail visualizerId={visualizerId} state={state} size={THUMBNAIL_SIZE} />
    </View>
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={thumbnail}
      onPress={() => navigation.navigate('Visualizer', params)}
    />
  );
}
