import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// View flattening would otherwise move the children out of the live region.
const LIVE_REGION_PROPS = {
  'aria-live': 'polite',
  collapsable: false,
} as const;

/**
 * Announces a non-empty `message` to screen readers on mount and on change.
 * Spread the result on the `View` that shows it. iOS queues each announcement.
 * Android reads changes from the live region, which may be silent on mount.
 */
export function useAnnouncement(message: string) {
  const isFirstMessage = useRef(true);
  useEffect(() => {
    if (message !== '' && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    } else if (message !== '' && isFirstMessage.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    isFirstMessage.current = false;
  }, [message]);
  return LIVE_REGION_PROPS;
}
