import { formatCount, joinDetails } from '../formatText';
import type { Catalog } from './createCatalog';
import type { Paper } from './packSchema';
import type { Difficulty, Question } from './questionSchema';

export const BRANCH_NAMES: Record<Paper['branch'], string> = {
  CS: 'Computer Science',
  DA: 'Data Science and AI',
  EC: 'Electronics and Communication',
  EE: 'Electrical Engineering',
  ME: 'Mechanical Engineering',
  CE: 'Civil Engineering',
  XE: 'Engineering Sciences',
  MA: 'Mathematics',
};

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  easy: 'Easy',
  medium: 'Medium',
  hard: 'Hard',
};

const TYPE_INSTRUCTIONS: Record<Question['type'], string> = {
  single: 'Choose one',
  multi: 'Choose all that apply',
  numeric: 'Enter a number',
};

export function getTopicTitle(catalog: Catalog, topicId: string): string {
  return catalog.topicById.get(topicId)?.title ?? '';
}

export function formatSetSuffix({ set }: Paper): string {
  return set === null ? '' : `, set ${set}`;
}

export function formatPaperTitle(paper: Paper): string {
  return `GATE ${paper.year} ${paper.branch}${formatSetSuffix(paper)}`;
}

/** As in "GATE 2024 CS, set 1, Q12 · restated". Null for a practice question. */
export function formatExamOrigin(catalog: Catalog, { exam }: Question): string | null {
  const paper = exam && catalog.paperById.get(exam.paperId);
  if (!exam || !paper) {
    return null;
  }
  const numberPrefix = paper.numbering === 'section' ? 'section Q' : 'Q';
  const numberText = exam.number === null ? '' : `, ${numberPrefix}${exam.number}`;
  return joinDetails(formatPaperTitle(paper) + numberText, 'restated');
}

/** An exam question's marks, or a practice question's difficulty. */
function formatLevel({ marks, difficulty }: Question): string {
  return marks === undefined ? DIFFICULTY_LABELS[difficulty] : formatCount(marks, 'mark');
}

/** The line above a stem. */
export function formatQuestionCaption(catalog: Catalog, question: Question): string {
  const topicTitle = getTopicTitle(catalog, question.topicIds[0]);
  return joinDetails(topicTitle, formatLevel(question), TYPE_INSTRUCTIONS[question.type]);
}

/** The line under a title in a list. */
export function formatQuestionDetails(catalog: Catalog, question: Question): string {
  const paper = question.exam && catalog.paperById.get(question.exam.paperId);
  const topicTitles = question.topicIds.map((topicId) => getTopicTitle(catalog, topicId));
  const details = joinDetails(formatLevel(question), topicTitles.join(', '));
  return paper ? joinDetails(`${paper.year} ${paper.branch}`, details) : details;
}

/** Says what a paper lacks. Null if it has all of its mathematics questions. */
export function formatPaperCaveat({ scope, omitted }: Paper): string | null {
  if (scope === 'selection') {
    return 'Selected topics only';
  }
  return omitted.length > 0 ? `${formatCount(omitted.length, 'question')} left out` : null;
}
