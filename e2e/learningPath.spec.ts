import { expect, test } from './fixtures';
import {
  getFormulaPage,
  getVisibleText,
  openTab,
  pressButton,
  selectChoice,
  typeAnswer,
} from './studyActions';
import { dragBy } from './visualizerActions';

async function pressRow(page, name) {
  await page.getByRole('button', { name }).click();
}

test('see an idea, practise it, answer a real exam question, and find the answers kept', async ({
  page,
}) => {
  await test.step('dragging a constraint moves the optimum', async () => {
    await page.goto('/');
    await pressRow(page, 'Optimization & Discrete Math');
    await pressRow(page, /^Linear programming/);
    await pressRow(page, /^Feasible region/);
    await expect(page.getByTestId('readout')).toContainText('36.0000');
    await dragBy(page, page.getByRole('button', { name: /^Constraint 2, movable/ }), 0, 57);
    await expect(page.getByTestId('readout')).toContainText('30.0000');
  });

  await test.step('a wrong answer is explained', async () => {
    await page.goto('/setup?questionIds=linear-programming-14');
    await pressButton(page, 'Start');
    await selectChoice(page, 'B');
    await pressButton(page, 'Submit');
    await pressButton(page, 'See solution');
    await expect(getFormulaPage(page, 'Solution').locator('#content')).toContainText(
      /Why your answer is wrong.*may be negative/,
    );
  });

  await test.step("the solution opens the visualizer on the question's numbers", async () => {
    await pressRow(page, /^See it in the visualizer/);
    await expect(getVisibleText(page, 'Minimize z = x + 2y')).toBeVisible();
    await expect(page.getByTestId('readout')).toContainText('4.0000x−2.0000y');
  });

  await test.step('a GATE question is answered', async () => {
    await page.goto('/exams');
    await page.getByRole('searchbox').fill('2022 ma linear programming');
    await pressRow(page, /2022 MA · 2 marks · Linear programming/);
    await expect(getVisibleText(page, 'GATE 2022 MA, Q63 · restated')).toBeVisible();
    await typeAnswer(page, '27');
    await pressButton(page, 'Submit');
    await expect(page.getByTestId('verdict')).toContainText('Correct');
  });

  await test.step('both answers survive a reload', async () => {
    await page.goto('/');
    await openTab(page, 'Progress');
    await expect(page.getByLabel('Attempts: 2')).toBeVisible();
    await expect(page.getByLabel('To review: 1')).toBeVisible();
  });
});

test('a preloaded topic screen shows the notes of the topic that is opened', async ({ page }) => {
  await page.goto('/subject/calculus');
  const notes = getFormulaPage(page, 'Notes').locator('.markup');
  await expect(notes).toBeAttached();
  await pressRow(page, /^Limits/);
  await expect(notes.getByRole('heading').first()).toBeInViewport();
});
