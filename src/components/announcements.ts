import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Reads `message` aloud in VoiceOver. TalkBack reads it from `aria-live`, which iOS ignores. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
  }
}

/** Announces `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
