const {
  chooseOption,
  clickButton,
  clickTab,
  getButton,
  openApp,
} = require('../../dev/pageActions');
const { test, expect } = require('./fixtures');

const expectPosition = (page, label) =>
  expect(page.getByTestId('bead-loop')).toHaveAccessibleName(label);

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Pray the Rosary');
});

test('75 steps with a reload in decade 3 complete one Rosary', async ({
  page,
}) => {
  await clickButton(page, 'Next', 40);
  await expectPosition(page, 'Decade 3 of 5, Hail Mary 6 of 10');
  await page.reload();
  await clickButton(page, 'Resume');
  await expectPosition(page, 'Decade 3 of 5, Hail Mary 6 of 10');
  await clickButton(page, 'Next', 35);
  await clickButton(page, 'Done');
  await page.reload();
  await clickTab(page, 'Journey');
  await expect(page.getByTestId('history-row')).toHaveCount(1);
});

test('a tap on the prayer advances', async ({ page }) => {
  await page.getByTestId('prayer-text').click();
  await expectPosition(page, 'Opening, Apostles’ Creed');
});

test('with eyes closed, a tap on the prayer name advances', async ({
  page,
}) => {
  await chooseOption(page, 'Eyes closed');
  const { x, y, width } = await page.getByTestId('step-title').boundingBox();
  await page.mouse.click(x + width / 2, y + 10);
  await expect(page.getByTestId('step-title')).toHaveText('Apostles’ Creed');
});

test('the sheet takes focus and returns it', async ({ page }) => {
  await clickButton(page, 'Options');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Options')).toBeFocused();
});

test('the discard dialog takes focus', async ({ page }) => {
  await chooseOption(page, 'Discard this Rosary');
  await expect(
    page
      .getByRole('dialog', { name: 'Discard this Rosary?' })
      .locator(':focus'),
  ).toHaveCount(1);
});

test('hands-free scrolls to the end of a long prayer before it moves on', async ({
  page,
}) => {
  await clickButton(page, 'Next');
  await clickButton(page, 'Options');
  await page.getByRole('switch', { name: 'Hands-free' }).click();
  await page.getByRole('radio', { name: 'Brisk' }).click();
  await clickButton(page, 'Dismiss');
  const lastParagraph = page.getByText('and life everlasting. Amen.');
  await expect(lastParagraph).not.toBeInViewport({ ratio: 0.99 });
  await expect(lastParagraph).toBeInViewport({ ratio: 0.99, timeout: 40000 });
});

test.describe('long text on a touch screen', () => {
  test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

  const getScrollTop = page =>
    page.getByTestId('step-scroll').evaluate(element => element.scrollTop);

  async function scrollByTouch(page) {
    const devtools = await page.context().newCDPSession(page);
    const sendTouch = (type, touchPoints) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await sendTouch('touchStart', [{ x: 160, y: 420 }]);
    for (let y = 410; y >= 300; y -= 10) {
      await sendTouch('touchMove', [{ x: 160, y }]);
    }
    await sendTouch('touchEnd', []);
    await expect.poll(() => getScrollTop(page)).toBeGreaterThan(0);
  }

  test.beforeEach(({ page }) => clickButton(page, 'Next', 9));

  test('shows that it scrolls', async ({ page }) => {
    await expect(page.getByTestId('scroll-hint')).toBeVisible();
  });

  test('a scroll reaches the meditation and does not advance', async ({
    page,
  }) => {
    await scrollByTouch(page);
    await expect(page.getByTestId('meditation')).toBeInViewport({ ratio: 0.5 });
    await expectPosition(page, 'Decade 1 of 5, Hail Mary 1 of 10');
  });

  test('the next step starts at the top', async ({ page }) => {
    await scrollByTouch(page);
    await clickButton(page, 'Next');
    await expect.poll(() => getScrollTop(page)).toBe(0);
  });
});

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test.describe(`with reducedMotion=${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test(`a bead lights ${isAnimated ? 'with' : 'without'} a transition`, async ({
      page,
    }) => {
      await clickButton(page, 'Next', 3);
      await page.evaluate(() => {
        window.hasTransitioned = false;
        window.addEventListener(
          'transitionrun',
          () => (window.hasTransitioned = true),
        );
      });
      await clickButton(page, 'Next', 3);
      await expectPosition(page, 'Opening, Glory Be');
      expect(await page.evaluate(() => window.hasTransitioned)).toBe(
        isAnimated,
      );
    });
  });
}
