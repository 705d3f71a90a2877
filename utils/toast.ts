import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

const DURATIONS_MS = { success: 2500, info: 4000, danger: 6000 };

export type ToastTone = keyof typeof DURATIONS_MS;

export function showToast(message: string, tone: ToastTone = 'success'): void {
  showMessage({ message, type: tone, duration: DURATIONS_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}
