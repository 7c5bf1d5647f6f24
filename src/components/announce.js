import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader speak a message whenever it changes. Browsers have no such call and read
 * live regions instead, so the element that shows the message also needs `role="alert"` or `"status"`.
 * @param {string | null | undefined} message
 */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
