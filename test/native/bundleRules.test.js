import { findViolations } from '../../scripts/bundle-rules';

const VALID_BUNDLE = {
  modulePaths: [
    'index.js',
    'libs/device/clock.ts',
    'node_modules/library/dev/index.js',
  ],
  bytecodeBytes: 4_500_000,
};

test('accepts app and library modules at the size limit', () => {
  expect(findViolations(VALID_BUNDLE)).toEqual([]);
});

test.each(['dev/main.tsx', 'test/support/setup.js'])(
  'rejects %s',
  modulePath => {
    const modulePaths = [...VALID_BUNDLE.modulePaths, modulePath];

    expect(findViolations({ ...VALID_BUNDLE, modulePaths })).toEqual([
      `The bundle contains ${modulePath}.`,
    ]);
  },
);

test('rejects bytecode above the size limit', () => {
  expect(findViolations({ ...VALID_BUNDLE, bytecodeBytes: 4_500_001 })).toEqual(
    ['The bytecode is 4500001 bytes. The limit is 4500000.'],
  );
});

test('rejects module paths that are not relative to the project root', () => {
  expect(
    findViolations({ ...VALID_BUNDLE, modulePaths: ['../index.js'] }),
  ).toEqual(['modulePaths does not include index.js.']);
});
