import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { OptionFilter } from '@/components/filters/OptionFilter';
import { TopicFilter } from '@/components/filters/TopicFilter';
import { STATUS_STYLES } from '@/components/question/StatusMark';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { catalog } from '@/services/catalog';
import { listExamYears } from '@/study/content/catalogQueries';
import { BRANCH_NAMES } from '@/study/content/labels';
import type { ExamFilter } from '@/study/examSearch';
import type { QuestionStatus } from '@/study/questionStatus';
import { toggleSelection } from '@/study/selectionFilters';
import { READING_WIDTH } from '@/theme/tokens';

import { SearchField } from './SearchField';

const EXAM_YEARS = listExamYears(catalog);

const STATUS_LABELS: Record<QuestionStatus, string> = {
  new: STATUS_STYLES.new.label,
  correct: STATUS_STYLES.correct.label,
  wrong: STATUS_STYLES.wrong.label,
};

interface ExamFiltersProps extends ExamFilter {
  onChange: (changes: Partial<ExamFilter>) => void;
}

// Memoized, so that a search keystroke does not re-render the chips.
const FilterChips = memo(function FilterChips({
  onChange,
  ...filter
}: Omit<ExamFiltersProps, 'query'>): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <>
      <ChipRow label="Years" scrolls={width < READING_WIDTH}>
        {EXAM_YEARS.map((year) => (
          <Chip
            key={year}
            label={String(year)}
            isSelected={filter.years.includes(year)}
            onPress={() => onChange({ years: toggleSelection(filter.years, year) })}
          />
        ))}
      </ChipRow>
      <ChipRow label="Filters">
        <TopicFilter
          topics={catalog.topics}
          selectedIds={filter.topicIds}
          onChange={(topicIds) => onChange({ topicIds })}
        />
        <OptionFilter
          name="Branch"
          labelByValue={BRANCH_NAMES}
          selection={filter.branches}
          onChange={(branches) => onChange({ branches })}
        />
        <OptionFilter
          name="Status"
          labelByValue={STATUS_LABELS}
          selection={filter.statuses}
          onChange={(statuses) => onChange({ statuses })}
        />
      </ChipRow>
    </>
  );
});

export function ExamFilters({ query, ...chipProps }: ExamFiltersProps): ReactNode {
  return (
    <View className="-mx-4 gap-2 pb-1">
      <SearchField query={query} onChange={(newQuery) => chipProps.onChange({ query: newQuery })} />
      <FilterChips {...chipProps} />
    </View>
  );
}
