import { useReducer, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ExamQuestionList } from '@/components/exams/ExamQuestionList';
import { PaperList } from '@/components/exams/PaperList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabScreen } from '@/components/ui/TabScreen';
import { EMPTY_EXAM_FILTER, type ExamFilter } from '@/study/examSearch';

const VIEW_OPTIONS = [
  { value: 'questions', label: 'Questions' },
  { value: 'papers', label: 'Papers' },
] as const;

function mergeFilter(filter: ExamFilter, changes: Partial<ExamFilter>): ExamFilter {
  return { ...filter, ...changes };
}

export function ExamBankScreen(): ReactNode {
  const [view, setView] = useState<'questions' | 'papers'>('questions');
  const [filter, changeFilter] = useReducer(mergeFilter, EMPTY_EXAM_FILTER);
  return (
    <TabScreen title="Exam Bank">
      <View className="px-4 pb-2 pt-1">
        <SegmentedControl label="View" options={VIEW_OPTIONS} selected={view} onSelect={setView} />
      </View>
      {view === 'questions' ? (
        <ExamQuestionList filter={filter} onChangeFilter={changeFilter} />
      ) : (
        <PaperList />
      )}
    </TabScreen>
  );
}
