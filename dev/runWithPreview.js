const path = require('node:path');
const { chromium } = require('@playwright/test');
const { getLaunchOptions } = require('./chromium');

const VITE_OPTIONS = {
  configFile: path.join(__dirname, 'vite.config.mts'),
  logLevel: 'error',
};

/** Builds and serves the production preview, and calls `task(browser, baseUrl)`. */
async function runWithPreview(task) {
  const vite = await import('vite');
  await vite.build(VITE_OPTIONS);
  const server = await vite.preview({ ...VITE_OPTIONS, preview: { port: 0 } });
  const browser = await chromium.launch(getLaunchOptions());
  try {
    await task(browser, server.resolvedUrls.local[0]);
  } finally {
    await browser.close();
    await server.close();
  }
}

module.exports = { runWithPreview };
