import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

const PORT = process.env.E2E_PORT ?? 4173;
const onPath = process.env.PATH.split(delimiter)
  .map((folder) => join(folder, 'chromium'))
  .find(existsSync);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? onPath },
  },
  webServer: {
    command: `serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PORT} dist`,
    cwd: __dirname,
    env: { NO_UPDATE_CHECK: '1' },
    url: `http://127.0.0.1:${PORT}`,
  },
});
