import { defineConfig } from '@playwright/test';

import { launchOptions } from './e2e/launchOptions';

const PORT = 4173;
const BUILD_URL = `http://localhost:${PORT}`;

const buildServer = {
  command: `npx sirv dist/web --single --quiet --port ${PORT}`,
  url: BUILD_URL,
};

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  webServer: process.env.E2E_BASE_URL ? undefined : buildServer,
  use: {
    baseURL: process.env.E2E_BASE_URL ?? BUILD_URL,
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    // Just after a scroll, Chromium can route a click to where an out-of-process frame used to be.
    launchOptions: {
      ...launchOptions,
      args: ['--disable-site-isolation-trials'],
    },
  },
});
