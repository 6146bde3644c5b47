import type { ReactNode } from 'react';

import { ContinueCard } from '@/components/home/ContinueCard';
import { WeakTopicStrip } from '@/components/home/WeakTopicStrip';
import { LoadFailureCard } from '@/components/progress/LoadFailureCard';
import { SubjectGrid } from '@/components/subjects/SubjectGrid';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { Section } from '@/components/ui/Section';
import { TabScreen } from '@/components/ui/TabScreen';
import { useFocusedRecords } from '@/hooks/useFocusedRecords';

export function HomeScreen(): ReactNode {
  const { lastOpened } = useFocusedRecords().settings;
  return (
    <TabScreen title="Slopewise" hasLoadFailureCard>
      <ScreenBody>
        <LoadFailureCard />
        {lastOpened && <ContinueCard item={lastOpened} />}
        <Section title="Weak topics">
          <WeakTopicStrip />
        </Section>
        <Section title="Subjects">
          <SubjectGrid />
        </Section>
      </ScreenBody>
    </TabScreen>
  );
}
