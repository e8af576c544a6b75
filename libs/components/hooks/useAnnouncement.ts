import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Announces `message` to screen readers whenever it changes. Spread the result
 * on the element that shows it: iOS queues an announcement, and Android reads
 * the element as a live region.
 */
export function useAnnouncement(message: string) {
  useEffect(() => {
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
  }, [message]);
  return { 'aria-live': 'polite' } as const;
}
