import formulaPage from '@assets/generated/formulaPage.json';
import type { Page } from '@playwright/test';

import type { PageContent } from '@/components/formula/pageMessages';
import { PALETTES } from '@/theme/tokens';

/** Loads the formula page without the app, and keeps its last event in `window.lastPageEvent`. */
export async function loadFormulaPage(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.ReactNativeWebView = {
      postMessage(json: string): void {
        window.lastPageEvent = JSON.parse(json);
      },
    };
  });
  await page.setContent(formulaPage.html);
}

/** Delivers content as the WebView does: on `document` for Android, and on `window` for iOS. */
export async function sendHtml(
  page: Page,
  html: string,
  { targetName = 'window', fontScale = 1 } = {},
): Promise<void> {
  const content: PageContent = { html, selectedKeys: [], palette: PALETTES.dark, fontScale };
  await page.evaluate(
    ([name, data]) => window[name].dispatchEvent(new MessageEvent('message', { data })),
    [targetName, JSON.stringify(content)],
  );
}
