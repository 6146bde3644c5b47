import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Session } from '@/study/records/recordSchemas';

import { ScoreBadge } from './ScoreBadge';

/** Opens the summary of a finished session. */
export function SessionResultRow({
  title,
  session,
}: {
  title: string;
  session: Session;
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={title}
      subtitle={format(session.startedAt, 'd MMM yyyy')}
      leading={<Icon name="ribbon-outline" color="teal" />}
      trailing={<ScoreBadge session={session} />}
      onPress={() => navigation.navigate('Session', { sessionId: session.id, view: 'summary' })}
    />
  );
}
