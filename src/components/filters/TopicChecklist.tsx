import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { SubjectDrawing } from '@/components/subjects/SubjectDrawing';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { catalog } from '@/services/catalog';
import type { Subject, Topic } from '@/study/content/packSchema';
import { toggleSelection } from '@/study/selectionFilters';

import { CheckRow } from './CheckRow';

/** A list this short opens with every subject expanded. */
const MAX_EXPANDED_TOPIC_COUNT = 8;

export interface TopicSelectionProps {
  topics: Topic[];
  selectedIds: string[];
  onChange: (topicIds: string[]) => void;
}

interface SubjectGroupProps extends TopicSelectionProps {
  subject: Subject;
  startsExpanded: boolean;
}

function SubjectGroup({
  subject,
  topics,
  selectedIds,
  onChange,
  startsExpanded,
}: SubjectGroupProps): ReactNode {
  const topicIds = topics.map((topic) => topic.id);
  const selectedCount = topicIds.filter((topicId) => selectedIds.includes(topicId)).length;
  const [isExpanded, setIsExpanded] = useState(startsExpanded || selectedCount > 0);
  return (
    <View className="border-t border-outline">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-2 py-1 active:opacity-60"
      >
        <SubjectDrawing subjectId={subject.id} width={36} />
        <AppText variant="label" className="flex-1">
          {subject.title}
        </AppText>
        {selectedCount > 0 && (
          <AppText variant="captionStrong" color="accent">
            {selectedCount}
          </AppText>
        )}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="quiet" size={18} />
      </Pressable>
      {isExpanded && (
        <View className="pb-2 pl-2">
          {topics.length > 1 && (
            <CheckRow
              label={`All of ${subject.title}`}
              isChecked={selectedCount === topics.length}
              onPress={() => onChange(toggleSelection(selectedIds, ...topicIds))}
            />
          )}
          {topics.map((topic) => (
            <CheckRow
              key={topic.id}
              label={topic.title}
              isChecked={selectedIds.includes(topic.id)}
              onPress={() => onChange(toggleSelection(selectedIds, topic.id))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** `topics` as checkboxes, grouped by subject. */
export function TopicChecklist({ topics, ...selectionProps }: TopicSelectionProps): ReactNode {
  const groups = catalog.subjects
    .map((subject) => ({
      subject,
      topics: topics.filter((topic) => topic.subjectId === subject.id),
    }))
    .filter((group) => group.topics.length > 0);
  return (
    <View>
      {groups.map((group) => (
        <SubjectGroup
          key={group.subject.id}
          startsExpanded={topics.length <= MAX_EXPANDED_TOPIC_COUNT}
          {...group}
          {...selectionProps}
        />
      ))}
    </View>
  );
}
