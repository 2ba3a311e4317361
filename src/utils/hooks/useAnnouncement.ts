import {useEffect, useEffectEvent} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Announces `message` to screen readers when it appears, which the `alert` role does only on the web.
 * A change of text is not announced, because a message can contain a countdown.
 */
export function useAnnouncement(message: string | undefined): void {
  const hasMessage = !!message;
  const announceMessage = useEffectEvent(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  });
  useEffect(() => announceMessage(), [hasMessage]);
}
