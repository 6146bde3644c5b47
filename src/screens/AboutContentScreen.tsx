import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { StatRow } from '@/components/progress/StatRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { catalog } from '@/services/catalog';

const PACK_STATS = [
  { label: 'Topics', value: catalog.topics.length },
  { label: 'Visualizers', value: catalog.visualizers.length },
  { label: 'Questions', value: catalog.questions.length },
];

const STATEMENTS = [
  {
    title: 'Exam questions',
    text: 'Past GATE questions are restated from public transcriptions, with their data and options unchanged. Each solution says whether its key matches a published one or was worked out by Slopewise.',
  },
  {
    title: 'Notes and solutions',
    text: 'Notes, practice questions and solutions are Slopewise’s own. They were written and checked by an AI model, so compare with your textbook if something looks wrong.',
  },
  {
    title: 'Independence',
    text: 'Slopewise is not affiliated with GATE or the institutes that run it.',
  },
  {
    title: 'Privacy',
    text: 'Everything works offline. Slopewise collects no data and shares none.',
  },
];

export function AboutContentScreen(): ReactNode {
  const appVersion = Constants.expoConfig?.version;
  return (
    <Screen>
      <ScreenHeader title="About content" />
      <ScreenBody>
        <Card
          title={`Content pack ${catalog.version}`}
          subtitle={appVersion && `Slopewise ${appVersion}`}
        >
          <StatRow stats={PACK_STATS} />
        </Card>
        {STATEMENTS.map(({ title, text }) => (
          <Section key={title} title={title}>
            <AppText color="quiet">{text}</AppText>
          </Section>
        ))}
      </ScreenBody>
    </Screen>
  );
}
