import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedRecords } from '@/hooks/useFocusedRecords';
import { catalog } from '@/services/catalog';
import { describeItem } from '@/study/describeItems';
import type { LastOpened } from '@/study/records/recordSchemas';

/** Renders nothing if `item` no longer exists. */
export function ContinueCard({ item }: { item: LastOpened }): ReactNode {
  const navigation = useAppNavigation();
  const { history } = useFocusedRecords();
  const description = describeItem(catalog, history, item);
  if (!description) {
    return null;
  }
  const openerByKind: Record<LastOpened['kind'], () => void> = {
    topic: () => navigation.navigate('TopicDetail', { topicId: item.id }),
    visualizer: () => navigation.navigate('Visualizer', { visualizerId: item.id }),
    question: () => navigation.navigate('Question', { questionId: item.id }),
    session: () => navigation.navigate('Session', { sessionId: item.id }),
  };
  return (
    <Pressable
      role="button"
      onPress={openerByKind[item.kind]}
      className="flex-row items-center gap-3 rounded-tile bg-accentFill px-5 py-4 active:opacity-80"
    >
      <View className="flex-1">
        <AppText variant="caption" color="onAccent">
          Continue
        </AppText>
        <AppText variant="heading" color="onAccent">
          {description.title}
        </AppText>
        <AppText variant="caption" color="onAccent">
          {description.details}
        </AppText>
      </View>
      <View className="h-10 w-10 items-center justify-center rounded-full bg-onAccent pl-0.5">
        <Icon name="play" color="accentFill" size={20} />
      </View>
    </Pressable>
  );
}
