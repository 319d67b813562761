import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/tools/findChromium.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  outputDir: process.env.DIST ? `${process.env.DIST}-test-results` : 'test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 844, height: 390 },
    hasTouch: true,
    // Caching the app would take processor time from every test's audio. offline.spec.js allows it.
    serviceWorkers: 'block',
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--mute-audio'],
    },
  },
});
