const {
  clickButton,
  clickTab,
  getButton,
  openApp,
} = require('../../dev/pageActions');
const mysterySets = require('../../libs/common/content/mysteries.json');
const { test, expect } = require('./fixtures');
const { findClippedText } = require('./layoutChecks');

const SMALL_PHONE = { width: 320, height: 568 };
/** 390 x 844 without the safe-area insets. */
const PHONE_SAFE_AREA = { width: 390, height: 763 };

async function startWithFatima(page, setName, parameters) {
  await openApp(page, parameters);
  await clickButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Include the Fatima Prayer' }).click();
  await clickButton(page, 'Back');
  await clickTab(page, 'Rosary');
  await page.getByRole('button', { name: setName }).click();
}

async function visitEachStep(page, checkStep) {
  const loop = page.getByTestId('bead-loop');
  for (let stepIndex = 0; stepIndex < 80; stepIndex++) {
    const label = await loop.getAttribute('aria-label');
    await checkStep(label);
    await clickButton(page, 'Next');
    await page
      .getByRole('img', { name: label, exact: true })
      .waitFor({ state: 'detached' });
  }
  await expect(page.getByText('Rosary complete')).toBeVisible();
}

async function expectStableLayoutOnEachStep(page) {
  const getFixedBoxes = () =>
    Promise.all(
      [
        page.getByTestId('bead-loop'),
        getButton(page, 'Back'),
        getButton(page, 'Next'),
      ].map(locator => locator.boundingBox()),
    );
  await expect(getButton(page, 'Back')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Next')).toBeInViewport({ ratio: 1 });
  const initialBoxes = await getFixedBoxes();
  await visitEachStep(page, async label => {
    expect(await findClippedText(page), label).toEqual([]);
    expect(await getFixedBoxes(), label).toEqual(initialBoxes);
    const textTestId = label.endsWith('Mystery') ? 'step-title' : 'prayer-text';
    await expect(page.getByTestId(textTestId), label).toBeInViewport();
  });
}

for (const { name } of mysterySets) {
  test(`${name}: nothing is clipped or moves at 320 x 568`, async ({
    page,
  }) => {
    await page.setViewportSize(SMALL_PHONE);
    await startWithFatima(page, name);
    await expectStableLayoutOnEachStep(page);
  });

  test(`${name}: each announcement, Our Father and Hail Mary fits without scrolling`, async ({
    page,
  }) => {
    await page.setViewportSize(PHONE_SAFE_AREA);
    await startWithFatima(page, name);
    await visitEachStep(page, async label => {
      if (/Mystery|Our Father|Hail Mary/.test(label)) {
        const overflow = await page
          .getByTestId('step-scroll')
          .evaluate(element => element.scrollHeight - element.clientHeight);
        expect(overflow, label).toBe(0);
      }
    });
  });
}

test('nothing is clipped or moves with the largest size on top of 200% text', async ({
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await startWithFatima(page, 'Sorrowful', { fontScale: 2 });
  await clickButton(page, 'Options');
  await page.getByRole('radio', { name: 'Largest' }).click();
  await clickButton(page, 'Dismiss');
  await expectStableLayoutOnEachStep(page);
});

test('the Hail Mary stays still within each decade', async ({ page }) => {
  await startWithFatima(page, 'Joyful');
  const boxesByDecade = {};
  await visitEachStep(page, async label => {
    const [decade, prayer] = label.split(', ');
    if (prayer.startsWith('Hail Mary')) {
      const box = await page.getByTestId('prayer-text').boundingBox();
      boxesByDecade[decade] ??= box;
      expect(box, label).toEqual(boxesByDecade[decade]);
    }
  });
});
