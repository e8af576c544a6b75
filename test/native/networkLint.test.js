import { spawnSync } from 'node:child_process';
import { PROJECT_ROOT } from './support/files';

const NETWORK_ERROR = expect.objectContaining({
  severity: 2,
  message: expect.stringContaining('The app makes no network calls.'),
});

/** Uses the CLI, because Jest does not support ESLint's dynamic import of its config. */
function lintSource(source, filePath) {
  const { stdout } = spawnSync(
    process.execPath,
    [
      'node_modules/eslint/bin/eslint.js',
      '--format=json',
      '--stdin',
      `--stdin-filename=${filePath}`,
    ],
    { cwd: PROJECT_ROOT, encoding: 'utf8', input: source },
  );
  const [result] = JSON.parse(stdout);
  return result.messages;
}

test.each([
  'index.js',
  'App.tsx',
  'src/screens/Example.tsx',
  'libs/device/example.ts',
])('rejects fetch in %s', filePath => {
  expect(lintSource('fetch(url);', filePath)).toContainEqual(NETWORK_ERROR);
});

test.each([
  'globalThis.fetch(url);',
  'new XMLHttpRequest();',
  'new WebSocket(url);',
  'new EventSource(url);',
  'navigator.sendBeacon(url);',
])('rejects %s', source => {
  expect(lintSource(source, 'libs/core/example.ts')).toContainEqual(
    NETWORK_ERROR,
  );
});

test('accepts code without network calls', () => {
  expect(
    lintSource('export const count = 1;\n', 'libs/core/example.ts'),
  ).toEqual([]);
});
