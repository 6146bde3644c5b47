import type { ReactNode } from 'react';

import { PaperSitting } from '@/components/exams/PaperSitting';
import { PracticeSession } from '@/components/practice/PracticeSession';
import { SessionSummary } from '@/components/practice/SessionSummary';
import { MissingContent } from '@/components/ui/MissingContent';
import { useRecordSelector } from '@/contexts/RecordsContext';
import type { RootScreenProps } from '@/hooks/useAppNavigation';
import { useRecordLastOpened } from '@/hooks/useRecordLastOpened';
import { useResumeSession } from '@/hooks/useResumeSession';
import { catalog } from '@/services/catalog';
import type { Session } from '@/study/records/recordSchemas';
import { getCurrentAttempt, hasQuestionToShow } from '@/study/sessions/practice';
import { computeSessionResults } from '@/study/sessions/results';
import { getCurrentQuestionId } from '@/study/sessions/session';

interface SessionViewProps {
  session: Session;
  showsSummary: boolean;
}

function SessionView({ session, showsSummary }: SessionViewProps): ReactNode {
  const history = useRecordSelector((records) => records.history);
  useRecordLastOpened('session', session.id);
  useResumeSession(session.id);
  const question = catalog.questionById.get(getCurrentQuestionId(session));
  if (showsSummary || !question || !hasQuestionToShow(history, session)) {
    const results = computeSessionResults(catalog, history, session);
    return <SessionSummary session={session} results={results} />;
  }
  if (session.paperId !== undefined) {
    return <PaperSitting session={session} question={question} />;
  }
  const attempt = getCurrentAttempt(history, session);
  return <PracticeSession session={session} question={question} attempt={attempt} />;
}

/** A session's questions while it is active, and its summary once it has ended. */
export function SessionScreen({ route }: RootScreenProps<'Session'>): ReactNode {
  const { sessionId, view } = route.params;
  const session = useRecordSelector(({ history }) => history.getSession(sessionId));
  if (!session) {
    return <MissingContent noun="session" />;
  }
  const showsSummary = view === 'summary' && session.status !== 'active';
  return <SessionView key={sessionId} session={session} showsSummary={showsSummary} />;
}
