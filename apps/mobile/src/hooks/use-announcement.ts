import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say a message when it appears. On the web, an alert role does. */
export function useAnnouncement(message: string) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
}
