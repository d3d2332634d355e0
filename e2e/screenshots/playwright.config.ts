import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 768, height: 1024 },
];

export default defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: 'capture.ts',
  projects: VIEWPORTS.map((viewport) => ({
    name: `${viewport.width}x${viewport.height}`,
    use: { viewport },
  })),
});
