import { defineConfig } from '@playwright/test';

import { PHONE, WEB_PORT } from './e2e/support/phone';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: PHONE,
  webServer: {
    command: `serve dist --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${WEB_PORT}`,
    env: { NO_UPDATE_CHECK: '1' },
    url: PHONE.baseURL,
  },
});
