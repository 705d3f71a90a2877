import { defineConfig } from '@playwright/test';

import { PREVIEW_PORT } from './dev/backend/addresses';
import { findExecutable } from './dev/scripts/childProcesses';

const executablePath = process.env.CHROMIUM_PATH ?? findExecutable('chromium');
if (!executablePath) throw new Error('"chromium" is not on PATH. Install it or set CHROMIUM_PATH.');

const baseURL = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'tests/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  // A function's first call in the emulator starts a process.
  expect: { timeout: 20_000 },
  forbidOnly: true,
  // The report lists a test that passes on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: { executablePath, args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'accessibility', testMatch: 'auditAccessibility.ts' },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts' },
    { name: 'benchmark', testDir: 'tests/benchmarks', testMatch: 'userInterface.ts' },
  ],
  webServer: {
    command: 'tsx dev/scripts/servePreview.ts',
    url: baseURL,
    // While `npm run dev` is running, the tests use its server and not the export.
    reuseExistingServer: true,
  },
});
