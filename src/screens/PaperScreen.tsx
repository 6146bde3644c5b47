import { useState, type ReactNode } from 'react';

import { PaperNotes } from '@/components/exams/PaperNotes';
import { ContinueCard } from '@/components/home/ContinueCard';
import { ModeField } from '@/components/practice/ModeField';
import { SessionResultRow } from '@/components/practice/SessionResultRow';
import { StartSessionButton } from '@/components/practice/StartSessionButton';
import { StatRow } from '@/components/progress/StatRow';
import { Footer } from '@/components/ui/Footer';
import { MissingContent } from '@/components/ui/MissingContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/hooks/useAppNavigation';
import { useFocusedRecords } from '@/hooks/useFocusedRecords';
import { catalog } from '@/services/catalog';
import { formatPaperTitle } from '@/study/content/labels';
import { formatClock } from '@/study/formatText';
import type { SessionMode } from '@/study/records/recordSchemas';
import { planPaper, sumMarks } from '@/study/sessions/paper';
import { indexLastSittings } from '@/study/sessions/results';

export function PaperScreen({ route }: RootScreenProps<'Paper'>): ReactNode {
  const { history } = useFocusedRecords();
  const [mode, setMode] = useState<SessionMode>('timed');
  const paper = catalog.paperById.get(route.params.paperId);
  if (!paper) {
    return <MissingContent noun="paper" />;
  }
  const plan = planPaper(paper, mode);
  const activeSession = history.getActiveSession();
  const isInProgress = activeSession?.paperId === paper.id;
  const lastSitting = indexLastSittings(history).get(paper.id);
  const stats = [
    { label: 'Questions', value: paper.questions.length },
    { label: 'Marks', value: sumMarks(paper.questions) },
    { label: 'Time limit', value: mode === 'timed' ? formatClock(plan.timeLimitSec) : 'None' },
  ];
  return (
    <Screen>
      <ScreenHeader title={formatPaperTitle(paper)} />
      <ScreenBody>
        <StatRow stats={stats} />
        {isInProgress && <ContinueCard item={{ kind: 'session', id: activeSession.id }} />}
        {lastSitting && <SessionResultRow title="Last sitting" session={lastSitting} />}
        <ModeField mode={mode} timedHint="1.8 minutes a mark, as in GATE" onChange={setMode} />
        <PaperNotes paper={paper} />
      </ScreenBody>
      <Footer>
        <StartSessionButton
          label={isInProgress ? 'Start again' : 'Start paper'}
          variant={isInProgress ? 'secondary' : 'primary'}
          createPlan={() => plan}
        />
      </Footer>
    </Screen>
  );
}
