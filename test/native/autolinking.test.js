import { execFileSync } from 'node:child_process';
import packageJson from '../../package.json';
import { fileExists, PROJECT_ROOT } from './support/files';

const nativePackageNames = Object.keys(packageJson.dependencies).filter(name =>
  fileExists(`node_modules/${name}/android`),
);

let config;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'config'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
    },
  );
  config = JSON.parse(output);
});

test('the CLI finds both native projects', () => {
  expect(config.project).toMatchObject({
    ios: { xcodeProject: { name: expect.stringMatching(/^RosaAurea\./) } },
    android: {
      applicationId: 'com.rosaaurea.app',
      mainActivity: '.MainActivity',
    },
  });
});

test.each(nativePackageNames)('%s is linked on both platforms', name => {
  expect(config.dependencies[name].platforms).toMatchObject({
    ios: { podspecPath: expect.any(String) },
    android: { packageInstance: expect.any(String) },
  });
});
