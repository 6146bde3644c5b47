import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const PORT = 4173;
const BUILD_URL = `http://localhost:${PORT}`;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined if there is none, and Playwright then uses its own installation. */
function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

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
    launchOptions: {
      executablePath: findChromium(),
      // Skia needs WebGL, which a machine without a GPU provides only in software.
      args: ['--enable-unsafe-swiftshader'],
    },
  },
});
