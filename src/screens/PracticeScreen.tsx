import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ContinueCard } from '@/components/home/ContinueCard';
import { PracticeSetupForm } from '@/components/practice/PracticeSetupForm';
import { SessionResultRow } from '@/components/practice/SessionResultRow';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { TabScreen } from '@/components/ui/TabScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedRecords } from '@/hooks/useFocusedRecords';
import { catalog } from '@/services/catalog';
import { listReviewItems } from '@/study/review';

export function PracticeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const records = useFocusedRecords();
  const session = records.history.sessions.at(-1);
  const reviewCount = listReviewItems(catalog, records).length;
  return (
    <TabScreen title="Practice">
      <PracticeSetupForm>
        <View className="gap-2.5">
          {session?.status === 'active' && (
            <ContinueCard item={{ kind: 'session', id: session.id }} />
          )}
          {session && session.status !== 'active' && (
            <SessionResultRow title="Last session" session={session} />
          )}
          <ListRow
            title="Review List"
            subtitle="Wrong and flagged"
            leading={<Icon name="flag-outline" color="yellow" />}
            trailing={reviewCount > 0 && <Badge label={String(reviewCount)} color="ink" />}
            onPress={() => navigation.navigate('ReviewList')}
          />
        </View>
      </PracticeSetupForm>
    </TabScreen>
  );
}
