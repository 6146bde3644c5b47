import type { ReactNode } from 'react';

import { FlagButton } from '@/components/question/FlagButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatSessionPosition } from '@/study/describeItems';
import type { Session } from '@/study/records/recordSchemas';
import { getCurrentQuestionId } from '@/study/sessions/session';

import { SessionTimer } from './SessionTimer';

export function SessionHeader({ session }: { session: Session }): ReactNode {
  const { status, deadlineAt } = session;
  return (
    <ScreenHeader title={formatSessionPosition(session)}>
      {status === 'active' && deadlineAt !== undefined && <SessionTimer deadlineAt={deadlineAt} />}
      <FlagButton questionId={getCurrentQuestionId(session)} />
    </ScreenHeader>
  );
}
