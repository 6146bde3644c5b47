import { useState, type ReactNode } from 'react';

import { CheckRow } from '@/components/filters/CheckRow';
import { SelectionDialog } from '@/components/filters/SelectionDialog';
import { TopicChecklist } from '@/components/filters/TopicChecklist';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { catalog } from '@/services/catalog';
import { DIFFICULTY_LABELS, getTopicTitle } from '@/study/content/labels';
import type { PracticeFilter } from '@/study/sessions/selection';

const DIFFICULTY_OPTIONS = [
  { value: 'any', label: 'Any' },
  { value: 'easy', label: DIFFICULTY_LABELS.easy },
  { value: 'medium', label: DIFFICULTY_LABELS.medium },
  { value: 'hard', label: DIFFICULTY_LABELS.hard },
] as const;

function formatTopicSelection(topicIds: string[]): string {
  if (topicIds.length === 0) {
    return 'All topics';
  }
  const firstTitle = getTopicTitle(catalog, topicIds[0]);
  return topicIds.length === 1 ? firstTitle : `${firstTitle} and ${topicIds.length - 1} more`;
}

interface PracticeFilterFieldsProps {
  filter: PracticeFilter;
  onChange: (filter: PracticeFilter) => void;
}

export function PracticeFilterFields({ filter, onChange }: PracticeFilterFieldsProps): ReactNode {
  const [isChoosingTopics, setIsChoosingTopics] = useState(false);

  function setTopicIds(topicIds: string[]): void {
    onChange({ ...filter, topicIds });
  }

  return (
    <>
      <Section title="Topics">
        <ListRow
          title={formatTopicSelection(filter.topicIds)}
          subtitle="Choose topics"
          leading={<Icon name="library-outline" color="accent" />}
          onPress={() => setIsChoosingTopics(true)}
        />
        <CheckRow
          label="Include exam questions"
          hint="Leave off to keep past papers unseen"
          isChecked={filter.includesExamQuestions}
          onPress={() =>
            onChange({ ...filter, includesExamQuestions: !filter.includesExamQuestions })
          }
        />
      </Section>
      <Section title="Difficulty">
        <SegmentedControl
          label="Difficulty"
          options={DIFFICULTY_OPTIONS}
          selected={filter.difficulty}
          onSelect={(difficulty) => onChange({ ...filter, difficulty })}
        />
      </Section>
      {isChoosingTopics && (
        <SelectionDialog
          title="Topics"
          onClear={() => setTopicIds([])}
          onClose={() => setIsChoosingTopics(false)}
        >
          <TopicChecklist
            topics={catalog.topics}
            selectedIds={filter.topicIds}
            onChange={setTopicIds}
          />
        </SelectionDialog>
      )}
    </>
  );
}
