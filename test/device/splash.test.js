import { setUpPlatform } from './support/platform';

test('hideSplash hides the native splash with a fade', () => {
  const { RNBootSplash } = setUpPlatform('ios');
  const { hideSplash } = require('../../libs/device/splash');

  hideSplash();

  expect(RNBootSplash.hide).toHaveBeenCalledWith(true);
});
