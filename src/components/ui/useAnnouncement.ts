import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has the screen reader speak `message` on mount and whenever it changes. VoiceOver interrupts its
 * current speech unless `isQueued` is set.
 */
export function useAnnouncement(message: string | undefined, { isQueued = false } = {}): void {
  useEffect(() => {
    if (!message) return;
    if (isQueued && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isQueued]);
}
