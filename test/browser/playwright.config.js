const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('../../dev/chromium');

const PORT = Number(process.env.BROWSER_TEST_PORT ?? 4317);

module.exports = defineConfig({
  testDir: '.',
  outputDir: '../../build/test-results',
  timeout: 180000,
  expect: { timeout: 15000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30000,
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `npm run build:preview -- --logLevel error && npm run preview -- --port ${PORT} --strictPort`,
    port: PORT,
    timeout: 300000,
  },
});
