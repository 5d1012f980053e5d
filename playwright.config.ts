import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
databaseUrl.pathname = `/kinline_e2e_${API_PORT}`;

const serverOptions = {
  // Ports that are given explicitly may be those of a running `npm run dev`.
  reuseExistingServer: process.env.E2E_API_PORT !== undefined,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
  timeout: 600_000,
} as const;

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
}

export default defineConfig({
  testDir: 'e2e/tests',
  tsconfig: 'e2e/tsconfig.json',
  fullyParallel: true,
  forbidOnly: process.env.CI !== undefined,
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--allow-loopback-in-peer-connection',
        '--autoplay-policy=no-user-gesture-required',
        '--use-angle=swiftshader',
        '--enable-unsafe-swiftshader',
        '--disable-gpu-compositing',
      ],
    },
  },
  webServer: [
    {
      ...serverOptions,
      command:
        'npm run predev -- --reset && concurrently "poetry -C server run gunicorn --config dev/gunicorn_config.py" "npm:dev:worker"',
      url: `${API_URL}/health`,
      env: { API_PORT, PREVIEW_PORT, DATABASE_URL: databaseUrl.href },
    },
    {
      ...serverOptions,
      command: `npm run export --workspace dev && npm run serve --workspace dev -- --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
    },
  ],
});
