/** Playwright actions that the browser tests, screenshots and benchmark share. */

/** Opens the preview on a Thursday, unless `parameters` has another date. */
const openApp = (page, parameters) =>
  page.goto(`./?${new URLSearchParams({ date: '2027-01-07', ...parameters })}`);

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

async function clickButton(page, name, clickCount = 1) {
  for (let index = 0; index < clickCount; index++) {
    await getButton(page, name).click();
  }
}

const clickTab = (page, name) => page.getByRole('tab', { name }).click();

/** Opens the player's options sheet and presses the button `name`. */
async function chooseOption(page, name) {
  await clickButton(page, 'Options');
  await clickButton(page, name);
}

async function swipeLeft(page, locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 220, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

module.exports = {
  chooseOption,
  clickButton,
  clickTab,
  getButton,
  openApp,
  swipeLeft,
};
