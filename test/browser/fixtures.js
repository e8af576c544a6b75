const { test: baseTest, expect } = require('@playwright/test');

/** Every test also fails on a console error or warning, or a request to another origin. */
const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    page.on('request', request => {
      if (new URL(request.url()).origin !== baseURL) {
        problems.push(`Request to ${request.url()}`);
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

module.exports = { test, expect };
