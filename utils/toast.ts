import { AccessibilityInfo } from 'react-native';
import { hideMessage, showMessage } from 'react-native-flash-message';

const DURATIONS_MS = { success: 2500, info: 4000, danger: 6000 };

export type ToastTone = keyof typeof DURATIONS_MS;

let areMessagesSuppressed = false;

/** Has the screen reader speak `message`. */
export function announceMessage(message: string): void {
  if (!areMessagesSuppressed) AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string, tone: ToastTone = 'success'): void {
  if (areMessagesSuppressed) return;
  showMessage({ message, type: tone, duration: DURATIONS_MS[tone] });
  announceMessage(message);
}

/** Hides the current toast. Drops toasts and announcements until its result is called. */
export function suppressMessages(): () => void {
  areMessagesSuppressed = true;
  hideMessage();
  return () => {
    areMessagesSuppressed = false;
  };
}
