import type { ReactNode } from 'react';

import { catalog } from '@/services/catalog';
import { getTopicTitle } from '@/study/content/labels';

import { FilterChip } from './FilterChip';
import { TopicChecklist, type TopicSelectionProps } from './TopicChecklist';

export function TopicFilter(props: TopicSelectionProps): ReactNode {
  const selectedLabels = props.selectedIds.map((topicId) => getTopicTitle(catalog, topicId));
  return (
    <FilterChip name="Topic" selectedLabels={selectedLabels} onClear={() => props.onChange([])}>
      <TopicChecklist {...props} />
    </FilterChip>
  );
}
