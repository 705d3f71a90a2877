import { AccessibilityInfo } from 'react-native';
import { hideMessage, showMessage } from 'react-native-flash-message';

const DURATIONS_MS = { success: 2500, info: 4000, danger: 6000 };

export type ToastTone = keyof typeof DURATIONS_MS;

let areToastsSuppressed = false;

export function showToast(message: string, tone: ToastTone = 'success'): void {
  if (areToastsSuppressed) return;
  showMessage({ message, type: tone, duration: DURATIONS_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Hides the current toast, and drops later ones until the returned function is called. */
export function suppressToasts(): () => void {
  areToastsSuppressed = true;
  hideMessage();
  return () => {
    areToastsSuppressed = false;
  };
}
