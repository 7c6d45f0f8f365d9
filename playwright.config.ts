import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const port = Number(process.env.PREVIEW_PORT ?? 8090);
const chromiumPath = process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim();

const PHONE_VIEWPORT = { width: 390, height: 844 };

/** The specs in e2e/screens run once per device and write to build/screenshots/<device>. */
const DEVICES = {
  'phone-dark': { viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
  'phone-light': { viewport: PHONE_VIEWPORT, colorScheme: 'light' },
  'small-german': { viewport: { width: 320, height: 600 }, colorScheme: 'light', locale: 'de-DE' },
  'phone-landscape': { viewport: { width: 844, height: 390 }, colorScheme: 'dark' },
  'tablet-landscape': { viewport: { width: 1180, height: 820 }, colorScheme: 'dark' },
  'tablet-portrait': { viewport: { width: 820, height: 1180 }, colorScheme: 'light' },
} as const;

export default defineConfig({
  outputDir: 'build/playwright',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    locale: 'en-GB',
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: DEVICES['phone-dark'] },
    { name: 'timings', testDir: 'e2e/timings', use: DEVICES['phone-dark'] },
    ...Object.entries(DEVICES).map(([name, use]) => ({ name, testDir: 'e2e/screens', use })),
  ],
  webServer: {
    command: `npm run dev -- --localhost --port ${port}`,
    port,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 240_000,
  },
});
