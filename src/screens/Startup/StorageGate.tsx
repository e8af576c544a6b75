import { useEffect, type ReactNode } from 'react';
import { Screen, useHasElapsed } from '../../../libs/components';
import {
  loadStoredData,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';
import { StatusScreen } from './StatusScreen';

const SLOW_READ_MS = 2000;

/** Blank at first, because the splash covers a read of normal duration. */
function LoadingScreen() {
  const isSlow = useHasElapsed(SLOW_READ_MS);
  if (!isSlow) {
    return <Screen />;
  }
  return (
    <StatusScreen
      title="Opening your journey…"
      message="This is taking longer than usual. Nothing will be changed while you wait."
    />
  );
}

/** Renders `children` only after the stored data has loaded. */
export function StorageGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.storage.status);

  useEffect(() => {
    if (status === 'idle') {
      dispatch(loadStoredData());
    }
  }, [dispatch, status]);

  switch (status) {
    case 'idle':
    case 'loading':
      return <LoadingScreen />;
    case 'read-failed':
      return (
        <StatusScreen
          title="Couldn’t open your journey"
          message="Nothing has been erased. Try again, and if this keeps happening, restart your phone or free some space."
          action={{
            label: 'Try again',
            onPress: () => dispatch(loadStoredData()),
          }}
        />
      );
    case 'newer-format':
      return (
        <StatusScreen
          title="Please update the app"
          message="Your journey was saved by a newer version of the app. It is untouched, and will open once you update."
        />
      );
    case 'ready':
      return children;
  }
}
