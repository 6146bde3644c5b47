import { listPapersNewestFirst } from './content/catalogQueries';
import type { Catalog } from './content/createCatalog';
import { BRANCH_NAMES, formatExamOrigin, getTopicTitle } from './content/labels';
import type { Paper } from './content/packSchema';
import type { Question } from './content/questionSchema';
import { getQuestionStatus, type QuestionStatus } from './questionStatus';
import type { StudyHistory } from './records/StudyHistory';
import { listSearchPrefixes, normalizeText, splitWords } from './searchTerms';
import { matchesSelection, matchesTopics } from './selectionFilters';

const FORMULAS_AND_BOLD_MARKS = /\$\$[^]+?\$\$|\$[^$]+\$|\*\*/g;
const YEAR = /^20\d\d$/;

/** An empty list matches everything. */
export interface ExamFilter {
  query: string;
  years: number[];
  topicIds: string[];
  branches: Paper['branch'][];
  statuses: QuestionStatus[];
}

export const EMPTY_EXAM_FILTER: ExamFilter = {
  query: '',
  years: [],
  topicIds: [],
  branches: [],
  statuses: [],
};

export interface ExamIndexEntry {
  question: Question;
  paper: Paper;
  /** The title, topics, origin and stem prose, normalized. */
  text: string;
  /** The words of `text`, each after a space, so that a prefix search is one `includes`. */
  words: string;
}

function createEntry(catalog: Catalog, paper: Paper, question: Question): ExamIndexEntry {
  const fields = [
    question.title,
    ...question.topicIds.map((topicId) => getTopicTitle(catalog, topicId)),
    formatExamOrigin(catalog, question),
    question.stem.replace(FORMULAS_AND_BOLD_MARKS, ' '),
  ];
  const text = normalizeText(fields.join(' '));
  return { question, paper, text, words: ` ${splitWords(text).join(' ')}` };
}

/** Newest paper first, then in exam order. */
export function createExamIndex(catalog: Catalog): ExamIndexEntry[] {
  return listPapersNewestFirst(catalog).flatMap((paper) =>
    paper.questions.map((question) => createEntry(catalog, paper, question)),
  );
}

function hasAnyPrefix(entry: ExamIndexEntry, prefixes: string[]): boolean {
  return prefixes.some((prefix) => entry.words.includes(` ${prefix}`));
}

/** Each word of `query`, stemmed, must start a word of the entry. Symbols alone match literally. */
function createQueryMatcher(query: string): (entry: ExamIndexEntry) => boolean {
  const text = normalizeText(query);
  const words = splitWords(text);
  if (words.length === 0) {
    return (entry) => entry.text.includes(text);
  }
  // Beside a year, "ma" is the MA paper and not the start of "matrix".
  const hasYear = words.some((word) => YEAR.test(word));
  const branchCodes = words
    .map((word) => word.toUpperCase())
    .filter((code) => hasYear && code in BRANCH_NAMES);
  const prefixLists = words.map(listSearchPrefixes);
  return (entry) =>
    matchesSelection(branchCodes, entry.paper.branch) &&
    prefixLists.every((prefixes) => hasAnyPrefix(entry, prefixes));
}

export function filterExamQuestions(
  index: ExamIndexEntry[],
  history: StudyHistory,
  filter: ExamFilter,
): Question[] {
  return index
    .filter(
      ({ question, paper }) =>
        matchesSelection(filter.years, paper.year) &&
        matchesSelection(filter.branches, paper.branch) &&
        matchesSelection(filter.statuses, getQuestionStatus(history, question.id)) &&
        matchesTopics(question, filter.topicIds),
    )
    .filter(createQueryMatcher(filter.query))
    .map(({ question }) => question);
}
