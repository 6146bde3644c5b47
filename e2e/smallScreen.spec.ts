import { expect, test } from './fixtures';
import { pressButton, pressDialogButton } from './studyActions';

test.use({ viewport: { width: 320, height: 568 } });

test('a long filter label leaves the other filters in view', async ({ page }) => {
  await page.goto('/exams');
  await pressButton(page, 'Branch');
  await page.getByRole('checkbox', { name: 'Electronics and Communication' }).click();
  await pressDialogButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Status' })).toBeInViewport({ ratio: 1 });
});

test('a button label wraps at a large font size, and is not truncated', async ({ page }) => {
  await page.goto('/exams');
  const excessWidth = await page.getByText(/^Practice from/).evaluate((label) => {
    label.style.fontSize = '24px';
    return label.scrollWidth - label.clientWidth;
  });
  expect(excessWidth).toBe(0);
});
