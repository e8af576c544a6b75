import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { sizes } from '../../styles';

/** Returns the size of the content column of a `Screen` without a tab bar. */
export function useContentSize() {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  return {
    width: Math.min(width, sizes.maxContentWidth),
    height: height - top - bottom,
  };
}
