import { defineConfig } from '@playwright/test';

import { getChromiumPath } from './e2e/get-chromium-path';

const PORT = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  outputDir: 'generated/playwright',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: getChromiumPath() },
  },
  webServer: {
    command: `serve preview/dist --single --no-clipboard --no-request-logging --listen tcp://localhost:${PORT}`,
    env: { NO_UPDATE_CHECK: '1' },
    port: PORT,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: '*.capture.ts' },
    { name: 'benchmark', testDir: 'benchmarks/screens', testMatch: '*.benchmark.ts', workers: 1, timeout: 3_600_000 },
  ],
});
