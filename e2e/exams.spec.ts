import { catalog } from '@/services/catalog';

import { expect, test } from './fixtures';
import {
  answerStandaloneQuestion,
  getChoice,
  getFormulaPage,
  getVisibleText,
  pressButton,
  pressDialogButton,
  selectChoice,
  typeAnswer,
} from './studyActions';

async function filterByYearAndLogic(page, year) {
  await page.goto('/exams');
  await page.getByRole('checkbox', { name: year }).click();
  await pressButton(page, 'Topic');
  await pressDialogButton(page, 'Optimization & Discrete Math');
  await page.getByRole('checkbox', { name: 'Logic' }).click();
  await pressDialogButton(page, 'Done');
}

test('acceptance 8: a year and a topic list only the questions that have both', async ({
  page,
}) => {
  const expectedQuestions = catalog.questionsByTopicId
    .get('logic')
    .filter((question) => question.examYear === 2025);
  await filterByYearAndLogic(page, '2025');
  const rows = page.getByTestId('question-row');
  await expect(rows).toHaveCount(expectedQuestions.length);
  await expect(rows).toContainText(expectedQuestions.map((question) => question.title));
});

test('acceptance 8: filters with no match offer "Clear filters"', async ({ page }) => {
  await filterByYearAndLogic(page, '2017');
  await expect(getVisibleText(page, 'No questions match these filters')).toBeVisible();
  await pressButton(page, 'Clear filters');
  await expect(
    getVisibleText(page, `Practice from ${catalog.examQuestions.length} questions`),
  ).toBeVisible();
});

test('a search result goes through setup into a session', async ({ page }) => {
  await page.goto('/exams');
  await page.getByRole('searchbox').pressSequentially('2017 ma');
  await pressButton(page, 'Practice these 3 questions');
  await pressButton(page, 'Start');
  await expect(getVisibleText(page, 'Question 1 of 3')).toBeVisible();
});

test('typing in the middle of a search keeps the caret there', async ({ page }) => {
  await page.goto('/exams');
  const searchField = page.getByRole('searchbox');
  await searchField.fill('value');
  await searchField.press('Home');
  await page.keyboard.type('eigen');
  await expect(searchField).toHaveValue('eigenvalue');
});

test('an exam question shows its status after a reload', async ({ page }) => {
  await answerStandaloneQuestion(page, '/question/gate-2017-ma-q24', 'B');
  await page.goto('/exams');
  await page.getByRole('searchbox').fill('2017 q24');
  await expect(page.getByTestId('question-row')).toHaveText([/Correct/]);
});

test('a paper keeps its drafts through a reload, and is marked as in GATE', async ({ page }) => {
  await page.goto('/paper/gate-2025-cs1');
  await pressButton(page, 'Start paper');
  await selectChoice(page, 'D');
  await pressButton(page, 'Question 3, not answered');
  await getFormulaPage(page, 'Question').getByRole('checkbox').first().waitFor();
  await selectChoice(page, 'A');
  await selectChoice(page, 'D');
  await pressButton(page, 'Question 12, not answered');
  await typeAnswer(page, '5');

  await page.reload();
  await expect(page.getByRole('button', { name: 'Your answer: 5' })).toBeVisible();
  await pressButton(page, 'Question 1, answered');
  await expect(getChoice(page, 'D')).toBeChecked();
  await selectChoice(page, 'A');
  await pressButton(page, 'Hand in');
  await pressDialogButton(page, 'Hand in');

  // −1/3 for the changed single choice, 1 for the multi-select and 2 for the number.
  await expect(page.getByLabel('Marks: 2.67 / 18')).toBeVisible();
  await page.goto('/exams');
  await page.getByRole('radio', { name: 'Papers' }).click();
  await expect(getVisibleText(page, '2.67 / 18')).toBeVisible();
});
