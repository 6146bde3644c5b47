import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { VirtualizedList, type ListRenderItem } from 'react-native';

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
const LIST_WINDOW_SIZE = 3;

const getQuestion = (questions: Question[], index: number): Question => questions[index];
const getQuestionCount = (questions: Question[]): number => questions.length;
/** Rows hold no state, so keying by index lets a new result reuse the mounted rows. */
const getRowKey = (_question: Question, index: number): string => String(index);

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
  const questions = useMemo(
    () => filterExamQuestions(index, records.history, filter),
    [index, records, filter],
  );
  const renderRow = useCallback<ListRenderItem<Question>>(
    ({ item }) => (
      <ExamQuestionRow question={item} status={getQuestionStatus(records.history, item.id)} />
    ),
    [records],
  );
  return (
    <>
      {/* FlatList wraps renderItem anew on each render, which would re-render every cell. */}
      <VirtualizedList
        data={questions}
        getItem={getQuestion}
        getItemCount={getQuestionCount}
        keyExtractor={getRowKey}
        renderItem={renderRow}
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
