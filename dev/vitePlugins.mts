import { transformAsync } from '@babel/core';
import { transformWithOxc, type Plugin } from 'vite';

const JSX_IN_JS_FILES =
  /node_modules\/(react-native-awesome-alerts|react-native-reanimated)\/.*\.js$/;
const PACKAGES_WITHOUT_WORKLETS =
  /node_modules\/(?!react-native-(reanimated|worklets|gesture-handler)\/)/;

/** Compiles the libraries that publish JSX in `.js` files. */
export const jsxInJsPlugin: Plugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: JSX_IN_JS_FILES },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

/** Runs the Babel plugin that gives each worklet its closure, as Metro does. */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: PACKAGES_WITHOUT_WORKLETS },
      code: /worklet|useAnimated|useDerivedValue/,
    },
    async handler(source, filename) {
      const { code } = await transformWithOxc(source, filename, {
        jsx: 'preserve',
      });
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};
