import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: 'e2e/screenshots',
  use: { ...testConfig.use, reducedMotion: 'reduce' },
});
