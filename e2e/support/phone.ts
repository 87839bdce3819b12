import { existsSync } from 'node:fs';
import path from 'node:path';

export const WEB_PORT = Number(process.env.WEB_PORT ?? 4173);

// With none on the PATH, Playwright uses its own download.
const chromium = (process.env.PATH ?? '')
  .split(path.delimiter)
  .map((folder) => path.join(folder, 'chromium'))
  .find(existsSync);

export const PHONE = {
  baseURL: `http://127.0.0.1:${WEB_PORT}`,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  launchOptions: { executablePath: chromium },
};
