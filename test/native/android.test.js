import path from 'node:path';
import appJson from '../../app.json';
import { colors } from '../../libs/styles';
import { listFiles, readElements, readText } from './support/files';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
/** Excludes the `abc_` resources, which AppCompat provides. */
const RESOURCE_REFERENCE = /@\w+\/(?!abc_)\w+/g;
const BACKUP_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const buildScript = readText('android/app/build.gradle');
const [application] = readElements(MANIFEST_PATH, 'application');
const [activity] = readElements(MANIFEST_PATH, 'activity');

/** Maps each resource name in `values/<type>s.xml` to its text. */
function readValues(type) {
  const elements = readElements(
    `${RESOURCE_DIRECTORY}/values/${type}s.xml`,
    type,
  );
  return Object.fromEntries(
    elements.map(element => [
      element.getAttribute('name'),
      element.textContent,
    ]),
  );
}

/** Returns a reference such as `@mipmap/ic_launcher` for every resource. */
function listDefinedResources() {
  const files = ['.png', '.xml'].flatMap(suffix =>
    listFiles(RESOURCE_DIRECTORY, suffix),
  );
  const fileResources = files.map(file => {
    const { dir, name } = path.parse(file);
    const [type] = path.basename(dir).split('-');
    return `@${type}/${name}`;
  });
  const valueResources = ['color', 'string', 'style'].flatMap(type =>
    Object.keys(readValues(type)).map(name => `@${type}/${name}`),
  );
  return [...fileResources, ...valueResources];
}

function listRemovedPermissions(sourceSet) {
  return readElements(
    `android/app/src/${sourceSet}/AndroidManifest.xml`,
    'uses-permission',
  )
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(element => element.getAttribute('android:name'));
}

describe.each(listFiles('android/app/src', '.xml'))('%s', file => {
  test('is well-formed', () => {
    expect(() => readElements(file, '*')).not.toThrow();
  });

  test('references only defined resources', () => {
    const references = readText(file).match(RESOURCE_REFERENCE) ?? [];

    expect(listDefinedResources()).toEqual(expect.arrayContaining(references));
  });
});

describe('identity', () => {
  test('the display name matches app.json', () => {
    expect(readValues('string').app_name).toBe(appJson.displayName);
  });

  test('the version comes from package.json', () => {
    expect(buildScript).toContain('versionName packageJson.version');
  });

  test('the activity is portrait only', () => {
    expect(activity.getAttribute('android:screenOrientation')).toBe('portrait');
  });

  test('the colors match the design tokens', () => {
    expect(readValues('color')).toEqual({
      app_background: colors.background,
      app_gold: colors.gold,
    });
  });
});

describe('launch', () => {
  const activitySource = readText(
    `${MAIN_DIRECTORY}/java/com/rosaaurea/app/MainActivity.kt`,
  );

  test('the activity starts the component that index.js registers', () => {
    expect(activitySource).toContain(
      `getMainComponentName(): String = "${appJson.name}"`,
    );
  });

  test.each(['RNScreensFragmentFactory()', 'RNBootSplash.init('])(
    '%s precedes super.onCreate',
    call => {
      const [precedingSource] = activitySource.split('super.onCreate(');

      expect(precedingSource).toContain(call);
    },
  );

  test('the activity starts with the splash theme', () => {
    expect(activity.getAttribute('android:theme')).toBe('@style/BootTheme');
  });

  test.each(['newArchEnabled', 'hermesEnabled', 'edgeToEdgeEnabled'])(
    '%s is true',
    propertyName => {
      const lines = readText('android/gradle.properties').split('\n');

      expect(lines).toContain(`${propertyName}=true`);
    },
  );
});

describe('privacy', () => {
  test('release builds remove the INTERNET permission', () => {
    expect(listRemovedPermissions('release')).toContain(
      'android.permission.INTERNET',
    );
  });

  test("all builds remove notifee's special permissions", () => {
    expect(listRemovedPermissions('main')).toEqual([
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
    ]);
  });

  test('backup is disabled', () => {
    expect(application.getAttribute('android:allowBackup')).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes every domain',
    tagName => {
      const reference = application.getAttribute('android:dataExtractionRules');
      const rulesPath = `${RESOURCE_DIRECTORY}/${reference.replace('@', '')}.xml`;
      const [section] = readElements(rulesPath, tagName);

      const excludedDomains = Array.from(
        section.getElementsByTagName('exclude'),
        element => element.getAttribute('domain'),
      );

      expect(excludedDomains).toEqual(BACKUP_DOMAINS);
    },
  );
});

describe('signing', () => {
  test('the only assigned signing configuration is release', () => {
    expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  test.each(['android/app/build.gradle', 'android/gradle.properties'])(
    '%s contains no password',
    file => {
      expect(readText(file)).not.toMatch(/password( +["']| *=)/i);
    },
  );
});
