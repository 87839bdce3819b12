import { defineConfig } from '@playwright/test';

import { PHONE, WEB_PORT } from './e2e/support/phone';

export const serving = (folder: string, port: number) => ({
  command: `serve "${folder}" --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${port}`,
  env: { NO_UPDATE_CHECK: '1' },
  url: `http://127.0.0.1:${port}`,
});

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: PHONE,
  webServer: serving('dist', WEB_PORT),
});
