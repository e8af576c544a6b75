const { AxeBuilder } = require('@axe-core/playwright');
const {
  openScreenState,
  SCREEN_STATE_NAMES,
} = require('../../dev/screenStates');
const { test, expect } = require('./fixtures');
const { findClippedText, findSmallTargets } = require('./layoutChecks');

for (const name of SCREEN_STATE_NAMES) {
  test(`${name} has no serious axe violation or small target`, async ({
    page,
  }) => {
    await openScreenState(page, name);
    const { violations } = await new AxeBuilder({ page })
      .options({ preload: false })
      .analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect(seriousViolations).toEqual([]);
    expect(await findSmallTargets(page)).toEqual([]);
  });

  test(`${name} clips no text at 320 x 568 with 200% text`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openScreenState(page, name, { fontScale: 2 });
    expect(await findClippedText(page)).toEqual([]);
  });
}
