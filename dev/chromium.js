const which = require('which');

/** Returns Playwright launch options for `CHROMIUM_PATH` or the Chromium on `PATH`. */
function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    which.sync('chromium', { nothrow: true }) ??
    which.sync('chromium-browser', { nothrow: true });
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return { executablePath };
}

module.exports = { getLaunchOptions };
