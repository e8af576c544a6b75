import sharp from 'sharp';
import { setUpPlatform } from '../device/support/platform';
import { fileExists, readText, resolvePath } from './support/files';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const openImage = relativePath => sharp(resolvePath(relativePath));

async function getScheduledIconName() {
  const { NotifeeApiModule } = setUpPlatform('android');
  const { reminders } = require('../../libs/device/reminders');
  await reminders.scheduleDaily(8, 0, 'Body', 'reminder-id');
  const [notification] =
    NotifeeApiModule.createTriggerNotification.mock.lastCall;
  return notification.android.smallIcon;
}

test('the iOS icon is 1024 pixels square with no alpha channel', async () => {
  const image = openImage(
    'ios/RosaAurea/Images.xcassets/AppIcon.appiconset/icon.png',
  );

  expect(await image.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test("resource shrinking keeps the reminder's icon", async () => {
  const iconName = await getScheduledIconName();

  expect(
    readText(`${RESOURCE_DIRECTORY}/raw/com_rosaaurea_app_keep.xml`),
  ).toContain(`tools:keep="@drawable/${iconName}"`);
});

describe.each(Object.entries(DENSITIES))('at %s', (density, scale) => {
  const drawableDirectory = `${RESOURCE_DIRECTORY}/drawable-${density}`;

  test.each([
    ['ic_launcher', 48],
    ['ic_launcher_foreground', 108],
    ['ic_launcher_monochrome', 108],
  ])('%s is %i dp square', async (name, size) => {
    const image = openImage(
      `${RESOURCE_DIRECTORY}/mipmap-${density}/${name}.png`,
    );

    expect(await image.metadata()).toMatchObject({
      width: size * scale,
      height: size * scale,
    });
  });

  test("the reminder's icon exists", async () => {
    const iconName = await getScheduledIconName();

    expect(fileExists(`${drawableDirectory}/${iconName}.png`)).toBe(true);
  });

  test('the notification icon is white on transparent', async () => {
    const { channels } = await openImage(
      `${drawableDirectory}/ic_notification.png`,
    ).stats();

    expect(channels.map(channel => channel.min)).toEqual([255, 255, 255, 0]);
  });
});
