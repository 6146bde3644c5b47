import { THUMBNAILS } from '@assets/generated/thumbnails';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { useThemeName } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { StateOverride } from '@/study/content/visualizerSchema';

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
  const themeName = useThemeName();
  const params = state ? { visualizerId, state: JSON.stringify(state) } : { visualizerId };
  const thumbnail = (
    <Image aria-hidden source={THUMBNAILS[visualizerId][themeName]} style={styles.thumbnail} />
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

// A bundled image takes its pixel size unless `style` overrides it.
const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, marginLeft: -4, borderRadius: 12 },
});
