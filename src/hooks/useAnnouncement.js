import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads `message` aloud on iOS, which ignores `aria-live`. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
