import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRecordSelector } from '@/contexts/RecordsContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { findActiveSitting } from '@/study/sessions/paper';

interface PaperGuardProps {
  questionId: string;
  /** A screen that can reveal the question's key. */
  children: ReactNode;
}

/** Withholds `children` while the question belongs to a paper that is not yet handed in. */
export function PaperGuard({ questionId, children }: PaperGuardProps): ReactNode {
  const navigation = useAppNavigation();
  const sessionId = useRecordSelector(({ history }) => findActiveSitting(history, questionId)?.id);
  if (sessionId === undefined) {
    return children;
  }
  return (
    <Screen>
      <ScreenHeader title="Question" />
      <EmptyState
        icon="lock-closed-outline"
        title="You are sitting this paper"
        message="Its answers and solutions open once you hand it in."
        action={{
          label: 'Continue the paper',
          onPress: () => navigation.replace('Session', { sessionId }),
        }}
      />
    </Screen>
  );
}
