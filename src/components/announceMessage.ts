import { AccessibilityInfo } from 'react-native';

import { useLock } from '@/state/lock';

/** Has the screen reader speak `message`, unless the app is locked. iOS ignores `aria-live`. */
export function announceMessage(message: string): void {
  if (!useLock.getState().isLocked) AccessibilityInfo.announceForAccessibility(message);
}
