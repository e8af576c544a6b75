import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// At launch the state can be null or "unknown", which count as foreground.
const isForeground = () =>
  AppState.currentState !== 'background' &&
  AppState.currentState !== 'inactive';

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isForeground);
}
