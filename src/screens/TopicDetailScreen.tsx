import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { FormulaPage } from '@/components/formula/FormulaPage';
import { renderMarkup } from '@/components/formula/html/renderMarkup';
import { VisualizerRow } from '@/components/subjects/VisualizerRow';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { MissingContent } from '@/components/ui/MissingContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { useAppNavigation, type RootScreenProps } from '@/hooks/useAppNavigation';
import { useRecordLastOpened } from '@/hooks/useRecordLastOpened';
import { catalog } from '@/services/catalog';
import type { Topic } from '@/study/content/packSchema';

/** Without a `topic`, this is the empty screen that the topic list preloads. */
function TopicDetail({ topic }: { topic?: Topic }): ReactNode {
  const navigation = useAppNavigation();
  useRecordLastOpened('topic', topic?.id);
  const notesHtml = useMemo(() => renderMarkup(topic?.notes.join('\n\n') ?? ''), [topic]);
  const visualizers = catalog.visualizersByTopicId.get(topic?.id ?? '') ?? [];
  return (
    <Screen>
      <ScreenHeader title={topic?.title ?? ''} />
      <ScreenBody>
        <Section title="Visualizers">
          {visualizers.map(({ id, title, description }) => (
            <VisualizerRow key={id} visualizerId={id} title={title} subtitle={description} />
          ))}
        </Section>
        <Section title="Notes">
          <View className="-mx-4">
            <FormulaPage title="Notes" html={notesHtml} />
          </View>
        </Section>
      </ScreenBody>
      <Footer>
        <Button
          grows
          label="Practice this topic"
          onPress={() => navigation.navigate('PracticeSetup', { topicId: topic?.id })}
        />
      </Footer>
    </Screen>
  );
}

export function TopicDetailScreen({ route }: RootScreenProps<'TopicDetail'>): ReactNode {
  if (route.params === undefined) {
    return <TopicDetail />;
  }
  const topic = catalog.topicById.get(route.params.topicId);
  return topic ? <TopicDetail topic={topic} /> : <MissingContent noun="topic" />;
}
