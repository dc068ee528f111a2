import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/launchChromium';

// With PREVIEW_PORT set, the tests use the `npm run dev -- --port N` that is already running there.
const port = Number(process.env.PREVIEW_PORT ?? 8091);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  workers: 1,
  reporter: 'list',
  // The first page load bundles the app.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 800, height: 900 },
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    cwd: __dirname,
    env: { BROWSER: 'none' },
    port,
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 120_000,
  },
});
