const path = require('node:path');
const { runWithPreview } = require('../runWithPreview');
const { openScreenState, SCREEN_STATE_NAMES } = require('../screenStates');

const PROJECT_ROOT = path.join(__dirname, '../..');
const PHONE = { width: 390, height: 844 };
const VIEWPORTS = [
  { width: 320, height: 568 },
  PHONE,
  { width: 1280, height: 720 },
];

const README_JOB = {
  names: [
    'home',
    'player-announcement',
    'player-hail-mary',
    'prayers',
    'journey',
  ],
  viewport: { width: 390, height: 780 },
  outputDirectory: 'docs/screenshots',
};
const REVIEW_JOBS = VIEWPORTS.map(viewport => ({
  names: SCREEN_STATE_NAMES,
  viewport,
  outputDirectory: `build/screenshots/${viewport.width}x${viewport.height}`,
}));

runWithPreview(async (browser, baseURL) => {
  const jobs = process.argv.includes('--all') ? REVIEW_JOBS : [README_JOB];
  for (const { names, viewport, outputDirectory } of jobs) {
    for (const name of names) {
      const page = await browser.newPage({
        baseURL,
        viewport,
        deviceScaleFactor: 2,
      });
      await openScreenState(page, name);
      await page.screenshot({
        path: path.join(PROJECT_ROOT, outputDirectory, `${name}.png`),
      });
      await page.close();
    }
    console.log(`Wrote ${names.length} screenshots to ${outputDirectory}`);
  }
});
