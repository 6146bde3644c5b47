import { memo, useDeferredValue, useMemo, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { PracticeSetFooter } from '@/components/practice/PracticeSetFooter';
import { QuestionRow } from '@/components/question/QuestionRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedRecords } from '@/hooks/useFocusedRecords';
import { catalog } from '@/services/catalog';
import { formatQuestionDetails } from '@/study/content/labels';
import type { Question } from '@/study/content/questionSchema';
import {
  createExamIndex,
  EMPTY_EXAM_FILTER,
  filterExamQuestions,
  type ExamFilter,
} from '@/study/examSearch';
import { getQuestionStatus, type QuestionStatus } from '@/study/questionStatus';

import { ExamFilters } from './ExamFilters';

/** In screen heights. A small window keeps the work for a keystroke small. */
const LIST_WINDOW_SIZE = 5;

interface ExamQuestionRowProps {
  question: Question;
  status: QuestionStatus;
}

const ExamQuestionRow = memo(function ExamQuestionRow({
  question,
  status,
}: ExamQuestionRowProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <QuestionRow
      title={question.title}
      details={formatQuestionDetails(catalog, question)}
      status={status}
      onPress={() => navigation.navigate('Question', { questionId: question.id })}
    />
  );
});

interface ExamQuestionListProps {
  filter: ExamFilter;
  onChangeFilter: (changes: Partial<ExamFilter>) => void;
}

export function ExamQuestionList({ filter, onChangeFilter }: ExamQuestionListProps): ReactNode {
  const records = useFocusedRecords();
  const index = useMemo(() => createExamIndex(catalog), []);
  // The search field shows a keystroke first; the rows follow in an interruptible render.
  const deferredFilter = useDeferredValue(filter);
  const questions = useMemo(
    () => filterExamQuestions(index, records.history, deferredFilter),
    [index, records, deferredFilter],
  );
  return (
    <>
      <FlatList
        data={questions}
        renderItem={({ item }) => (
          <ExamQuestionRow question={item} status={getQuestionStatus(records.history, item.id)} />
        )}
        ListHeaderComponent={<ExamFilters {...filter} onChange={onChangeFilter} />}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No questions match these filters"
            action={{ label: 'Clear filters', onPress: () => onChangeFilter(EMPTY_EXAM_FILTER) }}
          />
        }
        windowSize={LIST_WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-4"
      />
      <PracticeSetFooter questions={questions} />
    </>
  );
}
