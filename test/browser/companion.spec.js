const {
  clickButton,
  clickTab,
  getButton,
  openApp,
  swipeLeft,
} = require('../../dev/pageActions');
const verses = require('../../libs/common/content/verses.json');
const { test, expect } = require('./fixtures');

async function swipeFirstHistoryRow(page) {
  await openApp(page, { sample: 'week' });
  await clickTab(page, 'Journey');
  await swipeLeft(page, page.getByTestId('history-row').first());
}

test('a swipe and a confirmation delete a history row for good', async ({
  page,
}) => {
  await swipeFirstHistoryRow(page);
  await clickButton(page, 'Delete');
  await expect(page.getByTestId('history-row')).toHaveCount(6);
  await page.reload();
  await clickTab(page, 'Journey');
  await expect(page.getByTestId('total-rosaries')).toHaveText('6');
});

test('a canceled swipe closes the row', async ({ page }) => {
  await swipeFirstHistoryRow(page);
  await clickButton(page, 'Cancel');
  await expect(page.getByTestId('history-row').first()).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByTestId('history-row')).toHaveCount(7);
});

test('ten years of history scroll to the oldest row with few rows mounted', async ({
  page,
}) => {
  await openApp(page, { sample: 'ten-years' });
  await clickTab(page, 'Journey');
  await page
    .getByTestId('history-list')
    .evaluate(list => (list.scrollTop = list.scrollHeight));
  await expect(page.getByText('January 6, 2017')).toBeInViewport();
  expect(await page.getByTestId('history-row').count()).toBeLessThan(60);
});

test('a history row has the height that useHistoryItemLayout assumes', async ({
  page,
}) => {
  await openApp(page, { sample: 'week' });
  await clickTab(page, 'Journey');
  const first = await page.getByTestId('history-row').nth(0).boundingBox();
  const second = await page.getByTestId('history-row').nth(1).boundingBox();
  expect(second.y - first.y).toBe(61);
});

test('the reminder switch and time survive a reload', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await clickButton(page, 'Reminder time, 8:00 AM');
  await clickButton(page, 'Later hour');
  await clickButton(page, 'Later minute', 6);
  await page.getByRole('radio', { name: 'PM' }).click();
  await clickButton(page, 'Done');
  await expect(page.getByText('9:30 PM')).toBeVisible();
  await page.reload();
  await clickButton(page, 'Settings');
  await expect(page.getByText('9:30 PM')).toBeVisible();
  await expect(
    page.getByRole('switch', { name: 'Daily reminder' }),
  ).toBeChecked();
});

test('a typed search opens its result on the first click', async ({ page }) => {
  await openApp(page);
  await clickTab(page, 'Prayers');
  await page
    .getByRole('textbox', { name: 'Search prayers' })
    .pressSequentially(' SALVE  Regína');
  await clickButton(page, 'Hail Holy Queen, Marian');
  await expect(getButton(page, 'Mark as prayed')).toBeVisible();
});

test('a sample journey leaves the default store empty', async ({ page }) => {
  await openApp(page, { sample: 'week' });
  await expect(getButton(page, 'Current streak: 7 days')).toBeVisible();
  await openApp(page);
  await expect(getButton(page, 'Current streak: 0 days')).toBeVisible();
});

test('the main button is in view with the longest verses of each type size', async ({
  page,
}) => {
  const findLongest = maxLength =>
    verses
      .filter(({ text }) => text.length <= maxLength)
      .sort((left, right) => right.text.length - left.text.length)
      .slice(0, 6);
  await page.setViewportSize({ width: 390, height: 763 });
  await openApp(page);
  await clickButton(page, 'Pray the Rosary');
  await clickButton(page, 'Close');
  for (const { id, reference } of [...findLongest(100), ...findLongest(200)]) {
    await openApp(page, {
      date: new Date(Date.UTC(2028, 0, id + 1)).toISOString().slice(0, 10),
    });
    await expect(page.getByTestId('verse-reference')).toHaveText(reference);
    await expect(getButton(page, 'Resume')).toBeInViewport({ ratio: 1 });
  }
});
