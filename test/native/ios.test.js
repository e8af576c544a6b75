import path from 'node:path';
import appJson from '../../app.json';
import packageJson from '../../package.json';
import { colors } from '../../libs/styles';
import { fileExists, listFiles, readElements, readText } from './support/files';
import {
  listBuildPhaseFiles,
  listBuildSettingValues,
  readPlist,
} from './support/xcodeProject';

const APP_DIRECTORY = 'ios/RosaAurea';
const CATALOG = `${APP_DIRECTORY}/Images.xcassets`;

const infoPlist = readPlist('Info.plist');
const sources = listBuildPhaseFiles('Sources');
const resources = listBuildPhaseFiles('Resources');
const storyboardPath = `${APP_DIRECTORY}/${infoPlist.UILaunchStoryboardName}.storyboard`;

describe('identity', () => {
  test('the display name matches app.json', () => {
    expect(infoPlist.CFBundleDisplayName).toBe(appJson.displayName);
  });

  test('both configurations have the version of package.json', () => {
    expect(listBuildSettingValues('MARKETING_VERSION')).toEqual([
      packageJson.version,
      packageJson.version,
    ]);
  });

  test('phones are portrait only', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });
});

describe('target', () => {
  test('compiles every Swift file', () => {
    expect(new Set(sources)).toEqual(
      new Set(listFiles(APP_DIRECTORY, '.swift')),
    );
  });

  test.each(resources)('resource %s exists', file => {
    expect(fileExists(file)).toBe(true);
  });

  test.each(listFiles(CATALOG, 'set/Contents.json'))(
    'every image in %s exists',
    contentsPath => {
      const { images = [] } = JSON.parse(readText(contentsPath));
      const directory = path.dirname(contentsPath);

      const missingImages = images.filter(
        ({ filename }) => !fileExists(`${directory}/${filename}`),
      );

      expect(missingImages).toEqual([]);
    },
  );
});

describe('launch', () => {
  test('the scene delegate starts the component that index.js registers', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    const [configuration] =
      UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const [, className] = configuration.UISceneDelegateClassName.split('.');

    expect(readText(`${APP_DIRECTORY}/${className}.swift`)).toContain(
      `startReactNative(withModuleName: "${appJson.name}"`,
    );
  });

  test('the launch storyboard is in the target', () => {
    expect(resources).toContain(storyboardPath);
  });

  test('bootsplash shows the launch storyboard', () => {
    expect(readText(`${APP_DIRECTORY}/ReactNativeDelegate.swift`)).toContain(
      `initWithStoryboard("${infoPlist.UILaunchStoryboardName}"`,
    );
  });

  test("the storyboard's image is in the asset catalog", () => {
    const [imageView] = readElements(storyboardPath, 'imageView');

    expect(
      fileExists(`${CATALOG}/${imageView.getAttribute('image')}.imageset`),
    ).toBe(true);
  });

  test("the storyboard has the app's background color", () => {
    const [background] = readElements(storyboardPath, 'color');
    const colorSet = JSON.parse(
      readText(
        `${CATALOG}/${background.getAttribute('name')}.colorset/Contents.json`,
      ),
    );
    const { red, green, blue } = colorSet.colors[0].color.components;

    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(
      colors.background,
    );
  });

  test('the interface style is always dark', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
  });
});

describe('privacy', () => {
  test('the privacy manifest is in the target', () => {
    expect(resources).toContain(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`);
  });

  test('the privacy manifest declares no collection or tracking', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  test('Info.plist requests no protected resource', () => {
    const usageKeys = Object.keys(infoPlist).filter(key =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys).toEqual([]);
  });
});
