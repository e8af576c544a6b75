import path from 'node:path';
import { fonts } from '../../libs/styles';
import { fileExists, listFiles, readText } from './support/files';
import { listBuildPhaseFiles, readPlist } from './support/xcodeProject';

const FONT_NAMES = Object.values(fonts);
/** Its package copies the file into both apps through autolinking. */
const ICON_FONT_NAME = 'Ionicons';

const iosResources = listBuildPhaseFiles('Resources');

function getAndroidAssetDirectory() {
  const [, directory] = readText('android/app/build.gradle').match(
    /assets\.srcDir "(.+)"/,
  );
  return path.join('android/app', directory);
}

describe.each(FONT_NAMES)('%s', fontName => {
  test('is an Android asset', () => {
    expect(
      fileExists(`${getAndroidAssetDirectory()}/fonts/${fontName}.ttf`),
    ).toBe(true);
  });

  test('is in the Xcode target', () => {
    expect(iosResources).toContain(`assets/fonts/${fontName}.ttf`);
  });
});

test('Info.plist registers exactly the fonts in use', () => {
  const expectedFiles = [...FONT_NAMES, ICON_FONT_NAME].map(
    name => `${name}.ttf`,
  );

  expect(new Set(readPlist('Info.plist').UIAppFonts)).toEqual(
    new Set(expectedFiles),
  );
});

test('the icon package provides the registered icon font', () => {
  const packageDirectory = 'node_modules/@react-native-vector-icons/ionicons';

  expect(fileExists(`${packageDirectory}/fonts/${ICON_FONT_NAME}.ttf`)).toBe(
    true,
  );
});

test.each([...FONT_NAMES, ICON_FONT_NAME])(
  '%s has a license file',
  fontName => {
    const [familyName] = fontName.split('-');

    expect(listFiles('assets/licenses', '.txt')).toContainEqual(
      expect.stringContaining(`/${familyName}-`),
    );
  },
);

test('both apps package the licenses', () => {
  expect(iosResources).toContain('assets/licenses');
  expect(fileExists(`${getAndroidAssetDirectory()}/licenses`)).toBe(true);
});
