import { useEffect } from 'react';
import {
  AppLogo,
  EmptyState,
  Screen,
  ScrollContent,
  type EmptyStateProps,
} from '../../../libs/components';
import { useServices } from '../../hooks/useServices';

/** A full-screen message that replaces the navigator, so it also hides the splash. */
export function StatusScreen(props: Omit<EmptyStateProps, 'illustration'>) {
  const { hideSplash } = useServices();
  useEffect(() => {
    hideSplash();
  }, [hideSplash]);
  return (
    <Screen>
      <ScrollContent>
        <EmptyState {...props} illustration={<AppLogo size={132} />} />
      </ScrollContent>
    </Screen>
  );
}
