import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useAppStore, type RootState } from '../../libs/redux';

/**
 * Like `useAppSelector`, but a covered screen does not re-render until it is
 * focused again. `selector` must return a stable reference.
 */
export function useFocusedSelector<Value>(
  selector: (state: RootState) => Value,
): Value {
  const store = useAppStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => {
      const removeFocusListener = navigation.addListener('focus', listener);
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) {
          listener();
        }
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
