import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { TopicFilter } from '@/components/filters/TopicFilter';
import { PracticeSetFooter } from '@/components/practice/PracticeSetFooter';
import { ReviewRow } from '@/components/practice/ReviewRow';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StorageNotice } from '@/components/ui/StorageNotice';
import { useRecordStore } from '@/contexts/RecordsContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedRecords } from '@/hooks/useFocusedRecords';
import { catalog } from '@/services/catalog';
import { listTopicsOfQuestions } from '@/study/content/catalogQueries';
import {
  listReviewItems,
  removeReviewItem,
  restoreReviewItem,
  type ReviewItem,
} from '@/study/review';
import { matchesTopics } from '@/study/selectionFilters';
import { GUTTER, RADII } from '@/theme/tokens';

const SNACKBAR_STYLE = { borderRadius: RADII.control, marginHorizontal: GUTTER };

export function ReviewListScreen(): ReactNode {
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const records = useFocusedRecords();
  const [chosenTopicIds, setChosenTopicIds] = useState<string[]>([]);
  const [removedItem, setRemovedItem] = useState<ReviewItem | null>(null);
  const allItems = listReviewItems(catalog, records);
  const allQuestions = allItems.map((item) => item.question);
  const topics = listTopicsOfQuestions(catalog, allQuestions);
  // A topic stops filtering once its last question has left the list.
  const topicIds = chosenTopicIds.filter((id) => topics.some((topic) => topic.id === id));
  const items = allItems.filter((item) => matchesTopics(item.question, topicIds));

  function removeItem(item: ReviewItem): void {
    store.updateRecords(removeReviewItem(records, item));
    setRemovedItem(item);
  }

  function restoreItem(item: ReviewItem): void {
    store.updateRecords(restoreReviewItem(records, item));
  }

  return (
    <Screen>
      <ScreenHeader title="Review List" />
      <StorageNotice />
      {allItems.length > 0 && (
        <ChipRow label="Filters">
          <TopicFilter topics={topics} selectedIds={topicIds} onChange={setChosenTopicIds} />
        </ChipRow>
      )}
      <View className="flex-1">
        <FlatList
          data={items}
          keyExtractor={(item) => item.question.id}
          renderItem={({ item }) => <ReviewRow item={item} onRemove={() => removeItem(item)} />}
          ListEmptyComponent={
            <EmptyState
              icon="checkmark-done-outline"
              title="Nothing to review"
              message="Questions that you flag or get wrong are collected here."
              action={{
                label: 'Start practicing',
                onPress: () => navigation.navigate('PracticeSetup'),
              }}
            />
          }
          contentContainerClassName="grow px-4"
        />
        {removedItem && (
          <Snackbar
            key={removedItem.question.id}
            visible
            style={SNACKBAR_STYLE}
            action={{ label: 'Undo', onPress: () => restoreItem(removedItem) }}
            onDismiss={() => setRemovedItem(null)}
          >
            Removed from the list
          </Snackbar>
        )}
      </View>
      <PracticeSetFooter questions={items.map((item) => item.question)} />
    </Screen>
  );
}
