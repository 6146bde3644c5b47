import type { Question } from './content/questionSchema';

/** An empty `selection` matches every value. */
export function matchesSelection<Value>(selection: readonly Value[], value: Value): boolean {
  return selection.length === 0 || selection.includes(value);
}

export function matchesTopics(question: Question, topicIds: string[]): boolean {
  return question.topicIds.some((topicId) => matchesSelection(topicIds, topicId));
}

/** Removes `values` if all of them are selected, and otherwise adds the missing ones. */
export function toggleSelection<Value>(selection: Value[], ...values: Value[]): Value[] {
  const otherValues = selection.filter((value) => !values.includes(value));
  const areAllSelected = values.every((value) => selection.includes(value));
  return areAllSelected ? otherValues : [...otherValues, ...values];
}
