const reactNativeConfig = require('@react-native/eslint-config/flat');

const APP_FILES = ['index.js', 'App.tsx', 'src/**', 'libs/**'];
const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'The app makes no network calls.';

/** Maps each layer to the layers that it may import. */
const ALLOWED_IMPORTS = {
  src: ['redux', 'components', 'core', 'common', 'styles'],
  redux: ['core', 'common'],
  components: ['core', 'common', 'styles'],
  storage: ['core', 'common'],
  device: ['components', 'core', 'common', 'styles'],
  core: ['common'],
  styles: ['common'],
  common: [],
};
const LAYERS = Object.keys(ALLOWED_IMPORTS);

function restrictImports(files, allowedLayers) {
  const forbiddenLayers = [...LAYERS, 'dev', 'test'].filter(
    layer => !allowedLayers.includes(layer),
  );
  const patterns = [
    {
      regex: `^(\\.\\.?/)+(libs/)?(${forbiddenLayers.join('|')})(/|$)`,
      message: `This file may import only: ${allowedLayers.join(', ')}.`,
    },
    {
      regex: '^date-fns$',
      message: 'Metro does not tree-shake. Import date-fns/<function>.',
    },
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'vendor/'] },
  ...reactNativeConfig.map(config =>
    config.files?.includes('**/*.ts')
      ? { ...config, files: [...config.files, '**/*.mts'] }
      : config,
  ),
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['index.js'], LAYERS),
  ...LAYERS.map(layer =>
    restrictImports(
      layer === 'src' ? ['App.tsx', 'src/**'] : [`libs/${layer}/**`],
      [layer, ...ALLOWED_IMPORTS[layer]],
    ),
  ),
  {
    files: APP_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_APIS.map(name => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_APIS, 'sendBeacon'].map(property => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: ['libs/styles/colors.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Define colors in libs/styles/colors.ts.',
        },
      ],
    },
  },
  {
    files: ['test/**', 'dev/**', 'scripts/**'],
    languageOptions: { globals: { Buffer: 'readonly' } },
  },
  {
    files: ['dev/**', 'test/browser/**'],
    languageOptions: {
      globals: {
        getComputedStyle: 'readonly',
        IDBObjectStore: 'readonly',
        MutationObserver: 'readonly',
        performance: 'readonly',
      },
    },
  },
  {
    // Playwright's expect takes a message as its second argument.
    files: ['test/browser/**'],
    rules: { 'jest/valid-expect': ['error', { maxArgs: 2 }] },
  },
  {
    files: ['test/**'],
    languageOptions: {
      globals: {
        jest: 'readonly',
        expect: 'readonly',
        beforeEach: 'readonly',
        afterEach: 'readonly',
      },
    },
  },
];
