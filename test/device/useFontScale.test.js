import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { useFontScale } from '../../libs/device/useFontScale';

test('useFontScale follows a change of the system text size', () => {
  const { result } = renderHook(useFontScale);

  act(() => {
    DeviceEventEmitter.emit('didUpdateDimensions', {
      window: { ...Dimensions.get('window'), fontScale: 1.35 },
    });
  });

  expect(result.current).toBe(1.35);
});
