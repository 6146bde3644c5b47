import { expect, test } from './fixtures';
import {
  getFormulaPage,
  getVisibleText,
  openTab,
  pressButton,
  pressDialogButton,
  selectChoice,
  startLinearProgramming,
  submitAnswer,
  typeAnswer,
} from './studyActions';

test('acceptance 7: the wrong-answer note comes before the numbered steps', async ({ page }) => {
  await page.goto('/setup?questionIds=linear-programming-01');
  await pressButton(page, 'Start');
  await selectChoice(page, 'D');
  await pressButton(page, 'Submit');
  await pressButton(page, 'See solution');

  const blocks = getFormulaPage(page, 'Solution').locator('#content > *');
  await expect(blocks.first()).toContainText(
    /Why your answer is wrong.*breaks the third constraint/,
  );
  await expect(blocks.nth(1).getByRole('listitem')).toHaveText([/^1/, /^2/, /^3/, /^4/]);
});

test('acceptance 9: 2 correct of 5 makes a topic weak on Home and in Progress', async ({
  page,
}) => {
  await startLinearProgramming(page);
  for (const isCorrect of [true, false, true, false, false]) {
    await submitAnswer(page, { isCorrect });
    await pressButton(page, 'Next');
  }
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: '40% Linear programming' })).toBeVisible();
  await openTab(page, 'Progress');
  await expect(page.getByRole('button', { name: 'Practice Linear programming' })).toBeVisible();
});

test('acceptance 10: a session at question 4 resumes there', async ({ page, context }) => {
  await startLinearProgramming(page);
  for (const isCorrect of [true, false, true]) {
    await submitAnswer(page, { isCorrect });
    await pressButton(page, 'Next');
  }
  await expect(getVisibleText(page, 'Question 4 of 10')).toBeVisible();
  await page.close();

  const reopenedPage = await context.newPage();
  await reopenedPage.goto('/');
  await expect(getVisibleText(reopenedPage, 'Question 4 of 10')).toBeVisible();
});

test('"Next question" on a solution continues the session', async ({ page }) => {
  await startLinearProgramming(page);
  await submitAnswer(page, { isCorrect: true });
  await pressButton(page, 'See solution');
  await pressButton(page, 'Next question');
  await expect(getVisibleText(page, 'Question 2 of 10')).toBeVisible();
});

test('"Retry wrong ones" starts a session of only the wrong answers', async ({ page }) => {
  await page.goto('/setup?questionIds=linear-programming-01,linear-programming-07');
  await pressButton(page, 'Start');
  await submitAnswer(page, { isCorrect: false });
  await pressButton(page, 'Next');
  await submitAnswer(page, { isCorrect: true });
  await pressButton(page, 'Finish');
  await pressButton(page, 'Retry wrong ones');
  await expect(getVisibleText(page, 'Question 1 of 1')).toBeVisible();
});

test('starting a second session asks first', async ({ page }) => {
  await startLinearProgramming(page, ['5']);
  await pressButton(page, 'Back');
  await openTab(page, 'Practice');
  await pressButton(page, 'Start');
  await pressDialogButton(page, 'Start new');
  await expect(getVisibleText(page, 'Question 1 of 10')).toBeVisible();
});

test('a timed session ends by itself, with one skip', async ({ page }) => {
  await page.clock.install();
  await startLinearProgramming(page, ['5', 'Timed']);
  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.fastForward('15:01');
  await expect(getVisibleText(page, '1 skipped · 4 not seen')).toBeVisible();
});

test('−0.25 can be typed with on-screen keys alone', async ({ page }) => {
  await page.goto('/question/linear-programming-04');
  for (const name of ['Your answer', 'Minus', '0', 'Point', '2', '5']) {
    await pressButton(page, name);
  }
  await expect(getVisibleText(page, '= −0.25')).toBeVisible();
});

test('an unreadable number cannot be submitted', async ({ page }) => {
  await page.goto('/question/linear-programming-04');
  await typeAnswer(page, '1,000');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('ambiguous');
  await expect(page.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('a double tap on Skip skips one question', async ({ page }) => {
  await startLinearProgramming(page);
  await page.getByRole('button', { name: 'Skip' }).dblclick();
  await expect(getVisibleText(page, 'Question 2 of 10')).toBeVisible();
});

test('a double tap on Submit stays on the result', async ({ page }) => {
  await page.goto('/setup?questionIds=linear-programming-01');
  await pressButton(page, 'Start');
  await selectChoice(page, 'D');
  await page.getByRole('button', { name: 'Submit' }).dblclick();
  await expect(page.getByTestId('verdict')).toBeVisible();
});
