// Only Playwright's runner is used here. It drives none but its own builds of these browsers.
import { defineConfig } from '@playwright/test';
import { inProject } from '../../scripts/tools/project.js';

export default defineConfig({
  testMatch: 'journey.js',
  outputDir: inProject('test-results/browsers'),
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: [['list', { printSteps: true }]],
  projects: [{ name: 'firefox' }, { name: 'webkit', testMatch: ['journey.js', 'phonePage.js'] }],
});
