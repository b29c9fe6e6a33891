import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './testing/chromium';

const PORT = 4173;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    launchOptions: chromiumOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: '*.bench.ts',
      timeout: 3_600_000,
    },
    { name: 'pictures', testDir: 'scripts', testMatch: 'takeScreenshots.ts' },
  ],
  webServer: { command: `sirv apps/mobile/dist --dev --quiet --port ${PORT}`, port: PORT },
});
